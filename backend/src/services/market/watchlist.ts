import { MAX_WATCHLIST } from '@wealth/domain/api/market';
import { Refusal } from '@wealth/domain/refusal';
import { inTransaction, lockName, type Ctx } from '../../runtime/context';
import { requireInstrument } from './instruments';

export async function watchedSymbols(ctx: Ctx, userId: string): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('watchlist')
    .select('symbol')
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .execute();
  return rows.map(({ symbol }) => symbol);
}

export function watch(ctx: Ctx, userId: string, symbol: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await requireInstrument(ctx, symbol);
    await lockName(ctx, `watchlist:${userId}`);
    const watched = await watchedSymbols(ctx, userId);
    if (watched.includes(symbol)) return;
    if (watched.length >= MAX_WATCHLIST) {
      throw new Refusal('watchlist_full', `A watchlist holds ${MAX_WATCHLIST}. Remove one first.`);
    }
    await ctx.db.insertInto('watchlist').values({ userId, symbol }).execute();
  });
}

export async function unwatch(ctx: Ctx, userId: string, symbol: string): Promise<void> {
  await ctx.db
    .deleteFrom('watchlist')
    .where((is) => is.and({ userId, symbol }))
    .execute();
}

export async function purgeWatchlist(ctx: Ctx, userId: string): Promise<void> {
  await ctx.db.deleteFrom('watchlist').where('userId', '=', userId).execute();
}
