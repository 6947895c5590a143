import { useTranslation } from 'react-i18next';
import type { Goal } from '@wealth/domain/api/portfolios';
import { formatDay, formatMoney } from '@wealth/domain/format';
import { Chip, ProgressBar, Stack, Text } from '../../components/ui';

export function TrackChip({ isOnTrack }: { isOnTrack: boolean }) {
  const { t } = useTranslation();
  return isOnTrack ? (
    <Chip label={t('goals.status.onTrack')} tone="gain" icon="checkmark-circle" />
  ) : (
    <Chip label={t('goals.status.offTrack')} tone="caution" icon="warning" />
  );
}

export function GoalProgress({
  goal,
  value,
  currency,
}: {
  goal: Goal;
  value: string;
  currency: string;
}) {
  const { t } = useTranslation();
  const share = Number(value) / Number(goal.targetAmount);
  const label = t('goals.progress', {
    percent: Math.floor(share * 100),
    target: formatMoney(goal.targetAmount, currency, { whole: true }),
    date: formatDay(goal.targetDate),
  });
  return (
    <Stack gap="sm">
      <ProgressBar label={label} value={Math.min(share, 1)} />
      <Text variant="caption" tone="subtle">
        {label}
      </Text>
    </Stack>
  );
}
