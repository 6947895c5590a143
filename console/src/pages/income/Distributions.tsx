import { formatDay } from '@wealth/domain/format';
import { useState } from 'react';
import { Link, useNavigate } from 'react-router';
import { useWrite } from '../../api/hooks';
import {
  DialogButton,
  Field,
  Form,
  Page,
  Queue,
  Row,
  SelectField,
  StatusChip,
  TwoLines,
} from '../../kit';
import { KINDS, STATUSES, terms } from './wording';

const STATUS_OPTIONS = Object.fromEntries(
  Object.entries(STATUSES).map(([status, [label]]) => [status, label]),
);

export function Distributions() {
  return (
    <Page
      title="Distributions"
      description="Dividends and splits. Those from the feed or an import post by themselves; one declared here waits for you to preview and post it."
      actions={
        <DialogButton label="Declare" title="Declare a dividend or a split" variant="primary">
          {(close) => <DeclareForm close={close} />}
        </DialogButton>
      }
    >
      <Queue
        call="listDistributions"
        label="Distributions"
        search="Symbol or name"
        filters={[{ name: 'status', label: 'Status', options: STATUS_OPTIONS }]}
        empty={{ title: 'No distributions yet', hint: 'Declare one, or load them by the feed.' }}
        columns={[
          {
            header: 'Instrument',
            cell: ({ id, symbol, name }) => (
              <TwoLines first={<Link to={`/distributions/${id}`}>{symbol}</Link>} second={name} />
            ),
          },
          { header: 'Kind', cell: ({ kind }) => KINDS[kind] },
          { header: 'Terms', kind: 'number', cell: terms },
          { header: 'Ex-date', kind: 'tight', cell: ({ exDate }) => formatDay(exDate) },
          {
            header: 'Pay date',
            kind: 'tight',
            cell: ({ payDate }) => payDate && formatDay(payDate),
          },
          {
            header: 'Status',
            cell: ({ status }) => <StatusChip status={status} labels={STATUSES} />,
          },
        ]}
      />
    </Page>
  );
}

function DeclareForm({ close }: { close: () => void }) {
  const navigate = useNavigate();
  const [isSplit, setSplit] = useState(false);
  const write = useWrite('declareDistribution', {
    onDone: ({ id }) => void navigate(`/distributions/${id}`),
  });
  return (
    <Form
      write={write}
      submitLabel="Preview"
      onCancel={close}
      onSubmit={(form) =>
        write.submit({
          body: {
            symbol: form.text('symbol'),
            kind: form.text('kind'),
            exDate: form.text('exDate'),
            payDate: form.optional('payDate'),
            value: form.text('value'),
          },
        })
      }
    >
      <Row fields>
        <Field name="symbol" label="Symbol" />
        <SelectField
          name="kind"
          label="Kind"
          options={KINDS}
          onChange={(event) => setSplit(event.target.value === 'split')}
        />
      </Row>
      <Field
        name="value"
        inputMode="decimal"
        label={isSplit ? 'New units for each old one' : 'Cash a unit'}
        hint={isSplit ? 'Use 0.1 for a 1-for-10 consolidation.' : 'Before tax, in its currency.'}
      />
      <Row fields>
        <Field name="exDate" type="date" label="Ex-date" />
        {!isSplit && <Field name="payDate" type="date" label="Pay date" />}
      </Row>
    </Form>
  );
}
