import { sql } from 'kysely';
import { DAY_MS } from '@wealth/domain/days';
import type { Ctx } from '../../runtime/context';
import type { Job } from '../../runtime/jobs';

const KEY_LIFETIME_MS = 90 * DAY_MS;

export const housekeepingJob: Job = {
  name: 'housekeeping',
  repeat: (after) => new Date(after.getTime() + DAY_MS),
  canWait: true,
  async run(ctx) {
    await ctx.db
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<', new Date(Date.now() - KEY_LIFETIME_MS).toISOString())
      .execute();
    // The embedded database has no autovacuum.
    if (!ctx.config.DATABASE_URL) await sql`vacuum`.execute(ctx.db);
  },
};

/** Account names and stored replies can hold what the user typed. The amounts stay, for the books. */
export async function purgeCoreRecords(ctx: Ctx, userId: string): Promise<void> {
  await ctx.db
    .updateTable('accounts')
    .set({ name: 'Purged' })
    .where('userId', '=', userId)
    .execute();
  await ctx.db
    .updateTable('transactions')
    .set({ description: null, reason: null })
    .where('userId', '=', userId)
    .execute();
  await ctx.db.deleteFrom('idempotencyKeys').where('userId', '=', userId).execute();
}
