import type { ReplyOf } from '@wealth/domain/api';
import { formatMoney, formatNumber } from '@wealth/domain/format';
import { REGIONS } from '@wealth/domain/regions';
import { useEffect } from 'react';
import { useNavigate, useParams } from 'react-router';
import { queryClient, useRead, useWrite } from '../../api/hooks';
import {
  Button,
  Card,
  Chip,
  count,
  DialogButton,
  Form,
  Loaded,
  Notice,
  Page,
  Progress,
  Stat,
  Stats,
  Table,
} from '../../kit';
import { ConfirmAll, ENTRY_COLUMNS, LineQueue } from './LineQueue';
import { periodOf } from './wording';

type Detail = ReplyOf<'getStatement'>;

const PROGRESS_EVERY_MS = 400;

function DiscardForm({ id, close }: { id: string; close: () => void }) {
  const navigate = useNavigate();
  const discard = useWrite('discardStatement', {
    success: 'The statement is discarded.',
    onDone: () => void navigate('/statements'),
  });
  return (
    <Form
      write={discard}
      submitLabel="Discard"
      danger
      onCancel={close}
      onSubmit={() => discard.submit({ params: { id } })}
    >
      <p>Its lines and its balance are removed. You can upload the file again.</p>
    </Form>
  );
}

function ImportButton({ statement }: { statement: Detail }) {
  const start = useWrite('importStatement');
  const params = { id: statement.id };
  const fresh = statement.lineCount - statement.knownCount;
  return (
    <Button variant="primary" busy={start.busy} onClick={() => start.run({ params })}>
      {fresh ? `Import ${count(fresh, 'new line')}` : 'Import with no new lines'}
    </Button>
  );
}

function Summary({ statement }: { statement: Detail }) {
  const { lineCount, knownCount, unbookedCount, foreignCount, totals } = statement;
  const eachCurrency = (figure: 'moneyIn' | 'moneyOut' | 'closingBalance') =>
    totals.map(({ currency, [figure]: amount }) => (
      <div key={currency}>
        {amount === null ? 'Not in the file' : formatMoney(amount, currency)}
      </div>
    ));
  return (
    <>
      <Stats>
        <Stat
          label="New lines"
          value={formatNumber(lineCount - knownCount)}
          note={knownCount > 0 && `${formatNumber(knownCount)} more imported before`}
        />
        <Stat label="Money in" value={eachCurrency('moneyIn')} />
        <Stat label="Money out" value={eachCurrency('moneyOut')} />
        <Stat label="Closing balance" value={eachCurrency('closingBalance')} />
      </Stats>
      {unbookedCount > 0 && (
        <Notice tone="caution">
          Left out: {count(unbookedCount, 'line')} that the bank has not booked.
        </Notice>
      )}
      {foreignCount > 0 && (
        <Notice tone="caution">
          Left out: {count(foreignCount, 'line')} in a currency that we do not hold.
        </Notice>
      )}
    </>
  );
}

function Lines({ statement }: { statement: Detail }) {
  const { id, status, lineCount, doneCount, preview } = statement;
  if (status === 'imported') return <LineQueue statementId={id} />;
  if (status === 'importing') {
    const label = `Importing: ${formatNumber(doneCount)} of ${count(lineCount, 'line')}. You can leave this page.`;
    return (
      <Card>
        <Progress label={label} share={doneCount / lineCount} />
      </Card>
    );
  }
  return (
    <>
      <h2>
        {preview.length < lineCount ? `Preview of the first ${preview.length} lines` : 'Preview'}
      </h2>
      {preview.length > 0 && (
        <Table
          label="Preview"
          items={preview}
          columns={[
            ...ENTRY_COLUMNS,
            {
              header: 'Status',
              cell: ({ isKnown }) =>
                isKnown ? <Chip>Imported before</Chip> : <Chip tone="action">New</Chip>,
            },
          ]}
        />
      )}
    </>
  );
}

export function Statement() {
  const { id = '' } = useParams();
  const read = useRead(
    'getStatement',
    { params: { id } },
    { refreshEvery: (reply) => reply?.status === 'importing' && PROGRESS_EVERY_MS },
  );
  const statement = read.data;
  const status = statement?.status;

  useEffect(() => {
    if (status === 'imported') void queryClient.invalidateQueries({ queryKey: ['listAttention'] });
  }, [status]);

  return (
    <Page
      title={statement?.fileName ?? 'Statement'}
      back={{ to: '/statements', label: 'Statements' }}
      description={
        statement &&
        `${statement.format} · ${REGIONS[statement.region].name} · ${periodOf(statement)}`
      }
      actions={
        <>
          {statement && (
            <DialogButton label="Discard" title="Discard this statement">
              {(close) => <DiscardForm id={id} close={close} />}
            </DialogButton>
          )}
          {statement?.status === 'preview' && <ImportButton statement={statement} />}
          {status === 'imported' && <ConfirmAll statementId={id} />}
        </>
      }
    >
      <Loaded read={read}>
        {(loaded) => (
          <>
            <Summary statement={loaded} />
            <Lines statement={loaded} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
