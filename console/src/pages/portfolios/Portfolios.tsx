import { formatMoney, formatPercent } from '@wealth/domain/format';
import { DRIFT_LIMIT_PCT } from '@wealth/domain/portfolio/drift';
import type { PortfolioType } from '@wealth/domain/portfolio/weights';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api/hooks';
import {
  Chip,
  count,
  DialogButton,
  Form,
  formatTime,
  Loaded,
  Page,
  Queue,
  TwoLines,
} from '../../kit';
import { REASONS, RebalanceTables } from './RebalanceTables';

const TYPES: Record<PortfolioType, string> = {
  core: 'Core',
  income: 'Income',
  reit: 'REIT',
  thematic: 'Thematic',
  custom: 'Custom',
};

export function Portfolios() {
  return (
    <Page
      title="Portfolios"
      description={`They rebalance by themselves each quarter, and when an asset drifts more than ${DRIFT_LIMIT_PCT} points. You can post a rebalance at any time.`}
    >
      <Queue
        call="listStaffPortfolios"
        label="Portfolios"
        search="Investor's email"
        filters={[{ name: 'type', label: 'Type', options: TYPES }]}
        empty={{ title: 'No funded portfolios yet' }}
        bulk={{
          describe: ({ name, email }) => `${name} of ${email}`,
          canSelect: ({ pendingRebalance }) => !pendingRebalance,
          actions: (ticked, clear) => (
            <DialogButton
              label={`Rebalance ${count(ticked.length, 'portfolio')}`}
              variant="primary"
            >
              {(close) => <PostForm ids={ticked.map(({ id }) => id)} {...{ close, clear }} />}
            </DialogButton>
          ),
        }}
        columns={[
          {
            header: 'Portfolio',
            cell: ({ name, email }) => <TwoLines first={name} second={email} />,
          },
          { header: 'Type', cell: ({ type }) => TYPES[type] },
          {
            header: 'Value',
            kind: 'number',
            cell: ({ value, currency }) => (value ? formatMoney(value, currency) : 'Unavailable'),
          },
          {
            header: 'Drift',
            kind: 'number',
            cell: ({ driftPct }) => driftPct && formatPercent(driftPct),
          },
          {
            header: 'Last rebalance',
            kind: 'tight',
            cell: ({ lastRebalancedAt: at }) => (at ? formatTime(at) : 'None yet'),
          },
          {
            header: 'Actions',
            kind: 'actions',
            cell: ({ id, name, currency, pendingRebalance }) =>
              pendingRebalance ? (
                <Chip tone="action">{REASONS[pendingRebalance]}: at the next close</Chip>
              ) : (
                <DialogButton label="Preview rebalance" title={`Rebalance ${name}`} wide>
                  {(close) => (
                    <PostForm ids={[id]} close={close}>
                      <Preview id={id} currency={currency} />
                    </PostForm>
                  )}
                </DialogButton>
              ),
          },
        ]}
      />
    </Page>
  );
}

function Preview({ id, currency }: { id: string; currency: string }) {
  const read = useRead('previewStaffRebalance', { params: { id } });
  return (
    <Loaded read={read}>{(preview) => <RebalanceTables {...preview} currency={currency} />}</Loaded>
  );
}

interface PostFormProps {
  ids: string[];
  close: () => void;
  clear?: () => void;
  children?: ReactNode;
}

function PostForm({ ids, close, clear, children }: PostFormProps) {
  const write = useWrite('postStaffRebalance', {
    success: ({ queued }) => `${count(queued, 'portfolio')} will rebalance at the next close.`,
    onDone: () => {
      close();
      clear?.();
    },
  });
  return (
    <Form
      write={write}
      submitLabel="Post rebalance"
      onCancel={close}
      onSubmit={() => write.submit({ body: { portfolioIds: ids } })}
    >
      {children}
      <p className="subtle">The trades book at the next close, at that close&rsquo;s prices.</p>
    </Form>
  );
}
