import { randomInt } from 'node:crypto';
import type { Selectable, Updateable } from 'kysely';
import type { User } from '@wealth/domain/api/user';
import {
  inGroupsOfFour,
  RECOVERY_ALPHABET,
  RECOVERY_CODE_LENGTH,
} from '@wealth/domain/identity/credentials';
import { Refusal } from '@wealth/domain/refusal';
import { REGIONS } from '@wealth/domain/regions';
import type { Schema } from '../../db/schema';
import type { Ctx } from '../../runtime/context';

export type Credentials = Selectable<Schema['credentials']>;

const RECOVERY_CODE_COUNT = 8;

export interface NewLogin extends Pick<User, 'email' | 'region'> {
  role?: User['role'];
  passwordHash: string;
  authenticatorSecret: string;
  isDemo?: boolean;
}

/** Undefined if the address is taken. */
export async function createUser(ctx: Ctx, login: NewLogin): Promise<User | undefined> {
  const { email, region, role } = login;
  const user = await ctx.db
    .insertInto('users')
    .values({
      email,
      region,
      role,
      displayCurrency: REGIONS[region].currency,
      createdAt: ctx.clock.now(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (user) await addCredentials(ctx, user.id, login);
  return user;
}

export async function addCredentials(ctx: Ctx, userId: string, login: NewLogin): Promise<void> {
  const { passwordHash, authenticatorSecret, isDemo } = login;
  await ctx.db
    .insertInto('credentials')
    .values({
      userId,
      passwordHash,
      isDemo,
      authenticatorSecret: ctx.vault.encrypt(authenticatorSecret),
    })
    .execute();
}

export function readUser(ctx: Ctx, id: string, { lock = false } = {}): Promise<User> {
  return ctx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow();
}

export function updateUser(
  ctx: Ctx,
  id: string,
  changes: Updateable<Schema['users']>,
): Promise<User> {
  return ctx.db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findLogin(ctx: Ctx, email: string): Promise<Credentials | undefined> {
  return ctx.db
    .selectFrom('credentials')
    .innerJoin('users', 'users.id', 'credentials.userId')
    .selectAll('credentials')
    .where('email', '=', email)
    .executeTakeFirst();
}

export function readCredentials(
  ctx: Ctx,
  userId: string,
  { lock = false } = {},
): Promise<Credentials> {
  return ctx.db
    .selectFrom('credentials')
    .selectAll()
    .where('userId', '=', userId)
    .$if(lock, (query) => query.forUpdate())
    .executeTakeFirstOrThrow(
      () => new Refusal('signed_out', 'Sign in to continue.', { status: 401 }),
    );
}

export async function updateCredentials(
  ctx: Ctx,
  userId: string,
  changes: Updateable<Schema['credentials']>,
): Promise<void> {
  await ctx.db.updateTable('credentials').set(changes).where('userId', '=', userId).execute();
}

export function authenticatorSecretOf(ctx: Ctx, credentials: Credentials): string {
  return ctx.vault.decrypt(credentials.authenticatorSecret).toString();
}

export function recoveryHash(ctx: Ctx, userId: string, code: string): string {
  return ctx.vault.keyedHash(`recovery ${userId} ${code}`);
}

/** Replaces the user's recovery codes. This is the only time that they can be read. */
export async function issueRecoveryCodes(ctx: Ctx, userId: string): Promise<string[]> {
  const symbol = () => RECOVERY_ALPHABET.charAt(randomInt(RECOVERY_ALPHABET.length));
  const codes = Array.from({ length: RECOVERY_CODE_COUNT }, () =>
    Array.from({ length: RECOVERY_CODE_LENGTH }, symbol).join(''),
  );
  const recoveryHashes = codes.map((code) => recoveryHash(ctx, userId, code));
  await updateCredentials(ctx, userId, { recoveryHashes });
  return codes.map((code) => inGroupsOfFour(code, '-'));
}
