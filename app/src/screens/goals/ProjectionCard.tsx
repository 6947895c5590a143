import { useTranslation } from 'react-i18next';
import { formatCompactMoney, formatDay, formatMoney, formatPercent } from '@wealth/domain/format';
import { dayIn } from '@wealth/domain/days';
import { outlookOf } from '@wealth/domain/planning/assumptions';
import {
  ON_TRACK_CHANCE_PCT,
  project,
  type Plan,
  type ProjectedPoint,
} from '@wealth/domain/planning/projection';
import { riskWarnings } from '@wealth/domain/planning/riskFit';
import { LineChart } from '../../components/charts';
import { Banner, Card, DetailRow, Row, Section, Text } from '../../components/ui';
import { useUser } from '../../context/user';
import { TrackChip } from './GoalProgress';

const MARKETS = ['good', 'typical', 'poor'] as const;

export function ProjectionCard({
  plan,
  currency,
  note,
}: {
  plan: Plan;
  currency: string;
  note?: string;
}) {
  const { t } = useTranslation();
  const { riskBand } = useUser();
  const { points, final, chancePct, isOnTrack } = project(plan);
  const { meanReturn, volatility } = outlookOf(plan.allocation, plan.paysOut);
  const money = (amount: number) => formatMoney(amount, currency, { whole: true });
  const percent = (fraction: number) => formatPercent(fraction * 100, { places: 1 });
  const line = (key: Exclude<keyof ProjectedPoint, 'date'>) => points.map((point) => point[key]);
  const date = formatDay(plan.targetDate, 'month');
  return (
    <Section title={t('goals.plan.title')} caption={note}>
      <Card testID="projection">
        <Row>
          <TrackChip isOnTrack={isOnTrack} />
        </Row>
        <Text variant="strong">
          {t('goals.plan.chance', { chance: chancePct, target: money(plan.target), date })}
        </Text>
        {points.length > 1 && (
          <LineChart
            fromZero
            summary={t('goals.plan.summary', {
              date,
              poor: money(final.poor),
              typical: money(final.typical),
              good: money(final.good),
            })}
            x={points.map((point) => Date.parse(point.date))}
            series={[
              { label: t('goals.plan.typical'), values: line('typical'), look: 'line' },
              { label: t('goals.plan.paidIn'), values: line('paidIn'), look: 'dashed' },
            ]}
            band={{ label: t('goals.plan.range'), low: line('poor'), high: line('good') }}
            target={{ label: t('goals.plan.target'), value: plan.target }}
            formatX={(x) => formatDay(dayIn(new Date(x), 'UTC'), 'month')}
            formatValue={money}
            formatAxis={(amount) => formatCompactMoney(amount, currency)}
          />
        )}
        {MARKETS.map((market) => (
          <DetailRow
            key={market}
            label={t(`goals.plan.${market}`)}
            value={money(final[market])}
            strong={market === 'typical'}
          />
        ))}
        <Text variant="caption" tone="subtle">
          {t('goals.plan.assumptions', {
            monthly: money(plan.monthly),
            mean: percent(meanReturn),
            volatility: percent(volatility),
            threshold: ON_TRACK_CHANCE_PCT,
          })}
        </Text>
      </Card>
      {riskWarnings(plan, riskBand).map(({ against, riskyPct, suitablePct }) => (
        <Banner
          key={against}
          tone="caution"
          message={t(`goals.plan.${against}`, { riskyPct, suitablePct })}
        />
      ))}
    </Section>
  );
}
