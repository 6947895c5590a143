import { ORDER_LIFETIME_DAYS, type OrderFacts } from '@wealth/domain/brokerage/planOrder';
import { formatMoney, formatNumber } from '@wealth/domain/format';
import { MARKETS } from '@wealth/domain/market/markets';
import { roundToTick } from '@wealth/domain/market/ticks';
import { dec } from '@wealth/domain/money';
import { useTranslation } from 'react-i18next';
import { AmountField, ChoiceChips, Row, Segmented, Stack } from '../../components/ui';
import type { Draft, Verdict } from './ticketDraft';
import { sharesText } from './wording';

const QUICK_AMOUNTS = [10, 100, 500, 1000];
const QUICK_LOTS = [1, 2, 5, 10];
const SELL_ALL = 'all';

interface TicketFieldsProps {
  draft: Draft;
  edit(changes: Partial<Draft>): void;
  facts: OrderFacts;
  errors: Verdict['errors'];
}

export function TicketFields({ draft, edit, facts, errors }: TicketFieldsProps) {
  const { t } = useTranslation();
  const { side, type, sizeBy, size } = draft;
  const { instrument, quote, availableCash, availableQty } = facts;
  const { currency } = MARKETS[instrument.market];
  const isUs = instrument.market === 'US';
  const wholePosition = dec(availableQty).toFixed();

  const sizes =
    sizeBy === 'notional'
      ? QUICK_AMOUNTS.map((amount) => ({
          value: String(amount),
          label: formatMoney(amount, currency, { whole: true }),
        }))
      : QUICK_LOTS.map((lots) => lots * instrument.lotSize).map((qty) => ({
          value: String(qty),
          label: formatNumber(qty),
        }));
  const canSellAll = side === 'sell' && dec(availableQty).gt(0);
  const quickSizes = canSellAll
    ? [...sizes.slice(0, 3), { value: SELL_ALL, label: t('brokerage.ticket.sellAll') }]
    : sizes;
  const sellsAll = canSellAll && sizeBy === 'qty' && size === wholePosition;
  const available =
    side === 'buy'
      ? t('brokerage.ticket.cashAvailable', { amount: formatMoney(availableCash, currency) })
      : t('brokerage.ticket.sharesAvailable', { shares: sharesText(availableQty) });

  return (
    <Stack gap="md">
      <Segmented
        hideLabel
        label={t('brokerage.ticket.side')}
        options={[
          { value: 'buy', label: t('brokerage.sides.buy'), tone: 'gain' },
          { value: 'sell', label: t('brokerage.sides.sell'), tone: 'loss' },
        ]}
        value={side}
        onChange={(chosen) => edit({ side: chosen })}
      />
      <Row gap="md" align="flex-start">
        <Stack grow>
          <Segmented
            label={t('brokerage.ticket.type')}
            options={(['market', 'limit'] as const).map((value) => ({
              value,
              label: t(`brokerage.ticket.types.${value}`),
            }))}
            value={type}
            onChange={(chosen) =>
              edit({
                type: chosen,
                limitPrice:
                  draft.limitPrice || (quote ? roundToTick(instrument, quote.price).toFixed() : ''),
              })
            }
          />
        </Stack>
        {isUs && (
          <Stack grow>
            <Segmented
              label={t('brokerage.ticket.sizeBy')}
              options={(['notional', 'qty'] as const).map((value) => ({
                value,
                label: t(`brokerage.ticket.sizes.${value}`),
              }))}
              value={sizeBy}
              onChange={(chosen) => chosen !== sizeBy && edit({ sizeBy: chosen, size: '' })}
            />
          </Stack>
        )}
      </Row>
      <AmountField
        large
        label={t(`brokerage.ticket.${sizeBy}`)}
        currency={sizeBy === 'notional' ? currency : undefined}
        placeholder={sizeBy === 'notional' ? '0.00' : '0'}
        hint={
          isUs
            ? available
            : `${available} ${t('brokerage.ticket.lots', { lot: instrument.lotSize })}`
        }
        value={size}
        error={errors.size}
        onChange={(typed) => edit({ size: typed })}
      />
      <ChoiceChips
        hideLabel
        label={t('brokerage.ticket.quick')}
        options={quickSizes}
        value={sellsAll ? SELL_ALL : size}
        onChange={(chosen) =>
          edit(chosen === SELL_ALL ? { sizeBy: 'qty', size: wholePosition } : { size: chosen })
        }
      />
      {type === 'limit' && (
        <AmountField
          label={t('brokerage.ticket.limitPrice')}
          currency={currency}
          hint={t('brokerage.ticket.limitHint', { days: ORDER_LIFETIME_DAYS })}
          value={draft.limitPrice}
          error={errors.limitPrice}
          onChange={(typed) => edit({ limitPrice: typed })}
        />
      )}
    </Stack>
  );
}
