import { sql } from 'kysely';
import type { IncomeStatement } from '@wealth/domain/api/income';
import type { User } from '@wealth/domain/api/user';
import { totalIncome, totalsByCurrency } from '@wealth/domain/income/dividend';
import { taxYear, taxYearOf } from '@wealth/domain/income/taxYear';
import type { Currency } from '@wealth/domain/money';
import { regionDay } from '@wealth/domain/regions';
import type { Ctx } from '../../runtime/context';

type FundLine = IncomeStatement['accounts'][number]['funds'][number] & {
  accountId: string;
  accountName: string;
  currency: Currency;
};

/** Dividends count in the tax year of their pay date, whether they were paid out or reinvested. */
export async function getIncomeStatement(
  ctx: Ctx,
  { id: userId, region, createdAt }: User,
  year?: number,
): Promise<IncomeStatement> {
  const current = taxYearOf(region, regionDay(ctx.clock.now(), region));
  const first = taxYearOf(region, regionDay(createdAt, region));
  const period = year === undefined ? current : taxYear(region, year);
  const { rows } = await sql<FundLine>`
    select c.id as account_id, c.name as account_name, d.currency, i.symbol as fund_symbol, i.name,
      sum(d.gross) as gross, sum(d.tax) as tax, sum(d.net) as net
    from accounts c join dividends d on d.account_id = c.id
    join corporate_actions a on a.id = d.action_id join instruments i using (symbol)
    where c.user_id = ${userId} and d.gross > 0 and a.pay_date between ${period.from} and ${period.to}
    group by c.id, d.currency, i.symbol
    order by c.created_at, c.id, d.currency, gross desc, i.symbol
  `.execute(ctx.db);

  const isAlike = (a: FundLine) => (b: FundLine) =>
    a.accountId === b.accountId && a.currency === b.currency;
  return {
    ...period,
    years: Array.from({ length: current.year - first.year + 1 }, (_, back) =>
      taxYear(region, current.year - back),
    ),
    accounts: rows
      .filter((row) => rows.find(isAlike(row)) === row)
      .map((row) => {
        const funds = rows.filter(isAlike(row));
        return { ...row, ...totalIncome(funds), name: row.accountName, funds };
      }),
    totals: totalsByCurrency(rows),
  };
}

/** Dividends that a user has earned and that are not yet credited. */
export async function owedDividendBlockers(ctx: Ctx, userId: string): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from accounts c
    where user_id = ${userId} and exists (select from dividends where account_id = c.id and state = 'owed')
  `.execute(ctx.db);
  return rows.map(({ name }) => `${name} is still owed a dividend`);
}
