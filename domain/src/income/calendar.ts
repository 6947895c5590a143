import { PAYOUTS_PER_YEAR } from '../catalog/funds';
import { addMonths, monthsBetween, startOfMonth, type Day } from '../days';
import { firstBusinessDayOfMonth } from '../market/calendar';
import { dec, roundCash, sum, ZERO, type Decimal, type DecimalLike } from '../money';
import { fundFacts } from '../portfolio/targets';
import type { Region } from '../regions';
import { withholdingPct } from './dividend';

/** The first payout day after `today`: a month's first business day. */
export function nextPayoutDay(region: Region, today: Day): Day {
  const thisMonth = firstBusinessDayOfMonth(region, today);
  return thisMonth > today ? thisMonth : firstBusinessDayOfMonth(region, addMonths(today, 1));
}

export interface IncomeSource {
  symbol: string;
  value: Decimal;
  /** The pay date of the fund's latest announced dividend, which sets the rhythm of the next. */
  lastPayDate: Day | null;
}

export interface DatedIncome {
  date: Day;
  net: Decimal;
}

const MONTHS = 12;

/** The dividends that a fund should pay after its last announced one, for a year and a month. */
export function estimateDividends(
  { symbol, value, lastPayDate }: IncomeSource,
  usTaxPct: string,
  today: Day,
): DatedIncome[] {
  const { market, yieldPct, payoutFrequency } = fundFacts(symbol);
  if (payoutFrequency === 'none') return [];
  // With no dividend on record the months are unknown, so the year's income is spread evenly.
  const gap = lastPayDate ? MONTHS / PAYOUTS_PER_YEAR[payoutFrequency] : 1;
  const keptPct = dec(100).minus(withholdingPct(market, usTaxPct));
  const net = value
    .times(yieldPct)
    .times(keptPct)
    .times(gap)
    .div(100 * 100 * MONTHS);
  const anchor = lastPayDate ?? today;
  const count = Math.ceil((monthsBetween(anchor, today) + MONTHS + 2) / gap);
  return Array.from({ length: Math.max(count, 0) }, (_, index) => ({
    date: addMonths(anchor, (index + 1) * gap),
    net,
  })).filter(({ date }) => date > today);
}

export interface CalendarMonth {
  month: Day;
  declared: Decimal;
  estimated: Decimal;
}

/** Twelve months from the one that `first` is in. Each income is dated when the user gets it. */
export function incomeCalendar(
  first: Day,
  declared: readonly DatedIncome[],
  estimated: readonly DatedIncome[],
): CalendarMonth[] {
  const total = (incomes: readonly DatedIncome[], month: Day): Decimal =>
    roundCash(
      sum(incomes.filter(({ date }) => startOfMonth(date) === month).map(({ net }) => net)),
    );
  return Array.from({ length: MONTHS }, (_, index) => {
    const month = addMonths(startOfMonth(first), index);
    return { month, declared: total(declared, month), estimated: total(estimated, month) };
  });
}

/** The first month by which the minimum has gathered, with what carries forward into it. */
export function firstPayable(
  calendar: readonly CalendarMonth[],
  minimum: DecimalLike,
): { month: Day; amount: Decimal; isEstimate: boolean } | null {
  let [amount, isEstimate] = [ZERO, false];
  for (const { month, declared, estimated } of calendar) {
    amount = amount.plus(declared).plus(estimated);
    isEstimate ||= estimated.gt(0);
    if (amount.gte(minimum)) return { month, amount, isEstimate };
  }
  return null;
}
