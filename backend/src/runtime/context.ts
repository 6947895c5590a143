import { sql, type Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Config } from '../config/config';
import type { Schema } from '../db/schema';
import type { Bus } from './bus';
import type { Vault } from './vault';

/** Business time. One-time codes and sessions use the real time instead. */
export interface Clock {
  now(): Date;
}

/** What every service works with. Inside a transaction, `db` is that transaction. */
export interface Ctx {
  db: Kysely<Schema>;
  clock: Clock;
  config: Config;
  log: Logger;
  vault: Vault;
  bus: Bus;
  commitHooks?: CommitHook[];
}

/** Gets a context outside the transaction that has just committed. */
type CommitHook = (ctx: Ctx) => unknown;

/** Runs the work in the caller's transaction, or in a new one if there is none. */
export async function inTransaction<Result>(
  ctx: Ctx,
  work: (ctx: Ctx) => Promise<Result>,
): Promise<Result> {
  if (ctx.db.isTransaction) return work(ctx);
  const commitHooks: CommitHook[] = [];
  const result = await ctx.db.transaction().execute((db) => work({ ...ctx, db, commitHooks }));
  for (const hook of commitHooks) await runHook(ctx, hook);
  return result;
}

/** The work is committed by now, so a failure here must not look like a failure of the work. */
async function runHook(ctx: Ctx, hook: CommitHook): Promise<void> {
  try {
    await hook(ctx);
  } catch (err) {
    ctx.log.error({ err }, 'A step after a commit failed');
  }
}

/** Runs once the current transaction commits and before it returns, or at once outside one. */
export function afterCommit(ctx: Ctx, hook: CommitHook): void {
  if (ctx.commitHooks) ctx.commitHooks.push(hook);
  else void runHook(ctx, hook);
}

/** Waits for a named lock that every process shares, and keeps it until the transaction ends. */
export async function lockName(ctx: Ctx, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(ctx.db);
}
