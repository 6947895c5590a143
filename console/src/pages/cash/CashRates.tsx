import { TERM_MONTHS } from '@wealth/domain/cash/interest';
import { formatBps, formatDay } from '@wealth/domain/format';
import { CURRENCIES, type Currency } from '@wealth/domain/money';
import { useRead, useWrite } from '../../api/hooks';
import { DialogButton, Field, Form, Loaded, Page, SelectField, Table } from '../../kit';

function productName(termMonths: number | null): string {
  return termMonths ? `${termMonths}-month Guaranteed` : 'Flexi';
}

export function CashRates() {
  const read = useRead('listCashRates', {});
  return (
    <Page
      title="Cash rates"
      description="A rate holds until a later one starts. Guaranteed accounts keep the rate they opened with; a Flexi yield applies to every account."
      actions={
        <DialogButton label="Set a rate" variant="primary">
          {(close) => <RateForm close={close} />}
        </DialogButton>
      }
    >
      <Loaded read={read}>
        {({ items }) => (
          <Table
            label="Cash rates"
            items={items}
            rowKey={({ currency, termMonths, validFrom }) =>
              `${currency} ${termMonths} ${validFrom}`
            }
            columns={[
              { header: 'From', kind: 'tight', cell: ({ validFrom }) => formatDay(validFrom) },
              { header: 'Currency', cell: ({ currency }) => currency },
              { header: 'Product', cell: ({ termMonths }) => productName(termMonths) },
              { header: 'Rate a year', kind: 'number', cell: ({ rateBps }) => formatBps(rateBps) },
            ]}
          />
        )}
      </Loaded>
    </Page>
  );
}

function RateForm({ close }: { close: () => void }) {
  const write = useWrite('setCashRate', { success: 'Rate set.', onDone: close });
  return (
    <Form
      write={write}
      submitLabel="Set rate"
      onCancel={close}
      onSubmit={(form) =>
        write.submit({
          body: {
            currency: form.text('currency') as Currency,
            termMonths:
              TERM_MONTHS.find((term) => String(term) === form.text('termMonths')) ?? null,
            ratePct: form.text('ratePct'),
            validFrom: form.text('validFrom'),
          },
        })
      }
    >
      <SelectField name="currency" label="Currency" options={CURRENCIES} />
      <SelectField
        name="termMonths"
        label="Product"
        options={Object.fromEntries(
          [...TERM_MONTHS, null].map((term) => [String(term), productName(term)]),
        )}
      />
      <Field name="ratePct" label="Rate a year (%)" inputMode="decimal" />
      <Field name="validFrom" label="From" type="date" hint="Today or later." />
    </Form>
  );
}
