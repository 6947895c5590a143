import type { HeldClose } from '@wealth/domain/api/market';
import { formatDay, formatPercent, formatPrice } from '@wealth/domain/format';
import { useWrite } from '../../api/hooks';
import { DialogButton, Form, Page, Queue, Row, TwoLines } from '../../kit';

const DECISIONS = {
  release: {
    label: 'Release',
    success: 'Close released.',
    effect: 'Accounts will be valued and dealt at this price. Trades made at it are final.',
  },
  discard: {
    label: 'Discard',
    success: 'Close discarded.',
    effect: 'This price will never be used. A corrected close from the feed replaces it.',
  },
} as const;

export function HeldCloses() {
  return (
    <Page
      title="Held closes"
      description="These jumped with no split on record, and nobody deals at them. Loading the missing split releases them."
    >
      <Queue
        call="listHeldCloses"
        label="Held closes"
        rowKey={({ symbol, date }) => symbol + date}
        empty={{ title: 'No close is held', hint: 'The size of a jump is set under Settings.' }}
        columns={[
          {
            header: 'Instrument',
            cell: (held) => <TwoLines first={held.symbol} second={held.name} />,
          },
          { header: 'Date', kind: 'tight', cell: (held) => formatDay(held.date) },
          {
            header: 'Previous close',
            kind: 'number',
            cell: ({ previousClose, currency }) =>
              previousClose ? formatPrice(previousClose, currency) : '–',
          },
          {
            header: 'Held close',
            kind: 'number',
            cell: (held) => formatPrice(held.close, held.currency),
          },
          {
            header: 'Jump',
            kind: 'number',
            cell: ({ changePct }) => (changePct ? formatPercent(changePct, { signed: true }) : '–'),
          },
          {
            header: 'Decision',
            kind: 'actions',
            cell: (held) => (
              <Row>
                <Decision held={held} decision="discard" />
                <Decision held={held} decision="release" />
              </Row>
            ),
          },
        ]}
      />
    </Page>
  );
}

function Decision({ held, decision }: { held: HeldClose; decision: keyof typeof DECISIONS }) {
  const { label, success, effect } = DECISIONS[decision];
  const { symbol, date, close, currency } = held;
  const write = useWrite('decideHeldClose', { success });
  return (
    <DialogButton label={label} title={`${label} ${symbol} at ${formatPrice(close, currency)}?`}>
      {(dismiss) => (
        <Form
          write={write}
          submitLabel={`${label} close`}
          danger={decision === 'discard'}
          onCancel={dismiss}
          onSubmit={() => write.submit({ params: { symbol, date }, body: { decision, close } })}
        >
          <p>{effect}</p>
        </Form>
      )}
    </DialogButton>
  );
}
