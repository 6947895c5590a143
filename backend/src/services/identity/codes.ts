import { isRecoveryCode } from '@wealth/domain/identity/credentials';
import { Refusal } from '@wealth/domain/refusal';
import type { Ctx } from '../../runtime/context';
import { RecordedRefusal } from '../../runtime/recordedRefusal';
import { letters } from '../mail/letters';
import { queueMail } from '../mail/mail';
import {
  authenticatorSecretOf,
  readCredentials,
  recoveryHash,
  updateCredentials,
  type Credentials,
} from './credentials';
import { minutesUntil } from './rateLimits';
import { signOutEverywhere } from './sessions';
import { acceptedSteps, codeAtStep, stepOfCode } from './totp';

const WRONG_CODES_TO_LOCK = 5;
const LOCK_MINUTES = 15;
const LOCKS_TO_FORCE_RESET = 3;
const SPENT_STEPS_KEPT = 6;

export const CLEAN_RECORD = { wrongCodes: 0, lockStreak: 0, lockedUntil: null };

export function refuseWhileLocked({ lockedUntil }: Pick<Credentials, 'lockedUntil'>): void {
  if (!lockedUntil || Date.parse(lockedUntil) <= Date.now()) return;
  const message = `Too many wrong codes. Try again in ${minutesUntil(lockedUntil)}.`;
  throw new RecordedRefusal('locked', message, { status: 429 });
}

async function countWrongCode(ctx: Ctx, credentials: Credentials, field: string): Promise<never> {
  const { userId } = credentials;
  const wrongCodes = credentials.wrongCodes + 1;
  const left = WRONG_CODES_TO_LOCK - wrongCodes;
  ctx.log.info({ userId, locks: left === 0 }, 'A wrong code was entered');
  if (left > 0) {
    await updateCredentials(ctx, userId, { wrongCodes });
    const message = `That code is not right. ${left === 1 ? '1 try' : `${left} tries`} left.`;
    throw new RecordedRefusal('wrong_code', message, { field });
  }

  const lockStreak = credentials.lockStreak + 1;
  const mustReset = credentials.mustReset || lockStreak >= LOCKS_TO_FORCE_RESET;
  const lockedUntil = new Date(Date.now() + LOCK_MINUTES * 60_000);
  await updateCredentials(ctx, userId, { wrongCodes: 0, lockStreak, lockedUntil, mustReset });
  if (mustReset) await signOutEverywhere(ctx, userId);
  await queueMail(ctx, userId, mustReset ? letters.mustReset() : letters.locked(LOCK_MINUTES));
  const message = `Too many wrong codes. Sign-in is locked for ${LOCK_MINUTES} minutes.`;
  throw new RecordedRefusal('locked', message, { field });
}

/**
 * Uses up a one-time code or a recovery code. Call it in a transaction that a `RecordedRefusal`
 * commits: the row lock makes a code work once, and the commit makes a wrong one count.
 */
export async function spendCode(
  ctx: Ctx,
  userId: string,
  code: string,
  field = 'code',
): Promise<Credentials> {
  const credentials = await readCredentials(ctx, userId, { lock: true });
  refuseWhileLocked(credentials);

  if (isRecoveryCode(code)) {
    const given = recoveryHash(ctx, userId, code);
    if (!credentials.recoveryHashes.includes(given)) return countWrongCode(ctx, credentials, field);
    const recoveryHashes = credentials.recoveryHashes.filter((hash) => hash !== given);
    await updateCredentials(ctx, userId, { ...CLEAN_RECORD, recoveryHashes });
    await queueMail(ctx, userId, letters.recoveryCodeUsed(recoveryHashes.length));
    return credentials;
  }

  const secret = authenticatorSecretOf(ctx, credentials);
  // A spent code is known for a while after it expires, so that a late repeat is never "wrong".
  if (stepOfCode(secret, code, credentials.spentSteps) !== undefined) {
    throw new RecordedRefusal('code_spent', 'That code was just used. Wait for the next code.', {
      field,
    });
  }
  const step = stepOfCode(secret, code);
  if (step === undefined) return countWrongCode(ctx, credentials, field);
  const spentSteps = [...credentials.spentSteps, step].slice(-SPENT_STEPS_KEPT);
  await updateCredentials(ctx, userId, { ...CLEAN_RECORD, spentSteps });
  return credentials;
}

/** Checks the first code of a new authenticator. The caller holds its key, so a miss counts for nothing. */
export function stepOfFirstCode(secret: string, code: string): number {
  const step = stepOfCode(secret, code);
  if (step !== undefined) return step;
  const message = 'That code is not right. Use the newest entry in your authenticator.';
  throw new Refusal('wrong_code', message, { field: 'code' });
}

/** A demo login exists only in a sandbox and has nobody's phone behind it, so its codes are shown. */
export function demoCodeOf(ctx: Ctx, credentials: Credentials): string | undefined {
  if (!credentials.isDemo) return undefined;
  const step = acceptedSteps().find((step) => !credentials.spentSteps.includes(step));
  return step === undefined ? undefined : codeAtStep(authenticatorSecretOf(ctx, credentials), step);
}
