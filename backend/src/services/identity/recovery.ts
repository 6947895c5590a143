import type { Calls, ReplyOf } from '@wealth/domain/api';
import type { ParsedInput } from '@wealth/domain/api/call';
import type { User } from '@wealth/domain/api/user';
import { Refusal } from '@wealth/domain/refusal';
import { inTransaction, type Ctx } from '../../runtime/context';
import { inRecordingTransaction } from '../../runtime/recordedRefusal';
import { randomToken } from '../../runtime/vault';
import { letters } from '../mail/letters';
import { queueMail } from '../mail/mail';
import {
  CHALLENGE_MINUTES,
  challengeExpired,
  dropChallenges,
  findChallenge,
  openChallenge,
} from './challenges';
import { spendCode, stepOfFirstCode } from './codes';
import {
  findLogin,
  issueRecoveryCodes,
  readCredentials,
  readUser,
  updateCredentials,
} from './credentials';
import { revokeApprovalKey } from './devices';
import { hashChosenPassword, passwordMatches } from './passwords';
import { countAttempt, limitAttempts, refundAttempt } from './rateLimits';
import { signOutEverywhere, type Session } from './sessions';
import { newAuthenticatorSecret, otpauthUriFor } from './totp';

type Proof = ParsedInput<Calls['renewRecoveryCodes']>['body'];

async function confirmPassword(
  ctx: Ctx,
  user: User,
  password: string,
  field: string,
): Promise<void> {
  await limitAttempts(ctx, 'passwordFromAddress', user.id);
  const { passwordHash } = await readCredentials(ctx, user.id);
  if (!(await passwordMatches(passwordHash, password))) {
    throw new Refusal('wrong_password', 'This password is not right.', { field });
  }
  await refundAttempt(ctx, 'passwordFromAddress', user.id);
}

/** Runs work that needs both factors afresh. */
async function withBothFactors<Result>(
  ctx: Ctx,
  user: User,
  { password, code }: Proof,
  work: (ctx: Ctx) => Promise<Result>,
): Promise<Result> {
  await confirmPassword(ctx, user, password, 'password');
  return inRecordingTransaction(ctx, async (ctx) => {
    await spendCode(ctx, user.id, code);
    return work(ctx);
  });
}

async function afterChange(ctx: Ctx, userId: string, what: string, keep?: Session): Promise<void> {
  await dropChallenges(ctx, userId);
  await signOutEverywhere(ctx, userId, keep);
  await queueMail(ctx, userId, letters.changed(what));
}

export async function changePassword(
  ctx: Ctx,
  session: Session,
  { currentPassword, password }: ParsedInput<Calls['changePassword']>['body'],
): Promise<void> {
  const { user } = session;
  await confirmPassword(ctx, user, currentPassword, 'currentPassword');
  const passwordHash = await hashChosenPassword(password, user.email);
  await inTransaction(ctx, async (ctx) => {
    await updateCredentials(ctx, user.id, { passwordHash });
    await afterChange(ctx, user.id, 'password', session);
  });
}

/** Says nothing of whether the address has an account. */
export function mailResetLink(ctx: Ctx, email: string, appUrl: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const isFlooded = await countAttempt(ctx, 'mail', `reset ${email}`);
    const login = await findLogin(ctx, email);
    if (!login || isFlooded) return;
    const token = await openChallenge(ctx, login.userId, { purpose: 'reset' }, randomToken());
    const link = new URL(`/reset-password?token=${token}`, appUrl).href;
    await queueMail(ctx, login.userId, letters.resetLink(link, CHALLENGE_MINUTES.reset));
  });
}

export function resetPassword(
  ctx: Ctx,
  { token, password, code }: ParsedInput<Calls['resetPassword']>['body'],
): Promise<void> {
  return inRecordingTransaction(ctx, async (ctx) => {
    const userId = (await findChallenge(ctx, token, 'reset'))?.userId;
    if (!userId) {
      throw new Refusal('link_expired', 'This link has expired or was used. Ask for a new one.');
    }
    const passwordHash = await hashChosenPassword(password, (await readUser(ctx, userId)).email);
    const before = await spendCode(ctx, userId, code);
    if (before.mustReset && (await passwordMatches(before.passwordHash, password))) {
      const message = 'Someone else may know that password. Choose a new one.';
      throw new Refusal('same_password', message, { field: 'password' });
    }
    await updateCredentials(ctx, userId, { passwordHash, mustReset: false });
    await afterChange(ctx, userId, 'password');
  });
}

export function renewRecoveryCodes(ctx: Ctx, user: User, proof: Proof): Promise<string[]> {
  return withBothFactors(ctx, user, proof, async (ctx) => {
    await queueMail(ctx, user.id, letters.changed('recovery codes'));
    return issueRecoveryCodes(ctx, user.id);
  });
}

export function startAuthenticatorChange(
  ctx: Ctx,
  user: User,
  proof: Proof,
): Promise<ReplyOf<'startAuthenticatorChange'>> {
  const authenticatorSecret = newAuthenticatorSecret();
  return withBothFactors(ctx, user, proof, async (ctx) => ({
    challengeId: await openChallenge(ctx, user.id, {
      purpose: 'authenticator',
      authenticatorSecret,
    }),
    otpauthUri: otpauthUriFor(user.email, authenticatorSecret),
  }));
}

/** Gives the new recovery codes. All that the old authenticator let in is shut out. */
export function confirmAuthenticatorChange(
  ctx: Ctx,
  session: Session,
  { challengeId, code }: ParsedInput<Calls['confirmAuthenticatorChange']>['body'],
): Promise<string[]> {
  const userId = session.user.id;
  return inTransaction(ctx, async (ctx) => {
    const challenge = await findChallenge(ctx, challengeId, 'authenticator');
    if (challenge?.userId !== userId) throw challengeExpired();
    await updateCredentials(ctx, userId, {
      authenticatorSecret: ctx.vault.encrypt(challenge.authenticatorSecret),
      spentSteps: [stepOfFirstCode(challenge.authenticatorSecret, code)],
    });
    await revokeApprovalKey(ctx, session.deviceId);
    await afterChange(ctx, userId, 'authenticator', session);
    return issueRecoveryCodes(ctx, userId);
  });
}
