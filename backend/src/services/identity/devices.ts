import type { ReplyOf } from '@wealth/domain/api';
import type { User } from '@wealth/domain/api/user';
import { notFound } from '@wealth/domain/refusal';
import type { Ctx } from '../../runtime/context';
import { randomToken, sha256 } from '../../runtime/vault';
import { readCredentials } from './credentials';
import { startSession, type Session } from './sessions';

const MAX_NAME_LENGTH = 60;

export function deviceLabel(name: string | undefined): string {
  return (
    [...(name ?? '').replace(/\s+/g, ' ')].slice(0, MAX_NAME_LENGTH).join('') || 'Unnamed device'
  );
}

/** Remembers a device that has just passed a code, and signs it in. */
export async function admitDevice(
  ctx: Ctx,
  user: User,
  name: string | undefined,
): Promise<{ deviceId: string; deviceToken: string; token: string }> {
  const deviceToken = randomToken();
  const { id } = await ctx.db
    .insertInto('devices')
    .values({
      userId: user.id,
      name: deviceLabel(name),
      tokenHash: sha256(deviceToken),
      createdAt: new Date(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { deviceId: id, deviceToken, token: await startSession(ctx, user, id) };
}

export async function findDevice(
  ctx: Ctx,
  userId: string,
  token: string,
): Promise<string | undefined> {
  const device = await ctx.db
    .selectFrom('devices')
    .select('id')
    .where((is) => is.and({ userId, tokenHash: sha256(token) }))
    .executeTakeFirst();
  return device?.id;
}

/** Its sessions and its approval key go with it. */
export async function removeDevice(ctx: Ctx, userId: string, id: string): Promise<void> {
  await ctx.db
    .deleteFrom('devices')
    .where((is) => is.and({ id, userId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('This device'));
}

async function setApprovalKeyHash(ctx: Ctx, deviceId: string | null, hash: string | null) {
  await ctx.db
    .updateTable('devices')
    .set({ approvalKeyHash: hash })
    .where('id', '=', deviceId)
    .execute();
}

export async function issueApprovalKey(ctx: Ctx, deviceId: string | null): Promise<string> {
  const approvalKey = randomToken();
  await setApprovalKeyHash(ctx, deviceId, sha256(approvalKey));
  return approvalKey;
}

export function revokeApprovalKey(ctx: Ctx, deviceId: string | null): Promise<void> {
  return setApprovalKeyHash(ctx, deviceId, null);
}

export async function readSecurity(ctx: Ctx, session: Session): Promise<ReplyOf<'getSecurity'>> {
  const userId = session.user.id;
  const devices = await ctx.db
    .selectFrom('devices')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
  const sessions = await ctx.db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    .where('expiresAt', '>', new Date().toISOString())
    .orderBy('lastSeenAt', 'desc')
    .execute();
  const names = new Map<string | null, string>(devices.map(({ id, name }) => [id, name]));
  return {
    devices: devices.map((device) => ({
      ...device,
      current: device.id === session.deviceId,
      hasApprovalKey: device.approvalKeyHash !== null,
    })),
    sessions: sessions.map((each) => ({
      ...each,
      current: each.id === session.sessionId,
      deviceName: names.get(each.deviceId) ?? 'Staff console',
    })),
    recoveryCodesLeft: (await readCredentials(ctx, userId)).recoveryHashes.length,
  };
}
