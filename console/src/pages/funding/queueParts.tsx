import type { QueuedTransfer, QueueQuery } from '@wealth/domain/api/funding';
import { formatMoney } from '@wealth/domain/format';
import { CURRENCIES } from '@wealth/domain/money';
import { formatTime, StatusChip, TwoLines, type Column, type Tone } from '../../kit';

const STATUS_LABELS: Record<QueuedTransfer['status'], readonly [string, Tone]> = {
  pending: ['Awaiting transfer', 'caution'],
  matched: ['Matched', 'gain'],
  invested: ['Invested', 'gain'],
  requested: ['Requested', 'caution'],
  processing: ['With the bank', 'action'],
  paid: ['Paid', 'gain'],
  failed: ['Failed', 'loss'],
  cancelled: ['Cancelled', 'neutral'],
  posted: ['Posted', 'gain'],
};

export const SEARCH_HINT = 'Reference, name or email';

export function queueFilters(states: Record<QueueQuery['state'], string>) {
  return [
    { name: 'state', label: 'Show', options: states, initial: 'open', required: true },
    { name: 'currency', label: 'Currency', options: CURRENCIES },
  ];
}

export const transferColumns: Column<QueuedTransfer>[] = [
  { header: 'Reference', kind: 'tight', cell: (row) => <code>{row.reference}</code> },
  { header: 'Investor', cell: (row) => <TwoLines first={row.investorName} second={row.email} /> },
  {
    header: 'Account',
    cell: (row) => <TwoLines first={row.accountName} second={row.bankAccount} />,
  },
  { header: 'Created', kind: 'tight', cell: (row) => formatTime(row.createdAt) },
  {
    header: 'Status',
    cell: (row) => (
      <TwoLines
        first={<StatusChip status={row.status} labels={STATUS_LABELS} />}
        second={row.reason}
      />
    ),
  },
  { header: 'Amount', kind: 'number', cell: (row) => formatMoney(row.amount, row.currency) },
];
