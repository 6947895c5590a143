import { z } from 'zod';
import { Refusal } from '../refusal';
import type { Region } from '../regions';

export const MAX_BANK_ACCOUNTS = 3;
export const VERIFICATION_AMOUNT = '0.01';
export const VERIFICATION_TRIES = 5;

interface BankFormat {
  codeDigits: number;
  codeMessage: string;
  numberDigits: { min: number; max: number };
  /** Well-known banks by code. Any other code of the right shape is accepted too. */
  banks: Record<string, string>;
}

export const BANK_FORMATS: Record<Region, BankFormat> = {
  SG: {
    codeDigits: 4,
    codeMessage: 'Enter the 4-digit bank code, like 7171.',
    numberDigits: { min: 7, max: 17 },
    banks: {
      '7171': 'DBS/POSB',
      '7339': 'OCBC',
      '7375': 'UOB',
      '7232': 'HSBC (7232)',
      '9548': 'HSBC (9548)',
      '9496': 'Standard Chartered',
    },
  },
  HK: {
    codeDigits: 3,
    codeMessage: 'Enter the 3-digit bank code, like 004.',
    numberDigits: { min: 8, max: 14 },
    banks: {
      '003': 'Standard Chartered',
      '004': 'HSBC',
      '012': 'Bank of China',
      '016': 'DBS',
      '024': 'Hang Seng',
    },
  },
  AU: {
    codeDigits: 6,
    codeMessage: 'Enter the 6-digit BSB, like 062-000.',
    numberDigits: { min: 4, max: 9 },
    banks: {},
  },
};

/** Digits as people copy them from a bank, with spaces or dashes. Leading zeros are kept. */
function digitsInput(min: number, max: number, message: string) {
  return z
    .string(message)
    .max(60, message)
    .transform((typed) => typed.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
    .pipe(z.string().regex(new RegExp(`^\\d{${min},${max}}$`), message));
}

/** The form for a new bank account, for the app and the server alike. */
export function bankAccountInput(region: Region) {
  const { codeDigits, codeMessage, numberDigits } = BANK_FORMATS[region];
  const { min, max } = numberDigits;
  return z.object({
    bankCode: digitsInput(codeDigits, codeDigits, codeMessage),
    accountNumber: digitsInput(min, max, `Enter an account number of ${min} to ${max} digits.`),
  });
}

interface BankDetails {
  bankCode: string;
  accountNumber: string;
}

export function readBankDetails(region: Region, typed: BankDetails): BankDetails {
  const { data, error } = bankAccountInput(region).safeParse(typed);
  if (data) return data;
  const [issue] = error.issues;
  throw new Refusal('bad_bank_details', issue?.message ?? error.message, {
    field: issue?.path.join('.'),
  });
}

export const verificationCodeInput = digitsInput(6, 6, 'Enter the 6 digits from the payment.');

/** What the user's statement shows. It fits the 18 characters that an ABA file allows. */
export function verificationReference(code: string): string {
  return `WEALTH ${code}`;
}

export function formatBsb(bankCode: string): string {
  return `${bankCode.slice(0, 3)}-${bankCode.slice(3)}`;
}

export function bankName(region: Region, bankCode: string): string {
  if (/^0+$/.test(bankCode)) return 'Sandbox Bank';
  if (region === 'AU') return `BSB ${formatBsb(bankCode)}`;
  return BANK_FORMATS[region].banks[bankCode] ?? `Bank ${bankCode}`;
}

/** "OCBC ••1234". */
export function bankAccountLabel(account: { bankName: string; accountLast4: string }): string {
  return `${account.bankName} ••${account.accountLast4}`;
}

const TITLES = new Set(['MR', 'MRS', 'MS', 'MISS', 'MDM', 'DR']);

function nameKey(name: string): string {
  const words = name
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toUpperCase()
    .split(/[^\p{L}\p{N}]+/u);
  return words
    .filter((word) => word && !TITLES.has(word))
    .sort()
    .join(' ');
}

/** Banks write a name in capitals, without accents, with a title or family name first. */
export function isSameName(a: string, b: string): boolean {
  return nameKey(a) !== '' && nameKey(a) === nameKey(b);
}
