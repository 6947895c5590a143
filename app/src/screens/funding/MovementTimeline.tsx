import { useTranslation } from 'react-i18next';
import type { Movement } from '@wealth/domain/api/funding';
import { formatDay, formatInstant } from '@wealth/domain/format';
import { Timeline, type TimelineStep } from '../../components/ui';
import { useTimeZone } from '../../context/user';
import type { funding } from '../../i18n/locales/en/funding';

type Step = keyof typeof funding.transaction.steps;

function stepsSoFar({ timeline, soldAt, targetType }: Movement): { step: Step; at: string }[] {
  const steps = timeline.map(({ status, at }): { step: Step; at: string } => ({
    step: status === 'invested' && targetType !== 'portfolio' ? 'credited' : status,
    at,
  }));
  if (soldAt) steps.splice(1, 0, { step: 'sold', at: soldAt });
  return steps;
}

function stepsToCome({ status, targetType, route, isSelling }: Movement): Step[] {
  const buying: Step[] = targetType === 'portfolio' ? ['investing'] : [];
  if (status === 'pending') return ['awaited', ...buying];
  if (status === 'matched') return buying;
  if (status === 'processing') return ['arriving'];
  if (status !== 'requested') return [];
  const steps: Step[] = route === 'bank' ? ['sending', 'arriving'] : ['arriving'];
  return isSelling ? ['selling', ...steps] : steps;
}

export function MovementTimeline({ movement }: { movement: Movement }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const { expectedOn, counterpartName, accountName } = movement;
  const titleOf = (step: Step): string =>
    t(`funding.transaction.steps.${step}`, { place: counterpartName ?? accountName });

  const past = stepsSoFar(movement).map(({ step, at }): TimelineStep => ({
    title: titleOf(step),
    detail: formatInstant(at, timeZone),
    state: step === 'failed' || step === 'cancelled' ? 'failed' : 'done',
  }));
  const future = stepsToCome(movement).map((step, index): TimelineStep => ({
    title: titleOf(step),
    detail:
      expectedOn && (step === 'awaited' || step === 'arriving')
        ? t('funding.transaction.expected', { date: formatDay(expectedOn, 'weekday') })
        : undefined,
    state: index === 0 ? 'current' : 'upcoming',
  }));
  return <Timeline steps={[...past, ...future]} />;
}
