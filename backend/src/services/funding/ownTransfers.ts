import type { Transaction } from '@wealth/domain/api/transactions';
import type { Ctx } from '../../runtime/context';
import type { Account } from '../accounts/accounts';
import { perProduct } from '../accounts/product';
import { pocketOf } from '../ledger/entry';
import { post } from '../ledger/post';
import { advanceTransactions, recordTransactions } from '../transactions/transactions';
import { targetOf } from './accountRules';
import { passageLines, recordConversions, type Passage } from './conversions';
import { putToWork } from './credit';

/** A `requested` withdrawal into another of the user's accounts, whose cash is `available`. */
export interface OwnTransfer {
  withdrawalId: string;
  from: Account;
  to: Account;
  passage: Passage;
}

export function tellProducts(ctx: Ctx, ended: readonly Transaction[]): Promise<void> {
  return perProduct(
    ended,
    (withdrawal) => withdrawal.targetType,
    (product, share) => product.afterWithdrawals(ctx, share),
  );
}

/** Books each as one entry, and tells it as a paid withdrawal and a deposit. Both accounts are locked. */
export async function completeOwnTransfers(
  ctx: Ctx,
  transfers: readonly OwnTransfer[],
): Promise<void> {
  await post(
    ctx,
    transfers.map(({ withdrawalId, from, to, passage }) => ({
      key: `transfer:${withdrawalId}`,
      relatedId: withdrawalId,
      lines: passageLines('transfer', pocketOf(from.id), pocketOf(to.id), passage),
    })),
  );
  await recordConversions(
    ctx,
    transfers.map(({ withdrawalId, passage }) => ({ transactionId: withdrawalId, passage })),
  );
  const paid = await advanceTransactions(
    ctx,
    transfers.map(({ withdrawalId, passage }) => ({
      id: withdrawalId,
      amount: passage.fromAmount,
    })),
    { from: ['requested'], to: 'paid' },
  );
  const deposits = await recordTransactions(
    ctx,
    transfers.map(({ withdrawalId, from, to, passage }) => ({
      ...targetOf(to),
      kind: 'deposit',
      status: 'matched',
      amount: passage.toAmount,
      currency: passage.toCurrency,
      description: `Moved from ${from.name}`,
      relatedId: withdrawalId,
    })),
  );
  await tellProducts(ctx, paid);
  await putToWork(ctx, deposits);
}
