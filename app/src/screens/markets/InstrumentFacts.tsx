import type { InstrumentDetail } from '@wealth/domain/api/market';
import { findFund } from '@wealth/domain/catalog/funds';
import { formatDay, formatPercent, formatPrice } from '@wealth/domain/format';
import { dec, percentOf } from '@wealth/domain/money';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Section, Text } from '../../components/ui';

export function KeyFigures({ instrument }: { instrument: InstrumentDetail }) {
  const { t } = useTranslation();
  const { quote, yearRange, dividendsPerUnit, nextDividend, market, lotSize } = instrument;
  const price = (value: string) => formatPrice(value, instrument.currency);
  const perShare = (value: string) => t('markets.instrument.perShare', { amount: price(value) });
  const hasPaid = dec(dividendsPerUnit).gt(0);
  const yieldPct = hasPaid && quote && percentOf(dividendsPerUnit, quote.price);
  return (
    <Section title={t('markets.instrument.figures')}>
      <Card>
        {yearRange && (
          <DetailRow
            label={t('markets.instrument.yearRange')}
            value={t('markets.instrument.range', {
              low: price(yearRange.low),
              high: price(yearRange.high),
            })}
          />
        )}
        {hasPaid && (
          <DetailRow label={t('markets.instrument.dividends')} value={perShare(dividendsPerUnit)} />
        )}
        {yieldPct && (
          <DetailRow
            label={t('markets.instrument.dividendYield')}
            value={formatPercent(yieldPct)}
          />
        )}
        {nextDividend && (
          <DetailRow
            label={t('markets.instrument.nextDividend')}
            value={perShare(nextDividend.value)}
            hint={t('markets.instrument.nextDividendHint', {
              exDate: formatDay(nextDividend.exDate, 'short'),
              payDate: formatDay(nextDividend.payDate, 'short'),
            })}
          />
        )}
        <DetailRow
          label={t('markets.instrument.minimum')}
          value={
            market === 'US'
              ? t('markets.instrument.fromOneDollar')
              : t('markets.instrument.lot', { count: lotSize })
          }
        />
      </Card>
    </Section>
  );
}

export function About({
  instrument: { symbol, name, market, kind, sector },
}: {
  instrument: InstrumentDetail;
}) {
  const { t } = useTranslation();
  const fund = findFund(symbol);
  const listing = { market: t(`markets.market.${market}`), kind: t(`markets.kind.${kind}`) };
  return (
    <Section title={t('markets.instrument.about')}>
      <Card>
        <Text variant="strong">{name}</Text>
        {fund && <Text tone="subtle">{fund.factSheet.summary}</Text>}
        <DetailRow label={t('markets.instrument.listedAs')} value={t('markets.listing', listing)} />
        {sector && (
          <DetailRow label={t(`markets.instrument.${fund ? 'holds' : 'sector'}`)} value={sector} />
        )}
        {fund && (
          <>
            <DetailRow label={t('markets.instrument.issuer')} value={fund.factSheet.issuer} />
            <DetailRow
              label={t('markets.instrument.expenseRatio')}
              value={formatPercent(fund.expenseRatioPct)}
              hint={t('markets.instrument.expenseRatioHint')}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
