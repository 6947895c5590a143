import type { Selectable } from 'kysely';
import { dec, max, roundUnits } from '@wealth/domain/money';
import { isAnyOf } from '../../db/queries';
import type { Schema } from '../../db/schema';
import { inTransaction, type Ctx } from '../../runtime/context';
import { wake, type Job } from '../../runtime/jobs';
import { cancelOrdersForSplit } from '../brokerage/cancelOrders';
import { amountIn, readBalances } from '../ledger/balances';
import { move, pocketOf } from '../ledger/entry';
import { post } from '../ledger/post';
import { inLockedChunks } from '../portfolios/records';
import { holdersBefore } from './entitlements';

type Split = Selectable<Schema['corporateActions']>;

export const splitsJob: Job = {
  name: 'splits',
  on: ['actions'],
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('corporateActions as a')
      .leftJoin('handledActions as h', 'h.id', 'a.id')
      .selectAll('a')
      .where('kind', '=', 'split')
      .where('exAt', '<=', ctx.clock.now().toISOString())
      .where('h.id', 'is', null)
      .orderBy('exAt')
      .execute();
    for (const split of due) await applySplit(ctx, split);
  },
};

/** Each holder's entry has its own key, so a run that was cut short carries on where it stopped. */
async function applySplit(ctx: Ctx, split: Split): Promise<void> {
  const { id, symbol, exAt, value } = split;
  await cancelOrdersForSplit(ctx, symbol);
  const { rows } = await holdersBefore(symbol, exAt).execute(ctx.db);
  const held = new Map(rows.map(({ accountId, units }) => [accountId, dec(units)]));

  await inLockedChunks(ctx, [...held.keys()], async (ctx, ids) => {
    const balances = await readBalances(ctx, ids);
    const accounts = await ctx.db
      .selectFrom('accounts')
      .select(['id', 'type'])
      .where(isAnyOf('id', ids))
      .execute();
    const entries = accounts.map((account) => {
      const before = held.get(account.id) ?? dec(0);
      const available = amountIn(balances.get(account.id) ?? [], symbol, 'available');
      // A consolidation that is announced late cannot take back units that were sold since.
      const amount = max(roundUnits(before.times(value)).minus(before), available.neg());
      const from = account.type === 'portfolio' ? 'inventory' : 'market';
      return {
        key: `split:${id}:${account.id}`,
        relatedId: id,
        effectiveAt: exAt,
        lines: move({ kind: 'split', from, to: pocketOf(account.id), asset: symbol, amount }),
      };
    });
    await post(ctx, entries);
  });

  await inTransaction(ctx, async (ctx) => {
    await ctx.db.insertInto('handledActions').values({ id, handledAt: ctx.clock.now() }).execute();
    await wake(ctx, 'dealing');
  });
}
