import { sql } from 'kysely';
import type { Instrument, Quote } from '@wealth/domain/api/market';
import { dec, percentOf, type DecimalLike } from '@wealth/domain/money';
import type { Topic } from '../../runtime/bus';
import type { Ctx } from '../../runtime/context';

export interface StoredQuote extends Quote {
  previousClose: string | null;
  size: string | null;
  /** Rises with each new quote of the symbol, and not with an exact repeat. */
  revision: number;
}

/** The symbols whose quotes have changed. */
export const QUOTES_CHANGED: Topic<string[]> = { name: 'quotesChanged' };

/** A price as it is sent: exact, with at least cents. */
export function priceText(price: DecimalLike): string {
  const value = dec(price);
  return value.round(2).eq(value) ? value.toFixed(2) : value.toFixed();
}

/** The latest quotes in the order asked, restated for any split since. One query. */
export async function readQuotes(
  ctx: Ctx,
  symbols: readonly string[],
): Promise<Map<string, StoredQuote>> {
  if (symbols.length === 0) return new Map();
  const { rows } = await sql<Omit<StoredQuote, 'change' | 'changePct'>>`
    select symbol, q.* from unnest(${symbols}::text[]) with ordinality as asked(symbol, position),
      quote_as_of(symbol, ${ctx.clock.now()}) q
    order by position
  `.execute(ctx.db);
  return new Map(
    rows.map((row) => {
      const { price, previousClose } = row;
      const moved = previousClose === null ? null : dec(price).minus(previousClose);
      const change = moved && priceText(moved);
      const changePct = moved && percentOf(moved, previousClose ?? 0);
      return [row.symbol, { ...row, price: priceText(price), change, changePct }];
    }),
  );
}

export async function withQuotes<Listed extends Instrument>(
  ctx: Ctx,
  instruments: readonly Listed[],
): Promise<(Listed & { quote: StoredQuote | null })[]> {
  const quotes = await readQuotes(
    ctx,
    instruments.map(({ symbol }) => symbol),
  );
  return instruments.map((each) => ({ ...each, quote: quotes.get(each.symbol) ?? null }));
}
