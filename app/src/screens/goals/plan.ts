import { goalFields } from '@wealth/domain/api/goals';
import type { Portfolio } from '@wealth/domain/api/portfolios';
import type { Day } from '@wealth/domain/days';
import type { DecimalLike } from '@wealth/domain/money';
import type { Plan } from '@wealth/domain/planning/projection';
import type { AllocationTarget } from '@wealth/domain/portfolio/weights';

const planFields = goalFields.pick({
  targetAmount: true,
  targetDate: true,
  monthlyContribution: true,
  glidePath: true,
});

interface Holder extends Pick<Portfolio, 'payoutMode'> {
  chosenAllocation: readonly AllocationTarget[];
}

/** The plan for a goal as saved or as typed so far, or null while a figure is missing. */
export function planOf(
  goal: object,
  portfolio: Holder,
  value: DecimalLike | null,
  today: Day,
): Plan | null {
  const { data } = planFields.safeParse(goal);
  if (!data || value === null) return null;
  return {
    today,
    targetDate: data.targetDate,
    target: Number(data.targetAmount),
    monthly: Number(data.monthlyContribution),
    glidePath: data.glidePath ?? false,
    value: Number(value),
    allocation: portfolio.chosenAllocation,
    paysOut: portfolio.payoutMode === 'payout',
  };
}
