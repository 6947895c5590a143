import { afterAll, beforeAll, expect, it } from 'vitest';
import { feedCloses, feedRates } from '../support/market';
import { investor } from '../support/people';
import { HALVES, openPortfolio, strikeCloses } from '../support/portfolios';
import { startTestServer } from '../support/server';
import { journalAccount } from './accounts';

let server, owner, portfolio;

const valuesOf = async (from, to) => {
  const { points } = await owner.call('getPortfolioPerformance', { id: portfolio.id, from, to });
  return points.slice(1).map(({ value }) => value);
};
const storedValueOn = async (day) => {
  const stored = server.ctx.db
    .selectFrom('dailyValues')
    .select('value')
    .where('accountId', '=', portfolio.id);
  return (await stored.where('day', '<=', day).orderBy('day', 'desc').executeTakeFirst()).value;
};

beforeAll(async () => {
  server = await startTestServer({ SANDBOX_START: '2027-03-24T02:00:00Z' });
  await feedRates(server, '2027-03-23', { AUD: '1.50' });
  owner = await investor(server, { region: 'AU' });
  portfolio = await openPortfolio(server, owner, { ...HALVES, currency: 'AUD' });
  await portfolio.deposit('1500');
  await strikeCloses(server);
  await strikeCloses(server, { SPY: '110' });
  await server.moveTo('2027-04-06T02:00:00Z');
});
afterAll(() => server.stop());

it('holds the value over Good Friday and the weekend', async () => {
  expect(await valuesOf('2027-03-26', '2027-03-29')).toEqual(Array(4).fill('1575.00'));
  expect(await storedValueOn('2027-03-28')).toBe(157_500);
});

it('has one point a day when the clocks go back in Sydney', async () => {
  const { points } = await owner.call('getHomePerformance', { range: '1M' });
  expect(points.slice(-4).map(({ date }) => date)).toEqual([
    '2027-04-03',
    '2027-04-04',
    '2027-04-05',
    '2027-04-06',
  ]);
});

it('heals when a close arrives late', async () => {
  await feedCloses(server, '2027-03-30', { AGG: '102' });
  expect(await valuesOf('2027-03-30', '2027-04-01')).toEqual(['1575.00', '1590.00', '1590.00']);
  await server.settle();
  expect(await storedValueOn('2027-03-31')).toBe(159_000);
});

it('heals when a rate arrives late', async () => {
  await feedRates(server, '2027-04-02', { AUD: '1.60' });
  expect(await valuesOf('2027-04-01', '2027-04-02')).toEqual(['1590.00', '1696.00']);
  await server.settle();
  expect(await storedValueOn('2027-04-02')).toBe(169_600);
});

it('heals when an entry is dated in the past', async () => {
  const account = await journalAccount(server, owner, { type: 'cash', currency: 'AUD' });
  await account.deposit('100');
  await server.moveTo('2027-04-10T02:00:00Z');
  await account.deposit('50', 'AUD', '2027-04-08T02:00:00Z');
  const { points } = await owner.call('getHomePerformance');
  expect(points.slice(-4).map(({ invested }) => invested)).toEqual([
    '1600.00',
    '1650.00',
    '1650.00',
    '1650.00',
  ]);
});

it('gives the same figures from stored days as from the journal alone', async () => {
  await server.moveTo('2027-04-12T02:00:00Z');
  const stored = await owner.call('getHomePerformance');
  await server.ctx.db.deleteFrom('valuations').execute();
  expect(await owner.call('getHomePerformance')).toEqual(stored);
});

it('thins a chart on request, keeping both ends', async () => {
  const { points: all } = await owner.call('getHomePerformance');
  const { points } = await owner.call('getHomePerformance', { maxPoints: 5 });
  expect(points.length).toBeLessThanOrEqual(5);
  expect([points[0], points.at(-1)]).toEqual([all[0], all.at(-1)]);
});
