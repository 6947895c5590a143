import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Income } from '@wealth/domain/api/income';
import { formatCompactMoney, formatDay, formatMoney } from '@wealth/domain/format';
import { dec, type DecimalLike } from '@wealth/domain/money';
import { BarChart } from '../../components/charts';
import { Button, Card, DetailRow, Divider, Section, Text } from '../../components/ui';
import { calendarTotals } from './headline';

export function IncomeCalendar({ income }: { income: Income }) {
  const { t } = useTranslation();
  const [showsMonths, setShowsMonths] = useState(false);
  const { calendar, currency, payoutMode } = income;
  const money = (amount: DecimalLike): string => formatMoney(amount, currency);
  const both = (parts: Record<'declared' | 'estimated', DecimalLike>) => ({
    declared: money(parts.declared),
    estimated: money(parts.estimated),
  });
  const totals = both(calendarTotals(income));

  return (
    <Section
      title={t('income.calendar.title')}
      caption={t(payoutMode === 'payout' ? 'income.calendar.byPayout' : 'income.calendar.byCredit')}
    >
      <Card>
        <BarChart
          summary={t('income.calendar.summary', totals)}
          formatValue={money}
          formatAxis={(amount) => formatCompactMoney(amount, currency)}
          legend={{ solid: t('income.calendar.declared'), pale: t('income.calendar.estimated') }}
          bars={calendar.map(({ month, declared, estimated }) => ({
            label: formatDay(month, 'monthOnly'),
            title: formatDay(month, 'longMonth'),
            value: Number(declared),
            paleValue: Number(estimated),
          }))}
        />
        <Divider />
        <DetailRow label={t('income.calendar.declared')} value={totals.declared} />
        <DetailRow label={t('income.calendar.estimated')} value={totals.estimated} />
        <Text variant="caption" tone="subtle">
          {t('income.calendar.note')}
        </Text>
        {showsMonths && <Divider />}
        {showsMonths &&
          calendar.map((month) => (
            <DetailRow
              key={month.month}
              label={formatDay(month.month, 'longMonth')}
              hint={dec(month.declared).gt(0) ? t('income.calendar.split', both(month)) : undefined}
              value={money(dec(month.declared).plus(month.estimated))}
            />
          ))}
        <Button
          variant="quiet"
          label={t(showsMonths ? 'income.calendar.hideMonths' : 'income.calendar.showMonths')}
          onPress={() => setShowsMonths(!showsMonths)}
        />
      </Card>
    </Section>
  );
}
