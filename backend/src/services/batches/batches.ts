import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import type { BatchOutcome, NewBatch } from '@wealth/domain/api/payments';
import { MAX_ABA_TOTAL, MAX_BATCH_PAYMENTS } from '@wealth/domain/banking/limits';
import { formatMoney } from '@wealth/domain/format';
import { businessDayOnOrAfter } from '@wealth/domain/market/calendar';
import { cash, sum } from '@wealth/domain/money';
import { notFound, Refusal } from '@wealth/domain/refusal';
import { regionDay } from '@wealth/domain/regions';
import { isAnyOf } from '../../db/queries';
import type { Schema } from '../../db/schema';
import type { Download } from '../../middleware/route';
import { inTransaction, type Ctx } from '../../runtime/context';
import { houseAccount } from '../payments/houseAccounts';
import { readPayees, recallPayments, sendPayments, settlePayments } from '../payments/payments';
import { readSettings } from '../settings/settings';
import { writeAba } from './aba';
import { formatOf } from './batchList';
import { writePain001 } from './pain001';
import type { PaymentOrder } from './paymentOrder';

type Batch = Selectable<Schema['paymentBatches']>;

function conflict(code: string, message: string): Refusal {
  return new Refusal(code, message, { status: 409 });
}

const WHY_NOT: Record<Batch['stage'], string> = {
  needs_approval: 'This batch still needs a second staff member to approve it.',
  approved: 'This batch is approved, and its file has not been downloaded yet.',
  at_bank:
    "This batch's file has been downloaded. If the bank did not pay, mark its payments failed.",
  cancelled: 'This batch was cancelled.',
};

/** Runs the work on the locked batch, if it is at one of the stages. */
function withBatch<Result>(
  ctx: Ctx,
  id: string,
  stages: Batch['stage'][],
  work: (ctx: Ctx, batch: Batch) => Promise<Result>,
): Promise<Result> {
  return inTransaction(ctx, async (ctx) => {
    const batch = await ctx.db
      .selectFrom('paymentBatches')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow(() => notFound('This batch'));
    if (!stages.includes(batch.stage)) throw conflict('wrong_stage', WHY_NOT[batch.stage]);
    return work(ctx, batch);
  });
}

async function updateBatch(
  ctx: Ctx,
  id: string,
  change: Partial<Pick<Batch, 'stage' | 'approvedBy' | 'downloadedAt'>>,
): Promise<void> {
  await ctx.db.updateTable('paymentBatches').set(change).where('id', '=', id).execute();
}

function waitingIn(ctx: Ctx, batchId: string) {
  return ctx.db
    .selectFrom('payments')
    .selectAll()
    .where((is) => is.and({ batchId, status: 'sent' }))
    .orderBy('seq')
    .execute();
}

/** Without `paymentIds`, takes the oldest that are ready. Gives the batch's id. */
export function createBatch(
  ctx: Ctx,
  staffId: string,
  { region, currency, paymentIds }: NewBatch,
): Promise<string> {
  return inTransaction(ctx, async (ctx) => {
    await houseAccount(ctx, region, currency);
    const ready = await ctx.db
      .selectFrom('payments')
      .select('id')
      .where((is) => is.and({ region, currency, status: 'ready' }))
      .$if(paymentIds !== undefined, (query) => query.where(isAnyOf('id', paymentIds ?? [])))
      .orderBy('seq')
      .limit(MAX_BATCH_PAYMENTS)
      .execute();
    const id = randomUUID();
    const payments = await sendPayments(
      ctx,
      ready.map((payment) => payment.id),
      id,
    );
    if (paymentIds && payments.length < new Set(paymentIds).size) {
      throw conflict(
        'payments_not_ready',
        'Choose payments of one region and currency that are in no other batch.',
      );
    }
    if (!payments.length) throw conflict('payments_not_ready', 'No such payments are ready now.');

    const total = sum(payments.map((payment) => payment.amount));
    if (formatOf({ region, currency }) === 'ABA' && total.gt(MAX_ABA_TOTAL)) {
      const message = `An ABA file holds at most ${formatMoney(MAX_ABA_TOTAL, currency)}. Select fewer payments.`;
      throw new Refusal('batch_too_large', message);
    }
    const { secondApprovalAbove } = await readSettings(ctx);
    await ctx.db
      .insertInto('paymentBatches')
      .values({
        id,
        region,
        currency,
        stage: total.gt(secondApprovalAbove) ? 'needs_approval' : 'approved',
        paymentCount: payments.length,
        total: cash(total),
        createdBy: staffId,
        createdAt: ctx.clock.now(),
      })
      .execute();
    return id;
  });
}

export function approveBatch(ctx: Ctx, staffId: string, id: string): Promise<void> {
  return withBatch(ctx, id, ['needs_approval'], async (ctx, { createdBy }) => {
    if (createdBy === staffId) {
      throw new Refusal('own_batch', 'You made this batch, so a colleague must approve it.');
    }
    await updateBatch(ctx, id, { stage: 'approved', approvedBy: staffId });
  });
}

/** Only before the download: after it, a new batch could pay the same people twice. */
export function cancelBatch(ctx: Ctx, id: string): Promise<void> {
  return withBatch(ctx, id, ['needs_approval', 'approved'], async (ctx) => {
    await recallPayments(
      ctx,
      (await waitingIn(ctx, id)).map((payment) => payment.id),
    );
    await updateBatch(ctx, id, { stage: 'cancelled' });
  });
}

/** Every download gives the same file, so that the bank can tell a repeat by its id. */
export function downloadBatch(ctx: Ctx, id: string): Promise<Download> {
  return withBatch(ctx, id, ['approved', 'at_bank'], async (ctx, batch) => {
    const { name, region, currency } = batch;
    const payments = await waitingIn(ctx, id);
    if (payments.length < batch.paymentCount) {
      throw conflict(
        'batch_settled',
        'Some of these payments have ended, so the file must not go to the bank again.',
      );
    }
    const payees = await readPayees(
      ctx,
      payments.map((payment) => payment.bankAccountId),
    );
    const downloadedAt = batch.downloadedAt ?? ctx.clock.now().toISOString();
    const order: PaymentOrder = {
      ...batch,
      createdAt: downloadedAt,
      payOn: businessDayOnOrAfter(region, regionDay(downloadedAt, region)),
      from: await houseAccount(ctx, region, currency),
      payments: payments.map((payment) => {
        const payee = payees.get(payment.bankAccountId);
        if (!payee)
          throw new Refusal(
            'payee_purged',
            `The bank details of payment ${payment.reference} are erased.`,
          );
        return { ...payment, ...payee };
      }),
    };
    await updateBatch(ctx, id, { stage: 'at_bank', downloadedAt });
    return formatOf(batch) === 'ABA'
      ? { fileName: `${name}.aba`, contentType: 'text/plain', body: writeAba(order) }
      : { fileName: `${name}.xml`, contentType: 'application/xml', body: writePain001(order) };
  });
}

/** Without `paymentIds`, ends all that still wait. */
export function settleBatch(
  ctx: Ctx,
  id: string,
  { paymentIds, ...ending }: BatchOutcome,
): Promise<void> {
  return withBatch(ctx, id, ['at_bank'], async (ctx) => {
    const waiting = new Set((await waitingIn(ctx, id)).map((payment) => payment.id));
    const ids = paymentIds ?? [...waiting];
    if (!ids.length || !ids.every((paymentId) => waiting.has(paymentId))) {
      throw conflict(
        'already_settled',
        'Some of these payments have ended already, or are not in this batch.',
      );
    }
    await settlePayments(ctx, ids, ending);
  });
}
