import { sql, type Selectable } from 'kysely';
import type { CustomerPocket, PlatformPocket } from '@wealth/domain/ledger';
import { sum, type Decimal } from '@wealth/domain/money';
import { isAnyOf } from '../../db/queries';
import type { Schema } from '../../db/schema';
import type { Ctx } from '../../runtime/context';

export type Balance = Selectable<Schema['balances']>;

/** The non-empty balances of each account asked for. */
export async function readBalances(
  ctx: Ctx,
  accountIds: readonly string[],
): Promise<Map<string, Balance[]>> {
  const rows = await ctx.db
    .selectFrom('balances')
    .selectAll()
    .where(isAnyOf('accountId', accountIds))
    .where(sql<boolean>`(amount <> 0 or cost <> 0)`)
    .execute();
  const byAccount = new Map(accountIds.map((id): [string, Balance[]] => [id, []]));
  for (const row of rows) byAccount.get(row.accountId)?.push(row);
  return byAccount;
}

export async function balancesOf(ctx: Ctx, accountId: string): Promise<Balance[]> {
  return (await readBalances(ctx, [accountId])).get(accountId) ?? [];
}

export function amountIn(
  balances: readonly Balance[],
  asset: string,
  ...pockets: [CustomerPocket, ...CustomerPocket[]]
): Decimal {
  return sum(
    balances
      .filter((row) => row.asset === asset && pockets.includes(row.pocket))
      .map((row) => row.amount),
  );
}

/** What an account's units of an asset cost, held ones included. */
export function costOf(balances: readonly Balance[], asset: string): Decimal {
  return sum(balances.filter((row) => row.asset === asset).map((row) => row.cost));
}

/** Summed from the journal on each call, so it suits staff pages and not investors' calls. */
export function platformBalances(
  ctx: Ctx,
  pocket: PlatformPocket,
): Promise<{ asset: string; amount: string }[]> {
  return ctx.db
    .selectFrom('journalLines')
    .select(['asset', sql<string>`sum(amount)`.as('amount')])
    .where('pocket', '=', sql.lit(pocket))
    .groupBy('asset')
    .orderBy('asset')
    .execute();
}
