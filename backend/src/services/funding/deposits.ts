import { randomUUID } from 'node:crypto';
import type { Transaction } from '@wealth/domain/api/transactions';
import { arrivesOn } from '@wealth/domain/funding/arrival';
import { balanceCurrency, transferCurrencies } from '@wealth/domain/funding/currencies';
import type { Currency } from '@wealth/domain/money';
import { notFound, Refusal } from '@wealth/domain/refusal';
import { inTransaction, type Ctx } from '../../runtime/context';
import { lockAccounts, type Account } from '../accounts/accounts';
import { houseAccount } from '../payments/houseAccounts';
import {
  advanceTransactions,
  getTransaction,
  recordTransaction,
} from '../transactions/transactions';
import {
  checkTakesDeposit,
  currencyRefusal,
  lockTarget,
  targetOf,
  type Owner,
  type Target,
} from './accountRules';
import { creditDeposit } from './credit';
import { issueReference } from './references';

interface Announced {
  amount: string;
  currency: Currency;
}

export async function checkTakesTransfer(
  ctx: Ctx,
  { region }: Owner,
  account: Account,
  { amount, currency }: Announced,
): Promise<void> {
  const allowed = transferCurrencies(account, region);
  if (!allowed.includes(currency)) throw currencyRefusal(account, allowed);
  await checkTakesDeposit(ctx, account, { amount, currency: balanceCurrency(account, currency) });
  await houseAccount(ctx, region, currency);
}

/** Nothing is booked until the transfer arrives. */
export function createDeposit(
  ctx: Ctx,
  owner: Owner,
  { amount, currency, ...target }: Target & Announced,
): Promise<Transaction> {
  return inTransaction(ctx, async (ctx) => {
    const account = await lockTarget(ctx, owner, target);
    await checkTakesTransfer(ctx, owner, account, { amount, currency });
    const id = randomUUID();
    return recordTransaction(ctx, {
      ...targetOf(account),
      id,
      kind: 'deposit',
      status: 'pending',
      amount,
      currency,
      reference: await issueReference(ctx, {
        accountId: account.id,
        depositId: id,
        amount,
        currency,
      }),
      expectedOn: arrivesOn(ctx.clock.now(), owner.region, { currency }),
    });
  });
}

function alreadyCredited(): Refusal {
  return new Refusal('already_credited', 'This deposit has already been credited.', {
    status: 409,
  });
}

export function cancelDeposit(ctx: Ctx, userId: string, id: string): Promise<Transaction> {
  return inTransaction(ctx, async (ctx) => {
    const { kind, targetId } = await getTransaction(ctx, userId, id);
    if (kind !== 'deposit') throw notFound('This deposit');
    await lockAccounts(ctx, [targetId]);
    await advanceTransactions(ctx, [{ id }], { from: ['pending'], to: 'cancelled' });
    const deposit = await getTransaction(ctx, userId, id);
    if (deposit.status !== 'cancelled') throw alreadyCredited();
    return deposit;
  });
}

/** Staff saw the transfer at the bank, ahead of any statement. */
export function matchDeposit(ctx: Ctx, id: string, amount: string): Promise<Transaction> {
  return inTransaction(ctx, async (ctx) => {
    const { userId, targetId } = await ctx.db
      .selectFrom('transactions')
      .select(['userId', 'targetId'])
      .where((is) => is.and({ id, kind: 'deposit' }))
      .executeTakeFirstOrThrow(() => notFound('This deposit'));
    await lockAccounts(ctx, [targetId]);
    const { status, reference, currency } = await getTransaction(ctx, userId, id);
    if (status !== 'pending' && status !== 'cancelled') throw alreadyCredited();
    await creditDeposit(ctx, { key: `hand:${id}`, reference, amount, currency, seen: 'by_hand' });
    return getTransaction(ctx, userId, id);
  });
}
