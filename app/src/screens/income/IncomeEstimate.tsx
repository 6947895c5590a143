import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cashInput } from '@wealth/domain/api/fields';
import { formatMoney, formatPercent } from '@wealth/domain/format';
import { capitalFor, incomeYield, monthlyIncomeFrom } from '@wealth/domain/income/yield';
import type { Currency, DecimalLike } from '@wealth/domain/money';
import {
  AmountField,
  Button,
  Card,
  DetailRow,
  Divider,
  Loaded,
  Segmented,
  Stack,
  Text,
} from '../../components/ui';
import { useRead } from '../../hooks/useRead';
import { formatTaxRate } from './DividendRow';

interface IncomeEstimateProps {
  currency: Currency;
  /** Offers the amount to invest as the goal's target. */
  onUseTarget?(amount: string): void;
}

const amountInput = cashInput();

/** What an amount would pay each month, or what a monthly income needs, with the yield behind both. */
export function IncomeEstimate(props: IncomeEstimateProps) {
  return (
    <Loaded read={useRead('getIncomeTerms', {})} skeleton={[400]}>
      {({ usTaxPct }) => <Calculator {...props} usTaxPct={usTaxPct} />}
    </Loaded>
  );
}

function Calculator({
  currency,
  onUseTarget,
  usTaxPct,
}: IncomeEstimateProps & { usTaxPct: string }) {
  const { t } = useTranslation();
  const [given, setGiven] = useState<'capital' | 'monthly'>('capital');
  const [typed, setTyped] = useState({ capital: '50,000', monthly: '500' });
  const { earnedPct, costPct, taxPct, netPct } = incomeYield(usTaxPct);
  const { data: amount, error } = amountInput.safeParse(typed[given]);
  const capital = amount && (given === 'capital' ? amount : capitalFor(amount, netPct).toFixed(0));
  const money = (value: DecimalLike, whole = false): string =>
    formatMoney(value, currency, { whole });

  return (
    <Card>
      <Segmented
        label={t('income.estimate.direction')}
        value={given}
        onChange={setGiven}
        options={[
          { value: 'capital', label: t('income.estimate.fromCapital') },
          { value: 'monthly', label: t('income.estimate.fromIncome') },
        ]}
      />
      <AmountField
        label={t(`income.estimate.${given}`)}
        currency={currency}
        value={typed[given]}
        error={typed[given].trim() ? error?.issues[0]?.message : undefined}
        onChange={(text) => setTyped({ ...typed, [given]: text })}
      />
      <Stack gap="none" aria-live="polite">
        <Text variant="caption" tone="subtle">
          {amount
            ? t(given === 'capital' ? 'income.estimate.gives' : 'income.estimate.needs', {
                amount: money(amount),
              })
            : t('income.estimate.prompt')}
        </Text>
        {capital ? (
          <Text variant="title" tone="gain">
            {given === 'capital'
              ? t('income.estimate.aMonth', { amount: money(monthlyIncomeFrom(capital, netPct)) })
              : t('income.estimate.invested', { amount: money(capital, true) })}
          </Text>
        ) : null}
      </Stack>
      {capital && onUseTarget ? (
        <Button
          variant="secondary"
          label={t('income.estimate.useAsTarget')}
          onPress={() => onUseTarget(capital)}
        />
      ) : null}
      <Divider />
      <DetailRow label={t('income.yield.earned')} value={formatPercent(earnedPct)} />
      <DetailRow label={t('income.yield.costs')} value={formatPercent(costPct.neg())} />
      <DetailRow
        label={t('income.yield.tax')}
        hint={t('income.yield.taxHint', { rate: formatTaxRate(usTaxPct) })}
        value={formatPercent(taxPct.neg())}
      />
      <DetailRow strong label={t('income.yield.net')} value={formatPercent(netPct)} />
      <Text variant="caption" tone="subtle">
        {t('income.yield.caveat')}
      </Text>
    </Card>
  );
}
