import type { FeedHealth as Health } from '@wealth/domain/api/market';
import { formatDay, formatNumber } from '@wealth/domain/format';
import { MARKETS } from '@wealth/domain/market/markets';
import { Link } from 'react-router';
import { useRead } from '../../api/hooks';
import {
  Card,
  Chip,
  count,
  Facts,
  formatTime,
  Loaded,
  Notice,
  Page,
  Row,
  StatusChip,
  Table,
} from '../../kit';

const STATES = {
  open: ['Open', 'gain'],
  pre_market: ['Pre-market', 'action'],
  lunch_break: ['Lunch break', 'action'],
  closed: ['Closed', 'neutral'],
} as const;

export function FeedHealth() {
  const read = useRead('getFeedHealth', {}, { refreshEvery: 10_000 });
  return (
    <Page
      title="Feed health"
      description="Orders need a quote from the last 15 minutes. Portfolios deal at closes."
    >
      <Loaded read={read}>
        {({ markets, rates, heldCloses }) => (
          <>
            {heldCloses > 0 && (
              <Notice tone="caution">
                {count(heldCloses, 'close is', 'closes are')} held.{' '}
                <Link to="/held-closes">Review held closes</Link>
              </Notice>
            )}
            <Row fields>
              {markets.map((health) => (
                <MarketHealth key={health.market} health={health} />
              ))}
            </Row>
            <Card title="Exchange rates">
              <Rates rates={rates} />
            </Card>
          </>
        )}
      </Loaded>
    </Page>
  );
}

function MarketHealth({ health }: { health: Health['markets'][number] }) {
  const { market, state, quoted, stale, lastQuoteAt, lastCloseDate, missingCloses } = health;
  const [edge, edgeAt] = state === 'open' ? ['Closes', health.closesAt] : ['Opens', health.opensAt];
  return (
    <Card title={MARKETS[market].name} actions={<StatusChip status={state} labels={STATES} />}>
      <Facts
        facts={{
          [edge]: formatTime(edgeAt),
          'Latest quote': lastQuoteAt ? formatTime(lastQuoteAt) : 'None yet',
          'Fresh quotes': `${formatNumber(quoted - stale)} of ${formatNumber(quoted)}`,
          'Latest close': lastCloseDate ? formatDay(lastCloseDate) : 'None yet',
        }}
      />
      {stale === quoted && (
        <Notice tone="loss">No quote in the last 15 minutes, so trading is disabled.</Notice>
      )}
      {missingCloses.length > 0 && (
        <Notice tone="caution">
          Portfolios wait for the close of {formatDay(health.expectedCloseDate)} from{' '}
          {missingCloses.join(', ')}.
        </Notice>
      )}
    </Card>
  );
}

function Rates({ rates }: { rates: Health['rates'] }) {
  return (
    <Table
      label="Exchange rates"
      items={rates}
      rowKey={(rate) => rate.currency}
      columns={[
        { header: 'Currency', cell: (rate) => rate.currency },
        { header: 'Dated', cell: ({ date }) => (date ? formatDay(date) : 'None yet') },
        {
          header: 'Status',
          cell: ({ late, date }) =>
            late ? (
              <Chip tone="caution">{date ? 'Late' : 'Missing'}</Chip>
            ) : (
              <Chip tone="gain">Current</Chip>
            ),
        },
        {
          header: 'Per US dollar',
          kind: 'number',
          cell: ({ perUsd }) => (perUsd ? formatNumber(perUsd, 4) : '–'),
        },
      ]}
    />
  );
}
