import { sql } from 'kysely';
import type { FedClose, FeedReceipt } from '@wealth/domain/api/feed';
import { findFund } from '@wealth/domain/catalog/funds';
import { findReit } from '@wealth/domain/catalog/reits';
import type { Day } from '@wealth/domain/days';
import { closeInstant } from '@wealth/domain/market/calendar';
import { screenCloses, type CloseStatus } from '@wealth/domain/market/jumps';
import { rowsAs } from '../../../db/queries';
import { inTransaction, lockName, type Ctx } from '../../../runtime/context';
import { wake } from '../../../runtime/jobs';
import { readSettings } from '../../settings/settings';
import { splitsOnRecord } from '../closes';
import { Tally, withMarkets } from './receipt';

interface Candidate extends FedClose {
  /** In milliseconds. */
  struckAt: number;
  status?: CloseStatus;
}

export function lockCloses(ctx: Ctx): Promise<void> {
  return lockName(ctx, 'closes');
}

/** Each symbol's closes from its last usable one before `from`. */
async function closesAround(ctx: Ctx, starts: { symbol: string; from: Day }[]) {
  const { rows } = await sql<Candidate>`
    select c.symbol, c.date, c.close, c.status, (extract(epoch from c.struck_at) * 1000)::bigint as struck_at
    from ${rowsAs('s', starts, { symbol: 'text', from: 'date' })}
    left join lateral (
      select date from closes where symbol = s.symbol and date < s.from and usable order by date desc limit 1
    ) trusted on true
    cross join lateral (
      select * from closes where symbol = s.symbol and date >= coalesce(trusted.date, '-infinity') order by date
    ) c
  `.execute(ctx.db);
  return rows;
}

async function store(ctx: Ctx, closes: Required<Candidate>[]): Promise<void> {
  if (closes.length === 0) return;
  await sql`
    insert into closes (symbol, date, close, struck_at, status)
    select symbol, date, close, to_timestamp(struck_at / 1000), status
    from ${rowsAs('c', closes, { symbol: 'text', date: 'date', close: 'numeric', struckAt: 'float8', status: 'text' })}
    on conflict (symbol, date) do update set close = excluded.close, status = excluded.status
  `.execute(ctx.db);
  const times = new Set(closes.flatMap((each) => (each.status === 'held' ? [] : each.struckAt)));
  await wake(
    ctx,
    'closes',
    [...times].map((time) => new Date(time)),
  );
}

/**
 * Stores the given closes, and decides them and every held one from each start on.
 * Returns those that are held. The caller holds `lockCloses`.
 */
export async function screenFrom(
  ctx: Ctx,
  starts: { symbol: string; from: Day }[],
  given: Candidate[] = [],
): Promise<Candidate[]> {
  const series = new Map(starts.map(({ symbol }) => [symbol, new Map<Day, Candidate>()]));
  for (const stored of await closesAround(ctx, starts)) {
    series.get(stored.symbol)?.set(stored.date, stored);
  }
  for (const close of given) {
    const days = series.get(close.symbol);
    if (days?.get(close.date)?.close !== close.close) days?.set(close.date, close);
  }

  const limitPct = Number((await readSettings(ctx)).closeJumpHoldPct);
  const splits = await splitsOnRecord(ctx, [...series.keys()]);
  const changed: Required<Candidate>[] = [];
  const held: Candidate[] = [];
  for (const [symbol, days] of series) {
    const closes = [...days.values()].sort((a, b) => a.struckAt - b.struckAt);
    const statuses = screenCloses(closes, {
      limitPct,
      splits: splits.filter((split) => split.symbol === symbol),
      nextCloseConfirms: !findFund(symbol) && !findReit(symbol),
    });
    closes.forEach((close, index) => {
      const status = statuses[index] ?? 'held';
      if (status !== close.status) changed.push({ ...close, status });
      if (status === 'held') held.push(close);
    });
  }
  await store(ctx, changed);
  return held;
}

/** Each symbol with the earliest of its days. */
export function earliestDays(items: readonly { symbol: string; date: Day }[]) {
  const earliest = new Map<string, Day>();
  for (const { symbol, date } of items) {
    if (date <= (earliest.get(symbol) ?? date)) earliest.set(symbol, date);
  }
  return [...earliest].map(([symbol, from]) => ({ symbol, from }));
}

/** A close that differs from the stored one corrects it. Trades already made at the old one stand. */
export function feedCloses(ctx: Ctx, items: readonly FedClose[]): Promise<FeedReceipt> {
  return inTransaction(ctx, async (ctx) => {
    const tally = new Tally(items.length);
    const closes = (await withMarkets(ctx, items, tally)).map(
      ({ symbol, date, close, market }) => ({
        symbol,
        date,
        close,
        struckAt: closeInstant(market, date).getTime(),
      }),
    );
    await lockCloses(ctx);
    const held = await screenFrom(ctx, earliestDays(closes), closes);
    const heldKeys = new Set(held.map(({ symbol, date }) => symbol + date));
    return tally.receipt(closes.filter(({ symbol, date }) => heldKeys.has(symbol + date)).length);
  });
}
