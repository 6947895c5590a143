import { sql } from 'kysely';
import type { FedQuote, FeedReceipt } from '@wealth/domain/api/feed';
import { marketDay, sessionsOn, type Closures } from '@wealth/domain/market/calendar';
import type { Market } from '@wealth/domain/market/markets';
import { rowsAs } from '../../../db/queries';
import { afterCommit, inTransaction, type Ctx } from '../../../runtime/context';
import { wake } from '../../../runtime/jobs';
import { readClosures } from '../closures';
import { QUOTES_CHANGED } from '../quotes';
import { lastOfEach, Tally, withMarkets } from './receipt';

export const DAY_CHART_STEP_MS = 5 * 60_000;
const CLOCK_SKEW_MS = 60_000;
const SYMBOLS_PER_MESSAGE = 300;
/** Of one symbol's quotes in one call, this many get a turn at filling orders. */
const MAX_TURNS = 50;

interface Tick extends FedQuote {
  time: number;
  /** Between a trading day's first opening and its close. */
  inSession: boolean;
}

function sessionTest(closures: Closures): (market: Market, time: number) => boolean {
  const answers = new Map<string, boolean>();
  return (market, time) => {
    const known = answers.get(market + time);
    if (known !== undefined) return known;
    const sessions = sessionsOn(market, marketDay(market, new Date(time)), closures);
    const inSession =
      sessions.some(({ opensAt }) => +opensAt <= time) &&
      sessions.some(({ closesAt }) => +closesAt > time);
    answers.set(market + time, inSession);
    return inSession;
  };
}

async function recordDayPrices(ctx: Ctx, ticks: Tick[]): Promise<void> {
  const slotted = ticks
    .filter((tick) => tick.inSession)
    .map((tick) => ({ ...tick, slot: tick.time - (tick.time % DAY_CHART_STEP_MS) }));
  if (slotted.length === 0) return;
  const points = lastOfEach(slotted, ({ symbol, slot }) => `${symbol} ${slot}`);
  await sql`
    insert into day_prices as d (symbol, slot, as_of, price)
    select symbol, to_timestamp(slot / 1000), as_of, price
    from ${rowsAs('p', points, { symbol: 'text', slot: 'float8', asOf: 'timestamptz', price: 'numeric' })}
    order by symbol, slot
    on conflict (symbol, slot) do update set as_of = excluded.as_of, price = excluded.price
    where d.as_of <= excluded.as_of and (d.as_of, d.price) <> (excluded.as_of, excluded.price)
  `.execute(ctx.db);
}

/** A quote older than the stored one, or an exact repeat of it, changes nothing. */
async function recordQuotes(ctx: Ctx, ticks: Tick[]): Promise<void> {
  const { rows } = await sql<{ symbol: string }>`
    insert into quotes as q (symbol, price, size, as_of, in_session)
    select symbol, price, size, as_of, in_session
    from ${rowsAs('t', ticks, { symbol: 'text', price: 'numeric', size: 'numeric', asOf: 'timestamptz', inSession: 'boolean' })}
    order by symbol
    on conflict (symbol) do update
    set price = excluded.price, size = excluded.size, as_of = excluded.as_of,
      in_session = excluded.in_session, revision = q.revision + 1
    where q.as_of <= excluded.as_of
      and (q.as_of, q.price, q.size) is distinct from (excluded.as_of, excluded.price, excluded.size)
    returning symbol
  `.execute(ctx.db);
  if (rows.length === 0) return;
  const symbols = rows.map(({ symbol }) => symbol);
  afterCommit(ctx, () => {
    for (let start = 0; start < symbols.length; start += SYMBOLS_PER_MESSAGE) {
      ctx.bus.publish(QUOTES_CHANGED, symbols.slice(start, start + SYMBOLS_PER_MESSAGE));
    }
  });
  await wake(ctx, 'quotes');
}

/** Deals time-ordered ticks into turns that hold at most one of each symbol. The last turn has the latest. */
function intoTurns(ticks: Tick[], maxTurns: number): Tick[][] {
  const turns: Tick[][] = [];
  const seen = new Map<string, number>();
  for (const tick of ticks.toReversed()) {
    const later = seen.get(tick.symbol) ?? 0;
    seen.set(tick.symbol, later + 1);
    if (later < maxTurns) (turns[later] ??= []).push(tick);
  }
  return turns.reverse();
}

/**
 * With `settle`, several quotes of one symbol are stored one after another, and orders fill
 * against each. Without it, only the latest becomes the quote and the rest draw the day chart.
 */
export async function feedQuotes(
  ctx: Ctx,
  items: readonly FedQuote[],
  settle?: () => Promise<void>,
): Promise<FeedReceipt> {
  const tally = new Tally(items.length);
  const now = ctx.clock.now();
  const isInSession = sessionTest(await readClosures(ctx));
  const ticks = (await withMarkets(ctx, items, tally))
    .flatMap((quote) => {
      const time = Date.parse(quote.asOf);
      if (time <= now.getTime() + CLOCK_SKEW_MS) {
        return { ...quote, time, inSession: isInSession(quote.market, time) };
      }
      tally.skip(`A quote cannot be from the future. It is ${now.toISOString()}.`);
      return [];
    })
    .sort((a, b) => a.time - b.time);
  const receipt = tally.receipt();

  for (const [index, turn] of intoTurns(ticks, settle ? MAX_TURNS : 1).entries()) {
    await inTransaction(ctx, async (ctx) => {
      await recordQuotes(ctx, turn);
      if (index === 0) await recordDayPrices(ctx, ticks);
    });
    await settle?.();
  }
  return receipt;
}
