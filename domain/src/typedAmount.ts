import { CASH_PLACES, dec, type Decimal } from './money';

export type TypedAmount = { ok: true; value: Decimal } | { ok: false; message: string };

const CURRENCY_MARK = /(?:SGD|HKD|AUD|USD)\$?|(?:US|HK|AU|SG|S|A)?\$/i;
const GROUPED = /^[1-9]\d{0,2}([,. '’])\d{3}(?:\1\d{3})*$/;
const MAX_LENGTH = 40;

const NOT_A_NUMBER: TypedAmount = { ok: false, message: 'Enter a number, like 1250.50.' };

/**
 * Reads a number as people type or paste it: "25,50", "1,250.00", "S$ 1 250".
 * `places` is how many decimals the field holds, which decides what "1,250" can mean.
 */
export function readAmount(typed: string, places = CASH_PLACES): TypedAmount {
  if (typed.length > MAX_LENGTH) return NOT_A_NUMBER;
  const signed = typed.normalize('NFKC').replace(CURRENCY_MARK, '').trim();
  const text = signed.replace(/^[+\-−]\s*/, '');
  if (!/\d/.test(text)) return NOT_A_NUMBER;

  const ambiguousMark = places < 3 ? '.' : ',';
  if (GROUPED.test(text) && text.split(ambiguousMark).length === 2) {
    const asWhole = text.replace(ambiguousMark, '');
    const asFraction = dec(text.replace(',', '.')).toFixed();
    return {
      ok: false,
      message: `"${text}" could mean ${asWhole} or ${asFraction}. Type the one you mean.`,
    };
  }

  const parts = splitAtDecimalMark(text);
  if (!parts) return NOT_A_NUMBER;
  const value = dec(`${parts.whole || '0'}.${parts.fraction || '0'}`);
  if (!value.round(places).eq(value)) {
    const message = places ? `Use at most ${places} decimal places.` : 'Enter a whole number.';
    return { ok: false, message };
  }
  return { ok: true, value: /^[-−]/.test(signed) ? value.neg() : value };
}

function splitAtDecimalMark(text: string): { whole: string; fraction: string } | null {
  const digitsOf = (grouped: string): string => grouped.replace(/\D/g, '');
  const isPlainDecimal = /^\d*\.\d*$/.test(text);
  if (!isPlainDecimal && GROUPED.test(text)) return { whole: digitsOf(text), fraction: '' };

  const [, whole = text, mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const wholeIsValid =
    /^\d*$/.test(whole) || (GROUPED.test(whole) && !(mark && whole.includes(mark)));
  return wholeIsValid ? { whole: digitsOf(whole), fraction } : null;
}
