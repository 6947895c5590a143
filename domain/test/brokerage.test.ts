import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { recurringBuy, runTime } from '../src/brokerage/autoInvest';
import { effectOfFill, outrunsHold, remainingQty } from '../src/brokerage/fills';
import { afterTrade, gainsOf, NO_TRADES } from '../src/brokerage/gains';
import { isWorking, ORDER_STATUSES, statusAfter } from '../src/brokerage/orderState';
import { planOrder } from '../src/brokerage/planOrder';
import { cash, dec, roundUnits, ZERO } from '../src/money';

const now = new Date('2027-01-06T15:00:00Z');
const AAPL = { symbol: 'AAPL', market: 'US', lotSize: 1, halted: false };
const D05 = { symbol: 'D05', market: 'SG', lotSize: 100, halted: false };
const SEEDED = { seed: 5, numRuns: 500 };

function plan(request, { price = '200', ...facts } = {}) {
  const instrument = request.symbol === 'D05' ? D05 : AAPL;
  return planOrder(
    { symbol: 'AAPL', side: 'buy', type: request.limitPrice ? 'limit' : 'market', ...request },
    {
      instrument,
      quote: { price, asOf: now },
      now,
      marketIsOpen: true,
      fees: { freeUsTradesPerMonth: 1, usFlatFee: '1.49', sgMinimumFee: '1.98' },
      freeTradesRemaining: 0,
      availableCash: '900000000.00',
      availableQty: '0',
      ...facts,
    },
  );
}

describe('planning an order', () => {
  test('a US trade is free while one is left, and flat afterwards', () => {
    expect(plan({ notional: '5.00' }, { freeTradesRemaining: 1 })).toMatchObject({
      estimatedQty: '0.025000',
      fee: '0.00',
      hold: '5.00',
    });
    expect(plan({ notional: '5.00' })).toMatchObject({ fee: '1.49', total: '6.49' });
  });

  test('an SG trade pays 0.08% with a minimum, and never takes the free trade', () => {
    const sg = (qty) => plan({ symbol: 'D05', qty }, { price: '10', freeTradesRemaining: 1 });
    expect(sg('100')).toMatchObject({ fee: '1.98', usesFreeTrade: false });
    expect(sg('1000').fee).toBe('8.00');
  });

  test('a market buy by quantity holds up to 5% more, as far as cash allows', () => {
    const hold = (availableCash) => plan({ qty: '1' }, { availableCash });
    expect(hold('1000.00').hold).toBe('211.49');
    expect(hold('201.49')).toMatchObject({ hold: '201.49', shortfall: null });
    expect(hold('201.48').shortfall).toBe('0.01');
  });

  test('a whole position sells under US$1 or as an odd lot, for a fee within its proceeds', () => {
    const crumb = plan(
      { side: 'sell', qty: '0.003333' },
      { price: '240', availableQty: '0.003333' },
    );
    expect(crumb).toMatchObject({ amount: '0.80', fee: '0.80', total: '0.00' });
    expect(plan({ symbol: 'D05', side: 'sell', qty: '150' }, { availableQty: '150' }).qty).toBe(
      '150.000000',
    );
  });

  test("selling a position's value by amount leaves no crumb", () => {
    const sale = plan(
      { side: 'sell', notional: '10.00' },
      { price: '300', availableQty: '0.033332' },
    );
    expect(sale.qty).toBe('0.033332');
  });

  test('a very low limit does not shrink the fee of a sale', () => {
    const sale = plan({ side: 'sell', qty: '1', limitPrice: '0.01' }, { availableQty: '1' });
    expect(sale).toMatchObject({ fee: '1.49', feeMinimum: '1.49' });
    expect(sale.warning).toMatch(/below the market price, so it gives you little protection/);
  });

  test('it says what the order will wait for, and warns of a far limit', () => {
    expect(plan({ qty: '1' }, { marketIsOpen: false }).waitsFor).toBe('opening');
    expect(plan({ qty: '1', limitPrice: '180' })).toMatchObject({
      waitsFor: 'price',
      warning: null,
    });
    expect(plan({ qty: '1', limitPrice: '20' }).warning).toMatch(/90% below .* never be reached/);
  });

  test.each([
    [{ symbol: 'D05', qty: '150' }, {}, /board lots of 100/],
    [{ symbol: 'D05', qty: '100.5' }, {}, /board lots of 100/],
    [{ symbol: 'D05', notional: '500.00' }, {}, /not by amount/],
    [{ symbol: 'D05', qty: '100', limitPrice: '0.503' }, {}, /steps of 0.005. Try S\$0.505/],
    [{ notional: '0.99' }, {}, /at least US\$1.00/],
    [{ qty: '0.004' }, {}, /at least US\$1.00/],
    [{ qty: '999999999' }, {}, /at most/],
    [{ qty: '1', notional: '5.00' }, {}, /not both/],
    [{}, {}, /quantity or an amount/],
    [{ qty: '1', type: 'limit' }, {}, /Enter a limit price/],
    [{ qty: '1', type: 'market', limitPrice: '5' }, {}, /no limit price/],
    [{ side: 'sell', qty: '60' }, { availableQty: '50' }, /50 AAPL available/],
    [{ qty: '1' }, { quote: null }, /15 minutes/],
    [{ qty: '1' }, { now: new Date('2027-01-06T15:15:01Z') }, /15 minutes/],
    [{ qty: '1' }, { instrument: { ...AAPL, halted: true } }, /halted/],
  ])('%j is refused with its cause', (request, facts, cause) => {
    expect(() => plan(request, facts)).toThrow(cause);
  });
});

describe('filling an order', () => {
  const thousandths = (min, max) => fc.integer({ min, max }).map((count) => dec(count).div(1000));
  const buys = fc.oneof(
    fc.record({ notional: thousandths(1000, 9e6).map(cash) }),
    fc.record({ qty: thousandths(1000, 9e5).map(String) }),
    fc.record({
      symbol: fc.constant('D05'),
      qty: fc.integer({ min: 1, max: 90 }).map((lots) => `${lots}00`),
    }),
  );
  const prices = thousandths(2000, 9e5).map(cash);
  const slices = fc.array(fc.record({ share: thousandths(1, 999), move: thousandths(900, 1100) }));

  function placed(request, planned) {
    const progress = { filledQty: '0', filledValue: '0', feeCharged: '0', held: planned.hold };
    return { side: 'buy', notional: null, limitPrice: null, ...request, ...planned, ...progress };
  }

  function fill(order, qty, price) {
    const effect = effectOfFill(order, qty, price);
    expect(effect.amount.gte(0) && effect.fee.gte(0)).toBe(true);
    return {
      ...order,
      filledQty: effect.filledQty.toFixed(),
      filledValue: effect.filledValue.toFixed(),
      feeCharged: cash(effect.fee.plus(order.feeCharged)),
      held: cash(dec(order.held).minus(effect.amount).minus(effect.fee)),
    };
  }

  test('however it is sliced, a buy at the previewed price pays the previewed fee once', () => {
    fc.assert(
      fc.property(buys, prices, slices, (request, price, parts) => {
        const planned = plan(request, { price });
        let order = placed(request, planned);
        for (const { share } of [...parts, { share: 1 }]) {
          order = fill(order, roundUnits(remainingQty(order, price).times(share)), price);
        }
        expect(order.feeCharged).toBe(planned.fee);
        expect(order.filledQty).toBe(dec(planned.estimatedQty).toFixed());
        expect(cash(dec(planned.hold).minus(order.held))).toBe(planned.total);
      }),
      SEEDED,
    );
  });

  test('a buy never spends more than it holds, and only a market buy by quantity is outrun', () => {
    fc.assert(
      fc.property(buys, prices, slices, fc.boolean(), (buy, price, parts, limited) => {
        const request = limited ? { ...buy, limitPrice: price } : buy;
        let order = placed(request, plan(request, { price }));
        for (const { share, move } of [...parts, { share: 1, move: dec(1) }]) {
          if (limited && move.gt(1)) continue;
          const at = move.times(price).round(4);
          if (outrunsHold(order, at)) {
            expect(limited || 'notional' in buy).toBe(false);
            return;
          }
          order = fill(order, roundUnits(remainingQty(order, at).times(share)), at);
          expect(dec(order.held).gte(0)).toBe(true);
        }
      }),
      SEEDED,
    );
  });

  test("a sale's fee passes neither its proceeds nor, in the US, the preview", () => {
    fc.assert(
      fc.property(thousandths(1, 3000), prices, slices, (qty, price, parts) => {
        const request = { side: 'sell', qty: qty.div(100).toFixed() };
        const planned = plan(request, { price, availableQty: request.qty });
        let order = placed(request, planned);
        for (const { share, move } of parts) {
          const at = move.times(price);
          const part = roundUnits(remainingQty(order, at).times(share));
          const effect = effectOfFill(order, part, at);
          expect(effect.fee.lte(effect.amount)).toBe(true);
          order = fill(order, part, at);
        }
        expect(dec(order.feeCharged).lte(planned.fee)).toBe(true);
      }),
      SEEDED,
    );
  });
});

test('nothing changes an order that has ended, and a part-filled one is never rejected', () => {
  for (const status of ORDER_STATUSES.filter((each) => !isWorking(each))) {
    for (const event of ['accept', 'fillPart', 'fillRest', 'cancel', 'reject']) {
      expect(statusAfter(status, event)).toBeNull();
    }
  }
  expect(statusAfter('partially_filled', 'reject')).toBe('cancelled');
  expect(statusAfter('partially_filled', 'accept')).toBeNull();
});

describe('gains', () => {
  const trade = (side, qty, owned, usd, sgd) => ({
    side,
    qty,
    owned,
    amountIn: (currency) => ({ USD: dec(usd), SGD: sgd && dec(sgd) })[currency] ?? null,
  });

  test('a gain in US dollars can be a loss in Singapore dollars', () => {
    const { cost } = afterTrade(NO_TRADES, trade('buy', 10, ZERO, 1000, 1360));
    expect(gainsOf('USD', cost.USD, 1020, 0).unrealisedGain).toBe('20.00');
    expect(gainsOf('SGD', cost.SGD, '1315.80', 0).unrealisedGain).toBe('-44.20');
  });

  test('a trade without a rate leaves that currency unavailable until the position restarts', () => {
    const bought = afterTrade(NO_TRADES, trade('buy', 4, 0, 200, null));
    expect(gainsOf('SGD', bought.cost.SGD, 260, 0).unrealisedGain).toBeNull();
    const sold = afterTrade(bought, trade('sell', 4, 4, 240, 312));
    expect(sold).toMatchObject({ cost: { SGD: '0.00' }, realised: { USD: '40.00', SGD: null } });
  });
});

describe('auto-invest', () => {
  test('an SG run buys the whole lots that the amount covers', () => {
    expect(recurringBuy(D05, '500.00', '2.10').qty).toBe('200.000000');
    expect(() => recurringBuy(D05, '200.00', '2.10')).toThrow(/costs S\$210.00/);
  });

  test('a run due on a holiday takes place after the next opening', () => {
    expect(runTime('US', '2027-01-18', []).toISOString()).toBe('2027-01-19T15:00:00.000Z');
  });
});
