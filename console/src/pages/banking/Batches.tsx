import { formatMoney, formatNumber } from '@wealth/domain/format';
import { Link } from 'react-router';
import { formatTime, Page, Queue, StatusChip, TwoLines } from '../../kit';
import { BATCH_STATUSES, optionsOf } from './wording';

export function Batches() {
  return (
    <Page
      title="Batches"
      description="Approve a batch, take its file to the bank, then record what the bank did."
    >
      <Queue
        call="listBatches"
        label="Batches"
        search="Batch name"
        filters={[{ name: 'status', label: 'Status', options: optionsOf(BATCH_STATUSES) }]}
        empty={{
          title: 'No batches yet',
          hint: <Link to="/payments">Make one from the payments that are ready</Link>,
        }}
        columns={[
          {
            header: 'Batch',
            cell: ({ id, name, format }) => (
              <TwoLines first={<Link to={`/batches/${id}`}>{name}</Link>} second={format} />
            ),
          },
          {
            header: 'Made',
            cell: ({ createdAt, createdBy }) => (
              <TwoLines first={formatTime(createdAt)} second={createdBy} />
            ),
          },
          {
            header: 'Payments',
            kind: 'number',
            cell: ({ paymentCount }) => formatNumber(paymentCount),
          },
          {
            header: 'Failed',
            kind: 'number',
            cell: ({ failedCount }) => formatNumber(failedCount),
          },
          {
            header: 'Total',
            kind: 'number',
            cell: ({ total, currency }) => formatMoney(total, currency),
          },
          {
            header: 'Status',
            cell: ({ status }) => <StatusChip status={status} labels={BATCH_STATUSES} />,
          },
        ]}
      />
    </Page>
  );
}
