import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, formatPercent, formatPrice } from '../src/format';
import { apportion, cash, dec, percentOf, sum, units } from '../src/money';
import { readAmount } from '../src/typedAmount';

const cents = fc.integer({ min: 0, max: 99_999_999_999 }).map((count) => dec(count).div(100));
const read = (typed, places?) => {
  const result = readAmount(typed, places);
  return result.ok ? result.value.toFixed() : result.message;
};

test('cash rounds half up, units round down, and zero has no sign', () => {
  expect([cash('1.005'), cash('-1.005'), cash('-0.001')]).toEqual(['1.01', '-1.01', '0.00']);
  expect(units('0.9999999')).toBe('0.999999');
  expect(percentOf('1', '0')).toBeNull();
});

test('apportioning makes and loses no cent, and stays within a cent of each share', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 1000 }), { minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(cents, weights, (total, shares) => {
      const parts = apportion(total, shares);
      expect(sum(parts).eq(total)).toBe(true);
      parts.forEach((part, index) => {
        expect(
          part
            .minus(total.times(shares[index]).div(sum(shares)))
            .abs()
            .lt('0.01'),
        ).toBe(true);
      });
    }),
    { seed: 1 },
  );
});

test.each([
  ['25,50', '25.5'],
  ['1,250.00', '1250'],
  ['S$ 1 250', '1250'],
  ['1,250', '1250'],
  ['1.250,75', '1250.75'],
  ['1.250.000', '1250000'],
  ['1\u00a0250,5 SGD', '1250.5'],
  ['１２５', '125'],
  ['.5', '0.5'],
  ['-5', '-5'],
])('%s typed as cash is %s', (typed, value) => {
  expect(read(typed)).toBe(value);
});

test('an ambiguous or broken amount is refused with its cause', () => {
  expect(read('1.250')).toContain('could mean 1250 or 1.25');
  expect(read('1,250', 6)).toContain('could mean 1250 or 1.25');
  expect(read('1.250', 6)).toBe('1.25');
  expect(read('0.125')).toBe('Use at most 2 decimal places.');
  for (const typed of ['', 'ten', '1e5', '1,2,3', '12 34', '1,250,5', '1..2', 'NaN']) {
    expect(read(typed)).toBe('Enter a number, like 1250.50.');
  }
});

test('whatever is shown can be pasted back', () => {
  fc.assert(
    fc.property(cents, (amount) => {
      expect(read(formatMoney(amount, 'HKD'))).toBe(amount.toFixed());
    }),
    { seed: 2 },
  );
});

test('gains and losses carry a sign, and nothing reads as minus zero', () => {
  expect(formatMoney('-44.2', 'SGD', { signed: true })).toBe('−S$44.20');
  expect(formatMoney('20', 'USD', { signed: true })).toBe('+US$20.00');
  expect(formatPercent('-0.001', { signed: true })).toBe('0.00%');
  expect(formatPrice('0.995000', 'SGD')).toBe('S$0.995');
});
