import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FundingAccount, RecurringDeposit } from '@wealth/domain/api/funding';
import { formatDay, formatMoney } from '@wealth/domain/format';
import { FREQUENCIES, type Recurrence } from '@wealth/domain/recurrence';
import {
  AmountField,
  Banner,
  Button,
  Card,
  Chip,
  ChoiceChips,
  ChoiceList,
  ConfirmSheet,
  DetailRow,
  EmptyState,
  Row,
  Screen,
  Segmented,
  Stack,
  Text,
  TextField,
} from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { useMoneyGuard } from '../../hooks/useMoneyGuard';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../services/toast';
import { CurrencyChoice, pickCurrency, typedAmount } from './formParts';
import { TransferInstructions } from './TransferInstructions';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri'] as const;

function PlanCard({ plan }: { plan: RecurringDeposit }) {
  const { t } = useTranslation();
  const { id, status, nextRunDate, runsOn, lastSkip, transferDetails } = plan;
  const [isDeleting, setDeleting] = useState(false);
  const update = useWrite('updateRecurringDeposit');
  const remove = useWrite('deleteRecurringDeposit');
  const isActive = status === 'active';
  return (
    <Stack gap="lg">
      <Card>
        <Stack gap="sm">
          <Row spread>
            <Text variant="section">
              {t(`funding.recurring.every.${plan.frequency}`, {
                amount: formatMoney(plan.amount, plan.currency),
              })}
            </Text>
            <Chip tone={isActive ? 'gain' : 'subtle'} label={t(`funding.recurring.${status}`)} />
          </Row>
          <DetailRow
            label={t('funding.recurring.source')}
            value={plan.sourceName ?? t('funding.recurring.standingOrder')}
          />
          {isActive && (
            <DetailRow
              label={t('funding.recurring.next')}
              value={formatDay(nextRunDate)}
              hint={
                runsOn === nextRunDate
                  ? undefined
                  : t('funding.recurring.movedTo', { date: formatDay(runsOn, 'short') })
              }
            />
          )}
          {lastSkip && (
            <Banner
              tone="caution"
              title={t('funding.recurring.skipped', { date: formatDay(lastSkip.date) })}
              message={lastSkip.reason}
            />
          )}
          {!isActive && transferDetails && <Banner message={t('funding.recurring.atYourBank')} />}
          <Row>
            <Button
              grow
              variant="secondary"
              label={t(isActive ? 'funding.recurring.pause' : 'funding.recurring.resume')}
              busy={update.isSending}
              onPress={() => update.send({ id, status: isActive ? 'paused' : 'active' })}
            />
            <Button
              grow
              variant="danger"
              label={t('funding.recurring.delete')}
              onPress={() => setDeleting(true)}
            />
          </Row>
        </Stack>
      </Card>
      {isActive && transferDetails && <TransferInstructions details={transferDetails} />}
      <ConfirmSheet
        destructive
        isOpen={isDeleting}
        onClose={() => setDeleting(false)}
        busy={remove.isSending}
        title={t('funding.recurring.deleteTitle')}
        message={transferDetails ? t('funding.recurring.atYourBank') : undefined}
        confirmLabel={t('funding.recurring.delete')}
        onConfirm={() => remove.send({ id }).then(() => setDeleting(false))}
      />
    </Stack>
  );
}

interface NewPlanProps {
  target: FundingAccount;
  flexis: FundingAccount[];
  onDone(): void;
}

function NewPlan({ target, flexis, onDone }: NewPlanProps) {
  const { t } = useTranslation();
  const currenciesOf = (sourceId: string) =>
    flexis.find(({ id }) => id === sourceId)?.transferCurrencies ?? target.transferCurrencies;
  const initial = {
    amount: '',
    currency: '',
    frequency: 'monthly' as Recurrence['frequency'],
    dayOfRun: '1',
    sourceId: '',
  };
  const form = useForm('createRecurringDeposit', initial, (values) => ({
    ...values,
    targetType: target.type,
    targetId: target.id,
    currency: pickCurrency(currenciesOf(values.sourceId), values.currency),
    dayOfRun: Number(values.dayOfRun),
    sourceId: values.sourceId || null,
  }));
  const { frequency, sourceId } = form.values;
  const currency = pickCurrency(currenciesOf(sourceId), form.values.currency);
  const exact = typedAmount(form.values.amount);

  async function submit() {
    if (!(await form.submit())) return;
    showToast(t('funding.recurring.saved'));
    onDone();
  }

  return (
    <Screen
      title={t('funding.recurring.add')}
      subtitle={target.name}
      onBack={onDone}
      unsaved={form.isDirty}
      footer={<Button label={t('funding.recurring.save')} busy={form.isSending} onPress={submit} />}
    >
      <Stack gap="lg">
        <AmountField
          large
          label={t('funding.amount')}
          currency={currency}
          hint={
            exact &&
            t(`funding.recurring.every.${frequency}`, { amount: formatMoney(exact, currency) })
          }
          {...form.field('amount')}
        />
        <CurrencyChoice
          {...form.field('currency')}
          offered={currenciesOf(sourceId)}
          value={currency}
        />
        <Segmented
          label={t('funding.recurring.frequency')}
          options={FREQUENCIES.map((value) => ({ value, label: t(`funding.recurring.${value}`) }))}
          value={frequency}
          onChange={(picked) => form.set({ frequency: picked, dayOfRun: '1' })}
        />
        {frequency === 'weekly' ? (
          <ChoiceChips
            label={t('funding.recurring.weekday')}
            options={WEEKDAYS.map((day, index) => ({
              value: String(index + 1),
              label: t(`funding.recurring.weekdays.${day}`),
            }))}
            {...form.field('dayOfRun')}
          />
        ) : (
          <TextField
            label={t('funding.recurring.monthDay')}
            hint={t('funding.recurring.monthDayHint')}
            inputMode="numeric"
            maxLength={2}
            {...form.field('dayOfRun')}
          />
        )}
        <ChoiceList
          label={t('funding.recurring.source')}
          options={[
            {
              value: '',
              label: t('funding.recurring.standingOrder'),
              description: t('funding.recurring.standingOrderHint'),
              icon: 'business-outline',
            },
            ...flexis.map(({ id, name }) => ({
              value: id,
              label: name,
              icon: 'wallet-outline' as const,
            })),
          ]}
          {...form.field('sourceId')}
        />
      </Stack>
    </Screen>
  );
}

export function RecurringDepositsScreen({ route }: ScreenProps<'RecurringDeposits'>) {
  const { t } = useTranslation();
  const guard = useMoneyGuard();
  const { accountId } = route.params;
  const [isAdding, setAdding] = useState(false);
  const read = useRead('listRecurringDeposits', { targetId: accountId });
  const accounts = useRead('listFundingAccounts', {}).data?.items ?? [];
  const target = accounts.find(({ id }) => id === accountId);

  if (isAdding && target) {
    const flexis = accounts.filter((each) => each.isFlexi && each !== target);
    return <NewPlan target={target} flexis={flexis} onDone={() => setAdding(false)} />;
  }
  return (
    <Screen
      title={t('funding.recurring.title')}
      subtitle={target?.name}
      read={read}
      footer={
        target && (
          <Button label={t('funding.recurring.add')} onPress={guard(() => setAdding(true))} />
        )
      }
    >
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="repeat"
            title={t('funding.recurring.empty')}
            message={t('funding.recurring.emptyHint')}
          />
        ) : (
          <Stack gap="lg">
            {items.map((plan) => (
              <PlanCard key={plan.id} plan={plan} />
            ))}
          </Stack>
        )
      }
    </Screen>
  );
}
