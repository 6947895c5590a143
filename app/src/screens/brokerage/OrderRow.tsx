import type { Order } from '@wealth/domain/api/brokerage';
import { useTranslation } from 'react-i18next';
import { Chip, ListRow } from '../../components/ui';
import { useAppNavigation } from '../../navigation/actions';
import { orderTitle, priceTerms } from './wording';

export const STATUS_LOOKS = {
  submitted: { tone: 'action', icon: 'paper-plane-outline' },
  open: { tone: 'action', icon: 'time-outline' },
  partially_filled: { tone: 'caution', icon: 'hourglass-outline' },
  filled: { tone: 'gain', icon: 'checkmark' },
  cancelled: { tone: 'subtle', icon: 'close' },
  rejected: { tone: 'loss', icon: 'alert' },
} as const;

export function OrderRow({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tone, icon } = STATUS_LOOKS[order.status];
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={orderTitle(order)}
      subtitle={priceTerms(order)}
      trailing={<Chip tone={tone} label={t(`brokerage.order.statuses.${order.status}`)} />}
      onPress={() => navigation.navigate('Order', { id: order.id })}
    />
  );
}
