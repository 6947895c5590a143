import { wholeList } from '../db/queries';
import type { Routes } from '../middleware/route';
import type { Feature } from '../runtime/feature';
import { readSettings, updateSettings } from '../services/settings/settings';

export function platformRoutes(features: () => Feature[]): Routes {
  return {
    getPlatform: async (ctx) => ({
      mode: ctx.config.MODE,
      sentryDsn: ctx.config.SENTRY_DSN ?? null,
      now: ctx.clock.now().toISOString(),
    }),
    getSettings: (ctx) => readSettings(ctx),
    updateSettings: (ctx, { body }) => updateSettings(ctx, body),

    async listAttention(ctx) {
      const items = await Promise.all(features().map((feature) => feature.attention?.(ctx) ?? []));
      return wholeList(items.flat());
    },
  };
}
