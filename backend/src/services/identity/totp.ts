import { BRAND } from '@wealth/domain/brand';
import { Secret, TOTP } from 'otpauth';

const STEP_MS = 30_000;

export function newAuthenticatorSecret(): string {
  return new Secret({ size: 20 }).base32;
}

export function otpauthUriFor(email: string, secret: string): string {
  return new TOTP({ issuer: BRAND.shortName, label: email, secret }).toString();
}

/** The 30-second steps whose codes pass now: one either side allows for a phone's clock. */
export function acceptedSteps(): number[] {
  const current = Math.floor(Date.now() / STEP_MS);
  return [current, current + 1, current - 1];
}

export function codeAtStep(secret: string, step: number): string {
  return new TOTP({ secret }).generate({ timestamp: step * STEP_MS });
}

/** The step that a code belongs to, or undefined for a wrong code. */
export function stepOfCode(
  secret: string,
  code: string,
  steps = acceptedSteps(),
): number | undefined {
  const totp = new TOTP({ secret });
  return steps.find(
    (step) => totp.validate({ token: code, timestamp: step * STEP_MS, window: 0 }) !== null,
  );
}
