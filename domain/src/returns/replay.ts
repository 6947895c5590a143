import type { Day } from '../days';
import type { LineKind } from '../ledger';
import { isCurrency, type Currency } from '../money';
import {
  addMoves,
  countMove,
  netFlow,
  noMoves,
  type CalendarDay,
  type Carry,
  type Moves,
  type StoredDay,
} from './dailyValue';
import type { Cents, Level } from './exact';
import { GrowthMeter } from './growth';
import type { MarketHistory } from './marketHistory';
import { Positions, type AssetAmount } from './positions';

/** One account's side of a journal entry. */
export interface Posting {
  at: number;
  lines: (AssetAmount & { kind: LineKind })[];
}

export interface ReplayInput {
  currency: Currency;
  /** A managed portfolio deals at closes, and its cash is only waiting for one. */
  managed: boolean;
  market: MarketHistory;
  /** The balances at `openingAt`, and what the day that ended then handed on. */
  opening: readonly AssetAmount[];
  openingAt: number;
  carry: Carry | null;
  /** Everything after `openingAt`, in time order. */
  postings: readonly Posting[];
  days: readonly CalendarDay[];
  /** Prices for the end of the last day, in place of closes. */
  quoted?: ReadonlyMap<string, Level>;
}

function unlessEmpty<Fields extends object>(fields: Fields): Fields | null {
  const entries = Object.entries(fields).filter(([, field]) => field);
  return entries.length ? (Object.fromEntries(entries) as Fields) : null;
}

/**
 * Values an account just before and after each posting, so that every gain is measured against
 * the money that made it, however many things happen in a day.
 */
class Replay {
  private readonly positions: Positions;
  private readonly meter: GrowthMeter;
  private value: Cents;
  private income: Cents;
  private earned: Cents;
  private currencyGain: Cents = 0;
  private moves: Moves | null = null;

  constructor(private readonly input: ReplayInput) {
    const { currency, market, openingAt, opening, carry } = input;
    this.positions = new Positions(currency, market, openingAt, carry?.marks);
    for (const balance of opening) this.positions.add(balance);
    this.meter = new GrowthMeter(carry?.peak);
    this.earned = carry?.earned ?? 0;
    this.value = this.positions.value();
    this.income = this.positions.income();
  }

  startDay(at: number): void {
    this.meter.startDay(this.capital(), at);
    this.currencyGain = 0;
    this.moves = null;
  }

  advanceTo(at: number, quoted?: ReadonlyMap<string, Level>): void {
    const capital = this.capital();
    const currencyGain = this.positions.moveRates(at) ? this.revalue() : 0;
    const marketGain = this.positions.movePrices(quoted) ? this.revalue() : 0;
    this.currencyGain += currencyGain;
    this.meter.record(currencyGain + marketGain, capital);
  }

  post({ at, lines }: Posting): void {
    const capitalBefore = this.capital();
    const moves = this.movesOf(lines);
    this.apply(lines);
    const income = moves.dividends + moves.interest - moves.tax;
    const valueBefore = this.value;
    const gain = this.revalue() - netFlow(moves);

    const bought = lines.some((line) => line.kind === 'trade' && isPurchase(line));
    const keptAsCash = income > 0 ? this.value - valueBefore : 0;
    if (this.input.managed) {
      this.earned = bought ? 0 : Math.min(this.earned + keptAsCash, this.positions.ownCash());
    }

    const capitalAfter = this.capital();
    this.meter.recordIncome(income, capitalBefore);
    this.meter.record(gain - income, Math.max(capitalBefore, capitalAfter - gain));
    if (capitalAfter < capitalBefore) this.meter.noteCapitalLeaving(capitalBefore, at);

    addMoves((this.moves ??= noMoves()), moves);
  }

  endDay(day: Day): StoredDay {
    const { growth, capital } = this.meter.endDay();
    const marks = this.positions.standingMarks();
    const { value, income, currencyGain, earned } = this;
    const { peak } = this.meter;
    const carry = marks || earned || peak ? unlessEmpty({ marks, earned, peak }) : null;
    const moves = this.moves && unlessEmpty(this.moves);
    return { day, value, income, capital, growth, currencyGain, moves, carry };
  }

  /** A portfolio's deposit starts to count when it is invested, and a withdrawal stops when sold. */
  private capital(): Cents {
    return this.input.managed ? this.value - this.positions.ownCash() + this.earned : this.value;
  }

  /** Returns the change in value and income together. */
  private revalue(): Cents {
    const before = this.value + this.income;
    this.value = this.positions.value();
    this.income = this.positions.income();
    return this.value + this.income - before;
  }

  private movesOf(lines: Posting['lines']): Moves {
    const netByKind = new Map<LineKind, Cents>();
    for (const { asset, amount, kind } of lines) {
      // A portfolio is valued whole, so a conversion is one more trade inside it.
      if (!isCurrency(asset) || (kind === 'conversion' && this.input.managed)) continue;
      const converted = this.positions.convert(Number(amount), asset);
      netByKind.set(kind, (netByKind.get(kind) ?? 0) + converted);
    }
    const moves = noMoves();
    for (const [kind, amount] of netByKind) countMove(moves, kind, amount);
    return moves;
  }

  /** Neither a split nor a purchase between closes changes what the account is worth. */
  private apply(lines: Posting['lines']): void {
    const worthToKeep = new Map<string, Cents>();
    for (const line of lines) {
      if (line.kind === 'split' && !isCurrency(line.asset)) {
        worthToKeep.set(line.asset, this.positions.localWorth(line.asset));
      } else if (line.kind === 'trade' && isPurchase(line) && !this.input.managed) {
        worthToKeep.set(line.asset, this.positions.localWorth(line.asset) + cashSpent(lines));
      }
    }
    for (const line of lines) this.positions.add(line);
    for (const [symbol, localWorth] of worthToKeep) this.positions.markAt(symbol, localWorth);
  }
}

function isPurchase({ asset, amount }: AssetAmount): boolean {
  return amount > 0n && !isCurrency(asset);
}

function cashSpent(lines: Posting['lines']): Cents {
  return lines
    .filter((line) => line.kind === 'trade' && isCurrency(line.asset))
    .reduce((total, line) => total - Number(line.amount), 0);
}

/** An account's days, from its journal and the market's history. Throws `Unpriced`. */
export function replay(input: ReplayInput): StoredDay[] {
  const { days, postings, quoted } = input;
  const account = new Replay(input);
  let next = 0;
  return days.map(({ day, endsAt }, index) => {
    account.startDay(endsAt);
    for (let due = postings[next]; due && due.at <= endsAt; due = postings[++next]) {
      account.advanceTo(due.at);
      account.post(due);
    }
    account.advanceTo(endsAt, index === days.length - 1 ? quoted : undefined);
    return account.endDay(day);
  });
}
