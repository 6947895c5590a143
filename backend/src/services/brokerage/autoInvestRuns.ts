import type { User } from '@wealth/domain/api/user';
import { recurringBuy } from '@wealth/domain/brokerage/autoInvest';
import { tradablePrice } from '@wealth/domain/brokerage/planOrder';
import { formatMoney } from '@wealth/domain/format';
import { marketDay } from '@wealth/domain/market/calendar';
import { MARKETS } from '@wealth/domain/market/markets';
import { Refusal } from '@wealth/domain/refusal';
import { inTransaction, type Ctx } from '../../runtime/context';
import type { Job } from '../../runtime/jobs';
import { queueMail } from '../mail/mail';
import { requireInstrument } from '../market/instruments';
import { readQuotes } from '../market/quotes';
import { AUTO_INVEST_JOB, scheduleAfter, wakeForRun, type PlanRecord } from './autoInvest';
import type { Broker } from './broker';
import { placeOrder } from './placeOrder';

const QUOTE_GRACE_MS = 15 * 60_000;

type DuePlan = PlanRecord & Pick<User, 'region'> & { userId: string };

function duePlans(ctx: Ctx) {
  return ctx.db
    .selectFrom('autoInvestPlans as plan')
    .where('plan.status', '=', 'active')
    .where('runAt', '<=', ctx.clock.now().toISOString());
}

async function buy(
  ctx: Ctx,
  broker: Broker | null,
  plan: DuePlan,
): Promise<{ id: string } | Refusal> {
  try {
    const instrument = await requireInstrument(ctx, plan.symbol);
    const quote = (await readQuotes(ctx, [plan.symbol])).get(plan.symbol);
    const price = tradablePrice({ instrument, quote, now: ctx.clock.now() });
    const request = { ...recurringBuy(instrument, plan.amount, price), planId: plan.id };
    return await placeOrder(ctx, broker, { id: plan.userId, region: plan.region }, request);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

function tellOfSkip(ctx: Ctx, plan: DuePlan, reason: string): Promise<unknown> {
  const amount = formatMoney(plan.amount, MARKETS[plan.market].currency);
  return queueMail(ctx, plan.userId, {
    subject: `Your auto-invest in ${plan.symbol} was skipped`,
    text: `We could not buy ${amount} of ${plan.symbol} for you.\n\n${reason}\n\nNothing was charged, and the plan will run again on its next date.`,
  });
}

/** The order and the plan's next date commit together, so a run never buys twice. */
async function runPlan(ctx: Ctx, broker: Broker | null, id: string): Promise<void> {
  const plan = await duePlans(ctx)
    .innerJoin('accounts', 'accounts.id', 'plan.accountId')
    .innerJoin('users', 'users.id', 'accounts.userId')
    .selectAll('plan')
    .select(['userId', 'region'])
    .where('plan.id', '=', id)
    .forUpdate('plan')
    .executeTakeFirst();
  if (!plan) return;
  const now = ctx.clock.now();
  const update = ctx.db.updateTable('autoInvestPlans').where('id', '=', id);
  const outcome = await buy(ctx, broker, plan);
  const skipped = outcome instanceof Refusal;

  // After downtime, this job can be back before the feed is.
  if (skipped && outcome.code === 'stale_quote' && !plan.awaitsQuote) {
    const runAt = new Date(now.getTime() + QUOTE_GRACE_MS).toISOString();
    await update.set({ runAt, awaitsQuote: true }).execute();
    return wakeForRun(ctx, runAt);
  }
  if (skipped) await tellOfSkip(ctx, plan, outcome.message);
  const lastRun = JSON.stringify({
    date: marketDay(plan.market, now),
    orderId: skipped ? null : outcome.id,
    skipReason: skipped ? outcome.message : null,
  });
  await update.set({ ...(await scheduleAfter(ctx, plan, plan.dueOn)), lastRun }).execute();
}

export function autoInvestJob(broker: Broker | null): Job {
  return {
    name: AUTO_INVEST_JOB,
    async run(ctx) {
      const due = await duePlans(ctx).select('id').orderBy('runAt').orderBy('createdAt').execute();
      for (const { id } of due) await inTransaction(ctx, (ctx) => runPlan(ctx, broker, id));
    },
  };
}
