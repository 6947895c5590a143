import { afterAll, beforeAll, expect, test } from 'vitest';
import { isOnTick } from '@wealth/domain/market/ticks';
import { momentOn, priceAt, SIMULATED } from '../../src/sandbox/market/paths';
import { closesSince } from '../../src/services/market/closes';
import { trader as fundedTrader } from '../support/brokerage';
import { investor, staff } from '../support/people';
import { startTestServer } from '../support/server';

let server, trader;
beforeAll(async () => {
  server = await startTestServer({ SANDBOX_MARKET: 'on' });
  trader = await investor(server);
});
afterAll(() => server.stop());

async function dailyReturns(symbol) {
  const closes = (await closesSince(server.ctx, [symbol], '2026-01-01')).map(({ close }) => +close);
  return closes.slice(1).map((close, index) => Math.log(close / closes[index]));
}
const dot = (a, b) => a.reduce((total, value, index) => total + value * b[index], 0);
const correlation = (a, b) => dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b));

test('shares move together and more than bonds, and gold goes its own way', async () => {
  const [spy, vt, agg, gld] = await Promise.all(['SPY', 'VT', 'AGG', 'GLD'].map(dailyReturns));
  expect(correlation(spy, vt)).toBeGreaterThan(0.9);
  expect(Math.abs(correlation(spy, gld))).toBeLessThan(0.3);
  expect(Math.sqrt(dot(spy, spy))).toBeCloseTo(0.15, 1);
  expect(Math.sqrt(dot(agg, agg))).toBeCloseTo(0.05, 1);
});

test('every price is positive and on its tick, in any century', () => {
  for (const day of ['1975-03-03', '2027-06-01', '2190-06-01']) {
    const bad = SIMULATED.filter((each) => {
      const price = priceAt(each, momentOn(day));
      return !(+price > 0 && isOnTick(each, price));
    });
    expect(bad).toEqual([]);
  }
});

test('after a move to a Sunday, the quote is fresh and agrees with the close and the day chart', async () => {
  await server.moveTo('2027-04-11T03:00:00Z');
  const { quote } = await trader.call('getInstrument', { symbol: 'AAPL' });
  const day = await trader.call('getPriceChart', { symbol: 'AAPL' });
  const month = await trader.call('getPriceChart', { symbol: 'AAPL', range: '1M' });
  expect(quote.asOf).toBe(server.now());
  expect(day.points).toHaveLength(79);
  expect(day.points.at(-1)).toEqual({ at: '2027-04-09T20:00:00.000Z', price: quote.price });
  expect(month.points.slice(-2).map(({ price }) => price)).toEqual([day.baseline, quote.price]);
});

test('a monthly fund has its next dividend declared, and has paid about its yield', async () => {
  const { nextDividend, dividendsPerUnit, quote } = await trader.call('getInstrument', {
    symbol: 'HYG',
  });
  expect(nextDividend.exDate).toBe('2027-05-03');
  expect(dividendsPerUnit / quote.price).toBeCloseTo(0.058, 2);
});

test("an order queued on a Sunday fills at Monday's opening, though the clock moves past it", async () => {
  const buyer = await fundedTrader(server, { USD: '1000' });
  const terms = { symbol: 'AAPL', side: 'buy', type: 'market', qty: '1' };
  await buyer.call('placeOrder', { ...terms, secondFactor: buyer.secondFactor });
  await server.moveTo('2027-04-13T03:00:00Z');
  const { points } = await buyer.call('getPriceChart', { symbol: 'AAPL' });
  const [position] = (await buyer.call('listPositions')).items;
  expect(points[0].at).toBe('2027-04-12T13:30:00.000Z');
  expect(Number(position.avgCost)).toBe(Number(points[0].price));
});

test('the simulated feed is healthy, also after a restart', async () => {
  await server.restart();
  const { markets, rates, heldCloses } = await (await staff(server)).call('getFeedHealth');
  expect(markets).toMatchObject([
    { stale: 0, missingCloses: [] },
    { stale: 0, missingCloses: [] },
  ]);
  expect([heldCloses, ...rates.map(({ late }) => late)]).toEqual([0, false, false, false]);
});
