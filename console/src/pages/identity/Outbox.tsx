import { useRead } from '../../api/hooks';
import { DialogButton, Empty, formatTime, Page, Queue } from '../../kit';

/** Only a paragraph that is wholly our own reset link becomes one, since mail also quotes users' text. */
function MailText({ text }: { text: string }) {
  return text.split('\n\n').map((paragraph, index) => (
    <p key={index} className="as-written">
      {/^https?:\/\/\S+$/.test(paragraph) ? (
        <a href={paragraph} target="_blank" rel="noreferrer">
          {paragraph}
        </a>
      ) : (
        paragraph
      )}
    </p>
  ));
}

export function Outbox() {
  const mode = useRead('getPlatform', {}).data?.mode;
  return (
    <Page
      title="Mail outbox"
      description="A sandbox sends no mail. What it would have sent is kept here."
    >
      {mode === 'live' && (
        <Empty title="This server is live">Its mail goes out by SMTP and is not kept.</Empty>
      )}
      {mode === 'sandbox' && (
        <Queue
          call="listSandboxMail"
          label="Mail"
          empty={{
            title: 'No mail yet',
            hint: 'Password reset links and security notices appear here.',
          }}
          columns={[
            { header: 'To', cell: (mail) => mail.to },
            { header: 'Subject', cell: (mail) => mail.subject },
            { header: 'Sent', kind: 'tight', cell: (mail) => formatTime(mail.sentAt) },
            {
              header: 'Actions',
              kind: 'actions',
              cell: (mail) => (
                <DialogButton label="Read" title={mail.subject}>
                  {() => <MailText text={mail.text} />}
                </DialogButton>
              ),
            },
          ]}
        />
      )}
    </Page>
  );
}
