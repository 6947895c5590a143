import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { cash, dec, sum } from '../../src/money';
import {
  convertCents,
  fromCents,
  toCents,
  toLevel,
  toMicroUnits,
  worth,
} from '../../src/returns/exact';
import { Unpriced } from '../../src/returns/positions';
import { moneyWeighted } from '../../src/returns/xirr';
import { at, bookOf, cashMoves, figuresOf, line, marketOf, trade } from './history';

const unmanaged = { managed: false };

describe('time-weighted return', () => {
  it('is not diluted by a deposit that is still waiting for its close', () => {
    const market = marketOf([
      [0.5, 100],
      [2.5, 110],
      [3.5, 107.8],
    ]);
    const book = bookOf(
      market,
      [
        cashMoves(0.1, 'deposit', 100),
        trade(0.5, 1, -100),
        cashMoves(1.1, 'deposit', 900),
        trade(2.5, 8.181818, -900),
      ],
      4,
    );
    expect(figuresOf(market, [book])).toMatchObject({
      value: '989.80',
      returnAmount: '-10.20',
      returnPct: '-1.02',
      twrPct: '7.80',
    });
  });

  it('measures an evening move of the exchange rate against the money invested that morning', () => {
    const market = marketOf(
      [[0.2, 100]],
      [
        [0, 1],
        [1.8, 1.01],
      ],
    );
    const book = bookOf(
      market,
      [
        cashMoves(0.1, 'deposit', 100, 'SGD'),
        trade(0.2, 1, -100, 'SGD'),
        cashMoves(1.1, 'deposit', 100_000, 'SGD'),
        trade(1.2, 1000, -100_000, 'SGD'),
      ],
      2,
      { currency: 'SGD' },
    );
    expect(figuresOf(market, [book], { currency: 'SGD' })).toMatchObject({
      twrPct: '1.00',
      breakdown: { currency: '1001.00', market: '0.00' },
    });
  });

  it('is zero when the price falls by exactly the dividend', () => {
    const market = marketOf([
      [0.5, 100],
      [1.5, 90],
    ]);
    const postings = [
      cashMoves(0.1, 'deposit', 1000),
      trade(0.5, 10, -1000),
      cashMoves(1.1, 'dividend', 100),
    ];
    expect(figuresOf(market, [bookOf(market, postings, 2)]).twrPct).toBe('0.00');
  });

  it("does not credit a month's interest to the little that a withdrawal left", () => {
    const market = marketOf();
    const postings = [
      cashMoves(0.1, 'deposit', 10_000),
      cashMoves(28.5, 'withdrawal', -9990),
      cashMoves(31.1, 'interest', 25),
    ];
    expect(figuresOf(market, [bookOf(market, postings, 32, unmanaged)]).twrPct).toBe('0.25');
  });

  it("sees no loss in buying above yesterday's close, even with a deposit before the next", () => {
    const market = marketOf([
      [0.5, 95],
      [2.2, 100],
    ]);
    const postings = [
      cashMoves(1.1, 'deposit', 100),
      trade(1.5, 1, -100),
      cashMoves(1.6, 'deposit', 10_000),
    ];
    const { twrPct, points } = figuresOf(market, [bookOf(market, postings, 3, unmanaged)]);
    expect(twrPct).toBe('0.00');
    expect(points.map((point) => point.value)).toEqual([
      '0.00',
      '10100.00',
      '10100.00',
      '10100.00',
    ]);
  });

  it('stays flat between a split and the next close', () => {
    const market = marketOf([
      [0.5, 600],
      [3.5, 60],
    ]);
    const split = { at: at(1.5), lines: [line('split', 'FUND', 27)] };
    const book = bookOf(market, [cashMoves(0.1, 'deposit', 1800), trade(0.5, 3, -1800), split], 4);
    expect(new Set(figuresOf(market, [book]).points.map((point) => point.value))).toEqual(
      new Set(['1800.00']),
    );
  });
});

describe('accounts together', () => {
  it('makes no gain out of rounding when deposits are shown in another currency', () => {
    const market = marketOf([], [[0, 1.34567]]);
    const deposits = [10.01, 20.03, 33.37, 1.11].map((amount, day) =>
      cashMoves(day + 0.5, 'deposit', amount),
    );
    const book = bookOf(market, deposits, 5, unmanaged);
    expect(figuresOf(market, [book], { scope: 'netWorth', currency: 'SGD' }).returnAmount).toBe(
      '0.00',
    );
  });

  it('keeps waiting income in net worth, but counts it as paid out of its portfolio', () => {
    const market = marketOf([[0.5, 100]]);
    const income = {
      at: at(1.5),
      lines: [line('dividend', 'USD', 10, true), line('tax', 'USD', -3, true)],
    };
    const book = bookOf(
      market,
      [cashMoves(0.1, 'deposit', 1000), trade(0.5, 10, -1000), income],
      2,
    );
    expect(figuresOf(market, [book])).toMatchObject({
      value: '1000.00',
      returnAmount: '7.00',
      breakdown: { dividends: '10.00', tax: '-3.00', incomePaidOut: '-7.00' },
    });
    expect(figuresOf(market, [book], { scope: 'netWorth' })).toMatchObject({
      value: '1007.00',
      returnAmount: '7.00',
      breakdown: { incomePaidOut: '0.00' },
    });
  });

  it('gives no figure without an exchange rate', () => {
    const market = marketOf();
    const book = bookOf(market, [cashMoves(0.1, 'deposit', 100)], 1, unmanaged);
    expect(() => figuresOf(market, [book], { currency: 'SGD' })).toThrow(Unpriced);
  });
});

describe('money-weighted return', () => {
  const rateOf = (...flows) =>
    moneyWeighted(flows.map(([dayNumber, amount]) => ({ dayNumber, amount })));

  it('is yearly only from a full year', () => {
    const figuresAfter = (days) => {
      const market = marketOf([
        [0.5, 100],
        [10.5, 121],
      ]);
      return figuresOf(market, [
        bookOf(market, [cashMoves(0.1, 'deposit', 100), trade(0.5, 1, -100)], days),
      ]);
    };
    expect(figuresAfter(364)).toMatchObject({ mwrPct: '21.00', mwrIsYearly: false });
    expect(figuresAfter(730)).toMatchObject({ mwrPct: '10.00', mwrIsYearly: true });
  });

  it('is -100% for a total loss, and undefined within one day', () => {
    expect(rateOf([0, -100], [30, 0]).overPeriod).toBe(-1);
    expect(rateOf([0, -100], [0, 101])).toBeNull();
  });

  it('recovers the rate that any deposits grew at', () => {
    const deposits = fc.array(fc.tuple(fc.nat(3000), fc.integer({ min: 100, max: 1e8 })), {
      minLength: 1,
    });
    fc.assert(
      fc.property(deposits, fc.double({ min: -0.9, max: 2, noNaN: true }), (paid, rate) => {
        const closing = paid.reduce(
          (total, [day, amount]) => total + amount * (1 + rate) ** ((3100 - day) / 365),
          0,
        );
        const flows = paid.map(([day, amount]) => [day, -amount]);
        expect(rateOf(...flows, [3100, closing]).yearly).toBeCloseTo(rate, 8);
      }),
      { seed: 1 },
    );
  });
});

describe('whole-number arithmetic', () => {
  const decimal = (places, max) =>
    fc.integer({ min: 1, max }).map((whole) => dec(whole).div(10 ** places));

  it('agrees with exact decimals', () => {
    fc.assert(
      fc.property(
        decimal(6, 1e12),
        decimal(4, 1e8),
        decimal(5, 1e6),
        decimal(5, 1e6),
        (units, price, from, to) => {
          const rate = { from: toLevel(from.plus(1)), to: toLevel(to) };
          const converted = (amount) => cash(amount.times(to).div(from.plus(1)));
          expect(fromCents(worth(toMicroUnits(units), toLevel(price), rate))).toBe(
            converted(units.times(price)),
          );
          expect(fromCents(convertCents(toCents(price.round(2)), rate))).toBe(
            converted(price.round(2)),
          );
        },
      ),
      { seed: 2 },
    );
  });
});

describe('the breakdown', () => {
  const cents = fc.integer({ min: 1, max: 5_000_000 }).map((amount) => amount / 100);
  const step = fc.record({
    gap: fc.constantFrom(0.01, 0.3, 1, 9),
    action: fc.constantFrom(
      'deposit',
      'withdrawal',
      'buy',
      'sell',
      'dividend',
      'income',
      'payout',
      'fee',
    ),
    amount: cents,
    price: fc.integer({ min: 100, max: 90_000 }).map((price) => price / 100),
    rate: fc.integer({ min: 110_000, max: 160_000 }).map((rate) => rate / 1e5),
  });

  /** Keeps its own books in decimals, to compare with. */
  function live(steps) {
    const own = { cash: dec(0), units: dec(0), income: dec(0), paidIn: dec(0), dividends: dec(0) };
    const [prices, rates, postings] = [[], [[0, 1.3]], []];
    let time = 0;
    for (const { gap, action, amount, price, rate } of steps) {
      time += gap;
      prices.push([time, price]);
      rates.push([time, rate]);
      const spendable = own.cash.lt(amount) ? own.cash : dec(amount);
      const unitPrice = dec(price).times(rate);
      const quantity =
        action === 'buy' ? spendable.div(unitPrice).round(6, 0) : own.units.div(-2).round(6, 0);
      const dealt = [
        line('trade', 'FUND', quantity),
        line('trade', 'SGD', cash(quantity.times(unitPrice).neg())),
      ];
      const lines = {
        deposit: [line('deposit', 'SGD', amount)],
        withdrawal: [line('withdrawal', 'SGD', spendable.neg())],
        buy: dealt,
        sell: dealt,
        dividend: [line('dividend', 'SGD', amount), line('tax', 'SGD', cash(-amount * 0.3))],
        income: [line('dividend', 'SGD', amount, true)],
        payout: [line('payout', 'SGD', own.income.neg(), true)],
        fee: [line('fee', 'SGD', spendable.div(-10).round(2))],
      }[action];
      for (const { kind, asset, amount: change, inIncome } of lines) {
        const size = dec(String(change)).div(asset === 'FUND' ? 1e6 : 100);
        const pocket = asset === 'FUND' ? 'units' : inIncome ? 'income' : 'cash';
        own[pocket] = own[pocket].plus(size);
        if (kind === 'deposit') own.paidIn = own.paidIn.plus(size);
        if (kind === 'dividend') own.dividends = own.dividends.plus(size);
      }
      postings.push({ at: at(time), lines });
    }
    const { price, rate } = steps.at(-1);
    const closing = own.cash.plus(cash(own.units.times(price).times(rate)));
    const market = marketOf(prices, rates);
    return {
      own,
      closing,
      market,
      book: bookOf(market, postings, Math.ceil(time) + 1, { currency: 'SGD' }),
    };
  }

  it('adds up for any history, range and currency, with no cent made or lost', () => {
    fc.assert(
      fc.property(
        fc.array(step, { minLength: 1, maxLength: 40, size: 'max' }),
        fc.nat(30),
        (steps, cut) => {
          const { own, closing, market, book } = live(steps);
          expect(figuresOf(market, [book], { currency: 'SGD' }).breakdown).toMatchObject({
            closing: cash(closing),
            paidIn: cash(own.paidIn),
            dividends: cash(own.dividends),
          });
          for (const scope of ['account', 'netWorth'])
            for (const currency of ['SGD', 'USD'])
              for (const after of [null, cut]) {
                const { breakdown, returnAmount, returnPct } = figuresOf(market, [book, book], {
                  scope,
                  currency,
                  after,
                });
                const { closing: end, ...parts } = breakdown;
                const { opening, paidIn, withdrawn, incomePaidOut, ...earned } = parts;
                expect(cash(sum(Object.values(parts)))).toBe(end);
                expect(cash(sum(Object.values(earned)))).toBe(returnAmount);
                expect(Number(returnPct) * Number(returnAmount)).toBeGreaterThanOrEqual(0);
              }
        },
      ),
      { seed: 3, numRuns: 150 },
    );
  });
});
