import type { Quote } from '@wealth/domain/api/market';
import { create } from 'zustand';

/** The latest quote of each symbol. A row selects its own, so a tick redraws nothing else. */
export const useQuotes = create<Partial<Record<string, Quote>>>(() => ({}));

export function newerQuote(known: Quote | null | undefined, arrived: Quote | null | undefined) {
  return (known && (!arrived || known.asOf > arrived.asOf) ? known : arrived) ?? null;
}

export function receiveQuotes(quotes: Quote[]): void {
  const known = useQuotes.getState();
  const news = quotes.filter((quote) => newerQuote(known[quote.symbol], quote) === quote);
  useQuotes.setState(Object.fromEntries(news.map((quote) => [quote.symbol, quote])));
}
