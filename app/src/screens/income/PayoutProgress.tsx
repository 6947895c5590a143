import { useTranslation } from 'react-i18next';
import type { Payout } from '@wealth/domain/api/income';
import { formatDay, formatInstant } from '@wealth/domain/format';
import { Chip, Timeline, type TimelineStep } from '../../components/ui';
import { useTimeZone } from '../../context/user';

const TONES = { requested: 'action', processing: 'action', paid: 'gain', failed: 'loss' } as const;
type Stage = keyof typeof TONES;

const USUAL_PATH = ['requested', 'processing', 'paid'] as const;

function stageOf(status: Payout['status']): Stage {
  return status in TONES ? (status as Stage) : 'failed';
}

export function PayoutStatus({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const stage = stageOf(payout.status);
  return <Chip label={t(`income.payout.status.${stage}`)} tone={TONES[stage]} />;
}

export function PayoutTimeline({ payout: { timeline, status, expectedOn } }: { payout: Payout }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const stage = stageOf(status);
  const past = timeline.map((step): TimelineStep => ({
    title: t(`income.payout.status.${stageOf(step.status)}`),
    detail: formatInstant(step.at, timeZone),
    state: step.status === 'failed' ? 'failed' : 'done',
  }));
  const ahead = stage === 'failed' ? [] : USUAL_PATH.slice(USUAL_PATH.indexOf(stage) + 1);
  const coming = ahead.map((step): TimelineStep => ({
    title: t(`income.payout.status.${step}`),
    detail:
      step === 'paid' && expectedOn
        ? t('income.payout.expected', { date: formatDay(expectedOn) })
        : undefined,
    state: 'upcoming',
  }));
  return <Timeline steps={[...past, ...coming]} />;
}
