import { ipKeyGenerator } from 'express-rate-limit';
import { sql } from 'kysely';
import { Refusal } from '@wealth/domain/refusal';
import type { Ctx } from '../../runtime/context';

const LIMITS = {
  /** Any call that needs no sign-in. */
  address: { attempts: 200, minutes: 15 },
  passwordFromAddress: { attempts: 10, minutes: 15 },
  password: { attempts: 50, minutes: 60 },
  mail: { attempts: 3, minutes: 15 },
  identityCheck: { attempts: 20, minutes: 60 },
  support: { attempts: 20, minutes: 60 },
} as const;
type Limit = keyof typeof LIMITS;

function keyOf(ctx: Ctx, limit: Limit, subject: string): string {
  return ctx.vault.keyedHash(`${limit} ${subject}`);
}

export function minutesUntil(instant: string): string {
  const minutes = Math.max(1, Math.ceil((Date.parse(instant) - Date.now()) / 60_000));
  return minutes === 1 ? '1 minute' : `${minutes} minutes`;
}

/** Counts an attempt in the database, which all processes share. Gives the refusal once over. */
export async function countAttempt(
  ctx: Ctx,
  limit: Limit,
  subject: string,
): Promise<Refusal | null> {
  const { attempts, minutes } = LIMITS[limit];
  const resetsAt = new Date(Date.now() + minutes * 60_000);
  const isOver = sql`rate_limits.resets_at <= ${new Date()}`;
  const counted = await ctx.db
    .insertInto('rateLimits')
    .values({ key: keyOf(ctx, limit, subject), attempts: 1, resetsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attempts: sql`case when ${isOver} then 1 else rate_limits.attempts + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (counted.attempts <= attempts) return null;
  const message = `Too many attempts. Try again in ${minutesUntil(counted.resetsAt)}.`;
  return new Refusal('too_many_attempts', message, { status: 429 });
}

export async function limitAttempts(ctx: Ctx, limit: Limit, subject: string): Promise<void> {
  const refusal = await countAttempt(ctx, limit, subject);
  if (refusal) throw refusal;
}

/** Takes back an attempt that turned out to be right. */
export async function refundAttempt(ctx: Ctx, limit: Limit, subject: string): Promise<void> {
  await ctx.db
    .updateTable('rateLimits')
    .set({ attempts: sql`greatest(attempts - 1, 0)` })
    .where('key', '=', keyOf(ctx, limit, subject))
    .execute();
}

/** Limits the caller's network, and gives its key. A sandbox's own machine may make any number of users. */
export async function limitAddress(ctx: Ctx, { ip = '' }: { ip?: string }): Promise<string> {
  const isLoopback = /^(::1$|(::ffff:)?127\.)/.test(ip);
  const address = ipKeyGenerator(ip.replace(/^::ffff:(?=\d+\.)/, ''));
  if (!isLoopback || ctx.config.MODE === 'live') await limitAttempts(ctx, 'address', address);
  return address;
}
