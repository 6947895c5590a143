import { fund } from './funding';
import { investor } from './people';

/** 10:00 in New York on a Wednesday. */
export const US_OPEN = '2027-01-06T15:00:00.000Z';

/** An investor with a funded brokerage account: `trader(server, { USD: '100' })`. */
export async function trader(server, cash = {}, who = {}) {
  const owner = await investor(server, who);
  const { id } = await owner.call('openBrokerage');
  const target = { targetType: 'brokerage', targetId: id };
  for (const [currency, amount] of Object.entries(cash)) {
    await fund(server, owner, { ...target, amount, currency });
  }
  const order = (fields) => ({
    symbol: 'AAPL',
    side: 'buy',
    type: fields.limitPrice ? 'limit' : 'market',
    secondFactor: owner.secondFactor,
    ...fields,
  });
  return {
    ...owner,
    target,
    order,
    /** Places an order, and gives it as it reads afterwards. */
    async place(fields) {
      const placed = await owner.call('placeOrder', order(fields));
      return owner.call('getOrder', { id: placed.id });
    },
    account: () => owner.call('getBrokerage'),
    positions: async (query = {}) => (await owner.call('listPositions', query)).items,
  };
}
