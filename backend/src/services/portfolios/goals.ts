import { sql } from 'kysely';
import type { GoalSummary, GoalWithPortfolio, NewGoal } from '@wealth/domain/api/goals';
import type { Goal } from '@wealth/domain/api/portfolios';
import type { User } from '@wealth/domain/api/user';
import { addMonths, type Day } from '@wealth/domain/days';
import { cash } from '@wealth/domain/money';
import { allocationFor } from '@wealth/domain/portfolio/targets';
import {
  DEFAULT_WEIGHTS,
  toAllocation,
  type PortfolioType,
} from '@wealth/domain/portfolio/weights';
import { notFound, Refusal } from '@wealth/domain/refusal';
import { regionDay, REGIONS, type Region } from '@wealth/domain/regions';
import { inTransaction, lockName, type Ctx } from '../../runtime/context';
import { openAccount, setAccountsClosed } from '../accounts/accounts';
import { byId, known } from '../funding/accountRules';
import { checkedPayoutChoice } from '../income/settings';
import { balancesOf } from '../ledger/balances';
import { valueAccounts } from '../tracking/valuation';
import { cancelPendingDeposits } from './lifecycle';
import {
  closedRefusal,
  idsOf,
  isLeaving,
  ownPortfolio,
  readPortfolio,
  selectPortfolios,
  updatePortfolios,
  type PortfolioRow,
} from './records';
import { nextReview, retarget, targetsToday } from './targets';

const MAX_GOALS = 100;
const MAX_YEARS_AHEAD = 100;

type GoalChanges = Partial<Omit<Goal, 'id' | 'userId'>>;

export function readGoal(ctx: Ctx, id: string): Promise<Goal> {
  return ctx.db.selectFrom('goals').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

function checkTargetDate(ctx: Ctx, region: Region, targetDate: Day): void {
  const today = regionDay(ctx.clock.now(), region);
  const field = 'targetDate';
  if (targetDate <= today) {
    throw new Refusal('target_date_past', 'Choose a date in the future.', { field });
  }
  if (targetDate > addMonths(today, MAX_YEARS_AHEAD * 12)) {
    throw new Refusal('target_date_far', `Choose a date within ${MAX_YEARS_AHEAD} years.`, {
      field,
    });
  }
}

function checkGlidePath(type: PortfolioType, glidePath: boolean): void {
  if (!glidePath || type === 'core') return;
  throw new Refusal('glide_path_core_only', 'Only a Core portfolio can follow a glide path.', {
    field: 'glidePath',
  });
}

function portfoliosOfUser(ctx: Ctx, userId: string): Promise<PortfolioRow[]> {
  return selectPortfolios(ctx)
    .where('userId', '=', userId)
    .where('deletedAt', 'is', null)
    .orderBy('seq')
    .execute();
}

export function createGoal(ctx: Ctx, user: User, given: NewGoal): Promise<GoalWithPortfolio> {
  const { id: userId, region } = user;
  const { name, category, targetAmount, targetDate, monthlyContribution, type } = given;
  const { currency = REGIONS[region].currency, glidePath = false } = given;
  if (currency !== REGIONS[region].currency && currency !== 'USD') {
    throw new Refusal('wrong_currency', `Choose ${REGIONS[region].currency} or USD.`, {
      field: 'currency',
    });
  }
  checkTargetDate(ctx, region, targetDate);
  checkGlidePath(type, glidePath);
  const suggested = toAllocation(DEFAULT_WEIGHTS[user.riskBand ?? 'Conservative']);
  const chosen = allocationFor({
    ...given,
    allocation: given.allocation ?? (type === 'core' ? suggested : []),
  });

  return inTransaction(ctx, async (ctx) => {
    await lockName(ctx, `goals:${userId}`);
    if ((await portfoliosOfUser(ctx, userId)).length >= MAX_GOALS) {
      throw new Refusal('too_many_goals', `You can have ${MAX_GOALS} goals. Delete one first.`);
    }
    const payout = await checkedPayoutChoice(ctx, userId, type, given);
    const now = ctx.clock.now();
    const goal = await ctx.db
      .insertInto('goals')
      .values({ userId, name, category, targetAmount, targetDate, monthlyContribution, glidePath })
      .returningAll()
      .executeTakeFirstOrThrow();
    const { id } = await openAccount(ctx, { userId, type: 'portfolio', name, currency });
    const portfolio = await ctx.db
      .insertInto('portfolios')
      .values({
        ...payout,
        id,
        userId,
        goalId: goal.id,
        type,
        currency,
        status: 'draft',
        allocation: JSON.stringify(targetsToday(chosen, goal, region, now)),
        chosenAllocation: JSON.stringify(chosen),
        themes: JSON.stringify(type === 'thematic' ? [...new Set(given.themes)] : []),
        reviewAt: nextReview(region, now, glidePath),
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { goal, portfolio };
  });
}

export async function listGoals(ctx: Ctx, userId: string): Promise<GoalSummary[]> {
  const portfolios = await portfoliosOfUser(ctx, userId);
  if (portfolios.length === 0) return [];
  const goals = byId(
    await ctx.db.selectFrom('goals').selectAll().where('userId', '=', userId).execute(),
  );
  const values = await valueAccounts(ctx, idsOf(portfolios));
  return portfolios.map((portfolio) => {
    const { value, incomeWaiting } = known(values, portfolio.id);
    return {
      goal: known(goals, portfolio.goalId),
      portfolio,
      value: value && cash(value),
      incomeWaiting: cash(incomeWaiting),
    };
  });
}

async function lockPortfolioOfGoal(
  ctx: Ctx,
  userId: string,
  goalId: string,
): Promise<PortfolioRow> {
  const { id } = await ctx.db
    .selectFrom('portfolios')
    .select('id')
    .where((is) => is.and({ goalId, userId }))
    .executeTakeFirstOrThrow(() => notFound('This goal'));
  return ownPortfolio(ctx, userId, id, { lock: true });
}

export function updateGoal(
  ctx: Ctx,
  userId: string,
  goalId: string,
  changes: GoalChanges,
): Promise<GoalWithPortfolio> {
  return inTransaction(ctx, async (ctx) => {
    const portfolio = await lockPortfolioOfGoal(ctx, userId, goalId);
    if (isLeaving(portfolio)) throw closedRefusal(portfolio);
    const { id, region, chosenAllocation } = portfolio;
    const before = await readGoal(ctx, goalId);
    const goal = { ...before, ...changes };
    if (goal.targetDate !== before.targetDate) checkTargetDate(ctx, region, goal.targetDate);
    checkGlidePath(portfolio.type, goal.glidePath);

    await ctx.db.updateTable('goals').set(goal).where('id', '=', goalId).execute();
    await ctx.db.updateTable('accounts').set({ name: goal.name }).where('id', '=', id).execute();
    const now = ctx.clock.now();
    if (goal.glidePath) {
      await updatePortfolios(ctx, [id], { reviewAt: nextReview(region, now, true) });
    }
    const allocation = targetsToday(chosenAllocation, goal, region, now);
    await retarget(ctx, [{ portfolio, allocation }], goal.glidePath ? 'glide_path' : 'edit');
    return { goal, portfolio: await readPortfolio(ctx, id) };
  });
}

/** The goal leaves the app. Its records stay, since the journal refers to them. */
export function deleteGoal(ctx: Ctx, userId: string, goalId: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const { id, status } = await lockPortfolioOfGoal(ctx, userId, goalId);
    if ((await balancesOf(ctx, id)).length > 0) {
      throw new Refusal(
        'goal_not_empty',
        'This goal still holds money. Close it to sell its holdings and withdraw the proceeds.',
      );
    }
    await cancelPendingDeposits(ctx, id, 'The goal was deleted.');
    await updatePortfolios(ctx, [id], { status: 'closed', deletedAt: ctx.clock.now() });
    if (status !== 'closed') await setAccountsClosed(ctx, [id]);
  });
}

export async function purgeGoals(ctx: Ctx, userId: string): Promise<void> {
  await sql`
    update goals set name = 'Goal', category = 'other', target_amount = 0, monthly_contribution = 0
    where user_id = ${userId}
  `.execute(ctx.db);
}
