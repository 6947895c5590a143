import { monthsBetween, type Day } from '../days';
import type { Region } from '../regions';

export const ID_TYPES = ['nric', 'hkid', 'passport', 'licence'] as const;
export type IdType = (typeof ID_TYPES)[number];

export const ID_TYPE_NAMES: Record<IdType, string> = {
  nric: 'NRIC or FIN',
  hkid: 'HKID',
  passport: 'Passport',
  licence: 'Driver licence',
};

/** The documents that each region accepts, the usual one first. */
export const REGION_ID_TYPES: Record<Region, readonly [IdType, ...IdType[]]> = {
  SG: ['nric', 'passport'],
  HK: ['hkid', 'passport'],
  AU: ['licence', 'passport'],
};

export const MAX_ID_PHOTO_BYTES = 15 * 1024 * 1024;

/** One spelling for each number, whatever the case, spacing, brackets or keyboard width. */
export function normaliseIdNumber(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s().-]/g, '')
    .toUpperCase();
}

const NRIC_WEIGHTS = [2, 7, 6, 5, 4, 3, 2];
const NRIC_SERIES: Record<string, { offset: number; letters: string }> = {
  S: { offset: 0, letters: 'JZIHGFEDCBA' },
  T: { offset: 4, letters: 'JZIHGFEDCBA' },
  F: { offset: 0, letters: 'XWUTRQPNMLK' },
  G: { offset: 4, letters: 'XWUTRQPNMLK' },
  M: { offset: 3, letters: 'XWUTRQPNJLK' },
};

function nricChecks(number: string): boolean {
  const series = NRIC_SERIES[number.charAt(0)];
  if (!series) return false;
  const sum = NRIC_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(number[index + 1]),
    series.offset,
  );
  return number.endsWith(series.letters.charAt(sum % 11));
}

function hkidChecks(number: string): boolean {
  const sum = [...number.slice(0, -1).padStart(8)].reduce(
    (total, symbol, index) => total + (9 - index) * (symbol === ' ' ? 36 : parseInt(symbol, 36)),
    0,
  );
  return parseInt(number.slice(-1), 11) === (11 - (sum % 11)) % 11;
}

interface IdRule {
  shape: RegExp;
  shapeMessage: string;
  checks?: (number: string) => boolean;
}

const ID_RULES: Record<IdType, IdRule> = {
  nric: {
    shape: /^[STFGM]\d{7}[A-Z]$/,
    shapeMessage: 'An NRIC or FIN is a letter, 7 digits and a letter, like S1234567D.',
    checks: nricChecks,
  },
  hkid: {
    shape: /^[A-Z]{1,2}\d{6}[\dA]$/,
    shapeMessage: 'An HKID is 1 or 2 letters, 6 digits and a check character, like A123456(3).',
    checks: hkidChecks,
  },
  passport: {
    shape: /^(?=.*\d)[A-Z\d]{5,12}$/,
    shapeMessage: 'A passport number has 5 to 12 letters and digits.',
  },
  licence: {
    shape: /^(?=.*\d)[A-Z\d]{4,10}$/,
    shapeMessage: 'A licence number has 4 to 10 letters and digits.',
  },
};

/** What is wrong with an ID number, or null. */
export function idNumberProblem(idType: IdType, typed: string): string | null {
  const { shape, shapeMessage, checks } = ID_RULES[idType];
  const number = normaliseIdNumber(typed);
  if (!shape.test(number)) return shapeMessage;
  return checks && !checks(number)
    ? 'The last character does not fit the rest. Check the number against your card.'
    : null;
}

const ADULT_YEARS = 18;
const OLDEST_YEARS = 120;

/** What is wrong with a date of birth, or null. */
export function birthDateProblem(dob: Day, today: Day): string | null {
  const years = monthsBetween(dob, today) / 12;
  if (dob > today || years > OLDEST_YEARS) return 'Check the year of your birth.';
  return years < ADULT_YEARS ? `You must be ${ADULT_YEARS} or older to invest.` : null;
}
