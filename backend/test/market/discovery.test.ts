import { afterAll, beforeAll, expect, test } from 'vitest';
import { feedCloses, feedQuotes } from '../support/market';
import { investor, staff } from '../support/people';
import { startTestServer } from '../support/server';

let server, trader, operator;
beforeAll(async () => {
  server = await startTestServer();
  [trader, operator] = [await investor(server), await staff(server)];
});
afterAll(() => server.stop());

const symbolsOf = (instruments) => instruments.map(({ symbol }) => symbol);

test.each([
  ['apple', 'AAPL'],
  ['dbs', 'D05'],
  ['brk b', 'BRK.B'],
  ['singtel', 'Z74'],
  ['mcdonalds', 'MCD'],
  ['coca cola', 'KO'],
  ['v', 'V'],
  ['ＡＡＰＬ', 'AAPL'],
])('searching for "%s" puts %s first', async (q, symbol) => {
  expect((await trader.call('searchInstruments', { q })).items[0].symbol).toBe(symbol);
});

test('search keeps to one market when asked, and takes punctuation as nothing', async () => {
  const { items } = await trader.call('searchInstruments', { q: 'bank', market: 'SG' });
  expect(symbolsOf(items)).toEqual(['D05', 'O39', 'U11']);
  expect((await trader.call('searchInstruments', { q: '%.*' })).items).toEqual([]);
});

test.each([
  ['listQuotes', { symbols: 'AAPL' }],
  ['searchInstruments', { q: 'a' }],
  ['getInstrument', { symbol: 'AAPL' }],
  ['getPriceChart', { symbol: 'AAPL' }],
  ['getDiscovery', {}],
  ['getCollection', { key: 'us-tech' }],
  ['getWatchlist', {}],
  ['watchInstrument', { symbol: 'AAPL' }],
])('%s is refused in Hong Kong', async (name, input) => {
  const refusal = await (await investor(server, { region: 'HK' })).refusal(name, input);
  expect(refusal).toMatchObject({ status: 403, message: 'Not available in your region' });
});

test("a watchlist is its owner's alone, newest first", async () => {
  for (const symbol of ['AAPL', 'D05', 'SPY', 'AAPL'])
    await trader.call('watchInstrument', { symbol });
  await trader.call('unwatchInstrument', { symbol: 'D05' });
  const other = await investor(server);
  await other.call('unwatchInstrument', { symbol: 'AAPL' });
  expect(symbolsOf((await trader.call('getWatchlist')).items)).toEqual(['SPY', 'AAPL']);
  expect((await other.call('getWatchlist')).items).toEqual([]);
  expect((await trader.refusal('watchInstrument', { symbol: 'NOPE' })).status).toBe(404);
});

test('movers rank by change, and leave out a stale quote', async () => {
  await feedCloses(server, '2027-01-05', { D05: '50', O39: '20', U11: '40', Z74: '4' });
  await feedQuotes(server, { D05: '51', O39: '21', U11: '39' });
  await feedQuotes(server, { Z74: '5' }, { asOf: '2027-01-06T01:30:00Z' });
  const { gainers, losers } = await trader.call('getDiscovery');
  expect([symbolsOf(gainers), symbolsOf(losers)]).toEqual([['O39', 'D05'], ['U11']]);
});

test("the day chart keeps each five minutes' last quote, from the opening on", async () => {
  await feedCloses(server, '2027-01-05', { S68: '17' });
  const ticks = { '00:45': '16.9', '01:01': '17.1', '01:04': '17.2', '01:06': '17.3' };
  await server.feed.call('feedQuotes', {
    items: Object.entries(ticks).map(([time, price]) => ({
      symbol: 'S68',
      price,
      asOf: `2027-01-06T${time}:00Z`,
    })),
  });
  const { points, baseline } = await trader.call('getPriceChart', { symbol: 'S68' });
  expect([baseline, ...points.map(({ price }) => price)]).toEqual(['17.00', '17.20', '17.30']);
});

test('a halt shows with its reason, and leads the staff list until lifted', async () => {
  await operator.call('haltInstrument', { symbol: 'Z74', reason: 'News is pending' });
  expect(await trader.call('getInstrument', { symbol: 'Z74' })).toMatchObject({
    halted: true,
    haltReason: 'News is pending',
  });
  expect((await operator.call('listStaffInstruments')).items[0].symbol).toBe('Z74');
  await operator.call('resumeInstrument', { symbol: 'Z74' });
  expect((await trader.call('getInstrument', { symbol: 'Z74' })).halted).toBe(false);
});

test("a closure moves the market's next opening until it is taken back", async () => {
  const closure = { market: 'US', date: '2027-01-06', reason: 'Storm' };
  const opensAt = async () =>
    (await trader.call('getInstrument', { symbol: 'AAPL' })).hours.opensAt;
  await operator.call('addClosure', closure);
  expect(await opensAt()).toBe('2027-01-07T14:30:00.000Z');
  for (const date of ['2027-01-06', '2027-01-09', '2027-01-04']) {
    expect((await operator.refusal('addClosure', { ...closure, date })).field).toBe('date');
  }
  await operator.call('removeClosure', closure);
  expect(await opensAt()).toBe('2027-01-06T14:30:00.000Z');
});

test('feed health names what is missing', async () => {
  await feedCloses(server, '2027-01-05', { SPY: '700' });
  const { markets, rates } = await operator.call('getFeedHealth');
  expect(markets[0]).toMatchObject({ market: 'SG', quoted: 5, stale: 2 });
  expect(markets[1].missingCloses).toContain('AGG');
  expect(markets[1].missingCloses).not.toContain('SPY');
  expect(rates.map(({ late }) => late)).toEqual([true, true, true]);
});

test("staff are warned before SGX's table runs out, until they extend it", async () => {
  expect((await operator.call('listClosures')).sgxTableRunningOut).toBe(false);
  await server.moveTo('2027-10-15T00:00:00Z');
  expect((await operator.call('listClosures')).sgxTableRunningOut).toBe(true);
  await operator.call('addClosure', {
    market: 'SG',
    date: '2028-01-26',
    reason: 'Chinese New Year',
  });
  expect(await operator.call('listClosures')).toMatchObject({
    sgxTableRunningOut: false,
    sgxTableEnds: '2028-12-31',
  });
});
