import { useTranslation } from 'react-i18next';
import type { GoalSummary } from '@wealth/domain/api/goals';
import { formatMoney } from '@wealth/domain/format';
import { chancePct, ON_TRACK_CHANCE_PCT } from '@wealth/domain/planning/projection';
import {
  Button,
  Card,
  Chip,
  EmptyState,
  IconTile,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import { useRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useServerNow';
import { useAppNavigation } from '../../navigation/actions';
import { GOAL_ICONS } from '../home/ProductCard';
import { GoalProgress, TrackChip } from './GoalProgress';
import { planOf } from './plan';

function GoalCard({ goal, portfolio, value }: GoalSummary) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, status, currency, type } = portfolio;
  const plan = planOf(goal, portfolio, value, useToday());
  return (
    <Card onPress={() => navigation.navigate('Portfolio', { id })}>
      <Row gap="md">
        <IconTile name={GOAL_ICONS[goal.category] ?? 'flag-outline'} />
        <Stack gap="none" grow>
          <Text variant="strong">{goal.name}</Text>
          <Text variant="caption" tone="subtle">
            {t(`goals.types.${type}.name`)}
          </Text>
        </Stack>
        {status === 'active' ? (
          plan && <TrackChip isOnTrack={chancePct(plan) >= ON_TRACK_CHANCE_PCT} />
        ) : (
          <Chip label={t(`goals.status.${status}`)} />
        )}
      </Row>
      <Text variant="title">
        {value === null ? t('goals.unavailable') : formatMoney(value, currency)}
      </Text>
      {value !== null && status !== 'closed' && (
        <GoalProgress goal={goal} value={value} currency={currency} />
      )}
    </Card>
  );
}

export function GoalsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const read = useRead('listGoals', {});
  const cards = (isClosed: boolean) =>
    (read.data?.items ?? [])
      .filter(({ portfolio }) => (portfolio.status === 'closed') === isClosed)
      .map((summary) => <GoalCard key={summary.goal.id} {...summary} />);
  const [open, closed] = [cards(false), cards(true)];
  return (
    <Screen
      title={t('goals.title')}
      read={read}
      footer={
        <Button
          icon="add"
          label={t('goals.create')}
          onPress={() => navigation.navigate('CreateGoal')}
        />
      }
    >
      {open.length === 0 ? (
        <EmptyState
          icon="flag-outline"
          title={t('goals.empty.title')}
          message={t('goals.empty.message')}
        />
      ) : (
        <Stack>{open}</Stack>
      )}
      {closed.length > 0 && <Section title={t('goals.closedGoals')}>{closed}</Section>}
    </Screen>
  );
}
