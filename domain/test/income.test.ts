import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  estimateDividends,
  firstPayable,
  incomeCalendar,
  nextPayoutDay,
} from '../src/income/calendar';
import { convertIncome, dividendOn } from '../src/income/dividend';
import { taxYearOf } from '../src/income/taxYear';
import { capitalFor, incomeYield, monthlyIncomeFrom } from '../src/income/yield';
import { dec } from '../src/money';

test('gross is tax plus net, in any currency', () => {
  const millionths = fc.integer({ min: 1, max: 2e9 }).map((count) => dec(count).div(1e6));
  const rates = fc.integer({ min: 1000, max: 90_000 }).map((count) => dec(count).div(1e4));
  fc.assert(
    fc.property(millionths, millionths, fc.nat(100), rates, (units, perUnit, taxPct, rate) => {
      const paid = dividendOn(units, perUnit, taxPct);
      for (const { gross, tax, net } of [paid, convertIncome(paid, rate)]) {
        expect(gross.eq(tax.plus(net)) && tax.gte(0) && net.gte(0)).toBe(true);
        expect(net.round(2).eq(net)).toBe(true);
      }
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('the yield adds up, and a lower tax rate leaves more', () => {
  const { earnedPct, costPct, taxPct, netPct } = incomeYield('30.00');
  expect(earnedPct.minus(costPct).minus(taxPct).eq(netPct)).toBe(true);
  expect(incomeYield('15.00').netPct.gt(netPct)).toBe(true);
  expect(incomeYield('0').taxPct.toNumber()).toBe(0);
});

test('capital and monthly income convert both ways', () => {
  expect(monthlyIncomeFrom(100_000, '3.60').toNumber()).toBe(300);
  expect(capitalFor(300, '3.60').toNumber()).toBe(100_000);
});

test("a payout day is the region's first business day of a month", () => {
  expect(nextPayoutDay('SG', '2026-12-15')).toBe('2027-01-04');
  expect(nextPayoutDay('SG', '2027-01-02')).toBe('2027-01-04');
  expect(nextPayoutDay('SG', '2027-01-04')).toBe('2027-02-01');
});

test.each([
  ['SG', '2027-03-31', '2027', '2027-01-01', '2027-12-31'],
  ['HK', '2027-03-31', '2026–27', '2026-04-01', '2027-03-31'],
  ['AU', '2027-07-01', '2027–28', '2027-07-01', '2028-06-30'],
])('in %s, %s is in the tax year %s', (region, day, label, from, to) => {
  expect(taxYearOf(region, day)).toMatchObject({ label, from, to });
});

test('estimates follow the last announced dividend, and never repeat it', () => {
  const source = { symbol: 'SPY', value: dec(10_000), lastPayDate: '2027-01-29' };
  const estimated = estimateDividends(source, '30', '2027-01-06');
  const calendar = incomeCalendar('2027-01-06', [{ date: '2027-01-29', net: dec(20) }], estimated);
  expect(
    calendar
      .filter((month) => month.declared.gt(0) || month.estimated.gt(0))
      .map((month) => `${month.month} ${month.declared} ${month.estimated}`),
  ).toEqual(['2027-01-01 20 0', '2027-04-01 0 19.25', '2027-07-01 0 19.25', '2027-10-01 0 19.25']);
});

test('income under the minimum carries forward to the month that reaches it', () => {
  const monthly = ['2027-02-01', '2027-03-01', '2027-04-01'].map((date) => ({
    date,
    net: dec('0.40'),
  }));
  const next = firstPayable(incomeCalendar('2027-02-01', monthly, []), '1.00');
  expect([next.month, next.amount.toFixed(2), next.isEstimate]).toEqual([
    '2027-04-01',
    '1.20',
    false,
  ]);
});
