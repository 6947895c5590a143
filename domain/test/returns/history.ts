import { addDays, DAY_MS, eachDay } from '../../src/days';
import { isCurrency } from '../../src/money';
import { combine } from '../../src/returns/combine';
import { toCents, toLevel, toMicroUnits } from '../../src/returns/exact';
import { performanceOf } from '../../src/returns/performance';
import { replay } from '../../src/returns/replay';

const FIRST_DAY = '2027-01-01';

/** Times are days since the first one: 2.5 is noon on the third day. */
export const at = (days) => Date.parse(FIRST_DAY) + Math.round(days * DAY_MS);
export const dayOf = (days) => addDays(FIRST_DAY, days);

export function calendar(lastDay) {
  return eachDay(FIRST_DAY, dayOf(lastDay)).map((day, index) => ({
    day,
    endsAt: at(index + 1) - 1,
  }));
}

const seriesOf = (points) => ({
  times: points.map(([time]) => at(time)),
  levels: points.map(([, level]) => toLevel(level)),
});

/** One fund, FUND, priced in USD, and the SGD that a dollar buys. */
export function marketOf(prices = [], sgdRates = []) {
  return {
    prices: new Map([['FUND', { ...seriesOf(prices), currency: 'USD' as const }]]),
    perUsd: new Map([['SGD' as const, seriesOf(sgdRates)]]),
  };
}

export const line = (kind, asset, amount, inIncome = false) => ({
  kind,
  asset,
  inIncome,
  amount: isCurrency(asset) ? BigInt(toCents(amount)) : toMicroUnits(amount),
});

export const cashMoves = (time, kind, amount, currency = 'USD') => ({
  at: at(time),
  lines: [line(kind, currency, amount)],
});

export const trade = (time, quantity, cash, currency = 'USD') => ({
  at: at(time),
  lines: [line('trade', 'FUND', quantity), line('trade', currency, cash)],
});

export function bookOf(
  market,
  postings,
  lastDay,
  { managed = true, currency = 'USD' as never } = {},
) {
  const days = replay({
    currency,
    managed,
    market,
    opening: [],
    openingAt: at(0) - 1,
    carry: null,
    postings,
    days: calendar(lastDay),
  });
  return { currency, days };
}

export function figuresOf(
  market,
  books,
  { scope = 'account', currency = 'USD', after = null } = {},
) {
  const days = calendar(books[0].days.length - 1);
  const period = { openingDay: after === null ? null : dayOf(after), lastDay: days.at(-1).day };
  return performanceOf(combine(books, currency as never, market, days), period, scope as never);
}
