import type { BrokerageAccount, BrokerageTerms } from '@wealth/domain/api/brokerage';
import type { InstrumentDetail } from '@wealth/domain/api/market';
import { otherCurrency } from '@wealth/domain/brokerage/conversion';
import type { OrderFacts, OrderPlan } from '@wealth/domain/brokerage/planOrder';
import { formatMoney, formatPrice } from '@wealth/domain/format';
import { MARKETS } from '@wealth/domain/market/markets';
import { dec } from '@wealth/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ChangeChip, Row, Screen, Stack, Text } from '../../components/ui';
import { useTimeZone } from '../../context/user';
import { useLiveQuote } from '../../hooks/useLiveQuote';
import { useMoneyGuard } from '../../hooks/useMoneyGuard';
import { useRead } from '../../hooks/useRead';
import { useServerNow } from '../../hooks/useServerNow';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { FreshnessChip } from '../markets/FreshnessChip';
import { MarketStatusLine } from '../markets/MarketStatusLine';
import { isUnopened, OpenAccount } from './OpenAccount';
import { OrderSummary } from './OrderSummary';
import { judge, type Draft } from './ticketDraft';
import { TicketFields } from './TicketFields';
import { cashIn, orderTitle } from './wording';

/** Often enough to notice an opening, a close or a halt. */
const REFRESH_MS = 20_000;

export function TicketScreen({ route }: ScreenProps<'Ticket'>) {
  const symbol = route.params.symbol.toUpperCase();
  const instrument = useRead('getInstrument', { symbol }, { pollMs: REFRESH_MS });
  const account = useRead('getBrokerage', {});
  const terms = useRead('getBrokerageTerms', {});
  const positions = useRead('listPositions', { include: 'sold' });
  if (isUnopened(account)) return <OpenAccount />;
  if (!instrument.data || !account.data || !terms.data || !positions.data) {
    return (
      <Screen<unknown>
        title={symbol}
        read={[instrument, account, terms, positions].find((read) => !read.data)}
      />
    );
  }
  return (
    <Ticket
      instrument={instrument.data}
      account={account.data}
      terms={terms.data}
      availableQty={
        positions.data.items.find((each) => each.symbol === symbol)?.availableQty ?? '0'
      }
      initialSide={route.params.side === 'sell' ? 'sell' : 'buy'}
    />
  );
}

interface TicketProps {
  instrument: InstrumentDetail;
  account: BrokerageAccount;
  terms: BrokerageTerms;
  availableQty: string;
  initialSide: Draft['side'];
}

function Ticket({ instrument, account, terms, availableQty, initialSide }: TicketProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const guard = useMoneyGuard();
  const timeZone = useTimeZone();
  const place = useWrite('placeOrder');
  const { symbol, market, hours } = instrument;
  const { currency } = MARKETS[market];
  const quote = useLiveQuote(symbol, instrument.quote);
  const [draft, setDraft] = useState<Draft>({
    side: initialSide,
    type: 'market',
    sizeBy: market === 'US' && initialSide === 'buy' ? 'notional' : 'qty',
    size: '',
    limitPrice: '',
  });

  const facts: OrderFacts = {
    instrument,
    quote,
    now: useServerNow(5000),
    marketIsOpen: hours.state === 'open',
    fees: terms.fees,
    freeTradesRemaining: account.freeTradesRemaining,
    availableCash: cashIn(account, currency).available,
    availableQty,
  };
  const { ready, errors } = judge(draft, facts);
  const obstacle = terms.tradingAvailable ? errors.ticket : t('brokerage.unavailable');
  const summary = ready && <OrderSummary {...ready} opensAt={hours.opensAt} timeZone={timeZone} />;

  async function review(): Promise<void> {
    if (!ready) return;
    const { request, plan } = ready;
    const title = orderTitle({ ...request, qty: plan.qty, currency });
    const order = await place.send(
      { ...request, expectedFee: plan.fee },
      { confirm: { title, summary, actionLabel: t('brokerage.ticket.place') } },
    );
    if (order) navigation.replace('Order', { id: order.id });
  }

  return (
    <Screen
      title={t('brokerage.ticket.title', { side: t(`brokerage.sides.${draft.side}`), symbol })}
      subtitle={instrument.name}
      footer={
        <>
          {obstacle && <Banner tone="caution" message={obstacle} />}
          {ready && <Shortfall plan={ready.plan} account={account} />}
          <Button
            label={t('brokerage.ticket.review')}
            busy={place.isSending}
            disabled={!ready || Boolean(obstacle ?? ready.plan.shortfall)}
            onPress={guard(review)}
          />
        </>
      }
    >
      <Stack gap="md">
        <Stack gap="xs">
          {quote && (
            <Row wrap>
              <Text variant="title">{formatPrice(quote.price, currency)}</Text>
              {quote.changePct && <ChangeChip percent={quote.changePct} />}
              <FreshnessChip asOf={quote.asOf} />
            </Row>
          )}
          <MarketStatusLine hours={hours} />
        </Stack>
        <TicketFields
          draft={draft}
          edit={(changes) => setDraft({ ...draft, ...changes })}
          facts={facts}
          errors={errors}
        />
        {summary}
      </Stack>
    </Screen>
  );
}

/** Offers the quickest way to the missing cash. */
function Shortfall({
  plan: { shortfall, currency },
  account,
}: {
  plan: OrderPlan;
  account: BrokerageAccount;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!shortfall) return null;
  const from = otherCurrency(currency);
  return (
    <Banner
      tone="loss"
      title={t('brokerage.ticket.insufficient')}
      message={t('brokerage.ticket.shortfall', { amount: formatMoney(shortfall, currency) })}
      action={
        dec(cashIn(account, from).available).gt(0)
          ? {
              label: t('brokerage.account.convert'),
              onPress: () => navigation.navigate('Convert', { from }),
            }
          : {
              label: t('brokerage.account.deposit'),
              onPress: () => navigation.navigate('Deposit', { accountId: account.id }),
            }
      }
    />
  );
}
