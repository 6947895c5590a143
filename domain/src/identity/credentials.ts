import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 256;

export const emailInput = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .regex(z.regexes.html5Email, 'Enter an email address, like name@example.com.')
  .regex(/@.+\./, 'Enter an email address, like name@example.com.');

/** A password is taken exactly as typed: never trimmed or cut short. */
export const passwordInput = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const newPasswordInput = passwordInput.refine(
  (typed) => [...typed].length >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`,
);

/** No 0, 1, I or O, which are misread on paper. */
export const RECOVERY_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const RECOVERY_CODE_LENGTH = 16;

export function isRecoveryCode(code: string): boolean {
  return code.length === RECOVERY_CODE_LENGTH;
}

/** The authenticator's code, or a recovery code in its place. */
export const codeOrRecoveryCode = z
  .string('Enter the 6-digit code.')
  .transform((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
  .refine(
    (code) => /^\d{6}$/.test(code) || (isRecoveryCode(code) && /^[A-Z\d]+$/.test(code)),
    `Enter the 6-digit code, or a ${RECOVERY_CODE_LENGTH}-character recovery code.`,
  );

/** "ABCD EFGH", for keys that people read and type. */
export function inGroupsOfFour(key: string, separator = ' '): string {
  return key.replace(/(.{4})(?=.)/g, `$1${separator}`);
}

/** The key to type into an authenticator that cannot scan the QR code. */
export function setupKeyOf(otpauthUri: string): string {
  return /[?&]secret=(\w+)/.exec(otpauthUri)?.[1] ?? '';
}
