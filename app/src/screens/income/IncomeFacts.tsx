import { useTranslation } from 'react-i18next';
import type { Income } from '@wealth/domain/api/income';
import { formatMoney, formatPercent } from '@wealth/domain/format';
import { dec } from '@wealth/domain/money';
import { Banner, Chip, DetailRow } from '../../components/ui';
import { useAppNavigation } from '../../navigation/actions';

export function CertaintyChip({ certainty }: { certainty?: 'estimate' | 'declared' }) {
  const { t } = useTranslation();
  if (!certainty) return null;
  return (
    <Chip
      label={t(`income.summary.${certainty}`)}
      tone={certainty === 'declared' ? 'gain' : 'action'}
    />
  );
}

/** The totals that apply to the portfolio's mode, and any other that is not zero. */
export function IncomeFacts({ income }: { income: Income }) {
  const { t } = useTranslation();
  const paysOut = income.payoutMode === 'payout';
  const always = {
    waiting: paysOut,
    onItsWay: false,
    totalPaid: paysOut,
    totalReinvested: !paysOut,
  };
  return (
    <>
      {(['waiting', 'onItsWay', 'totalPaid', 'totalReinvested'] as const)
        .filter((figure) => always[figure] || dec(income[figure]).gt(0))
        .map((figure) => (
          <DetailRow
            key={figure}
            label={t(`income.summary.${figure}`)}
            value={formatMoney(income[figure], income.currency)}
          />
        ))}
      <DetailRow label={t('income.summary.netYield')} value={formatPercent(income.netYieldPct)} />
    </>
  );
}

/** Staff and banks do not always end a reason with a full stop. */
export function asSentence(reason: string | null): string {
  return reason && !/[.!?]$/.test(reason) ? `${reason}.` : (reason ?? '');
}

export function FailedPayoutBanner({ income: { failedPayout } }: { income: Income }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!failedPayout) return null;
  const { id, amount, currency, reason } = failedPayout;
  return (
    <Banner
      tone="loss"
      title={t('income.failed.title', { amount: formatMoney(amount, currency) })}
      message={t('income.failed.message', { reason: asSentence(reason) })}
      action={{
        label: t('income.failed.fix'),
        onPress: () => navigation.navigate('Payout', { id }),
      }}
    />
  );
}
