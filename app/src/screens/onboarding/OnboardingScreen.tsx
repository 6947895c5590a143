import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Screen, Timeline } from '../../components/ui';
import { useUser } from '../../context/user';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { openTab } from '../../navigation/actions';
import { usePreferences } from '../../store/preferences';
import { useKycDecision } from '../identity/KycBanner';
import { Application } from './Application';

function Status({ isApproved }: { isApproved: boolean }) {
  const { t } = useTranslation();
  const canApproveSelf = usePreferences((state) => state.isSandbox) && !isApproved;
  const approve = useWrite('approveMyIdentity');
  useKycDecision();
  return (
    <Screen
      title=""
      footer={
        <>
          {canApproveSelf && (
            <Button
              variant="secondary"
              label={t('onboarding.status.approveNow')}
              busy={approve.isSending}
              onPress={() => approve.send({})}
            />
          )}
          <Button label={t('onboarding.status.home')} onPress={() => openTab('Home')} />
        </>
      }
    >
      <EmptyState
        icon={isApproved ? 'shield-checkmark' : 'hourglass-outline'}
        tone={isApproved ? 'gain' : 'action'}
        title={t(isApproved ? 'onboarding.status.approvedTitle' : 'onboarding.status.pendingTitle')}
        message={t(
          isApproved ? 'onboarding.status.approvedMessage' : 'onboarding.status.pendingMessage',
        )}
      />
      <Card>
        <Timeline
          steps={[
            { title: t('onboarding.status.sent'), state: 'done' },
            { title: t('onboarding.status.review'), state: isApproved ? 'done' : 'current' },
            { title: t('onboarding.status.deposit'), state: isApproved ? 'done' : 'upcoming' },
          ]}
        />
      </Card>
    </Screen>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { kycStatus } = useUser();
  const isSent = kycStatus === 'kyc_pending' || kycStatus === 'approved';
  const kyc = useRead('getKyc', {}, { enabled: !isSent, persist: false });

  if (isSent) return <Status isApproved={kycStatus === 'approved'} />;
  return kyc.data ? (
    <Application {...kyc.data} />
  ) : (
    <Screen title={t('onboarding.title')} read={kyc} />
  );
}
