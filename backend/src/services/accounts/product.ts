import type { Transaction } from '@wealth/domain/api/transactions';
import type { Day } from '@wealth/domain/days';
import type { AccountType } from '@wealth/domain/ledger';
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

export interface DepositTerms {
  /** Why it takes no money now, though it is not closed. */
  refusal?: string;
  /** It waits for one deposit of this amount. */
  fixedAmount?: string;
  /** Recurring deposits can draw on it. */
  isFlexi?: boolean;
}

/** What moving money needs to know of a kind of account. Writes run in a transaction, with the accounts locked. */
export interface Product {
  /** Throws a refusal if the account cannot take this money. */
  checkDeposit(
    ctx: Ctx,
    account: Account,
    deposit: { amount: string; currency: Currency },
  ): Promise<void>;
  /** For the accounts that differ from the usual, by id. */
  depositTerms?(ctx: Ctx, accounts: Account[]): Promise<Map<string, DepositTerms>>;
  /** These deposits are `matched`, and their cash is `available`. Moves them to `invested`, now or once dealt. */
  putToWork(ctx: Ctx, deposits: Transaction[]): Promise<void>;
  withdrawable(ctx: Ctx, account: Account, currency: Currency): Promise<Withdrawable>;
  /**
   * For a `requested` withdrawal. Returns the amount that is now `available` for it, which the caller holds;
   * or null if units must be sold first, and then calls `cashRaised` when they are.
   */
  raiseCash(
    ctx: Ctx,
    account: Account,
    withdrawal: Transaction,
    options: { all: boolean },
  ): Promise<Decimal | null>;
  /** These withdrawals ended as `paid`, or as `failed` or `cancelled` with their cash `available` again.
   * One that the bank returned fails after it was paid, and its account is reopened. */
  afterWithdrawals(ctx: Ctx, withdrawals: Transaction[]): Promise<void>;
}

const products = new Map<AccountType, Product>();

/** Products call back into money movement, so they plug in at start-up rather than being imported. */
export function registerProduct(type: AccountType, product: Product): void {
  products.set(type, product);
}

export function productOf(type: AccountType): Product {
  const product = products.get(type);
  if (!product) throw new Error(`No product is registered for ${type} accounts`);
  return product;
}

/** Gives each product its own share of the records, in one call. */
export async function perProduct<Item>(
  items: readonly Item[],
  typeOf: (item: Item) => AccountType,
  work: (product: Product, items: Item[]) => Promise<unknown>,
): Promise<void> {
  for (const type of new Set(items.map(typeOf))) {
    await work(
      productOf(type),
      items.filter((item) => typeOf(item) === type),
    );
  }
}
