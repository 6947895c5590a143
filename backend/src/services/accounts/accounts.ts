import type { Selectable } from 'kysely';
import type { AccountType } from '@wealth/domain/ledger';
import { notFound } from '@wealth/domain/refusal';
import { isAnyOf } from '../../db/queries';
import type { Schema } from '../../db/schema';
import type { Ctx } from '../../runtime/context';

export type Account = Selectable<Schema['accounts']>;

export function openAccount(
  ctx: Ctx,
  account: Pick<Account, 'userId' | 'type' | 'name' | 'currency'>,
): Promise<Account> {
  return ctx.db
    .insertInto('accounts')
    .values({ ...account, createdAt: ctx.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Locks in id order, so that two transactions never wait for each other. Read balances after it. */
export function lockAccounts(ctx: Ctx, ids: readonly string[]): Promise<Account[]> {
  return ctx.db
    .selectFrom('accounts')
    .selectAll()
    .where(isAnyOf('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** The user's own account. Anyone else's is "not found". */
export function ownAccount(
  ctx: Ctx,
  userId: string,
  { id, type }: { id: string; type: AccountType },
  { lock = false } = {},
): Promise<Account> {
  return ctx.db
    .selectFrom('accounts')
    .selectAll()
    .where((is) => is.and({ id, userId, type }))
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => notFound('This account'));
}

export async function setAccountsClosed(
  ctx: Ctx,
  ids: readonly string[],
  isClosed = true,
): Promise<void> {
  await ctx.db
    .updateTable('accounts')
    .set({ closedAt: isClosed ? ctx.clock.now() : null })
    .where(isAnyOf('id', ids))
    .execute();
}
