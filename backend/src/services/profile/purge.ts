import { dayIn } from '@wealth/domain/days';
import { REGIONS } from '@wealth/domain/regions';
import { inTransaction, type Ctx } from '../../runtime/context';
import type { Feature } from '../../runtime/feature';
import { dailyAt, type Job } from '../../runtime/jobs';
import { readUser, updateUser } from '../identity/credentials';
import { revokeLogin } from '../identity/staff';
import { leavingBlockers } from './leaving';

/** No region's day starts later than Singapore's, so nobody is purged early. */
const { timeZone } = REGIONS.SG;

const PERSONAL_TABLES = [
  'kycRecords',
  'riskAnswers',
  'supportRequests',
  'queuedMail',
  'sandboxMail',
  'deletions',
] as const;

export function duePurges(ctx: Ctx) {
  return ctx.db.selectFrom('deletions').where('purgeOn', '<=', dayIn(ctx.clock.now(), timeZone));
}

/** The user's row stays, nameless, so that the books keep their owner. */
async function purgeUser(ctx: Ctx, features: readonly Feature[], userId: string): Promise<void> {
  await readUser(ctx, userId, { lock: true });
  const isStillDue = await duePurges(ctx)
    .select('userId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  // Money can arrive after the request, such as a late dividend. It keeps its owner's name.
  if (!isStillDue || (await leavingBlockers(ctx, features, userId)).length > 0) return;

  for (const feature of features) await feature.purge?.(ctx, userId);
  await revokeLogin(ctx, userId);
  for (const table of PERSONAL_TABLES) {
    await ctx.db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await updateUser(ctx, userId, {
    email: `purged ${userId}`,
    kycStatus: 'none',
    riskScore: null,
    riskBand: null,
  });
}

export function purgeJob(features: () => Feature[]): Job {
  return {
    name: 'purge',
    repeat: dailyAt('00:00', timeZone),
    canWait: true,
    async run(ctx) {
      for (const { userId } of await duePurges(ctx).select('userId').execute()) {
        await inTransaction(ctx, (ctx) => purgeUser(ctx, features(), userId));
      }
    },
  };
}
