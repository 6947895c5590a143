import type { Payout } from '@wealth/domain/api/income';
import { dayIn } from '@wealth/domain/days';
import { formatDay, formatMoney } from '@wealth/domain/format';
import { ListRow } from '../../components/ui';
import { useTimeZone } from '../../context/user';
import { useAppNavigation } from '../../navigation/actions';
import { PayoutStatus } from './PayoutProgress';

export function PayoutRow({ payout }: { payout: Payout }) {
  const navigation = useAppNavigation();
  const { id, amount, currency, createdAt, bankLabel, status } = payout;
  return (
    <ListRow
      icon={status === 'failed' ? 'alert-circle-outline' : 'wallet-outline'}
      iconTone={status === 'failed' ? 'loss' : 'gain'}
      title={formatDay(dayIn(createdAt, useTimeZone()))}
      subtitle={bankLabel}
      value={formatMoney(amount, currency)}
      detail={<PayoutStatus payout={payout} />}
      onPress={() => navigation.navigate('Payout', { id })}
    />
  );
}
