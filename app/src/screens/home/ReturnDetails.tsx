import { useTranslation } from 'react-i18next';
import type { Breakdown, Performance } from '@wealth/domain/api/tracking';
import { formatMoney, formatPercent } from '@wealth/domain/format';
import { changesWorthShowing } from '@wealth/domain/returns/breakdown';
import { Card, changeTone, DetailRow, Divider, Text } from '../../components/ui';

const RETURNS = [
  ['simple', 'returnPct'],
  ['twr', 'twrPct'],
  ['mwr', 'mwrPct'],
] as const;

const OWN_DOING: (keyof Breakdown)[] = ['paidIn', 'withdrawn', 'incomePaidOut'];

/** The three returns, each explained, and the sum that leads from opening to closing value. */
export function ReturnDetails({
  performance,
  period,
}: {
  performance: Performance;
  period: string;
}) {
  const { t } = useTranslation();
  const { breakdown, currency, mwrIsYearly } = performance;
  if (!breakdown || performance.points.length === 0) return null;

  function returnText(field: (typeof RETURNS)[number][1]): string {
    const figure = performance[field];
    if (figure === null) return t('home.performance.tooEarly');
    const percent = formatPercent(figure, { signed: true });
    return field === 'mwrPct' && mwrIsYearly ? t('home.performance.perYear', { percent }) : percent;
  }

  return (
    <>
      <Card testID="returns">
        {RETURNS.map(([name, field]) => (
          <DetailRow
            key={name}
            strong
            label={t(`home.performance.${name}`)}
            hint={t(`home.performance.${name}Hint`)}
            value={returnText(field)}
            tone={changeTone(performance[field])}
          />
        ))}
      </Card>
      <Card testID="breakdown">
        <DetailRow
          strong
          label={t('home.performance.breakdownTitle')}
          value={
            <Text variant="caption" tone="subtle">
              {period}
            </Text>
          }
        />
        <DetailRow
          label={t('home.performance.breakdown.opening')}
          value={formatMoney(breakdown.opening, currency)}
        />
        {changesWorthShowing(breakdown).map((name) => (
          <DetailRow
            key={name}
            label={t(`home.performance.breakdown.${name}`)}
            value={formatMoney(breakdown[name], currency, { signed: true })}
            tone={OWN_DOING.includes(name) ? 'plain' : changeTone(breakdown[name])}
          />
        ))}
        <Divider />
        <DetailRow
          strong
          label={t('home.performance.breakdown.closing')}
          value={formatMoney(breakdown.closing, currency)}
        />
      </Card>
    </>
  );
}
