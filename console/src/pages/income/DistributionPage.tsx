import type { DistributionPreview } from '@wealth/domain/api/income';
import { formatDay, formatMoney, formatNumber } from '@wealth/domain/format';
import { useNavigate, useParams } from 'react-router';
import { useRead, useWrite } from '../../api/hooks';
import {
  Button,
  Card,
  count,
  DialogButton,
  Facts,
  Form,
  Loaded,
  Notice,
  Page,
  StatusChip,
  Table,
} from '../../kit';
import { KINDS, STATUSES, terms } from './wording';

export function DistributionPage() {
  const { id = '' } = useParams();
  const read = useRead('previewDistribution', { params: { id } });
  const { data } = read;
  return (
    <Page
      title={data ? `${data.symbol} ${KINDS[data.kind].toLowerCase()}` : 'Distribution'}
      description={data?.name}
      back={{ to: '/distributions', label: 'Distributions' }}
      actions={data?.status === 'draft' && <DraftActions draft={data} />}
    >
      <Loaded read={read}>{(preview) => <Preview preview={preview} />}</Loaded>
    </Page>
  );
}

function Preview({ preview }: { preview: DistributionPreview }) {
  const { status, exDate, payDate, totals } = preview;
  return (
    <>
      {status !== 'posted' && (
        <Notice>
          Holders are fixed at the close before the ex-date, and currency is converted on the pay
          date. Until then these figures use the latest holdings and rates.
        </Notice>
      )}
      <Card>
        <Facts
          facts={{
            Status: <StatusChip status={status} labels={STATUSES} />,
            Terms: terms(preview),
            'Ex-date': formatDay(exDate),
            'Pay date': payDate && formatDay(payDate),
            Entitled: `${count(preview.holders, 'account')}, holding ${formatNumber(preview.units)} units`,
          }}
        />
      </Card>
      {totals.length > 0 && (
        <Table
          label="Totals by currency"
          items={totals}
          rowKey={({ currency }) => currency}
          columns={[
            { header: 'Credited in', cell: ({ currency }) => currency },
            { header: 'Accounts', kind: 'number', cell: ({ holders }) => formatNumber(holders) },
            {
              header: 'Gross',
              kind: 'number',
              cell: (row) => formatMoney(row.gross, row.currency),
            },
            { header: 'Tax', kind: 'number', cell: (row) => formatMoney(row.tax, row.currency) },
            { header: 'Net', kind: 'number', cell: (row) => formatMoney(row.net, row.currency) },
          ]}
        />
      )}
    </>
  );
}

function DraftActions({ draft }: { draft: DistributionPreview }) {
  const navigate = useNavigate();
  const params = { id: draft.id };
  const discard = useWrite('discardDistribution', {
    success: 'Draft discarded.',
    onDone: () => void navigate('/distributions'),
  });
  const post = useWrite('postDistribution', {
    success: ({ status, holders }) =>
      status === 'posted'
        ? `Credited to ${count(holders, 'account')}.`
        : 'Posted. Holders will be credited on its date.',
  });
  return (
    <>
      <Button busy={discard.busy} onClick={() => discard.run({ params })}>
        Discard
      </Button>
      <DialogButton
        label="Post"
        title={`Post to all holders of ${draft.symbol}?`}
        variant="primary"
      >
        {(close) => (
          <Form
            write={post}
            submitLabel="Post to all holders"
            onCancel={close}
            onSubmit={() => post.submit({ params })}
          >
            <p>
              Each entitled account gets {terms(draft)}, once. This cannot be changed afterwards.
            </p>
          </Form>
        )}
      </DialogButton>
    </>
  );
}
