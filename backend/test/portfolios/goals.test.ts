import { afterAll, beforeAll, expect, test } from 'vitest';
import { THEMES } from '@wealth/domain/catalog/themes';
import { DEFAULT_WEIGHTS, toAllocation } from '@wealth/domain/portfolio/weights';
import { settlePayments } from '../support/funding';
import { feedRates } from '../support/market';
import { investor } from '../support/people';
import { GOAL, HALVES, openPortfolio, strikeCloses, weights } from '../support/portfolios';
import { startTestServer } from '../support/server';

let server, owner;
beforeAll(async () => {
  server = await startTestServer();
  owner = await investor(server);
  await feedRates(server, '2027-01-05', { SGD: '1.3471', HKD: '7.8123', AUD: '1.5379' });
});
afterAll(() => server.stop());

const transaction = (who, { id }) => who.call('getTransaction', { id });

test("a Core goal starts as a draft, in the region's currency, at the risk band's weights", async () => {
  const { goal, portfolio } = await owner.call('createGoal', GOAL);
  expect(goal).toMatchObject({ name: 'First home', targetAmount: '100000.00', glidePath: false });
  expect(portfolio).toMatchObject({ status: 'draft', currency: 'SGD', payoutMode: null });
  expect(portfolio.allocation).toEqual(toAllocation(DEFAULT_WEIGHTS[owner.user.riskBand]));
  expect(await owner.call('getPortfolio', portfolio)).toMatchObject({
    value: '0.00',
    holdings: [],
  });
});

test.each([
  [
    { allocation: weights({ equity: 60, bond: 30, commodity: 5 }) },
    'allocation',
    'Weights must total 100%',
  ],
  [{ type: 'custom' }, 'allocation', 'Choose 2 to 10 funds.'],
  [{ type: 'thematic', themes: ['tulips'] }, 'themes', '"tulips" is not one of the themes.'],
  [{ targetDate: '2027-01-06' }, 'targetDate', 'Choose a date in the future.'],
  [{ currency: 'HKD' }, 'currency', 'Choose SGD or USD.'],
  [
    { type: 'reit', glidePath: true },
    'glidePath',
    'Only a Core portfolio can follow a glide path.',
  ],
  [{ type: 'income', payoutMode: 'payout' }, 'payoutBankId', 'Choose the bank account to be paid.'],
  [{ payoutMode: 'payout' }, 'payoutMode', 'Only an Income portfolio pays out its dividends.'],
])('%j is refused and creates nothing', async (changes, field, message) => {
  const before = await owner.call('listGoals');
  expect(await owner.refusal('createGoal', { ...GOAL, ...changes })).toMatchObject({
    status: 422,
    field,
    message,
  });
  expect(await owner.call('listGoals')).toEqual(before);
});

test("another investor finds neither a goal, its portfolio nor its owner's bank account", async () => {
  const stranger = await investor(server);
  const { id, goalId } = await openPortfolio(server, owner, { type: 'income' });
  const { bankAccountId, secondFactor } = stranger;
  const attempts = [
    ...['getPortfolio', 'listRebalances', 'listDividends', 'getIncome', 'listPayouts'].map(
      (name) => [name, { id }],
    ),
    ['updateGoal', { id: goalId, name: 'Mine' }],
    ['deleteGoal', { id: goalId }],
    ['updateAllocation', { id, allocation: [] }],
    ['updatePayoutSettings', { id, payoutMode: 'payout', payoutBankId: bankAccountId }],
    ['closePortfolio', { id, bankAccountId, secondFactor }],
    [
      'createGoal',
      { ...GOAL, type: 'income', payoutMode: 'payout', payoutBankId: owner.bankAccountId },
    ],
  ];
  for (const [name, input] of attempts)
    expect((await stranger.refusal(name, input)).status).toBe(404);
});

test('every type of portfolio keeps each cent through awkward deposits, and closes at exactly zero', async () => {
  const awkward = {
    SPY: '123.37',
    EEM: '87.09',
    AGG: '97.41',
    GLD: '111.11',
    C38U: '2.135',
    MBH: '1.987',
  };
  const hongKonger = await investor(server, { region: 'HK' });
  const goals = [
    { allocation: weights({ equity: 85, bond: 5, commodity: 10 }) },
    { type: 'income' },
    { type: 'reit', currency: 'USD' },
    { type: 'thematic', themes: THEMES.map(({ key }) => key) },
    { type: 'custom', allocation: weights({ SPY: 33, ES3: 33, GLD: 34 }) },
  ];
  const portfolios = [];
  for (const goal of goals) portfolios.push(await openPortfolio(server, hongKonger, goal));
  for (const amount of ['1.00', '1234.57', '99999.99']) {
    for (const portfolio of portfolios) await portfolio.deposit(amount);
    await strikeCloses(server, awkward);
  }
  for (const portfolio of portfolios) {
    const detail = await portfolio.read();
    expect(detail).toMatchObject({
      value: '101235.56',
      returnAmount: '0.00',
      returnPct: '0.00',
      twrPct: '0.00',
    });
    expect(Number(detail.cash)).toBeLessThan(0.1);
    for (const { targetPct, weightPct } of detail.assets)
      expect(Number(weightPct)).toBeCloseTo(targetPct, 1);
    expect((await portfolio.close()).status).toBe('closing');
  }
  await strikeCloses(server, awkward);
  await settlePayments(server);
  for (const portfolio of portfolios) {
    expect(await portfolio.read()).toMatchObject({
      status: 'closed',
      value: '0.00',
      cash: '0.00',
      holdings: [],
    });
    expect(await portfolio.activity('withdrawal')).toMatchObject([
      { amount: '101235.56', status: 'paid' },
    ]);
  }
  await hongKonger.call('requestDeletion');
});

test('a goal is edited, and deleted only once it is empty', async () => {
  const portfolio = await openPortfolio(server, owner, HALVES);
  const id = portfolio.goalId;
  const { goal } = await owner.call('updateGoal', {
    id,
    name: 'Bigger home',
    targetAmount: '250,000',
  });
  expect(goal).toMatchObject({ name: 'Bigger home', targetAmount: '250000.00', category: 'house' });

  await portfolio.deposit('100');
  expect((await owner.refusal('deleteGoal', { id })).code).toBe('goal_not_empty');
  await portfolio.withdraw('all');
  await settlePayments(server);
  const announced = await owner.call('createDeposit', { ...portfolio.target, amount: '5' });
  await owner.call('deleteGoal', { id });

  expect((await transaction(owner, announced)).status).toBe('cancelled');
  expect((await owner.call('listGoals')).items.map((each) => each.goal.id)).not.toContain(id);
  expect((await owner.refusal('getPortfolio', portfolio)).status).toBe(404);
});

test('a closing portfolio takes no deposit, and a failed close keeps its cash until it is sent again', async () => {
  const portfolio = await openPortfolio(server, owner, HALVES);
  await portfolio.deposit('500');
  await strikeCloses(server);
  await portfolio.close();
  expect((await owner.refusal('createDeposit', { ...portfolio.target, amount: '5' })).code).toBe(
    'portfolio_closed',
  );

  await strikeCloses(server);
  await settlePayments(server, 'failed');
  await strikeCloses(server);
  expect(await portfolio.read()).toMatchObject({ status: 'closing', cash: '500.00', holdings: [] });

  await portfolio.close();
  await settlePayments(server);
  expect(await portfolio.read()).toMatchObject({ status: 'closed', value: '0.00' });
});
