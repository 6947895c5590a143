import type { QueuedPayment } from '@wealth/domain/api/payments';
import { formatMoney } from '@wealth/domain/format';
import { CURRENCIES } from '@wealth/domain/money';
import { REGIONS } from '@wealth/domain/regions';
import { Link, useNavigate } from 'react-router';
import { useRead, useWrite } from '../../api/hooks';
import { Button, count, Page, Queue, Stat, Stats } from '../../kit';
import { describePayment, PAYMENT_COLUMNS } from './paymentColumns';
import { optionsOf, PAYMENT_KINDS, PAYMENT_STATUSES } from './wording';

export function Payments() {
  const navigate = useNavigate();
  const ready = useRead('listReadyPayments', {}).data?.items ?? [];
  const create = useWrite('createBatch', { onDone: ({ id }) => void navigate(`/batches/${id}`) });

  function batchSelected(payments: QueuedPayment[]): void {
    const [first] = payments;
    const paymentIds = payments.map(({ id }) => id);
    if (first) create.run({ body: { region: first.region, currency: first.currency, paymentIds } });
  }

  return (
    <Page
      title="Payments"
      description="Money going out. A batch holds payments from one of our bank accounts."
    >
      {ready.length > 0 && (
        <Stats>
          {ready.map(({ region, currency, total, count: howMany }) => (
            <Stat
              key={region + currency}
              label={`Ready in ${REGIONS[region].name}, ${currency}`}
              value={formatMoney(total, currency)}
              note={
                <Button
                  variant="primary"
                  busy={create.busy}
                  onClick={() => create.run({ body: { region, currency } })}
                >
                  Batch {count(howMany, `${currency} payment`)}
                </Button>
              }
            />
          ))}
        </Stats>
      )}
      <Queue
        call="listPayments"
        label="Payments"
        search="Payee, reference or amount"
        filters={[
          {
            name: 'status',
            label: 'Status',
            options: optionsOf(PAYMENT_STATUSES),
            initial: 'ready',
          },
          { name: 'kind', label: 'For', options: PAYMENT_KINDS },
          { name: 'currency', label: 'Currency', options: CURRENCIES },
        ]}
        empty={{
          title: 'Nothing waits to be paid',
          hint: 'Withdrawals, income payouts and bank verifications arrive here.',
        }}
        bulk={{
          describe: describePayment,
          canSelect: ({ status }) => status === 'ready',
          actions: (payments) => (
            <Button variant="primary" busy={create.busy} onClick={() => batchSelected(payments)}>
              Batch selected
            </Button>
          ),
        }}
        columns={[
          ...PAYMENT_COLUMNS,
          {
            header: 'Batch',
            kind: 'actions',
            cell: ({ batchId }) => batchId && <Link to={`/batches/${batchId}`}>Open batch</Link>,
          },
        ]}
      />
    </Page>
  );
}
