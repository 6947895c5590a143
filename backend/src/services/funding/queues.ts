import type { List } from '@wealth/domain/api/fields';
import type { QueuedTransfer, QueueQuery } from '@wealth/domain/api/funding';
import { contains, readPage } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { labelOf } from './bankAccounts';

type Kind = 'deposit' | 'withdrawal';

const STATUSES = {
  open: ['pending', 'requested', 'processing'],
  done: ['matched', 'invested', 'paid'],
  stopped: ['failed', 'cancelled'],
} as const;

/** Bank transfers only: moves between a user's own accounts need no staff. */
function matching(ctx: Ctx, kind: Kind, { state, currency, search }: Omit<QueueQuery, 'limit'>) {
  return ctx.db
    .selectFrom('transactions as t')
    .innerJoin('users', 'users.id', 't.userId')
    .innerJoin('accounts', 'accounts.id', 't.targetId')
    .leftJoin('legalNames', 'legalNames.userId', 't.userId')
    .leftJoin('withdrawals as w', 'w.id', 't.id')
    .leftJoin('bankAccounts as b', 'b.id', 'w.bankAccountId')
    .leftJoin('payments as p', 'p.transactionId', 't.id')
    .where((is) =>
      is.and([
        is.and({ 't.kind': kind, 't.currency': currency }),
        kind === 'deposit' ? is('t.relatedId', 'is', null) : is('w.bankAccountId', 'is not', null),
        ...(state === 'all' ? [] : [is('t.status', 'in', STATUSES[state])]),
        ...(search
          ? [is.or(['t.reference', 'email', 'legalName'].map((column) => contains(column, search)))]
          : []),
      ]),
    );
}

export async function countQueue(
  ctx: Ctx,
  kind: Kind,
  filter: Omit<QueueQuery, 'limit'>,
): Promise<number> {
  const { total } = await matching(ctx, kind, filter)
    .select((row) => row.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

export async function readQueue(
  ctx: Ctx,
  kind: Kind,
  query: QueueQuery,
): Promise<List<QueuedTransfer> & { total: number }> {
  const rows = matching(ctx, kind, query)
    .selectAll('t')
    .select(['email', 'legalName', 'users.region', 'accounts.name as accountName'])
    .select(['b.region as bankRegion', 'bankCode', 'accountLast4', 'p.id as paymentId', 'batchId']);
  const order = query.state === 'open' ? 'asc' : 'desc';
  const { items, nextCursor } = await readPage(rows, query, { column: 't.seq', order });
  return {
    items: items.map(({ legalName, bankRegion: region, bankCode, accountLast4, ...row }) => ({
      ...row,
      investorName: legalName ?? 'No name on record',
      bankAccount:
        region && bankCode && accountLast4 ? labelOf({ region, bankCode, accountLast4 }) : null,
    })),
    nextCursor,
    total: await countQueue(ctx, kind, query),
  };
}
