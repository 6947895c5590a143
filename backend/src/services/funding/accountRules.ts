import type { User } from '@wealth/domain/api/user';
import type { AccountType } from '@wealth/domain/ledger';
import type { Currency } from '@wealth/domain/money';
import { forbidden, notFound, Refusal } from '@wealth/domain/refusal';
import { REGIONS } from '@wealth/domain/regions';
import type { Ctx } from '../../runtime/context';
import { lockAccounts, type Account } from '../accounts/accounts';
import { perProduct, productOf, type DepositTerms } from '../accounts/product';

export type Owner = Pick<User, 'id' | 'region'>;

export interface Target {
  targetType: AccountType;
  targetId: string;
}

export function targetOf(account: Account): Target & { userId: string } {
  return { userId: account.userId, targetType: account.type, targetId: account.id };
}

export function byId<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** For a record that was read or locked earlier in the same transaction. */
export function known<Row>(rows: ReadonlyMap<string, Row>, id: string | null): Row {
  const row = id === null ? undefined : rows.get(id);
  if (!row) throw new Error('A record that this depends on is missing');
  return row;
}

export function checkRegion(owner: Owner, type: AccountType): void {
  if (type === 'brokerage' && !REGIONS[owner.region].hasBrokerage) {
    throw forbidden('region', 'Not available in your region');
  }
}

export async function lockOwnAccounts(
  ctx: Ctx,
  owner: Owner,
  ids: readonly string[],
): Promise<Map<string, Account>> {
  const accounts = await lockAccounts(ctx, ids);
  const own = byId(accounts.filter((account) => account.userId === owner.id));
  if (!ids.every((id) => own.has(id))) throw notFound('This account');
  for (const account of own.values()) checkRegion(owner, account.type);
  return own;
}

export async function lockTarget(ctx: Ctx, owner: Owner, target: Target): Promise<Account> {
  checkRegion(owner, target.targetType);
  const account = known(await lockOwnAccounts(ctx, owner, [target.targetId]), target.targetId);
  if (account.type !== target.targetType) throw notFound('This account');
  return account;
}

export function checkOpen(account: Account): void {
  if (account.closedAt) throw new Refusal('account_closed', `${account.name} is closed.`);
}

export function currencyRefusal(
  account: Account,
  allowed: readonly Currency[],
  field = 'currency',
): Refusal {
  return new Refusal('wrong_currency', `${account.name} uses ${allowed.join(' or ')}.`, { field });
}

/** The terms of every account asked for. A closed one always has a refusal. */
export async function readDepositTerms(
  ctx: Ctx,
  accounts: readonly Account[],
): Promise<Map<string, DepositTerms>> {
  const terms = new Map<string, DepositTerms>(
    accounts.map(({ id, name, closedAt }) => [
      id,
      closedAt ? { refusal: `${name} is closed.` } : {},
    ]),
  );
  await perProduct(
    accounts.filter((account) => !account.closedAt),
    (account) => account.type,
    async (product, share) => {
      for (const [id, own] of (await product.depositTerms?.(ctx, share)) ?? []) terms.set(id, own);
    },
  );
  return terms;
}

export async function checkTakesDeposit(
  ctx: Ctx,
  account: Account,
  deposit: { amount: string; currency: Currency },
): Promise<void> {
  checkOpen(account);
  await productOf(account.type).checkDeposit(ctx, account, deposit);
}
