import { afterAll, beforeAll, expect, test } from 'vitest';
import { investor, staff } from '../support/people';
import { HALVES, openPortfolio, strikeCloses, weights } from '../support/portfolios';
import { startTestServer } from '../support/server';

let server, owner;
beforeAll(async () => {
  server = await startTestServer();
  owner = await investor(server);
});
afterAll(() => server.stop());

async function invested(goal = HALVES) {
  const portfolio = await openPortfolio(server, owner, goal);
  await portfolio.deposit('10000');
  await strikeCloses(server);
  return portfolio;
}

const rebalancesOf = async ({ id }) => (await owner.call('listRebalances', { id })).items;
const reasonsOf = async (portfolio) => (await rebalancesOf(portfolio)).map(({ reason }) => reason);

test('a drift of exactly 5 points is left alone, and 5.01 rebalances at the following close', async () => {
  const portfolio = await invested();
  await strikeCloses(server, { SPY: '110', AGG: '90' });
  await strikeCloses(server, { SPY: '110.02', AGG: '89.98' });
  expect(await portfolio.read()).toMatchObject({ lastRebalance: null, pendingRebalance: 'drift' });

  await strikeCloses(server, { SPY: '120', AGG: '80' });
  expect(await portfolio.read()).toMatchObject({
    value: '10000.00',
    pendingRebalance: null,
    lastRebalance: {
      reason: 'drift',
      weights: [
        { assetKey: 'SPY', beforePct: '60.00', afterPct: '50.00' },
        { assetKey: 'AGG', beforePct: '40.00', afterPct: '50.00' },
      ],
    },
  });
  expect(await portfolio.activity('rebalance')).toMatchObject([
    { amount: '1000.00', status: 'posted' },
  ]);
});

test('an edit trades what its preview showed, and sells a dropped fund to nothing', async () => {
  const portfolio = await invested();
  const edit = { id: portfolio.id, allocation: weights({ SPY: 40, GLD: 30, VT: 30 }) };
  const preview = await owner.call('previewAllocation', edit);
  expect((await portfolio.read()).pendingRebalance).toBeNull();

  await owner.call('updateAllocation', edit);
  await strikeCloses(server);
  expect(await portfolio.units()).toEqual({ SPY: 40, GLD: 30, VT: 30 });
  expect(await rebalancesOf(portfolio)).toMatchObject([{ reason: 'edit', ...preview }]);
});

test('only Core and Custom allocations can be edited', async () => {
  const { id } = await openPortfolio(server, owner, { type: 'reit' });
  const refusal = await owner.refusal('updateAllocation', { id, allocation: HALVES.allocation });
  expect(refusal.code).toBe('allocation_fixed');
});

test('staff preview a rebalance, and posting it twice books it once', async () => {
  const [portfolio, operator] = [await invested(), await staff(server)];
  await strikeCloses(server, { SPY: '104', AGG: '96' });
  const listed = await operator.call('listStaffPortfolios', { search: owner.email });
  expect(listed.items[0]).toMatchObject({ id: portfolio.id, driftPct: '2.00', value: '10000.00' });
  const { trades } = await operator.call('previewStaffRebalance', portfolio);
  expect(trades.map(({ side, amount }) => `${side} ${amount}`)).toEqual([
    'sell 200.00',
    'buy 200.00',
  ]);

  const post = () => operator.call('postStaffRebalance', { portfolioIds: [portfolio.id] });
  expect([await post(), await post()]).toEqual([{ queued: 1 }, { queued: 0 }]);
  await strikeCloses(server, { SPY: '104', AGG: '96' });
  const booked = await operator.call('listStaffRebalances', { reason: 'staff' });
  expect(booked.items).toMatchObject([{ portfolioId: portfolio.id, trades }]);
});

test('a glide path lowers equity as the date nears, and a later date restores it', async () => {
  const allocation = weights({ equity: 60, bond: 30, commodity: 10 });
  const portfolio = await invested({
    currency: 'USD',
    allocation,
    glidePath: true,
    targetDate: '2031-01-31',
  });
  expect(portfolio.allocation).toEqual(allocation);

  await server.moveTo('2027-02-01T00:00:00Z');
  await strikeCloses(server);
  expect(await portfolio.units()).toEqual({ SPY: 44, EEM: 11, AGG: 35, GLD: 10 });
  expect(await reasonsOf(portfolio)).toEqual(['glide_path']);

  await owner.call('updateGoal', { id: portfolio.goalId, targetDate: '2040-01-01' });
  await strikeCloses(server);
  expect(await portfolio.units()).toEqual({ SPY: 48, EEM: 12, AGG: 30, GLD: 10 });
});

test('each quarter rebalances once, however small the drift', async () => {
  const portfolio = await invested();
  await server.moveTo('2027-03-29T23:00:00Z');
  await strikeCloses(server, { SPY: '102' });
  expect(await reasonsOf(portfolio)).toEqual([]);
  for (const SPY of ['102', '103', '104']) await strikeCloses(server, { SPY });
  expect(await reasonsOf(portfolio)).toEqual(['quarter']);
});
