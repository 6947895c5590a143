import type { ReplyOf } from '@wealth/domain/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  IconTile,
  Loaded,
  Row,
  Section,
  Segmented,
  Stack,
  Text,
  type IconName,
} from '../../components/ui';
import { useRead } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/actions';
import { MarketStatusTile } from './MarketStatusLine';
import { QuoteList } from './QuoteRow';
import { WatchlistSection } from './WatchlistSection';

type Reply = ReplyOf<'getDiscovery'>;

const REFRESH_MS = 60_000;

/** What Search shows before anything is typed. */
export function Discovery() {
  const discovery = useRead('getDiscovery', {}, { pollMs: REFRESH_MS });
  return (
    <>
      {discovery.data && (
        <Card>
          <Row gap="md" align="flex-start">
            {discovery.data.markets.map((hours) => (
              <MarketStatusTile key={hours.market} hours={hours} />
            ))}
          </Row>
        </Card>
      )}
      <WatchlistSection inSearch />
      <Loaded read={discovery} skeleton={[220, 220]}>
        {({ gainers, losers, collections }) => (
          <>
            {gainers.length + losers.length > 0 && <Movers gainers={gainers} losers={losers} />}
            <Collections collections={collections} />
          </>
        )}
      </Loaded>
    </>
  );
}

function Movers(movers: Pick<Reply, 'gainers' | 'losers'>) {
  const { t } = useTranslation();
  const [side, setSide] = useState<'gainers' | 'losers'>('gainers');
  return (
    <Section title={t('markets.movers.title')} caption={t('markets.movers.caption')}>
      <Segmented
        label={t('markets.movers.title')}
        value={side}
        onChange={setSide}
        options={[
          { value: 'gainers', label: t('markets.movers.gainers') },
          { value: 'losers', label: t('markets.movers.losers') },
        ]}
      />
      {movers[side].length > 0 ? (
        <QuoteList instruments={movers[side]} />
      ) : (
        <Text tone="subtle">{t('markets.movers.none')}</Text>
      )}
    </Section>
  );
}

function Collections({ collections }: Pick<Reply, 'collections'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('markets.collections.title')}>
      <Row wrap gap="md" align="stretch">
        {collections.map(({ key, name, summary, icon }) => (
          <Card
            key={key}
            style={styles.tile}
            onPress={() => navigation.navigate('Collection', { key })}
          >
            <IconTile name={icon as IconName} />
            <Stack gap="none">
              <Text variant="strong">{name}</Text>
              <Text variant="caption" tone="subtle">
                {summary}
              </Text>
            </Stack>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ tile: { flexBasis: '45%', flexGrow: 1 } });
