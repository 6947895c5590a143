import { addDays, DAY_MS, instantOf, type Day } from '@wealth/domain/days';
import { REGIONS, type Region } from '@wealth/domain/regions';
import type { CalendarDay } from '@wealth/domain/returns/dailyValue';

// Time zone look-ups would be most of the cost of a ten-year chart.
const known: Record<Region, Map<number, CalendarDay>> = {
  SG: new Map(),
  HK: new Map(),
  AU: new Map(),
};

function calendarDay(region: Region, dayNumber: number): CalendarDay {
  let found = known[region].get(dayNumber);
  if (!found) {
    const day = addDays('1970-01-01', dayNumber);
    found = { day, endsAt: instantOf(addDays(day, 1), REGIONS[region].timeZone).getTime() - 1 };
    known[region].set(dayNumber, found);
  }
  return found;
}

/** The first instant of a region's day, in epoch ms. */
export function startOfDay(region: Region, day: Day): number {
  return calendarDay(region, Date.parse(day) / DAY_MS - 1).endsAt + 1;
}

/** A region's days from one up to an instant, which is where the last of them ends. */
export function daysUntil(region: Region, firstDay: Day, until: number): CalendarDay[] {
  const days: CalendarDay[] = [];
  let endsAt = startOfDay(region, firstDay) - 1;
  for (let dayNumber = Date.parse(firstDay) / DAY_MS; endsAt < until; dayNumber += 1) {
    const next = calendarDay(region, dayNumber);
    ({ endsAt } = next);
    days.push(endsAt > until ? { day: next.day, endsAt: until } : next);
  }
  return days;
}
