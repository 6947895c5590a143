import type { LineDecision, StatementLine } from '../api/statements';

export type LineAction = LineDecision['action'];

/** What staff may do with a statement line, the likeliest first. */
export function actionsFor({
  status,
  finding,
  reference,
}: Pick<StatementLine, 'status' | 'finding' | 'reference'>): LineAction[] {
  if (['own_money', 'booked', 'duplicate'].includes(status)) return ['undo'];
  if (status === 'suspense') return ['credit', 'return'];
  if (status !== 'open' && status !== 'noted') return [];

  switch (finding) {
    case 'money_out':
      return reference ? ['mark_duplicate', 'book_as_own'] : ['book_as_own', 'mark_duplicate'];
    case 'credit_taken_back':
      return ['mark_booked', 'book_as_own', 'mark_duplicate'];
    case 'returned_payment':
      return ['reopen', 'mark_booked', 'suspend', 'book_as_own', 'mark_duplicate'];
    case 'no_reference':
      return ['suspend', 'credit', 'reopen', 'book_as_own', 'mark_booked', 'mark_duplicate'];
    case 'already_credited':
      return ['mark_booked', 'credit', 'suspend', 'mark_duplicate'];
    case 'possible_duplicate':
      return ['mark_duplicate', 'credit', 'suspend'];
    case 'other_payer':
    case 'not_creditable':
      return ['suspend', 'credit', 'mark_booked', 'mark_duplicate'];
    default:
      return ['credit', 'suspend', 'mark_booked', 'mark_duplicate'];
  }
}
