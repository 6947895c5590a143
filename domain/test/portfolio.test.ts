import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { THEMES } from '../src/catalog/themes';
import { apportion, dec, sum, ZERO } from '../src/money';
import {
  afterTrades,
  netCost,
  planPurchase,
  planRebalance,
  planSale,
  stakeValue,
} from '../src/portfolio/dealing';
import { driftPct, hasDrifted } from '../src/portfolio/drift';
import { allocationFor, fundFacts, fundTargets } from '../src/portfolio/targets';
import { toAllocation, totalWeight, weightsProblem } from '../src/portfolio/weights';

const seeded = { seed: 20270106, numRuns: 400 };

const stake = (symbol, targetPct, units, price = 1, assetKey = symbol) => ({
  symbol,
  assetKey,
  targetPct: dec(targetPct),
  units: dec(units),
  price: dec(price),
});
const custom = (weights) =>
  Object.entries(weights).map(([assetKey, weightPct]) => ({ assetKey, weightPct }));
const worth = (stakes) => sum(stakes.map(stakeValue));
const amounts = (trades) => trades.map(({ symbol, amount }) => `${symbol} ${amount}`);

const scaled = (min, max, places) =>
  fc.integer({ min, max }).map((count) => dec(count).div(10 ** places));
const anyCash = scaled(1, 2_000_000_000, 2);
const anyStakes = fc
  .array(
    fc.record({
      share: fc.integer({ min: 0, max: 20 }),
      units: fc.oneof(fc.constant(ZERO), scaled(1, 2_000_000_000, 6)),
      price: scaled(1_000, 2_000_000_000, 5),
    }),
    { minLength: 2, maxLength: 20 },
  )
  .filter((funds) => funds.some(({ share }) => share > 0))
  .map((funds) => {
    const targets = apportion(
      100,
      funds.map(({ share }) => share),
      0,
    );
    return funds.map(({ units, price }, index) => stake(`F${index}`, targets[index], units, price));
  });

function expectNothingMadeOrLost(stakes, trades) {
  const after = afterTrades(stakes, trades);
  expect(worth(after).minus(worth(stakes)).toFixed()).toBe(netCost(trades).toFixed());
  expect(after.every(({ units }) => units.gte(0) && units.round(6).eq(units))).toBe(true);
}

describe('weights', () => {
  test('60/30/5 must total 100', () => {
    const allocation = toAllocation({ equity: 60, bond: 30, commodity: 5 });
    expect(weightsProblem('core', allocation)).toBe('Weights must total 100%');
  });

  test.each([
    ['core', { equity: 62, bond: 38 }, /steps of 5/],
    ['core', { equity: 110, bond: -10 }, /whole numbers/],
    ['core', { equity: 50, SPY: 50 }, /equity, bond and commodity/],
    ['custom', { SPY: 100 }, /2 to 10 funds/],
    ['custom', { SPY: 51, AGG: 49 }, /5% to 50%/],
    ['custom', { SPY: 48, AGG: 48, GLD: 4 }, /5% to 50%/],
    ['custom', { SPY: 49.5, AGG: 49.5 }, /whole numbers/],
    ['custom', { SPY: 50, AAPL: 50 }, /AAPL is not one of the curated funds/],
  ])('%s %o is refused with its cause', (type, weights, cause) => {
    expect(() => allocationFor({ type, allocation: custom(weights) })).toThrow(cause);
  });

  test('the REIT basket holds all twenty, none above 10%', () => {
    const allocation = allocationFor({ type: 'reit' });
    expect(fundTargets(allocation)).toHaveLength(20);
    expect(totalWeight(allocation)).toBe(100);
    expect(Math.max(...allocation.map(({ weightPct }) => weightPct))).toBe(10);
  });

  test('any set of themes, and the income basket, total 100 in known funds', () => {
    const anyThemes = fc.subarray(
      THEMES.map(({ key }) => key),
      { minLength: 1 },
    );
    fc.assert(
      fc.property(anyThemes, fc.constantFrom('thematic', 'income'), (themes, type) => {
        const targets = fundTargets(allocationFor({ type, themes }));
        expect(sum(targets.map(({ weightPct }) => weightPct)).toNumber()).toBe(100);
        expect(targets.every(({ symbol }) => fundFacts(symbol).name)).toBe(true);
      }),
      seeded,
    );
  });
});

describe('dealing', () => {
  const lopsided = [stake('A', 50, 600), stake('B', 50, 400)];

  test('a deposit buys what is underweight first', () => {
    expect(amounts(planPurchase(lopsided, dec(100)))).toEqual(['B 100']);
    expect(amounts(planPurchase(lopsided, dec(400)))).toEqual(['A 100', 'B 300']);
  });

  test('a withdrawal sells what is overweight first', () => {
    expect(amounts(planSale(lopsided, dec(100)))).toEqual(['A -100']);
    expect(amounts(planSale(lopsided, dec(400)))).toEqual(['A -300', 'B -100']);
  });

  test('a purchase never overspends, and leaves at most rounding unspent', () => {
    fc.assert(
      fc.property(anyStakes, anyCash, (stakes, amount) => {
        const trades = planPurchase(stakes, amount);
        expectNothingMadeOrLost(stakes, trades);
        const unspent = amount.minus(netCost(trades)).toNumber();
        expect(unspent).toBeGreaterThanOrEqual(0);
        expect(unspent).toBeLessThanOrEqual(0.03 * stakes.length);
      }),
      seeded,
    );
  });

  test('a sale raises the amount, or else sells every unit', () => {
    fc.assert(
      fc.property(anyStakes, anyCash, (stakes, amount) => {
        const trades = planSale(stakes, amount);
        expectNothingMadeOrLost(stakes, trades);
        const left = sum(afterTrades(stakes, trades).map(({ units }) => units));
        expect(amount.lt(worth(stakes)) ? netCost(trades).neg().gte(amount) : left.eq(0)).toBe(
          true,
        );
      }),
      seeded,
    );
  });

  test('a rebalance pays for itself, lands on the targets and drops what has none', () => {
    fc.assert(
      fc.property(anyStakes, scaled(0, 100_000, 2), (stakes, spare) => {
        fc.pre(worth(stakes).gt(10_000));
        const trades = planRebalance(stakes, spare);
        const after = afterTrades(stakes, trades);
        expectNothingMadeOrLost(stakes, trades);
        expect(netCost(trades).lte(spare)).toBe(true);
        expect(driftPct(after)).toBe('0.00');
        expect(after.some(({ targetPct, units }) => targetPct.eq(0) && units.gt(0))).toBe(false);
      }),
      seeded,
    );
  });
});

describe('drift', () => {
  test('exactly 5 points does not rebalance, and 5.01 does', () => {
    expect(hasDrifted([stake('A', 50, 5500), stake('B', 50, 4500)])).toBe(false);
    expect(hasDrifted([stake('A', 50, 5501), stake('B', 50, 4499)])).toBe(true);
  });

  test('a Core portfolio drifts by asset class, not by fund', () => {
    const equity = (spy, eem) => [
      stake('SPY', 48, spy, 1, 'equity'),
      stake('EEM', 12, eem, 1, 'equity'),
    ];
    expect(driftPct([...equity(52, 14), stake('AGG', 40, 34, 1, 'bond')])).toBe('6.00');
    expect(driftPct([...equity(55, 5), stake('AGG', 40, 40, 1, 'bond')])).toBe('0.00');
  });
});
