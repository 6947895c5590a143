import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayIn } from '@wealth/domain/days';
import { formatDay } from '@wealth/domain/format';
import { ChoiceChips, EmptyState, IconButton, ListScreen } from '../../components/ui';
import { useTimeZone } from '../../context/user';
import { usePagedRead } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/types';
import { TransactionRow } from './TransactionRow';
import { useAccountNames } from './useAccountNames';

const FILTERS = ['all', 'deposit', 'withdrawal', 'dividend'] as const;

export function ActivityScreen({ route, navigation }: ScreenProps<'Activity'>) {
  const targetId = route.params?.targetId;
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const nameOf = useAccountNames();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const kind = filter === 'all' ? undefined : filter;
  const list = usePagedRead('listTransactions', { targetId, kind });

  return (
    <ListScreen
      title={t('activity.title')}
      subtitle={targetId && nameOf(targetId)}
      headerRight={
        <IconButton
          icon="document-text-outline"
          label={t('activity.records.title')}
          onPress={() => navigation.navigate('Records')}
        />
      }
      header={
        <ChoiceChips
          hideLabel
          label={t('activity.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`activity.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      list={list}
      keyOf={({ id }) => id}
      groupOf={({ createdAt }) => formatDay(dayIn(createdAt, timeZone), 'longMonth')}
      renderItem={(item) => (
        <TransactionRow
          transaction={item}
          accountName={targetId ? undefined : nameOf(item.targetId)}
        />
      )}
      empty={
        kind ? (
          <EmptyState
            icon="funnel-outline"
            title={t('activity.noMatch')}
            action={{ label: t('activity.showAll'), onPress: () => setFilter('all') }}
          />
        ) : (
          <EmptyState
            icon="time-outline"
            title={t('activity.empty')}
            message={t('activity.emptyHint')}
          />
        )
      }
    />
  );
}
