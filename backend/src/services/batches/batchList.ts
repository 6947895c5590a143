import { sql } from 'kysely';
import type { List } from '@wealth/domain/api/fields';
import type { BatchQuery, PaymentBatch } from '@wealth/domain/api/payments';
import { notFound } from '@wealth/domain/refusal';
import { contains, readPage } from '../../db/queries';
import type { Ctx } from '../../runtime/context';

const STATUS = sql<PaymentBatch['status']>`case
  when b.stage = 'at_bank' and not exists (select from payments where batch_id = b.id and status = 'sent')
  then 'finished' else b.stage end`;

function countOf(...statuses: string[]) {
  return sql<number>`(select count(*) from payments where batch_id = b.id and status = any(${statuses}))`;
}

/** An ABA file can hold only Australian dollars. */
export function formatOf({
  region,
  currency,
}: Pick<PaymentBatch, 'region' | 'currency'>): PaymentBatch['format'] {
  return region === 'AU' && currency === 'AUD' ? 'ABA' : 'pain.001';
}

function batchesSeenBy(ctx: Ctx, staffId: string) {
  return ctx.db
    .selectFrom('paymentBatches as b')
    .innerJoin('users as maker', 'maker.id', 'b.createdBy')
    .leftJoin('users as approver', 'approver.id', 'b.approvedBy')
    .select([
      'b.id',
      'b.seq',
      'name',
      'b.region',
      'currency',
      'paymentCount',
      'total',
      'b.createdAt',
      'downloadedAt',
    ])
    .select([
      'maker.email as createdBy',
      'approver.email as approvedBy',
      sql<boolean>`maker.id = ${staffId}`.as('isMine'),
      STATUS.as('status'),
      countOf('paid').as('paidCount'),
      countOf('failed', 'returned').as('failedCount'),
    ]);
}

export async function getBatch(ctx: Ctx, staffId: string, id: string): Promise<PaymentBatch> {
  const batch = await batchesSeenBy(ctx, staffId)
    .where('b.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('This batch'));
  return { ...batch, format: formatOf(batch) };
}

export async function listBatches(
  ctx: Ctx,
  staffId: string,
  { search, status, ...page }: BatchQuery,
): Promise<List<PaymentBatch>> {
  let query = batchesSeenBy(ctx, staffId);
  if (search) query = query.where(contains('name', search));
  if (status) query = query.where(STATUS, '=', status);
  const { items, nextCursor } = await readPage(query, page, { column: 'b.seq' });
  return { items: items.map((batch) => ({ ...batch, format: formatOf(batch) })), nextCursor };
}

export async function countUnfinishedBatches(ctx: Ctx): Promise<Map<string, number>> {
  const rows = await ctx.db
    .selectFrom('paymentBatches')
    .select(['stage', sql<number>`count(*)`.as('count')])
    .where(sql<boolean>`id in (select batch_id from payments where status = 'sent')`)
    .groupBy('stage')
    .execute();
  return new Map(rows.map((row) => [row.stage, row.count]));
}
