import type { QueuedTransfer } from '@wealth/domain/api/funding';
import { formatMoney } from '@wealth/domain/format';
import { useWrite } from '../../api/hooks';
import { DialogButton, Facts, Field, Form, Page, Queue } from '../../kit';
import { queueFilters, SEARCH_HINT, transferColumns } from './queueParts';

const FILTERS = queueFilters({
  open: 'Awaiting transfer',
  done: 'Credited',
  stopped: 'Cancelled',
  all: 'All',
});

function MatchForm({ deposit, close }: { deposit: QueuedTransfer; close: () => void }) {
  const write = useWrite('matchDeposit', {
    success: ({ amount, currency }) => `${formatMoney(amount, currency)} credited.`,
    onDone: close,
  });
  return (
    <Form
      write={write}
      submitLabel="Credit deposit"
      onCancel={close}
      onSubmit={(form) =>
        write.submit({ params: { id: deposit.id }, body: { amount: form.text('amount') } })
      }
    >
      <Facts
        facts={{
          Reference: deposit.reference,
          Investor: deposit.investorName,
          Account: deposit.accountName,
          Announced: formatMoney(deposit.amount, deposit.currency),
        }}
      />
      <Field
        name="amount"
        label={`Amount that arrived (${deposit.currency})`}
        hint="Check the amount and the payer's name at the bank. This transfer is not credited again when its statement is imported."
        inputMode="decimal"
        defaultValue={deposit.amount}
      />
    </Form>
  );
}

export function Deposits() {
  return (
    <Page
      title="Deposits"
      description="Transfers that investors have announced. Match one here, or many by importing a statement."
    >
      <Queue
        call="listDepositQueue"
        label="Deposits"
        search={SEARCH_HINT}
        filters={FILTERS}
        empty={{ title: 'No deposits are waiting', hint: 'New ones appear as they are announced.' }}
        columns={[
          ...transferColumns,
          {
            header: 'Action',
            kind: 'actions',
            cell: (deposit) =>
              (deposit.status === 'pending' || deposit.status === 'cancelled') && (
                <DialogButton label="Match" title="Match a transfer">
                  {(close) => <MatchForm deposit={deposit} close={close} />}
                </DialogButton>
              ),
          },
        ]}
      />
    </Page>
  );
}
