export const DELAYED_AFTER_MS = 60_000;
export const STALE_AFTER_MS = 15 * 60_000;

/** A `delayed` quote carries a badge. A `stale` one also disables trading. */
export type Freshness = 'live' | 'delayed' | 'stale';

/** `now` is the server's time. Having no quote counts as stale. */
export function quoteFreshness(asOf: Date | string | null | undefined, now: Date): Freshness {
  const age = asOf ? now.getTime() - new Date(asOf).getTime() : Infinity;
  if (age > STALE_AFTER_MS) return 'stale';
  return age > DELAYED_AFTER_MS ? 'delayed' : 'live';
}
