import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { RANGES } from '@wealth/domain/api/tracking';
import { settlePayments } from '../support/funding';
import { feedAction, feedQuotes, feedRates } from '../support/market';
import { investor } from '../support/people';
import { HALVES, nextDealingDay, openPortfolio, strikeCloses } from '../support/portfolios';
import { startTestServer } from '../support/server';
import { journalAccount } from './accounts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const closeAt = (price) => strikeCloses(server, { SPY: price, AGG: price });

async function investorIn(displayCurrency, region = 'SG') {
  const owner = await investor(server, { region });
  await owner.call('setDisplayCurrency', { displayCurrency });
  return owner;
}

async function invested(amount, displayCurrency = 'USD') {
  const portfolio = await openPortfolio(server, await investorIn(displayCurrency), HALVES);
  await portfolio.deposit(amount);
  await closeAt('100');
  return portfolio;
}

describe('without an exchange rate', () => {
  it('says that net worth is unavailable, and still values the account', async () => {
    const { owner } = await invested('1000', 'SGD');
    expect(await owner.call('getHome')).toMatchObject({
      netWorth: null,
      products: [{ value: '1000.00', displayValue: null }],
    });
    expect(await owner.call('getHomePerformance')).toMatchObject({
      returnAmount: null,
      points: [],
    });
  });
});

describe('returns', () => {
  it('are not made by a deposit, in any range', async () => {
    const { id, owner, deposit } = await invested('1000');
    await deposit('2000');
    await closeAt('100');
    const flat = {
      value: '3000.00',
      returnAmount: '0.00',
      returnPct: '0.00',
      twrPct: '0.00',
      mwrPct: '0.00',
    };
    for (const range of RANGES) {
      expect(await owner.call('getPortfolioPerformance', { id, range })).toMatchObject(flat);
      expect(await owner.call('getHomePerformance', { range })).toMatchObject(flat);
    }
  });

  it('survive a portfolio being emptied and filled again', async () => {
    const portfolio = await invested('1000');
    await closeAt('110');
    await portfolio.withdraw('all');
    await closeAt('110');
    await settlePayments(server);
    expect(await portfolio.read()).toMatchObject({
      value: '0.00',
      returnAmount: '100.00',
      twrPct: '10.00',
    });

    await portfolio.deposit('500');
    await closeAt('100');
    await closeAt('95');
    expect(await portfolio.read()).toMatchObject({
      value: '475.00',
      returnAmount: '75.00',
      twrPct: '4.50',
    });
  });

  it('are not diluted on Home by a large new cash account', async () => {
    const { owner } = await invested('1000');
    await closeAt('110');
    await (await journalAccount(server, owner, { type: 'cash', currency: 'USD' })).deposit('10000');
    expect((await owner.call('getHome')).netWorth).toBe('11100.00');
    expect(await owner.call('getHomePerformance')).toMatchObject({
      value: '11100.00',
      returnAmount: '100.00',
      twrPct: '10.00',
    });
  });

  it.each(['before', 'after'])(
    'show a loss as a loss, when the deposit arrives %s the rise',
    async (order) => {
      const portfolio = await invested('100');
      if (order === 'after') await closeAt('110');
      await portfolio.deposit('900');
      await closeAt('110');
      await closeAt('107.80');
      const loss = { value: '989.80', returnAmount: '-10.20', returnPct: '-1.02' };
      expect(await portfolio.read()).toMatchObject({ ...loss, twrPct: '7.80' });
      expect((await portfolio.owner.call('getHome')).products).toMatchObject([loss]);
    },
  );

  it('are not annualised for a round trip within one day', async () => {
    const owner = await investorIn('USD');
    const account = await journalAccount(server, owner, { type: 'brokerage', currency: 'USD' });
    await account.deposit('100');
    await account.trade('AAPL', 1, -100);
    await account.trade('AAPL', -1, 101, -100);
    expect(await owner.call('getHomePerformance')).toMatchObject({
      returnPct: '1.00',
      twrPct: '1.00',
      mwrPct: null,
      mwrIsYearly: false,
    });
  });

  it('treat a move between own portfolios as a flow of each, and as nothing on Home', async () => {
    const { id, owner, currency } = await invested('1000');
    const second = await openPortfolio(server, owner, { ...HALVES, name: 'Second' });
    await owner.call('moveMoney', {
      fromId: id,
      toId: second.id,
      amount: '400',
      currency,
      secondFactor: owner.secondFactor,
    });
    await closeAt('100');
    const breakdownOf = async (call, input?) => (await owner.call(call, input)).breakdown;
    expect(await breakdownOf('getPortfolioPerformance', { id })).toMatchObject({
      withdrawn: '-400.00',
      closing: '600.00',
    });
    expect(await breakdownOf('getPortfolioPerformance', { id: second.id })).toMatchObject({
      paidIn: '400.00',
    });
    expect(await breakdownOf('getHomePerformance')).toMatchObject({
      paidIn: '1000.00',
      withdrawn: '0.00',
      market: '0.00',
      closing: '1000.00',
    });
  });

  it('show dividends and their tax apart from the market', async () => {
    const { id, owner } = await invested('1000');
    await feedAction(server, {
      symbol: 'SPY',
      kind: 'dividend',
      exDate: await nextDealingDay(server),
      value: '2',
    });
    await closeAt('100');
    expect(await owner.call('getPortfolioPerformance', { id })).toMatchObject({
      twrPct: '0.70',
      breakdown: { dividends: '10.00', tax: '-3.00', market: '0.00', closing: '1007.00' },
    });
  });

  it("refuse another investor's portfolio, and a period that runs backwards", async () => {
    const { id, owner } = await invested('10');
    const stranger = await investor(server);
    expect((await stranger.refusal('getPortfolioPerformance', { id })).status).toBe(404);
    const backwards = { id, from: '2027-01-09', to: '2027-01-08' };
    expect(await owner.refusal('getPortfolioPerformance', backwards)).toMatchObject({
      status: 422,
      field: 'from',
    });
  });
});

describe('across currencies', () => {
  const today = () => server.now().slice(0, 10);

  it('shows a gain in dollars that is a loss in Singapore dollars', async () => {
    await feedRates(server, today(), { SGD: '1.36' });
    const portfolio = await invested('1000', 'SGD');
    await feedRates(server, await nextDealingDay(server), { SGD: '1.29' });
    await closeAt('102');
    expect((await portfolio.read()).returnAmount).toBe('20.00');
    expect(await portfolio.owner.call('getHomePerformance')).toMatchObject({
      returnAmount: '-44.20',
      twrPct: '-3.25',
      breakdown: { paidIn: '1360.00', market: '25.80', currency: '-70.00', closing: '1315.80' },
    });
  });

  it("carries yesterday's rate forward, with its date", async () => {
    const yesterday = today();
    await feedRates(server, yesterday, { HKD: '7.80' });
    await server.moveTo(Date.parse(server.now()) + 2 * 3_600_000);
    const owner = await investorIn('USD', 'HK');
    await (await journalAccount(server, owner, { type: 'cash', currency: 'HKD' })).deposit('7800');
    expect(today()).not.toBe(yesterday);
    expect(await owner.call('getHome')).toMatchObject({
      netWorth: '1000.00',
      ratesAsOf: yesterday,
    });
  });

  it("values brokerage at its quote, and never converts the display currency's own cash", async () => {
    const owner = await investorIn('SGD');
    const account = await journalAccount(server, owner, { type: 'brokerage', currency: 'USD' });
    await account.deposit('1000.01', 'SGD');
    await account.deposit('200');
    await account.trade('AAPL', 1, -200);
    await feedQuotes(server, { AAPL: '210' });
    expect((await owner.call('getHome')).netWorth).toBe('1270.91');
    expect(await owner.call('getHomePerformance')).toMatchObject({
      value: '1270.91',
      returnAmount: '12.90',
    });
  });
});
