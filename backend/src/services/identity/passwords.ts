import { hash, verify } from '@node-rs/argon2';
import { BRAND } from '@wealth/domain/brand';
import { Refusal } from '@wealth/domain/refusal';
import { randomToken } from '../../runtime/vault';

/** OWASP's figures for Argon2id. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const MIN_DISTINCT_CHARACTERS = 5;
/** A few digits after one of this many commonest passwords do not save it. */
const WEAK_EVEN_WITH_DIGITS = 1000;

let commonRanks: Promise<Map<string, number>> | undefined;
let decoyHash: Promise<string> | undefined;

async function isGuessable(password: string, email: string): Promise<boolean> {
  commonRanks ??= import('@zxcvbn-ts/language-common').then(
    ({ dictionary }) => new Map(dictionary.passwords.map((common, rank) => [common, rank])),
  );
  const ranks = await commonRanks;
  const plain = password.toLowerCase().replace(/\s/g, '');
  const stem = plain.replace(/[^a-z]{1,6}$/, '');
  const ownWords = [email, email.split('@')[0], BRAND.name.toLowerCase().replace(/\s/g, '')];
  return (
    new Set(plain).size < MIN_DISTINCT_CHARACTERS ||
    ranks.has(plain) ||
    (ranks.get(stem) ?? Infinity) < WEAK_EVEN_WITH_DIGITS ||
    [plain, stem].some((guess) => ownWords.includes(guess))
  );
}

// Keyboards differ in how they encode the same accented letter.
const canonical = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(canonical(password), COST);
}

/** Hashes a password that a person chose, unless it is one that attackers try first. */
export async function hashChosenPassword(password: string, email: string): Promise<string> {
  if (await isGuessable(password, email)) {
    const message = 'This password is easy to guess. Try a few unrelated words.';
    throw new Refusal('weak_password', message, { field: 'password' });
  }
  return hashPassword(password);
}

/** Takes as long without a hash as with one, so that timing does not show who has an account. */
export async function passwordMatches(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  decoyHash ??= hashPassword(randomToken());
  const decoy = await decoyHash;
  return verify(passwordHash ?? decoy, canonical(password));
}
