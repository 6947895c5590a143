import type { Difference, Reconciliation as Summary } from '@wealth/domain/api/statements';
import { formatDay, formatMoney } from '@wealth/domain/format';
import { CURRENCIES, dec, type Currency } from '@wealth/domain/money';
import { REGIONS, type Region } from '@wealth/domain/regions';
import { Link } from 'react-router';
import { useRead, useWrite } from '../../api/hooks';
import {
  Checkbox,
  Chip,
  count,
  DialogButton,
  Field,
  Form,
  Loaded,
  Page,
  Queue,
  Row,
  SelectField,
  Table,
  TwoLines,
  type Column,
} from '../../kit';
import { REGION_NAMES } from './wording';

const KINDS: Record<Difference['kind'], string> = {
  undecided: 'Waits for a decision',
  not_in_ledger: 'At the bank, not in the ledger',
  not_on_statement: 'In the ledger, on no statement',
  after_balance: 'Later than the bank balance',
};

function BalanceForm({ close }: { close: () => void }) {
  const record = useWrite('recordBankBalance', { success: 'Balance recorded.', onDone: close });
  return (
    <Form
      write={record}
      submitLabel="Record balance"
      onCancel={close}
      onSubmit={(form) =>
        record.submit({
          body: {
            region: form.text<Region>('region'),
            currency: form.text<Currency>('currency'),
            date: form.text('date'),
            amount: form.text('amount'),
            isOpening: form.checked('isOpening'),
          },
        })
      }
    >
      <p className="subtle">For a bank whose statements carry no balance, or to correct one.</p>
      <Row fields>
        <SelectField name="region" label="Our account in" options={REGION_NAMES} />
        <SelectField name="currency" label="Currency" options={CURRENCIES} />
      </Row>
      <Row fields>
        <Field name="date" label="At the end of" type="date" />
        <Field name="amount" label="Balance" inputMode="decimal" />
      </Row>
      <Checkbox
        name="isOpening"
        label="This is the opening balance, from before the first statement"
      />
    </Form>
  );
}

function Verdict({ unexplained, differenceCount }: Summary) {
  if (unexplained === null) return <Chip>No bank balance</Chip>;
  if (!dec(unexplained).eq(0)) return <Chip tone="loss">Does not agree</Chip>;
  if (differenceCount) return <Chip tone="caution">{count(differenceCount, 'difference')}</Chip>;
  return <Chip tone="gain">Agrees</Chip>;
}

function money(amount: string | null, currency: Currency, signed = false): string {
  return amount === null ? '—' : formatMoney(amount, currency, { signed });
}

const SUMMARY_COLUMNS: Column<Summary>[] = [
  {
    header: 'Currency',
    cell: ({ currency, accounts }) => (
      <TwoLines
        first={<strong>{currency}</strong>}
        second={accounts
          .map(({ region, date }) => `${REGIONS[region].name}, ${formatDay(date)}`)
          .join(' · ')}
      />
    ),
  },
  { header: 'At the bank', kind: 'number', cell: (row) => money(row.bank, row.currency) },
  { header: 'In the ledger', kind: 'number', cell: (row) => money(row.ledger, row.currency) },
  { header: 'Of which suspense', kind: 'number', cell: (row) => money(row.suspense, row.currency) },
  {
    header: 'Listed differences',
    kind: 'number',
    cell: (row) => money(row.explained, row.currency, true),
  },
  {
    header: 'Unexplained',
    kind: 'number',
    cell: (row) => money(row.unexplained, row.currency, true),
  },
  { header: 'Result', cell: (row) => <Verdict {...row} /> },
];

export function Reconciliation() {
  return (
    <Page
      title="Reconciliation"
      description="The bank balance should equal the ledger plus the listed differences. Anything unexplained points to a missing statement or opening balance."
      actions={
        <DialogButton label="Record a balance">
          {(close) => <BalanceForm close={close} />}
        </DialogButton>
      }
    >
      <Loaded read={useRead('getReconciliation', {})}>
        {({ items }) => (
          <>
            <Table label="Balances" items={items} columns={SUMMARY_COLUMNS} />
            <h2>Differences</h2>
            <Queue
              call="listDifferences"
              label="Differences"
              search="Text or amount"
              filters={[
                { name: 'currency', label: 'Currency', options: CURRENCIES },
                { name: 'kind', label: 'Kind', options: KINDS },
              ]}
              empty={{
                title: 'No differences',
                hint: 'Every imported line and every booking has its counterpart.',
              }}
              columns={[
                { header: 'Date', kind: 'tight', cell: ({ date }) => formatDay(date) },
                { header: 'What', cell: ({ text }) => text },
                { header: 'Kind', cell: ({ kind }) => KINDS[kind] },
                {
                  header: 'Bank less ledger',
                  kind: 'number',
                  cell: (row) => money(row.amount, row.currency, true),
                },
                {
                  header: 'Actions',
                  kind: 'actions',
                  cell: ({ statementId }) =>
                    statementId && <Link to={`/statements/${statementId}`}>Open statement</Link>,
                },
              ]}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
