import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui';
import { useUser } from '../../context/user';

export function KycBanner() {
  const { t } = useTranslation();
  if (useUser().kycStatus === 'approved') return null;
  return <Banner tone="caution" message={t('common.identityFirst')} />;
}
