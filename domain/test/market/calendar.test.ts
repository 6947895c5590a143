import fc from 'fast-check';
import { expect, test } from 'vitest';
import { eachDay, wallClock } from '../../src/days';
import {
  addBusinessDays,
  closeInstant,
  firstBusinessDayOfMonth,
  isTradingDay,
  marketStatus,
  nextClose,
  nextOpening,
} from '../../src/market/calendar';
import { isWeekend } from '../../src/market/holidays';
import { MARKETS } from '../../src/market/markets';

const weekdays = (year) =>
  eachDay(`${year}-01-01`, `${year}-12-31`).filter((day) => !isWeekend(day));
const dates = (days) => days.map((day) => day.slice(5)).join(' ');
const closed = (market, year) =>
  dates(weekdays(year).filter((day) => !isTradingDay(market, day, [])));
const closingEarly = (market, year) =>
  dates(
    weekdays(year).filter(
      (day) =>
        isTradingDay(market, day, []) &&
        wallClock(closeInstant(market, day), MARKETS[market].timeZone).time < '16:00',
    ),
  );
const opening = (market, now, closures = []) =>
  nextOpening(market, new Date(now), closures).toISOString();

test.each([
  ['US', 2026, '01-01 01-19 02-16 04-03 05-25 06-19 07-03 09-07 11-26 12-25', '11-27 12-24'],
  ['US', 2027, '01-01 01-18 02-15 03-26 05-31 06-18 07-05 09-06 11-25 12-24', '11-26'],
  ['US', 2028, '01-17 02-21 04-14 05-29 06-19 07-04 09-04 11-23 12-25', '07-03 11-24'],
  ['SG', 2026, '01-01 02-17 02-18 04-03 05-01 05-27 06-01 08-10 11-09 12-25', '02-16 12-24 12-31'],
  ['SG', 2027, '01-01 02-08 03-10 03-26 05-17 05-20 08-09 10-28', '02-05 12-24 12-31'],
])(
  '%s in %i closes on its holidays and early on its half days',
  (market, year, holidays, halfDays) => {
    expect(closed(market, year)).toBe(holidays);
    expect(closingEarly(market, year)).toBe(halfDays);
  },
);

test('NYSE stayed shut for Hurricane Sandy', () => {
  expect(opening('US', '2012-10-26T21:00:00Z')).toBe('2012-10-31T13:30:00.000Z');
});

test('past its table, SGX still closes on the holidays that follow a rule', () => {
  expect(closed('SG', 2033)).toBe('04-15 05-02 08-09 12-26');
});

test('the US opening moves with American clocks, and twice a year more for Sydney', () => {
  const inSydney = (now) => wallClock(opening('US', now), 'Australia/Sydney').time;
  expect(opening('US', '2027-03-12T00:00:00Z')).toBe('2027-03-12T14:30:00.000Z');
  expect(opening('US', '2027-03-13T00:00:00Z')).toBe('2027-03-15T13:30:00.000Z');
  expect(opening('US', '2027-11-06T00:00:00Z')).toBe('2027-11-08T14:30:00.000Z');
  expect(
    ['03-12', '04-02', '04-05', '10-04'].map((day) => inSydney(`2027-${day}T00:00:00Z`)),
  ).toEqual(['01:30', '00:30', '23:30', '00:30']);
});

test('an SGX day runs through pre-open, morning, lunch and afternoon', () => {
  const stateAt = (time) => marketStatus('SG', new Date(`2027-01-06T${time}:00+08:00`), []).state;
  expect(['08:29', '08:30', '09:00', '12:00', '13:00', '16:59', '17:00'].map(stateAt)).toEqual([
    'closed',
    'pre_market',
    'open',
    'lunch_break',
    'open',
    'open',
    'closed',
  ]);
});

test('after the early close on the day after Thanksgiving, the next opening is Monday', () => {
  expect(opening('US', '2027-11-26T14:00:00-05:00')).toBe('2027-11-29T14:30:00.000Z');
});

test('a closure shuts only its own market', () => {
  const closures = [{ market: 'SG', date: '2027-01-07' }];
  expect(opening('SG', '2027-01-06T10:00:00Z', closures)).toBe('2027-01-08T01:00:00.000Z');
  expect(opening('US', '2027-01-07T10:00:00Z', closures)).toBe('2027-01-07T14:30:00.000Z');
});

test('from any instant, the market is open at its next opening and shut at its next close', () => {
  const instants = fc.date({ min: new Date('1990'), max: new Date('2100'), noInvalidDate: true });
  fc.assert(
    fc.property(fc.constantFrom('SG', 'US'), instants, (market, now) => {
      const [opensAt, closesAt] = [nextOpening(market, now, []), nextClose(market, now, [])];
      expect(opensAt > now && closesAt > now).toBe(true);
      expect(marketStatus(market, opensAt, []).state).toBe('open');
      expect(marketStatus(market, new Date(+closesAt - 1), []).state).toBe('open');
      expect(marketStatus(market, closesAt, []).state).toBe('closed');
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("each region's banks keep their own holidays", () => {
  expect(firstBusinessDayOfMonth('SG', '2027-01-20')).toBe('2027-01-04');
  expect(firstBusinessDayOfMonth('HK', '2027-07-20')).toBe('2027-07-02');
  expect(addBusinessDays('AU', '2027-12-24', 1)).toBe('2027-12-29');
  expect(addBusinessDays('SG', '2027-03-25', 2)).toBe('2027-03-30');
  expect(addBusinessDays('HK', '2027-03-25', 2)).toBe('2027-03-31');
});
