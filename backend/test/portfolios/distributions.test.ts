import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addDays } from '@wealth/domain/days';
import { cash, sum } from '@wealth/domain/money';
import { platformBalances } from '../../src/services/ledger/balances';
import { settlePayments } from '../support/funding';
import { feedAction, feedCloses, feedQuotes, feedRates } from '../support/market';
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

let server, owner, operator;
beforeAll(async () => {
  server = await startTestServer();
  [owner, operator] = [await investor(server), await staff(server)];
  await feedRates(server, '2027-01-05', { SGD: '1.25', HKD: '7.8123', AUD: '1.5379' });
});
afterAll(() => server.stop());

/** Each story has a fund of its own, so that no other story's holders are entitled. */
async function holderOf(symbol, amount, { who = owner, currency = 'USD' } = {}) {
  const allocation = weights({ [symbol]: 50, GLD: 50 });
  const portfolio = await openPortfolio(server, who, { ...HALVES, currency, allocation });
  if (amount) await portfolio.deposit(amount);
  return portfolio;
}

async function announce(symbol, value, payAfterDays = 0) {
  const exDate = await nextDealingDay(server);
  const action = {
    symbol,
    kind: 'dividend',
    exDate,
    payDate: addDays(exDate, payAfterDays),
    value,
  };
  await feedAction(server, action);
  return action;
}

const netsOf = async (portfolio) =>
  (await portfolio.activity('dividend')).map(({ amount }) => amount);

test('buying on the ex-date earns nothing, and selling on it still earns', async () => {
  const [keeper, seller] = [await holderOf('SPY', '2000'), await holderOf('SPY', '2000')];
  await strikeCloses(server);
  const { payDate } = await announce('SPY', '1', 3);
  const buyer = await holderOf('SPY', '2000');
  await seller.withdraw('all');
  await strikeCloses(server);
  expect(await netsOf(keeper)).toEqual([]);

  await server.moveTo(`${payDate}T23:00:00Z`);
  expect(await Promise.all([keeper, seller, buyer].map(netsOf))).toEqual([['7.00'], ['7.00'], []]);
  await strikeCloses(server);
  expect(await keeper.read()).toMatchObject({
    value: '2007.00',
    cash: '0.00',
    returnAmount: '7.00',
    dividends: [{ gross: '10.00', taxPct: '30.00', tax: '3.00', net: '7.00', reinvested: true }],
  });
  await settlePayments(server);
});

test('a purchase at the close before the ex-date earns, even if that close arrives after the pay date', async () => {
  const portfolio = await holderOf('VT', '2000');
  const late = await nextDealingDay(server);
  await server.moveTo(`${late}T23:00:00Z`);
  const { payDate } = await announce('VT', '1');
  await server.moveTo(`${payDate}T23:00:00Z`);
  await feedCloses(server, late, FLAT_PRICES);
  await server.settle();
  expect(await netsOf(portfolio)).toEqual(['7.00']);
});

test('a dividend that is paid after the portfolio closed and was deleted reaches the bank', async () => {
  const portfolio = await holderOf('ES3', '1000', { currency: 'SGD' });
  await strikeCloses(server);
  const { payDate } = await announce('ES3', '0.02', 5);
  await portfolio.close();
  await strikeCloses(server);
  await settlePayments(server);
  await owner.call('deleteGoal', { id: portfolio.goalId });
  expect((await owner.refusal('requestDeletion')).message).toContain('still owed a dividend');

  await server.moveTo(`${payDate}T23:00:00Z`);
  await settlePayments(server);
  expect(await portfolio.activity('payout')).toMatchObject([{ amount: '5.00', status: 'paid' }]);
  expect(await portfolio.read()).toMatchObject({
    status: 'closed',
    value: '0.00',
    returnAmount: '5.00',
  });
});

test('staff declare, preview and post; tax follows the region, and the books agree with the holders', async () => {
  const regions = { SG: 'SGD', HK: 'HKD', AU: 'USD' };
  const holders = [];
  for (const [region, currency] of Object.entries(regions)) {
    holders.push(
      await holderOf('LQD', '7777.77', { who: await investor(server, { region }), currency }),
    );
  }
  await strikeCloses(server);
  const exDate = await strikeCloses(server);
  const taxBooked = async () =>
    sum((await platformBalances(server.ctx, 'tax')).map(({ amount }) => amount));
  const taxBefore = await taxBooked();

  const declared = { symbol: 'lqd', kind: 'dividend', exDate, value: '0.4137' };
  const draft = await operator.call('declareDistribution', declared);
  const preview = await operator.call('previewDistribution', draft);
  await server.settle();
  expect(preview).toMatchObject({ status: 'draft', holders: 3 });
  expect(await netsOf(holders[0])).toEqual([]);

  const posted = await operator.call('postDistribution', draft);
  expect(posted).toMatchObject({ status: 'posted', totals: preview.totals });
  expect(await operator.call('postDistribution', draft)).toEqual(posted);
  expect((await operator.refusal('declareDistribution', declared)).code).toBe('already_declared');

  const dividends = (await Promise.all(holders.map((each) => each.read()))).flatMap(
    (each) => each.dividends,
  );
  expect(dividends.map(({ taxPct }) => taxPct)).toEqual(['30.00', '30.00', '15.00']);
  for (const { gross, tax, net, currency } of dividends) {
    expect(cash(sum([tax, net]))).toBe(gross);
    expect(posted.totals).toContainEqual({ currency, holders: 1, gross, tax, net });
  }
  // In US dollars: 30% of 12.87, 30% of 2.06 and 15% of 16.09.
  expect(cash((await taxBooked()).minus(taxBefore))).toBe('6.89');
});

test('a run that dies halfway leaves nothing half done, and pays once after a restart', async () => {
  const portfolio = await holderOf('HYG', '2000');
  await strikeCloses(server);
  const { payDate } = await announce('HYG', '1');
  // The run gets as far as the journal, and then loses the database.
  const failing = `alter table transactions add constraint lost check (kind <> 'dividend') not valid`;
  await sql.raw(failing).execute(server.ctx.db);
  await server.anyone.send('moveSandboxClock', { to: `${payDate}T05:00:30Z` });
  expect(await portfolio.read()).toMatchObject({ value: '2000.00', dividends: [] });

  await sql`alter table transactions drop constraint lost`.execute(server.ctx.db);
  await server.restart();
  await strikeCloses(server);
  expect(await netsOf(portfolio)).toEqual(['7.00']);
  expect((await portfolio.read()).value).toBe('2007.00');
});

test('a 10-for-1 split that is posted twice makes 3 at 600 into 30 at 60, and the chart stays flat', async () => {
  const [before, after] = [{ QQQ: '100' }, { QQQ: '10' }];
  const portfolio = await holderOf('QQQ', '600');
  const { id: targetId } = await owner.call('openBrokerage');
  const target = { targetType: 'brokerage', targetId, currency: 'USD', amount: '1800' };
  await server.anyone.call('sendSandboxTransfer', await owner.call('createDeposit', target));
  const day = await nextDealingDay(server);
  await server.moveTo(`${day}T15:00:00Z`);
  await feedQuotes(server, { AAPL: '600' });
  const order = { symbol: 'AAPL', qty: '3', secondFactor: owner.secondFactor };
  await owner.call('placeOrder', { ...order, side: 'buy', type: 'limit', limitPrice: '600' });
  await feedCloses(server, day, { ...FLAT_PRICES, ...before, AAPL: '600' });
  const resting = await owner.call('placeOrder', {
    ...order,
    side: 'sell',
    type: 'limit',
    limitPrice: '700',
  });
  await server.moveTo(`${day}T23:00:00Z`);

  const exDate = await nextDealingDay(server);
  const items = ['QQQ', 'AAPL'].map((symbol) => ({ symbol, kind: 'split', exDate, value: '10' }));
  await server.feed.call('feedActions', { items });
  await server.moveTo(`${exDate}T08:00:00Z`);
  await server.feed.call('feedActions', { items });
  expect((await portfolio.read()).value).toBe('600.00');
  await strikeCloses(server, { ...after, AAPL: '60' });
  await announce('AAPL', '0.25');
  await strikeCloses(server, { ...after, AAPL: '60' });

  expect(await portfolio.units()).toEqual({ QQQ: 30, GLD: 3 });
  const { points } = await owner.call('getPortfolioPerformance', {
    id: portfolio.id,
    range: 'All',
  });
  expect(new Set(points.map(({ value }) => value).filter(Number))).toEqual(new Set(['600.00']));
  const [position] = (await owner.call('listPositions')).items;
  expect([Number(position.qty), Number(position.avgCost)]).toEqual([30, 60]);
  expect((await owner.call('getOrder', resting)).status).toBe('cancelled');
  expect((await owner.call('getBrokerage')).availableUsd).toBe('5.25');
});
