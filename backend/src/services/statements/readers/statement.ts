import type { Day } from '@wealth/domain/days';

export interface StatementEntry {
  /** Where it starts in the file. */
  line: number;
  date: Day;
  /** Money in is positive. */
  amount: string;
  /** Null where a CSV file names none and none was given. */
  currency: string | null;
  /** Everything that could hold a reference. */
  text: string;
  payer: string | null;
  /** The bank's own id for it, where the format has one. */
  bankId: string | null;
  /** It undoes an earlier entry. Money in that does so is a returned payment, not a deposit. */
  isReversal: boolean;
}

export interface ClosingBalance {
  account: string;
  currency: string | null;
  date: Day;
  amount: string;
}

export interface Statement {
  /** "camt.053", "MT940", or the name of a CSV layout. */
  format: string;
  entries: StatementEntry[];
  /** In the file's order. */
  balances: ClosingBalance[];
  /** Entries left out because the bank has not booked them. */
  unbookedCount: number;
}

export function isMoneyIn({ amount }: { amount: string }): boolean {
  return !amount.startsWith('-');
}

/** Joins the parts of an entry's text, leaving out those that it already holds. */
export function joinText(parts: readonly string[]): string {
  return parts.reduce((text, part) => (text.includes(part) ? text : `${text} ${part}`), '').trim();
}

export const ASK_AGAIN = 'Download the statement again.';
