import type { Order } from '@wealth/domain/api/brokerage';
import { formatMoney, formatNumber, formatPrice } from '@wealth/domain/format';
import { formatTime, Page, Queue, StatusChip, TwoLines } from '../../kit';

const STATUSES = {
  submitted: ['Submitted', 'action'],
  open: ['Open', 'action'],
  partially_filled: ['Partly filled', 'caution'],
  filled: ['Filled', 'gain'],
  cancelled: ['Cancelled', 'neutral'],
  rejected: ['Rejected', 'loss'],
} as const;

const STATUS_OPTIONS = {
  working: 'Still working',
  ...Object.fromEntries(Object.entries(STATUSES).map(([status, [label]]) => [status, label])),
};

function summary({ side, qty, notional, currency, symbol }: Order): string {
  const size = qty ? formatNumber(qty) : `${formatMoney(notional ?? 0, currency)} of`;
  return `${side === 'buy' ? 'Buy' : 'Sell'} ${size} ${symbol}`;
}

function statusNote(order: Order): string | null {
  if (order.endedAt) return order.rejectReason;
  return order.cancelRequestedAt && 'Cancellation requested';
}

export function Orders() {
  return (
    <Page title="Orders" description="Every brokerage order, newest first.">
      <Queue
        call="listAllOrders"
        label="Orders"
        search="Email or symbol"
        filters={[{ name: 'status', label: 'Status', options: STATUS_OPTIONS }]}
        empty={{ title: 'No orders yet', hint: 'They appear here as investors place them.' }}
        columns={[
          { header: 'Placed', kind: 'tight', cell: (order) => formatTime(order.createdAt) },
          { header: 'Investor', cell: (order) => order.email },
          {
            header: 'Order',
            cell: (order) => (
              <TwoLines
                first={summary(order)}
                second={
                  (order.limitPrice
                    ? `Limit ${formatPrice(order.limitPrice, order.currency)}`
                    : 'At market') + (order.planId ? ', by auto-invest' : '')
                }
              />
            ),
          },
          {
            header: 'Filled',
            kind: 'number',
            cell: ({ avgFillPrice, filledQty, filledAmount, currency }) =>
              avgFillPrice && (
                <TwoLines
                  first={formatMoney(filledAmount, currency)}
                  second={`${formatNumber(filledQty)} at ${formatPrice(avgFillPrice, currency)}`}
                />
              ),
          },
          {
            header: 'Fee charged',
            kind: 'number',
            cell: (order) => order.avgFillPrice && formatMoney(order.feeCharged, order.currency),
          },
          {
            header: 'Status',
            cell: (order) => (
              <TwoLines
                first={<StatusChip status={order.status} labels={STATUSES} />}
                second={statusNote(order)}
              />
            ),
          },
        ]}
      />
    </Page>
  );
}
