import { addDays, dayOfMonth, dayParts, type Day } from '../days';
import type { Region } from '../regions';

const FIRST_MONTH: Record<Region, number> = { SG: 1, HK: 4, AU: 7 };

export interface TaxYear {
  /** The calendar year in which it starts. */
  year: number;
  label: string;
  from: Day;
  to: Day;
}

export function taxYear(region: Region, year: number): TaxYear {
  const month = FIRST_MONTH[region];
  return {
    year,
    label: month === 1 ? String(year) : `${year}–${String(year + 1).slice(2)}`,
    from: dayOfMonth(year, month, 1),
    to: addDays(dayOfMonth(year + 1, month, 1), -1),
  };
}

export function taxYearOf(region: Region, day: Day): TaxYear {
  const { year, month } = dayParts(day);
  return taxYear(region, month < FIRST_MONTH[region] ? year - 1 : year);
}
