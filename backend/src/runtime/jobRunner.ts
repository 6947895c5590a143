import { Mutex } from 'async-mutex';
import { sql } from 'kysely';
import { isAnyOf, rowsAs } from '../db/queries';
import { inTransaction, lockName, type Ctx } from './context';
import { WORK_IS_DUE, type Job } from './jobs';

const POLL_MS = 1000;
const RETRY_MS = 60_000;

export interface JobTurn {
  /** Runs jobs until none is due, and returns when the next is. Throws the first failure, after running the rest. */
  runDue(options?: { skipWhatCanWait: boolean }): Promise<Date | null>;
}

export interface JobRunner {
  /** Waits until no process is running jobs, and keeps them from it while the work lasts. */
  takeTurn<Result>(work: (turn: JobTurn) => Promise<Result>): Promise<Result>;
  /** Resolves once all that is due has been done. */
  settle(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

/** Jobs that are due together run in the order given. */
export function createJobRunner(ctx: Ctx, jobs: Job[]): JobRunner {
  const mutex = new Mutex();
  const namesThatCanWait = jobs.filter((job) => job.canWait).map((job) => job.name);
  let stopListening: (() => void) | undefined;
  let isScheduled = false;

  async function scheduleRepeats(repeating: Job[], existing: 'keep' | 'replace'): Promise<void> {
    const now = ctx.clock.now();
    const rows = repeating.flatMap((job) =>
      job.repeat ? { signal: job.name, dueAt: job.repeat(now) } : [],
    );
    if (rows.length === 0) return;
    await sql`
      insert into wake_ups (signal, due_at, repeats)
      select signal, due_at, true from ${rowsAs('r', rows, { signal: 'text', dueAt: 'timestamptz' })}
      on conflict (signal) where repeats
      do ${sql.raw(existing === 'keep' ? 'nothing' : 'update set due_at = excluded.due_at')}
    `.execute(ctx.db);
  }

  /** The wake-ups that are due, and the next one after them. */
  async function readWakeUps(now: Date, skipped: string[]) {
    const { rows } = await sql<{ id: number; signal: string; dueAt: string; repeats: boolean }>`
      select * from wake_ups where due_at <= ${now} and signal <> all(${skipped})
      union all
      (select * from wake_ups where due_at > ${now} and signal <> all(${skipped}) order by due_at limit 1)
    `.execute(ctx.db);
    const next = rows.find((row) => row.dueAt > now.toISOString());
    return { due: rows.filter((row) => row !== next), next: next ? new Date(next.dueAt) : null };
  }

  const runDue: JobTurn['runDue'] = async ({ skipWhatCanWait } = { skipWhatCanWait: false }) => {
    if (!isScheduled) await scheduleRepeats(jobs, 'keep');
    isScheduled = true;
    const failures: unknown[] = [];
    for (;;) {
      const now = ctx.clock.now();
      const { due, next } = await readWakeUps(now, skipWhatCanWait ? namesThatCanWait : []);
      if (due.length === 0) {
        if (failures.length > 0) throw failures[0];
        return next;
      }
      const signals = new Set(due.map((row) => row.signal));
      const woken = jobs.filter((job) =>
        [job.name, ...(job.on ?? [])].some((signal) => signals.has(signal)),
      );
      const postponed: { signal: string; dueAt: Date }[] = [];
      for (const job of woken) {
        if (skipWhatCanWait && job.canWait) {
          postponed.push({ signal: job.name, dueAt: now });
          continue;
        }
        await job.run(ctx).catch((err: unknown) => {
          ctx.log.error({ err, job: job.name }, 'A job failed and will be tried again');
          failures.push(err);
          postponed.push({
            signal: job.name,
            dueAt: new Date(ctx.clock.now().getTime() + RETRY_MS),
          });
        });
      }
      const repeated = woken.filter(
        (job) => job.repeat && due.some((row) => row.repeats && row.signal === job.name),
      );
      const finished = due.filter(
        (row) => !row.repeats || !repeated.some((job) => job.name === row.signal),
      );
      await scheduleRepeats(repeated, 'replace');
      await sql`
        with finished as (delete from wake_ups where ${isAnyOf(
          'id',
          finished.map((row) => row.id),
        )})
        insert into wake_ups (signal, due_at)
        select signal, due_at from ${rowsAs('p', postponed, { signal: 'text', dueAt: 'timestamptz' })}
        where p.due_at > ${now} or not exists (select from wake_ups w where w.signal = p.signal and w.due_at <= p.due_at)
      `.execute(ctx.db);
    }
  };

  const takeTurn: JobRunner['takeTurn'] = (work) =>
    mutex.runExclusive(() => {
      if (!ctx.config.DATABASE_URL) return work({ runDue });
      // This transaction only carries the lock; the jobs commit on other connections.
      return inTransaction(ctx, async (holder) => {
        await lockName(holder, 'jobs');
        return work({ runDue });
      });
    });

  const settle = async () => void (await takeTurn((turn) => turn.runDue()));

  let isWaiting = false;
  function runSoon(): void {
    if (isWaiting) return;
    isWaiting = true;
    takeTurn((turn) => {
      isWaiting = false;
      return turn.runDue();
    }).catch((err: unknown) => {
      isWaiting = false;
      ctx.log.warn({ err }, 'Not every job could run');
    });
  }

  return {
    takeTurn,
    settle,
    start() {
      const timer = setInterval(runSoon, POLL_MS);
      const unsubscribe = ctx.bus.subscribe(WORK_IS_DUE, runSoon);
      stopListening = () => {
        clearInterval(timer);
        unsubscribe();
      };
      runSoon();
    },
    async stop() {
      stopListening?.();
      await mutex.waitForUnlock();
    },
  };
}
