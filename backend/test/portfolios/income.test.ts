import { afterAll, beforeAll, expect, test } from 'vitest';
import { settlePayments } from '../support/funding';
import { feedAction, feedRates } from '../support/market';
import { investor } from '../support/people';
import { nextDealingDay, openPortfolio, strikeCloses } from '../support/portfolios';
import { startTestServer } from '../support/server';

let server, owner, large, small, reinvestor;

async function incomePortfolio(amount, payoutMode = 'payout') {
  const goal = { type: 'income', payoutMode, payoutBankId: owner.bankAccountId };
  const portfolio = await openPortfolio(server, owner, goal);
  await portfolio.deposit(amount);
  return { ...portfolio, income: () => owner.call('getIncome', portfolio) };
}

/** S$10,000 holds 16 LQD and 750 MBH, so this pays it S$7.00 after tax and S$7.50. */
async function payDividends() {
  const exDate = await nextDealingDay(server);
  await feedAction(server, { symbol: 'LQD', kind: 'dividend', exDate, value: '0.5' });
  await feedAction(server, { symbol: 'MBH', kind: 'dividend', exDate, value: '0.01' });
  await strikeCloses(server);
}

const payoutsOf = async ({ id }) => (await owner.call('listPayouts', { id })).items;

// The stories follow these three portfolios through the months.
beforeAll(async () => {
  server = await startTestServer();
  owner = await investor(server);
  await feedRates(server, '2027-01-05', { SGD: '1.25' });
  large = await incomePortfolio('10000');
  small = await incomePortfolio('400');
  reinvestor = await incomePortfolio('10000', 'reinvest');
  await strikeCloses(server);
});
afterAll(() => server.stop());

test('the calendar keeps declared amounts apart from estimates, and agrees with the yield', async () => {
  const estimatesOnly = await large.income();
  const later = estimatesOnly.calendar.slice(1);
  expect(later).toHaveLength(11);
  for (const { declared, estimated } of later) {
    expect(declared).toBe('0.00');
    expect(Number(estimated)).toBeCloseTo((10000 * estimatesOnly.netYieldPct) / 1200, 0);
  }

  await feedAction(server, {
    symbol: 'HYG',
    kind: 'dividend',
    exDate: '2027-09-01',
    payDate: '2027-09-07',
    value: '1',
  });
  const { calendar } = await large.income();
  expect(calendar.filter(({ declared }) => declared !== '0.00')).toMatchObject([
    { month: '2027-10-01', declared: '10.50' },
  ]);
});

test('income gathers apart from the value, counts in net worth, and is reinvested only if asked', async () => {
  await payDividends();
  expect(await large.read()).toMatchObject({ value: '10000.00', incomeWaiting: '14.50' });
  expect(await large.income()).toMatchObject({
    waiting: '14.50',
    nextPayout: { date: '2027-02-01', amount: '14.50', isEstimate: false },
  });
  expect(await reinvestor.read()).toMatchObject({ value: '10014.50', incomeWaiting: '0.00' });
  expect((await owner.call('getHome')).netWorth).toBe('20429.58');
});

test("it is sent on the month's first business day, and less than the minimum carries forward", async () => {
  await server.moveTo('2027-01-31T15:59:00Z');
  expect(await payoutsOf(large)).toEqual([]);
  await server.moveTo('2027-02-01T01:00:00Z');
  expect(await large.income()).toMatchObject({ waiting: '0.00', onItsWay: '14.50' });
  expect(await small.income()).toMatchObject({ waiting: '0.58', onItsWay: '0.00' });

  await settlePayments(server);
  const payout = await owner.call('getPayout', (await payoutsOf(large))[0]);
  expect(payout).toMatchObject({
    status: 'paid',
    amount: '14.50',
    gross: '17.50',
    tax: '3.00',
    net: '14.50',
  });
  expect(payout.timeline.map(({ status }) => status)).toEqual(['requested', 'processing', 'paid']);
  expect(
    payout.dividends.map((each) => [each.fundSymbol, Number(each.exchangeRate), each.tax]).sort(),
  ).toEqual([
    ['LQD', 1.25, '3.00'],
    ['MBH', 1, '0.00'],
  ]);
  expect(await large.read()).toMatchObject({ value: '10000.00', returnAmount: '14.50' });
  expect((await large.income()).totalPaid).toBe('14.50');
});

test('a failed payout says why, keeps its money, and is sent again once only', async () => {
  await payDividends();
  await server.moveTo('2027-03-01T01:00:00Z');
  await settlePayments(server, 'failed');
  const { failedPayout, waiting } = await large.income();
  expect([waiting, failedPayout.reason]).toEqual([
    '14.50',
    'The bank could not make this payment.',
  ]);

  const again = await owner.call('resendPayout', failedPayout);
  expect((await owner.refusal('resendPayout', failedPayout)).status).toBe(409);
  await settlePayments(server);
  expect(await owner.call('getPayout', again)).toMatchObject({ status: 'paid', net: '14.50' });
  expect(await large.income()).toMatchObject({ failedPayout: null, totalPaid: '29.00' });
});

test('choosing another verified bank account sends a failed payout there', async () => {
  const { secondFactor } = owner;
  const bank = await owner.call('addBankAccount', {
    bankCode: '7171',
    accountNumber: '0012345678',
    secondFactor,
  });
  const choice = { id: small.id, payoutMode: 'payout', payoutBankId: bank.id };
  expect((await owner.refusal('updatePayoutSettings', choice)).code).toBe('bank_unverified');

  await owner.call('verifyBankAccount', { id: bank.id, code: bank.sandboxCode });
  await owner.call('updatePayoutSettings', choice);
  await settlePayments(server);
  expect((await payoutsOf(small))[0]).toMatchObject({
    status: 'paid',
    amount: '1.16',
    bankLabel: expect.stringContaining('5678'),
  });
  expect((await owner.refusal('removeBankAccount', bank)).code).toBe('bank_account_in_use');
});

test('switching to reinvest invests what waits, and closing pays out even less than the minimum', async () => {
  await payDividends();
  await owner.call('updatePayoutSettings', { id: large.id, payoutMode: 'reinvest' });
  await small.close();
  await strikeCloses(server);
  await settlePayments(server);
  expect(await large.read()).toMatchObject({
    value: '10014.50',
    incomeWaiting: '0.00',
    returnAmount: '43.50',
  });
  expect((await payoutsOf(small))[0]).toMatchObject({ status: 'paid', amount: '0.58' });
  expect((await small.read()).status).toBe('closed');
});

test("the tax year's statement lists each fund's gross, tax and net", async () => {
  const statement = await owner.call('getIncomeStatement');
  expect(statement).toMatchObject({ label: '2027', from: '2027-01-01', to: '2027-12-31' });
  expect(statement.accounts.find(({ accountId }) => accountId === large.id)).toMatchObject({
    gross: '52.50',
    tax: '9.00',
    net: '43.50',
    funds: [
      { fundSymbol: 'LQD', net: '21.00' },
      { fundSymbol: 'MBH', net: '22.50' },
    ],
  });
  expect((await owner.call('getIncomeStatement', { year: 2026 })).accounts).toEqual([]);
  expect((await owner.call('downloadIncomeStatement')).subarray(0, 5).toString()).toBe('%PDF-');
});
