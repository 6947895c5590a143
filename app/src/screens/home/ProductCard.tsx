import { useTranslation } from 'react-i18next';
import type { HomeProduct } from '@wealth/domain/api/tracking';
import { formatDay, formatMoney, formatPercent } from '@wealth/domain/format';
import { dec } from '@wealth/domain/money';
import {
  Card,
  ChangeChip,
  ListRow,
  ProgressBar,
  Row,
  Stack,
  Text,
  type IconName,
} from '../../components/ui';
import { SPACE } from '../../constants/theme';
import { openTab, useAppNavigation } from '../../navigation/actions';

export const PRODUCT_ICONS = {
  portfolio: 'pie-chart-outline',
  cash: 'wallet-outline',
  brokerage: 'stats-chart-outline',
} as const;

export const GOAL_ICONS: Record<string, IconName> = {
  house: 'home-outline',
  education: 'school-outline',
  retirement: 'sunny-outline',
  wealth: 'trending-up-outline',
};

function GoalProgress({ product: { goal, value, name, currency } }: { product: HomeProduct }) {
  const { t } = useTranslation();
  if (!goal || !value || dec(goal.targetAmount).eq(0)) return null;
  const share = dec(value).div(goal.targetAmount);
  return (
    <Stack gap="sm" style={{ paddingBottom: SPACE.md }}>
      <ProgressBar label={t('home.progressLabel', { name })} value={share.toNumber()} />
      <Row spread>
        <Text variant="caption" tone="subtle">
          {t('home.progress', {
            percent: formatPercent(Math.floor(share.times(100).toNumber()), { places: 0 }),
            target: formatMoney(goal.targetAmount, currency, { whole: true }),
          })}
        </Text>
        <Text variant="caption" tone="subtle">
          {t('home.by', { month: formatDay(goal.targetDate, 'month') })}
        </Text>
      </Row>
    </Stack>
  );
}

export function ProductCard({ product }: { product: HomeProduct }) {
  const { id, type, kind, name, value, currency, goal, returnPct, incomeWaiting } = product;
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function open(): void {
    if (type === 'brokerage') openTab('Brokerage');
    else navigation.navigate(type === 'cash' ? 'CashAccount' : 'Portfolio', { id });
  }

  return (
    <Card onPress={open} style={{ gap: 0, paddingVertical: SPACE.xs }}>
      <ListRow
        icon={GOAL_ICONS[goal?.category ?? ''] ?? PRODUCT_ICONS[type]}
        title={name}
        subtitle={t(`home.kinds.${kind}`)}
        value={value ? formatMoney(value, currency) : t('home.unavailable')}
        detail={returnPct && <ChangeChip percent={returnPct} />}
      />
      {dec(incomeWaiting).gt(0) && (
        <Text variant="caption" tone="subtle" style={{ paddingBottom: SPACE.md }}>
          {t('home.incomeWaiting', { amount: formatMoney(incomeWaiting, currency) })}
        </Text>
      )}
      <GoalProgress product={product} />
    </Card>
  );
}
