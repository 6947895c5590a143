import type { RiskBand } from '../api/user';
import { monthsBetween } from '../days';
import { DEFAULT_WEIGHTS } from '../portfolio/weights';
import { classShares } from './assumptions';
import { equityCeilingPct } from './glidePath';
import type { Plan } from './projection';

export interface RiskWarning {
  against: 'band' | 'horizon';
  /** Shares and property, which can fall furthest. */
  riskyPct: number;
  suitablePct: number;
}

/** Where the weights are riskier than the investor's band, or than the time left allows. */
export function riskWarnings(plan: Plan, band: RiskBand | null): RiskWarning[] {
  const shares = classShares(plan.allocation);
  const riskyPct = Math.round(
    100 *
      (['equity', 'theme', 'property'] as const).reduce(
        (total, key) => total + (shares.get(key) ?? 0),
        0,
      ),
  );
  const limits = {
    band: band ? DEFAULT_WEIGHTS[band].equity : 100,
    horizon: plan.glidePath ? 100 : equityCeilingPct(monthsBetween(plan.today, plan.targetDate)),
  };
  return (['band', 'horizon'] as const)
    .map((against) => ({ against, riskyPct, suitablePct: limits[against] }))
    .filter(({ suitablePct }) => riskyPct > suitablePct);
}
