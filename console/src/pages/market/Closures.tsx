import { formatDay } from '@wealth/domain/format';
import { MARKETS, type Market } from '@wealth/domain/market/markets';
import { useRead, useWrite } from '../../api/hooks';
import {
  Button,
  DialogButton,
  Field,
  Form,
  Loaded,
  Notice,
  Page,
  SelectField,
  Table,
} from '../../kit';

export function Closures() {
  const read = useRead('listClosures', {});
  const remove = useWrite('removeClosure', { success: 'Closure removed.' });
  return (
    <Page
      title="Market closures"
      description="The weekdays of the coming year on which a market is closed. Orders queue until it opens."
      actions={
        <DialogButton label="Add a closure" variant="primary">
          {(close) => <ClosureForm close={close} />}
        </DialogButton>
      }
    >
      <Loaded read={read}>
        {({ items, sgxTableEnds, sgxTableRunningOut }) => (
          <>
            <Notice tone={sgxTableRunningOut ? 'caution' : 'neutral'}>
              SGX holidays are known up to {formatDay(sgxTableEnds)}.
              {sgxTableRunningOut &&
                " Add the next year's from SGX's notice: Chinese New Year, Hari Raya Puasa, Hari Raya Haji, Vesak Day and Deepavali."}
            </Notice>
            <Table
              label="Market closures"
              items={items}
              rowKey={({ market, date }) => market + date}
              columns={[
                { header: 'Date', kind: 'tight', cell: ({ date }) => formatDay(date) },
                { header: 'Market', cell: ({ market }) => MARKETS[market].name },
                { header: 'Reason', cell: ({ reason }) => reason ?? 'Exchange holiday' },
                {
                  header: 'Remove',
                  kind: 'actions',
                  cell: ({ market, date, reason }) =>
                    reason && (
                      <Button onClick={() => remove.run({ params: { market, date } })}>
                        Remove
                      </Button>
                    ),
                },
              ]}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}

function ClosureForm({ close }: { close: () => void }) {
  const write = useWrite('addClosure', { success: 'Closure added.', onDone: close });
  return (
    <Form
      write={write}
      submitLabel="Add closure"
      onCancel={close}
      onSubmit={(form) =>
        write.submit({
          body: {
            market: form.text('market') as Market,
            date: form.text('date'),
            reason: form.text('reason'),
          },
        })
      }
    >
      <SelectField
        name="market"
        label="Market"
        options={{ SG: MARKETS.SG.name, US: MARKETS.US.name }}
      />
      <Field name="date" label="Date" type="date" hint="The exchange's own day." />
      <Field name="reason" label="Reason" maxLength={120} />
    </Form>
  );
}
