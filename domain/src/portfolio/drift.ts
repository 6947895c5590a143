import type { RebalancePreview } from '../api/portfolios';
import { cash, max, percentOf, sum, units, ZERO, type Decimal } from '../money';
import { afterTrades, stakeValue, type Stake, type Trade } from './dealing';

export const DRIFT_LIMIT_PCT = 5;

interface Asset {
  targetPct: Decimal;
  value: Decimal;
}

/** Funds summed by asset: a class in a Core portfolio, and the fund itself in the others. */
export function byAsset(funds: readonly (Asset & { assetKey: string })[]): Map<string, Asset> {
  const assets = new Map<string, Asset>();
  for (const { assetKey, targetPct, value } of funds) {
    const known = assets.get(assetKey);
    assets.set(assetKey, {
      targetPct: known ? known.targetPct.plus(targetPct) : targetPct,
      value: known ? known.value.plus(value) : value,
    });
  }
  return assets;
}

function assetsOf(stakes: readonly Stake[]): Map<string, Asset> {
  return byAsset(stakes.map((stake) => ({ ...stake, value: stakeValue(stake) })));
}

function totalOf(assets: Map<string, Asset>): Decimal {
  return sum([...assets.values()].map(({ value }) => value));
}

/** The largest distance of an asset from its target, in points; null while nothing is held. */
export function driftPct(stakes: readonly Stake[]): string | null {
  const assets = assetsOf(stakes);
  const total = totalOf(assets);
  let widest = ZERO;
  for (const { targetPct, value } of assets.values()) {
    widest = max(widest, value.times(100).minus(total.times(targetPct)).abs());
  }
  return percentOf(widest, total.times(100));
}

/** Judged at the two decimals that people see, so a drift shown as 5.00 never rebalances. */
export function hasDrifted(stakes: readonly Stake[]): boolean {
  return Number(driftPct(stakes)) > DRIFT_LIMIT_PCT;
}

/** The trades of a rebalance and each asset's weight before and after them. */
export function describeRebalance(
  stakes: readonly Stake[],
  trades: readonly Trade[],
): RebalancePreview {
  const [before, after] = [assetsOf(stakes), assetsOf(afterTrades(stakes, trades))];
  const [totalBefore, totalAfter] = [totalOf(before), totalOf(after)];
  return {
    weights: [...before].map(([assetKey, { targetPct, value }]) => ({
      assetKey,
      targetPct: targetPct.round().toNumber(),
      beforePct: percentOf(value, totalBefore) ?? cash(0),
      afterPct: percentOf(after.get(assetKey)?.value ?? 0, totalAfter) ?? cash(0),
    })),
    trades: trades.map((trade) => ({
      fundSymbol: trade.symbol,
      side: trade.units.gt(0) ? 'buy' : 'sell',
      units: units(trade.units.abs()),
      amount: cash(trade.amount.abs()),
    })),
  };
}
