import { MINIMUM_DEPOSIT } from '@wealth/domain/api/funding';
import type { Transaction } from '@wealth/domain/api/transactions';
import { formatDay, formatMoney } from '@wealth/domain/format';
import { arrivesOn } from '@wealth/domain/funding/arrival';
import {
  balanceCurrency,
  convertFrom,
  convertInto,
  heldCurrencies,
  transferCurrencies,
} from '@wealth/domain/funding/currencies';
import { cash, dec, min, type Currency } from '@wealth/domain/money';
import { Refusal } from '@wealth/domain/refusal';
import { inTransaction, type Ctx } from '../../runtime/context';
import type { Account } from '../accounts/accounts';
import { productOf, type Withdrawable } from '../accounts/product';
import { getTransaction, recordTransaction } from '../transactions/transactions';
import {
  checkOpen,
  checkTakesDeposit,
  currencyRefusal,
  known,
  lockOwnAccounts,
  lockTarget,
  targetOf,
  type Owner,
  type Target,
} from './accountRules';
import { labelOf, verifiedBankAccount } from './bankAccounts';
import { currentRate, unconverted, type Passage } from './conversions';
import { cashRaised } from './raisedCash';

export { cashRaised };

interface Asked {
  /** Left out to take everything. */
  amount?: string | undefined;
  all?: boolean | undefined;
  currency: Currency;
  shownRate?: string | undefined;
}

async function readWithdrawable(
  ctx: Ctx,
  account: Account,
  currency: Currency,
): Promise<Withdrawable> {
  checkOpen(account);
  const free = await productOf(account.type).withdrawable(ctx, account, currency);
  if (free.lockedUntil) {
    throw new Refusal('locked', `${account.name} is locked until ${formatDay(free.lockedUntil)}.`);
  }
  if (!free.amount.gt(0)) {
    throw new Refusal('insufficient_funds', `${account.name} has nothing available.`, {
      field: 'amount',
    });
  }
  return free;
}

function checkWithin(most: string, { amount, currency }: Asked): void {
  if (amount === undefined || dec(amount).lte(most)) return;
  throw new Refusal('insufficient_funds', `Only ${formatMoney(most, currency)} is available.`, {
    field: 'amount',
  });
}

interface Outgoing {
  account: Account;
  passage: Passage;
  all: boolean;
  sellingDays: number;
  description: string;
  to: { bankAccountId: string } | { toAccountId: string };
}

async function startWithdrawal(ctx: Ctx, owner: Owner, outgoing: Outgoing): Promise<Transaction> {
  const { account, passage, all, sellingDays, description, to } = outgoing;
  const { fromAmount, fromCurrency, toAmount, toCurrency } = passage;
  const leaving = { amount: fromAmount, currency: fromCurrency };
  const isToBank = 'bankAccountId' in to;
  const withdrawal = await recordTransaction(ctx, {
    ...targetOf(account),
    // A bank payment is told as the bank will show it.
    ...(isToBank ? { amount: toAmount, currency: toCurrency } : leaving),
    kind: 'withdrawal',
    status: 'requested',
    description,
    expectedOn: arrivesOn(ctx.clock.now(), owner.region, {
      currency: isToBank ? toCurrency : null,
      sellingDays,
    }),
  });
  const { id } = withdrawal;
  await ctx.db
    .insertInto('withdrawals')
    .values({ id, accountId: account.id, ...to, fromCurrency, toCurrency })
    .execute();

  const product = productOf(account.type);
  const amount = await product.raiseCash(ctx, account, { ...withdrawal, ...leaving }, { all });
  if (amount === null) return withdrawal;
  await cashRaised(ctx, [{ id, amount, passage: amount.eq(fromAmount) ? passage : undefined }]);
  return getTransaction(ctx, owner.id, id);
}

/** `amount` is what the bank account receives, in `currency`. */
export function requestWithdrawal(
  ctx: Ctx,
  owner: Owner,
  request: Target & Asked & { bankAccountId: string },
): Promise<Transaction> {
  return inTransaction(ctx, async (ctx) => {
    const { amount, currency, shownRate } = request;
    const account = await lockTarget(ctx, owner, request);
    const allowed = transferCurrencies(account, owner.region);
    if (!allowed.includes(currency)) throw currencyRefusal(account, allowed);
    const bankAccount = await verifiedBankAccount(ctx, owner.id, request.bankAccountId);
    const heldAs = balanceCurrency(account, currency);
    const free = await readWithdrawable(ctx, account, heldAs);

    const rate = heldAs === currency ? null : await currentRate(ctx, heldAs, currency, shownRate);
    let passage = rate ? convertFrom(free.amount, rate) : unconverted(cash(free.amount), currency);
    checkWithin(passage.toAmount, request);
    if (amount !== undefined) {
      passage = rate ? convertInto(amount, rate) : unconverted(amount, currency);
      // Rounding there and back can ask for a cent more than there is.
      passage.fromAmount = cash(min(passage.fromAmount, free.amount));
    }
    return startWithdrawal(ctx, owner, {
      account,
      passage,
      all: amount === undefined,
      sellingDays: free.businessDays,
      description: `Withdrawal to ${labelOf(bankAccount)}`,
      to: { bankAccountId: bankAccount.id },
    });
  });
}

/** `amount` is what leaves the first account, in `currency`. */
export function moveMoney(
  ctx: Ctx,
  owner: Owner,
  request: Asked & { fromId: string; toId: string; toCurrency?: Currency | undefined },
): Promise<Transaction> {
  return inTransaction(ctx, async (ctx) => {
    const { fromId, toId, amount, currency, shownRate } = request;
    if (fromId === toId) {
      throw new Refusal('same_account', 'Choose two different accounts.', { field: 'toId' });
    }
    const accounts = await lockOwnAccounts(ctx, owner, [fromId, toId]);
    const [from, to] = [known(accounts, fromId), known(accounts, toId)];
    const { toCurrency = balanceCurrency(to, currency) } = request;
    if (!heldCurrencies(from).includes(currency)) throw currencyRefusal(from, heldCurrencies(from));
    if (!heldCurrencies(to).includes(toCurrency)) {
      throw currencyRefusal(to, heldCurrencies(to), 'toCurrency');
    }

    const free = await readWithdrawable(ctx, from, currency);
    checkWithin(cash(free.amount), request);
    const leaving = amount ?? cash(free.amount);
    const passage =
      toCurrency === currency
        ? unconverted(leaving, currency)
        : convertFrom(leaving, await currentRate(ctx, currency, toCurrency, shownRate));
    if (amount !== undefined && dec(passage.toAmount).lt(MINIMUM_DEPOSIT)) {
      const least = formatMoney(MINIMUM_DEPOSIT, toCurrency);
      throw new Refusal('too_small', `Move at least ${least}, or all.`, { field: 'amount' });
    }
    await checkTakesDeposit(ctx, to, { amount: passage.toAmount, currency: toCurrency });
    return startWithdrawal(ctx, owner, {
      account: from,
      passage,
      all: amount === undefined,
      sellingDays: free.businessDays,
      description: `Moved to ${to.name}`,
      to: { toAccountId: toId },
    });
  });
}
