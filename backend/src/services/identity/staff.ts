import type { ReplyOf } from '@wealth/domain/api';
import type { PageQuery } from '@wealth/domain/api/fields';
import type { User } from '@wealth/domain/api/user';
import { notFound, Refusal } from '@wealth/domain/refusal';
import { contains, readPage } from '../../db/queries';
import { inTransaction, type Ctx } from '../../runtime/context';
import { randomToken } from '../../runtime/vault';
import { dropChallenges } from './challenges';
import {
  addCredentials,
  createUser,
  findLogin,
  issueRecoveryCodes,
  updateUser,
} from './credentials';
import { hashPassword } from './passwords';
import { signOutEverywhere } from './sessions';
import { newAuthenticatorSecret, otpauthUriFor } from './totp';

interface StaffLogin {
  user: User;
  password: string;
  otpauthUri: string;
  recoveryCodes: string[];
}

function findStaff(ctx: Ctx, email: string): Promise<User | undefined> {
  return ctx.db
    .selectFrom('users')
    .selectAll()
    .where((is) => is.and({ email, role: 'staff' }))
    .executeTakeFirst();
}

/** Someone who was removed gets their old record back, so that the audit log stays theirs. */
export async function addStaff(
  ctx: Ctx,
  details: Pick<User, 'email' | 'region'> & { password?: string; isDemo?: boolean },
): Promise<StaffLogin> {
  const { email, region, password = randomToken().slice(0, 20) } = details;
  const authenticatorSecret = newAuthenticatorSecret();
  const passwordHash = await hashPassword(password);
  const login = { ...details, role: 'staff', passwordHash, authenticatorSecret } as const;

  return inTransaction(ctx, async (ctx) => {
    const former = (await findLogin(ctx, email)) ? undefined : await findStaff(ctx, email);
    if (former) await addCredentials(ctx, former.id, login);
    const user = await (former ? updateUser(ctx, former.id, { region }) : createUser(ctx, login));
    if (!user) throw new Refusal('email_taken', `${email} already has an account.`);
    const recoveryCodes = await issueRecoveryCodes(ctx, user.id);
    return { user, password, otpauthUri: otpauthUriFor(email, authenticatorSecret), recoveryCodes };
  });
}

export function listStaff(ctx: Ctx): Promise<(User & { isDemo: boolean })[]> {
  return ctx.db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .selectAll('users')
    .select('isDemo')
    .where('role', '=', 'staff')
    .orderBy('email')
    .execute();
}

/** Takes away every way in. The user's row stays, since other records point to it. */
export async function revokeLogin(ctx: Ctx, userId: string): Promise<void> {
  await ctx.db.deleteFrom('credentials').where('userId', '=', userId).execute();
  await dropChallenges(ctx, userId);
  await signOutEverywhere(ctx, userId);
}

export function removeStaff(ctx: Ctx, email: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const member = (await findLogin(ctx, email)) && (await findStaff(ctx, email));
    if (!member) throw notFound(`The staff member ${email}`);
    await revokeLogin(ctx, member.id);
  });
}

export function listAuditLog(
  ctx: Ctx,
  { search = '', ...page }: PageQuery & { search?: string },
): Promise<ReplyOf<'listAuditLog'>> {
  const entries = ctx.db
    .selectFrom('auditLog')
    .innerJoin('users', 'users.id', 'auditLog.staffId')
    .select(['seq', 'email as staffEmail', 'action', 'subject', 'at'])
    .where((is) => is.or(['email', 'action', 'subject'].map((column) => contains(column, search))));
  return readPage(entries, page);
}
