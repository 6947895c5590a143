import type { Transaction } from '@wealth/domain/api/transactions';
import { addMonths } from '@wealth/domain/days';
import { cash, ZERO } from '@wealth/domain/money';
import { regionDay } from '@wealth/domain/regions';
import { isAnyOf } from '../../db/queries';
import { inTransaction, type Ctx } from '../../runtime/context';
import type { Job } from '../../runtime/jobs';
import { lockAccounts, setAccountsClosed } from '../accounts/accounts';
import { amountIn, readBalances } from '../ledger/balances';
import { advanceTransactions } from '../transactions/transactions';
import { creditFlexi, payInterest, projectedValue } from './interest';
import { CASH_SIGNAL, midnight, readCash, saveCash, selectCash, type CashRecord } from './records';

const BATCH = 1000;

async function cancelAwaitedDeposits(ctx: Ctx, ids: string[], reason: string): Promise<void> {
  const awaited = await ctx.db
    .selectFrom('transactions')
    .select('id')
    .where(isAnyOf('targetId', ids))
    .where((is) => is.and({ kind: 'deposit', status: 'pending' }))
    .execute();
  await advanceTransactions(
    ctx,
    awaited.map(({ id }) => ({ id, reason })),
    { from: ['pending'], to: 'cancelled' },
  );
}

/** Whatever arrived becomes the principal, so that no locked money goes without interest. */
export async function startTerms(ctx: Ctx, deposits: readonly Transaction[]): Promise<void> {
  const records = await readCash(
    ctx,
    deposits.map(({ targetId }) => ({ id: targetId })),
  );
  const funded = records.filter(({ status }) => status === 'pending');
  if (funded.length === 0) return;
  const ids = funded.map(({ id }) => id);
  const balances = await readBalances(ctx, ids);
  await saveCash(
    ctx,
    funded.map((record) => {
      const startDate = regionDay(ctx.clock.now(), record.region);
      const maturityDate = addMonths(startDate, record.termMonths ?? 0);
      const principal = cash(amountIn(balances.get(record.id) ?? [], record.currency, 'available'));
      return {
        ...record,
        status: 'active',
        principal,
        startDate,
        maturityDate,
        dueAt: midnight(maturityDate, record.region),
      };
    }),
  );
  await cancelAwaitedDeposits(ctx, ids, 'Another deposit has started the term.');
}

async function lapse(ctx: Ctx, records: readonly CashRecord[]): Promise<void> {
  if (records.length === 0) return;
  const ids = records.map(({ id }) => id);
  await cancelAwaitedDeposits(ctx, ids, 'The rate lapsed before the money arrived.');
  await setAccountsClosed(ctx, ids);
  await saveCash(
    ctx,
    records.map((record) => ({ ...record, dueAt: null })),
  );
}

async function mature(ctx: Ctx, records: readonly CashRecord[]): Promise<void> {
  await payInterest(
    ctx,
    records.map((record) => ({
      record,
      amount: projectedValue(record)?.minus(record.principal ?? 0) ?? ZERO,
      since: record.accruesFrom,
    })),
  );
  await saveCash(
    ctx,
    records.map((record) => ({ ...record, status: 'matured', dueAt: null })),
  );
}

async function settleBatch(ctx: Ctx): Promise<number> {
  const due = selectCash(ctx).where('c.dueAt', '<=', ctx.clock.now().toISOString());
  const ids = (await due.limit(BATCH).execute()).map(({ id }) => id);
  if (ids.length === 0) return 0;
  await lockAccounts(ctx, ids);
  // Read again, as a deposit may have started a term before the lock.
  const records = await due.where(isAnyOf('c.id', ids)).execute();
  const guaranteed = records.filter(({ kind }) => kind === 'guaranteed');
  await creditFlexi(
    ctx,
    records.filter(({ kind }) => kind === 'flexi'),
  );
  await lapse(
    ctx,
    guaranteed.filter(({ status }) => status === 'pending'),
  );
  await mature(
    ctx,
    guaranteed.filter(({ status }) => status === 'active'),
  );
  return ids.length;
}

export const cashJob: Job = {
  name: CASH_SIGNAL,
  async run(ctx) {
    let settled = BATCH;
    while (settled === BATCH) settled = await inTransaction(ctx, settleBatch);
  },
};
