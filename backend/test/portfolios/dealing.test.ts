import { afterAll, beforeAll, expect, test } from 'vitest';
import { settlePayments } from '../support/funding';
import { feedCloses, feedRates } from '../support/market';
import { investor, staff } from '../support/people';
import {
  FLAT_PRICES,
  HALVES,
  nextDealingDay,
  openPortfolio,
  strikeCloses,
  weights,
} from '../support/portfolios';
import { startTestServer } from '../support/server';

let server, owner;
beforeAll(async () => {
  server = await startTestServer();
  owner = await investor(server);
});
afterAll(() => server.stop());

const statusOf = async ({ id }) => (await owner.call('getTransaction', { id })).status;
const MIXED = { type: 'custom', allocation: weights({ SPY: 50, ES3: 50 }) };

async function invested(amount, goal = HALVES) {
  const portfolio = await openPortfolio(server, owner, goal);
  await portfolio.deposit(amount);
  await strikeCloses(server);
  return portfolio;
}

test('without an exchange rate a deposit waits as cash, and is dealt once there is one', async () => {
  const portfolio = await openPortfolio(server, owner, { ...HALVES, currency: 'SGD' });
  const deposit = await portfolio.deposit('1250');
  await strikeCloses(server);
  expect(await portfolio.read()).toMatchObject({
    status: 'active',
    value: '1250.00',
    cashAwaitingInvestment: '1250.00',
  });

  await feedRates(server, '2027-01-06', { SGD: '1.25' });
  await server.settle();
  expect(await portfolio.units()).toEqual({ SPY: 5, AGG: 5 });
  expect(await owner.call('getTransaction', deposit)).toMatchObject({
    status: 'invested',
    description: expect.stringContaining('1 USD = S$1.25'),
  });
});

test('a deposit books at the next close, never at one already struck, even if that one comes late', async () => {
  const missed = await nextDealingDay(server);
  await server.moveTo(`${missed}T23:00:00Z`);
  const portfolio = await openPortfolio(server, owner, HALVES);
  const deposit = await portfolio.deposit('1000');
  await feedCloses(server, missed, FLAT_PRICES);
  await server.settle();
  expect(await statusOf(deposit)).toBe('matched');

  await strikeCloses(server, { SPY: '125', AGG: '80' });
  expect(await portfolio.units()).toEqual({ SPY: 4, AGG: 6.25 });
  await strikeCloses(server);
});

test('after the feed was down, each deposit gets its own close', async () => {
  const portfolio = await openPortfolio(server, owner, HALVES);
  const days = [];
  for (const amount of ['1000', '250']) {
    await portfolio.deposit(amount);
    days.push(await nextDealingDay(server));
    await server.moveTo(`${days.at(-1)}T23:00:00Z`);
  }
  const items = [100, 125].flatMap((close, index) =>
    ['SPY', 'AGG'].map((symbol) => ({ symbol, date: days[index], close })),
  );
  await server.feed.call('feedCloses', { items });
  await server.restart();
  expect(await portfolio.units()).toEqual({ SPY: 6, AGG: 6 });
});

test('US and SG funds each book at their own next close, over a US holiday too', async () => {
  await server.moveTo('2027-01-18T02:00:00Z');
  const portfolio = await openPortfolio(server, owner, MIXED);
  const early = await portfolio.deposit('1000');
  await feedCloses(server, '2027-01-18', { ES3: '2' });
  await server.moveTo('2027-01-18T23:00:00Z');
  await portfolio.deposit('125');
  expect(await statusOf(early)).toBe('matched');

  await strikeCloses(server, { ES3: '2.5', SPY: '100' });
  // The first got 250 ES3 at Monday's 2.00. By Tuesday's 2.50, SPY is what is underweight.
  expect(await portfolio.units()).toEqual({ SPY: 5, ES3: 250 });
});

test('a withdrawal sells what is overweight, and no more than there is can be asked for', async () => {
  const portfolio = await invested('1000');
  await strikeCloses(server, { SPY: '110' });
  await portfolio.withdraw('44');
  expect(await owner.refusal('createWithdrawal', portfolio.withdrawal('1006.01'))).toMatchObject({
    message: 'Only US$1,006.00 is available.',
  });
  await strikeCloses(server, { SPY: '110' });
  await settlePayments(server);
  expect(await portfolio.units()).toEqual({ SPY: 4.6, AGG: 5 });
  expect((await portfolio.read()).holdings[0].costBasis).toBe('460.00');
});

test('a withdrawal that a fall leaves short pays what there is', async () => {
  const portfolio = await invested('1000');
  await portfolio.withdraw('990');
  await strikeCloses(server, { SPY: '90' });
  await settlePayments(server);
  expect(await portfolio.activity('withdrawal')).toMatchObject([
    { amount: '950.00', status: 'paid' },
  ]);
  expect(await portfolio.read()).toMatchObject({ value: '0.00', returnAmount: '-50.00' });
});

test('withdrawing everything leaves a later deposit in place', async () => {
  const portfolio = await invested('1000');
  await portfolio.withdraw('all');
  await portfolio.deposit('200');
  await strikeCloses(server);
  await settlePayments(server);
  expect(await portfolio.activity('withdrawal')).toMatchObject([{ amount: '1000.00' }]);
  expect(await portfolio.units()).toEqual({ SPY: 1, AGG: 1 });
});

test('a failed withdrawal is invested again', async () => {
  const portfolio = await invested('1000');
  await portfolio.withdraw('400');
  await strikeCloses(server);
  await settlePayments(server, 'failed');
  expect(await portfolio.read()).toMatchObject({
    value: '1000.00',
    cashAwaitingInvestment: '400.00',
  });
  await strikeCloses(server);
  expect(await portfolio.units()).toEqual({ SPY: 5, AGG: 5 });
});

test('bought for 100 and sold for 101 a close later is +1.00%, and not annualised', async () => {
  const portfolio = await invested('100');
  await portfolio.withdraw('all');
  await strikeCloses(server, { SPY: '101', AGG: '101' });
  await settlePayments(server);
  expect(await portfolio.read()).toMatchObject({
    value: '0.00',
    returnAmount: '1.00',
    returnPct: '1.00',
    twrPct: '1.00',
    mwrPct: '1.00',
    mwrIsYearly: false,
  });
});

test('the value holds over Good Friday and the weekend', async () => {
  await server.moveTo('2027-03-24T23:00:00Z');
  const portfolio = await invested('1000');
  await server.moveTo('2027-03-28T12:00:00Z');
  const { points } = await owner.call('getPortfolioPerformance', { id: portfolio.id, range: '1M' });
  expect(points.slice(-3).map(({ date, value }) => `${date} ${value}`)).toEqual([
    '2027-03-26 1000.00',
    '2027-03-27 1000.00',
    '2027-03-28 1000.00',
  ]);
});

test("the inventory's position mirrors all that portfolios hold", async () => {
  let held = 0;
  for (const { portfolio } of (await owner.call('listGoals')).items) {
    const { holdings } = await owner.call('getPortfolio', portfolio);
    held += Number(holdings.find(({ fundSymbol }) => fundSymbol === 'SPY')?.units ?? 0);
  }
  const { funds } = await (await staff(server)).call('getInventory');
  expect(held).toBeGreaterThan(0);
  expect(Number(funds.find(({ symbol }) => symbol === 'SPY').units)).toBeCloseTo(-held, 6);
});
