import type { Gains } from '../api/brokerage';
import {
  cash,
  CURRENCIES,
  dec,
  percentOf,
  sum,
  type Currency,
  type Decimal,
  type DecimalLike,
} from '../money';
import { costOfSale } from './fills';

/** A figure in every currency that a user can display. Null where a trade had no exchange rate. */
export type InEachCurrency = Record<Currency, string | null>;

/** What a position cost and what its sales have gained, each trade at its own day's rate. */
export interface TradeTotals {
  cost: InEachCurrency;
  realised: InEachCurrency;
}

export interface Trade {
  side: 'buy' | 'sell';
  qty: DecimalLike;
  /** The shares held before this trade. */
  owned: DecimalLike;
  amountIn: (currency: Currency) => Decimal | null;
}

function inEachCurrency(figure: (currency: Currency) => DecimalLike | null): InEachCurrency {
  const entries = CURRENCIES.map((currency) => [currency, cashOrNull(figure(currency))]);
  return Object.fromEntries(entries) as InEachCurrency;
}

function cashOrNull(value: DecimalLike | null): string | null {
  return value === null ? null : cash(value);
}

function sumOfKnown(values: readonly (DecimalLike | null)[]): Decimal | null {
  const known = values.filter((value) => value !== null);
  return known.length === values.length ? sum(known) : null;
}

export const NO_TRADES: TradeTotals = {
  cost: inEachCurrency(() => 0),
  realised: inEachCurrency(() => 0),
};

/** A moving average without fees, which restarts after a full sale. */
export function afterTrade({ cost, realised }: TradeTotals, trade: Trade): TradeTotals {
  const { side, qty, owned, amountIn } = trade;
  if (side === 'buy') {
    return { realised, cost: inEachCurrency((each) => sumOfKnown([cost[each], amountIn(each)])) };
  }
  const costLeaving = (currency: Currency): Decimal | null =>
    cost[currency] === null ? null : costOfSale(cost[currency], owned, qty).neg();
  return {
    cost: inEachCurrency((each) =>
      dec(qty).eq(owned) ? 0 : sumOfKnown([cost[each], costLeaving(each)]),
    ),
    realised: inEachCurrency((each) =>
      sumOfKnown([realised[each], amountIn(each), costLeaving(each)]),
    ),
  };
}

export function gainsOf(
  currency: Currency,
  cost: DecimalLike | null,
  value: DecimalLike | null,
  realised: DecimalLike | null,
): Gains {
  const gain = cost === null || value === null ? null : dec(cash(value)).minus(cost);
  return {
    currency,
    cost: cashOrNull(cost),
    value: cashOrNull(value),
    unrealisedGain: cashOrNull(gain),
    unrealisedPct: gain && percentOf(gain, cost ?? 0),
    realisedGain: cashOrNull(realised),
  };
}

export function totalGains(currency: Currency, parts: readonly Gains[]): Gains {
  const total = (figure: 'cost' | 'value' | 'realisedGain'): Decimal | null =>
    sumOfKnown(parts.map((part) => part[figure]));
  return gainsOf(currency, total('cost'), total('value'), total('realisedGain'));
}

/** Per share, with two to four decimals: "84.00", "0.995". */
export function averagePrice(amount: DecimalLike, qty: DecimalLike): string {
  const price = dec(qty).eq(0) ? dec(0) : dec(amount).div(qty);
  return price.toFixed(4).replace(/0{1,2}$/, '');
}
