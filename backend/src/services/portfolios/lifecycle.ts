import { sql } from 'kysely';
import { isAnyOf } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { setAccountsClosed } from '../accounts/accounts';
import { advanceTransactions } from '../transactions/transactions';
import { idsOf, updatePortfolios, type PortfolioRow } from './records';

/** For money that reaches a portfolio: even a closed or deleted one comes back, so that it is seen. */
export async function reopen(
  ctx: Ctx,
  portfolios: readonly PortfolioRow[],
  status: 'active' | 'closing',
): Promise<void> {
  const changing = portfolios.filter((portfolio) => portfolio.status !== status);
  await updatePortfolios(ctx, idsOf(changing), { status, deletedAt: null });
  const closed = changing.filter((portfolio) => portfolio.status === 'closed');
  if (closed.length > 0) await setAccountsClosed(ctx, idsOf(closed), false);
}

/** Closes those that are `closing` and have nothing left in them. */
export async function finishClosing(
  ctx: Ctx,
  portfolios: readonly Pick<PortfolioRow, 'id' | 'status'>[],
): Promise<void> {
  const closing = portfolios.filter(({ status }) => status === 'closing');
  if (closing.length === 0) return;
  const closed = await ctx.db
    .updateTable('portfolios')
    .set({ status: 'closed' })
    .where(isAnyOf('id', idsOf(closing)))
    .where('status', '=', 'closing')
    .where(
      sql<boolean>`not exists (select from balances where account_id = portfolios.id and amount <> 0)`,
    )
    .returning('id')
    .execute();
  if (closed.length > 0) await setAccountsClosed(ctx, idsOf(closed));
}

export async function cancelPendingDeposits(ctx: Ctx, id: string, reason: string): Promise<void> {
  const pending = await ctx.db
    .selectFrom('transactions')
    .select('id')
    .where((is) => is.and({ targetId: id, kind: 'deposit', status: 'pending' }))
    .execute();
  await advanceTransactions(
    ctx,
    pending.map((deposit) => ({ ...deposit, reason })),
    { from: ['pending'], to: 'cancelled' },
  );
}
