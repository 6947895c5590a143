import type { TFunction } from 'i18next';
import type { Income } from '@wealth/domain/api/income';
import { formatDay, formatMoney } from '@wealth/domain/format';
import { sum } from '@wealth/domain/money';

export function calendarTotals({ calendar }: Income) {
  const declared = sum(calendar.map((month) => month.declared));
  const estimated = sum(calendar.map((month) => month.estimated));
  return { declared, estimated, total: declared.plus(estimated) };
}

interface Headline {
  caption: string;
  figure: string;
  note: string;
  certainty?: 'estimate' | 'declared';
}

/** The one figure that matters most: the next payout, or for a reinvestor the year's income. */
export function headlineOf(income: Income, t: TFunction): Headline {
  const { nextPayout, currency, payoutMode, bankLabel, status } = income;
  const { total } = calendarTotals(income);
  if (nextPayout) {
    return {
      caption: t('income.summary.nextOn', { date: formatDay(nextPayout.date) }),
      figure: formatMoney(nextPayout.amount, currency),
      note: bankLabel ? t('income.summary.to', { bank: bankLabel }) : '',
      certainty: nextPayout.isEstimate ? 'estimate' : 'declared',
    };
  }
  if (status === 'closing' || status === 'closed') {
    const figure = formatMoney(income.totalPaid, currency);
    return { caption: t('income.summary.totalPaid'), figure, note: '' };
  }
  if (payoutMode === 'reinvest' && total.gt(0)) {
    return {
      caption: t('income.summary.nextYear'),
      figure: formatMoney(total, currency),
      note: t('income.summary.reinvesting'),
      certainty: 'estimate',
    };
  }
  return {
    caption: t(payoutMode === 'payout' ? 'income.summary.nextPayout' : 'income.title'),
    figure: t('income.summary.noPayoutYet'),
    note: total.gt(0)
      ? t('income.summary.belowMinimum', { amount: formatMoney(income.minimumPayout, currency) })
      : t('income.summary.depositFirst'),
  };
}
