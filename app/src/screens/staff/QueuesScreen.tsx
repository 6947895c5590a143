import type { QueuedTransfer } from '@wealth/domain/api/funding';
import type { KycCheck } from '@wealth/domain/api/identity';
import { formatInstant, formatMoney } from '@wealth/domain/format';
import { REGIONS } from '@wealth/domain/regions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, ListScreen, Segmented } from '../../components/ui';
import { useTimeZone } from '../../context/user';
import { usePagedRead } from '../../hooks/useRead';

const QUEUES = ['identity', 'deposits', 'withdrawals'] as const;
const CALLS = {
  identity: 'listKycChecks',
  deposits: 'listDepositQueue',
  withdrawals: 'listWithdrawalQueue',
} as const;

function QueueRow({ item }: { item: KycCheck | QueuedTransfer }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const { name } = REGIONS[item.region];
  return 'legalName' in item ? (
    <ListRow
      icon="id-card-outline"
      title={item.legalName}
      subtitle={`${name} · ${t(`onboarding.document.types.${item.idType}`)}`}
      detail={formatInstant(item.submittedAt, timeZone, 'short')}
    />
  ) : (
    <ListRow
      icon={item.kind === 'deposit' ? 'arrow-down' : 'arrow-up'}
      title={item.investorName}
      subtitle={`${name} · ${item.reference}`}
      value={formatMoney(item.amount, item.currency)}
      detail={formatInstant(item.createdAt, timeZone, 'short')}
    />
  );
}

export function QueuesScreen() {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<(typeof QUEUES)[number]>('identity');
  // Other people's details are never stored on a staff member's phone.
  const list = usePagedRead(CALLS[queue], {}, { persist: false });
  return (
    <ListScreen<KycCheck | QueuedTransfer>
      title={t('staff.title')}
      pinned={
        <Segmented
          label={t('staff.queue')}
          hint={t('staff.subtitle')}
          options={QUEUES.map((value) => ({ value, label: t(`staff.queues.${value}`) }))}
          value={queue}
          onChange={setQueue}
        />
      }
      list={list}
      keyOf={({ id }) => id}
      renderItem={(item) => <QueueRow item={item} />}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="gain"
          title={t(`staff.empty.${queue}`)}
          message={t('staff.empty.hint')}
        />
      }
    />
  );
}
