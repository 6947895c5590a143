import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Loaded, Section } from '../../components/ui';
import { useRead } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/actions';
import { QuoteList } from './QuoteRow';

const SHOWN = 5;

/** The top of the watchlist. While it is empty it leads to Search, unless it is already `inSearch`. */
export function WatchlistSection({ inSearch = false }: { inSearch?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const watchlist = useRead('getWatchlist', {});
  const seeAll = { label: t('common.seeAll'), onPress: () => navigation.navigate('Watchlist') };
  const hasMore = (watchlist.data?.items.length ?? 0) > SHOWN;
  return (
    <Section title={t('markets.watchlist.title')} action={hasMore ? seeAll : undefined}>
      <Loaded read={watchlist} skeleton={[88]}>
        {({ items }) =>
          items.length > 0 ? (
            <QuoteList instruments={items.slice(0, SHOWN)} />
          ) : (
            <ListCard>
              <ListRow
                icon="star-outline"
                title={t('markets.watchlist.empty')}
                subtitle={t('markets.watchlist.emptyHint')}
                onPress={inSearch ? undefined : () => navigation.navigate('Search')}
              />
            </ListCard>
          )
        }
      </Loaded>
    </Section>
  );
}
