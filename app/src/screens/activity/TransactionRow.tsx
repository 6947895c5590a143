import { useTranslation } from 'react-i18next';
import type { Transaction } from '@wealth/domain/api/transactions';
import { dayIn } from '@wealth/domain/days';
import { formatDay, formatMoney } from '@wealth/domain/format';
import { dec } from '@wealth/domain/money';
import { Chip, ListRow, Text, type IconName } from '../../components/ui';
import { useTimeZone } from '../../context/user';
import { useAppNavigation } from '../../navigation/actions';

/** `sign` is 0 where money stays inside the account. */
const KINDS: Record<Transaction['kind'], { icon: IconName; sign: -1 | 0 | 1 }> = {
  deposit: { icon: 'arrow-down', sign: 1 },
  withdrawal: { icon: 'arrow-up', sign: -1 },
  dividend: { icon: 'cash-outline', sign: 1 },
  payout: { icon: 'wallet-outline', sign: -1 },
  fee: { icon: 'receipt-outline', sign: -1 },
  rebalance: { icon: 'pie-chart-outline', sign: 0 },
  interest: { icon: 'sparkles-outline', sign: 1 },
  trade: { icon: 'stats-chart-outline', sign: 0 },
  conversion: { icon: 'swap-horizontal', sign: 0 },
};

const STATUS_TONES = {
  pending: 'caution',
  matched: 'action',
  requested: 'action',
  processing: 'action',
  failed: 'loss',
  cancelled: 'subtle',
} as const;

function isWorthFlagging(status: string): status is keyof typeof STATUS_TONES {
  return status in STATUS_TONES;
}

interface TransactionRowProps {
  transaction: Transaction;
  /** For a list that spans accounts. */
  accountName?: string;
}

export function TransactionRow({ transaction, accountName }: TransactionRowProps) {
  const { id, kind, status, amount, currency, description, createdAt } = transaction;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const day = formatDay(dayIn(createdAt, useTimeZone()), 'short');
  const { icon, sign } = KINDS[kind];
  const headline = kind === 'trade' ? description : null;
  const isUnmoved = status === 'pending' || status === 'failed' || status === 'cancelled';
  const direction = isUnmoved ? 0 : sign;
  const tone = direction > 0 ? 'gain' : 'plain';

  return (
    <ListRow
      icon={icon}
      iconTone={direction > 0 ? 'gain' : 'action'}
      title={headline ?? t(`activity.kinds.${kind}`)}
      subtitle={
        <>
          <Text variant="caption" tone="subtle">
            {accountName ? `${day} · ${accountName}` : day}
          </Text>
          {description && !headline ? (
            <Text variant="caption" tone="subtle" numberOfLines={2}>
              {description}
            </Text>
          ) : null}
        </>
      }
      value={formatMoney(dec(amount).times(direction || 1), currency, { signed: direction !== 0 })}
      valueTone={isUnmoved ? 'subtle' : tone}
      detail={
        isWorthFlagging(status) && (
          <Chip label={t(`activity.statuses.${status}`)} tone={STATUS_TONES[status]} />
        )
      }
      onPress={() => navigation.navigate(kind === 'payout' ? 'Payout' : 'Transaction', { id })}
    />
  );
}
