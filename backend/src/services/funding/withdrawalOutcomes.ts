import type { Transaction } from '@wealth/domain/api/transactions';
import { notFound, Refusal } from '@wealth/domain/refusal';
import { isAnyOf } from '../../db/queries';
import { inTransaction, type Ctx } from '../../runtime/context';
import { lockAccounts, setAccountsClosed } from '../accounts/accounts';
import { pocketOf, release, type Line } from '../ledger/entry';
import { post } from '../ledger/post';
import { settlePayments, type Ending, type Payment, type PaymentHook } from '../payments/payments';
import { advanceTransactions, getTransaction } from '../transactions/transactions';
import { byId, known } from './accountRules';
import { passageLines, type Passage } from './conversions';
import { tellProducts } from './ownTransfers';

function linesFor(status: Payment['status'], accountId: string, out: Passage): Line[] {
  if (status === 'paid')
    return passageLines('withdrawal', pocketOf(accountId, 'held'), 'bank', out);
  if (status !== 'returned') return release(accountId, out.fromCurrency, out.fromAmount);
  // It comes back at the rate at which it left, so the customer gets exactly what they gave.
  return passageLines('withdrawal', 'bank', pocketOf(accountId), {
    fromAmount: out.toAmount,
    fromCurrency: out.toCurrency,
    toAmount: out.fromAmount,
    toCurrency: out.fromCurrency,
  });
}

export const bookWithdrawals: PaymentHook = async (ctx, payments) => {
  const status = payments[0]?.status;
  if (!status) return;
  const rows = await ctx.db
    .selectFrom('withdrawals')
    .select(['id', 'accountId', 'fromCurrency', 'raisedAmount as fromAmount'])
    .where(
      isAnyOf(
        'id',
        payments.flatMap((payment) => payment.transactionId ?? []),
      ),
    )
    .$narrowType<{ fromAmount: string }>()
    .execute();
  const withdrawals = byId(rows);
  const ended = payments.map(({ transactionId, amount, currency, reason }) => ({
    ...known(withdrawals, transactionId),
    toAmount: amount,
    toCurrency: currency,
    reason,
  }));

  const accountIds = rows.map((row) => row.accountId);
  await lockAccounts(ctx, accountIds);
  if (status === 'returned') await setAccountsClosed(ctx, accountIds, false);
  await post(
    ctx,
    ended.map((withdrawal) => ({
      key: `withdrawal:${withdrawal.id}:${status}`,
      relatedId: withdrawal.id,
      lines: linesFor(status, withdrawal.accountId, withdrawal),
    })),
  );
  const transactions = await advanceTransactions(ctx, ended, {
    from: ['requested', 'processing', 'paid'],
    to: status === 'paid' || status === 'cancelled' ? status : 'failed',
  });
  await tellProducts(ctx, transactions);
};

function stopUnsent(ctx: Ctx, id: string, ending: Ending, userId?: string): Promise<Transaction> {
  return inTransaction(ctx, async (ctx) => {
    const withdrawal = await ctx.db
      .selectFrom('transactions as t')
      .leftJoin('payments', 'payments.transactionId', 't.id')
      .select(['t.userId', 't.status', 'payments.id as paymentId'])
      .where((is) => is.and({ 't.id': id, 't.kind': 'withdrawal', 't.userId': userId }))
      .executeTakeFirstOrThrow(() => notFound('This withdrawal'));
    const { paymentId, status } = withdrawal;
    const stopped = paymentId ? await settlePayments(ctx, [paymentId], ending) : [];
    if (stopped.length > 0) return getTransaction(ctx, withdrawal.userId, id);

    const isOpen = status === 'requested' || status === 'processing';
    const stage = paymentId ? 'has gone to the bank' : 'is selling holdings';
    const message = `This withdrawal ${isOpen ? stage : 'has already ended'}, so it cannot be stopped.`;
    throw new Refusal('too_late', message, { status: 409 });
  });
}

export function cancelWithdrawal(ctx: Ctx, userId: string, id: string): Promise<Transaction> {
  return stopUnsent(ctx, id, { outcome: 'cancelled' }, userId);
}

export function declineWithdrawal(ctx: Ctx, id: string, reason: string): Promise<Transaction> {
  return stopUnsent(ctx, id, { outcome: 'failed', reason, from: ['ready'] });
}
