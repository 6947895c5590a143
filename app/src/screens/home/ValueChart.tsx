import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RANGES, type Performance, type Range } from '@wealth/domain/api/tracking';
import { DAY_MS, dayIn } from '@wealth/domain/days';
import { formatCompactMoney, formatDay, formatMoney } from '@wealth/domain/format';
import { LineChart } from '../../components/charts';
import { Segmented, Text } from '../../components/ui';

/** About one for each point of a phone's width. */
export const CHART_POINTS = 370;
const SHOW_YEARS_AFTER_MS = 300 * DAY_MS;

export function RangePicker({ range, onChange }: { range: Range; onChange(range: Range): void }) {
  const { t } = useTranslation();
  const options = RANGES.map((value) => ({ value, label: value }));
  return (
    <Segmented
      label={t('home.performance.range')}
      options={options}
      value={range}
      onChange={onChange}
    />
  );
}

/** Value against the money invested. */
export function ValueChart({ performance }: { performance: Performance }) {
  const { points, currency, value } = performance;
  const { t } = useTranslation();
  const { x, series } = useMemo(
    () => ({
      x: points.map(({ date }) => Date.parse(date)),
      series: (['value', 'invested'] as const).map((name) => ({
        label: t(`home.performance.${name}`),
        values: points.map((point) => Number(point[name])),
        look: name === 'value' ? ('area' as const) : ('dashed' as const),
      })),
    }),
    [points, t],
  );

  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) {
    return (
      <Text tone="subtle">{t(value ? 'home.performance.notStarted' : 'home.unavailableWhy')}</Text>
    );
  }
  const axisStyle =
    Date.parse(last.date) - Date.parse(first.date) > SHOW_YEARS_AFTER_MS ? 'month' : 'short';
  return (
    <LineChart
      x={x}
      series={series}
      summary={t('home.performance.summary', {
        first: formatMoney(first.value, currency),
        from: formatDay(first.date),
        last: formatMoney(last.value, currency),
        to: formatDay(last.date),
      })}
      formatX={(at) => formatDay(dayIn(new Date(at), 'UTC'), axisStyle)}
      formatPoint={(at) => formatDay(dayIn(new Date(at), 'UTC'))}
      formatValue={(amount) => formatMoney(amount, currency)}
      formatAxis={(amount) => formatCompactMoney(amount, currency)}
    />
  );
}
