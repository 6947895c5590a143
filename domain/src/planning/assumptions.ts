import { findFund } from '../catalog/funds';
import { expenseRatioPct, fundTargets, weightedAverage } from '../portfolio/targets';
import type { AllocationTarget } from '../portfolio/weights';

export type MarketClass = 'equity' | 'theme' | 'property' | 'bond' | 'commodity';

/** An average year and how widely years vary around it, as fractions. */
export interface Outlook {
  meanReturn: number;
  volatility: number;
}

/** Round, long-run planning figures before costs. They are assumptions, not forecasts. */
const OUTLOOKS: Record<MarketClass, Outlook> = {
  equity: { meanReturn: 0.075, volatility: 0.16 },
  theme: { meanReturn: 0.08, volatility: 0.24 },
  property: { meanReturn: 0.06, volatility: 0.16 },
  bond: { meanReturn: 0.04, volatility: 0.06 },
  commodity: { meanReturn: 0.04, volatility: 0.15 },
};

/** How closely each class follows world shares. Two classes correlate by the product of theirs. */
const MARKET_LINK: Record<MarketClass, number> = {
  equity: 1,
  theme: 0.8,
  property: 0.65,
  bond: 0.2,
  commodity: 0.15,
};

function classOf(symbol: string): MarketClass {
  const fund = findFund(symbol);
  if (!fund) return 'property';
  return fund.sleeve === 'theme' ? 'theme' : fund.assetClass;
}

/** The allocation's fractions by class. */
export function classShares(allocation: readonly AllocationTarget[]): Map<MarketClass, number> {
  const shares = new Map<MarketClass, number>();
  for (const { symbol, weightPct } of fundTargets(allocation)) {
    const key = classOf(symbol);
    shares.set(key, (shares.get(key) ?? 0) + weightPct.toNumber() / 100);
  }
  return shares;
}

/** Net of the funds' costs and, where income is paid out, of that income. */
export function outlookOf(allocation: readonly AllocationTarget[], paysOut = false): Outlook {
  const shares = [...classShares(allocation)];
  let [meanReturn, variance] = [0, 0];
  for (const [a, shareA] of shares) {
    meanReturn += shareA * OUTLOOKS[a].meanReturn;
    for (const [b, shareB] of shares) {
      const correlation = a === b ? 1 : MARKET_LINK[a] * MARKET_LINK[b];
      variance += shareA * shareB * OUTLOOKS[a].volatility * OUTLOOKS[b].volatility * correlation;
    }
  }
  const leavingPct = expenseRatioPct(allocation).plus(
    paysOut ? weightedAverage(allocation, (fund) => fund.yieldPct) : 0,
  );
  return { meanReturn: meanReturn - leavingPct.toNumber() / 100, volatility: Math.sqrt(variance) };
}
