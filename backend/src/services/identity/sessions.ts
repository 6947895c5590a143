import type { IncomingMessage } from 'node:http';
import type { User } from '@wealth/domain/api/user';
import { DAY_MS } from '@wealth/domain/days';
import type { Ctx } from '../../runtime/context';
import { randomToken, sha256 } from '../../runtime/vault';
import { consoleToken } from './consoleCookie';

export interface Session {
  user: User;
  sessionId: string;
  deviceId: string | null;
  channel: 'app' | 'console';
}

const MINUTE_MS = 60_000;
const LIFETIMES = {
  investor: { idleMs: 7 * DAY_MS, absoluteMs: 30 * DAY_MS },
  staff: { idleMs: 30 * MINUTE_MS, absoluteMs: DAY_MS / 2 },
};
/** Use is recorded this seldom, so that nearly every request only reads. */
const TOUCH_EVERY_MS = 5 * MINUTE_MS;

function seenNow({ role }: User, createdAt: Date | string): { lastSeenAt: Date; expiresAt: Date } {
  const { idleMs, absoluteMs } = LIFETIMES[role];
  const expiry = Math.min(Date.now() + idleMs, new Date(createdAt).getTime() + absoluteMs);
  return { lastSeenAt: new Date(), expiresAt: new Date(expiry) };
}

/** Gives the token, of which only a hash is kept. A session without a device is the console's. */
export async function startSession(ctx: Ctx, user: User, deviceId: string | null): Promise<string> {
  const [token, createdAt] = [randomToken(), new Date()];
  await ctx.db
    .insertInto('sessions')
    .values({
      userId: user.id,
      deviceId,
      channel: deviceId ? 'app' : 'console',
      tokenHash: sha256(token),
      createdAt,
      ...seenNow(user, createdAt),
    })
    .execute();
  return token;
}

export function bearerToken(request: IncomingMessage): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export async function sessionOfToken(
  ctx: Ctx,
  token: string,
  channel: Session['channel'] = 'app',
): Promise<Session | null> {
  const row = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select([
      'sessions.id as sessionId',
      'sessions.createdAt as startedAt',
      'deviceId',
      'lastSeenAt',
    ])
    .where('tokenHash', '=', sha256(token))
    .where('channel', '=', channel)
    .where('expiresAt', '>', new Date().toISOString())
    .executeTakeFirst();
  if (!row) return null;

  const { sessionId, startedAt, deviceId, lastSeenAt, ...user } = row;
  if (Date.now() - Date.parse(lastSeenAt) > TOUCH_EVERY_MS) {
    await ctx.db
      .updateTable('sessions')
      .set(seenNow(user, startedAt))
      .where('id', '=', sessionId)
      .execute();
  }
  return { user, sessionId, deviceId, channel };
}

export async function findSession(ctx: Ctx, request: IncomingMessage): Promise<Session | null> {
  const bearer = bearerToken(request);
  if (bearer) return sessionOfToken(ctx, bearer);
  const cookie = consoleToken(ctx.config, request);
  return cookie ? sessionOfToken(ctx, cookie, 'console') : null;
}

/** False if the user has no such session. */
export async function endSession(ctx: Ctx, userId: string, id: string): Promise<boolean> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('sessions')
    .where((is) => is.and({ id, userId }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Ends every session and forgets every device, but for the one to keep. */
export async function signOutEverywhere(ctx: Ctx, userId: string, keep?: Session): Promise<void> {
  await ctx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keep?.sessionId ?? null)
    .execute();
  await ctx.db
    .deleteFrom('devices')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keep?.deviceId ?? null)
    .execute();
}
