import type { UnknownLayoutSample, UploadOptions } from '@wealth/domain/api/statements';
import type { ColumnMapping } from '@wealth/domain/banking/columnMapping';
import { Refusal } from '@wealth/domain/refusal';
import { Field, Notice, Row, SelectField, type FormValues } from '../../kit';

const ROLES = {
  date: 'Date',
  text: 'Description',
  amount: 'Amount',
  direction: 'CR or DR',
  credit: 'Money in',
  debit: 'Money out',
  payer: 'Payer’s name',
  currency: 'Currency',
  balance: 'Balance',
  status: 'Status',
};
type Role = keyof typeof ROLES;

function positionsOf({ header, rows }: UnknownLayoutSample): number[] {
  return [...Array(Math.max(header?.length ?? 0, ...rows.map((row) => row.length))).keys()];
}

export function layoutIn(form: FormValues, sample: UnknownLayoutSample): UploadOptions['layout'] {
  const holding = (role: string): number[] =>
    positionsOf(sample).filter((at) => form.text(`column${at}`) === role);
  const single = Object.entries(ROLES)
    .filter(([role]) => role !== 'text')
    .map(([role, label]) => {
      const [position, another] = holding(role);
      if (another !== undefined) {
        throw new Refusal('invalid', `Only one column can be “${label}”.`, {
          field: `column${another}`,
        });
      }
      return [role, position];
    });
  const mapping: ColumnMapping = {
    ...(Object.fromEntries(single) as Record<Exclude<Role, 'text'>, number>),
    text: holding('text'),
    dateOrder: form.text('dateOrder'),
  };
  return { name: form.text('layout.name'), mapping };
}

export function MappingFields({ sample }: { sample: UnknownLayoutSample }) {
  return (
    <>
      <Notice>
        This layout is new. Say once what each column holds, and it is remembered. Choose
        Description for every column that can hold a reference.
      </Notice>
      <div className="columns wide">
        {positionsOf(sample).map((at) => (
          <SelectField
            key={at}
            name={`column${at}`}
            label={sample.header?.[at] || `Column ${at + 1}`}
            hint={
              sample.rows
                .map((row) => row[at])
                .filter(Boolean)
                .slice(0, 2)
                .join(' · ') || 'Empty'
            }
            blank="Not needed"
            options={ROLES}
          />
        ))}
      </div>
      <Row fields>
        <Field name="layout.name" label="Name for this layout" />
        <SelectField
          name="dateOrder"
          label="01/02/2027 means"
          options={{ dayFirst: '1 February', monthFirst: '2 January' }}
        />
      </Row>
    </>
  );
}
