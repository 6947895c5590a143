import type { Position } from '@wealth/domain/api/brokerage';
import { gainsOf } from '@wealth/domain/brokerage/gains';
import { formatPercent, formatPrice } from '@wealth/domain/format';
import { dec } from '@wealth/domain/money';
import { useTranslation } from 'react-i18next';
import { changeTone, ListCard, ListRow, Section, Text } from '../../components/ui';
import { useLiveQuote } from '../../hooks/useLiveQuote';
import { useAppNavigation } from '../../navigation/actions';
import { SymbolTile } from '../markets/SymbolTile';
import { figureText, sharesText } from './wording';

/** The position's gains in its own currency, at the latest pushed price. */
export function useLiveGains({ symbol, currency, cost, qty, price, realisedGain }: Position) {
  const latest = useLiveQuote(symbol)?.price ?? price;
  return gainsOf(currency, cost, latest === null ? null : dec(qty).times(latest), realisedGain);
}

function PositionRow({ position }: { position: Position }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { symbol, name, qty, avgCost, currency } = position;
  const { value, unrealisedGain, unrealisedPct } = useLiveGains(position);
  return (
    <ListRow
      leading={<SymbolTile name={name} />}
      title={symbol}
      subtitle={t('brokerage.position.summary', {
        shares: sharesText(qty),
        price: formatPrice(avgCost, currency),
      })}
      value={figureText(value, currency)}
      detail={
        unrealisedPct && (
          <Text variant="caption" tone={changeTone(unrealisedGain)} align="right">
            {`${figureText(unrealisedGain, currency, true)}\n${formatPercent(unrealisedPct, { signed: true })}`}
          </Text>
        )
      }
      onPress={() => navigation.navigate('Instrument', { symbol })}
    />
  );
}

export function PositionList({ positions }: { positions: Position[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const held = positions.filter(({ qty }) => dec(qty).gt(0));
  return (
    <Section title={t('brokerage.position.title')}>
      <ListCard>
        {held.map((position) => (
          <PositionRow key={position.symbol} position={position} />
        ))}
        {held.length === 0 && (
          <ListRow
            icon="briefcase-outline"
            title={t('brokerage.position.none')}
            subtitle={t('brokerage.position.noneHint')}
            onPress={() => navigation.navigate('Search')}
          />
        )}
      </ListCard>
    </Section>
  );
}
