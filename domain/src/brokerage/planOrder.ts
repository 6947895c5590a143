import type { OrderPreview, OrderRequest } from '../api/brokerage';
import { MAX_AMOUNT } from '../api/fields';
import { formatMoney, formatNumber, formatPercent, formatPrice } from '../format';
import { quoteFreshness } from '../market/freshness';
import { MARKETS } from '../market/markets';
import { isOnTick, roundToTick, tickSize, type Ticked } from '../market/ticks';
import { cash, dec, max, min, roundCash, roundUnits, units, type Decimal } from '../money';
import { Refusal } from '../refusal';
import { feeOn, feeTermsFor, type FeeSchedule, type FeeTerms } from './fees';
import { isWithinLimit, orderTotal } from './fills';

export const MIN_US_ORDER = '1.00';
export const ORDER_LIFETIME_DAYS = 90;
const MARKET_BUY_HEADROOM = '1.05';
const FAR_LIMIT_PCT = 10;

export interface Tradable extends Ticked {
  symbol: string;
  lotSize: number;
  halted: boolean;
}

/** All that decides whether an order is accepted, and on what terms. */
export interface OrderFacts {
  instrument: Tradable;
  quote: { price: string; asOf: Date | string } | null | undefined;
  now: Date;
  marketIsOpen: boolean;
  fees: FeeSchedule;
  freeTradesRemaining: number;
  /** In the instrument's currency. */
  availableCash: string;
  availableQty: string;
}

export interface OrderPlan extends OrderPreview, FeeTerms {
  /** Null for a buy by amount. A sale by amount is fixed as a quantity. */
  qty: string | null;
}

function refuse(code: string, message: string, field?: keyof OrderRequest): never {
  throw new Refusal(code, message, { field });
}

/** The price to trade by, or a refusal that says why the instrument cannot be traded now. */
export function tradablePrice({
  instrument,
  quote,
  now,
}: Pick<OrderFacts, 'instrument' | 'quote' | 'now'>): string {
  if (instrument.halted) refuse('trading_halted', `Trading in ${instrument.symbol} is halted.`);
  if (!quote || quoteFreshness(quote.asOf, now) === 'stale') {
    const cause = `there has been no quote for ${instrument.symbol} in the last 15 minutes`;
    refuse('stale_quote', `Trading is disabled because ${cause}.`);
  }
  return quote.price;
}

function checkedLimit({ type, limitPrice }: OrderRequest, instrument: Tradable): string | null {
  if (type === 'market') {
    if (limitPrice) refuse('unexpected_limit', 'A market order has no limit price.', 'limitPrice');
    return null;
  }
  if (!limitPrice) refuse('limit_required', 'Enter a limit price.', 'limitPrice');
  if (!isOnTick(instrument, limitPrice)) {
    const tick = tickSize(instrument, limitPrice);
    const nearest = max(roundToTick(instrument, limitPrice), tick);
    const example = formatPrice(nearest, MARKETS[instrument.market].currency);
    refuse('off_tick', `This price moves in steps of ${tick}. Try ${example}.`, 'limitPrice');
  }
  return limitPrice;
}

function requestedQty(request: OrderRequest, facts: OrderFacts, price: Decimal): Decimal {
  const { qty, notional } = request;
  if (qty && notional) refuse('size_twice', 'Give a quantity or an amount, not both.', 'notional');
  if (qty) return dec(qty);
  if (!notional) refuse('size_required', 'Enter a quantity or an amount.', 'qty');
  if (facts.instrument.market !== 'US') {
    const lots = `whole board lots of ${facts.instrument.lotSize} shares`;
    refuse('amount_not_allowed', `Singapore orders are in ${lots}, not by amount.`, 'notional');
  }
  // Selling what a position is worth, to the cent, must leave no crumb behind.
  const sellsAll =
    request.side === 'sell' && roundCash(price.times(facts.availableQty)).eq(notional);
  return sellsAll ? dec(facts.availableQty) : roundUnits(dec(notional).div(price));
}

function checkSize(request: OrderRequest, facts: OrderFacts, qty: Decimal, amount: Decimal): void {
  const { symbol, market, lotSize } = facts.instrument;
  const field = request.notional ? 'notional' : 'qty';
  const sellsAll = request.side === 'sell' && qty.gt(0) && qty.eq(facts.availableQty);
  if (sellsAll) return;
  if (market === 'SG' && !qty.mod(lotSize).eq(0)) {
    refuse('broken_lot', `Singapore orders must be whole board lots of ${lotSize} shares.`, field);
  }
  if (request.side === 'sell' && qty.gt(facts.availableQty)) {
    const available = formatNumber(facts.availableQty);
    refuse('insufficient_shares', `You have ${available} ${symbol} available to sell.`, field);
  }
  if (market === 'US' && amount.lt(MIN_US_ORDER)) {
    const minimum = formatMoney(MIN_US_ORDER, 'USD');
    refuse('below_minimum', `A US order must be worth at least ${minimum}.`, field);
  }
  if (qty.eq(0)) refuse('below_minimum', `That is too little for any part of a share.`, field);
  if (amount.gt(MAX_AMOUNT)) {
    const most = formatMoney(MAX_AMOUNT, MARKETS[market].currency);
    refuse('above_maximum', `An order can be worth at most ${most}.`, field);
  }
}

function limitWarning(limitPrice: string, quoted: string, marketable: boolean): string | null {
  const gapPct = dec(limitPrice).minus(quoted).div(quoted).times(100);
  if (gapPct.abs().lte(FAR_LIMIT_PCT)) return null;
  const gap = `${formatPercent(gapPct.abs(), { places: 0 })} ${gapPct.gt(0) ? 'above' : 'below'}`;
  const outcome = marketable ? 'gives you little protection' : 'may never be reached';
  return `Your limit is ${gap} the market price, so it ${outcome}.`;
}

/**
 * The one rule behind the ticket, the preview and the order. It throws a refusal for an order
 * that is wrong in itself. Missing cash is a `shortfall`, so that its cost can still be shown.
 */
export function planOrder(request: OrderRequest, facts: OrderFacts): OrderPlan {
  const { side } = request;
  const { instrument, availableCash, freeTradesRemaining } = facts;
  const limitPrice = checkedLimit(request, instrument);
  const quoted = tradablePrice(facts);
  // A sale gets the market's price when that is above its limit.
  const price = side === 'sell' ? max(limitPrice ?? 0, quoted) : dec(limitPrice ?? quoted);

  const qty = requestedQty(request, facts, price);
  const value = request.notional ? dec(request.notional) : qty.times(price);
  const amount = roundCash(value);
  checkSize(request, facts, qty, amount);

  const usesFreeTrade = instrument.market === 'US' && freeTradesRemaining > 0;
  const terms = feeTermsFor(instrument.market, facts.fees, usesFreeTrade);
  const fee = feeOn(terms, side, value);
  const total = dec(orderTotal(side, amount, fee));
  const marketable = isWithinLimit({ side, limitPrice }, quoted);

  const costCanRise = request.type === 'market' && !request.notional;
  const most = costCanRise ? value.times(MARKET_BUY_HEADROOM) : value;
  const cashHold = min(roundCash(most).plus(feeOn(terms, side, most)), max(availableCash, total));

  return {
    ...terms,
    // A fee that a small sale's proceeds have capped must not grow back with the price.
    feeMinimum: cash(min(terms.feeMinimum, fee)),
    qty: side === 'buy' && request.notional ? null : units(qty),
    estimatedQty: units(qty),
    fee: cash(fee),
    freeTradesRemaining,
    usesFreeTrade,
    currency: MARKETS[instrument.market].currency,
    price: price.toFixed(),
    amount: cash(amount),
    total: cash(total),
    hold: side === 'buy' ? cash(cashHold) : units(qty),
    shortfall: side === 'buy' && total.gt(availableCash) ? cash(total.minus(availableCash)) : null,
    waitsFor: facts.marketIsOpen ? (marketable ? null : 'price') : 'opening',
    warning: limitPrice && limitWarning(limitPrice, quoted, marketable),
  };
}
