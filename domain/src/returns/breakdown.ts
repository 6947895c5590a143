import type { Breakdown } from '../api/tracking';
import { dec } from '../money';

/** In the order shown, on screen and on statements. */
export const BREAKDOWN_LABELS = {
  opening: 'Opening value',
  paidIn: 'Paid in',
  withdrawn: 'Withdrawn',
  market: 'Market movement',
  currency: 'Exchange rates',
  dividends: 'Dividends',
  interest: 'Interest',
  tax: 'Tax withheld',
  fees: 'Fees',
  incomePaidOut: 'Income paid out',
  closing: 'Closing value',
} as const satisfies Breakdown;

/** The lines between opening and closing value that are not zero. */
export function changesWorthShowing(breakdown: Breakdown): (keyof Breakdown)[] {
  const changes = Object.keys(BREAKDOWN_LABELS).slice(1, -1) as (keyof Breakdown)[];
  return changes.filter((name) => !dec(breakdown[name]).eq(0));
}
