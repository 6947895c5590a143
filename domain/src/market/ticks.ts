import { dec, type Decimal, type DecimalLike } from '../money';
import type { Market } from './markets';

export interface Ticked {
  market: Market;
  /** SGX sets one tick per ETF, whatever its price. */
  fixedTick?: string | null;
}

/** The tick that applies below each price, and the one above them all. */
const BANDS: Record<Market, { below: number; tick: string }[]> = {
  SG: [
    { below: 0.2, tick: '0.001' },
    { below: 1, tick: '0.005' },
  ],
  US: [{ below: 1, tick: '0.0001' }],
};
const WIDEST_TICK = '0.01';

/** The smallest step between prices at this level. */
export function tickSize({ market, fixedTick }: Ticked, price: DecimalLike): string {
  return fixedTick ?? BANDS[market].find(({ below }) => Number(price) < below)?.tick ?? WIDEST_TICK;
}

export function isOnTick(instrument: Ticked, price: DecimalLike): boolean {
  return dec(price).mod(tickSize(instrument, price)).eq(0);
}

export function roundToTick(instrument: Ticked, price: DecimalLike): Decimal {
  const tick = tickSize(instrument, price);
  return dec(price).div(tick).round(0).times(tick);
}
