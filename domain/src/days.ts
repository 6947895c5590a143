import { tzOffset } from '@date-fns/tz/tzOffset';

/** A calendar day, "2027-01-06". Days sort and compare as text, and have no time zone. */
export type Day = string;

const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

function dayAtUtc(epochMs: number): Day {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function isDay(text: string): boolean {
  const epochMs = /^\d{4}-\d{2}-\d{2}$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(epochMs) && dayAtUtc(epochMs) === text;
}

export function dayParts(day: Day): { year: number; month: number; date: number } {
  return { year: +day.slice(0, 4), month: +day.slice(5, 7), date: +day.slice(8, 10) };
}

/** The given date of a month, or the month's last day where it is shorter. Months overflow into years. */
export function dayOfMonth(year: number, month: number, date: number): Day {
  return dayAtUtc(Math.min(Date.UTC(year, month - 1, date), Date.UTC(year, month, 0)));
}

export function addDays(day: Day, count: number): Day {
  return dayAtUtc(Date.parse(day) + count * DAY_MS);
}

export function addMonths(day: Day, count: number): Day {
  const { year, month, date } = dayParts(day);
  return dayOfMonth(year, month + count, date);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Whole months from one day to another. */
export function monthsBetween(from: Day, to: Day): number {
  const [start, end] = [dayParts(from), dayParts(to)];
  const months = (end.year - start.year) * 12 + end.month - start.month;
  return addMonths(from, months) > to ? months - 1 : months;
}

/** 1 for Monday to 7 for Sunday. */
export function weekday(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function monthKey(day: Day): string {
  return day.slice(0, 7);
}

export function startOfMonth(day: Day): Day {
  return `${monthKey(day)}-01`;
}

export function endOfMonth(day: Day): Day {
  const { year, month } = dayParts(day);
  return dayOfMonth(year, month, 31);
}

/** Every day from one to another, both included. */
export function eachDay(from: Day, to: Day): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

function offsetMs(timeZone: string, epochMs: number): number {
  return tzOffset(timeZone, new Date(epochMs)) * MINUTE_MS;
}

/** The day and the "HH:mm" that a wall clock in the time zone shows at an instant. */
export function wallClock(instant: Date | string, timeZone: string): { day: Day; time: string } {
  const epochMs = new Date(instant).getTime();
  const local = new Date(epochMs + offsetMs(timeZone, epochMs)).toISOString();
  return { day: local.slice(0, 10), time: local.slice(11, 16) };
}

export function dayIn(instant: Date | string, timeZone: string): Day {
  return wallClock(instant, timeZone).day;
}

/** The instant at which a wall clock in the time zone shows this day and "HH:mm". */
export function instantOf(day: Day, timeZone: string, time = '00:00'): Date {
  const asUtc = Date.parse(`${day}T${time}:00Z`);
  // The first guess can fall on the other side of a clock change.
  const guess = asUtc - offsetMs(timeZone, asUtc);
  return new Date(asUtc - offsetMs(timeZone, guess));
}
