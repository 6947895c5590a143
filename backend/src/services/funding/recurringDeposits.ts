import type { RecurringDeposit } from '@wealth/domain/api/funding';
import { instantOf, type Day } from '@wealth/domain/days';
import { balanceCurrency } from '@wealth/domain/funding/currencies';
import { businessDayOnOrAfter } from '@wealth/domain/market/calendar';
import { nextDueDay, type Recurrence } from '@wealth/domain/recurrence';
import { notFound, Refusal } from '@wealth/domain/refusal';
import { regionDay, REGIONS, type Region } from '@wealth/domain/regions';
import { inTransaction, type Ctx } from '../../runtime/context';
import { wake } from '../../runtime/jobs';
import {
  checkTakesDeposit,
  currencyRefusal,
  known,
  lockOwnAccounts,
  readDepositTerms,
  type Owner,
  type Target,
} from './accountRules';
import { checkTakesTransfer } from './deposits';
import { issueReference, transferDetailsFor } from './references';

export const RECURRING_JOB = 'recurringDeposits';

export function scheduleAfter(plan: Recurrence, region: Region, after: Day) {
  const nextRunDate = nextDueDay(plan, after);
  const runDay = businessDayOnOrAfter(region, nextRunDate);
  return { nextRunDate, runAt: instantOf(runDay, REGIONS[region].timeZone, '08:00') };
}

function firstRun(ctx: Ctx, plan: Recurrence, region: Region) {
  return scheduleAfter(plan, region, regionDay(ctx.clock.now(), region));
}

export async function listRecurringDeposits(
  ctx: Ctx,
  { id: userId, region }: Owner,
  only: { id?: string; targetId?: string | undefined },
): Promise<RecurringDeposit[]> {
  const plans = await ctx.db
    .selectFrom('recurringDeposits as r')
    .innerJoin('accounts as target', 'target.id', 'r.targetId')
    .leftJoin('accounts as source', 'source.id', 'r.sourceId')
    .selectAll('r')
    .select(['target.type as targetType', 'source.name as sourceName'])
    .where((is) => is.and({ 'target.userId': userId, 'r.id': only.id, targetId: only.targetId }))
    .where('target.closedAt', 'is', null)
    .orderBy('r.seq')
    .execute();
  return Promise.all(
    plans.map(async ({ skippedOn: date, skipReason: reason, reference, ...plan }) => ({
      ...plan,
      reference,
      runsOn: regionDay(plan.runAt, region),
      lastSkip: date && reason ? { date, reason } : null,
      transferDetails: reference
        ? await transferDetailsFor(ctx, region, { ...plan, reference })
        : null,
    })),
  );
}

async function getPlan(ctx: Ctx, owner: Owner, id: string): Promise<RecurringDeposit> {
  const [plan] = await listRecurringDeposits(ctx, owner, { id });
  if (!plan) throw notFound('This recurring deposit');
  return plan;
}

type NewPlan = Target &
  Recurrence &
  Pick<RecurringDeposit, 'amount' | 'currency'> & { sourceId?: string | null | undefined };

export function createRecurringDeposit(
  ctx: Ctx,
  owner: Owner,
  { targetType, sourceId, ...plan }: NewPlan,
): Promise<RecurringDeposit> {
  return inTransaction(ctx, async (ctx) => {
    const { targetId, amount, currency } = plan;
    const accounts = await lockOwnAccounts(ctx, owner, [targetId, sourceId ?? targetId]);
    const terms = await readDepositTerms(ctx, [...accounts.values()]);
    const target = known(accounts, targetId);
    if (target.type !== targetType) throw notFound('This account');
    if (known(terms, targetId).fixedAmount) {
      throw new Refusal('single_deposit', `${target.name} takes one deposit only.`);
    }

    if (!sourceId) await checkTakesTransfer(ctx, owner, target, plan);
    else {
      const source = known(accounts, sourceId);
      if (sourceId === targetId || !known(terms, sourceId).isFlexi) {
        throw new Refusal('not_flexi', 'Choose another Flexi account to draw on.', {
          field: 'sourceId',
        });
      }
      if (source.currency !== currency) throw currencyRefusal(source, [source.currency]);
      await checkTakesDeposit(ctx, target, { amount, currency: balanceCurrency(target, currency) });
    }

    const reference = sourceId
      ? null
      : await issueReference(ctx, { accountId: targetId, amount, currency });
    const schedule = firstRun(ctx, plan, owner.region);
    const { id } = await ctx.db
      .insertInto('recurringDeposits')
      .values({ ...plan, ...schedule, sourceId, reference, status: 'active' })
      .returning('id')
      .executeTakeFirstOrThrow();
    await wake(ctx, RECURRING_JOB, schedule.runAt);
    return getPlan(ctx, owner, id);
  });
}

/** A resumed plan starts from its next due day, and does not make up for the pause. */
export function updateRecurringDeposit(
  ctx: Ctx,
  owner: Owner,
  id: string,
  changes: { status?: RecurringDeposit['status'] | undefined; amount?: string | undefined },
): Promise<RecurringDeposit> {
  return inTransaction(ctx, async (ctx) => {
    const plan = await getPlan(ctx, owner, id);
    const { status = plan.status, amount = plan.amount } = changes;
    const resumes = plan.status === 'paused' && status === 'active';
    const schedule = resumes ? firstRun(ctx, plan, owner.region) : null;
    await ctx.db
      .updateTable('recurringDeposits')
      .set({ status, amount, ...schedule })
      .where('id', '=', id)
      .execute();
    if (plan.reference) {
      await ctx.db
        .updateTable('depositReferences')
        .set({ amount })
        .where('reference', '=', plan.reference)
        .execute();
    }
    if (schedule) await wake(ctx, RECURRING_JOB, schedule.runAt);
    return getPlan(ctx, owner, id);
  });
}

export async function deleteRecurringDeposit(ctx: Ctx, owner: Owner, id: string): Promise<void> {
  await getPlan(ctx, owner, id);
  await ctx.db.deleteFrom('recurringDeposits').where('id', '=', id).execute();
}
