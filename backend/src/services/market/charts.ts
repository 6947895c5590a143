import type { PriceChart, PriceRange } from '@wealth/domain/api/market';
import { addMonths, DAY_MS, type Day } from '@wealth/domain/days';
import { latestTradingDay, marketDay, tradingHours } from '@wealth/domain/market/calendar';
import { dec } from '@wealth/domain/money';
import type { Ctx } from '../../runtime/context';
import { dailyAt, type Job } from '../../runtime/jobs';
import { closesSince, latestCloses, splitsOnRecord } from './closes';
import { readClosures } from './closures';
import { requireInstrument, type ListedInstrument } from './instruments';
import { priceText } from './quotes';

type Point = PriceChart['points'][number];

const MONTHS: Record<Exclude<PriceRange, '1D'>, number> = { '1M': 1, '6M': 6, '1Y': 12, '5Y': 60 };
const MAX_POINTS = 320;
const DAY_PRICES_KEPT_MS = 7 * DAY_MS;

/** Restates a price in today's units, so that a split leaves the chart flat. */
async function splitAdjuster(ctx: Ctx, symbol: string): Promise<(point: Point) => Point> {
  const now = ctx.clock.now().toISOString();
  const splits = (await splitsOnRecord(ctx, [symbol])).filter(({ exAt }) => exAt <= now);
  return ({ at, price }) => {
    const since = splits.filter(({ exAt }) => exAt > at);
    const adjusted = since.reduce((value, split) => value.div(split.value), dec(price));
    return { at, price: priceText(adjusted.round(4)) };
  };
}

async function closePoints(ctx: Ctx, symbol: string, from: Day): Promise<Point[]> {
  const closes = await closesSince(ctx, [symbol], from);
  return closes.map(({ struckAt, close }) => ({ at: struckAt, price: close }));
}

export async function adjustedCloses(ctx: Ctx, symbol: string, from: Day): Promise<Point[]> {
  return (await closePoints(ctx, symbol, from)).map(await splitAdjuster(ctx, symbol));
}

/** The day under way, or else the last one. */
async function dayChart(ctx: Ctx, { symbol, market }: ListedInstrument): Promise<PriceChart> {
  const day = latestTradingDay(market, ctx.clock.now(), await readClosures(ctx));
  const { opensAt, closesAt } = tradingHours(market, day);
  const ticks = await ctx.db
    .selectFrom('dayPrices')
    .select(['asOf as at', 'price'])
    .where('symbol', '=', symbol)
    .where('slot', '>=', opensAt.toISOString())
    .where('slot', '<', closesAt.toISOString())
    .orderBy('slot')
    .execute();
  const previous = (await latestCloses(ctx, [symbol], opensAt)).get(symbol);
  const adjust = await splitAdjuster(ctx, symbol);
  return {
    points: [...ticks, ...(await closePoints(ctx, symbol, day))].map(adjust),
    baseline: previous ? adjust({ at: opensAt.toISOString(), price: previous.close }).price : null,
  };
}

export async function getPriceChart(
  ctx: Ctx,
  symbol: string,
  range: PriceRange,
): Promise<PriceChart> {
  const instrument = await requireInstrument(ctx, symbol);
  if (range === '1D') return dayChart(ctx, instrument);
  const from = addMonths(marketDay(instrument.market, ctx.clock.now()), -MONTHS[range]);
  const closes = await adjustedCloses(ctx, symbol, from);
  const step = Math.ceil(closes.length / MAX_POINTS);
  const points = closes.filter((_, index) => index % step === 0 || index === closes.length - 1);
  return { points, baseline: points[0]?.price ?? null };
}

export const pruneDayPricesJob: Job = {
  name: 'pruneDayPrices',
  repeat: dailyAt('23:00', 'UTC'),
  canWait: true,
  run: (ctx) =>
    ctx.db
      .deleteFrom('dayPrices')
      .where('slot', '<', new Date(ctx.clock.now().getTime() - DAY_PRICES_KEPT_MS).toISOString())
      .execute(),
};
