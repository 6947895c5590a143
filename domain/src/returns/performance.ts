import type {
  Breakdown,
  Performance,
  PerformancePoint,
  PerformanceQuery,
  Returns,
} from '../api/tracking';
import { addDays, addMonths, type Day } from '../days';
import { percent, percentOf } from '../money';
import { Refusal } from '../refusal';
import { addMoves, netFlow, noMoves, type DailyValue, type Moves } from './dailyValue';
import { fromCents, type Cents } from './exact';
import { DAYS_IN_YEAR, moneyWeighted, type CashFlow } from './xirr';

/**
 * `account` keeps waiting income apart from the value, and counts own transfers as paid in or
 * withdrawn. `netWorth` includes that income, and own transfers cancel out.
 */
export type Scope = 'account' | 'netWorth';

/** The days after `openingDay` up to and including `lastDay`. */
export interface Period {
  openingDay: Day | null;
  lastDay: Day;
}

const RANGE_MONTHS = { '1M': 1, '6M': 6, '1Y': 12 } as const;

export function periodOf({ range, from, to }: PerformanceQuery, today: Day): Period {
  const lastDay = to && to < today ? to : today;
  if (from && from > lastDay) {
    const message = 'Choose a first day that is neither after the last nor in the future.';
    throw new Refusal('empty_period', message, { field: 'from' });
  }
  if (from) return { openingDay: addDays(from, -1), lastDay };
  return { openingDay: range === 'All' ? null : addMonths(lastDay, -RANGE_MONTHS[range]), lastDay };
}

function worthOf(day: DailyValue | undefined, scope: Scope): Cents {
  if (!day) return 0;
  return scope === 'netWorth' ? day.value + day.income : day.value;
}

function paidInOf({ deposits = 0, transfersIn = 0 }: Partial<Moves>, scope: Scope): Cents {
  return scope === 'account' ? deposits + transfersIn : deposits;
}

function withdrawnOf({ withdrawals = 0, transfersOut = 0 }: Partial<Moves>, scope: Scope): Cents {
  return scope === 'account' ? withdrawals + transfersOut : withdrawals;
}

function investedBy(moves: Partial<Moves> | null, scope: Scope): Cents {
  return moves ? paidInOf(moves, scope) - withdrawnOf(moves, scope) : 0;
}

function incomeOutOf(
  payouts: Cents,
  before: DailyValue | undefined,
  after: DailyValue | undefined,
  scope: Scope,
): Cents {
  return scope === 'account' ? payouts + (after?.income ?? 0) - (before?.income ?? 0) : payouts;
}

interface Stretch {
  opening: DailyValue | undefined;
  days: readonly DailyValue[];
  scope: Scope;
}

function breakdownOf({ opening, days, scope }: Stretch): Record<keyof Breakdown, Cents> {
  const moves = noMoves();
  let currencyGain = 0;
  for (const day of days) {
    if (day.moves) addMoves(moves, day.moves);
    currencyGain += day.currencyGain;
  }
  const closing = days.at(-1) ?? opening;
  const { dividends, interest, tax, fees, payouts } = moves;
  const change = worthOf(closing, 'netWorth') - worthOf(opening, 'netWorth');
  // Money moved between currencies leaves and arrives at the same worth, but for the day's rate.
  const exchangeResidue = netFlow(moves) + payouts - investedBy(moves, scope);
  return {
    opening: worthOf(opening, scope),
    paidIn: paidInOf(moves, scope),
    withdrawn: -withdrawnOf(moves, scope),
    market: change - netFlow(moves) - currencyGain - (dividends + interest - tax - fees),
    currency: currencyGain + exchangeResidue,
    dividends,
    interest,
    tax: -tax,
    fees: -fees,
    incomePaidOut: -incomeOutOf(payouts, opening, closing, scope),
    closing: worthOf(closing, scope),
  };
}

function cashFlowsOf({ opening, days, scope }: Stretch): CashFlow[] {
  const flows: CashFlow[] = [];
  const openingWorth = worthOf(opening, scope);
  if (openingWorth) flows.push({ dayNumber: -1, amount: -openingWorth });
  days.forEach((day, dayNumber) => {
    if (!day.moves) return;
    const before = days[dayNumber - 1] ?? opening;
    const incomeOut = incomeOutOf(day.moves.payouts ?? 0, before, day, scope);
    const amount = incomeOut - investedBy(day.moves, scope);
    if (amount) flows.push({ dayNumber, amount });
  });
  // An emptied account's period ends when it was emptied.
  const closing = worthOf(days.at(-1), scope);
  if (closing || flows.every((flow) => flow.amount < 0)) {
    flows.push({ dayNumber: days.length - 1, amount: closing });
  }
  return flows;
}

/** Trims the noise of floats, so that exactly 0.125% rounds as it would on paper. */
function percentOfFloat(fraction: number): string | null {
  return Number.isFinite(fraction) ? percent(fraction.toFixed(12)) : null;
}

function returnsOf(stretch: Stretch, parts: Record<keyof Breakdown, Cents>): Returns {
  const { opening, paidIn, withdrawn, incomePaidOut, closing } = parts;
  const gain = closing - incomePaidOut - opening - paidIn - withdrawn;
  const wasFunded = opening + paidIn > 0;
  const growth = stretch.days.reduce((total, day) => total * day.growth, 1);
  const mwr = moneyWeighted(cashFlowsOf(stretch));
  const mwrIsYearly = mwr !== null && mwr.days >= DAYS_IN_YEAR;
  return {
    returnAmount: fromCents(gain),
    returnPct: wasFunded ? percentOf(gain, opening + paidIn) : null,
    twrPct: wasFunded ? percentOfFloat(growth - 1) : null,
    mwrPct: mwr && percentOfFloat(mwrIsYearly ? mwr.yearly : mwr.overPeriod),
    mwrIsYearly,
  };
}

/** Evenly spaced days, always with the first and the last. */
function isPlotted(index: number, count: number, maxPoints: number): boolean {
  if (count <= maxPoints) return true;
  return index === 0 || (count - 1 - index) % Math.ceil((count - 1) / (maxPoints - 1)) === 0;
}

/** The chart, returns and breakdown of a period, from a history that has every day. */
export function performanceOf(
  history: readonly DailyValue[],
  { openingDay, lastDay }: Period,
  scope: Scope,
  maxPoints = Infinity,
): Pick<Performance, keyof Returns | 'value' | 'invested' | 'points' | 'breakdown'> {
  const end = history.findLastIndex(({ day }) => day <= lastDay) + 1;
  const openingIndex = openingDay ? history.findLastIndex(({ day }) => day <= openingDay) : -1;
  const stretch = {
    opening: history[openingIndex],
    days: history.slice(openingIndex + 1, end),
    scope,
  };

  const firstPlotted = Math.max(openingIndex, 0);
  const points: PerformancePoint[] = [];
  let invested = 0;
  history.slice(0, end).forEach((day, index) => {
    invested += investedBy(day.moves, scope);
    if (index < firstPlotted) return;
    if (!isPlotted(index - firstPlotted, end - firstPlotted, maxPoints)) return;
    const value = fromCents(worthOf(day, scope));
    points.push({ date: day.day, value, invested: fromCents(invested) });
  });

  const parts = breakdownOf(stretch);
  const lines = Object.entries(parts).map(([name, cents]) => [name, fromCents(cents)]);
  return {
    value: fromCents(parts.closing),
    invested: fromCents(invested),
    ...returnsOf(stretch, parts),
    points,
    breakdown: Object.fromEntries(lines) as Breakdown,
  };
}
