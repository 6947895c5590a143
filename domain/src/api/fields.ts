import { z } from 'zod';
import { isDay } from '../days';
import { formatNumber } from '../format';
import { CASH_PLACES, CURRENCIES, UNIT_PLACES } from '../money';
import { REGION_CODES } from '../regions';
import { readAmount } from '../typedAmount';

export const id = z.guid('This is not a valid id.').toLowerCase();
export const idParams = z.object({ id });
export const currency = z.enum(CURRENCIES, 'Choose SGD, HKD, AUD or USD.');
export const region = z.enum(REGION_CODES, 'Choose Singapore, Hong Kong or Australia.');

/** In replies: an exact decimal, a day, and an ISO instant. */
export const decimal = z.string().meta({ example: '1250.00' });
export const day = z.string().meta({ format: 'date' });
export const instant = z.string().meta({ format: 'date-time' });
export const done = z.object({ ok: z.literal(true) });

export const MAX_AMOUNT = '999999999.99';

interface DecimalLimits {
  places: number;
  min: string;
  max?: string;
}

/** A number as a person types it, read into a plain decimal string. */
export function decimalInput({ places, min, max = MAX_AMOUNT }: DecimalLimits) {
  return z
    .union([z.string(), z.int()], 'Enter a number, like "1250.50".')
    .transform((typed, context) => {
      const refuse = (message: string): never => {
        context.addIssue({ code: 'custom', message });
        return z.NEVER;
      };
      const shown = (limit: string): string =>
        formatNumber(limit, places === CASH_PLACES ? places : 0);
      const read = readAmount(String(typed), places);
      if (!read.ok) return refuse(read.message);
      if (read.value.lt(min)) return refuse(`Enter at least ${shown(min)}.`);
      if (read.value.gt(max)) return refuse(`Enter at most ${shown(max)}.`);
      return read.value.toFixed(places);
    });
}

export function cashInput(min = '0.01') {
  return decimalInput({ places: CASH_PLACES, min });
}

export const unitsInput = decimalInput({ places: UNIT_PLACES, min: '0.000001' });

export const dayInput = z
  .string('Enter a date.')
  .refine(
    (typed) => isDay(typed) && typed >= '1900' && typed < '2200',
    'Enter a real date, like 2030-09-01.',
  );

export const instantInput = z.iso
  .datetime({ offset: true, error: 'Give a time with its zone, like 2027-01-06T09:30:00Z.' })
  .refine((typed) => typed >= '1970' && typed < '2200', 'Give a year from 1970 to 2199.');

// PostgreSQL stores neither NUL nor half a surrogate pair, and XML allows no control characters.
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

/** Text that a person typed. */
export function textInput(maxLength: number, minLength = 1) {
  return z
    .string('Fill this in.')
    .trim()
    .min(minLength, minLength > 1 ? `Use at least ${minLength} characters.` : 'Fill this in.')
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((typed) => !UNSTORABLE.test(typed), 'Remove the invisible control characters.');
}

export const symbolInput = z
  .string('Choose an instrument.')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9][A-Z0-9.$-]{0,15}$/, 'This is not a valid symbol.');

export const oneTimeCode = z
  .string('Enter the 6-digit code.')
  .transform((typed) => typed.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'Enter the 6-digit code.'));

export const secondFactor = z.union(
  [z.object({ code: oneTimeCode }), z.object({ approvalKey: textInput(200) })],
  'Confirm with the 6-digit code from your authenticator.',
);
export type SecondFactor = z.output<typeof secondFactor>;

export const pageQuery = z.object({
  cursor: z.coerce.number().int().min(0).optional(),
  limit: z.coerce.number().int().min(1).max(500).default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export function listOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const errorReply = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }),
});
