import type { SecondFactor } from '@wealth/domain/api/fields';
import type { Ctx } from '../../runtime/context';
import { RecordedRefusal } from '../../runtime/recordedRefusal';
import type { Session } from './sessions';

/** Runs in the call's transaction. It refuses with a `RecordedRefusal`, so that a wrong code is counted. */
export async function verifySecondFactor(
  _ctx: Ctx,
  _session: Session,
  _factor: SecondFactor,
): Promise<void> {
  throw new RecordedRefusal('no_authenticator', 'Set up an authenticator first.', {
    field: 'secondFactor',
  });
}
