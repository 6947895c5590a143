import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths } from '@wealth/domain/days';
import { allocationFor } from '@wealth/domain/portfolio/targets';
import {
  DEFAULT_WEIGHTS,
  hasEditableAllocation,
  PORTFOLIO_TYPES,
  toAllocation,
  type AllocationTarget,
  type PortfolioType,
} from '@wealth/domain/portfolio/weights';
import { Refusal } from '@wealth/domain/refusal';
import { REGIONS } from '@wealth/domain/regions';
import {
  Button,
  ChoiceList,
  FieldError,
  Screen,
  Segmented,
  type IconName,
} from '../../components/ui';
import { useUser } from '../../context/user';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/types';
import { Fixes } from './Fixes';
import { GoalFields } from './GoalFields';
import { MixStep, type NewGoalValues } from './MixStep';
import { planOf } from './plan';
import { ProjectionCard } from './ProjectionCard';

const TYPE_ICONS: Record<PortfolioType, IconName> = {
  core: 'pie-chart-outline',
  income: 'cash-outline',
  reit: 'business-outline',
  thematic: 'bulb-outline',
  custom: 'options-outline',
};
const GOAL_KEYS = ['name', 'targetAmount', 'targetDate', 'monthlyContribution'];

function targetsOf(values: NewGoalValues): { targets?: AllocationTarget[]; problem?: string } {
  try {
    return { targets: allocationFor(values) };
  } catch (error) {
    if (error instanceof Refusal) return { problem: error.message };
    throw error;
  }
}

function toInput({
  allocation,
  themes,
  payoutMode,
  payoutBankId,
  glidePath,
  ...goal
}: NewGoalValues) {
  return {
    ...goal,
    ...(hasEditableAllocation(goal.type) && { allocation }),
    ...(goal.type === 'core' && { glidePath }),
    ...(goal.type === 'thematic' && { themes }),
    ...(goal.type === 'income' && { payoutMode, payoutBankId }),
  };
}

export function CreateGoalScreen({ route, navigation }: ScreenProps<'CreateGoal'>) {
  const { t } = useTranslation();
  const { region, riskBand } = useUser();
  const today = useToday();
  const [step, setStep] = useState(1);
  const startingWeights = (type: PortfolioType) =>
    type === 'core' ? toAllocation(DEFAULT_WEIGHTS[riskBand ?? 'Balanced']) : [];
  const firstType = PORTFOLIO_TYPES.find((type) => type === route.params?.type) ?? 'core';
  const initial: NewGoalValues = {
    type: firstType,
    currency: REGIONS[region].currency,
    category: 'house',
    name: '',
    targetAmount: '',
    targetDate: addMonths(today, 120),
    monthlyContribution: '',
    glidePath: false,
    allocation: startingWeights(firstType),
    themes: [],
    payoutMode: 'reinvest',
    payoutBankId: null,
  };
  const form = useForm('createGoal', initial, toInput);
  const { type, currency, payoutMode, targetDate } = form.values;
  const { targets, problem } = targetsOf(form.values);
  const plan = targets && planOf(form.values, { chosenAllocation: targets, payoutMode }, 0, today);

  async function proceed() {
    if (step === 2 && !(form.validate(GOAL_KEYS) && targetDate > today)) return;
    if (step < 3) return setStep(step + 1);
    const created = await form.submit();
    if (created) navigation.replace('Portfolio', { id: created.portfolio.id });
  }

  return (
    <Screen
      title={t('goals.form.title')}
      subtitle={t('goals.form.step', { step })}
      step={step}
      unsaved={step === 1 && form.values.name !== ''}
      onBack={step > 1 ? () => setStep(step - 1) : undefined}
      footer={
        <>
          {step === 3 && problem && <FieldError message={problem} />}
          <Button
            label={t(step < 3 ? 'common.continue' : 'common.save')}
            disabled={step === 3 && !!problem}
            busy={form.isSending}
            onPress={proceed}
          />
        </>
      }
    >
      {step === 1 && (
        <>
          <ChoiceList
            label={t('goals.form.type')}
            options={PORTFOLIO_TYPES.map((value) => ({
              value,
              label: t(`goals.types.${value}.name`),
              description: t(`goals.types.${value}.about`),
              icon: TYPE_ICONS[value],
            }))}
            value={type}
            onChange={(chosen) =>
              form.set({
                type: chosen,
                allocation: startingWeights(chosen),
                glidePath: false,
                payoutMode: 'reinvest',
                payoutBankId: null,
              })
            }
          />
          <Segmented
            label={t('goals.form.currency')}
            options={[initial.currency, 'USD' as const].map((value) => ({ value, label: value }))}
            {...form.field('currency')}
          />
        </>
      )}
      {step === 2 && <GoalFields field={form.field} currency={currency} />}
      {step === 3 && <MixStep form={form} />}
      {step === 3 && plan && (
        <>
          <ProjectionCard plan={plan} currency={currency} />
          <Fixes
            plan={plan}
            currency={currency}
            onMonthly={(monthlyContribution) => form.set({ monthlyContribution })}
            onDate={(later) => form.set({ targetDate: later })}
          />
        </>
      )}
    </Screen>
  );
}
