import { DEFAULT_SETTINGS, type Settings } from '@wealth/domain/settings';
import { readState, writeState } from '../../db/platformState';
import { RECONNECTED, type Bus, type Topic } from '../../runtime/bus';
import { afterCommit, inTransaction, lockName, type Ctx } from '../../runtime/context';

const KEY = 'settings';
const SETTINGS_CHANGED: Topic<null> = { name: 'settingsChanged' };

interface Cache {
  settings?: Settings;
  changes: number;
}
const caches = new WeakMap<Bus, Cache>();

function cacheOf({ bus }: Ctx): Cache {
  const existing = caches.get(bus);
  if (existing) return existing;
  const cache: Cache = { changes: 0 };
  for (const topic of [SETTINGS_CHANGED, RECONNECTED]) {
    bus.subscribe(topic, () =>
      Object.assign(cache, { settings: undefined, changes: cache.changes + 1 }),
    );
  }
  caches.set(bus, cache);
  return cache;
}

async function readStored(ctx: Ctx): Promise<Settings> {
  return {
    ...DEFAULT_SETTINGS,
    ...((await readState(ctx.db, KEY)) as Partial<Settings> | undefined),
  };
}

/** Costs no query, except after a change. */
export async function readSettings(ctx: Ctx): Promise<Settings> {
  const cache = cacheOf(ctx);
  if (cache.settings) return cache.settings;
  const changesBefore = cache.changes;
  const settings = await readStored(ctx);
  if (cache.changes === changesBefore) cache.settings = settings;
  return settings;
}

export function updateSettings(ctx: Ctx, changes: Partial<Settings>): Promise<Settings> {
  return inTransaction(ctx, async (ctx) => {
    await lockName(ctx, KEY);
    const settings = { ...(await readStored(ctx)), ...changes };
    await writeState(ctx.db, KEY, settings);
    afterCommit(ctx, () => ctx.bus.publish(SETTINGS_CHANGED, null));
    return settings;
  });
}
