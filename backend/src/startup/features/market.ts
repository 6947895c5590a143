import { feedRoutes } from '../../routes/feed';
import { marketRoutes, marketStaffRoutes } from '../../routes/market';
import type { Feature, Wiring } from '../../runtime/feature';
import { wake } from '../../runtime/jobs';
import { simulatedHistoryJob } from '../../sandbox/market/history';
import { fillInDay, simulatedQuoteJobs, startTicking } from '../../sandbox/market/ticker';
import { pruneDayPricesJob } from '../../services/market/charts';
import { marketAttention } from '../../services/market/health';
import { saveBundledInstruments } from '../../services/market/instruments';
import { purgeWatchlist } from '../../services/market/watchlist';
import { Audience } from '../../websocket/audience';
import { startStream } from '../../websocket/stream';

export function marketFeature({ ctx, settle }: Wiring): Feature {
  const isSimulated = ctx.config.MODE === 'sandbox' && ctx.config.SANDBOX_MARKET;
  const audience = new Audience(ctx);
  return {
    routes: {
      ...feedRoutes(settle),
      ...marketRoutes(isSimulated ? fillInDay : undefined),
      ...marketStaffRoutes,
    },
    jobs: [...(isSimulated ? [simulatedHistoryJob, ...simulatedQuoteJobs] : []), pruneDayPricesJob],
    async prepare(ctx) {
      await saveBundledInstruments(ctx);
      if (!isSimulated) return;
      await wake(ctx, simulatedHistoryJob.name);
      await wake(ctx, 'quotesWanted');
    },
    async start(ctx, server) {
      const stopStream = startStream(ctx, server, audience);
      const stopTicking = isSimulated
        ? startTicking(ctx, (symbol) => audience.isWatched(symbol))
        : undefined;
      return async () => {
        stopStream();
        await stopTicking?.();
      };
    },
    attention: marketAttention,
    purge: purgeWatchlist,
  };
}
