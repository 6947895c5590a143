import type { FeedReceipt } from '@wealth/domain/api/feed';
import type { Market } from '@wealth/domain/market/markets';
import { Refusal } from '@wealth/domain/refusal';
import type { Ctx } from '../../../runtime/context';
import { readInstruments } from '../instruments';

/** Counts what a feed call leaves out, by reason. */
export class Tally {
  private readonly skipped = new Map<string, number>();

  constructor(private readonly given: number) {}

  skip(reason: string): void {
    this.skipped.set(reason, (this.skipped.get(reason) ?? 0) + 1);
  }

  /** One bad item must not stop a vendor's whole batch, but a batch of nothing else is refused. */
  receipt(held = 0): FeedReceipt {
    const skipped = [...this.skipped].map(([reason, count]) => ({ reason, count }));
    const accepted = skipped.reduce((left, { count }) => left - count, this.given);
    if (accepted === 0 && skipped[0]) {
      throw new Refusal('feed_refused', skipped[0].reason, { field: 'items' });
    }
    return { accepted, held, skipped };
  }
}

/** The items that name an instrument, each with its market. */
export async function withMarkets<Item extends { symbol: string }>(
  ctx: Ctx,
  items: readonly Item[],
  tally: Tally,
): Promise<(Item & { market: Market })[]> {
  const instruments = await readInstruments(ctx);
  return items.flatMap((item) => {
    const market = instruments.get(item.symbol)?.market;
    if (!market) tally.skip(`No instrument has the symbol ${item.symbol}.`);
    return market ? { ...item, market } : [];
  });
}

/** Of the items that share a key, the last one stands. */
export function lastOfEach<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] {
  return [...new Map(items.map((item) => [keyOf(item), item])).values()];
}
