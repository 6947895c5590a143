import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/types';
import { GlidePathToggle, GoalFields, type GoalValues } from './GoalFields';
import { planOf } from './plan';
import { ProjectionCard } from './ProjectionCard';

export function EditGoalScreen({ route: { params }, navigation }: ScreenProps<'EditGoal'>) {
  const { t } = useTranslation();
  const today = useToday();
  const read = useRead('getPortfolio', params);
  // The fields are drawn only once the goal has loaded.
  const form = useForm('updateGoal', { ...read.data?.goal } as GoalValues, (values) => ({
    ...values,
    id: read.data?.goalId ?? '',
  }));
  const plan = read.data && planOf(form.values, read.data, read.data.value, today);
  const save = async () => (await form.submit()) && navigation.popTo('Portfolio', params);
  return (
    <Screen
      title={t('goals.form.editTitle')}
      read={read}
      unsaved={form.isDirty}
      footer={() => <Button label={t('common.save')} busy={form.isSending} onPress={save} />}
    >
      {({ type, currency }) => (
        <>
          <GoalFields field={form.field} currency={currency} />
          {type === 'core' && <GlidePathToggle {...form.field('glidePath')} />}
          {plan && <ProjectionCard plan={plan} currency={currency} />}
        </>
      )}
    </Screen>
  );
}
