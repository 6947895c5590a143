import type { QueuedTransfer } from '@wealth/domain/api/funding';
import { formatMoney } from '@wealth/domain/format';
import { Link } from 'react-router';
import { useWrite } from '../../api/hooks';
import { DialogButton, Facts, Field, Form, Page, Queue, Row } from '../../kit';
import { queueFilters, SEARCH_HINT, transferColumns } from './queueParts';

const FILTERS = queueFilters({
  open: 'Unfinished',
  done: 'Paid',
  stopped: 'Failed or cancelled',
  all: 'All',
});

function DeclineForm({ withdrawal, close }: { withdrawal: QueuedTransfer; close: () => void }) {
  const write = useWrite('declineWithdrawal', { success: 'Withdrawal declined.', onDone: close });
  return (
    <Form
      write={write}
      submitLabel="Decline withdrawal"
      danger
      onCancel={close}
      onSubmit={(form) =>
        write.submit({ params: { id: withdrawal.id }, body: { reason: form.text('reason') } })
      }
    >
      <Facts
        facts={{
          Investor: withdrawal.investorName,
          Amount: formatMoney(withdrawal.amount, withdrawal.currency),
          'Goes back to': withdrawal.accountName,
        }}
      />
      <Field name="reason" label="Reason" hint="The investor sees this." multiline />
    </Form>
  );
}

function NextStep({ withdrawal }: { withdrawal: QueuedTransfer }) {
  if (withdrawal.batchId) return <Link to={`/batches/${withdrawal.batchId}`}>Open batch</Link>;
  if (withdrawal.status !== 'requested') return null;
  if (!withdrawal.paymentId) return <span className="subtle">Selling holdings</span>;
  return (
    <Row>
      <Link to="/payments">Add to a batch</Link>
      <DialogButton label="Decline" title="Decline a withdrawal">
        {(close) => <DeclineForm withdrawal={withdrawal} close={close} />}
      </DialogButton>
    </Row>
  );
}

export function Withdrawals() {
  return (
    <Page
      title="Withdrawals"
      description="Money on its way to investors' banks. Each one is paid through a payment batch."
    >
      <Queue
        call="listWithdrawalQueue"
        label="Withdrawals"
        search={SEARCH_HINT}
        filters={FILTERS}
        empty={{
          title: 'No withdrawals are waiting',
          hint: 'New ones appear as they are asked for.',
        }}
        columns={[
          ...transferColumns,
          { header: 'Next step', kind: 'actions', cell: (row) => <NextStep withdrawal={row} /> },
        ]}
      />
    </Page>
  );
}
