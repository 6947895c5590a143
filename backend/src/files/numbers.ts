import { CASH_PLACES, type Decimal } from '@wealth/domain/money';
import { readAmount } from '@wealth/domain/typedAmount';
import { badFile, quoted } from './text';

/** One mark before exactly three digits, which may group thousands or start the decimals. */
const EITHER_WAY = /^(\D*[1-9]\d{0,2})([.,])(\d{3})(\D*)$/;
const DECIMAL_MARK = /^[^.,]*([.,])\d+\D*$|[.,]\d{3}([.,])(?:\d{1,2}|\d{4,})\D*$/;
const NEGATIVE = /^\((.*)\)$|^(.*\d) ?(?:[-−]|DR)$|^[–—](.*)$/i;

/** The mark that the column's unambiguous numbers put before their decimals, if they agree. */
function decimalMarkOf(column: Iterable<string>): string | undefined {
  const marks = new Set<string | undefined>();
  for (const cell of column) {
    const found = DECIMAL_MARK.exec(cell);
    if (found && !EITHER_WAY.test(cell)) marks.add(found[1] ?? found[2]);
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}

function read(spelling: string, places: number, decimalMark?: string): Decimal | string {
  const [, ...negated] = NEGATIVE.exec(spelling) ?? [];
  const magnitude = negated.find(Boolean);
  let text = (magnitude ?? spelling)
    .replace(/^'| ?CR$/gi, '')
    .replace(/^(\D*\$|[A-Z]{3} ?)-/, '-$1');

  const [, whole, mark, digits, rest] = EITHER_WAY.exec(text) ?? [];
  // A fourth decimal leaves no doubt.
  if (mark && decimalMark) text = `${whole}${mark === decimalMark ? `.${digits}0` : digits}${rest}`;

  const amount = readAmount(text, places);
  if (amount.ok) return magnitude ? amount.value.abs().neg() : amount.value;
  if (mark && !decimalMark) return 'could hold thousands or decimals';
  if (/^-?[\d.,]+E[+-]?\d+$/i.test(text)) return 'is in scientific notation, which drops digits';
  return readAmount(text, 20).ok ? `has more than ${places} decimal places` : 'is not a number';
}

export function looksLikeNumber(spelling: string): boolean {
  return EITHER_WAY.test(spelling)
    ? /^[^a-z]*$/i.test(spelling)
    : typeof read(spelling, 20) !== 'string';
}

/**
 * Reads the numbers of one column: "6,865.83", "6.865,83", "(5.00)", "5.00 DR", "S$ 5".
 * The rest of the column settles what "1.250" means; where it cannot, the file is refused.
 */
export function numberReader(
  column: Iterable<string>,
  places = CASH_PLACES,
): (spelling: string, line: number) => Decimal {
  const decimalMark = decimalMarkOf(column);
  return (spelling, line) => {
    const value = read(spelling, places, decimalMark);
    if (typeof value !== 'string') return value;
    const fault = spelling ? `${quoted(spelling)} ${value}` : 'a number is missing';
    throw badFile(`${fault}. Write numbers like 1250.50.`, line);
  };
}
