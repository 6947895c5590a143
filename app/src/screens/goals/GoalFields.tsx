import { useTranslation } from 'react-i18next';
import { GOAL_CATEGORIES, type Goal, type GoalCategory } from '@wealth/domain/api/portfolios';
import { addDays } from '@wealth/domain/days';
import { formatCompactMoney } from '@wealth/domain/format';
import type { Currency } from '@wealth/domain/money';
import {
  AmountField,
  ChoiceChips,
  ChoiceTiles,
  DateField,
  Stack,
  TextField,
  Toggle,
} from '../../components/ui';
import type { FieldBinding } from '../../hooks/useForm';
import { useToday } from '../../hooks/useServerNow';
import { GOAL_ICONS } from '../home/ProductCard';

export type GoalValues = Omit<Goal, 'id' | 'userId'>;

const SUGGESTED_TARGETS: Record<GoalCategory, number[]> = {
  house: [100_000, 200_000, 400_000],
  education: [50_000, 100_000, 200_000],
  retirement: [500_000, 1_000_000, 2_000_000],
  wealth: [50_000, 250_000, 1_000_000],
  other: [10_000, 25_000, 50_000],
};

interface GoalFieldsProps {
  field<Key extends keyof GoalValues>(key: Key): FieldBinding<GoalValues[Key]>;
  currency: Currency;
}

export function GoalFields({ field, currency }: GoalFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [category, target, date] = [field('category'), field('targetAmount'), field('targetDate')];
  return (
    <Stack gap="lg">
      <ChoiceTiles
        label={t('goals.form.category')}
        columns={3}
        options={GOAL_CATEGORIES.map((value) => ({
          value,
          label: t(`goals.categories.${value}`),
          icon: GOAL_ICONS[value] ?? 'flag-outline',
        }))}
        {...category}
      />
      <TextField label={t('goals.form.name')} maxLength={40} {...field('name')} />
      <Stack gap="sm">
        <AmountField label={t('goals.form.target')} currency={currency} {...target} />
        <ChoiceChips
          hideLabel
          label={t('goals.form.suggested')}
          options={SUGGESTED_TARGETS[category.value].map((amount) => ({
            value: String(amount),
            label: formatCompactMoney(amount, currency),
          }))}
          value={target.value}
          onChange={target.onChange}
        />
      </Stack>
      <DateField
        label={t('goals.form.date')}
        min={addDays(today, 1)}
        {...date}
        error={date.value && date.value <= today ? t('goals.form.futureDate') : date.error}
      />
      <AmountField
        label={t('goals.form.monthly')}
        hint={t('goals.form.monthlyHint')}
        currency={currency}
        {...field('monthlyContribution')}
      />
    </Stack>
  );
}

export function GlidePathToggle({ value, onChange }: FieldBinding<boolean>) {
  const { t } = useTranslation();
  return (
    <Toggle
      label={t('goals.form.glidePath')}
      description={t('goals.form.glidePathAbout')}
      value={value}
      onChange={onChange}
    />
  );
}
