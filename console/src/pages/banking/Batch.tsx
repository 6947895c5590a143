import type { PaymentBatch } from '@wealth/domain/api/payments';
import { formatMoney, formatNumber } from '@wealth/domain/format';
import { useParams } from 'react-router';
import { useDownload, useRead, useWrite } from '../../api/hooks';
import {
  Button,
  count,
  DialogButton,
  Field,
  Form,
  formatTime,
  Loaded,
  Notice,
  Page,
  Queue,
  Stat,
  Stats,
} from '../../kit';
import { describePayment, PAYMENT_COLUMNS } from './paymentColumns';
import { BATCH_STATUSES, optionsOf, PAYMENT_STATUSES } from './wording';

function waitingIn({ paymentCount, paidCount, failedCount }: PaymentBatch): number {
  return paymentCount - paidCount - failedCount;
}

interface OutcomeProps {
  batch: PaymentBatch;
  /** Without them, all that still wait. */
  paymentIds?: string[];
}

function OutcomeForm({
  batch,
  paymentIds,
  isPaid,
  close,
}: OutcomeProps & { isPaid: boolean; close: () => void }) {
  const which = count(paymentIds?.length ?? waitingIn(batch), 'payment');
  const outcome = isPaid ? 'paid' : 'failed';
  const settle = useWrite('settleBatch', { success: `${which} marked ${outcome}.`, onDone: close });
  return (
    <Form
      write={settle}
      submitLabel={`Mark ${which} ${outcome}`}
      danger={!isPaid}
      onCancel={close}
      onSubmit={(form) =>
        settle.submit({
          params: { id: batch.id },
          body: { outcome, paymentIds, reason: form.text('reason') },
        })
      }
    >
      <p>
        {isPaid
          ? 'Do this once the bank confirms. The money then leaves the investors’ accounts.'
          : 'Do this only if the bank did not pay. The money goes back where it came from.'}
      </p>
      {!isPaid && (
        <Field
          name="reason"
          label="Reason, which the investor sees"
          placeholder="The bank account is closed"
        />
      )}
    </Form>
  );
}

function OutcomeButtons(props: OutcomeProps) {
  const scope = props.paymentIds
    ? 'selected'
    : waitingIn(props.batch) < props.batch.paymentCount
      ? 'the rest'
      : 'all';
  return [false, true].map((isPaid) => (
    <DialogButton
      key={String(isPaid)}
      label={`Mark ${scope} ${isPaid ? 'paid' : 'failed'}`}
      variant={isPaid ? 'primary' : 'secondary'}
    >
      {(close) => <OutcomeForm {...props} isPaid={isPaid} close={close} />}
    </DialogButton>
  ));
}

function Actions({ batch }: { batch: PaymentBatch }) {
  const approve = useWrite('approveBatch', { success: 'Approved.' });
  const cancel = useWrite('cancelBatch', { success: 'Cancelled. Its payments are ready again.' });
  const download = useDownload('downloadBatch');
  const { status } = batch;
  const input = { params: { id: batch.id } };
  return (
    <>
      {(status === 'needs_approval' || status === 'approved') && (
        <Button busy={cancel.busy} onClick={() => cancel.run(input)}>
          Cancel batch
        </Button>
      )}
      {status === 'needs_approval' && !batch.isMine && (
        <Button variant="primary" busy={approve.busy} onClick={() => approve.run(input)}>
          Approve
        </Button>
      )}
      {(status === 'approved' ||
        (status === 'at_bank' && waitingIn(batch) === batch.paymentCount)) && (
        <Button
          variant={status === 'approved' ? 'primary' : 'secondary'}
          busy={download.busy}
          onClick={() => download.run(input)}
        >
          {status === 'approved' ? `Download ${batch.format} file` : 'Download again'}
        </Button>
      )}
      {status === 'at_bank' && <OutcomeButtons batch={batch} />}
    </>
  );
}

function NextStep({ status, isMine, downloadedAt }: PaymentBatch) {
  if (status === 'needs_approval') {
    const who = isMine
      ? 'You made it, so a colleague must approve it.'
      : 'Check the payments, then approve it.';
    return <Notice tone="caution">A batch this large needs a second staff member. {who}</Notice>;
  }
  if (status === 'approved') {
    return (
      <Notice>
        Download the file and upload it at the bank. After that the batch cannot be cancelled.
      </Notice>
    );
  }
  if (status === 'at_bank' && downloadedAt) {
    return (
      <Notice>
        Downloaded {formatTime(downloadedAt)}. Upload it at the bank only once, then record the
        outcome here.
      </Notice>
    );
  }
  return null;
}

export function Batch() {
  const { id = '' } = useParams();
  const read = useRead('getBatch', { params: { id } });
  const made = read.data && `Made by ${read.data.createdBy}, ${formatTime(read.data.createdAt)}.`;
  return (
    <Page
      title={read.data ? `Batch ${read.data.name}` : 'Batch'}
      back={{ to: '/batches', label: 'Batches' }}
      description={read.data?.approvedBy ? `${made} Approved by ${read.data.approvedBy}.` : made}
      actions={read.data && <Actions batch={read.data} />}
    >
      <Loaded read={read}>
        {(batch) => (
          <>
            <Stats>
              <Stat
                label="Status"
                value={BATCH_STATUSES[batch.status][0]}
                tone={BATCH_STATUSES[batch.status][1]}
              />
              <Stat label="Total" value={formatMoney(batch.total, batch.currency)} />
              <Stat
                label="Paid"
                value={`${formatNumber(batch.paidCount)} of ${formatNumber(batch.paymentCount)}`}
              />
              <Stat label="Failed or returned" value={formatNumber(batch.failedCount)} />
            </Stats>
            <NextStep {...batch} />
            <Queue
              call="listPayments"
              input={{ query: { batchId: id } }}
              label="Payments"
              search="Payee, reference or amount"
              filters={[{ name: 'status', label: 'Status', options: optionsOf(PAYMENT_STATUSES) }]}
              empty={{
                title: 'No payments',
                hint: 'They went back to Payments when the batch was cancelled.',
              }}
              columns={PAYMENT_COLUMNS}
              bulk={
                batch.status === 'at_bank'
                  ? {
                      describe: describePayment,
                      canSelect: ({ status }) => status === 'sent',
                      actions: (payments) => (
                        <OutcomeButtons
                          batch={batch}
                          paymentIds={payments.map((payment) => payment.id)}
                        />
                      ),
                    }
                  : undefined
              }
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
