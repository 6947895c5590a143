import type { RebalancePreview, RebalanceReason } from '@wealth/domain/api/portfolios';
import { formatMoney, formatNumber, formatPercent } from '@wealth/domain/format';
import { Empty, Table } from '../../kit';

export const REASONS: Record<RebalanceReason, string> = {
  drift: 'Drift',
  quarter: 'Quarterly',
  edit: 'Allocation edited',
  glide_path: 'Glide path',
  staff: 'Posted by staff',
};

const ASSET_CLASSES: Record<string, string> = {
  equity: 'Equities',
  bond: 'Bonds',
  commodity: 'Commodities',
};

interface RebalanceTablesProps extends RebalancePreview {
  currency: string;
}

export function RebalanceTables({ weights, trades, currency }: RebalanceTablesProps) {
  if (!trades.length) return <Empty title="Nothing to trade">It is already on its targets.</Empty>;
  return (
    <>
      <Table
        label="Weights"
        items={weights}
        columns={[
          { header: 'Asset', cell: ({ assetKey }) => ASSET_CLASSES[assetKey] ?? assetKey },
          { header: 'Target', kind: 'number', cell: (row) => formatPercent(row.targetPct) },
          { header: 'Before', kind: 'number', cell: (row) => formatPercent(row.beforePct) },
          { header: 'After', kind: 'number', cell: (row) => formatPercent(row.afterPct) },
        ]}
      />
      <Table
        label="Trades"
        items={trades}
        columns={[
          {
            header: 'Trade',
            cell: ({ side, fundSymbol }) => `${side === 'buy' ? 'Buy' : 'Sell'} ${fundSymbol}`,
          },
          { header: 'Units', kind: 'number', cell: ({ units }) => formatNumber(units, 6) },
          { header: 'Amount', kind: 'number', cell: ({ amount }) => formatMoney(amount, currency) },
        ]}
      />
    </>
  );
}
