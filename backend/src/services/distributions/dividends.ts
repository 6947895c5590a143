import { sql } from 'kysely';
import { formatMoney } from '@wealth/domain/format';
import { cash, ZERO, type Decimal } from '@wealth/domain/money';
import { isAnyOf, rowsAs } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import type { Job } from '../../runtime/jobs';
import { schedulePayouts } from '../income/schedule';
import { move, pocketOf, type Entry, type Line, type Place } from '../ledger/entry';
import { post } from '../ledger/post';
import { instruct } from '../portfolios/instructions';
import { reopen } from '../portfolios/lifecycle';
import {
  idsOf,
  inLockedChunks,
  isLeaving,
  readPortfolios,
  type PortfolioRow,
} from '../portfolios/records';
import { recordTransactions } from '../transactions/transactions';
import { dividendCalculator, type DividendAmounts } from './amounts';
import { DIVIDENDS_JOB, fixEntitlements } from './entitlements';

/** Entitlements that have not been credited yet, with all that decides their amounts. */
export function selectOwed(ctx: Ctx) {
  return ctx.db
    .selectFrom('dividends as d')
    .innerJoin('corporateActions as a', 'a.id', 'd.actionId')
    .innerJoin('instruments as i', 'i.symbol', 'a.symbol')
    .innerJoin('accounts', 'accounts.id', 'd.accountId')
    .innerJoin('users', 'users.id', 'accounts.userId')
    .select(['d.id', 'd.accountId', 'd.units', 'a.symbol', 'a.value as perUnit', 'a.payAt'])
    .select(['i.market', 'users.region', 'accounts.userId'])
    .select(['accounts.type as accountType', 'accounts.currency as accountCurrency'])
    .where('d.state', '=', sql.lit('owed' as const));
}

type Owed = Awaited<ReturnType<ReturnType<typeof selectOwed>['execute']>>[number];

interface Credit extends Owed, DividendAmounts {
  portfolio: PortfolioRow | undefined;
  /** Whether it gathers for a payout, and does not join the account's own cash. */
  gathers: boolean;
}

export const dividendsJob: Job = {
  name: DIVIDENDS_JOB,
  on: ['actions'],
  async run(ctx) {
    await fixEntitlements(ctx);
    const { rows } = await sql<{ id: string }>`
      select distinct account_id as id from dividends d join corporate_actions a on a.id = d.action_id
      where state = 'owed' and pay_at <= ${ctx.clock.now()} order by 1
    `.execute(ctx.db);
    await inLockedChunks(ctx, idsOf(rows), creditChunk);
  },
};

async function creditChunk(ctx: Ctx, accountIds: string[]): Promise<void> {
  const owed = await selectOwed(ctx)
    .where(isAnyOf('d.accountId', accountIds))
    .where('a.payAt', '<=', ctx.clock.now().toISOString())
    .orderBy('d.seq')
    .execute();
  const portfolios = new Map((await readPortfolios(ctx, accountIds)).map((row) => [row.id, row]));
  const calculate = await dividendCalculator(ctx);
  const all = owed.map((each): Credit => {
    const portfolio = portfolios.get(each.accountId);
    const gathers = !!portfolio && (portfolio.payoutMode === 'payout' || isLeaving(portfolio));
    return { ...each, ...calculate(each), portfolio, gathers };
  });
  const credits = all.filter(({ credited }) => credited.gross.gt(0));

  await markCredited(ctx, all);
  await post(ctx, credits.map(entryFor));
  await recordTransactions(
    ctx,
    credits.map(
      ({ id, userId, accountType, accountId, symbol, credited: { net, tax, currency } }) => ({
        userId,
        targetType: accountType,
        targetId: accountId,
        kind: 'dividend',
        status: 'posted',
        amount: cash(net),
        currency,
        description: `${symbol} dividend${tax.gt(0) ? `, after ${formatMoney(tax, currency)} tax` : ''}`,
        relatedId: id,
      }),
    ),
  );
  await reinvest(ctx, credits);
  await gather(ctx, credits);
}

async function markCredited(ctx: Ctx, credits: Credit[]): Promise<void> {
  const rows = credits.map(({ id, gathers, rate, taxPct, credited }) => ({
    id,
    state: gathers && credited.net.gt(0) ? 'waiting' : 'kept',
    currency: credited.currency,
    rate: rate.round(10).toFixed(),
    taxPct,
    gross: cash(credited.gross),
    tax: cash(credited.tax),
    net: cash(credited.net),
  }));
  await sql`
    update dividends d set state = c.state, currency = c.currency, exchange_rate = c.rate,
      tax_pct = c.tax_pct, gross = c.gross, tax = c.tax, net = c.net
    from ${rowsAs('c', rows, {
      id: 'uuid',
      state: 'text',
      currency: 'text',
      rate: 'numeric',
      taxPct: 'numeric',
      gross: 'numeric',
      tax: 'numeric',
      net: 'numeric',
    })}
    where d.id = c.id
  `.execute(ctx.db);
}

/** The gross comes from the payer and the tax goes to the tax pocket, both in the payer's currency. */
function entryFor({ id, accountId, payAt, gathers, paid, credited }: Credit): Entry {
  const through = (holder: Place, income: typeof paid, payer: Place, taxman: Place): Line[] => [
    ...move({
      kind: 'dividend',
      from: payer,
      to: holder,
      asset: income.currency,
      amount: income.gross,
    }),
    ...move({ kind: 'tax', from: holder, to: taxman, asset: income.currency, amount: income.tax }),
  ];
  const pocket = pocketOf(accountId, gathers ? 'income' : 'available');
  const lines =
    paid.currency === credited.currency
      ? through(pocket, paid, 'market', 'tax')
      : [...through('fx', paid, 'market', 'tax'), ...through(pocket, credited, 'fx', 'fx')];
  return { key: `dividend:${id}`, relatedId: id, effectiveAt: payAt, lines };
}

async function reinvest(ctx: Ctx, credits: Credit[]): Promise<void> {
  const totals = new Map<PortfolioRow, Decimal>();
  for (const { portfolio, gathers, credited } of credits) {
    if (portfolio && !gathers)
      totals.set(portfolio, credited.net.plus(totals.get(portfolio) ?? ZERO));
  }
  await instruct(
    ctx,
    [...totals].map(([portfolio, total]) => ({ portfolio, kind: 'invest', amount: cash(total) })),
  );
}

async function gather(ctx: Ctx, credits: Credit[]): Promise<void> {
  const gathered = credits.flatMap(({ portfolio, gathers, payAt, credited }) =>
    portfolio && gathers && credited.net.gt(0) ? { portfolio, since: new Date(payAt) } : [],
  );
  await reopen(ctx, gathered.map(({ portfolio }) => portfolio).filter(isLeaving), 'closing');
  await schedulePayouts(ctx, gathered);
}
