import { addDays, dayOfMonth, weekday, type Day } from '../days';
import type { Region } from '../regions';
import tables from './holidayTables.json';

const [MONDAY, THURSDAY, SATURDAY, SUNDAY] = [1, 4, 6, 7];

type YearTable = Record<string, string[] | undefined>;

/** The last day for which Singapore's moving holidays are bundled. */
export const SGX_TABLE_ENDS: Day = `${Math.max(...Object.keys(tables.singapore).map(Number))}-12-31`;

export function isWeekend(day: Day): boolean {
  return weekday(day) >= SATURDAY;
}

function listed(table: YearTable, year: number): Day[] | undefined {
  return table[year]?.map((date) => `${year}-${date}`);
}

/** The first such weekday on or after a date. */
function weekdayFrom(year: number, month: number, date: number, wanted: number): Day {
  const from = dayOfMonth(year, month, date);
  return addDays(from, (wanted - weekday(from) + 7) % 7);
}

/** Easter Sunday, by the Gregorian computus. */
function easter(year: number): Day {
  const century = Math.floor(year / 100);
  const solar = century - Math.floor(century / 4);
  const lunar = Math.floor((8 * century + 13) / 25);
  const moon = (19 * (year % 19) + 15 + solar - lunar) % 30;
  const correction = moon === 29 || (moon === 28 && year % 19 > 10) ? 1 : 0;
  const fullMoon = addDays(`${year}-03-21`, moon - correction);
  return addDays(fullMoon, 7 - (weekday(fullMoon) % 7));
}

function nearestWeekday(day: Day): Day {
  if (!isWeekend(day)) return day;
  return addDays(day, weekday(day) === SATURDAY ? -1 : 1);
}

/** Moves each holiday off the given weekdays, and off the holidays before it. */
function withDaysInLieu(year: number, dates: string[], movesFrom: number[]): Day[] {
  const observed: Day[] = [];
  for (const date of dates) {
    let day = `${year}-${date}`;
    while (movesFrom.includes(weekday(day)) || observed.includes(day)) day = addDays(day, 1);
    observed.push(day);
  }
  return observed;
}

function thanksgiving(year: number): Day {
  return weekdayFrom(year, 11, 22, THURSDAY);
}

function nyseHolidays(year: number): Day[] {
  return [
    // A Saturday New Year's Day is not made up, since the Friday ends the accounting year.
    ...withDaysInLieu(year, ['01-01'], [SUNDAY]),
    ...(year >= 1998 ? [weekdayFrom(year, 1, 15, MONDAY)] : []),
    weekdayFrom(year, 2, 15, MONDAY),
    addDays(easter(year), -2),
    weekdayFrom(year, 5, 25, MONDAY),
    ...(year >= 2022 ? [nearestWeekday(`${year}-06-19`)] : []),
    nearestWeekday(`${year}-07-04`),
    weekdayFrom(year, 9, 1, MONDAY),
    thanksgiving(year),
    nearestWeekday(`${year}-12-25`),
    ...(listed(tables.nyseSpecial, year) ?? []),
  ];
}

/** Outside the table, only the holidays that follow a rule are known. */
function singaporeHolidays(year: number): Day[] {
  return (
    listed(tables.singapore, year) ?? [
      ...withDaysInLieu(year, ['01-01', '05-01', '08-09', '12-25'], [SUNDAY]),
      addDays(easter(year), -2),
    ]
  );
}

function easterBreak(year: number): Day[] {
  return [addDays(easter(year), -2), addDays(easter(year), 1)];
}

function hongKongHolidays(year: number): Day[] {
  return [
    ...withDaysInLieu(year, ['01-01', '05-01', '07-01', '10-01', '12-25', '12-26'], [SUNDAY]),
    ...easterBreak(year),
    ...(listed(tables.hongKongLunar, year) ?? []),
  ];
}

/** The days on which both Sydney and Melbourne are closed, so that no payment clears. */
function australianHolidays(year: number): Day[] {
  return [
    ...withDaysInLieu(year, ['01-01', '01-26', '12-25', '12-26'], [SATURDAY, SUNDAY]),
    ...easterBreak(year),
    `${year}-04-25`,
    weekdayFrom(year, 6, 8, MONDAY),
  ];
}

function includesDay(daysOf: (year: number) => Day[]): (day: Day) => boolean {
  const years = new Map<number, Set<Day>>();
  return (day) => {
    const year = Number(day.slice(0, 4));
    const days = years.get(year) ?? new Set(daysOf(year));
    years.set(year, days);
    return days.has(day);
  };
}

export const isHoliday: Record<Region | 'US', (day: Day) => boolean> = {
  US: includesDay(nyseHolidays),
  SG: includesDay(singaporeHolidays),
  HK: includesDay(hongKongHolidays),
  AU: includesDay(australianHolidays),
};

/** Whether an exchange closes early, if it opens at all that day. */
export const isHalfDay = {
  US: includesDay((year) => [`${year}-07-03`, addDays(thanksgiving(year), 1), `${year}-12-24`]),
  SG: includesDay((year) => [
    ...(listed(tables.sgxLunarNewYearEve, year) ?? []),
    `${year}-12-24`,
    `${year}-12-31`,
  ]),
};
