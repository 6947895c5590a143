import type { QuotedInstrument } from '@wealth/domain/api/market';
import { formatPrice } from '@wealth/domain/format';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeChip, Chip, ListCard, ListRow, Row, Text } from '../../components/ui';
import { useLiveQuote } from '../../hooks/useLiveQuote';
import { useAppNavigation } from '../../navigation/actions';
import { FreshnessChip } from './FreshnessChip';
import { SymbolTile } from './SymbolTile';

/** An instrument with its live price. It opens Instrument Detail. */
export const QuoteRow = memo(function QuoteRow({ instrument }: { instrument: QuotedInstrument }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { symbol, name, currency, halted } = instrument;
  const quote = useLiveQuote(symbol, instrument.quote);
  const figures = quote && (
    <Row gap="xs">
      {halted ? (
        <Chip tone="loss" label={t('markets.quote.halted')} />
      ) : (
        <FreshnessChip asOf={quote.asOf} />
      )}
      <ChangeChip percent={quote.changePct} />
    </Row>
  );
  return (
    <ListRow
      leading={<SymbolTile name={name} kind={instrument.kind} />}
      title={symbol}
      subtitle={
        <Text variant="caption" tone="subtle" numberOfLines={1} style={{ maxWidth: '100%' }}>
          {name}
        </Text>
      }
      value={quote ? formatPrice(quote.price, currency) : undefined}
      detail={figures ?? t('markets.quote.none')}
      onPress={() => navigation.navigate('Instrument', { symbol })}
    />
  );
});

export function QuoteList({ instruments }: { instruments: readonly QuotedInstrument[] }) {
  return (
    <ListCard>
      {instruments.map((instrument) => (
        <QuoteRow key={instrument.symbol} instrument={instrument} />
      ))}
    </ListCard>
  );
}
