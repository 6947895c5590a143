import { MAX_AMOUNT } from '../api/fields';
import { addMonths, monthsBetween, type Day } from '../days';
import { chancePct, growthByMonth, ON_TRACK_CHANCE_PCT, type Plan } from './projection';

/** Each one alone brings the plan on track. Null where that kind of change cannot. */
export interface Fixes {
  /** The new monthly amount. */
  monthly: number | null;
  lumpSum: number | null;
  targetDate: Day | null;
}

const ROUND_TO = 10;
const MAX_DELAY_MONTHS = 50 * 12;

/** The least whole number from 1 to `limit` that is enough. */
function leastThat(isEnough: (count: number) => boolean, limit: number): number | null {
  if (!isEnough(limit)) return null;
  let [tooFew, enough] = [0, limit];
  while (enough - tooFew > 1) {
    const middle = Math.floor((tooFew + enough) / 2);
    if (isEnough(middle)) enough = middle;
    else tooFew = middle;
  }
  return enough;
}

export function fixesFor(plan: Plan): Fixes {
  const months = growthByMonth(plan);
  const limit = Math.floor(Math.min(plan.target * 4 + ROUND_TO, Number(MAX_AMOUNT)) / ROUND_TO);
  const leastAmount = (change: (amount: number) => Partial<Plan>): number | null => {
    const steps = leastThat(
      (count) => chancePct({ ...plan, ...change(count * ROUND_TO) }, months) >= ON_TRACK_CHANCE_PCT,
      limit,
    );
    return steps && steps * ROUND_TO;
  };
  const overdueMonths = Math.max(monthsBetween(plan.targetDate, plan.today), 0);
  const delayed = (count: number): Day => addMonths(plan.targetDate, overdueMonths + count);
  const delay = leastThat(
    (count) => chancePct({ ...plan, targetDate: delayed(count) }) >= ON_TRACK_CHANCE_PCT,
    MAX_DELAY_MONTHS,
  );
  return {
    monthly: leastAmount((monthly) => ({ monthly })),
    lumpSum: leastAmount((amount) => ({ value: plan.value + amount })),
    targetDate: delay === null ? null : delayed(delay),
  };
}
