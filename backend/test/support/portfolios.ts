import { FUNDS } from '@wealth/domain/catalog/funds';
import { REITS } from '@wealth/domain/catalog/reits';
import { addDays } from '@wealth/domain/days';
import { isTradingDay } from '@wealth/domain/market/calendar';
import { fund } from './funding';
import { feedCloses } from './market';

/** US$100 for every US fund, and S$2 for every SG fund and REIT. */
export const FLAT_PRICES = Object.fromEntries([
  ...FUNDS.map(({ symbol, market }) => [symbol, market === 'US' ? '100' : '2']),
  ...REITS.map(({ symbol }) => [symbol, '2']),
]);

/** The day of the next closes that both markets strike. Call it between the US close and Singapore's. */
export async function nextDealingDay(server) {
  const now = await server.now();
  let day = addDays(now.slice(0, 10), now.slice(11) < '09:00' ? 0 : 1);
  while (!isTradingDay('US', day, []) || !isTradingDay('SG', day, [])) day = addDays(day, 1);
  return day;
}

/** Feeds that day's closes, flat unless given, and moves the clock past them. */
export async function strikeCloses(server, prices = {}) {
  const day = await nextDealingDay(server);
  await feedCloses(server, day, { ...FLAT_PRICES, ...prices });
  await server.moveTo(`${day}T23:00:00Z`);
  return day;
}

export function weights(byKey) {
  return Object.entries(byKey).map(([assetKey, weightPct]) => ({ assetKey, weightPct }));
}

export const GOAL = {
  name: 'First home',
  category: 'house',
  targetAmount: '100000',
  targetDate: '2047-01-01',
  monthlyContribution: '500',
  type: 'core',
};

/** A US dollar portfolio that is half SPY and half AGG. */
export const HALVES = {
  type: 'custom',
  currency: 'USD',
  allocation: weights({ SPY: 50, AGG: 50 }),
};

/** Creates a goal, and gives what its owner can do with it. */
export async function openPortfolio(server, owner, goal = {}) {
  const { portfolio } = await owner.call('createGoal', { ...GOAL, ...goal });
  const { id, currency } = portfolio;
  const { bankAccountId, secondFactor } = owner;
  const target = { targetType: 'portfolio', targetId: id, currency };
  const withdrawal = (amount) => ({
    ...target,
    ...(amount === 'all' ? { all: true } : { amount }),
    bankAccountId,
    secondFactor,
  });
  return {
    ...portfolio,
    owner,
    target,
    withdrawal,
    read: () => owner.call('getPortfolio', { id }),
    deposit: (amount) => fund(server, owner, { ...target, amount }),
    withdraw: (amount) => owner.call('createWithdrawal', withdrawal(amount)),
    close: () => owner.call('closePortfolio', { id, bankAccountId, secondFactor }),
    /** Units by symbol. */
    async units() {
      const { holdings } = await owner.call('getPortfolio', { id });
      return Object.fromEntries(holdings.map((each) => [each.fundSymbol, Number(each.units)]));
    },
    activity: async (kind) => (await owner.call('listTransactions', { targetId: id, kind })).items,
  };
}
