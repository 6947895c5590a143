import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { applyReports } from '../src/services/brokerage/reports';
import { trader, US_OPEN } from './support/brokerage';
import { settlePayments, withdraw } from './support/funding';
import { feedAction, feedQuotes, feedRates } from './support/market';
import { investor, staff } from './support/people';
import { startTestServer } from './support/server';

let server;
beforeAll(async () => {
  server = await startTestServer({ SANDBOX_START: US_OPEN });
  await feedRates(server, '2027-01-05', { SGD: '1.36', HKD: '7.80', AUD: '1.50' });
});
afterAll(() => server.stop());

const quote = (price, rest?) => feedQuotes(server, { AAPL: price }, rest);
const read = (who, { id }) => who.call('getOrder', { id });

describe('while New York is open', () => {
  test('Hong Kong has no brokerage, and an order belongs to its owner alone', async () => {
    await quote('200');
    const local = await investor(server, { region: 'HK' });
    expect(await local.refusal('openBrokerage')).toMatchObject({
      status: 403,
      message: 'Not available in your region',
    });
    const [owner, other] = [await trader(server, { USD: '10' }), await trader(server)];
    const { id } = await owner.place({ notional: '5' });
    for (const name of ['getOrder', 'cancelOrder', 'getTradeConfirmation']) {
      expect((await other.refusal(name, { id })).status).toBe(404);
    }
    expect((await owner.call('getTradeConfirmation', { id })).toString('latin1', 0, 4)).toBe(
      '%PDF',
    );
    expect((await owner.refusal('cancelOrder', { id })).message).toMatch(/was filled/);
    const listed = await (await staff(server)).call('listAllOrders', { search: owner.email });
    expect(listed.items).toMatchObject([{ id, status: 'filled' }]);
  });

  test('an open order reserves the free trade, a cancellation returns it, and a fill uses it', async () => {
    const who = await trader(server, { USD: '500' });
    const resting = await who.place({ qty: '1', limitPrice: '190' });
    expect(resting).toMatchObject({ status: 'open', fee: '0.00' });
    expect(await who.account()).toMatchObject({
      cashUsd: '500.00',
      availableUsd: '310.00',
      freeTradesUsedMonth: 0,
    });
    const stale = await who.refusal('placeOrder', who.order({ notional: '5', expectedFee: '0' }));
    expect(stale).toMatchObject({
      code: 'fee_changed',
      message: expect.stringContaining('US$1.49'),
    });

    expect((await who.call('cancelOrder', { id: resting.id })).status).toBe('cancelled');
    expect(await who.place({ notional: '5' })).toMatchObject({ status: 'filled', fee: '0.00' });
    expect(await who.place({ notional: '5' })).toMatchObject({ status: 'filled', fee: '1.49' });
    expect(await who.account()).toMatchObject({ availableUsd: '488.51', freeTradesUsedMonth: 1 });
  });

  test('an order without the funds is refused, and kept as rejected', async () => {
    const who = await trader(server, { USD: '10' });
    expect(await who.refusal('placeOrder', who.order({ qty: '1' }))).toMatchObject({
      status: 422,
      message: 'Insufficient funds',
    });
    expect((await who.call('listOrders')).items).toMatchObject([
      { status: 'rejected', rejectReason: 'Insufficient funds' },
    ]);
    expect(await who.account()).toMatchObject({ availableUsd: '10.00', freeTradesRemaining: 1 });
  });

  test('average cost is a moving average without fees', async () => {
    const who = await trader(server, { USD: '1000' });
    for (const [qty, price] of [
      ['2', '90'],
      ['0.5', '60'],
    ]) {
      await quote(price);
      await who.place({ qty });
    }
    expect(await who.positions()).toMatchObject([
      { qty: '2.500000', avgCost: '84.00', unrealisedGain: '-60.00' },
    ]);
  });

  test('average cost restarts after a full sale, and the gain stays realised', async () => {
    const who = await trader(server, { USD: '1000' });
    for (const [side, price] of [
      ['buy', '50'],
      ['sell', '60'],
      ['buy', '80'],
    ]) {
      await quote(price);
      await who.place({ side, qty: '4' });
    }
    expect(await who.positions()).toMatchObject([
      { avgCost: '80.00', realisedGain: '40.00', display: { realisedGain: '54.40' } },
    ]);
  });

  test('fractions bought, sold and withdrawn leave exactly nothing, so deletion is accepted', async () => {
    await quote('100');
    const who = await trader(server, { USD: '100' });
    await who.place({ qty: '0.1' });
    await who.place({ qty: '0.2' });
    await who.place({ side: 'sell', qty: '0.3' });
    await withdraw(who, { ...who.target, all: true, currency: 'USD' });
    await settlePayments(server);
    expect(await who.positions({ include: 'sold' })).toMatchObject([
      { qty: '0.000000', cost: '0.00' },
    ]);
    expect((await who.account()).cashUsd).toBe('0.00');
    expect((await who.call('requestDeletion')).deletionRequestedAt).not.toBeNull();
  });

  test('a position that has fallen under US$1 still sells in full', async () => {
    await quote('300');
    const who = await trader(server, { USD: '1' });
    const { filledQty } = await who.place({ notional: '1' });
    await quote('240');
    expect(await who.place({ side: 'sell', qty: filledQty })).toMatchObject({
      status: 'filled',
      fee: '0.80',
    });
    expect(await who.positions()).toEqual([]);
  });

  test('shares behind an open sale cannot be sold again', async () => {
    await quote('2');
    const who = await trader(server, { USD: '100' });
    await who.place({ qty: '50' });
    await who.place({ side: 'sell', qty: '40', limitPrice: '9000' });
    const refusal = await who.refusal('placeOrder', who.order({ side: 'sell', qty: '20' }));
    expect(refusal.message).toBe('You have 10 AAPL available to sell.');
  });

  test("orders share a quote's size, a repeated quote fills no more, and the fee is charged once", async () => {
    const [first, second] = [
      await trader(server, { USD: '2000' }),
      await trader(server, { USD: '2000' }),
    ];
    await first.place({ notional: '2' });
    await quote('100', { size: '4' });
    const [early, late] = [await first.place({ qty: '6' }), await second.place({ qty: '6' })];
    await quote('100', { size: '4' });
    expect(await read(first, early)).toMatchObject({
      status: 'partially_filled',
      filledQty: '4.000000',
    });
    expect((await read(second, late)).status).toBe('open');

    await quote('101', { size: '3' });
    expect(await read(first, early)).toMatchObject({
      status: 'filled',
      filledAmount: '602.00',
      fee: '1.49',
    });
    await quote('120');
    expect(await read(second, late)).toMatchObject({
      status: 'cancelled',
      filledQty: '1.000000',
      rejectReason: expect.stringMatching(/price rose/),
    });
    expect((await second.account()).availableUsd).toBe('1899.00');
  });

  test('a fill reported twice applies once, and one after the cancellation is not charged', async () => {
    const who = await trader(server, { USD: '100' });
    const { id } = await who.place({ qty: '10', limitPrice: '1' });
    const fill = (executionId) => ({
      orderId: id,
      kind: 'filled',
      executionId,
      qty: '3',
      price: '1',
    });
    await applyReports(server.ctx, [fill('A'), fill('A')]);
    await applyReports(server.ctx, [fill('A')]);
    await who.call('cancelOrder', { id });
    await applyReports(server.ctx, [fill('B')]);
    expect(await read(who, { id })).toMatchObject({ status: 'cancelled', filledQty: '3.000000' });
    expect((await who.account()).availableUsd).toBe('97.00');
  });

  test('an order whose reply was lost is placed once, across a restart', async () => {
    const who = await trader(server, { USD: '100' });
    const request = who.order({ notional: '5', secondFactor: { code: who.code() } });
    const key = { 'idempotency-key': 'lost-reply' };
    const first = await who.call('placeOrder', request, key);
    await server.restart();
    expect(await who.call('placeOrder', request, key)).toEqual(first);
    expect((await who.call('listOrders')).items).toHaveLength(1);
  });

  test('one code sent twice at once places one order', async () => {
    const who = await trader(server, { USD: '100' });
    const request = who.order({ notional: '5', secondFactor: { code: who.code() } });
    const replies = await Promise.all([
      who.send('placeOrder', request),
      who.send('placeOrder', request),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect(replies.find(({ status }) => status === 422).body.error.message).toMatch(/next code/i);
  });

  test('of 50 buys at once that each need most of the cash, one is accepted', async () => {
    const who = await trader(server, { USD: '100' });
    const buy = () => who.send('placeOrder', who.order({ notional: '80' }));
    const replies = await Promise.all(Array.from({ length: 50 }, buy));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(422)]);
    expect((await who.call('listOrders', { status: 'rejected' })).items).toHaveLength(49);
    expect((await who.account()).cashUsd).toBe('20.00');
  });

  test("of the month's first orders placed at once, one is free", async () => {
    const who = await trader(server, { USD: '100' });
    const orders = await Promise.all([who.place({ notional: '5' }), who.place({ notional: '5' })]);
    expect(orders.map(({ fee }) => fee).sort()).toEqual(['0.00', '1.49']);
  });

  test('cash converts at the shown rate, and not at one that has changed', async () => {
    const who = await trader(server, { SGD: '136' });
    const { rate } = await who.call('getConversionRate', { from: 'SGD' });
    const request = { from: 'SGD', amount: '136' };
    expect((await who.refusal('convertCash', { ...request, shownRate: '0.8' })).code).toBe(
      'rate_changed',
    );
    await who.call('convertCash', { ...request, shownRate: rate });
    expect(await who.account()).toMatchObject({ cashUsd: '100.00', cashSgd: '0.00' });
    expect((await (await trader(server, { AUD: '150' }, { region: 'AU' })).account()).cashUsd).toBe(
      '100.00',
    );
  });
});

describe('as time passes', () => {
  test('a split posted twice changes the position once, and cancels its open orders', async () => {
    await feedQuotes(server, { MSFT: '600' });
    const who = await trader(server, { USD: '1800' });
    await who.place({ symbol: 'MSFT', qty: '3' });
    const sale = await who.place({ symbol: 'MSFT', side: 'sell', qty: '2', limitPrice: '650' });
    const split = { symbol: 'MSFT', kind: 'split', exDate: '2027-01-07', value: '10' };
    await feedAction(server, split);
    await server.moveTo('2027-01-07T15:00:00Z');
    await feedAction(server, split);
    expect(await who.positions()).toMatchObject([
      { qty: '30.000000', availableQty: '30.000000', avgCost: '60.00', value: '1800.00' },
    ]);
    expect(await read(who, sale)).toMatchObject({
      status: 'cancelled',
      rejectReason: expect.stringMatching(/split/),
    });
    expect((await who.refusal('previewOrder', who.order({ qty: '1' }))).code).toBe('stale_quote');
  });

  test('an SG order queues over lunch, waits for a price from after it, and pays 0.08%', async () => {
    await server.moveTo('2027-01-08T04:55:00Z');
    await feedQuotes(server, { D05: '40' });
    const who = await trader(server, { SGD: '9000' });
    const order = await who.place({ symbol: 'D05', qty: '200' });
    await server.moveTo('2027-01-08T05:01:00Z');
    expect(await read(who, order)).toMatchObject({ status: 'open', fee: '6.40' });
    await feedQuotes(server, { D05: '41' });
    expect(await read(who, order)).toMatchObject({ status: 'filled', fee: '6.56' });
    expect((await who.account()).availableSgd).toBe('793.44');
  });

  test('auto-invest buys on the next open day, and says why when it cannot', async () => {
    const who = await trader(server, { USD: '60' });
    await server.moveTo('2027-01-14T02:00:00Z');
    const plan = await who.call('createAutoInvestPlan', {
      symbol: 'AAPL',
      amount: '50',
      frequency: 'weekly',
      dayOfRun: 1,
      secondFactor: who.secondFactor,
    });
    expect(plan.nextRunDate).toBe('2027-01-19');
    async function run(day) {
      await server.moveTo(`${day}T14:55:00Z`);
      await quote('200');
      await server.moveTo(`${day}T15:05:00Z`);
      return (await who.call('listAutoInvestPlans')).items[0];
    }
    expect((await run('2027-01-19')).nextRunDate).toBe('2027-01-25');
    expect((await run('2027-01-25')).lastRun.skipReason).toBe('Insufficient funds');
    await who.call('updateAutoInvestPlan', { id: plan.id, status: 'paused' });
    expect((await run('2027-02-01')).lastRun.date).toBe('2027-01-25');
    expect(
      (await who.call('updateAutoInvestPlan', { id: plan.id, status: 'active' })).nextRunDate,
    ).toBe('2027-02-08');
    await who.call('deleteAutoInvestPlan', { id: plan.id });
    expect(await who.positions()).toMatchObject([{ qty: '0.250000' }]);
    expect(await who.account()).toMatchObject({ monthKey: '2027-02', freeTradesUsedMonth: 0 });
  });

  test('a limit order expires after 90 days and frees its cash', async () => {
    const who = await trader(server, { USD: '100' });
    const order = await who.place({ qty: '1', limitPrice: '50' });
    await server.moveTo('2027-05-01T15:05:00Z');
    expect((await read(who, order)).status).toBe('open');
    await server.moveTo('2027-05-02T15:05:00Z');
    expect((await read(who, order)).rejectReason).toMatch(/expired/);
    expect((await who.account()).availableUsd).toBe('100.00');
  });

  test("a market order after a half day's close stays open until Monday", async () => {
    await server.moveTo('2027-11-26T19:00:00Z');
    await quote('200');
    const who = await trader(server, { USD: '500' });
    const order = await who.place({ qty: '1' });
    expect(order).toMatchObject({ status: 'open', queuedUntil: '2027-11-29T14:30:00.000Z' });
    await server.moveTo('2027-11-29T14:30:00Z');
    await quote('202');
    expect(await read(who, order)).toMatchObject({ status: 'filled', avgFillPrice: '202.00' });
  });
});
