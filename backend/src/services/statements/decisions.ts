import { randomUUID } from 'node:crypto';
import type { Updateable } from 'kysely';
import type { LineDecision, StatementLine } from '@wealth/domain/api/statements';
import { actionsFor } from '@wealth/domain/banking/decisions';
import { formatMoney } from '@wealth/domain/format';
import { squeeze } from '@wealth/domain/funding/reference';
import type { LineKind, PlatformPocket } from '@wealth/domain/ledger';
import { dec } from '@wealth/domain/money';
import { notFound, Refusal } from '@wealth/domain/refusal';
import type { Schema } from '../../db/schema';
import { inTransaction, type Ctx } from '../../runtime/context';
import { creditDeposits, type CreditResult } from '../funding/credit';
import { move } from '../ledger/entry';
import { post, reverse } from '../ledger/post';
import { settlePayments, type Payment } from '../payments/payments';
import { noteOn, transferOf } from './confirm';
import { importedLines, lockLines, withClaimants, type LineRow } from './lines';

type Change = Updateable<Schema['statementLines']>;

function badReference(message: string): Refusal {
  return new Refusal('reference_does_not_fit', message, { field: 'reference' });
}

async function book(
  ctx: Ctx,
  line: LineRow,
  key: string,
  kind: LineKind,
  from: PlatformPocket,
  to: PlatformPocket,
): Promise<void> {
  const lines = move({ kind, from, to, asset: line.currency, amount: line.amount });
  await post(ctx, [{ key, relatedId: line.id, lines }]);
}

async function credit(ctx: Ctx, line: LineRow, reference: string): Promise<Change> {
  const [result] = (await creditDeposits(ctx, [transferOf(line, reference)])) as [CreditResult];
  if (result.outcome === 'refused') throw badReference(result.refusal.message);
  const candidates = JSON.stringify([reference]);
  return { status: 'credited', reference, candidates, note: noteOn(result) };
}

async function paymentBehind(ctx: Ctx, line: LineRow, reference: string): Promise<Payment> {
  const found = line.paymentId && reference === line.reference ? line.paymentId : undefined;
  const payments = await ctx.db
    .selectFrom('payments')
    .selectAll()
    .where((is) => is.and({ id: found, currency: line.currency }))
    .where('reference', 'in', [reference, reference.toUpperCase()])
    .where('status', 'in', ['sent', 'paid', 'failed'])
    .where('amount', '>=', line.amount)
    .execute();
  const unended = payments.filter(({ status }) => status !== 'failed');
  const [payment, another] = unended.length ? unended : payments;
  if (!payment) {
    const amount = formatMoney(line.amount, line.currency);
    throw badReference(`No payment of at least ${amount} that could come back has this reference.`);
  }
  if (another) throw badReference('Several payments have this reference, so none can be chosen.');
  return payment;
}

async function reopen(ctx: Ctx, line: LineRow, typed: string, reason: string): Promise<Change> {
  const { id, status, amount, reference, batchId, transactionId } = await paymentBehind(
    ctx,
    line,
    typed,
  );
  // One that staff have marked failed is back in its account already.
  if (status !== 'failed') {
    const ended = await settlePayments(ctx, [id], {
      outcome: status === 'paid' ? 'returned' : 'failed',
      reason,
    });
    if (!ended.length) throw badReference('This payment has just changed. Try again.');
  }
  // The investor gets it all back; what the banks kept on the way is our cost.
  const kept = dec(amount).minus(line.amount);
  if (kept.gt(0)) {
    const lines = move({
      kind: 'fee',
      from: 'expenses',
      to: 'bank',
      asset: line.currency,
      amount: kept,
    });
    await post(ctx, [{ key: `return-fee:${line.id}`, relatedId: transactionId ?? id, lines }]);
  }
  return { status: 'reopened', paymentId: id, batchId, reference, note: reason };
}

async function apply(ctx: Ctx, line: LineRow, decision: LineDecision): Promise<Change> {
  switch (decision.action) {
    case 'credit':
      return credit(ctx, line, squeeze(decision.reference));
    case 'reopen':
      return reopen(ctx, line, decision.reference, decision.note);
    case 'suspend':
      await book(ctx, line, `unclaimed:${line.id}`, 'unclaimed', 'bank', 'suspense');
      return { status: 'suspense' };
    case 'return':
      await book(ctx, line, `unclaimed:${line.id}:returned`, 'unclaimed', 'suspense', 'bank');
      return { status: 'returned', note: decision.note };
    case 'book_as_own': {
      // It can be undone and booked again, so each booking has a key of its own.
      const entryKey = `own-money:${randomUUID()}`;
      await book(ctx, line, entryKey, 'fee', 'bank', 'expenses');
      return { status: 'own_money', entryKey, note: decision.note };
    }
    case 'mark_booked':
      return { status: 'booked', note: decision.note };
    case 'mark_duplicate':
      return { status: 'duplicate' };
    case 'undo':
      if (line.entryKey) await reverse(ctx, line.entryKey);
      return {
        status: line.finding === 'money_out' ? 'noted' : 'open',
        entryKey: null,
        note: null,
      };
  }
}

export function decideLine(ctx: Ctx, id: string, decision: LineDecision): Promise<StatementLine> {
  return inTransaction(ctx, async (ctx) => {
    await lockLines(ctx);
    const line = await importedLines(ctx)
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('This line'));
    if (!actionsFor(line).includes(decision.action)) {
      const message = 'That cannot be done with this line now. A colleague may have decided it.';
      throw new Refusal('already_decided', message, { status: 409 });
    }
    const change = await apply(ctx, line, decision);
    const decided = await ctx.db
      .updateTable('statementLines')
      .set(change)
      .where('id', '=', id)
      .returningAll()
      .execute();
    const [reply] = (await withClaimants(ctx, decided)) as [StatementLine];
    return reply;
  });
}
