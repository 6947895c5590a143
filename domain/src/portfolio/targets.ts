import { findFund, type Fund } from '../catalog/funds';
import { findReit, REITS } from '../catalog/reits';
import { findTheme } from '../catalog/themes';
import { apportion, dec, sum, type Decimal } from '../money';
import { Refusal } from '../refusal';
import {
  isCoreAsset,
  weightsProblem,
  type AllocationTarget,
  type CoreAsset,
  type PortfolioType,
} from './weights';

/** Each Core asset's funds, with their shares of that asset. */
export const CORE_FUNDS: Record<CoreAsset, Record<string, string>> = {
  equity: { SPY: '0.8', EEM: '0.2' },
  bond: { AGG: '1' },
  commodity: { GLD: '1' },
};

export const INCOME_ALLOCATION: readonly AllocationTarget[] = Object.entries({
  VCSH: 20,
  LQD: 20,
  HYG: 15,
  EMB: 15,
  MBH: 15,
  QL3: 10,
  A35: 5,
}).map(([assetKey, weightPct]) => ({ assetKey, weightPct }));

const REIT_CAP_PCT = 10;

function wholeWeights(total: number, shares: Map<string, Decimal>): AllocationTarget[] {
  const weights = apportion(total, [...shares.values()], 0);
  return [...shares.keys()].map((assetKey, index) => ({
    assetKey,
    weightPct: Number(weights[index]),
  }));
}

/** By market value, with the largest capped and their excess spread over the rest. */
function reitAllocation(): AllocationTarget[] {
  const capped: AllocationTarget[] = [];
  const rest = new Map(REITS.map(({ symbol, marketValue }) => [symbol, dec(marketValue)]));
  const left = (): number => 100 - capped.length * REIT_CAP_PCT;
  for (const [assetKey, size] of rest) {
    if (size.times(left()).lte(sum(rest.values()).times(REIT_CAP_PCT))) break;
    capped.push({ assetKey, weightPct: REIT_CAP_PCT });
    rest.delete(assetKey);
  }
  return [...capped, ...wholeWeights(left(), rest)];
}

/** Equal over the themes, then equal over each theme's funds. */
function thematicAllocation(keys: readonly string[]): AllocationTarget[] {
  const refuse = (message: string): Refusal =>
    new Refusal('invalid_themes', message, { field: 'themes' });
  if (!keys.length) throw refuse('Choose at least one theme.');
  const shares = new Map<string, Decimal>();
  for (const key of new Set(keys)) {
    const funds = findTheme(key)?.funds;
    if (!funds) throw refuse(`"${key}" is not one of the themes.`);
    const share = dec(1).div(funds.length);
    for (const symbol of funds) shares.set(symbol, share.plus(shares.get(symbol) ?? 0));
  }
  return wholeWeights(100, shares);
}

function chosenAllocation(
  type: 'core' | 'custom',
  allocation: readonly AllocationTarget[],
): AllocationTarget[] {
  const unknown = type === 'custom' && allocation.find(({ assetKey }) => !findFund(assetKey));
  const problem = unknown
    ? `${unknown.assetKey} is not one of the curated funds.`
    : weightsProblem(type, allocation);
  if (problem) throw new Refusal('invalid_weights', problem, { field: 'allocation' });
  return [...allocation];
}

interface PortfolioChoice {
  type: PortfolioType;
  allocation?: readonly AllocationTarget[] | undefined;
  themes?: readonly string[] | undefined;
}

/** The targets of any type of portfolio. Throws a `Refusal` for a choice that cannot be saved. */
export function allocationFor({
  type,
  allocation = [],
  themes = [],
}: PortfolioChoice): AllocationTarget[] {
  if (type === 'income') return [...INCOME_ALLOCATION];
  if (type === 'reit') return reitAllocation();
  return type === 'thematic' ? thematicAllocation(themes) : chosenAllocation(type, allocation);
}

export interface FundTarget {
  symbol: string;
  assetKey: string;
  weightPct: Decimal;
}

/** The funds that an allocation buys. */
export function fundTargets(allocation: readonly AllocationTarget[]): FundTarget[] {
  return allocation
    .filter(({ weightPct }) => weightPct > 0)
    .flatMap(({ assetKey, weightPct }) =>
      Object.entries(isCoreAsset(assetKey) ? CORE_FUNDS[assetKey] : { [assetKey]: '1' }).map(
        ([symbol, share]) => ({ symbol, assetKey, weightPct: dec(share).times(weightPct) }),
      ),
    );
}

/** The asset that a holding counts towards, even once its target is zero. */
export function assetKeyOf(type: PortfolioType, symbol: string): string {
  const asset = Object.entries(CORE_FUNDS).find(([, funds]) => symbol in funds)?.[0];
  return type === 'core' && asset ? asset : symbol;
}

export type FundFacts = Pick<
  Fund,
  'name' | 'market' | 'currency' | 'expenseRatioPct' | 'yieldPct' | 'payoutFrequency'
>;

/** A curated fund or a REIT. A REIT is held directly, so no fund charges for it. */
export function fundFacts(symbol: string): FundFacts {
  const reit = findReit(symbol);
  if (reit) return { ...reit, market: 'SG', currency: 'SGD', expenseRatioPct: '0' };
  const fund = findFund(symbol);
  if (!fund) throw new Error(`${symbol} is held by a portfolio but is not in the catalogue`);
  return fund;
}

/** A figure of each fund, averaged by the allocation's weights. */
export function weightedAverage(
  allocation: readonly AllocationTarget[],
  figure: (fund: FundFacts) => Decimal | string,
): Decimal {
  return sum(
    fundTargets(allocation).map(({ symbol, weightPct }) =>
      weightPct.times(figure(fundFacts(symbol))),
    ),
  ).div(100);
}

export function expenseRatioPct(allocation: readonly AllocationTarget[]): Decimal {
  return weightedAverage(allocation, (fund) => fund.expenseRatioPct);
}
