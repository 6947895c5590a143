import { LRUCache } from 'lru-cache';
import type { Bus } from '../../runtime/bus';
import { afterCommit, type Ctx } from '../../runtime/context';
import { wake } from '../../runtime/jobs';

const askedByServer = new WeakMap<Bus, LRUCache<string, true>>();

/**
 * Like `wake`, but costs no statement when this process has already committed the same wake-up.
 * Thousands of orders wait for one opening.
 */
export async function wakeOnce(ctx: Ctx, signal: string, at: string): Promise<void> {
  const asked = askedByServer.get(ctx.bus) ?? new LRUCache<string, true>({ max: 100 });
  askedByServer.set(ctx.bus, asked);
  if (new Date(at) > ctx.clock.now() && asked.has(signal + at)) return;
  await wake(ctx, signal, new Date(at));
  afterCommit(ctx, () => asked.set(signal + at, true));
}
