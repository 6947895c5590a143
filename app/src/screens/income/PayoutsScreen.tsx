import { useTranslation } from 'react-i18next';
import { EmptyState, ListScreen } from '../../components/ui';
import { usePagedRead } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/types';
import { PayoutRow } from './PayoutRow';

export function PayoutsScreen({ route }: ScreenProps<'Payouts'>) {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('income.payouts.title')}
      list={usePagedRead('listPayouts', { id: route.params.id })}
      keyOf={({ id }) => id}
      renderItem={(payout) => <PayoutRow payout={payout} />}
      empty={
        <EmptyState
          icon="wallet-outline"
          title={t('income.payouts.empty')}
          message={t('income.payouts.emptyHint')}
        />
      }
    />
  );
}
