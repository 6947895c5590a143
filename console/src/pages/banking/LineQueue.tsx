import type { ReplyOf } from '@wealth/domain/api';
import type { StatementLine } from '@wealth/domain/api/statements';
import { CONFIRM_STEP } from '@wealth/domain/banking/limits';
import { formatDay, formatMoney, formatNumber } from '@wealth/domain/format';
import { CURRENCIES } from '@wealth/domain/money';
import { useRef } from 'react';
import { useRead, useWrite } from '../../api/hooks';
import {
  Button,
  count,
  DialogButton,
  Queue,
  StatusChip,
  toast,
  TwoLines,
  type Column,
} from '../../kit';
import { DecisionForm } from './DecisionForm';
import { FINDINGS, LINE_STATUSES, optionsOf } from './wording';

type Entry = Pick<StatementLine, 'date' | 'text' | 'payer' | 'amount' | 'currency'>;

export const ENTRY_COLUMNS: Column<Entry>[] = [
  { header: 'Date', kind: 'tight', cell: ({ date }) => formatDay(date) },
  { header: 'Bank’s text', cell: ({ text, payer }) => <TwoLines first={text} second={payer} /> },
  {
    header: 'Amount',
    kind: 'number',
    cell: ({ amount, currency }) => formatMoney(amount, currency, { signed: true }),
  },
];

function confirmed({ credited, setAside }: ReplyOf<'confirmExactLines'>): string {
  const rest = setAside ? ` Left for a decision: ${formatNumber(setAside)}.` : '';
  return `${count(credited, 'transfer')} credited.${rest}`;
}

/** Goes on in steps until no exact match is left. */
export function ConfirmAll({ statementId }: { statementId?: string }) {
  const exact = useRead('countStatementLines', { query: { statementId } }).data?.exact ?? 0;
  const soFar = useRef({ credited: 0, setAside: 0 });
  const confirm = useWrite('confirmExactLines', {
    onDone: ({ credited, setAside }) => {
      soFar.current.credited += credited;
      soFar.current.setAside += setAside;
      if (credited + setAside === CONFIRM_STEP) setTimeout(nextStep);
      else toast(confirmed(soFar.current));
    },
  });
  function nextStep(): void {
    confirm.run({ body: { statementId } });
  }

  if (!exact) return null;
  return (
    <Button
      variant="primary"
      busy={confirm.busy}
      onClick={() => {
        soFar.current = { credited: 0, setAside: 0 };
        nextStep();
      }}
    >
      {confirm.busy
        ? `Crediting, ${formatNumber(exact)} to go`
        : `Confirm ${count(exact, 'exact match', 'exact matches')}`}
    </Button>
  );
}

function Match({ claimants, reference, note }: StatementLine) {
  const [claimant, ...others] = claimants;
  if (!claimant) return <TwoLines first={reference} second={note} />;
  const { investorName, accountName, amount, currency } = claimant;
  return (
    <TwoLines
      first={others.length ? `${investorName} and ${count(others.length, 'other')}` : investorName}
      second={note ?? `${claimant.reference} · ${accountName} · ${formatMoney(amount, currency)}`}
    />
  );
}

const DECIDABLE: Partial<Record<StatementLine['status'], string>> = {
  open: 'Decide',
  suspense: 'Decide',
  noted: 'Review',
  own_money: 'Change',
  booked: 'Change',
  duplicate: 'Change',
};

export function LineQueue({ statementId }: { statementId?: string }) {
  const confirm = useWrite('confirmExactLines', { success: confirmed });
  return (
    <Queue
      call="listStatementLines"
      input={{ query: { statementId } }}
      label="Statement lines"
      search="Text, payer, reference or amount"
      filters={[
        {
          name: 'status',
          label: 'Status',
          options: optionsOf(LINE_STATUSES),
          initial: statementId ? '' : 'open',
        },
        {
          name: 'finding',
          label: 'Finding',
          options: { needs_decision: 'All but exact', ...optionsOf(FINDINGS) },
        },
        { name: 'currency', label: 'Currency', options: CURRENCIES },
      ]}
      empty={
        statementId
          ? { title: 'No new lines', hint: 'Earlier statements have them all.' }
          : { title: 'Nothing to match', hint: 'Upload a statement to look for new money.' }
      }
      bulk={{
        describe: ({ text }) => text,
        canSelect: ({ status, finding }) => status === 'open' && finding === 'exact',
        actions: (lines) => (
          <Button
            variant="primary"
            busy={confirm.busy}
            onClick={() => confirm.run({ body: { ids: lines.map(({ id }) => id) } })}
          >
            Confirm selected
          </Button>
        ),
      }}
      columns={[
        ...ENTRY_COLUMNS,
        { header: 'Match', cell: (line) => <Match {...line} /> },
        {
          header: 'Status',
          cell: ({ status, finding }) =>
            status === 'open' ? (
              <StatusChip status={finding} labels={FINDINGS} />
            ) : (
              <StatusChip status={status} labels={LINE_STATUSES} />
            ),
        },
        {
          header: 'Actions',
          kind: 'actions',
          cell: (line) => {
            const label = DECIDABLE[line.status];
            return (
              label && (
                <DialogButton label={label} title={FINDINGS[line.finding][0]}>
                  {(close) => <DecisionForm line={line} close={close} />}
                </DialogButton>
              )
            );
          },
        },
      ]}
    />
  );
}
