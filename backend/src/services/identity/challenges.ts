import { randomUUID } from 'node:crypto';
import { Refusal } from '@wealth/domain/refusal';
import type { Region } from '@wealth/domain/regions';
import type { Ctx } from '../../runtime/context';
import { sha256 } from '../../runtime/vault';

/** A step that was started with a password or a mailed link, and that a code completes. */
export type Challenge =
  | { purpose: 'signIn'; deviceName?: string }
  | { purpose: 'console' }
  | { purpose: 'reset' }
  | { purpose: 'authenticator'; authenticatorSecret: string }
  | {
      purpose: 'signUp';
      email: string;
      region: Region;
      passwordHash: string;
      authenticatorSecret: string;
      deviceName?: string;
    };
type Purpose = Challenge['purpose'];

export const CHALLENGE_MINUTES: Record<Purpose, number> = {
  signIn: 20,
  console: 20,
  reset: 10,
  authenticator: 20,
  signUp: 60,
};

export function challengeExpired(): Refusal {
  return new Refusal('challenge_expired', 'This step has expired. Go back and start again.');
}

/** Gives the challenge's id. That is a secret, so only its hash is kept. */
export async function openChallenge(
  ctx: Ctx,
  userId: string | null,
  challenge: Challenge,
  id: string = randomUUID(),
): Promise<string> {
  await ctx.db
    .insertInto('challenges')
    .values({
      idHash: sha256(id),
      userId,
      details: ctx.vault.encrypt(JSON.stringify(challenge)),
      expiresAt: new Date(Date.now() + CHALLENGE_MINUTES[challenge.purpose] * 60_000),
    })
    .execute();
  return id;
}

export type OpenChallenge<Kind extends Purpose> = Extract<Challenge, { purpose: Kind }> & {
  userId: string | null;
  isAnswered: boolean;
};

/** Locks the challenge, if it is alive and of one of the purposes. */
export async function findChallenge<Kind extends Purpose>(
  ctx: Ctx,
  id: string,
  ...purposes: Kind[]
): Promise<OpenChallenge<Kind> | undefined> {
  // A change of password locks the credentials and then the challenges, so the order is the same here.
  await ctx.db
    .selectFrom('credentials')
    .innerJoin('challenges', 'challenges.userId', 'credentials.userId')
    .select('credentials.userId')
    .where('idHash', '=', sha256(id))
    .forUpdate('credentials')
    .execute();
  const row = await ctx.db
    .selectFrom('challenges')
    .select(['userId', 'isAnswered', 'details'])
    .where('idHash', '=', sha256(id))
    .where('expiresAt', '>', new Date().toISOString())
    .forUpdate()
    .executeTakeFirst();
  if (!row) return undefined;
  const details = JSON.parse(ctx.vault.decrypt(row.details).toString()) as OpenChallenge<Kind>;
  if (!purposes.some((purpose) => purpose === details.purpose)) return undefined;
  return { ...details, userId: row.userId, isAnswered: row.isAnswered };
}

export async function markAnswered(ctx: Ctx, id: string, userId: string): Promise<void> {
  await ctx.db
    .updateTable('challenges')
    .set({ isAnswered: true, userId })
    .where('idHash', '=', sha256(id))
    .execute();
}

/** What was started with an old password or authenticator must not finish under a new one. */
export async function dropChallenges(ctx: Ctx, userId: string): Promise<void> {
  await ctx.db.deleteFrom('challenges').where('userId', '=', userId).execute();
}
