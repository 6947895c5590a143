import { cash, dec, min, roundCash, roundUnits, type Decimal, type DecimalLike } from '../money';
import { feeOn, type FeeTerms } from './fees';

/** An order as far as it has got. */
export interface OrderProgress extends FeeTerms {
  side: 'buy' | 'sell';
  /** Null for a buy by amount, whose quantity follows from the price. */
  qty: string | null;
  notional: string | null;
  limitPrice: string | null;
  filledQty: string;
  /** Quantity times price over all fills, unrounded. */
  filledValue: string;
  feeCharged: string;
  /** What is still held: cash for a buy, shares for a sale. */
  held: string;
}

export interface FillEffect {
  /** The cash that this fill trades, before its part of the fee. */
  amount: Decimal;
  fee: Decimal;
  filledQty: Decimal;
  filledValue: Decimal;
  complete: boolean;
}

export function isWithinLimit(
  { side, limitPrice }: Pick<OrderProgress, 'side' | 'limitPrice'>,
  price: DecimalLike,
): boolean {
  if (limitPrice === null) return true;
  return side === 'buy' ? dec(price).lte(limitPrice) : dec(price).gte(limitPrice);
}

/** How much the order still wants at this price. */
export function remainingQty(order: OrderProgress, price: DecimalLike): Decimal {
  if (order.qty !== null) return dec(order.qty).minus(order.filledQty);
  const unspent = dec(order.notional ?? 0).minus(order.filledValue);
  return roundUnits(unspent.div(price));
}

/**
 * Rounds the running totals rather than each fill, so that an order costs the same
 * in one fill as in many, and its fee is charged once.
 */
export function effectOfFill(
  order: OrderProgress,
  qty: DecimalLike,
  price: DecimalLike,
): FillEffect {
  const filledValue = dec(qty).times(price).plus(order.filledValue);
  return {
    amount: roundCash(filledValue).minus(roundCash(order.filledValue)),
    fee: feeOn(order, order.side, filledValue).minus(order.feeCharged),
    filledQty: dec(qty).plus(order.filledQty),
    filledValue,
    complete: remainingQty(order, price).lte(qty),
  };
}

/** Whether the rest of a buy would cost more at this price than the order holds. */
export function outrunsHold(order: OrderProgress, price: DecimalLike): boolean {
  if (order.side === 'sell') return false;
  const { amount, fee } = effectOfFill(order, remainingQty(order, price), price);
  return amount.plus(fee).gt(order.held);
}

/** The part of a holding's cost that leaves with a sale. Selling everything leaves exactly none. */
export function costOfSale(cost: DecimalLike, owned: DecimalLike, sold: DecimalLike): Decimal {
  return roundCash(dec(cost).times(min(sold, owned)).div(owned));
}

/** What a buy costs, or what a sale brings, with its fee. */
export function orderTotal(side: 'buy' | 'sell', amount: DecimalLike, fee: DecimalLike): string {
  return cash(side === 'buy' ? dec(amount).plus(fee) : dec(amount).minus(fee));
}
