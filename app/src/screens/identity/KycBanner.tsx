import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui';
import { useUser } from '../../context/user';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useRead } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/actions';
import { request } from '../../services/api/client';
import { updateUser } from '../../store/session';

const DECISION_POLL_MS = 10_000;

/** Picks up the reviewer's decision while the user is looking at a pending check. */
export function useKycDecision(): void {
  const isPending = useUser().kycStatus === 'kyc_pending';
  const isInFront = useIsInFront();
  useEffect(() => {
    if (!isPending || !isInFront) return;
    const ask = () => request('getMe', {}).then(updateUser, () => undefined);
    const timer = setInterval(ask, DECISION_POLL_MS);
    return () => clearInterval(timer);
  }, [isPending, isInFront]);
}

const LOOKS = {
  none: { text: 'none', tone: 'action', icon: 'id-card-outline', route: 'Onboarding' },
  kyc_pending: { text: 'pending', tone: 'caution', icon: 'time', route: 'Onboarding' },
  rejected: { text: 'rejected', tone: 'loss', icon: 'alert-circle', route: 'Onboarding' },
  deletion: { text: 'deletion', tone: 'caution', icon: 'trash', route: 'DeleteData' },
} as const;

/** Says why money cannot be moved yet, and leads to the way forward. Draws nothing when it can. */
export function KycBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { kycStatus, deletionRequestedAt } = useUser();
  const state = deletionRequestedAt ? 'deletion' : kycStatus;
  const kyc = useRead('getKyc', {}, { enabled: state === 'rejected', persist: false });
  useKycDecision();
  if (state === 'approved') return null;

  const { text, route, ...look } = LOOKS[state];
  return (
    <Banner
      {...look}
      title={t(`onboarding.banner.${text}.title`)}
      message={kyc.data?.record?.reason ?? t(`onboarding.banner.${text}.message`)}
      action={{
        label: t(`onboarding.banner.${text}.action`),
        onPress: () => navigation.navigate(route),
      }}
    />
  );
}
