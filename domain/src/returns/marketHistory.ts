import type { Currency } from '../money';
import { LEVEL_OF_ONE, SAME_CURRENCY, type Level, type Rate } from './exact';

/** Levels in time order, each with the instant (epoch ms) from which it is known. */
export interface Series {
  times: readonly number[];
  levels: readonly Level[];
}

export interface MarketHistory {
  prices: ReadonlyMap<string, Series & { currency: Currency }>;
  perUsd: ReadonlyMap<Currency, Series>;
}

/** The position of the last level known at an instant, or -1. */
export function indexAt({ times }: Series, at: number): number {
  let [low, high] = [0, times.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((times[middle] ?? Infinity) <= at) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

function perUsdAt(market: MarketHistory, currency: Currency, at: number): Level | undefined {
  if (currency === 'USD') return LEVEL_OF_ONE;
  const series = market.perUsd.get(currency);
  return series?.levels[indexAt(series, at)];
}

/** The last rate known at an instant, or null if there has never been one. */
export function rateAt(
  market: MarketHistory,
  fromCurrency: Currency,
  toCurrency: Currency,
  at: number,
): Rate | null {
  if (fromCurrency === toCurrency) return SAME_CURRENCY;
  const from = perUsdAt(market, fromCurrency, at);
  const to = perUsdAt(market, toCurrency, at);
  return from && to ? { from, to } : null;
}
