import { CORE_STEP_PCT, type CoreWeights } from '../portfolio/weights';

export const FINAL_EQUITY_PCT = 20;
export const MONTHS_PER_STEP = 6;

/** The most equity that leaves time to recover from a fall: 20% at the date, and 5 more per half year before it. */
export function equityCeilingPct(monthsLeft: number): number {
  const steps = Math.floor(Math.max(monthsLeft, 0) / MONTHS_PER_STEP);
  return Math.min(FINAL_EQUITY_PCT + steps * CORE_STEP_PCT, 100);
}

/** Moves any equity above the ceiling into bonds. */
export function glideWeights(weights: CoreWeights, monthsLeft: number): CoreWeights {
  const excess = Math.max(weights.equity - equityCeilingPct(monthsLeft), 0);
  return { ...weights, equity: weights.equity - excess, bond: weights.bond + excess };
}
