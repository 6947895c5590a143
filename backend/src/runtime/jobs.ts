import { sql } from 'kysely';
import { addDays, dayIn, instantOf } from '@wealth/domain/days';
import type { Topic } from './bus';
import { afterCommit, type Ctx } from './context';

/**
 * A sweep that does all that is due at `ctx.clock.now()`. It finds its work in the tables,
 * so running it twice is harmless and one run catches up after any downtime.
 */
export interface Job {
  /** Also a signal that wakes it. */
  name: string;
  /** Other signals that wake it, such as `closes`. */
  on?: string[];
  /** For a job that runs unasked: its next time, strictly after `after`. */
  repeat?(after: Date): Date;
  /** Nothing else depends on it, so a move of the sandbox's clock runs it only at the end. */
  canWait?: true;
  run(ctx: Ctx): Promise<unknown>;
}

export const WORK_IS_DUE: Topic<null> = { name: 'workIsDue' };

/** Asks for the jobs that hear a signal to run at the given times. It commits with the caller's transaction. */
export async function wake(
  ctx: Ctx,
  signal: string,
  at: Date | Date[] = ctx.clock.now(),
): Promise<void> {
  const now = ctx.clock.now().getTime();
  const times = [...new Set([at].flat().map((time) => Math.max(time.getTime(), now)))];
  if (times.length === 0) return;
  await sql`
    insert into wake_ups (signal, due_at)
    select ${signal}, unnest(${times.map((time) => new Date(time))}::timestamptz[])
  `.execute(ctx.db);
  if (times.includes(now)) afterCommit(ctx, () => ctx.bus.publish(WORK_IS_DUE, null));
}

/** A `repeat` for the same wall-clock time each day, in each of the time zones. */
export function dailyAt(time: string, ...timeZones: string[]): (after: Date) => Date {
  return (after) => {
    const candidates = timeZones.flatMap((timeZone) =>
      [0, 1].map((ahead) =>
        instantOf(addDays(dayIn(after, timeZone), ahead), timeZone, time).getTime(),
      ),
    );
    return new Date(Math.min(...candidates.filter((candidate) => candidate > after.getTime())));
  };
}
