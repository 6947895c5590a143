import { formatNumber } from '@wealth/domain/format';
import { REGIONS } from '@wealth/domain/regions';
import { Link } from 'react-router';
import { useDownload, useRead, useWrite } from '../../api/hooks';
import {
  Button,
  Card,
  DialogButton,
  formatTime,
  Page,
  Queue,
  StatusChip,
  Table,
  TwoLines,
} from '../../kit';
import { UploadForm } from './UploadForm';
import { periodOf, REGION_NAMES, STATEMENT_STATUSES } from './wording';

function MappedLayouts() {
  const layouts = useRead('listStatementLayouts', {}).data?.items ?? [];
  const forget = useWrite('forgetStatementLayout', {
    success: 'Forgotten. The next such file will ask for its columns.',
  });
  if (!layouts.length) return null;
  return (
    <Card title="Remembered layouts">
      <Table
        label="Remembered layouts"
        items={layouts}
        columns={[
          { header: 'Name', cell: ({ name }) => name },
          { header: 'Mapped', cell: ({ createdAt }) => formatTime(createdAt) },
          {
            header: 'Actions',
            kind: 'actions',
            cell: ({ id }) => (
              <Button onClick={() => forget.run({ params: { id } })}>Forget</Button>
            ),
          },
        ]}
      />
    </Card>
  );
}

export function Statements() {
  const isSandbox = useRead('getPlatform', {}).data?.mode === 'sandbox';
  const sample = useDownload('downloadSampleStatement');
  return (
    <Page
      title="Statements"
      description="Upload what the bank gives you. Periods may overlap: a line is imported once."
      actions={
        <>
          {isSandbox && (
            <Button busy={sample.busy} onClick={() => sample.run({})}>
              Download a sample
            </Button>
          )}
          <DialogButton label="Upload a statement" variant="primary">
            {(close) => <UploadForm close={close} />}
          </DialogButton>
        </>
      }
    >
      <Queue
        call="listStatements"
        label="Statements"
        search="File name"
        filters={[{ name: 'region', label: 'Region', options: REGION_NAMES }]}
        empty={{ title: 'No statements yet', hint: 'Upload a camt.053, an MT940 or a bank’s CSV.' }}
        columns={[
          {
            header: 'File',
            cell: ({ id, fileName, format }) => (
              <TwoLines first={<Link to={`/statements/${id}`}>{fileName}</Link>} second={format} />
            ),
          },
          {
            header: 'Account',
            cell: ({ region, totals }) =>
              `${REGIONS[region].name}, ${totals.map(({ currency }) => currency).join(', ')}`,
          },
          { header: 'Period', cell: periodOf },
          { header: 'Lines', kind: 'number', cell: ({ lineCount }) => formatNumber(lineCount) },
          {
            header: 'New',
            kind: 'number',
            cell: (each) => formatNumber(each.lineCount - each.knownCount),
          },
          { header: 'Uploaded', kind: 'tight', cell: ({ createdAt }) => formatTime(createdAt) },
          {
            header: 'Status',
            cell: ({ status }) => <StatusChip status={status} labels={STATEMENT_STATUSES} />,
          },
        ]}
      />
      <MappedLayouts />
    </Page>
  );
}
