import { formatTime, Page, Queue } from '../../kit';

export function AuditLog() {
  return (
    <Page
      title="Audit log"
      description="Each staff action, download and view of an ID photo. Entries cannot be changed."
    >
      <Queue
        call="listAuditLog"
        label="Audit log"
        search="Staff, action or record"
        rowKey={(entry) => String(entry.seq)}
        empty={{ title: 'Nothing has been done yet' }}
        columns={[
          { header: 'When', kind: 'tight', cell: (entry) => formatTime(entry.at) },
          { header: 'Staff', cell: (entry) => entry.staffEmail },
          { header: 'Action', cell: (entry) => entry.action },
          {
            header: 'Record',
            cell: (entry) => <span className="subtle small">{entry.subject}</span>,
          },
        ]}
      />
    </Page>
  );
}
