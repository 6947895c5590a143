import { afterAll, beforeAll, expect, it } from 'vitest';
import { fund, settlePayments, withdraw } from './support/funding';
import { feedRates } from './support/market';
import { investor } from './support/people';
import { openPortfolio } from './support/portfolios';
import { startTestServer } from './support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
  await feedRates(server, '2027-01-05', { SGD: '1.25', AUD: '1.6' });
});
afterAll(() => server.stop());

it('an Australian sends and receives AUD, kept as USD in brokerage', async () => {
  const owner = await investor(server, { region: 'AU' });
  const { id } = await owner.call('openBrokerage');
  const target = { targetType: 'brokerage', targetId: id, currency: 'AUD' };
  const usd = async () => (await owner.call('getBrokerage')).availableUsd;

  const deposit = await fund(server, owner, { ...target, amount: '1600' });
  expect((await owner.call('getMovement', deposit)).conversion).toMatchObject({
    rate: '0.625',
    toAmount: '1000.00',
  });
  await withdraw(owner, { ...target, amount: '160' });
  expect(await usd()).toBe('900.00');
  await settlePayments(server, 'failed');
  expect(await usd()).toBe('1000.00');

  expect(await withdraw(owner, { ...target, all: true })).toMatchObject({
    amount: '1600.00',
    currency: 'AUD',
  });
  await settlePayments(server, 'paid');
  expect((await owner.call('getBrokerage')).cashUsd).toBe('0.00');
});

it("a plan on day 31 draws on Flexi at each month's end, and is skipped when Flexi runs short", async () => {
  const owner = await investor(server);
  const flexi = await owner.call('createCashAccount', { kind: 'flexi', currency: 'SGD' });
  await fund(server, owner, {
    targetType: 'cash',
    targetId: flexi.id,
    currency: 'SGD',
    amount: '250',
  });
  const portfolio = await openPortfolio(server, owner);
  await owner.call('createRecurringDeposit', {
    ...portfolio.target,
    amount: '100',
    frequency: 'monthly',
    dayOfRun: 31,
    sourceId: flexi.id,
  });
  const plan = async () => (await owner.call('listRecurringDeposits')).items[0];

  await server.moveTo('2027-04-02T02:00:00Z');
  expect(await portfolio.activity('deposit')).toMatchObject([
    { amount: '100.00' },
    { amount: '100.00' },
  ]);
  expect((await plan()).lastSkip).toMatchObject({
    date: '2027-03-31',
    reason: expect.stringContaining('had only'),
  });
});
