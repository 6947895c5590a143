import { useTranslation } from 'react-i18next';
import { EmptyState, ListScreen } from '../../components/ui';
import { usePagedRead } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/types';
import { QuoteRow } from './QuoteRow';

export function WatchlistScreen({ navigation }: ScreenProps<'Watchlist'>) {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('markets.watchlist.title')}
      list={usePagedRead('getWatchlist', {})}
      keyOf={({ symbol }) => symbol}
      renderItem={(instrument) => <QuoteRow instrument={instrument} />}
      empty={
        <EmptyState
          icon="star-outline"
          title={t('markets.watchlist.empty')}
          message={t('markets.watchlist.emptyHint')}
          action={{
            label: t('markets.watchlist.find'),
            onPress: () => navigation.navigate('Search'),
          }}
        />
      }
    />
  );
}
