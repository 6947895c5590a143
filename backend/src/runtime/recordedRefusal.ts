import { Refusal } from '@wealth/domain/refusal';
import { inTransaction, type Ctx } from './context';

/** A refusal whose writes stand, such as a counted wrong code or an order kept as rejected. */
export class RecordedRefusal extends Refusal {}

export function refusalAsValue(error: unknown): RecordedRefusal {
  if (error instanceof RecordedRefusal) return error;
  throw error;
}

/** Like `inTransaction`, but a `RecordedRefusal` commits before it is thrown. */
export async function inRecordingTransaction<Result>(
  ctx: Ctx,
  work: (ctx: Ctx) => Promise<Result>,
): Promise<Result> {
  const outcome = await inTransaction(ctx, (ctx) => work(ctx).catch(refusalAsValue));
  if (outcome instanceof RecordedRefusal) throw outcome;
  return outcome;
}
