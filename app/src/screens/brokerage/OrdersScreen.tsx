import { dayIn } from '@wealth/domain/days';
import { formatDay } from '@wealth/domain/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented, EmptyState, ListScreen } from '../../components/ui';
import { useTimeZone } from '../../context/user';
import { usePagedRead } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/types';
import { OrderRow } from './OrderRow';

const FILTERS = ['all', 'working', 'filled', 'cancelled'] as const;

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const status = filter === 'all' ? undefined : filter;
  return (
    <ListScreen
      title={t('brokerage.order.list')}
      list={usePagedRead('listOrders', { status }, { keepPrevious: true, pollMs: 15_000 })}
      keyOf={(order) => order.id}
      groupOf={(order) => formatDay(dayIn(order.createdAt, timeZone))}
      renderItem={(order) => <OrderRow order={order} />}
      header={
        <Segmented
          hideLabel
          label={t('brokerage.order.filter')}
          options={FILTERS.map((value) => ({
            value,
            label: t(`brokerage.order.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t('brokerage.order.none')}
          message={t('brokerage.order.noneHint')}
          action={{
            label: t('brokerage.plans.find'),
            onPress: () => navigation.navigate('Search'),
          }}
        />
      }
    />
  );
}
