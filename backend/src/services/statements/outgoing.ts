import { addDays, type Day } from '@wealth/domain/days';
import { squeeze } from '@wealth/domain/funding/reference';
import type { StagedEntry } from '../../db/tables/banking';
import type { Ctx } from '../../runtime/context';
import { endToEndId } from '../batches/paymentOrder';

/** How long after a payment its debit or its return is still looked for. */
const LOOK_BACK_DAYS = 120;

export interface Outgoing {
  reference: string;
  paymentId: string | null;
  batchId: string | null;
}

/** Finds the payment or the whole batch behind an entry, by its amount and its text. */
export async function outgoingFinder(
  ctx: Ctx,
  firstDay: Day,
): Promise<(entry: StagedEntry) => Outgoing | undefined> {
  const since = `${addDays(firstDay, -LOOK_BACK_DAYS)}T00:00:00Z`;
  const payments = await ctx.db
    .selectFrom('payments')
    .select(['id as paymentId', 'batchId', 'reference', 'amount', 'currency'])
    .where('status', 'not in', ['ready', 'cancelled'])
    .where('createdAt', '>=', since)
    .execute();
  const batches = await ctx.db
    .selectFrom('paymentBatches')
    .select(['id as batchId', 'name as reference', 'total', 'currency'])
    .where('downloadedAt', '>=', since)
    .orderBy('seq', 'desc')
    .execute();

  // Null stands for a token that several payments share, which identifies none.
  const byToken = new Map<string, Outgoing | null>();
  const tokenLengths = new Map<string, Set<number>>();
  for (const { amount, currency, ...payment } of payments) {
    const money = `${currency} ${amount} `;
    for (const token of [endToEndId(payment.paymentId), payment.reference].map(squeeze)) {
      byToken.set(money + token, byToken.has(money + token) ? null : payment);
      tokenLengths.set(money, (tokenLengths.get(money) ?? new Set<number>()).add(token.length));
    }
  }

  return ({ amount, currency, text }) => {
    const money = `${currency} ${amount.replace('-', '')} `;
    const squeezed = squeeze(text);
    for (const length of tokenLengths.get(money) ?? []) {
      for (let at = 0; at + length <= squeezed.length; at += 1) {
        const payment = byToken.get(money + squeezed.slice(at, at + length));
        if (payment) return payment;
      }
    }
    if (!amount.startsWith('-')) return undefined;
    const batch =
      batches.find(({ reference }) => squeezed.includes(squeeze(reference))) ??
      batches.find((each) => each.currency === currency && `-${each.total}` === amount);
    return batch && { reference: batch.reference, batchId: batch.batchId, paymentId: null };
  };
}
