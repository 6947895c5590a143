import { expect, test, vi } from 'vitest';
import { addMonths, dayIn, eachDay, instantOf, isDay, monthsBetween } from '../src/days';
import { formatDay } from '../src/format';
import { nextDueDay } from '../src/recurrence';

test('a monthly plan on day 31 uses short months’ last days without sticking there', () => {
  const due = ['2027-01-06'];
  while (due.length < 5) due.push(nextDueDay({ frequency: 'monthly', dayOfRun: 31 }, due.at(-1)));
  expect(due.slice(1)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

test('a weekly plan is next due after today, never today', () => {
  expect(nextDueDay({ frequency: 'weekly', dayOfRun: 3 }, '2027-01-06')).toBe('2027-01-13');
  expect(nextDueDay({ frequency: 'weekly', dayOfRun: 1 }, '2027-01-06')).toBe('2027-01-11');
});

test('a date picked in Sydney reads the same in Los Angeles', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(formatDay('2030-09-01')).toBe('1 Sep 2030');
  vi.unstubAllEnvs();
});

test('days start at local midnight on both sides of a clock change', () => {
  const starts = eachDay('2027-04-03', '2027-04-05').map((day) =>
    instantOf(day, 'Australia/Sydney'),
  );
  expect(starts.map((start) => start.toISOString())).toEqual([
    '2027-04-02T13:00:00.000Z',
    '2027-04-03T13:00:00.000Z',
    '2027-04-04T14:00:00.000Z',
  ]);
  expect(dayIn('2027-04-04T13:59:00Z', 'Australia/Sydney')).toBe('2027-04-04');
});

test('months are whole, and impossible days are not days', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(monthsBetween('2027-01-15', '2028-01-14')).toBe(11);
  expect([isDay('2027-02-29'), isDay('2028-02-29')]).toEqual([false, true]);
});
