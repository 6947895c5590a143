import { sql } from 'kysely';
import type { Dividend } from '@wealth/domain/api/portfolios';
import type { Currency } from '@wealth/domain/money';
import type { Ctx } from '../../runtime/context';

type Credited = Pick<Dividend, 'currency' | 'exchangeRate' | 'taxPct' | 'gross' | 'tax' | 'net'>;

/** Credited dividends, as the API shows them. One that came to less than a cent is left out. */
export function selectDividends(ctx: Ctx) {
  return ctx.db
    .selectFrom('dividends as d')
    .innerJoin('corporateActions as a', 'a.id', 'd.actionId')
    .innerJoin('instruments as i', 'i.symbol', 'a.symbol')
    .select(['d.id', 'd.seq', 'd.accountId', 'd.units', 'd.currency', 'd.exchangeRate'])
    .select(['d.taxPct', 'd.gross', 'd.tax', 'd.net'])
    .select(['a.symbol as fundSymbol', 'i.name', 'a.exDate', 'a.payDate', 'a.value as perUnit'])
    .select([
      sql<Currency>`case i.market when 'US' then 'USD' else 'SGD' end`.as('fundCurrency'),
      sql<boolean>`d.state = 'kept'`.as('reinvested'),
    ])
    .where('d.gross', '>', '0')
    .$narrowType<Credited>();
}

export function dividendsOf(ctx: Ctx, accountId: string) {
  return selectDividends(ctx).where('d.accountId', '=', accountId);
}

/** After tax, since the account was opened. */
export function dividendTotals(ctx: Ctx, accountId: string) {
  return ctx.db
    .selectFrom('dividends')
    .select([
      sql<string>`coalesce(sum(net), 0.00)`.as('received'),
      sql<string>`coalesce(sum(net) filter (where state = 'kept'), 0.00)`.as('reinvested'),
    ])
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow();
}
