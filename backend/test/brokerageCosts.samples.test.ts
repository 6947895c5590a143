import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { afterTrade, averagePrice, gainsOf, NO_TRADES } from '@wealth/domain/brokerage/gains';
import { dec, sum, ZERO } from '@wealth/domain/money';

const { cases } = JSON.parse(readFileSync(join(process.env.SAMPLES_DIR, 'returns.json'), 'utf8'));
const costCases = cases.filter(({ kind }) => kind === 'averageCost');

function replay({ trades, lastPrice = '0' }) {
  let [totals, quantity] = [NO_TRADES, ZERO];
  for (const { type, quantity: qty, gross, newShares, oldShares } of trades) {
    if (type === 'split') {
      quantity = quantity.times(newShares).div(oldShares);
      continue;
    }
    totals = afterTrade(totals, { side: type, qty, owned: quantity, amountIn: () => dec(gross) });
    quantity = type === 'buy' ? quantity.plus(qty) : quantity.minus(qty);
  }
  const gains = gainsOf('USD', totals.cost.USD, quantity.times(lastPrice), totals.realised.USD);
  const grossGain = sum([gains.realisedGain, gains.unrealisedGain]);
  const netGain = grossGain.minus(sum(trades.map(({ fee = 0 }) => fee)));
  return {
    quantity,
    cost: gains.cost,
    averageCost: averagePrice(gains.cost, quantity),
    grossGain,
    netGain,
  };
}

test('the samples include average-cost cases', () => {
  expect(costCases.length).toBeGreaterThan(0);
});

test.each(costCases)('average cost agrees with $id', ({ input, expected, tolerance }) => {
  const actual = replay(input);
  for (const [figure, value] of Object.entries(expected)) {
    expect(dec(actual[figure]).minus(value).abs().toNumber(), figure).toBeLessThanOrEqual(
      Number(tolerance),
    );
  }
});

test('a gain in the display currency includes the move of the currency, to the cent', () => {
  const { input, expected } = cases.find(({ kind }) => kind === 'fxGain');
  const worth = ({ price, rate }) => dec(input.quantity).times(price).times(rate);
  const buy = { side: 'buy', qty: input.quantity, owned: 0, amountIn: () => worth(input.buy) };
  const gains = gainsOf('SGD', afterTrade(NO_TRADES, buy).cost.SGD, worth(input.end), 0);
  // Cost and value are each rounded to cents before one is taken from the other.
  expect(Math.abs(gains.unrealisedGain - expected.grossGain)).toBeLessThan(0.01);
});
