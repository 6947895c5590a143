import type { AttentionItem } from '@wealth/domain/api/platform';
import { formatNumber } from '@wealth/domain/format';
import { Link } from 'react-router';
import { Card, Chip, Empty, Loaded, Page } from '../../kit';
import { useAttention } from '../../layout/useAttention';
import type { ConsolePage } from '../../layout/pages';

function Tile({ label, count, path, urgent }: AttentionItem) {
  return (
    <li>
      <Link className="card tile" to={path}>
        <span className="row between">
          <span className="figure">{formatNumber(count)}</span>
          {urgent && <Chip tone="caution">Urgent</Chip>}
        </span>
        {label}
      </Link>
    </li>
  );
}

function Today() {
  const read = useAttention();
  const clear = read.data?.items.filter(({ count }) => count === 0) ?? [];
  return (
    <Page title="Today" description="What waits for staff, the most urgent first.">
      <Loaded read={read}>
        {({ items }) => {
          const waiting = items.filter(({ count }) => count > 0);
          if (!waiting.length) {
            return (
              <Card>
                <Empty title="Nothing needs attention">
                  <Link to="/statements">Upload today’s bank statements</Link> to look for new
                  money.
                </Empty>
              </Card>
            );
          }
          return (
            <ul className="tiles">
              {waiting
                .toSorted((a, b) => Number(!!b.urgent) - Number(!!a.urgent))
                .map((item) => (
                  <Tile key={item.label} {...item} />
                ))}
            </ul>
          );
        }}
      </Loaded>
      {clear.length > 0 && (
        <Card title="All clear">
          <ul className="tiles">
            {clear.map(({ label }) => (
              <li key={label} className="subtle">
                <span className="gain" aria-hidden>
                  ✓
                </span>{' '}
                {label}: none
              </li>
            ))}
          </ul>
        </Card>
      )}
    </Page>
  );
}

export const todayPages: ConsolePage[] = [
  { path: '/', component: Today, sidebar: { section: 'Overview', label: 'Today' } },
];
