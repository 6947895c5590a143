import { useTranslation } from 'react-i18next';
import type { PortfolioDetail } from '@wealth/domain/api/portfolios';
import { formatMoney } from '@wealth/domain/format';
import { max, sum } from '@wealth/domain/money';
import { useMoneyGuard } from '../../hooks/useMoneyGuard';
import { useToday } from '../../hooks/useServerNow';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/actions';
import { showToast } from '../../services/toast';
import { Fixes } from './Fixes';
import { planOf } from './plan';
import { ProjectionCard } from './ProjectionCard';

/** A saved goal's projection, with fixes that apply in one tap. It counts money on its way in and out. */
export function GoalPlan({ portfolio }: { portfolio: PortfolioDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const guard = useMoneyGuard();
  const today = useToday();
  const [update, deposit] = [useWrite('updateGoal'), useWrite('createDeposit')];
  const { id, goal, currency, value, withdrawing, pendingTransactions } = portfolio;
  const arriving = sum(
    pendingTransactions
      .filter(({ kind, status }) => kind === 'deposit' && status === 'pending')
      .map(({ amount }) => amount),
  );
  const plan = planOf(
    goal,
    portfolio,
    value && max(arriving.plus(value).minus(withdrawing), 0),
    today,
  );
  if (!plan) return null;

  async function change(
    changes: { monthlyContribution: string } | { targetDate: string },
    done: string,
  ) {
    if (await update.send({ id: goal.id, ...changes })) showToast(done);
  }

  async function addNow(amount: string) {
    const announced = await deposit.send({
      targetType: 'portfolio',
      targetId: id,
      amount,
      currency,
    });
    if (announced) navigation.navigate('Transaction', { id: announced.id });
  }

  return (
    <>
      <ProjectionCard
        plan={plan}
        currency={currency}
        note={
          arriving.gt(0)
            ? t('goals.plan.countsPending', { amount: formatMoney(arriving, currency) })
            : undefined
        }
      />
      <Fixes
        plan={plan}
        currency={currency}
        onMonthly={(monthlyContribution) =>
          change({ monthlyContribution }, t('goals.fixes.monthlyDone'))
        }
        onDate={(targetDate) => change({ targetDate }, t('goals.fixes.dateDone'))}
        onLumpSum={(amount) => guard(() => addNow(amount))()}
      />
    </>
  );
}
