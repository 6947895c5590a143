import type { QueuedPayment } from '@wealth/domain/api/payments';
import { formatMoney } from '@wealth/domain/format';
import { formatTime, StatusChip, TwoLines, type Column } from '../../kit';
import { PAYMENT_KINDS, PAYMENT_STATUSES } from './wording';

export const PAYMENT_COLUMNS: Column<QueuedPayment>[] = [
  {
    header: 'Payee',
    cell: ({ holderName, bankAccount }) => <TwoLines first={holderName} second={bankAccount} />,
  },
  {
    header: 'For',
    cell: ({ kind, reference }) => <TwoLines first={PAYMENT_KINDS[kind]} second={reference} />,
  },
  { header: 'Created', kind: 'tight', cell: ({ createdAt }) => formatTime(createdAt) },
  {
    header: 'Amount',
    kind: 'number',
    cell: ({ amount, currency }) => formatMoney(amount, currency),
  },
  {
    header: 'Status',
    cell: ({ status, reason }) => (
      <TwoLines first={<StatusChip status={status} labels={PAYMENT_STATUSES} />} second={reason} />
    ),
  },
];

export function describePayment({ holderName, amount, currency }: QueuedPayment): string {
  return `${formatMoney(amount, currency)} to ${holderName}`;
}
