import type { RiskBand } from '../api/user';

export const PORTFOLIO_TYPES = ['core', 'income', 'reit', 'thematic', 'custom'] as const;
export type PortfolioType = (typeof PORTFOLIO_TYPES)[number];

export const CORE_ASSETS = ['equity', 'bond', 'commodity'] as const;
export type CoreAsset = (typeof CORE_ASSETS)[number];
export type CoreWeights = Record<CoreAsset, number>;

/** `assetKey` is one of `CORE_ASSETS` in a Core portfolio, and a fund's symbol in the others. */
export interface AllocationTarget {
  assetKey: string;
  weightPct: number;
}

export const CORE_STEP_PCT = 5;
export const CUSTOM_LIMITS = { minFunds: 2, maxFunds: 10, minPct: 5, maxPct: 50 } as const;
export const WEIGHTS_MUST_TOTAL = 'Weights must total 100%';

export const DEFAULT_WEIGHTS: Record<RiskBand, CoreWeights> = {
  Conservative: { equity: 30, bond: 60, commodity: 10 },
  Balanced: { equity: 60, bond: 30, commodity: 10 },
  Aggressive: { equity: 85, bond: 5, commodity: 10 },
};

export function isCoreAsset(assetKey: string): assetKey is CoreAsset {
  return (CORE_ASSETS as readonly string[]).includes(assetKey);
}

export function hasEditableAllocation(type: PortfolioType): type is 'core' | 'custom' {
  return type === 'core' || type === 'custom';
}

export function toAllocation(weights: CoreWeights): AllocationTarget[] {
  return CORE_ASSETS.map((assetKey) => ({ assetKey, weightPct: weights[assetKey] }));
}

export function toCoreWeights(allocation: readonly AllocationTarget[]): CoreWeights {
  const weightOf = (asset: CoreAsset): number =>
    allocation.find(({ assetKey }) => assetKey === asset)?.weightPct ?? 0;
  return { equity: weightOf('equity'), bond: weightOf('bond'), commodity: weightOf('commodity') };
}

export function totalWeight(allocation: readonly AllocationTarget[]): number {
  return allocation.reduce((total, { weightPct }) => total + weightPct, 0);
}

/** What is wrong with the weights that a user chose, or null when they can be saved. */
export function weightsProblem(
  type: 'core' | 'custom',
  allocation: readonly AllocationTarget[],
): string | null {
  if (new Set(allocation.map(({ assetKey }) => assetKey)).size < allocation.length) {
    return 'Give each asset one weight only.';
  }
  if (allocation.some(({ weightPct }) => !Number.isInteger(weightPct) || weightPct < 0)) {
    return 'Weights must be whole numbers from 0 to 100.';
  }
  return type === 'core' ? coreProblem(allocation) : customProblem(allocation);
}

function coreProblem(allocation: readonly AllocationTarget[]): string | null {
  if (!allocation.every(({ assetKey }) => isCoreAsset(assetKey))) {
    return 'A Core portfolio takes weights for equity, bond and commodity.';
  }
  if (totalWeight(allocation) !== 100) return WEIGHTS_MUST_TOTAL;
  const inSteps = allocation.every(({ weightPct }) => weightPct % CORE_STEP_PCT === 0);
  return inSteps ? null : `Core weights go in steps of ${CORE_STEP_PCT}%.`;
}

function customProblem(allocation: readonly AllocationTarget[]): string | null {
  const { minFunds, maxFunds, minPct, maxPct } = CUSTOM_LIMITS;
  if (allocation.length < minFunds || allocation.length > maxFunds) {
    return `Choose ${minFunds} to ${maxFunds} funds.`;
  }
  if (allocation.some(({ weightPct }) => weightPct < minPct || weightPct > maxPct)) {
    return `Each fund must be from ${minPct}% to ${maxPct}%.`;
  }
  return totalWeight(allocation) === 100 ? null : WEIGHTS_MUST_TOTAL;
}
