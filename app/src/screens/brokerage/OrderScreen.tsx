import type { OrderDetail } from '@wealth/domain/api/brokerage';
import { orderTotal } from '@wealth/domain/brokerage/fills';
import { formatInstant, formatMoney, formatPrice } from '@wealth/domain/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chip,
  ConfirmSheet,
  DetailRow,
  Divider,
  IconTile,
  ListCard,
  ListRow,
  ProgressBar,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import { useTimeZone } from '../../context/user';
import { useDownload } from '../../hooks/useDownload';
import { useLiveQuote } from '../../hooks/useLiveQuote';
import { useRead } from '../../hooks/useRead';
import { useServerNow } from '../../hooks/useServerNow';
import { useWrite } from '../../hooks/useWrite';
import { openTab } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { requireOnline } from '../../services/toast';
import { STATUS_LOOKS } from './OrderRow';
import { orderTitle, priceTerms, sharesText } from './wording';

/** The socket brings changes at once. This covers the times when it is down. */
const REFRESH_MS = 5000;

export function OrderScreen({ route, navigation }: ScreenProps<'Order'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const timeZone = useTimeZone();
  const read = useRead('getOrder', { id }, { pollMs: REFRESH_MS });
  const { download } = useDownload('getTradeConfirmation');
  return (
    <Screen
      title={t('brokerage.order.title')}
      read={read}
      footer={(order) =>
        order.endedAt ? (
          <Button label={t('common.done')} onPress={() => openTab('Brokerage')} />
        ) : (
          <CancelButton order={order} />
        )
      }
    >
      {(order) => (
        <>
          <Headline order={order} />
          <Details order={order} />
          {order.fills.length > 0 && (
            <Section title={t('brokerage.order.fills')}>
              <ListCard>
                {order.fills.map((fill) => (
                  <ListRow
                    key={fill.id}
                    title={t('brokerage.order.filledSoFar', {
                      shares: sharesText(fill.qty),
                      price: formatPrice(fill.price, order.currency),
                    })}
                    subtitle={formatInstant(fill.at, timeZone)}
                    value={formatMoney(fill.amount, order.currency)}
                  />
                ))}
              </ListCard>
            </Section>
          )}
          <ListCard>
            {order.fills.length > 0 && (
              <ListRow
                icon="document-text-outline"
                title={t('brokerage.order.confirmation')}
                subtitle={t('brokerage.order.confirmationHint')}
                onPress={() => download({ id })}
              />
            )}
            <ListRow
              icon="trending-up"
              title={t('brokerage.order.view', { symbol: order.symbol })}
              subtitle={order.name}
              onPress={() => navigation.navigate('Instrument', { symbol: order.symbol })}
            />
          </ListCard>
        </>
      )}
    </Screen>
  );
}

function useExplanation(order: OrderDetail): string | null {
  const { t } = useTranslation();
  const [now, timeZone] = [useServerNow(REFRESH_MS), useTimeZone()];
  if (order.endedAt) return order.rejectReason;
  if (order.cancelRequestedAt) return t('brokerage.order.cancelling');
  if (order.queuedUntil && new Date(order.queuedUntil) > now) {
    return t('brokerage.ticket.queues', {
      time: formatInstant(order.queuedUntil, timeZone, 'weekday'),
    });
  }
  if (order.avgFillPrice) {
    return t('brokerage.order.waitingForRest', { shares: sharesText(order.filledQty) });
  }
  const waitsForPrice = order.limitPrice && order.status === 'open';
  return t(waitsForPrice ? 'brokerage.order.waitingForPrice' : 'brokerage.order.waitingForTrade');
}

function Headline({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { tone, icon } = STATUS_LOOKS[order.status];
  const explanation = useExplanation(order);
  const filledShare = order.qty
    ? Number(order.filledQty) / Number(order.qty)
    : Number(order.filledAmount) / Number(order.notional);
  return (
    <Card>
      <Stack align="center" gap="sm" aria-live="polite">
        <IconTile name={icon} tone={tone} size={56} />
        <Text variant="title" align="center">
          {orderTitle(order)}
        </Text>
        <Stack>
          <Chip tone={tone} label={t(`brokerage.order.statuses.${order.status}`)} />
        </Stack>
        {explanation && (
          <Text tone="subtle" align="center">
            {explanation}
          </Text>
        )}
      </Stack>
      {order.status === 'partially_filled' && (
        <ProgressBar label={t('brokerage.order.progress')} value={filledShare} />
      )}
    </Card>
  );
}

function Details({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const quote = useLiveQuote(order.symbol);
  const { side, currency, avgFillPrice, filledAmount, feeCharged } = order;
  const money = (amount: string) => formatMoney(amount, currency);
  return (
    <Card>
      <DetailRow label={t('brokerage.ticket.type')} value={priceTerms(order)} />
      <DetailRow
        label={t('brokerage.order.placed')}
        hint={order.planId ? t('brokerage.order.byPlan') : undefined}
        value={formatInstant(order.createdAt, timeZone)}
      />
      {!order.endedAt && (
        <>
          <DetailRow
            label={t('brokerage.order.expires')}
            value={formatInstant(order.expiresAt, timeZone)}
          />
          {quote && (
            <DetailRow
              label={t('brokerage.ticket.price.market')}
              value={formatPrice(quote.price, currency)}
            />
          )}
          <DetailRow
            label={t('brokerage.order.setAside')}
            value={side === 'buy' ? money(order.held) : sharesText(order.held)}
          />
          {!avgFillPrice && (
            <DetailRow
              label={t('brokerage.fee')}
              hint={t('brokerage.order.feeIfFilled')}
              value={money(order.fee)}
            />
          )}
        </>
      )}
      {avgFillPrice && (
        <>
          <Divider />
          <DetailRow
            label={t('brokerage.order.traded')}
            hint={t('brokerage.order.filledSoFar', {
              shares: sharesText(order.filledQty),
              price: formatPrice(avgFillPrice, currency),
            })}
            value={money(filledAmount)}
          />
          <DetailRow label={t('brokerage.fee')} value={money(feeCharged)} />
          <DetailRow
            strong
            label={t(`brokerage.order.total.${side}`)}
            value={money(orderTotal(side, filledAmount, feeCharged))}
          />
        </>
      )}
    </Card>
  );
}

function CancelButton({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const cancel = useWrite('cancelOrder');
  return (
    <>
      <Button
        variant="secondary"
        label={t('brokerage.order.cancel')}
        disabled={order.cancelRequestedAt !== null}
        onPress={() => setAsking(requireOnline())}
      />
      <ConfirmSheet
        destructive
        isOpen={isAsking}
        busy={cancel.isSending}
        title={t('brokerage.order.cancelTitle')}
        message={t('brokerage.order.cancelMessage')}
        confirmLabel={t('brokerage.order.cancelConfirm')}
        cancelLabel={t('brokerage.order.keep')}
        onClose={() => setAsking(false)}
        onConfirm={() => cancel.send({ id: order.id }).then(() => setAsking(false))}
      />
    </>
  );
}
