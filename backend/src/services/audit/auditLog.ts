import type { Ctx } from '../../runtime/context';

/** The router records every console write and download. `subject` holds ids, never personal data. */
export async function recordStaffAction(
  ctx: Ctx,
  staffId: string,
  action: string,
  subject?: string,
): Promise<void> {
  await ctx.db
    .insertInto('auditLog')
    .values({ staffId, action, subject: subject || null, at: ctx.clock.now() })
    .execute();
}
