import type { OrderRequest } from '../api/brokerage';
import type { Day } from '../days';
import { formatMoney } from '../format';
import { tradingDayOnOrAfter, tradingHours, type Closures } from '../market/calendar';
import { MARKETS, type Market } from '../market/markets';
import { dec, units } from '../money';
import { Refusal } from '../refusal';
import type { Tradable } from './planOrder';

/** Prices are at their most erratic in a session's first minutes. */
const AFTER_OPENING_MS = 30 * 60_000;

/** When a run that is due on a day takes place. A closed day moves it to the next open one. */
export function runTime(market: Market, due: Day, closures: Closures): Date {
  const { opensAt } = tradingHours(market, tradingDayOnOrAfter(market, due, closures));
  return new Date(opensAt.getTime() + AFTER_OPENING_MS);
}

/** The ordinary market order for one run: by amount in the US, in whole lots in Singapore. */
export function recurringBuy(instrument: Tradable, amount: string, price: string): OrderRequest {
  const { symbol, market, lotSize } = instrument;
  const buy = { symbol, side: 'buy', type: 'market' } as const;
  if (market === 'US') return { ...buy, notional: amount };

  const lotCost = dec(price).times(lotSize);
  const lots = dec(amount).minus(dec(amount).mod(lotCost)).div(lotCost);
  if (lots.eq(0)) {
    const cost = formatMoney(lotCost, MARKETS[market].currency);
    const message = `One board lot of ${lotSize} ${symbol} costs ${cost}, which is more than the amount.`;
    throw new Refusal('below_one_lot', message, { field: 'amount' });
  }
  return { ...buy, qty: units(lots.times(lotSize)) };
}
