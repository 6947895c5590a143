import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { isReference } from '@wealth/domain/funding/reference';
import { creditDeposits } from '../src/services/funding/credit';
import { amountIn, balancesOf } from '../src/services/ledger/balances';
import { settlePayments as endPayments } from '../src/services/payments/payments';
import { settlePayments } from './support/funding';
import { feedRates } from './support/market';
import { investor, staff } from './support/people';
import { HALVES, openPortfolio, strikeCloses } from './support/portfolios';
import { startTestServer } from './support/server';

let server;
let operations;
beforeAll(async () => {
  server = await startTestServer();
  operations = await staff(server);
  await feedRates(server, '2027-01-05', { SGD: '1.25', AUD: '1.6', HKD: '7.8' });
});
afterAll(() => server.stop());

const newPortfolio = async () => openPortfolio(server, await investor(server), HALVES);
const announce = ({ owner, target }, amount) => owner.call('createDeposit', { ...target, amount });
const cashIn = async ({ id }) =>
  amountIn(await balancesOf(server.ctx, id), 'USD', 'available', 'held').toFixed(2);
const transferOf = (reference, amount, currency = 'USD') => ({ reference, amount, currency });
const arrives = (...transfer) => server.anyone.call('sendSandboxTransfer', transferOf(...transfer));

describe('deposits', () => {
  it('credit what arrived, even after a cancellation', async () => {
    const portfolio = await newPortfolio();
    const { id, reference } = await announce(portfolio, '500');
    expect(isReference(reference)).toBe(true);
    await portfolio.owner.call('cancelDeposit', { id });
    expect(await cashIn(portfolio)).toBe('0.00');

    await arrives(reference.toLowerCase(), '480');
    expect(await portfolio.owner.call('getMovement', { id })).toMatchObject({
      status: 'matched',
      amount: '480.00',
      announcedAmount: '500.00',
    });
    expect(await cashIn(portfolio)).toBe('480.00');
    expect((await portfolio.owner.refusal('cancelDeposit', { id })).status).toBe(409);
  });

  it('read amounts as people type them, and refuse bad ones', async () => {
    const portfolio = await newPortfolio();
    for (const [typed, amount] of [
      ['25,50', '25.50'],
      ['1,250.00', '1250.00'],
      ['S$ 1 250', '1250.00'],
    ]) {
      expect((await announce(portfolio, typed)).amount).toBe(amount);
    }
    for (const bad of [
      { amount: '0.99' },
      { amount: '1.250' },
      { amount: '-5' },
      { currency: 'HKD' },
    ]) {
      const refusal = await portfolio.owner.refusal('createDeposit', {
        ...portfolio.target,
        amount: '10',
        ...bad,
      });
      expect(refusal).toMatchObject({ status: 422, field: Object.keys(bad)[0] });
    }
    const stranger = await investor(server);
    expect(
      (await stranger.refusal('createDeposit', { ...portfolio.target, amount: '10' })).status,
    ).toBe(404);
    expect(await portfolio.activity('deposit')).toHaveLength(3);
  });

  it('credit one transfer once when fifty matches race', async () => {
    const portfolio = await newPortfolio();
    const { id } = await announce(portfolio, '500');
    const replies = await Promise.all(
      Array.from({ length: 50 }, () => operations.send('matchDeposit', { id, amount: '500' })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(409)]);
    expect(await cashIn(portfolio)).toBe('500.00');
  });

  it('do not count a match by hand again when its statement comes, but do count a second transfer', async () => {
    const portfolio = await newPortfolio();
    const { id, reference } = await announce(portfolio, '500');
    await operations.call('matchDeposit', { id, amount: '500' });
    const lines = ['first', 'second'].map((key) => ({ key, ...transferOf(reference, '500') }));
    const outcomes = async () =>
      (await creditDeposits(server.ctx, lines)).map((each) => each.outcome);
    expect(await outcomes()).toEqual(['already_credited', 'credited']);
    expect(await outcomes()).toEqual(['already_credited', 'already_credited']);
    expect(await cashIn(portfolio)).toBe('1000.00');
  });

  it('are listed for staff, by reference', async () => {
    const portfolio = await newPortfolio();
    const { id, reference } = await announce(portfolio, '75');
    expect(
      await operations.call('listDepositQueue', { search: reference.toLowerCase() }),
    ).toMatchObject({ total: 1, items: [{ id, email: portfolio.owner.email }] });
  });
});

describe('recurring deposits', () => {
  it('count two transfers of 500 on one day with one standing reference', async () => {
    const portfolio = await newPortfolio();
    const plan = { ...portfolio.target, amount: '500', frequency: 'weekly', dayOfRun: 1 };
    const { reference } = await portfolio.owner.call('createRecurringDeposit', plan);
    await arrives(reference, '500');
    await arrives(reference, '500');
    expect(await cashIn(portfolio)).toBe('1000.00');
  });
});

describe('withdrawals', () => {
  async function invested() {
    const portfolio = await newPortfolio();
    await portfolio.deposit('1000');
    await strikeCloses(server);
    return portfolio;
  }
  const statusOf = async ({ owner }, { id }) => (await owner.call('getMovement', { id })).status;

  it('sell, hold, pay once, and come back if the bank returns them', async () => {
    const portfolio = await invested();
    const { owner } = portfolio;
    expect(await owner.refusal('createWithdrawal', portfolio.withdrawal('1000.01'))).toMatchObject({
      code: 'insufficient_funds',
      field: 'amount',
    });
    const withdrawal = await portfolio.withdraw('400');
    expect((await owner.refusal('removeBankAccount', { id: owner.bankAccountId })).code).toBe(
      'bank_account_in_use',
    );
    await strikeCloses(server);
    await settlePayments(server, 'paid');
    await settlePayments(server, 'failed');
    const { timeline } = await owner.call('getMovement', withdrawal);
    expect(timeline.map((step) => step.status)).toEqual(['requested', 'processing', 'paid']);
    expect((await portfolio.read()).value).toBe('600.00');

    const payment = await server.ctx.db
      .selectFrom('payments')
      .select('id')
      .where('transactionId', '=', withdrawal.id)
      .executeTakeFirstOrThrow();
    const giveBack = () => endPayments(server.ctx, [payment.id], { outcome: 'returned' });
    expect([(await giveBack()).length, (await giveBack()).length]).toEqual([1, 0]);
    expect(await statusOf(portfolio, withdrawal)).toBe('failed');
    expect(await portfolio.read()).toMatchObject({ value: '1000.00', invested: '1000.00' });
  });

  it('can be cancelled or declined until they go to the bank', async () => {
    const portfolio = await invested();
    const [first, second] = [await portfolio.withdraw('100'), await portfolio.withdraw('200')];
    await strikeCloses(server);
    expect((await (await investor(server)).refusal('cancelWithdrawal', first)).status).toBe(404);
    await portfolio.owner.call('cancelWithdrawal', first);
    await operations.call('declineWithdrawal', { id: second.id, reason: 'Please call us.' });
    await settlePayments(server, 'paid');
    expect([await statusOf(portfolio, first), await statusOf(portfolio, second)]).toEqual([
      'cancelled',
      'failed',
    ]);
    expect((await portfolio.read()).value).toBe('1000.00');
  });

  it("move to another of one's accounts, converted at the recorded rate", async () => {
    const from = await invested();
    const to = await openPortfolio(server, from.owner);
    const request = { fromId: from.id, toId: to.id, amount: '100', currency: 'USD' };
    expect((await from.owner.refusal('moveMoney', { ...request, shownRate: '1.3' })).code).toBe(
      'rate_changed',
    );
    const moved = await from.owner.call('moveMoney', { ...request, shownRate: '1.25' });
    await strikeCloses(server);
    expect(await from.owner.call('getMovement', moved)).toMatchObject({
      status: 'paid',
      conversion: { rate: '1.25', toAmount: '125.00' },
    });
    expect(await to.activity('deposit')).toMatchObject([{ amount: '125.00', currency: 'SGD' }]);
  });
});

describe('bank accounts', () => {
  const details = ({ secondFactor }, accountNumber, more = {}) => ({
    bankCode: '7171',
    accountNumber,
    secondFactor,
    ...more,
  });

  it("take withdrawals only once verified by the small payment's code", async () => {
    const portfolio = await newPortfolio();
    const { owner } = portfolio;
    const { id, sandboxCode, accountLast4 } = await owner.call(
      'addBankAccount',
      details(owner, '001-234567-8'),
    );
    expect(accountLast4).toBe('5678');
    expect(
      (await owner.refusal('createWithdrawal', { ...portfolio.withdrawal('5'), bankAccountId: id }))
        .code,
    ).toBe('bank_unverified');
    await settlePayments(server, 'paid');
    expect((await owner.call('verifyBankAccount', { id, code: sandboxCode })).verified).toBe(true);
  });

  it("lock after five wrong codes, and refuse a twin, another's name and a fourth", async () => {
    const owner = await investor(server);
    const { id, sandboxCode } = await owner.call('addBankAccount', details(owner, '1111111'));
    const code = sandboxCode === '000000' ? '000001' : '000000';
    for (let tries = 0; tries < 5; tries += 1)
      await owner.refusal('verifyBankAccount', { id, code });
    expect((await owner.refusal('verifyBankAccount', { id, code: sandboxCode })).code).toBe(
      'verification_locked',
    );

    const refusalOf = async (...given) =>
      (await owner.refusal('addBankAccount', details(owner, ...given))).code;
    expect(await refusalOf('111-1111')).toBe('bank_account_exists');
    expect(await refusalOf('2222222', { holderName: 'Somebody Else' })).toBe('not_your_name');
    await owner.call('addBankAccount', details(owner, '2222222'));
    expect(await refusalOf('3333333')).toBe('too_many_bank_accounts');
  });
});

it('a monthly plan on day 31 is due on the last day of shorter months, and does not stick there', async () => {
  const { owner, target } = await newPortfolio();
  await owner.call('createRecurringDeposit', {
    ...target,
    amount: '100',
    frequency: 'monthly',
    dayOfRun: 31,
  });
  const nextDue = async () => (await owner.call('listRecurringDeposits')).items[0].nextRunDate;
  const due = [await nextDue()];
  for (const month of ['02', '03', '04']) {
    await server.moveTo(`2027-${month}-02T02:00:00Z`);
    due.push(await nextDue());
  }
  expect(due).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});
