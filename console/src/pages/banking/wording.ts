import type { PaymentBatch, QueuedPayment } from '@wealth/domain/api/payments';
import type { BankStatement, Finding, LineStatus } from '@wealth/domain/api/statements';
import { formatDay } from '@wealth/domain/format';
import { REGION_CODES, REGIONS } from '@wealth/domain/regions';
import type { Tone } from '../../kit';

type Labels<Status extends string> = Record<Status, readonly [string, Tone]>;

export function optionsOf(labels: Labels<string>): Record<string, string> {
  return Object.fromEntries(Object.entries(labels).map(([value, [label]]) => [value, label]));
}

export const REGION_NAMES = Object.fromEntries(
  REGION_CODES.map((code) => [code, REGIONS[code].name]),
);

export function periodOf({ firstDay, lastDay }: BankStatement): string {
  return firstDay === lastDay
    ? formatDay(lastDay)
    : `${formatDay(firstDay)} to ${formatDay(lastDay)}`;
}

export const STATEMENT_STATUSES: Labels<BankStatement['status']> = {
  preview: ['Not imported', 'caution'],
  importing: ['Importing', 'action'],
  imported: ['Imported', 'gain'],
};

export const FINDINGS: Labels<Finding> = {
  exact: ['Exact match', 'gain'],
  different_amount: ['Different amount', 'caution'],
  different_currency: ['Different currency', 'caution'],
  other_payer: ['Another payer', 'caution'],
  near_miss: ['Mistyped reference', 'caution'],
  several_references: ['Several references', 'caution'],
  already_credited: ['Already credited', 'caution'],
  possible_duplicate: ['Possible duplicate', 'caution'],
  not_creditable: ['Cannot be credited', 'loss'],
  no_reference: ['No reference', 'caution'],
  returned_payment: ['Returned payment', 'loss'],
  money_out: ['Money out', 'neutral'],
  credit_taken_back: ['Credit taken back', 'loss'],
};

export const ADVICE: Record<Finding, string> = {
  exact: 'The reference and the amount are as announced.',
  different_amount: 'The investor announced another amount. What arrived is what is credited.',
  different_currency: 'The investor announced another currency.',
  other_payer: 'The payer’s name is not the investor’s. Credit it only if the money is theirs.',
  near_miss: 'The text is one slip away from a reference. Check the payer before you credit it.',
  several_references: 'The text holds more than one reference. Ask the payer which was meant.',
  already_credited:
    'This reference was credited before. Credit it only if this is a second transfer.',
  possible_duplicate: 'Another statement has the same reference, amount and day in other words.',
  not_creditable: 'The account cannot take this money.',
  no_reference: 'The text holds none of our references.',
  returned_payment:
    'The bank has sent a payment back. Reopening it puts the money back where it came from.',
  money_out: 'Payments that we sent need nothing here. Book the bank’s own charges.',
  credit_taken_back: 'The bank has reversed a credit. Find the original, and ask the bank why.',
};

export const LINE_STATUSES: Labels<LineStatus> = {
  open: ['Open', 'caution'],
  credited: ['Credited', 'gain'],
  suspense: ['In suspense', 'action'],
  returned: ['Returned to payer', 'neutral'],
  reopened: ['Payment reopened', 'neutral'],
  own_money: ['Our own money', 'neutral'],
  booked: ['Already booked', 'neutral'],
  duplicate: ['Duplicate', 'neutral'],
  noted: ['Money out', 'neutral'],
};

export const PAYMENT_KINDS: Record<QueuedPayment['kind'], string> = {
  withdrawal: 'Withdrawal',
  payout: 'Income payout',
  verification: 'Bank verification',
};

export const PAYMENT_STATUSES: Labels<QueuedPayment['status']> = {
  ready: ['Ready', 'caution'],
  sent: ['In a batch', 'action'],
  paid: ['Paid', 'gain'],
  failed: ['Failed', 'loss'],
  returned: ['Returned', 'loss'],
  cancelled: ['Cancelled', 'neutral'],
};

export const BATCH_STATUSES: Labels<PaymentBatch['status']> = {
  needs_approval: ['Needs approval', 'caution'],
  approved: ['Ready to download', 'action'],
  at_bank: ['At the bank', 'action'],
  finished: ['Finished', 'gain'],
  cancelled: ['Cancelled', 'neutral'],
};
