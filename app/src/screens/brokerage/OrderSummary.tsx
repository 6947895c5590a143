import type { OrderRequest } from '@wealth/domain/api/brokerage';
import type { OrderPlan } from '@wealth/domain/brokerage/planOrder';
import {
  formatInstant,
  formatMoney,
  formatNumber,
  formatPercent,
  formatPrice,
} from '@wealth/domain/format';
import { dec } from '@wealth/domain/money';
import { useTranslation } from 'react-i18next';
import { Banner, Card, DetailRow, Divider } from '../../components/ui';

interface OrderSummaryProps {
  request: OrderRequest;
  plan: OrderPlan;
  opensAt: string;
  timeZone: string;
}

/** The same figures on the ticket and in its confirming sheet. */
export function OrderSummary({
  request: { side, type },
  plan,
  opensAt,
  timeZone,
}: OrderSummaryProps) {
  const { t } = useTranslation();
  const money = (amount: string) => formatMoney(amount, plan.currency);
  const isUs = plan.currency === 'USD';
  const usFeeHint = plan.usesFreeTrade ? t('brokerage.ticket.freeTrade') : undefined;
  const sgFeeHint = t('brokerage.ticket.sgFee', {
    pct: formatPercent(plan.feePct),
    minimum: money(plan.feeMinimum),
  });
  const holdsMore = side === 'buy' && dec(plan.hold).gt(plan.total);
  return (
    <>
      <Card testID="order-summary">
        <DetailRow
          label={t('brokerage.ticket.estimatedShares')}
          value={formatNumber(plan.estimatedQty)}
        />
        <DetailRow
          label={t(`brokerage.ticket.price.${type}`)}
          value={formatPrice(plan.price, plan.currency)}
        />
        <DetailRow
          label={t('brokerage.fee')}
          hint={isUs ? usFeeHint : sgFeeHint}
          value={money(plan.fee)}
        />
        {isUs && (
          <DetailRow
            label={t('brokerage.ticket.freeLeft')}
            hint={plan.usesFreeTrade ? t('brokerage.ticket.freeLeftHint') : undefined}
            value={String(plan.freeTradesRemaining)}
          />
        )}
        <Divider />
        <DetailRow
          strong
          label={t(`brokerage.ticket.total.${side}`)}
          hint={
            holdsMore ? t('brokerage.ticket.setAside', { amount: money(plan.hold) }) : undefined
          }
          value={money(plan.total)}
        />
      </Card>
      {plan.warning && <Banner tone="caution" message={plan.warning} />}
      {plan.waitsFor === 'opening' && (
        <Banner
          icon="moon-outline"
          message={t('brokerage.ticket.queues', {
            time: formatInstant(opensAt, timeZone, 'weekday'),
          })}
        />
      )}
    </>
  );
}
