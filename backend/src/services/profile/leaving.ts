import { sql } from 'kysely';
import type { ReplyOf } from '@wealth/domain/api';
import type { User } from '@wealth/domain/api/user';
import { addMonths } from '@wealth/domain/days';
import { Refusal } from '@wealth/domain/refusal';
import { regionDay, REGIONS, type Region } from '@wealth/domain/regions';
import { inTransaction, type Ctx } from '../../runtime/context';
import type { Feature } from '../../runtime/feature';
import { lockAccounts } from '../accounts/accounts';
import { readUser, updateUser } from '../identity/credentials';
import { readBalances } from '../ledger/balances';
import { letters } from '../mail/letters';
import { queueMail } from '../mail/mail';
import { readSettings } from '../settings/settings';

/** What the user still holds or has under way, each as a sentence. In a transaction, it stays so. */
export async function leavingBlockers(
  ctx: Ctx,
  features: readonly Feature[],
  userId: string,
): Promise<string[]> {
  const owned = await ctx.db
    .selectFrom('accounts')
    .select(['id', 'name'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
  const ids = owned.map(({ id }) => id);
  if (ctx.db.isTransaction) await lockAccounts(ctx, ids);
  const balances = await readBalances(ctx, ids);
  const inTransit = await ctx.db
    .selectFrom('transactions')
    .innerJoin('accounts', 'accounts.id', 'transactions.targetId')
    .select(['name', 'kind'])
    .distinct()
    .where('transactions.userId', '=', userId)
    .where('status', 'in', ['pending', 'requested', 'processing'])
    .orderBy('name')
    .execute();

  const blockers = [
    ...owned
      .filter(({ id }) => balances.get(id)?.some(({ amount }) => Number(amount) > 0))
      .map(({ name }) => `${name} still holds funds`),
    ...inTransit.map(({ name, kind }) => `${name} has a ${kind} under way`),
  ];
  for (const feature of features) {
    blockers.push(...((await feature.deletionBlockers?.(ctx, userId)) ?? []));
  }
  return blockers.map((blocker) => blocker.replace(/\.$/, ''));
}

/** Refuses while the user holds anything, and otherwise stops their plans. */
async function leave(ctx: Ctx, features: readonly Feature[], userId: string, lead: string) {
  const blockers = await leavingBlockers(ctx, features, userId);
  if (blockers.length > 0) throw new Refusal('funds_remain', `${lead}: ${blockers.join('; ')}.`);
  for (const feature of features) await feature.onLeave?.(ctx, userId);
}

async function retentionOf(ctx: Ctx, user: User) {
  const retentionYears = (await readSettings(ctx)).retentionYears[user.region];
  const marked = await ctx.db
    .selectFrom('deletions')
    .select('purgeOn')
    .where('userId', '=', user.id)
    .executeTakeFirst();
  const today = regionDay(ctx.clock.now(), user.region);
  return { retentionYears, purgeOn: marked?.purgeOn ?? addMonths(today, 12 * retentionYears) };
}

export async function readLeaving(
  ctx: Ctx,
  features: readonly Feature[],
  user: User,
): Promise<ReplyOf<'getLeaving'>> {
  return {
    blockers: await leavingBlockers(ctx, features, user.id),
    ...(await retentionOf(ctx, user)),
  };
}

export function requestDeletion(
  ctx: Ctx,
  features: readonly Feature[],
  userId: string,
): Promise<User> {
  return inTransaction(ctx, async (ctx) => {
    const user = await readUser(ctx, userId, { lock: true });
    if (user.deletionRequestedAt) return user;
    await leave(ctx, features, userId, 'Your data cannot be deleted yet');
    const { purgeOn } = await retentionOf(ctx, user);
    await ctx.db.insertInto('deletions').values({ userId, purgeOn }).execute();
    await queueMail(ctx, userId, letters.deletionRequested(purgeOn));
    return updateUser(ctx, userId, { deletionRequestedAt: ctx.clock.now() });
  });
}

export function cancelDeletion(ctx: Ctx, userId: string): Promise<User> {
  return inTransaction(ctx, async (ctx) => {
    const user = await updateUser(ctx, userId, { deletionRequestedAt: null });
    await ctx.db.deleteFrom('deletions').where('userId', '=', userId).execute();
    return user;
  });
}

export function changeRegion(
  ctx: Ctx,
  features: readonly Feature[],
  userId: string,
  region: Region,
): Promise<User> {
  return inTransaction(ctx, async (ctx) => {
    const user = await readUser(ctx, userId, { lock: true });
    if (user.region === region) return user;
    await leave(ctx, features, userId, 'Your region cannot be changed yet');
    // A check that still waits was made for the old region, so it leaves the queue.
    await ctx.db
      .updateTable('kycRecords')
      .set({ isCurrent: sql`status <> 'kyc_pending'` })
      .where((is) => is.and({ userId, isCurrent: true }))
      .execute();
    await queueMail(ctx, userId, letters.changed('region'));
    const displayCurrency = REGIONS[region].currency;
    return updateUser(ctx, userId, { region, displayCurrency, kycStatus: 'none' });
  });
}
