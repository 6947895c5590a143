import type { UnknownLayoutSample } from '@wealth/domain/api/statements';
import { CURRENCIES, type Currency } from '@wealth/domain/money';
import type { Region } from '@wealth/domain/regions';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { useWrite } from '../../api/hooks';
import { FileField, Form, Row, SelectField } from '../../kit';
import { layoutIn, MappingFields } from './MappingFields';
import { REGION_NAMES } from './wording';

export function UploadForm({ close }: { close: () => void }) {
  const navigate = useNavigate();
  const [unknown, setUnknown] = useState<UnknownLayoutSample | null>(null);
  const upload = useWrite('uploadStatement', {
    onDone: ({ statement, unknownLayout }) => {
      if (statement) void navigate(`/statements/${statement.id}`);
      else setUnknown(unknownLayout);
    },
  });

  return (
    <Form
      write={upload}
      submitLabel={unknown ? 'Remember and preview' : 'Preview'}
      onCancel={close}
      onSubmit={(form) =>
        upload.submit({
          file: form.file(),
          body: {
            region: form.text<Region>('region'),
            currency: form.optional<Currency>('currency'),
            layout: unknown ? layoutIn(form, unknown) : undefined,
          },
        })
      }
    >
      <FileField
        label="Statement file"
        hint="camt.053, MT940 or CSV, up to 50 MB. Export whole days."
        onChange={() => {
          setUnknown(null);
          upload.reset();
        }}
      />
      <Row fields>
        <SelectField name="region" label="Our account in" blank="Choose…" options={REGION_NAMES} />
        <SelectField
          name="currency"
          label="Currency"
          blank="As the file says"
          options={CURRENCIES}
        />
      </Row>
      {unknown && <MappingFields sample={unknown} />}
    </Form>
  );
}
