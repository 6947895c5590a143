import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dividend } from '@wealth/domain/api/portfolios';
import {
  CURRENCY_SIGNS,
  formatDay,
  formatMoney,
  formatNumber,
  formatPercent,
  formatPrice,
} from '@wealth/domain/format';
import { dec } from '@wealth/domain/money';
import { DetailRow, Divider, ListRow, Sheet, Text } from '../../components/ui';

/** "30%", and "12.5%" only where it has to be. */
export function formatTaxRate(taxPct: string): string {
  return formatPercent(taxPct, { places: Number.isInteger(Number(taxPct)) ? 0 : 2 });
}

interface GrossToNetProps {
  gross: string;
  tax: string;
  net: string;
  currency: string;
  taxLabel?: string;
}

export function GrossToNet({ gross, tax, net, currency, taxLabel }: GrossToNetProps) {
  const { t } = useTranslation();
  return (
    <>
      <DetailRow label={t('income.payout.gross')} value={formatMoney(gross, currency)} />
      <DetailRow
        label={taxLabel ?? t('income.payout.tax')}
        value={formatMoney(dec(tax).neg(), currency)}
      />
      <DetailRow strong label={t('income.payout.net')} value={formatMoney(net, currency)} />
    </>
  );
}

/** One dividend, which opens to its working. */
export function DividendRow({ dividend }: { dividend: Dividend }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { fundSymbol: symbol, name, currency, fundCurrency, tax, payDate } = dividend;
  return (
    <>
      <ListRow
        title={name}
        subtitle={t('income.dividend.paidOn', { symbol, date: formatDay(payDate) })}
        value={formatMoney(dividend.net, currency)}
        detail={
          dec(tax).gt(0)
            ? t('income.dividend.taxTaken', { amount: formatMoney(tax, currency) })
            : t('income.dividend.noTax')
        }
        onPress={() => setOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setOpen(false)}
        title={t('income.dividend.title', { symbol })}
      >
        <Text tone="subtle">{name}</Text>
        <DetailRow label={t('income.dividend.exDate')} value={formatDay(dividend.exDate)} />
        <DetailRow label={t('income.dividend.payDate')} value={formatDay(payDate)} />
        <DetailRow label={t('income.dividend.units')} value={formatNumber(dividend.units)} />
        <DetailRow
          label={t('income.dividend.perUnit')}
          value={CURRENCY_SIGNS[fundCurrency] + formatNumber(dividend.perUnit, 2)}
        />
        {fundCurrency !== currency && (
          <DetailRow
            label={t('income.dividend.rate')}
            value={t('income.dividend.rateValue', {
              from: fundCurrency,
              rate: formatPrice(dividend.exchangeRate, currency),
            })}
          />
        )}
        <Divider />
        <GrossToNet
          {...dividend}
          taxLabel={t('income.dividend.tax', { rate: formatTaxRate(dividend.taxPct) })}
        />
      </Sheet>
    </>
  );
}
