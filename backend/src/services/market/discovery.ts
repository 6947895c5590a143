import type { ReplyOf } from '@wealth/domain/api';
import type { QuotedInstrument } from '@wealth/domain/api/market';
import { BUNDLED_INSTRUMENTS, COLLECTIONS } from '@wealth/domain/catalog/instruments';
import { quoteFreshness } from '@wealth/domain/market/freshness';
import { MARKET_CODES } from '@wealth/domain/market/markets';
import { notFound } from '@wealth/domain/refusal';
import type { Ctx } from '../../runtime/context';
import { marketHours, readClosures } from './closures';
import { readInstruments } from './instruments';
import { withQuotes } from './quotes';

const MOVERS = 5;

export async function quotedInstruments(
  ctx: Ctx,
  symbols: readonly string[],
): Promise<QuotedInstrument[]> {
  const instruments = await readInstruments(ctx);
  return withQuotes(
    ctx,
    symbols.flatMap((symbol) => instruments.get(symbol) ?? []),
  );
}

/** Movers come from the bundled instruments, as a full listing's would all be penny stocks. */
export async function getDiscovery(ctx: Ctx): Promise<ReplyOf<'getDiscovery'>> {
  const [now, closures] = [ctx.clock.now(), await readClosures(ctx)];
  const changeOf = ({ quote }: QuotedInstrument) => Number(quote?.changePct ?? 0);
  const ranked = (
    await quotedInstruments(
      ctx,
      BUNDLED_INSTRUMENTS.map(({ symbol }) => symbol),
    )
  )
    .filter(({ quote }) => quoteFreshness(quote?.asOf, now) !== 'stale')
    .sort((a, b) => changeOf(b) - changeOf(a));
  return {
    markets: MARKET_CODES.map((market) => marketHours(market, now, closures)),
    gainers: ranked.filter((each) => changeOf(each) > 0).slice(0, MOVERS),
    losers: ranked
      .filter((each) => changeOf(each) < 0)
      .reverse()
      .slice(0, MOVERS),
    collections: [...COLLECTIONS],
  };
}

export async function getCollection(ctx: Ctx, key: string): Promise<ReplyOf<'getCollection'>> {
  const collection = COLLECTIONS.find((each) => each.key === key);
  if (!collection) throw notFound('This collection');
  return { ...collection, items: await quotedInstruments(ctx, collection.symbols) };
}
