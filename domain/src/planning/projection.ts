import { addMonths, monthsBetween, type Day } from '../days';
import { toAllocation, toCoreWeights, type AllocationTarget } from '../portfolio/weights';
import { outlookOf } from './assumptions';
import { glideWeights } from './glidePath';
import { chanceOfReaching, monthlyGrowth, outcomesAfter, type MonthlyGrowth } from './outcomes';

/** A plan is an estimate and never moves money, so its amounts are ordinary numbers. */
export interface Plan {
  today: Day;
  targetDate: Day;
  target: number;
  value: number;
  monthly: number;
  allocation: readonly AllocationTarget[];
  glidePath: boolean;
  paysOut: boolean;
}

export interface ProjectedPoint {
  date: Day;
  paidIn: number;
  poor: number;
  typical: number;
  good: number;
}

export const ON_TRACK_CHANCE_PCT = 70;

/** One market in ten is worse than the poor one, and one in ten better than the good one. */
const TENTH_Z = 1.2816;
const MAX_POINTS = 36;

/** The growth of each month until the target date, following the glide path if there is one. */
export function growthByMonth({
  today,
  targetDate,
  allocation,
  glidePath,
  paysOut,
}: Plan): MonthlyGrowth[] {
  const count = Math.max(monthsBetween(today, targetDate), 0);
  const chosen = toCoreWeights(allocation);
  const byEquity = new Map<number, MonthlyGrowth>();
  return Array.from({ length: count }, (_, month) => {
    const weights = glidePath ? glideWeights(chosen, count - month) : chosen;
    const growth =
      byEquity.get(weights.equity) ??
      monthlyGrowth(outlookOf(glidePath ? toAllocation(weights) : allocation, paysOut));
    byEquity.set(weights.equity, growth);
    return growth;
  });
}

/** A whole percentage, rounded down. While there is time left, it never claims certainty. */
export function chancePct(plan: Plan, months = growthByMonth(plan)): number {
  if (months.length === 0) return plan.value >= plan.target ? 100 : 0;
  const chance = chanceOfReaching(outcomesAfter(plan.value, plan.monthly, months), plan.target);
  return Math.min(Math.floor(chance * 100), 99);
}

export interface Projection {
  points: ProjectedPoint[];
  final: ProjectedPoint;
  chancePct: number;
  isOnTrack: boolean;
}

export function project(plan: Plan): Projection {
  const months = growthByMonth(plan);
  const pointAt = (month: number): ProjectedPoint => {
    const outcomes = outcomesAfter(plan.value, plan.monthly, months.slice(0, month));
    return {
      date: month === months.length ? plan.targetDate : addMonths(plan.today, month),
      paidIn: plan.value + plan.monthly * month,
      poor: outcomes(-TENTH_Z),
      typical: outcomes(0),
      good: outcomes(TENTH_Z),
    };
  };
  const steps = Math.min(months.length, MAX_POINTS);
  const final = pointAt(months.length);
  const earlier = Array.from({ length: steps }, (_, step) =>
    pointAt(Math.round((step * months.length) / steps)),
  );
  const chance = chancePct(plan, months);
  return {
    points: [...earlier, final],
    final,
    chancePct: chance,
    isOnTrack: chance >= ON_TRACK_CHANCE_PCT,
  };
}
