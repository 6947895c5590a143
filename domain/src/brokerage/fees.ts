import { cash, dec, max, min, roundCash, ZERO, type Decimal, type DecimalLike } from '../money';
import type { Settings } from '../settings';

export const SG_FEE_PCT = '0.08';

export type FeeSchedule = Pick<Settings, 'freeUsTradesPerMonth' | 'usFlatFee' | 'sgMinimumFee'>;

/** Fixed when an order is placed, so that a later change of the settings cannot reach it. */
export interface FeeTerms {
  feeMinimum: string;
  feePct: string;
}

export function feeTermsFor(market: 'SG' | 'US', schedule: FeeSchedule, free: boolean): FeeTerms {
  if (market === 'SG') return { feeMinimum: schedule.sgMinimumFee, feePct: SG_FEE_PCT };
  return { feeMinimum: cash(free ? 0 : schedule.usFlatFee), feePct: '0' };
}

/** The whole fee of an order that has traded this much. A sale never costs more than it brings. */
export function feeOn(terms: FeeTerms, side: 'buy' | 'sell', traded: DecimalLike): Decimal {
  if (dec(traded).eq(0)) return ZERO;
  const fee = max(terms.feeMinimum, roundCash(dec(traded).times(terms.feePct).div(100)));
  return side === 'sell' ? min(fee, roundCash(traded)) : fee;
}
