import type { List, PageQuery } from '@wealth/domain/api/fields';
import type { Dividend, Holding, PortfolioDetail, Rebalance } from '@wealth/domain/api/portfolios';
import { cash, dec, percentOf, sum, units, ZERO, type DecimalLike } from '@wealth/domain/money';
import { byAsset } from '@wealth/domain/portfolio/drift';
import { expenseRatioPct, fundFacts } from '@wealth/domain/portfolio/targets';
import { readPage } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { dividendsOf, dividendTotals } from '../distributions/history';
import { known } from '../funding/accountRules';
import { amountIn, balancesOf } from '../ledger/balances';
import { accountReturns } from '../tracking/performance';
import { valueAccounts } from '../tracking/valuation';
import { readGoal } from './goals';
import { instructionsOf, pendingRebalance } from './instructions';
import { ownPortfolio, type PortfolioRow } from './records';
import { positionsOf } from './stakes';

const RECENT_DIVIDENDS = 5;

interface Valued {
  symbol: string;
  units: DecimalLike;
  cost: DecimalLike;
  value: DecimalLike | null;
}

/** Holdings and assets against their targets. Weights are of the invested part, without cash. */
function composition(portfolio: PortfolioRow, valued: readonly Valued[]) {
  const isPriced = valued.every(({ value }) => value !== null);
  const total = sum(valued.map(({ value }) => value ?? 0));
  const weightOf = (value: DecimalLike): string | null =>
    isPriced ? percentOf(value, total) : null;
  const amounts = valued.map((each) => ({ asset: each.symbol, amount: units(each.units) }));
  const funds = positionsOf(portfolio, amounts).map((position) => {
    const held = valued.find(({ symbol }) => symbol === position.symbol);
    return { ...position, held, value: dec(held?.value ?? ZERO) };
  });
  const holdings = funds.flatMap(({ symbol, assetKey, targetPct, held, value }): Holding[] =>
    held
      ? [
          {
            portfolioId: portfolio.id,
            fundSymbol: symbol,
            name: fundFacts(symbol).name,
            assetKey,
            units: units(held.units),
            costBasis: cash(held.cost),
            value: held.value === null ? null : cash(value),
            weightPct: weightOf(value),
            targetPct: cash(targetPct),
          },
        ]
      : [],
  );
  const yearlyCost = sum(
    funds.map(({ symbol, value }) => value.times(fundFacts(symbol).expenseRatioPct)),
  );
  return {
    holdings,
    assets: [...byAsset(funds)].map(([assetKey, { targetPct, value }]) => ({
      assetKey,
      targetPct: targetPct.round().toNumber(),
      weightPct: weightOf(value),
    })),
    yearlyFundCost: isPriced ? cash(yearlyCost.div(100)) : null,
    expenseRatioPct: cash(
      total.gt(0) ? yearlyCost.div(total) : expenseRatioPct(portfolio.allocation),
    ),
  };
}

function rebalancesOf(ctx: Ctx, portfolioId: string) {
  return ctx.db.selectFrom('rebalances').selectAll().where('portfolioId', '=', portfolioId);
}

export async function getPortfolio(ctx: Ctx, userId: string, id: string): Promise<PortfolioDetail> {
  const portfolio = await ownPortfolio(ctx, userId, id);
  const [goal, values, returns, balances, queue, lastRebalance, dividends, totals, pending] =
    await Promise.all([
      readGoal(ctx, portfolio.goalId),
      valueAccounts(ctx, [id]),
      accountReturns(ctx, id),
      balancesOf(ctx, id),
      instructionsOf(ctx, id),
      rebalancesOf(ctx, id).orderBy('seq', 'desc').limit(1).executeTakeFirst(),
      dividendsOf(ctx, id).orderBy('d.seq', 'desc').limit(RECENT_DIVIDENDS).execute(),
      dividendTotals(ctx, id),
      ctx.db
        .selectFrom('transactions')
        .selectAll()
        .where('targetId', '=', id)
        .where('status', 'in', ['pending', 'matched', 'requested', 'processing'])
        .orderBy('seq', 'desc')
        .execute(),
    ]);
  const { value, incomeWaiting, holdings } = known(values, id);
  const withdrawals = pending.filter(({ kind }) => kind === 'withdrawal');
  const isInvesting = queue.some(({ kind }) => kind === 'invest');
  return {
    ...portfolio,
    ...returns,
    ...composition(portfolio, holdings),
    goal,
    value: value && cash(value),
    cash: cash(amountIn(balances, portfolio.currency, 'available')),
    cashAwaitingInvestment: cash(
      isInvesting ? amountIn(balances, portfolio.currency, 'available') : 0,
    ),
    withdrawing: cash(sum(withdrawals.map(({ amount }) => amount))),
    incomeWaiting: cash(incomeWaiting),
    pendingRebalance: pendingRebalance(queue),
    lastRebalance: lastRebalance ?? null,
    dividendsTotal: totals.received,
    dividends,
    pendingTransactions: pending,
  };
}

export async function listRebalances(
  ctx: Ctx,
  userId: string,
  id: string,
  page: PageQuery,
): Promise<List<Rebalance>> {
  await ownPortfolio(ctx, userId, id);
  return readPage(rebalancesOf(ctx, id), page);
}

export async function listDividends(
  ctx: Ctx,
  userId: string,
  id: string,
  page: PageQuery,
): Promise<List<Dividend>> {
  await ownPortfolio(ctx, userId, id);
  return readPage(dividendsOf(ctx, id), page, { column: 'd.seq' });
}
