import type { SecondFactor } from '@wealth/domain/api/fields';
import type { Ctx } from '../../runtime/context';
import { RecordedRefusal } from '../../runtime/recordedRefusal';
import { sha256 } from '../../runtime/vault';
import { refuseWhileLocked, spendCode } from './codes';
import type { Session } from './sessions';

const FIELD = 'secondFactor';

/** Runs in the call's transaction. It refuses with a `RecordedRefusal`, so that a wrong code is counted. */
export async function verifySecondFactor(
  ctx: Ctx,
  { user, deviceId }: Session,
  factor: SecondFactor,
): Promise<void> {
  if ('code' in factor) {
    await spendCode(ctx, user.id, factor.code, FIELD);
    return;
  }
  const holder = await ctx.db
    .selectFrom('devices')
    .innerJoin('credentials', 'credentials.userId', 'devices.userId')
    .select('lockedUntil')
    .where('devices.id', '=', deviceId)
    .where('approvalKeyHash', '=', sha256(factor.approvalKey))
    .executeTakeFirst();
  if (!holder) {
    const message = 'This device can no longer approve by itself. Enter a code instead.';
    throw new RecordedRefusal('wrong_approval_key', message, { field: FIELD });
  }
  refuseWhileLocked(holder);
}
