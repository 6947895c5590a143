import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { List, PageQuery } from '@wealth/domain/api/fields';
import type { Transaction } from '@wealth/domain/api/transactions';
import { cash } from '@wealth/domain/money';
import { notFound } from '@wealth/domain/refusal';
import { readPage, rowsAs } from '../../db/queries';
import type { Ctx } from '../../runtime/context';

type Status = Transaction['status'];
type Details = Partial<
  Pick<Transaction, 'reference' | 'description' | 'reason' | 'relatedId' | 'expectedOn'>
>;

export type NewTransaction = Pick<
  Transaction,
  'userId' | 'targetType' | 'targetId' | 'kind' | 'amount' | 'currency' | 'status'
> &
  Details & { id?: string };

export type StatusChange = { id: string; amount?: string } & Pick<Details, 'reason' | 'expectedOn'>;

const COLUMNS = {
  id: 'uuid',
  userId: 'uuid',
  targetType: 'text',
  targetId: 'uuid',
  kind: 'text',
  amount: 'numeric',
  currency: 'text',
  reference: 'text',
  status: 'text',
  description: 'text',
  reason: 'text',
  relatedId: 'uuid',
  expectedOn: 'date',
} as const;

const stepAt = (status: unknown, at: string) =>
  sql`jsonb_build_array(jsonb_build_object('status', ${status}::text, 'at', ${at}::text))`;

/** Adds to users' activity. These rows tell the story; the money itself moves in the ledger. */
export async function recordTransactions(
  ctx: Ctx,
  drafts: readonly NewTransaction[],
): Promise<Transaction[]> {
  const createdAt = ctx.clock.now().toISOString();
  const records = drafts.map(({ id = randomUUID(), ...draft }): Transaction => ({
    ...draft,
    id,
    amount: cash(draft.amount),
    reference: draft.reference ?? id.slice(-12).toUpperCase(),
    description: draft.description ?? null,
    reason: draft.reason ?? null,
    relatedId: draft.relatedId ?? null,
    expectedOn: draft.expectedOn ?? null,
    timeline: [{ status: draft.status, at: createdAt }],
    createdAt,
  }));
  if (records.length === 0) return records;
  const columns = sql.join(Object.keys(COLUMNS).map((name) => sql.id(name)));
  await sql`
    insert into transactions (${columns}, timeline, created_at)
    select ${columns}, ${stepAt(sql.ref('status'), createdAt)}, ${createdAt}
    from ${rowsAs('t', records, COLUMNS)} order by position
  `.execute(ctx.db);
  return records;
}

export async function recordTransaction(ctx: Ctx, draft: NewTransaction): Promise<Transaction> {
  return (await recordTransactions(ctx, [draft]))[0] as Transaction;
}

/** Moves those that are still in one of the `from` states, and returns only them, so a repeat does nothing. */
export async function advanceTransactions(
  ctx: Ctx,
  changes: readonly StatusChange[],
  { from, to }: { from: Status[]; to: Status },
): Promise<Transaction[]> {
  if (changes.length === 0) return [];
  const { rows } = await sql<Transaction>`
    update transactions t set
      status = ${to},
      amount = coalesce(c.amount, t.amount),
      reason = c.reason,
      expected_on = coalesce(c.expected_on, t.expected_on),
      timeline = t.timeline || ${stepAt(to, ctx.clock.now().toISOString())}
    from ${rowsAs('c', changes, { id: 'uuid', amount: 'numeric', reason: 'text', expectedOn: 'date' })}
    where t.id = c.id and t.status = any(${from})
    returning t.*
  `.execute(ctx.db);
  return rows;
}

export function listTransactions(
  ctx: Ctx,
  userId: string,
  { targetId, kind, ...page }: PageQuery & Partial<Pick<Transaction, 'targetId' | 'kind'>>,
): Promise<List<Transaction>> {
  const query = ctx.db
    .selectFrom('transactions')
    .selectAll()
    .where((is) => is.and({ userId, targetId, kind }));
  return readPage(query, page);
}

export function getTransaction(ctx: Ctx, userId: string, id: string): Promise<Transaction> {
  return ctx.db
    .selectFrom('transactions')
    .selectAll()
    .where((is) => is.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notFound('This transaction'));
}
