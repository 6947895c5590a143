import type {
  AutoInvestPlan,
  BrokerageAccount,
  Order,
  TradingCurrency,
} from '@wealth/domain/api/brokerage';
import { formatMoney, formatNumber, formatPrice } from '@wealth/domain/format';
import { t } from 'i18next';

export function sharesText(qty: string): string {
  return t('brokerage.shares', { count: Number(qty), qty: formatNumber(qty) });
}

export function figureText(amount: string | null, currency: string, signed = false): string {
  return amount === null ? t('brokerage.noFigure') : formatMoney(amount, currency, { signed });
}

export function orderTitle(
  order: Pick<Order, 'side' | 'symbol' | 'qty' | 'currency'> & { notional?: string | null },
): string {
  const { symbol, qty, notional, currency } = order;
  const side = t(`brokerage.sides.${order.side}`);
  return qty
    ? t('brokerage.order.byQty', { side, symbol, qty: formatNumber(qty) })
    : t('brokerage.order.byAmount', { side, symbol, amount: formatMoney(notional ?? 0, currency) });
}

export function priceTerms({
  limitPrice,
  currency,
}: {
  limitPrice?: string | null;
  currency: string;
}): string {
  return limitPrice
    ? t('brokerage.order.atLimit', { price: formatPrice(limitPrice, currency) })
    : t('brokerage.order.atMarket');
}

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

/** 1 is Monday. */
export function weekdayName(day: number): string {
  return t(`brokerage.plans.weekdays.${WEEKDAYS[day - 1] ?? 'mon'}`);
}

export function scheduleText(
  plan: Pick<AutoInvestPlan, 'amount' | 'frequency' | 'dayOfRun'>,
  currency: string,
): string {
  const { frequency, dayOfRun } = plan;
  const day = frequency === 'weekly' ? weekdayName(dayOfRun) : dayOfRun;
  return t(`brokerage.plans.schedule.${frequency}`, {
    amount: formatMoney(plan.amount, currency),
    day,
  });
}

export function cashIn(
  account: BrokerageAccount,
  currency: TradingCurrency,
): { total: string; available: string } {
  return currency === 'USD'
    ? { total: account.cashUsd, available: account.availableUsd }
    : { total: account.cashSgd, available: account.availableSgd };
}
