import type { LineDecision, StatementLine } from '@wealth/domain/api/statements';
import { actionsFor, type LineAction } from '@wealth/domain/banking/decisions';
import { formatDay, formatMoney } from '@wealth/domain/format';
import { REFERENCE_LENGTH, squeeze } from '@wealth/domain/funding/reference';
import { useState } from 'react';
import { useRead, useWrite } from '../../api/hooks';
import { Checkbox, Facts, Field, Form, Notice } from '../../kit';
import { ADVICE } from './wording';

const ACTIONS: Record<LineAction, { choice: string; button: string; done: string; note?: string }> =
  {
    credit: { choice: 'Credit it to an investor', button: 'Credit', done: 'Credited.' },
    reopen: {
      choice: 'Reopen the payment that came back',
      button: 'Reopen payment',
      done: 'The payment is reopened.',
      note: 'Reason, which the investor sees',
    },
    suspend: {
      choice: 'Keep it in suspense until someone claims it',
      button: 'Keep in suspense',
      done: 'Kept in suspense.',
    },
    return: {
      choice: 'I have returned it to the payer through the bank',
      button: 'Record the return',
      done: 'The return is recorded.',
      note: 'The bank’s reference for the return',
    },
    book_as_own: {
      choice: 'It is our own money, such as interest or a charge',
      button: 'Book as ours',
      done: 'Booked as our own money.',
      note: 'What it is',
    },
    mark_booked: {
      choice: 'It is in the ledger already',
      button: 'Mark as booked',
      done: 'Marked as already booked.',
      note: 'How it was booked',
    },
    mark_duplicate: {
      choice: 'Another statement has this same transfer',
      button: 'Mark as duplicate',
      done: 'Marked as a duplicate.',
    },
    undo: { choice: 'Undo the decision', button: 'Undo', done: 'The decision is undone.' },
  };

/** Shows whose reference it is before anything is credited. */
function DepositReference({ claimants }: StatementLine) {
  const [typed, setTyped] = useState(claimants.length === 1 ? (claimants[0]?.reference ?? '') : '');
  const reference = squeeze(typed);
  const { data, error } = useRead(
    'getClaimant',
    { params: { reference } },
    { enabled: reference.length === REFERENCE_LENGTH },
  );
  const owner =
    data &&
    `${data.investorName}, for ${data.accountName}. Announced: ${formatMoney(data.amount, data.currency)}.`;
  return (
    <Field
      name="reference"
      label="Deposit reference"
      hint={owner ?? error?.message ?? 'Find it under Deposits, by the investor’s name.'}
      value={typed}
      onChange={(event) => setTyped(event.target.value)}
    />
  );
}

export function DecisionForm({ line, close }: { line: StatementLine; close: () => void }) {
  const actions = actionsFor(line);
  const [action, setAction] = useState<LineAction>(actions[0] ?? 'undo');
  const { button, done, note } = ACTIONS[action];
  const decide = useWrite('decideStatementLine', { success: done, onDone: close });
  const candidates = line.claimants.map(({ reference, investorName }) => (
    <div key={reference}>
      {investorName} · {reference}
    </div>
  ));

  return (
    <Form
      write={decide}
      submitLabel={button}
      onCancel={close}
      onSubmit={(form) => {
        const body = { action, reference: form.text('reference'), note: form.text('note') };
        decide.submit({ params: { id: line.id }, body: body as LineDecision });
      }}
    >
      {['open', 'noted'].includes(line.status) && <Notice>{ADVICE[line.finding]}</Notice>}
      <Facts
        facts={{
          Amount: <strong>{formatMoney(line.amount, line.currency, { signed: true })}</strong>,
          Date: formatDay(line.date),
          Payer: line.payer,
          'Bank’s text': line.text || null,
          'May be for': candidates.length ? candidates : null,
          Note: line.note,
        }}
      />
      <fieldset className="choices">
        <legend>Decision</legend>
        {actions.map((each) => (
          <Checkbox
            key={each}
            type="radio"
            name="action"
            label={ACTIONS[each].choice}
            checked={each === action}
            onChange={() => {
              setAction(each);
              decide.reset();
            }}
          />
        ))}
      </fieldset>
      {action === 'credit' && <DepositReference {...line} />}
      {action === 'reopen' && (
        <Field
          name="reference"
          label="Payment’s reference"
          hint="As under Payments."
          defaultValue={line.reference ?? ''}
        />
      )}
      {note && <Field name="note" label={note} />}
    </Form>
  );
}
