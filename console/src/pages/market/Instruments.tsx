import type { QuotedInstrument } from '@wealth/domain/api/market';
import { formatPrice } from '@wealth/domain/format';
import { useWrite } from '../../api/hooks';
import {
  Button,
  Chip,
  DialogButton,
  Field,
  Form,
  formatTime,
  Page,
  Queue,
  TwoLines,
} from '../../kit';

const KINDS = { stock: 'Stock', etf: 'ETF', reit: 'REIT' } as const;

export function Instruments() {
  return (
    <Page title="Instruments" description="Halt an instrument to stop brokerage orders in it.">
      <Queue
        call="listStaffInstruments"
        label="Instruments"
        search="Symbol or name"
        rowKey={(item) => item.symbol}
        empty={{ title: 'No instruments' }}
        columns={[
          {
            header: 'Instrument',
            cell: (item) => <TwoLines first={item.symbol} second={item.name} />,
          },
          { header: 'Type', kind: 'tight', cell: (item) => `${item.market} ${KINDS[item.kind]}` },
          {
            header: 'Status',
            cell: ({ halted, haltReason }) =>
              halted ? (
                <TwoLines first={<Chip tone="loss">Halted</Chip>} second={haltReason} />
              ) : (
                <Chip tone="gain">Trading</Chip>
              ),
          },
          {
            header: 'Quote',
            kind: 'number',
            cell: ({ quote, currency }) =>
              quote ? (
                <TwoLines
                  first={formatPrice(quote.price, currency)}
                  second={formatTime(quote.asOf)}
                />
              ) : (
                'None yet'
              ),
          },
          { header: 'Halt', kind: 'actions', cell: (item) => <HaltSwitch instrument={item} /> },
        ]}
      />
    </Page>
  );
}

function HaltSwitch({ instrument: { symbol, halted } }: { instrument: QuotedInstrument }) {
  const params = { symbol };
  const halt = useWrite('haltInstrument', { success: `${symbol} is halted.` });
  const resume = useWrite('resumeInstrument', { success: `${symbol} is trading again.` });
  if (halted) {
    return (
      <Button
        busy={resume.busy}
        aria-label={`Resume ${symbol}`}
        onClick={() => resume.run({ params })}
      >
        Resume
      </Button>
    );
  }
  return (
    <DialogButton label="Halt" aria-label={`Halt ${symbol}`} title={`Halt ${symbol}`}>
      {(close) => (
        <Form
          write={halt}
          submitLabel="Halt trading"
          danger
          onCancel={close}
          onSubmit={(form) => halt.submit({ params, body: { reason: form.text('reason') } })}
        >
          <Field name="reason" label="Reason" hint="Investors see this." maxLength={120} />
        </Form>
      )}
    </DialogButton>
  );
}
