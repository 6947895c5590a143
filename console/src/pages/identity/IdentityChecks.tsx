import { useQuery } from '@tanstack/react-query';
import type { KycCheck } from '@wealth/domain/api/identity';
import { formatDay } from '@wealth/domain/format';
import { countryName } from '@wealth/domain/identity/countries';
import { ID_TYPE_NAMES } from '@wealth/domain/identity/documents';
import { REGIONS } from '@wealth/domain/regions';
import { useState } from 'react';
import { send } from '../../api/client';
import { useWrite } from '../../api/hooks';
import {
  Button,
  Chip,
  count,
  DialogButton,
  Facts,
  Field,
  Form,
  formatTime,
  Loaded,
  Notice,
  Page,
  Queue,
  Row,
  TwoLines,
} from '../../kit';

function IdPhoto({ check }: { check: KycCheck }) {
  // Each fetch is an entry in the audit log, so it happens once for each opening.
  const read = useQuery({
    queryKey: ['getKycPhoto', check.id],
    queryFn: () => send('getKycPhoto', { params: { id: check.id } }),
    staleTime: 'static',
    gcTime: 0,
  });
  return (
    <Loaded read={read}>
      {(photo) => (
        <a
          target="_blank"
          title="Open at full size"
          ref={(link) => {
            const url = URL.createObjectURL(photo);
            link?.setAttribute('href', url);
            link?.querySelector('img')?.setAttribute('src', url);
            return () => URL.revokeObjectURL(url);
          }}
        >
          <img
            className="id-photo"
            alt={`${ID_TYPE_NAMES[check.idType]} sent by ${check.legalName}`}
          />
        </a>
      )}
    </Loaded>
  );
}

function Decision({ check, close }: { check: KycCheck; close: () => void }) {
  const [isRejecting, setRejecting] = useState(false);
  const approve = useWrite('approveKyc', {
    success: `${check.legalName} is approved.`,
    onDone: close,
  });
  const reject = useWrite('rejectKyc', {
    success: `${check.legalName} is rejected.`,
    onDone: close,
  });
  const params = { id: check.id };

  return isRejecting ? (
    <Form
      key="reject"
      danger
      write={reject}
      submitLabel="Reject"
      onCancel={() => setRejecting(false)}
      onSubmit={(form) => reject.submit({ params, body: { reason: form.text('reason') } })}
    >
      <Field
        multiline
        autoFocus
        name="reason"
        label="Reason"
        hint="The investor reads this, so say what to fix."
      />
    </Form>
  ) : (
    <>
      <Form
        write={approve}
        submitLabel="Approve"
        onSubmit={(form) =>
          approve.submit({ params, body: { idNumber: form.optional('idNumber') } })
        }
      >
        <Field
          name="idNumber"
          label="ID number on the photo (optional)"
          hint="The number itself is not stored. Type it to compare it with the one given."
        />
      </Form>
      <div className="row between other-outcome">
        <span className="subtle">Does something not match?</span>
        <Button onClick={() => setRejecting(true)}>Reject with a reason</Button>
      </div>
    </>
  );
}

function Review({ check, close }: { check: KycCheck; close: () => void }) {
  return (
    <Row fields>
      <div className="stack">
        <IdPhoto check={check} />
        {check.earlierReason && (
          <Notice tone="caution">Rejected before: {check.earlierReason}</Notice>
        )}
        {check.sameIdAccounts > 0 && (
          <Notice tone="caution">
            {count(check.sameIdAccounts, 'other account')} gave this ID number.
          </Notice>
        )}
      </div>
      <div className="stack">
        <Facts
          facts={{
            'Legal name': check.legalName,
            'Date of birth': formatDay(check.dob),
            Nationality: countryName(check.nationality),
            'Lives in': countryName(check.residentialCountry),
            [ID_TYPE_NAMES[check.idType]]: `Ends in ${check.idLast4}`,
            Region: REGIONS[check.region].name,
          }}
        />
        <Decision check={check} close={close} />
      </div>
    </Row>
  );
}

export function IdentityChecks() {
  return (
    <Page
      title="Identity checks"
      description="Compare each photo with the details given. Investors cannot deposit until they are approved."
    >
      <Queue
        call="listKycChecks"
        label="Identity checks"
        empty={{
          title: 'Nobody is waiting',
          hint: 'New identity checks appear here, oldest first.',
        }}
        columns={[
          {
            header: 'Investor',
            cell: (check) => <TwoLines first={check.legalName} second={check.email} />,
          },
          { header: 'Region', cell: (check) => REGIONS[check.region].name },
          { header: 'Document', cell: (check) => ID_TYPE_NAMES[check.idType] },
          { header: 'Sent', kind: 'tight', cell: (check) => formatTime(check.submittedAt) },
          {
            header: 'Notes',
            cell: (check) => (
              <Row>
                {check.earlierReason && <Chip tone="action">Sent again</Chip>}
                {check.sameIdAccounts > 0 && <Chip tone="caution">ID used elsewhere</Chip>}
              </Row>
            ),
          },
          {
            header: 'Actions',
            kind: 'actions',
            cell: (check) => (
              <DialogButton wide label="Review" title={`Review ${check.legalName}`}>
                {(close) => <Review check={check} close={close} />}
              </DialogButton>
            ),
          },
        ]}
      />
    </Page>
  );
}
