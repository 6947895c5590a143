import type { Quote } from '@wealth/domain/api/market';
import { quoteFreshness, type Freshness } from '@wealth/domain/market/freshness';
import { useEffect } from 'react';
import { followQuote } from '../services/quoteStream';
import { newerQuote, useQuotes } from '../store/quotes';
import { useIsInFront } from './useIsInFront';
import { useServerNow } from './useServerNow';

const AGE_CHECK_MS = 5000;

/**
 * A symbol's latest quote, pushed while the screen is in front. `fetched` is the one that came
 * with the screen's own data. While any quote is followed, an order update refreshes the screen.
 */
export function useLiveQuote(symbol: string, fetched?: Quote | null): Quote | null {
  const isInFront = useIsInFront();
  useEffect(() => (isInFront ? followQuote(symbol) : undefined), [isInFront, symbol]);
  const pushed = useQuotes((quotes) => quotes[symbol]);
  return newerQuote(fetched, pushed);
}

/** By the server's clock. */
export function useFreshness(asOf: string | null | undefined): Freshness {
  return quoteFreshness(asOf, useServerNow(AGE_CHECK_MS));
}
