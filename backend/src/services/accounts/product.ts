import type { Transaction } from '@wealth/domain/api/transactions';
import type { Day } from '@wealth/domain/days';
import type { Currency, Decimal } from '@wealth/domain/money';
import type { Ctx } from '../../runtime/context';
import type { Account } from './accounts';

export interface Withdrawable {
  /** The most that can be asked for now. */
  amount: Decimal;
  /** Nothing can leave before this day. */
  lockedUntil: Day | null;
  /** How long raising the cash takes, before the bank's own time. */
  businessDays: number;
}

/** What moving money needs to know of a kind of account. Writes run in a transaction, with the accounts locked. */
export interface Product {
  /** Throws a refusal if the account cannot take this money. */
  checkDeposit(
    ctx: Ctx,
    account: Account,
    deposit: { amount: string; currency: Currency },
  ): Promise<void>;
  /** These deposits are `matched`, and their cash is `available`. Moves them to `invested`, now or once dealt. */
  putToWork(ctx: Ctx, deposits: Transaction[]): Promise<void>;
  withdrawable(ctx: Ctx, account: Account, currency: Currency): Promise<Withdrawable>;
  /**
   * For a `requested` withdrawal. Returns the amount that is now `available` for it, which the caller holds;
   * or null if units must be sold first, and then reports the cash itself when they are.
   */
  raiseCash(
    ctx: Ctx,
    account: Account,
    withdrawal: Transaction,
    options: { all: boolean },
  ): Promise<Decimal | null>;
  /** These withdrawals ended as `paid`, or as `failed` with their cash `available` again. */
  afterWithdrawals(ctx: Ctx, withdrawals: Transaction[]): Promise<void>;
}
