import type { Day } from '../days';
import type { LineKind } from '../ledger';
import type { Cents, Level } from './exact';

/** Money that crossed an account's edge, or was earned or charged. Each is positive in its usual direction. */
export interface Moves {
  deposits: Cents;
  withdrawals: Cents;
  transfersIn: Cents;
  transfersOut: Cents;
  /** Net arrivals from the same account's other currencies. */
  conversions: Cents;
  /** Income that reached the bank. */
  payouts: Cents;
  dividends: Cents;
  interest: Cents;
  tax: Cents;
  fees: Cents;
}

export function noMoves(): Moves {
  return {
    deposits: 0,
    withdrawals: 0,
    transfersIn: 0,
    transfersOut: 0,
    conversions: 0,
    payouts: 0,
    dividends: 0,
    interest: 0,
    tax: 0,
    fees: 0,
  };
}

/** Which way each move takes an account's worth. */
export const MOVE_SIGNS: Record<keyof Moves, 1 | -1> = {
  deposits: 1,
  withdrawals: -1,
  transfersIn: 1,
  transfersOut: -1,
  conversions: 1,
  payouts: -1,
  dividends: 1,
  interest: 1,
  tax: -1,
  fees: -1,
};

export const MOVE_NAMES = Object.keys(MOVE_SIGNS) as (keyof Moves)[];

const MOVE_OF_KIND: Partial<Record<LineKind, keyof Moves>> = {
  deposit: 'deposits',
  withdrawal: 'withdrawals',
  conversion: 'conversions',
  payout: 'payouts',
  dividend: 'dividends',
  interest: 'interest',
  tax: 'tax',
  fee: 'fees',
};

/** Counts one entry's net cash of one kind. A reversal has the other sign, and so undoes it. */
export function countMove(moves: Moves, kind: LineKind, amount: Cents): void {
  const transfer = amount > 0 ? 'transfersIn' : 'transfersOut';
  const name = kind === 'transfer' ? transfer : MOVE_OF_KIND[kind];
  if (name) moves[name] += MOVE_SIGNS[name] * amount;
}

export function addMoves(total: Moves, more: Partial<Moves>): void {
  for (const name of MOVE_NAMES) total[name] += more[name] ?? 0;
}

/** What arrived less what left: the part of a change in value that is not performance. */
export function netFlow(moves: Partial<Moves> | null): Cents {
  if (!moves) return 0;
  const { deposits = 0, transfersIn = 0, conversions = 0 } = moves;
  const { withdrawals = 0, transfersOut = 0, payouts = 0 } = moves;
  return deposits + transfersIn + conversions - withdrawals - transfersOut - payouts;
}

/** A user's day, and its last instant in epoch ms. */
export interface CalendarDay {
  day: Day;
  endsAt: number;
}

/** One day of an account in one currency, or of several accounts together. */
export interface DailyValue {
  day: Day;
  /** At the day's end. */
  value: Cents;
  /** Waiting to be paid out, apart from `value`. */
  income: Cents;
  /** The money that was at work, which weighs this day's growth against other accounts'. */
  capital: Cents;
  /** 1.01 for a day that earned 1%, whatever was paid in or out. */
  growth: number;
  /** The part of the day's change that exchange rates made. */
  currencyGain: Cents;
  moves: Partial<Moves> | null;
}

/** What a replay must remember, besides balances, to carry on from the end of a day. */
export interface Carry {
  /** Prices implied by a purchase or a split, which stand until the next close. */
  marks?: Record<string, { price: Level; at: number }>;
  /** Dividends that are still cash. */
  earned?: Cents;
  /** The capital before recent withdrawals. */
  peak?: { capital: Cents; at: number };
}

export interface StoredDay extends DailyValue {
  carry: Carry | null;
}
