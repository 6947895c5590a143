import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findFund } from '../../src/catalog/funds';
import { BUNDLED_INSTRUMENTS, COLLECTIONS } from '../../src/catalog/instruments';
import { THEMES } from '../../src/catalog/themes';
import { addDays } from '../../src/days';
import { quoteFreshness } from '../../src/market/freshness';
import { screenCloses } from '../../src/market/jumps';
import { isOnTick, roundToTick } from '../../src/market/ticks';

function screen(prices, rules = {}) {
  const closes = prices.map((close, index) => ({ date: addDays('2027-01-04', index), close }));
  return screenCloses(closes, {
    limitPct: 40,
    splits: [],
    nextCloseConfirms: false,
    ...rules,
  }).join(' ');
}

test('a jump of exactly the limit passes, and a cent more is held', () => {
  expect(screen(['0.35', '0.49'])).toBe('accepted accepted');
  expect(screen(['100', '140.01'])).toBe('accepted held');
  expect(screen(['100', '59.99'])).toBe('accepted held');
});

test('one bad close does not hold the good one after it', () => {
  expect(screen(['100', '10000', '101'])).toBe('accepted held accepted');
});

test("a fund's new level stays held, while a stock's is confirmed by the next close", () => {
  expect(screen(['100', '50', '51'])).toBe('accepted held held');
  expect(screen(['100', '50', '51'], { nextCloseConfirms: true })).toBe('accepted held accepted');
});

test('a split on record explains a jump, and its absence from the price is one', () => {
  const splits = [{ exDate: '2027-01-05', value: '10' }];
  expect(screen(['600', '61'], { splits })).toBe('accepted accepted');
  expect(screen(['600', '600'], { splits })).toBe('accepted held');
});

test('a quote is delayed after a minute and stale after fifteen', () => {
  const after = (ms) => quoteFreshness(new Date(0), new Date(ms));
  expect([60_000, 60_001, 900_000, 900_001].map(after)).toEqual([
    'live',
    'delayed',
    'delayed',
    'stale',
  ]);
  expect(quoteFreshness(null, new Date(0))).toBe('stale');
});

test.each([
  ['SG', '0.199', true],
  ['SG', '0.201', false],
  ['SG', '0.995', true],
  ['SG', '1.005', false],
  ['US', '0.9999', true],
  ['US', '1.001', false],
])('on %s, %s is on a tick: %s', (market, price, expected) => {
  expect(isOnTick({ market }, price)).toBe(expected);
});

test('a rounded price is always on a tick', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('SG', 'US'),
      fc.integer({ min: 100, max: 300_000 }),
      (market, price) => isOnTick({ market }, roundToTick({ market }, price / 100_000)),
    ),
    { seed: 1 },
  );
});

test('the catalogue names each symbol once, and its lists name only what it holds', () => {
  const symbols = BUNDLED_INSTRUMENTS.map(({ symbol }) => symbol);
  expect(new Set(symbols).size).toBe(symbols.length);
  expect(symbols).toEqual(expect.arrayContaining(COLLECTIONS.flatMap((each) => each.symbols)));
  expect(THEMES.flatMap((theme) => theme.funds).filter((symbol) => !findFund(symbol))).toEqual([]);
});
