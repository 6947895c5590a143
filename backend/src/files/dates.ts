import { isDay, type Day } from '@wealth/domain/days';
import { badFile, quoted } from './text';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const TIME = /(?:T|,? )\d{1,2}:\d{2}.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const YEAR_FIRST = /^(\d{4})(?:[-/.年 ]+(\d{1,2})[-/.月 ]+(\d{1,2})日?|(\d{2})(\d{2}))$/;
const NUMBERS = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d{2})$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})[-/., ]*(\d{4}|\d{2})$/i;
const NAME_THEN_DAY = /^([a-z]{3,9})[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d{2})$/i;

function dayFrom(year = '', month = '', date = ''): Day | null {
  const monthNumber = /^\d/.test(month)
    ? month
    : String(MONTHS.findIndex((name) => name.startsWith(month.toLowerCase())) + 1);
  const century = year.length === 2 ? (+year < 70 ? '20' : '19') : '';
  const day = `${century}${year}-${monthNumber.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) && day >= '1900' && day < '2200' ? day : null;
}

/** What a spelling means in each order. They differ only for dates such as 01/02/2027. */
function meaningsOf(spelling: string): Record<DateOrder, Day | null> {
  const text = spelling.normalize('NFKC').replace(/^'/, '').replace(TIME, '').replace(WEEKDAY, '');
  const numbers = NUMBERS.exec(text);
  if (numbers) {
    const [, first, second, year] = numbers;
    return { dayFirst: dayFrom(year, second, first), monthFirst: dayFrom(year, first, second) };
  }
  const iso = YEAR_FIRST.exec(text);
  const british = DAY_THEN_NAME.exec(text);
  const american = NAME_THEN_DAY.exec(text);
  const day =
    (iso && dayFrom(iso[1], iso[2] ?? iso[4], iso[3] ?? iso[5])) ??
    (british && dayFrom(british[3], british[2], british[1])) ??
    (american && dayFrom(american[3], american[1], american[2]));
  return { dayFirst: day, monthFirst: day };
}

export function looksLikeDay(spelling: string): boolean {
  const { dayFirst, monthFirst } = meaningsOf(spelling);
  return (dayFirst ?? monthFirst) !== null;
}

/**
 * Reads the dates of one column. A date such as 24/03/2027 settles the order for all of them;
 * failing that `usualOrder` does, and with neither, 01/02/2027 is refused.
 */
export function dayReader(
  column: Iterable<string>,
  usualOrder?: DateOrder,
): (spelling: string, line: number) => Day {
  const meanings = new Map([...new Set(column)].map((text) => [text, meaningsOf(text)]));
  const fitOnly = (order: DateOrder, other: DateOrder): boolean =>
    [...meanings.values()].some((meaning) => meaning[order] && !meaning[other]);
  const proven = [
    ...(fitOnly('dayFirst', 'monthFirst') ? (['dayFirst'] as const) : []),
    ...(fitOnly('monthFirst', 'dayFirst') ? (['monthFirst'] as const) : []),
  ];
  const order = proven.length === 1 ? proven[0] : (usualOrder ?? proven[0]);

  return (spelling, line) => {
    const meaning = meanings.get(spelling) ?? meaningsOf(spelling);
    const day = meaning[order ?? 'dayFirst'];
    if (day && (order || day === meaning.monthFirst)) return day;

    let cause = 'is not a date';
    if (day) cause = 'could have the day or the month first';
    else if (looksLikeDay(spelling)) cause = 'orders day and month unlike the other dates';
    else if (/^\d{5}(\.\d+)?$/.test(spelling)) cause = "is a spreadsheet's number for a date";
    const fault = spelling ? `${quoted(spelling)} ${cause}` : 'the date is missing';
    throw badFile(`${fault}. Write dates like 2027-01-31.`, line);
  };
}
