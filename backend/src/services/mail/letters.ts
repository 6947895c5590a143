import { BRAND } from '@wealth/domain/brand';
import type { Day } from '@wealth/domain/days';
import { formatDay } from '@wealth/domain/format';
import type { Letter } from './mail';

const IF_NOT_YOU =
  'If this was not you, choose "Forgot password" in the app now, then write to us from Profile, Support.';

function letter(subject: string, ...paragraphs: string[]): Letter {
  return { subject, text: [...paragraphs, BRAND.name].join('\n\n') };
}

export const letters = {
  resetLink: (link: string, minutes: number) =>
    letter(
      'Reset your password',
      `Open this link within ${minutes} minutes, with your authenticator or a recovery code at hand:`,
      link,
      'If you did not ask for it, ignore this mail. Nothing has changed.',
    ),
  alreadyRegistered: () =>
    letter(
      'You already have an account',
      'Someone tried to sign up with this address. Nothing has changed.',
      'If it was you, sign in instead, or choose "Forgot password".',
    ),
  newDevice: (name: string) =>
    letter('A new device signed in', `Your account was opened on "${name}".`, IF_NOT_YOU),
  locked: (minutes: number) =>
    letter(
      'Your account was locked',
      `Too many wrong codes were entered, so sign-in is locked for ${minutes} minutes.`,
      IF_NOT_YOU,
    ),
  mustReset: () =>
    letter(
      'Reset your password to sign in again',
      'Wrong codes locked your account three times in a row, so someone else may know your password. We signed you out everywhere.',
      'Choose "Forgot password" in the app to set a new one.',
    ),
  recoveryCodeUsed: (left: number) =>
    letter('A recovery code was used', `Unused recovery codes: ${left}.`, IF_NOT_YOU),
  changed: (what: string) =>
    letter(`We changed your ${what}`, `We changed your ${what} as you asked.`, IF_NOT_YOU),
  identityApproved: () =>
    letter('Your identity is verified', 'You can now make your first deposit in the app.'),
  identityRejected: () =>
    letter(
      'We could not verify your identity',
      'Open the app to see why and to send your details again.',
    ),
  supportAnswered: () =>
    letter('Support has answered', 'Read the answer in the app, under Profile, Support.'),
  deletionRequested: (purgeOn: Day) =>
    letter(
      'Your data will be deleted',
      `We must keep your records until ${formatDay(purgeOn)}, and will erase your personal data then.`,
      'To keep your account, sign in and cancel the request under Profile.',
    ),
};
