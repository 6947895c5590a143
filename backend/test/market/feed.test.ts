import { afterAll, beforeAll, expect, test } from 'vitest';
import { firstClosesAfter, latestCloses } from '../../src/services/market/closes';
import { readRates } from '../../src/services/market/rates';
import { feedAction, feedCloses, feedQuotes, feedRates } from '../support/market';
import { investor, staff } from '../support/people';
import { START, startTestServer } from '../support/server';

let server, trader, operator;
beforeAll(async () => {
  server = await startTestServer();
  [trader, operator] = [await investor(server), await staff(server)];
});
afterAll(() => server.stop());

const quoteOf = async (symbols) => (await trader.call('listQuotes', { symbols })).items[0];
const closeOf = async (symbol) => (await latestCloses(server.ctx, [symbol])).get(symbol)?.close;
const heldOf = async (symbol) =>
  (await operator.call('listHeldCloses')).items.filter((held) => held.symbol === symbol);

test('only the holder of the token may feed', async () => {
  expect((await trader.refusal('feedQuotes', { items: [] })).status).toBe(401);
});

test.each(['0', '-1', '1,250', 'NaN', '1e3', ''])(
  'a close of "%s" is refused by its place',
  async (close) => {
    const items = [
      { symbol: 'VT', date: '2027-01-05', close: '1' },
      { symbol: 'VT', date: '2027-01-04', close },
    ];
    expect(await server.feed.refusal('feedCloses', { items })).toMatchObject({
      status: 422,
      field: 'items.1.close',
    });
    expect(await closeOf('VT')).toBeUndefined();
  },
);

test('an unknown symbol is reported and does not stop the rest, but alone it is refused', async () => {
  expect(await feedCloses(server, '2027-01-05', { NOPE: '1', VOO: '600' })).toEqual({
    accepted: 1,
    held: 0,
    skipped: [{ reason: 'No instrument has the symbol NOPE.', count: 1 }],
  });
  await expect(feedQuotes(server, { NOPE: '1' })).rejects.toThrow(/422.*NOPE/);
});

test('a quote shows its change from the previous close, and an older or a future one is ignored', async () => {
  await feedCloses(server, '2027-01-05', { D05: '50' });
  await feedQuotes(server, { D05: '52.5' });
  await feedQuotes(server, { D05: '40' }, { asOf: '2027-01-06T01:59:00Z' });
  await expect(feedQuotes(server, { D05: '60' }, { asOf: '2027-01-07T02:00:00Z' })).rejects.toThrow(
    /future/,
  );
  expect(await quoteOf('d05')).toEqual({
    symbol: 'D05',
    price: '52.50',
    change: '2.50',
    changePct: '5.00',
    asOf: START,
  });
});

test("overnight, a confirmed close keeps showing the last day's change", async () => {
  await feedCloses(server, '2027-01-04', { MSFT: '400' });
  await feedCloses(server, '2027-01-05', { MSFT: '404' });
  await feedQuotes(server, { MSFT: '404' });
  expect((await quoteOf('MSFT')).changePct).toBe('1.00');
});

test('a held close is not used until staff release it, which frees those that agree with it', async () => {
  await feedCloses(server, '2026-12-29', { TLT: '100' });
  expect((await feedCloses(server, '2026-12-30', { TLT: '50' })).held).toBe(1);
  await feedCloses(server, '2026-12-31', { TLT: '51' });
  expect(await closeOf('TLT')).toBe('100');

  const [first, ...others] = await heldOf('TLT');
  expect(first).toMatchObject({ date: '2026-12-30', previousClose: '100', changePct: '-50.00' });
  expect(others).toHaveLength(1);
  const outdated = await operator.refusal('decideHeldClose', {
    ...first,
    close: '49',
    decision: 'release',
  });
  expect(outdated.status).toBe(409);
  await operator.call('decideHeldClose', { ...first, decision: 'release' });
  expect(await closeOf('TLT')).toBe('51');
  expect(await heldOf('TLT')).toEqual([]);
});

test('a discarded close stays out when repeated, and a corrected one replaces it', async () => {
  await feedCloses(server, '2027-01-04', { IEF: '96' });
  await feedCloses(server, '2027-01-05', { IEF: '9650' });
  await operator.call('decideHeldClose', { ...(await heldOf('IEF'))[0], decision: 'discard' });
  expect((await feedCloses(server, '2027-01-05', { IEF: '9650.00' })).held).toBe(0);
  expect(await closeOf('IEF')).toBe('96');
  await feedCloses(server, '2027-01-05', { IEF: '96.5' });
  expect(await closeOf('IEF')).toBe('96.5');
});

test('a split that arrives after its closes releases them', async () => {
  await feedCloses(server, '2027-01-04', { EEM: '150' });
  await feedCloses(server, '2027-01-05', { EEM: '50.5' });
  await feedAction(server, { symbol: 'EEM', kind: 'split', exDate: '2027-01-05', value: '3' });
  expect(await closeOf('EEM')).toBe('50.5');
});

test('an action can be repeated at any time, but corrected only before its ex-date', async () => {
  const past = { symbol: 'KO', kind: 'dividend', exDate: '2027-01-04', value: '0.5' };
  await feedAction(server, past);
  expect((await feedAction(server, { ...past, value: '0.50' })).accepted).toBe(1);
  await expect(feedAction(server, { ...past, value: '0.6' })).rejects.toThrow(/has taken effect/);

  const coming = { ...past, exDate: '2027-02-01', payDate: '2027-02-10' };
  await feedAction(server, coming);
  await feedAction(server, { ...coming, value: '0.55' });
  expect(await trader.call('getInstrument', { symbol: 'KO' })).toMatchObject({
    dividendsPerUnit: '0.50',
    nextDividend: { exDate: '2027-02-01', payDate: '2027-02-10', value: '0.55' },
  });
});

test("a missing rate is unavailable, and yesterday's is carried forward with its date", async () => {
  expect((await readRates(server.ctx)).convert('7800', 'HKD', 'USD')).toBeNull();
  await feedRates(server, '2027-01-05', { HKD: '7.80' });
  await feedRates(server, '2027-01-07', { HKD: '7.50' });
  const { amount, date } = (await readRates(server.ctx)).convert(
    '7800',
    'HKD',
    'USD',
    '2027-01-09',
  );
  expect([amount.toFixed(2), date]).toEqual(['1000.00', '2027-01-05']);
});

test('a close loaded ahead is unknown until the bell', async () => {
  await feedCloses(server, '2027-01-05', { SPY: '700' });
  await feedCloses(server, '2027-01-06', { SPY: '707' });
  const firstAfterStart = () => firstClosesAfter(server.ctx, [{ symbol: 'SPY', after: START }]);
  await server.moveTo('2027-01-06T20:59:59Z');
  expect([await closeOf('SPY'), await firstAfterStart()]).toEqual(['700', [null]]);
  await server.moveTo('2027-01-06T21:00:00Z');
  expect(await firstAfterStart()).toMatchObject([{ date: '2027-01-06', close: '707' }]);
});

test('a split restates the last quote, the last close and the chart from its ex-date', async () => {
  await feedCloses(server, '2027-01-05', { AAPL: '600' });
  await feedCloses(server, '2027-01-06', { AAPL: '600' });
  await feedQuotes(server, { AAPL: '600' });
  await feedAction(server, { symbol: 'AAPL', kind: 'split', exDate: '2027-01-07', value: '10' });
  expect((await quoteOf('AAPL')).price).toBe('600.00');

  await server.moveTo('2027-01-07T06:00:00Z');
  expect([(await quoteOf('AAPL')).price, await closeOf('AAPL')]).toEqual(['60.00', '60']);
  // A vendor may go on confirming the old close until the opening.
  await feedQuotes(server, { AAPL: '600' });
  expect(await quoteOf('AAPL')).toMatchObject({ price: '60.00', changePct: '0.00' });
  const { points } = await trader.call('getPriceChart', { symbol: 'AAPL', range: '1M' });
  expect(points.map(({ price }) => price)).toEqual(['60.00', '60.00']);
});
