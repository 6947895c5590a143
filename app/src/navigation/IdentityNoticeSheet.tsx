import { useTranslation } from 'react-i18next';
import { Sheet } from '../components/ui';
import { useUser } from '../context/user';
import { useIdentityNotice } from '../hooks/useMoneyGuard';
import { KycBanner } from '../screens/identity/KycBanner';

export function closeIdentityNotice(): void {
  useIdentityNotice.setState({ isOpen: false });
}

/** What a money button opens until the identity check is approved. */
export function IdentityNoticeSheet() {
  const { t } = useTranslation();
  const isApproved = useUser().kycStatus === 'approved';
  const isOpen = useIdentityNotice((state) => state.isOpen) && !isApproved;
  return (
    <Sheet isOpen={isOpen} onClose={closeIdentityNotice} title={t('common.identityFirst')}>
      <KycBanner />
    </Sheet>
  );
}
