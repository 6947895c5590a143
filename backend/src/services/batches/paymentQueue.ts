import { sql } from 'kysely';
import type { ReplyOf } from '@wealth/domain/api';
import type { List } from '@wealth/domain/api/fields';
import type { PaymentQuery, QueuedPayment } from '@wealth/domain/api/payments';
import { bankAccountLabel, bankName } from '@wealth/domain/funding/bankAccount';
import { readPage, wholeList } from '../../db/queries';
import { textOrAmount } from '../../db/textOrAmount';
import type { Ctx } from '../../runtime/context';

export async function listPayments(
  ctx: Ctx,
  { search, batchId, status, kind, currency, ...page }: PaymentQuery,
): Promise<List<QueuedPayment>> {
  let query = ctx.db
    .selectFrom('payments')
    .innerJoin('bankAccounts', 'bankAccounts.id', 'payments.bankAccountId')
    .selectAll('payments')
    .select(['holderName', 'bankCode', 'accountLast4'])
    .where((is) => is.and({ batchId, status, kind, currency }));
  if (search) query = query.where(textOrAmount(search, ['holderName', 'reference'], 'amount'));
  const order = batchId || status === 'ready' ? 'asc' : 'desc';
  const { items, nextCursor } = await readPage(query, page, { column: 'payments.seq', order });
  return {
    nextCursor,
    items: items.map((row) => ({
      ...row,
      bankAccount: bankAccountLabel({ ...row, bankName: bankName(row.region, row.bankCode) }),
    })),
  };
}

export async function listReadyPayments(ctx: Ctx): Promise<ReplyOf<'listReadyPayments'>> {
  return wholeList(
    await ctx.db
      .selectFrom('payments')
      .select([
        'region',
        'currency',
        sql<number>`count(*)`.as('count'),
        sql<string>`sum(amount)`.as('total'),
      ])
      .where('status', '=', sql.lit('ready'))
      .groupBy(['region', 'currency'])
      .orderBy('region', 'desc')
      .orderBy('currency')
      .execute(),
  );
}
