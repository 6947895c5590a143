import type { Selectable } from 'kysely';
import type { AutoInvestPlan, AutoInvestRequest } from '@wealth/domain/api/brokerage';
import { recurringBuy, runTime } from '@wealth/domain/brokerage/autoInvest';
import type { Day } from '@wealth/domain/days';
import { marketDay } from '@wealth/domain/market/calendar';
import { MARKETS, type Market } from '@wealth/domain/market/markets';
import { nextDueDay, type Recurrence } from '@wealth/domain/recurrence';
import { notFound, Refusal } from '@wealth/domain/refusal';
import { regionDay } from '@wealth/domain/regions';
import type { BrokerageTables } from '../../db/tables/brokerage';
import { inTransaction, type Ctx } from '../../runtime/context';
import { readClosures } from '../market/closures';
import { requireInstrument } from '../market/instruments';
import { readQuotes } from '../market/quotes';
import { lockBrokerage, type Trader } from './account';
import { QUOTES_WANTED_SIGNAL } from './broker';
import { brokerageIdOf } from './orders';
import { wakeOnce } from './wakeOnce';

export type PlanRecord = Selectable<BrokerageTables['autoInvestPlans']>;

export const AUTO_INVEST_JOB = 'autoInvest';
const MAX_PLANS = 100;

function toPlan(row: PlanRecord): AutoInvestPlan {
  return {
    ...row,
    currency: MARKETS[row.market].currency,
    nextRunDate: marketDay(row.market, row.runAt),
  };
}

export async function wakeForRun(ctx: Ctx, runAt: string): Promise<void> {
  await wakeOnce(ctx, QUOTES_WANTED_SIGNAL, runAt);
  await wakeOnce(ctx, AUTO_INVEST_JOB, runAt);
}

/** Arranges the first run that falls due after a day, and returns the plan's new schedule. */
export async function scheduleAfter(ctx: Ctx, plan: Recurrence & { market: Market }, after: Day) {
  const dueOn = nextDueDay(plan, after);
  const runAt = runTime(plan.market, dueOn, await readClosures(ctx)).toISOString();
  await wakeForRun(ctx, runAt);
  return { dueOn, runAt, awaitsQuote: false };
}

export async function listPlans(ctx: Ctx, userId: string): Promise<AutoInvestPlan[]> {
  const rows = await ctx.db
    .selectFrom('autoInvestPlans')
    .selectAll()
    .where('accountId', '=', brokerageIdOf(userId))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(toPlan);
}

export function createPlan(
  ctx: Ctx,
  user: Trader,
  request: AutoInvestRequest,
): Promise<AutoInvestPlan> {
  const { symbol, amount, frequency, dayOfRun } = request;
  return inTransaction(ctx, async (ctx) => {
    const account = await lockBrokerage(ctx, user.id);
    const instrument = await requireInstrument(ctx, symbol, 'symbol');
    const quote = (await readQuotes(ctx, [symbol])).get(symbol);
    // Refuses a plan whose every run would be skipped at today's price.
    if (quote) recurringBuy(instrument, amount, quote.price);
    if ((await listPlans(ctx, user.id)).length >= MAX_PLANS) {
      throw new Refusal('too_many_plans', `You can have ${MAX_PLANS} plans. Delete one first.`);
    }
    const plan = { symbol, amount, frequency, dayOfRun, market: instrument.market };
    const now = ctx.clock.now();
    const schedule = await scheduleAfter(ctx, plan, regionDay(now, user.region));
    const row = await ctx.db
      .insertInto('autoInvestPlans')
      .values({ ...plan, ...schedule, accountId: account.id, status: 'active', createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    return toPlan(row);
  });
}

/** Resuming does not make up for the runs that were missed while paused. */
export function setPlanStatus(
  ctx: Ctx,
  user: Trader,
  id: string,
  status: AutoInvestPlan['status'],
): Promise<AutoInvestPlan> {
  return inTransaction(ctx, async (ctx) => {
    const plan = await ctx.db
      .selectFrom('autoInvestPlans')
      .selectAll()
      .where('id', '=', id)
      .where('accountId', '=', brokerageIdOf(user.id))
      .forUpdate()
      .executeTakeFirstOrThrow(() => notFound('This plan'));
    const now = ctx.clock.now();
    const missedARun = plan.status === 'paused' && new Date(plan.runAt) <= now;
    const changes = {
      status,
      ...(missedARun && (await scheduleAfter(ctx, plan, regionDay(now, user.region)))),
    };
    await ctx.db.updateTable('autoInvestPlans').set(changes).where('id', '=', id).execute();
    return toPlan({ ...plan, ...changes });
  });
}

function ownPlans(ctx: Ctx, userId: string) {
  return ctx.db.deleteFrom('autoInvestPlans').where('accountId', '=', brokerageIdOf(userId));
}

export async function deletePlan(ctx: Ctx, userId: string, id: string): Promise<void> {
  await ownPlans(ctx, userId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('This plan'));
}

export async function deleteAllPlans(ctx: Ctx, userId: string): Promise<void> {
  await ownPlans(ctx, userId).execute();
}
