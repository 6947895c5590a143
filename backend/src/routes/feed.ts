import type { FeedReceipt } from '@wealth/domain/api/feed';
import type { Routes } from '../middleware/route';
import { feedActions } from '../services/market/feed/actions';
import { feedCloses } from '../services/market/feed/closes';
import { feedQuotes } from '../services/market/feed/quotes';
import { feedRates } from '../services/market/feed/rates';

/** Each call replies once the fills, deals and distributions that follow from it are done. */
export function feedRoutes(settle: () => Promise<void>): Routes {
  async function settled(feeding: Promise<FeedReceipt>): Promise<FeedReceipt> {
    const receipt = await feeding;
    await settle();
    return receipt;
  }

  return {
    feedQuotes: (ctx, { body }) => feedQuotes(ctx, body.items, settle),
    feedCloses: (ctx, { body }) => settled(feedCloses(ctx, body.items)),
    feedRates: (ctx, { body }) => settled(feedRates(ctx, body.items)),
    feedActions: (ctx, { body }) => settled(feedActions(ctx, body.items)),
  };
}
