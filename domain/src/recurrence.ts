import { addDays, dayOfMonth, dayParts, weekday, type Day } from './days';

export const FREQUENCIES = ['weekly', 'monthly'] as const;

export interface Recurrence {
  frequency: (typeof FREQUENCIES)[number];
  /** 1 (Monday) to 7 for a weekly plan, 1 to 31 for a monthly one. */
  dayOfRun: number;
}

/** The first due day strictly after `after`. A month that lacks the day uses its last one. */
export function nextDueDay({ frequency, dayOfRun }: Recurrence, after: Day): Day {
  if (frequency === 'weekly') return addDays(after, (dayOfRun - weekday(after) + 7) % 7 || 7);
  const { year, month } = dayParts(after);
  const thisMonth = dayOfMonth(year, month, dayOfRun);
  return thisMonth > after ? thisMonth : dayOfMonth(year, month + 1, dayOfRun);
}
