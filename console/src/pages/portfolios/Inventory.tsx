import { formatMoney, formatNumber } from '@wealth/domain/format';
import { useRead } from '../../api/hooks';
import { Empty, Loaded, Page, Stat, Stats, Table, TwoLines } from '../../kit';

export function Inventory() {
  const read = useRead('getInventory', {});
  return (
    <Page
      title="Inventory"
      description="The platform takes the other side of every portfolio trade. A negative position is what it must hold in the market to cover its customers."
    >
      <Loaded read={read}>
        {({ funds, cash }) => (
          <>
            <Stats>
              {cash.map(({ currency, amount }) => (
                <Stat
                  key={currency}
                  label={`Net cash from dealing, ${currency}`}
                  value={formatMoney(amount, currency)}
                />
              ))}
            </Stats>
            {funds.length ? (
              <Table
                label="Net positions"
                items={funds}
                rowKey={({ symbol }) => symbol}
                columns={[
                  {
                    header: 'Fund',
                    cell: ({ symbol, name }) => <TwoLines first={symbol} second={name} />,
                  },
                  {
                    header: 'Net units',
                    kind: 'number',
                    cell: ({ units }) => formatNumber(units, 6),
                  },
                  {
                    header: 'Value at the last close',
                    kind: 'number',
                    cell: ({ value, currency }) =>
                      value ? formatMoney(value, currency) : 'Unavailable',
                  },
                ]}
              />
            ) : (
              <Empty title="No positions">They appear once a portfolio has traded.</Empty>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
