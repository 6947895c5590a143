import { useTranslation } from 'react-i18next';
import type { Day } from '@wealth/domain/days';
import { formatDay, formatMoney } from '@wealth/domain/format';
import { fixesFor } from '@wealth/domain/planning/fixes';
import { chancePct, ON_TRACK_CHANCE_PCT, type Plan } from '@wealth/domain/planning/projection';
import { ListCard, ListRow, Section } from '../../components/ui';

interface FixesProps {
  plan: Plan;
  currency: string;
  onMonthly(amount: string): unknown;
  onDate(targetDate: Day): unknown;
  /** Left out where there is no portfolio to deposit into yet. */
  onLumpSum?(amount: string): unknown;
}

/** Shows nothing for a plan that is on track. */
export function Fixes({ plan, currency, onMonthly, onDate, onLumpSum }: FixesProps) {
  const { t } = useTranslation();
  if (chancePct(plan) >= ON_TRACK_CHANCE_PCT) return null;
  const { monthly, lumpSum, targetDate } = fixesFor(plan);
  const money = (amount: number) => ({ amount: formatMoney(amount, currency, { whole: true }) });
  return (
    <Section title={t('goals.fixes.title')} caption={t('goals.fixes.caption')}>
      <ListCard>
        {monthly !== null && (
          <ListRow
            icon="repeat"
            title={t('goals.fixes.monthly', money(monthly))}
            subtitle={t('goals.fixes.monthlyAbout', money(plan.monthly))}
            onPress={() => onMonthly(String(monthly))}
          />
        )}
        {lumpSum !== null && onLumpSum && (
          <ListRow
            icon="add"
            title={t('goals.fixes.lumpSum', money(lumpSum))}
            subtitle={t('goals.fixes.lumpSumAbout')}
            onPress={() => onLumpSum(String(lumpSum))}
          />
        )}
        {targetDate !== null && (
          <ListRow
            icon="calendar-outline"
            title={t('goals.fixes.date', { date: formatDay(targetDate) })}
            subtitle={t('goals.fixes.dateAbout', { date: formatDay(plan.targetDate) })}
            onPress={() => onDate(targetDate)}
          />
        )}
      </ListCard>
    </Section>
  );
}
