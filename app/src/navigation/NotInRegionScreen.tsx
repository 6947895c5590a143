import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components/ui';
import { openTab } from './actions';

export function NotInRegionScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Brokerage')}>
      <EmptyState
        icon="globe-outline"
        title={t('common.notInRegion.title')}
        message={t('common.notInRegion.message')}
        action={{ label: t('common.notInRegion.action'), onPress: () => openTab('Goals') }}
      />
    </Screen>
  );
}
