import { DEFAULT_SETTINGS, type Settings } from '@wealth/domain/settings';
import { readState, writeState } from '../../db/platformState';
import { inTransaction, lockName, type Ctx } from '../../runtime/context';
import { sharedCache } from '../../runtime/sharedCache';

const KEY = 'settings';

async function readStored(ctx: Ctx): Promise<Settings> {
  const stored = (await readState(ctx.db, KEY)) as Partial<Settings> | undefined;
  return { ...DEFAULT_SETTINGS, ...stored };
}

const cache = sharedCache(KEY, readStored);

export const readSettings = cache.read;

export function updateSettings(ctx: Ctx, changes: Partial<Settings>): Promise<Settings> {
  return inTransaction(ctx, async (ctx) => {
    await lockName(ctx, KEY);
    const settings = { ...(await readStored(ctx)), ...changes };
    await writeState(ctx.db, KEY, settings);
    cache.changed(ctx);
    return settings;
  });
}
