import { formatMoney } from '@wealth/domain/format';
import { sum } from '@wealth/domain/money';
import { DialogButton, formatTime, Page, Queue, TwoLines } from '../../kit';
import { REASONS, RebalanceTables } from './RebalanceTables';

export function Rebalances() {
  return (
    <Page title="Rebalances" description="Each one that has booked, with its reason and weights.">
      <Queue
        call="listStaffRebalances"
        label="Rebalances"
        filters={[{ name: 'reason', label: 'Reason', options: REASONS }]}
        empty={{ title: 'No rebalances yet', hint: 'Preview and post one from Portfolios.' }}
        columns={[
          { header: 'Booked', kind: 'tight', cell: ({ createdAt }) => formatTime(createdAt) },
          {
            header: 'Portfolio',
            cell: ({ name, email }) => <TwoLines first={name} second={email} />,
          },
          { header: 'Reason', cell: ({ reason }) => REASONS[reason] },
          {
            header: 'Bought',
            kind: 'number',
            cell: ({ trades, currency }) =>
              formatMoney(
                sum(trades.filter(({ side }) => side === 'buy').map(({ amount }) => amount)),
                currency,
              ),
          },
          {
            header: 'Actions',
            kind: 'actions',
            cell: (rebalance) => (
              <DialogButton label="Details" title={`Rebalance of ${rebalance.name}`} wide>
                {() => <RebalanceTables {...rebalance} />}
              </DialogButton>
            ),
          },
        ]}
      />
    </Page>
  );
}
