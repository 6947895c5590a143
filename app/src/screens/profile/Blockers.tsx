import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui';
import { openTab } from '../../navigation/actions';

interface BlockersProps {
  title: string;
  tone: 'caution' | 'loss';
  blockers: string[];
}

export function Blockers({ blockers, ...banner }: BlockersProps) {
  const { t } = useTranslation();
  if (blockers.length === 0) return null;
  return (
    <Banner
      {...banner}
      message={blockers.map((blocker) => `• ${blocker}`).join('\n')}
      action={{ label: t('profile.deletion.seeAccounts'), onPress: () => openTab('Home') }}
    />
  );
}
