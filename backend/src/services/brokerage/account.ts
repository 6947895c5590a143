import { sql } from 'kysely';
import type { BrokerageAccount, BrokerageTerms } from '@wealth/domain/api/brokerage';
import type { User } from '@wealth/domain/api/user';
import { monthKey } from '@wealth/domain/days';
import { cash } from '@wealth/domain/money';
import { Refusal } from '@wealth/domain/refusal';
import { regionDay, REGIONS } from '@wealth/domain/regions';
import { inTransaction, lockName, type Ctx } from '../../runtime/context';
import { openAccount, type Account } from '../accounts/accounts';
import { amountIn, balancesOf } from '../ledger/balances';
import { readSettings } from '../settings/settings';
import type { Broker } from './broker';

export type Trader = Pick<User, 'id' | 'region'>;

export function notOpened(status: 404 | 422 = 422): Refusal {
  return new Refusal('no_brokerage_account', 'Open a brokerage account first.', { status });
}

/** Free trades are counted by the month of the user's region. */
export function currentMonth(ctx: Ctx, { region }: Trader): string {
  return monthKey(regionDay(ctx.clock.now(), region));
}

export function findBrokerage(
  ctx: Ctx,
  userId: string,
  { lock = false } = {},
): Promise<Account | undefined> {
  return ctx.db
    .selectFrom('accounts')
    .selectAll()
    .where((is) => is.and({ userId, type: 'brokerage' }))
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
}

export async function lockBrokerage(ctx: Ctx, userId: string): Promise<Account> {
  const account = await findBrokerage(ctx, userId, { lock: true });
  if (!account) throw notOpened();
  return account;
}

export async function getBrokerage(ctx: Ctx, user: Trader): Promise<BrokerageAccount> {
  const account = await findBrokerage(ctx, user.id);
  if (!account) throw notOpened(404);
  const month = currentMonth(ctx, user);
  const balances = await balancesOf(ctx, account.id);
  const { taken, used } = await ctx.db
    .selectFrom('orders')
    .select([
      sql<number>`count(*)`.as('taken'),
      sql<number>`count(*) filter (where filled_qty > 0)`.as('used'),
    ])
    .where((is) => is.and({ accountId: account.id, freeTradeMonth: month }))
    .executeTakeFirstOrThrow();
  const { freeUsTradesPerMonth } = await readSettings(ctx);
  return {
    ...account,
    cashUsd: cash(amountIn(balances, 'USD', 'available', 'held')),
    cashSgd: cash(amountIn(balances, 'SGD', 'available', 'held')),
    availableUsd: cash(amountIn(balances, 'USD', 'available')),
    availableSgd: cash(amountIn(balances, 'SGD', 'available')),
    freeTradesUsedMonth: used,
    freeTradesRemaining: Math.max(0, freeUsTradesPerMonth - taken),
    monthKey: month,
  };
}

/** A user has one brokerage account, so opening it again returns it. */
export function openBrokerage(ctx: Ctx, user: Trader): Promise<BrokerageAccount> {
  return inTransaction(ctx, async (ctx) => {
    await lockName(ctx, `brokerage:${user.id}`);
    if (!(await findBrokerage(ctx, user.id))) {
      const { currency } = REGIONS[user.region];
      await openAccount(ctx, { userId: user.id, type: 'brokerage', name: 'Brokerage', currency });
    }
    return getBrokerage(ctx, user);
  });
}

export async function brokerageTerms(
  ctx: Ctx,
  broker: Broker | null,
  { region }: Trader,
): Promise<BrokerageTerms> {
  const settings = await readSettings(ctx);
  const { name, protectionNotice } = settings.entity[region];
  return { tradingAvailable: broker !== null, fees: settings, entityName: name, protectionNotice };
}
