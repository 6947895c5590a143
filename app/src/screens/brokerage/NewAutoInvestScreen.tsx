import { autoInvestRequest } from '@wealth/domain/api/brokerage';
import { FREQUENCIES, type Recurrence } from '@wealth/domain/recurrence';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Button,
  ChoiceChips,
  Screen,
  Segmented,
  Stack,
  TextField,
} from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/types';
import { isUnopened, OpenAccount } from './OpenAccount';
import { scheduleText, weekdayName } from './wording';

const TRADING_DAYS = [1, 2, 3, 4, 5] as const;

export function NewAutoInvestScreen({ route, navigation }: ScreenProps<'NewAutoInvest'>) {
  const { t } = useTranslation();
  const symbol = route.params.symbol.toUpperCase();
  const account = useRead('getBrokerage', {});
  const instrument = useRead('getInstrument', { symbol });
  const initial = { amount: '', frequency: 'monthly' as Recurrence['frequency'], dayOfRun: '1' };
  const toInput = (values: typeof initial) => ({
    ...values,
    symbol,
    dayOfRun: Number(values.dayOfRun),
  });
  const form = useForm('createAutoInvestPlan', initial, toInput);
  if (isUnopened(account)) return <OpenAccount />;
  const title = t('brokerage.plans.create', { symbol });

  async function submit(currency: string): Promise<void> {
    const plan = autoInvestRequest.safeParse(toInput(form.values)).data;
    const confirm = { title, message: plan && scheduleText(plan, currency) };
    if (await form.submit({ confirm })) navigation.replace('AutoInvest');
  }

  return (
    <Screen
      title={title}
      subtitle={instrument.data?.name}
      read={instrument}
      footer={({ currency }) => (
        <Button
          label={t('brokerage.plans.start')}
          busy={form.isSending}
          onPress={() => submit(currency)}
        />
      )}
    >
      {({ currency, market }) => (
        <Stack gap="lg">
          <AmountField
            large
            label={t('brokerage.plans.amount')}
            currency={currency}
            hint={t(`brokerage.plans.amountHints.${market}`)}
            {...form.field('amount')}
          />
          <Segmented
            label={t('brokerage.plans.frequency')}
            options={FREQUENCIES.map((value) => ({
              value,
              label: t(`funding.recurring.${value}`),
            }))}
            value={form.values.frequency}
            onChange={(frequency) => form.set({ frequency, dayOfRun: '1' })}
          />
          {form.values.frequency === 'weekly' ? (
            <ChoiceChips
              label={t('funding.recurring.weekday')}
              options={TRADING_DAYS.map((day) => ({
                value: String(day),
                label: weekdayName(day),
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
        </Stack>
      )}
    </Screen>
  );
}
