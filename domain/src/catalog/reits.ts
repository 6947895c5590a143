import type { PayoutFrequency } from './funds';
import reits from './reits.json';

/** One of the 20 largest REITs on SGX, all priced in SGD. Its figures are indicative. */
export interface Reit {
  symbol: string;
  name: string;
  sector: string;
  /** In millions of SGD. */
  marketValue: number;
  yieldPct: string;
  payoutFrequency: PayoutFrequency;
}

/** Largest first. */
export const REITS = reits as readonly Reit[];

export function findReit(symbol: string): Reit | undefined {
  return REITS.find((reit) => reit.symbol === symbol);
}
