import { MARKETS, type Market } from '../market/markets';
import funds from './funds.json';

export type Sleeve = 'equity' | 'bond' | 'commodity' | 'income' | 'theme';
export type PayoutFrequency = 'monthly' | 'quarterly' | 'semiannual' | 'annual' | 'none';

export const PAYOUTS_PER_YEAR: Record<PayoutFrequency, number> = {
  monthly: 12,
  quarterly: 4,
  semiannual: 2,
  annual: 1,
  none: 0,
};

/** A curated fund. Its figures are indicative, and are percentages: "0.09" is 0.09% a year. */
export interface Fund {
  symbol: string;
  name: string;
  market: Market;
  currency: 'SGD' | 'USD';
  sleeve: Sleeve;
  assetClass: 'equity' | 'bond' | 'commodity';
  expenseRatioPct: string;
  yieldPct: string;
  payoutFrequency: PayoutFrequency;
  factSheet: {
    issuer: string;
    /** What it holds, in a few words. */
    holds: string;
    summary: string;
    /** From 1, like cash, to 5, which can halve in a year. */
    risk: number;
  };
}

export const FUNDS: readonly Fund[] = (funds as Omit<Fund, 'currency'>[]).map((fund) => ({
  ...fund,
  currency: MARKETS[fund.market].currency,
}));

const bySymbol = new Map(FUNDS.map((fund) => [fund.symbol, fund]));

export function findFund(symbol: string): Fund | undefined {
  return bySymbol.get(symbol);
}
