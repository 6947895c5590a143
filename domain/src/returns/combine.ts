import type { Currency } from '../money';
import {
  MOVE_NAMES,
  MOVE_SIGNS,
  noMoves,
  type CalendarDay,
  type DailyValue,
  type Moves,
} from './dailyValue';
import { convertCents, type Cents, type Rate } from './exact';
import { rateAt, type MarketHistory } from './marketHistory';
import { Unpriced } from './positions';

/** An account's history in one currency. Days on which nothing changed may be left out. */
export interface Book {
  currency: Currency;
  days: readonly DailyValue[];
}

/** Reads a book forwards, remembering where the last day ended. */
interface Reader extends Book {
  next: number;
  last: DailyValue | undefined;
  converted: Cents;
}

interface DayTotals extends DailyValue {
  moves: Moves | null;
  weightedGrowth: number;
  /** The gain from converting what was there at the start of the day, and that amount. */
  translation: Cents;
  opening: Cents;
}

/** Converts running totals and not single amounts, so that rounding makes no gain or loss. */
function addChanges(totals: DayTotals, today: DailyValue, opening: Cents, rate: Rate): void {
  let running = opening;
  const convertStep = (change: Cents): Cents =>
    -convertCents(running, rate) + convertCents((running += change), rate);

  if (today.moves) {
    totals.moves ??= noMoves();
    for (const name of MOVE_NAMES) {
      const sign = MOVE_SIGNS[name];
      totals.moves[name] += sign * convertStep(sign * (today.moves[name] ?? 0));
    }
  }
  totals.currencyGain += convertStep(today.currencyGain);
}

function addBook(totals: DayTotals, reader: Reader, rate: Rate | null): void {
  const upcoming = reader.days[reader.next];
  const today = upcoming?.day === totals.day ? upcoming : undefined;
  const opening = reader.last ? reader.last.value + reader.last.income : 0;
  const standing = today ?? (opening ? reader.last : undefined);
  if (!standing) return;
  if (!rate) throw new Unpriced();

  const value = convertCents(standing.value, rate);
  const whole = standing.income ? convertCents(standing.value + standing.income, rate) : value;
  const capital = convertCents(standing.capital, rate);
  totals.opening += reader.converted;
  totals.translation += convertCents(opening, rate) - reader.converted;
  totals.value += value;
  totals.income += whole - value;
  totals.capital += capital;
  reader.converted = whole;
  if (!today) return;

  totals.weightedGrowth += capital * (today.growth - 1);
  addChanges(totals, today, opening, rate);
  reader.last = today;
  reader.next += 1;
}

/**
 * Several books as one, for every day, at each day's exchange rate. Each book's growth counts
 * by the money that it had at work, so a new account's first deposit dilutes nothing.
 * Throws `Unpriced`.
 */
export function combine(
  books: readonly Book[],
  currency: Currency,
  market: MarketHistory,
  days: readonly CalendarDay[],
): DailyValue[] {
  const readers = books.map<Reader>((book) => ({
    ...book,
    next: 0,
    last: undefined,
    converted: 0,
  }));
  return days.map(({ day, endsAt }) => {
    const totals: DayTotals = {
      day,
      value: 0,
      income: 0,
      capital: 0,
      growth: 1,
      currencyGain: 0,
      moves: null,
      weightedGrowth: 0,
      translation: 0,
      opening: 0,
    };
    for (const reader of readers) {
      addBook(totals, reader, rateAt(market, reader.currency, currency, endsAt));
    }
    if (totals.capital) totals.growth += totals.weightedGrowth / totals.capital;
    if (totals.opening) totals.growth *= 1 + totals.translation / totals.opening;
    totals.currencyGain += totals.translation;
    return totals;
  });
}
