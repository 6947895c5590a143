/** Money paid in is negative; money taken out, and the closing value, are positive. */
export interface CashFlow {
  /** Whole days from any fixed day. */
  dayNumber: number;
  amount: number;
}

export interface MoneyWeighted {
  /** 0.05 for 5% a year. */
  yearly: number;
  /** The same rate over the days from the first flow to the last. */
  overPeriod: number;
  days: number;
}

export const DAYS_IN_YEAR = 365;

// The search is on ln(growth over the whole period), where any real history lies well within ±40.
const SEARCH_LIMIT = 40;
const FIRST_STEP = 0.01;
const STEP_GROWTH = 1.3;
const BISECTIONS = 60;

/** The root nearest to zero, found by walking outwards until the sign changes. */
function nearestRoot(valueAt: (x: number) => number): number | null {
  const signAtZero = Math.sign(valueAt(0));
  if (signAtZero === 0) return 0;
  const crosses = (x: number): boolean => Math.sign(valueAt(x)) !== signAtZero;

  let reached = 0;
  for (let step = FIRST_STEP; reached < SEARCH_LIMIT; reached += step, step *= STEP_GROWTH) {
    const side = [1, -1].find((direction) => crosses(direction * (reached + step)));
    if (!side) continue;
    let [inner, outer] = [side * reached, side * (reached + step)];
    for (let count = 0; count < BISECTIONS; count += 1) {
      const middle = (inner + outer) / 2;
      if (crosses(middle)) outer = middle;
      else inner = middle;
    }
    return outer;
  }
  return null;
}

/** The rate at which the flows are worth nothing today (XIRR), or null where none is defined. */
export function moneyWeighted(flows: readonly CashFlow[]): MoneyWeighted | null {
  const dayNumbers = flows.map((flow) => flow.dayNumber);
  const firstDay = Math.min(...dayNumbers);
  const days = Math.max(...dayNumbers) - firstDay;
  if (!(days > 0) || !flows.some((flow) => flow.amount < 0)) return null;
  // A total loss has no root: -100% is its limit.
  if (!flows.some((flow) => flow.amount > 0)) return { yearly: -1, overPeriod: -1, days };

  const logGrowth = nearestRoot((x) =>
    flows.reduce(
      (total, { dayNumber, amount }) =>
        total + amount * Math.exp((x * (firstDay - dayNumber)) / days),
      0,
    ),
  );
  if (logGrowth === null) return null;
  return {
    yearly: Math.expm1((logGrowth * DAYS_IN_YEAR) / days),
    overPeriod: Math.expm1(logGrowth),
    days,
  };
}
