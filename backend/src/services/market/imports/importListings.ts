import type { FeedReceipt } from '@wealth/domain/api/feed';
import { BUNDLED_INSTRUMENTS, SGX_ETF_TICK } from '@wealth/domain/catalog/instruments';
import { MARKETS, qualifiedSymbol } from '@wealth/domain/market/markets';
import { CURRENCIES } from '@wealth/domain/money';
import { inTransaction, lockName, type Ctx } from '../../../runtime/context';
import { saveInstruments } from '../instruments';
import type { Listing } from './listingFile';

const BUNDLED = new Set(BUNDLED_INSTRUMENTS.map(({ market, symbol }) => market + symbol));

/**
 * A symbol names an asset in the ledger for good. So a code that is a currency, or that the other
 * market already uses, gets its market's suffix. Bundled instruments keep their own descriptions.
 */
export function importListings(ctx: Ctx, listings: readonly Listing[]): Promise<FeedReceipt> {
  return inTransaction(ctx, async (ctx) => {
    await lockName(ctx, 'instruments');
    const existing = await ctx.db
      .selectFrom('instruments')
      .select(['symbol', 'market', 'code'])
      .execute();
    const symbols = new Map(existing.map(({ market, code, symbol }) => [market + code, symbol]));
    const taken = new Set<string>([...CURRENCIES, ...symbols.values()]);

    function symbolOf({ market, code }: Listing): string {
      const symbol =
        symbols.get(market + code) ?? (taken.has(code) ? qualifiedSymbol(code, market) : code);
      taken.add(symbol);
      return symbol;
    }

    await saveInstruments(
      ctx,
      listings
        .filter(({ market, code }) => !BUNDLED.has(market + code))
        .map((listing) => ({
          ...listing,
          symbol: symbolOf(listing),
          lotSize: MARKETS[listing.market].lotSize,
          fixedTick: listing.market === 'SG' && listing.kind === 'etf' ? SGX_ETF_TICK : null,
        })),
    );
    return { accepted: listings.length, held: 0, skipped: [] };
  });
}
