import type { ReplyOf } from '@wealth/domain/api';
import type { MarketHours } from '@wealth/domain/api/market';
import { addDays, addMonths, eachDay, type Day } from '@wealth/domain/days';
import {
  isTradingDay,
  marketDay,
  marketStatus,
  type Closures,
} from '@wealth/domain/market/calendar';
import { isWeekend, SGX_TABLE_ENDS } from '@wealth/domain/market/holidays';
import { MARKET_CODES, type Market } from '@wealth/domain/market/markets';
import { notFound, Refusal } from '@wealth/domain/refusal';
import type { MarketTables } from '../../db/tables/market';
import { inTransaction, type Ctx } from '../../runtime/context';
import { wake } from '../../runtime/jobs';
import { sharedCache } from '../../runtime/sharedCache';

type Closure = MarketTables['marketClosures'];

const WARNING_DAYS = 90;

const closures = sharedCache('closures', (ctx) =>
  ctx.db.selectFrom('marketClosures').selectAll().orderBy('date').execute(),
);

/** The closures that staff added, from memory. The calendar's functions take them. */
export const readClosures = closures.read;

export function marketHours(market: Market, now: Date, closed: Closures): MarketHours {
  const { state, session } = marketStatus(market, now, closed);
  const [opensAt, closesAt] = [session.opensAt.toISOString(), session.closesAt.toISOString()];
  return { market, state, opensAt, closesAt };
}

/** Staff extend the table a year at a time, by adding closures. Deepavali is a year's last to move. */
export async function sgxTableStatus(
  ctx: Ctx,
): Promise<{ sgxTableEnds: Day; sgxTableRunningOut: boolean }> {
  const added = (await readClosures(ctx)).filter(({ market }) => market === 'SG');
  let sgxTableEnds = SGX_TABLE_ENDS;
  for (const { date } of added) {
    if (date > sgxTableEnds && date <= addMonths(sgxTableEnds, 12)) {
      sgxTableEnds = addMonths(sgxTableEnds, 12);
    }
  }
  const today = marketDay('SG', ctx.clock.now());
  return { sgxTableEnds, sgxTableRunningOut: addDays(today, WARNING_DAYS) > sgxTableEnds };
}

export async function listClosures(ctx: Ctx): Promise<ReplyOf<'listClosures'>> {
  const added = await readClosures(ctx);
  const items = MARKET_CODES.flatMap((market) => {
    const today = marketDay(market, ctx.clock.now());
    const holidays = eachDay(today, addMonths(today, 12))
      .filter((date) => !isWeekend(date) && !isTradingDay(market, date, []))
      .map((date) => ({ market, date, reason: null }));
    return [...holidays, ...added.filter((each) => each.market === market && each.date >= today)];
  });
  items.sort((a, b) => a.date.localeCompare(b.date));
  return { items, ...(await sgxTableStatus(ctx)) };
}

function checkNotPast(ctx: Ctx, market: Market, date: Day): void {
  if (date >= marketDay(market, ctx.clock.now())) return;
  throw new Refusal('closure_past', 'That day has passed at the exchange.', { field: 'date' });
}

async function calendarChanged(ctx: Ctx): Promise<void> {
  closures.changed(ctx);
  await wake(ctx, 'closures');
}

export function addClosure(ctx: Ctx, closure: Closure): Promise<Closure> {
  const { market, date } = closure;
  checkNotPast(ctx, market, date);
  return inTransaction(ctx, async (ctx) => {
    const added =
      isTradingDay(market, date, []) &&
      (await ctx.db
        .insertInto('marketClosures')
        .values(closure)
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst());
    if (!added) {
      throw new Refusal('already_closed', 'The market is already closed that day.', {
        field: 'date',
      });
    }
    // A close that was loaded ahead for that day will now never be struck.
    await ctx.db
      .deleteFrom('closes')
      .where(
        'symbol',
        'in',
        ctx.db.selectFrom('instruments').select('symbol').where('market', '=', market),
      )
      .where('date', '=', date)
      .where('struckAt', '>', ctx.clock.now().toISOString())
      .execute();
    await calendarChanged(ctx);
    return added;
  });
}

export function removeClosure(ctx: Ctx, market: Market, date: Day): Promise<void> {
  checkNotPast(ctx, market, date);
  return inTransaction(ctx, async (ctx) => {
    const { numDeletedRows } = await ctx.db
      .deleteFrom('marketClosures')
      .where('market', '=', market)
      .where('date', '=', date)
      .executeTakeFirst();
    if (!numDeletedRows) throw notFound('This closure');
    await calendarChanged(ctx);
  });
}
