import type { Portfolio, RebalancePreview } from '@wealth/domain/api/portfolios';
import { planRebalance } from '@wealth/domain/portfolio/dealing';
import { describeRebalance } from '@wealth/domain/portfolio/drift';
import { allocationFor } from '@wealth/domain/portfolio/targets';
import { hasEditableAllocation, type AllocationTarget } from '@wealth/domain/portfolio/weights';
import { Refusal } from '@wealth/domain/refusal';
import { inTransaction, type Ctx } from '../../runtime/context';
import { amountIn, balancesOf } from '../ledger/balances';
import { readGoal } from './goals';
import { readLatestPrices } from './prices';
import {
  closedRefusal,
  isLeaving,
  ownPortfolio,
  readPortfolio,
  updatePortfolios,
  type PortfolioRow,
} from './records';
import { isHeld, positionsOf, priced } from './stakes';
import { retarget, targetsToday } from './targets';

/** What a rebalance to the portfolio's targets would trade at the latest prices. */
export async function previewRebalance(
  ctx: Ctx,
  portfolio: PortfolioRow,
): Promise<RebalancePreview> {
  const balances = await balancesOf(ctx, portfolio.id);
  const positions = positionsOf(portfolio, balances);
  const cash = amountIn(balances, portfolio.currency, 'available');
  if (cash.eq(0) && !positions.some(isHeld)) return { weights: [], trades: [] };
  const stakes = priced(positions, portfolio.currency, await readLatestPrices(ctx));
  if (!stakes) {
    throw new Refusal('no_price', 'A fund has no price yet, so the trades cannot be shown.');
  }
  return describeRebalance(stakes, planRebalance(stakes, cash));
}

async function checkedTargets(ctx: Ctx, portfolio: PortfolioRow, wanted: AllocationTarget[]) {
  if (!hasEditableAllocation(portfolio.type)) {
    throw new Refusal('allocation_fixed', 'Only Core and Custom allocations can be edited.');
  }
  if (isLeaving(portfolio)) throw closedRefusal(portfolio);
  const chosen = allocationFor({ type: portfolio.type, allocation: wanted });
  const goal = await readGoal(ctx, portfolio.goalId);
  return { chosen, allocation: targetsToday(chosen, goal, portfolio.region, ctx.clock.now()) };
}

export async function previewAllocation(
  ctx: Ctx,
  userId: string,
  id: string,
  wanted: AllocationTarget[],
): Promise<RebalancePreview> {
  const portfolio = await ownPortfolio(ctx, userId, id);
  const { allocation } = await checkedTargets(ctx, portfolio, wanted);
  return previewRebalance(ctx, { ...portfolio, allocation });
}

export function updateAllocation(
  ctx: Ctx,
  userId: string,
  id: string,
  wanted: AllocationTarget[],
): Promise<Portfolio> {
  return inTransaction(ctx, async (ctx) => {
    const portfolio = await ownPortfolio(ctx, userId, id, { lock: true });
    const { chosen, allocation } = await checkedTargets(ctx, portfolio, wanted);
    await updatePortfolios(ctx, [id], { chosenAllocation: JSON.stringify(chosen) });
    await retarget(ctx, [{ portfolio, allocation }], 'edit');
    return readPortfolio(ctx, id);
  });
}
