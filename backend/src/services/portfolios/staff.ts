import { sql } from 'kysely';
import type { ReplyOf } from '@wealth/domain/api';
import type { PageQuery } from '@wealth/domain/api/fields';
import type { RebalanceReason } from '@wealth/domain/api/portfolios';
import { cash, dec, isCurrency, sum, units } from '@wealth/domain/money';
import { stakeValue } from '@wealth/domain/portfolio/dealing';
import { driftPct } from '@wealth/domain/portfolio/drift';
import { fundFacts } from '@wealth/domain/portfolio/targets';
import type { PortfolioType } from '@wealth/domain/portfolio/weights';
import { Refusal } from '@wealth/domain/refusal';
import { contains, readPage } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { lockAccounts } from '../accounts/accounts';
import { known } from '../funding/accountRules';
import { amountIn, platformBalances, readBalances } from '../ledger/balances';
import { instructRebalances, pendingRebalance, readInstructions } from './instructions';
import { readLatestPrices } from './prices';
import { idsOf, readPortfolios, selectPortfolios } from './records';
import { positionsOf, priced } from './stakes';

export async function listStaffPortfolios(
  ctx: Ctx,
  { search, type, ...page }: PageQuery & { search?: string; type?: PortfolioType },
): Promise<ReplyOf<'listStaffPortfolios'>> {
  const query = selectPortfolios(ctx)
    .innerJoin('goals', 'goals.id', 'portfolios.goalId')
    .select(['users.email', 'goals.name'])
    .select(
      sql<
        string | null
      >`(select max(created_at) from rebalances where portfolio_id = portfolios.id)`.as(
        'lastRebalancedAt',
      ),
    )
    .where((is) => is.and({ status: 'active', type }))
    .$if(!!search, (query) => query.where(contains('users.email', search ?? '')));
  const { items, nextCursor } = await readPage(query, page);
  const balances = await readBalances(ctx, idsOf(items));
  const queues = await readInstructions(ctx, idsOf(items));
  const priceOf = await readLatestPrices(ctx);
  return {
    nextCursor,
    items: items.map((portfolio) => {
      const own = known(balances, portfolio.id);
      const stakes = priced(positionsOf(portfolio, own), portfolio.currency, priceOf);
      const money = amountIn(own, portfolio.currency, 'available', 'held');
      return {
        ...portfolio,
        value: stakes && cash(sum(stakes.map(stakeValue)).plus(money)),
        driftPct: stakes && driftPct(stakes),
        pendingRebalance: pendingRebalance(queues.get(portfolio.id)),
      };
    }),
  };
}

/** Returns how many were queued; one that already has a rebalance waiting keeps that one. */
export async function postRebalances(ctx: Ctx, ids: readonly string[]): Promise<number> {
  await lockAccounts(ctx, ids);
  const active = (await readPortfolios(ctx, ids)).filter(({ status }) => status === 'active');
  if (active.length < new Set(ids).size) {
    throw new Refusal('portfolio_not_active', 'Only funded, open portfolios can be rebalanced.');
  }
  return instructRebalances(ctx, active, 'staff');
}

export function listStaffRebalances(
  ctx: Ctx,
  { reason, ...page }: PageQuery & { reason?: RebalanceReason },
): Promise<ReplyOf<'listStaffRebalances'>> {
  const query = ctx.db
    .selectFrom('rebalances')
    .innerJoin('accounts', 'accounts.id', 'rebalances.portfolioId')
    .innerJoin('users', 'users.id', 'accounts.userId')
    .selectAll('rebalances')
    .select(['users.email', 'accounts.name', 'accounts.currency'])
    .where((is) => is.and({ reason }));
  return readPage(query, page);
}

export async function getInventory(ctx: Ctx): Promise<ReplyOf<'getInventory'>> {
  const balances = await platformBalances(ctx, 'inventory');
  const priceOf = await readLatestPrices(ctx);
  return {
    cash: balances.flatMap(({ asset, amount }) =>
      isCurrency(asset) ? { currency: asset, amount: cash(amount) } : [],
    ),
    funds: balances
      .filter(({ asset, amount }) => !isCurrency(asset) && !dec(amount).eq(0))
      .map(({ asset: symbol, amount }) => {
        const { name, currency } = fundFacts(symbol);
        const price = priceOf(symbol, currency);
        return {
          symbol,
          name,
          currency,
          units: units(amount),
          value: price && cash(price.times(amount)),
        };
      }),
  };
}
