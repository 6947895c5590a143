import { addDays, eachDay, type Day } from '../days';
import { dec, roundCash, sum, type Decimal, type DecimalLike } from '../money';

export const TERM_MONTHS = [1, 3, 6, 12] as const;
export const FUNDING_BUSINESS_DAYS = 5;

const BPS = 10_000;
const DAYS_IN_YEAR = 365;

export interface DatedRate {
  validFrom: Day;
  rateBps: number;
}

/** `rates` are newest first. */
export function rateOn(rates: readonly DatedRate[], day: Day): number | null {
  return rates.find(({ validFrom }) => validFrom <= day)?.rateBps ?? null;
}

export function maturityValue(
  principal: DecimalLike,
  rateBps: number,
  termMonths: number,
): Decimal {
  const interest = dec(principal)
    .times(rateBps * termMonths)
    .div(BPS * 12);
  return roundCash(interest.plus(principal));
}

interface Accrual {
  /** Every change to the available balance, by regional day. */
  changes: readonly { day: Day; amount: string }[];
  /** Newest first. */
  yields: readonly DatedRate[];
  from: Day;
  /** The first day that does not count. */
  until: Day;
}

/** Each day earns on its closing balance. Only the total is rounded. */
export function accruedInterest({ changes, yields, from, until }: Accrual): Decimal {
  const earned = eachDay(from, addDays(until, -1)).map((day) =>
    sum(changes.filter((change) => change.day <= day).map(({ amount }) => amount)).times(
      rateOn(yields, day) ?? 0,
    ),
  );
  return roundCash(sum(earned).div(BPS * DAYS_IN_YEAR));
}
