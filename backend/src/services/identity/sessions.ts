import type { IncomingMessage } from 'node:http';
import type { User } from '@wealth/domain/api/user';
import type { Ctx } from '../../runtime/context';
import { sha256 } from '../../runtime/vault';

export interface Session {
  user: User;
  sessionId: string;
  channel: 'app' | 'console';
}

export function bearerToken(request: IncomingMessage): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export async function findSession(ctx: Ctx, request: IncomingMessage): Promise<Session | null> {
  const token = bearerToken(request);
  if (!token) return null;
  const row = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['sessions.id as sessionId', 'sessions.channel'])
    .where('tokenHash', '=', sha256(token))
    .executeTakeFirst();
  if (!row) return null;
  const { sessionId, channel, ...user } = row;
  return { user, sessionId, channel };
}
