import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { accruedInterest, maturityValue } from '@wealth/domain/cash/interest';
import type { Day } from '@wealth/domain/days';
import { cash, ZERO, type Decimal } from '@wealth/domain/money';
import { regionDay } from '@wealth/domain/regions';
import { rowsAs } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { targetOf } from '../funding/accountRules';
import { move, pocketOf } from '../ledger/entry';
import { post } from '../ledger/post';
import { recordTransactions } from '../transactions/transactions';
import { ratesFor, readCashRates } from './rates';
import { midnight, nextCreditAt, saveCash, type CashRecord } from './records';

export function projectedValue({ principal, rateBps, termMonths }: CashRecord): Decimal | null {
  if (principal === null || rateBps === null || termMonths === null) return null;
  return maturityValue(principal, rateBps, termMonths);
}

/** Gives a function for what one of these accounts has earned in Flexi up to yesterday, uncredited. */
export async function readAccruals(
  ctx: Ctx,
  records: readonly CashRecord[],
  now: Date,
): Promise<(record: CashRecord) => Decimal> {
  const flexis = records
    .filter(({ kind }) => kind === 'flexi')
    .map(({ id, accruesFrom, region }) => ({ id, since: midnight(accruesFrom, region) }));
  if (flexis.length === 0) return () => ZERO;
  // Lines from before the period collapse into its opening balance.
  const { rows } = await sql<{ id: string; at: string; amount: string }>`
    select f.id, greatest(l.effective_at, f.since) as at, sum(l.amount) as amount
    from ${rowsAs('f', flexis, { id: 'uuid', since: 'timestamptz' })}
    join journal_lines l on l.account_id = f.id and l.pocket = 'available'
    group by 1, 2
  `.execute(ctx.db);
  const lines = new Map(flexis.map(({ id }): [string, typeof rows] => [id, []]));
  for (const row of rows) lines.get(row.id)?.push(row);
  const rates = await readCashRates(ctx);
  return ({ id, region, currency, accruesFrom }) =>
    accruedInterest({
      changes: (lines.get(id) ?? []).map(({ at, amount }) => ({
        day: regionDay(at, region),
        amount,
      })),
      yields: ratesFor(rates, currency, null),
      from: accruesFrom,
      until: regionDay(now, region),
    });
}

export async function payInterest(
  ctx: Ctx,
  earnings: readonly { record: CashRecord; amount: Decimal; since: Day }[],
): Promise<void> {
  const due = earnings
    .filter(({ amount }) => amount.gt(0))
    .map((each) => ({ ...each, id: randomUUID() }));
  if (due.length === 0) return;
  await post(
    ctx,
    due.map(({ id, record, amount, since }) => ({
      key: `interest:${record.id}:${since}`,
      relatedId: id,
      lines: move({
        kind: 'interest',
        from: 'expenses',
        to: pocketOf(record.id),
        asset: record.currency,
        amount,
      }),
    })),
  );
  await recordTransactions(
    ctx,
    due.map(({ id, record, amount }) => ({
      ...targetOf(record),
      id,
      kind: 'interest',
      status: 'paid',
      amount: cash(amount),
      currency: record.currency,
    })),
  );
}

/** Credits every finished day. The accounts are locked. */
export async function creditFlexi(ctx: Ctx, records: readonly CashRecord[]): Promise<void> {
  const now = ctx.clock.now();
  const accrued = await readAccruals(ctx, records, now);
  await payInterest(
    ctx,
    records.map((record) => ({ record, amount: accrued(record), since: record.accruesFrom })),
  );
  await saveCash(
    ctx,
    records.map((record) => {
      const today = regionDay(now, record.region);
      return { ...record, accruesFrom: today, dueAt: nextCreditAt(today, record.region) };
    }),
  );
}
