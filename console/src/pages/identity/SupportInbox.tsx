import type { InboxItem } from '@wealth/domain/api/profile';
import { REGIONS } from '@wealth/domain/regions';
import { useWrite } from '../../api/hooks';
import { Card, DialogButton, Field, Form, formatTime, Page, Queue, TwoLines } from '../../kit';

function Conversation({ item, close }: { item: InboxItem; close: () => void }) {
  const write = useWrite('answerSupportRequest', { success: 'Answer sent.', onDone: close });
  return (
    <>
      <p className="subtle">
        {item.email}, {formatTime(item.createdAt)}
      </p>
      <p className="as-written">{item.message}</p>
      {item.answeredAt ? (
        <Card title={`Answered ${formatTime(item.answeredAt)}`}>
          <p className="as-written">{item.answer}</p>
        </Card>
      ) : (
        <Form
          write={write}
          submitLabel="Send answer"
          onCancel={close}
          onSubmit={(form) =>
            write.submit({ params: { id: item.id }, body: { answer: form.text('answer') } })
          }
        >
          <Field
            multiline
            rows={6}
            name="answer"
            label="Answer"
            hint="The investor reads it in the app."
          />
        </Form>
      )}
    </>
  );
}

export function SupportInbox() {
  return (
    <Page title="Support" description="Messages that investors sent from the app.">
      <Queue
        call="listSupportInbox"
        label="Support messages"
        filters={[
          {
            name: 'status',
            label: 'Show',
            options: { open: 'Open', answered: 'Answered' },
            initial: 'open',
            required: true,
          },
        ]}
        empty={{ title: 'Every message is answered', hint: 'New ones appear here, oldest first.' }}
        columns={[
          {
            header: 'From',
            cell: (item) => (
              <TwoLines first={item.legalName ?? 'No name given yet'} second={item.email} />
            ),
          },
          { header: 'Region', cell: (item) => REGIONS[item.region].name },
          { header: 'Subject', cell: (item) => item.subject },
          { header: 'Sent', kind: 'tight', cell: (item) => formatTime(item.createdAt) },
          {
            header: 'Actions',
            kind: 'actions',
            cell: (item) => (
              <DialogButton label={item.answeredAt ? 'Read' : 'Answer'} title={item.subject}>
                {(close) => <Conversation item={item} close={close} />}
              </DialogButton>
            ),
          },
        ]}
      />
    </Page>
  );
}
