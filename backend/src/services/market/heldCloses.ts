import { sql } from 'kysely';
import type { List, PageQuery } from '@wealth/domain/api/fields';
import type { HeldClose } from '@wealth/domain/api/market';
import type { Day } from '@wealth/domain/days';
import { MARKETS, type Market } from '@wealth/domain/market/markets';
import { dec, percentOf } from '@wealth/domain/money';
import { Refusal } from '@wealth/domain/refusal';
import { inTransaction, type Ctx } from '../../runtime/context';
import { wake } from '../../runtime/jobs';
import { lockCloses, screenFrom } from './feed/closes';

interface Decision {
  symbol: string;
  date: Day;
  close: string;
  decision: 'release' | 'discard';
}

export async function countHeldCloses(ctx: Ctx): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from closes where status = 'held'
  `.execute(ctx.db);
  return rows[0]?.count ?? 0;
}

export async function listHeldCloses(
  ctx: Ctx,
  { cursor = 0, limit }: PageQuery,
): Promise<List<HeldClose>> {
  const { rows } = await sql<Omit<HeldClose, 'currency' | 'changePct'> & { market: Market }>`
    select held.symbol, name, market, held.date, held.close, prior.close as previous_close
    from (
      select * from closes where status = 'held' order by date, symbol offset ${cursor} limit ${limit + 1}
    ) held
    join instruments using (symbol)
    left join close_as_of(held.symbol, held.struck_at) prior on true
    order by held.date, held.symbol
  `.execute(ctx.db);
  const items = rows.slice(0, limit).map(({ market, ...held }) => ({
    ...held,
    currency: MARKETS[market].currency,
    changePct:
      held.previousClose &&
      percentOf(dec(held.close).minus(held.previousClose), held.previousClose),
  }));
  return { items, nextCursor: rows.length > limit ? String(cursor + limit) : null };
}

/** Releasing a close also releases the held ones after it that agree with it. */
export function decideHeldClose(ctx: Ctx, { decision, ...held }: Decision): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await lockCloses(ctx);
    const decided = await ctx.db
      .updateTable('closes')
      .set({ status: decision === 'release' ? 'released' : 'discarded' })
      .where((is) => is.and({ ...held, status: 'held' }))
      .returning('struckAt')
      .executeTakeFirst();
    if (!decided) {
      throw new Refusal('close_not_held', 'This close was already decided or corrected.', {
        status: 409,
      });
    }
    await screenFrom(ctx, [{ symbol: held.symbol, from: held.date }]);
    await wake(ctx, 'closes', new Date(decided.struckAt));
  });
}
