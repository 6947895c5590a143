import type { Ctx } from '../../runtime/context';
import { cancelVerifications } from './bankAccounts';

/** A new region needs new bank accounts, and someone who is leaving needs none. */
export async function stopFunding(ctx: Ctx, userId: string): Promise<void> {
  await ctx.db
    .deleteFrom('recurringDeposits')
    .where(
      'targetId',
      'in',
      ctx.db.selectFrom('accounts').select('id').where('userId', '=', userId),
    )
    .execute();
  await ctx.db
    .updateTable('bankAccounts')
    .set({ removedAt: ctx.clock.now() })
    .where('userId', '=', userId)
    .where('removedAt', 'is', null)
    .execute();
  await cancelVerifications(ctx, { userId });
}

export async function purgeFunding(ctx: Ctx, userId: string): Promise<void> {
  await stopFunding(ctx, userId);
  await ctx.db
    .updateTable('bankAccounts')
    .set({ holderName: '', bankCode: '', accountLast4: '', sealedNumber: null })
    .where('userId', '=', userId)
    .execute();
  await ctx.db.updateTable('payments').set({ reason: null }).where('userId', '=', userId).execute();
}
