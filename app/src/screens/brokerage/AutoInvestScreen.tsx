import type { AutoInvestPlan } from '@wealth/domain/api/brokerage';
import { formatDay } from '@wealth/domain/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Chip,
  ConfirmSheet,
  DetailRow,
  EmptyState,
  PillAction,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components/ui';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { scheduleText } from './wording';

export function AutoInvestScreen({ navigation }: ScreenProps<'AutoInvest'>) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('brokerage.plans.title')}
      read={useRead('listAutoInvestPlans', {})}
      footer={
        <Button label={t('brokerage.plans.find')} onPress={() => navigation.navigate('Search')} />
      }
    >
      {({ items }) =>
        items.length > 0 ? (
          items.map((plan) => <PlanCard key={plan.id} plan={plan} />)
        ) : (
          <EmptyState
            icon="repeat"
            title={t('brokerage.plans.none')}
            message={t('brokerage.plans.noneHint')}
          />
        )
      }
    </Screen>
  );
}

function PlanCard({ plan }: { plan: AutoInvestPlan }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const update = useWrite('updateAutoInvestPlan');
  const remove = useWrite('deleteAutoInvestPlan');
  const { id, status, lastRun } = plan;
  const isActive = status === 'active';
  return (
    <Card>
      <Row spread>
        <Stack grow gap="none">
          <Text variant="section">{plan.symbol}</Text>
          <Text tone="subtle">{scheduleText(plan, plan.currency)}</Text>
        </Stack>
        <Chip tone={isActive ? 'gain' : 'subtle'} label={t(`brokerage.plans.statuses.${status}`)} />
      </Row>
      {isActive && (
        <DetailRow
          label={t('brokerage.plans.next')}
          hint={t('brokerage.plans.nextHint')}
          value={formatDay(plan.nextRunDate)}
        />
      )}
      {lastRun?.skipReason && (
        <Banner
          tone="caution"
          title={t('brokerage.plans.skipped', { date: formatDay(lastRun.date) })}
          message={lastRun.skipReason}
        />
      )}
      <Row>
        <PillAction
          icon={isActive ? 'pause' : 'play'}
          label={t(isActive ? 'brokerage.plans.pause' : 'brokerage.plans.resume')}
          disabled={update.isSending}
          onPress={() => update.send({ id, status: isActive ? 'paused' : 'active' })}
        />
        <PillAction
          icon="trash-outline"
          label={t('brokerage.plans.remove')}
          onPress={() => setAsking(true)}
        />
      </Row>
      <ConfirmSheet
        destructive
        isOpen={isAsking}
        busy={remove.isSending}
        title={t('brokerage.plans.removeTitle')}
        message={t('brokerage.plans.removeMessage')}
        confirmLabel={t('brokerage.plans.removeConfirm')}
        onClose={() => setAsking(false)}
        onConfirm={() => remove.send({ id }).then(() => setAsking(false))}
      />
    </Card>
  );
}
