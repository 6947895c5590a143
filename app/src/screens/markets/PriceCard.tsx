import {
  PRICE_RANGES,
  type InstrumentDetail,
  type PriceChart,
  type PriceRange,
  type Quote,
} from '@wealth/domain/api/market';
import { dayIn, wallClock } from '@wealth/domain/days';
import {
  formatDay,
  formatInstant,
  formatNumber,
  formatPercent,
  formatPrice,
} from '@wealth/domain/format';
import { marketDay, tradingHours } from '@wealth/domain/market/calendar';
import { MARKETS } from '@wealth/domain/market/markets';
import { tickSize } from '@wealth/domain/market/ticks';
import { dec, percentOf } from '@wealth/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../components/charts';
import { changeTone, Chip, Loaded, Row, Segmented, Stack, Text } from '../../components/ui';
import { useTheme } from '../../context/theme';
import { useTimeZone } from '../../context/user';
import { useFreshness, useLiveQuote } from '../../hooks/useLiveQuote';
import { useRead } from '../../hooks/useRead';
import { FreshnessChip } from './FreshnessChip';
import { MarketStatusLine } from './MarketStatusLine';

const CHART_HEIGHT = 200;
const AXIS_HEIGHT = 48;
const DAY_CHART_REFRESH_MS = 60_000;
const ARROWS = { gain: 'caret-up', loss: 'caret-down', subtle: undefined } as const;

/** The price, its change over the chosen range, and that range's chart. */
export function PriceCard({ instrument }: { instrument: InstrumentDetail }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const { symbol, currency, market, hours } = instrument;
  const quote = useLiveQuote(symbol, instrument.quote);
  const isLive = useFreshness(quote?.asOf) === 'live';
  const [range, setRange] = useState<PriceRange>('1D');
  const pollMs = range === '1D' && hours.state === 'open' ? DAY_CHART_REFRESH_MS : undefined;
  const chart = useRead('getPriceChart', { symbol, range }, { pollMs });

  const start = chart.data?.points[0];
  const moved = quote && start && dec(quote.price).minus(start.price);
  const [change, changePct] =
    range === '1D'
      ? [quote?.change, quote?.changePct]
      : [moved?.toFixed(), moved && percentOf(moved, start?.price ?? 0)];
  const period =
    range === '5Y' && start
      ? t('markets.chart.since', { day: formatDay(marketDay(market, start.at), 'month') })
      : t(`markets.chart.period.${range}`);

  return (
    <Stack gap="lg">
      <Stack gap="sm">
        <Row>
          <Text variant={quote ? 'money' : 'title'} testID="price">
            {quote ? formatPrice(quote.price, currency) : t('markets.quote.none')}
          </Text>
          <FreshnessChip asOf={quote?.asOf} />
        </Row>
        {quote && (
          <Row wrap style={{ minHeight: 22 }}>
            {change && changePct && <PriceChange {...{ change, changePct }} />}
            <Text variant="caption" tone="subtle">
              {isLive
                ? change && period
                : t('markets.quote.asOf', { time: formatInstant(quote.asOf, timeZone, 'short') })}
            </Text>
          </Row>
        )}
        <MarketStatusLine hours={hours} />
      </Stack>
      <Loaded read={chart} skeleton={[CHART_HEIGHT + AXIS_HEIGHT]}>
        {(data) => <Chart {...{ instrument, quote, range, period }} chart={data} />}
      </Loaded>
      <Segmented
        label={t('markets.chart.range')}
        value={range}
        onChange={setRange}
        options={PRICE_RANGES.map((value) => ({ value, label: value }))}
      />
    </Stack>
  );
}

/** Unlike `ChangeChip`, it keeps a move of less than a cent. */
function PriceChange({ change, changePct }: { change: string; changePct: string }) {
  const tone = changeTone(change);
  const amount = (tone === 'gain' ? '+' : '') + formatNumber(dec(change).round(4), 2);
  const label = `${amount} (${formatPercent(changePct, { signed: true })})`;
  return <Chip label={label} tone={tone} icon={ARROWS[tone]} />;
}

interface ChartProps {
  instrument: InstrumentDetail;
  chart: PriceChart;
  quote: Quote | null;
  range: PriceRange;
  period: string;
}

function Chart({ instrument, chart, quote, range, period }: ChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const userZone = useTimeZone();
  const { symbol, market, currency, hours } = instrument;
  const isDay = range === '1D';
  const isMoving = quote && hours.state === 'open' && quote.asOf >= hours.opensAt;
  const points = isMoving
    ? [...chart.points.filter(({ at }) => at < quote.asOf), { at: quote.asOf, price: quote.price }]
    : chart.points;
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) {
    return (
      <Stack align="center" style={{ height: CHART_HEIGHT, justifyContent: 'center' }}>
        <Text tone="subtle">{t('markets.chart.empty')}</Text>
      </Stack>
    );
  }

  const baseline = Number(chart.baseline ?? first.price);
  const places = tickSize(instrument, last.price).length - 2;
  const dayOf = (x: number) => dayIn(new Date(x), MARKETS[market].timeZone);
  const axisStyle = range === '1M' || range === '6M' ? 'short' : 'month';
  const previousClose = {
    label: t('markets.chart.previousClose'),
    values: points.map(() => baseline),
    look: 'dashed',
  } as const;
  return (
    <LineChart
      summary={t('markets.chart.label', { symbol, period })}
      height={CHART_HEIGHT}
      x={points.map(({ at }) => Date.parse(at))}
      xEnd={isDay ? +tradingHours(market, marketDay(market, first.at)).closesAt : undefined}
      series={[
        {
          label: t('markets.chart.price'),
          values: points.map(({ price }) => Number(price)),
          color: Number(last.price) < baseline ? colors.loss : colors.gain,
        },
        ...(isDay && chart.baseline ? [previousClose] : []),
      ]}
      formatValue={(value) => formatPrice(value.toFixed(4), currency)}
      formatAxis={(value) => formatNumber(value.toFixed(4), places)}
      formatX={(x) =>
        isDay ? wallClock(new Date(x), userZone).time : formatDay(dayOf(x), axisStyle)
      }
      formatPoint={(x) =>
        isDay ? formatInstant(new Date(x), userZone, 'weekday') : formatDay(dayOf(x))
      }
    />
  );
}
