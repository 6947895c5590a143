import type { BrokerageAccount, Positions } from '@wealth/domain/api/brokerage';
import { formatMoney } from '@wealth/domain/format';
import { dec } from '@wealth/domain/money';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  ChangeChip,
  DetailRow,
  ListCard,
  ListRow,
  Loaded,
  Screen,
  Section,
  SummaryCard,
} from '../../components/ui';
import { useMoneyGuard } from '../../hooks/useMoneyGuard';
import { useRead } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/actions';
import { WatchlistSection } from '../markets/WatchlistSection';
import { isUnopened, OpenAccount, ProtectionRow } from './OpenAccount';
import { OrderRow } from './OrderRow';
import { PositionList } from './PositionList';
import { cashIn, figureText } from './wording';

const REFRESH_MS = 15_000;

export function BrokerageScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const read = useRead('getBrokerage', {});
  const terms = useRead('getBrokerageTerms', {}).data;
  const positions = useRead('listPositions', { include: 'sold' }, { pollMs: REFRESH_MS });
  const working =
    useRead('listOrders', { status: 'working' }, { pollMs: REFRESH_MS }).data?.items ?? [];
  if (isUnopened(read)) return <OpenAccount />;

  const seeOrders = () => navigation.navigate('Orders');
  return (
    <Screen title={t('brokerage.title')} read={read}>
      {(account) => (
        <>
          {terms?.tradingAvailable === false && (
            <Banner tone="caution" message={t('brokerage.unavailable')} />
          )}
          <Loaded read={positions} skeleton={[190]}>
            {({ total }) => <Summary accountId={account.id} total={total} />}
          </Loaded>
          <Button
            variant="secondary"
            icon="search"
            label={t('brokerage.search')}
            onPress={() => navigation.navigate('Search')}
          />
          <CashSection account={account} />
          {working.length > 0 && (
            <Section
              title={t('brokerage.order.open')}
              action={{ label: t('common.seeAll'), onPress: seeOrders }}
            >
              <ListCard>
                {working.slice(0, 5).map((order) => (
                  <OrderRow key={order.id} order={order} />
                ))}
              </ListCard>
            </Section>
          )}
          {positions.data && <PositionList positions={positions.data.items} />}
          <WatchlistSection />
          <ListCard>
            <ListRow
              icon="receipt-outline"
              title={t('brokerage.order.list')}
              subtitle={t('brokerage.order.listHint')}
              onPress={seeOrders}
            />
            <ListRow
              icon="repeat"
              title={t('brokerage.plans.title')}
              subtitle={t('brokerage.plans.hint')}
              onPress={() => navigation.navigate('AutoInvest')}
            />
            <ListRow
              icon="time-outline"
              title={t('brokerage.account.activity')}
              subtitle={t('brokerage.account.activityHint')}
              onPress={() => navigation.navigate('Activity', { targetId: account.id })}
            />
            {terms && <ProtectionRow terms={terms} />}
          </ListCard>
        </>
      )}
    </Screen>
  );
}

function Summary({ accountId, total }: { accountId: string; total: Positions['total'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const guard = useMoneyGuard();
  const { currency, value, unrealisedGain, unrealisedPct, realisedGain } = total;
  const hasRealised = realisedGain !== null && !dec(realisedGain).eq(0);
  return (
    <SummaryCard
      caption={t('brokerage.account.invested')}
      figure={figureText(value, currency)}
      change={
        unrealisedPct && (
          <ChangeChip amount={unrealisedGain} currency={currency} percent={unrealisedPct} />
        )
      }
      note={
        hasRealised
          ? t('brokerage.position.realisedTotal', {
              amount: figureText(realisedGain, currency, true),
            })
          : undefined
      }
      actions={[
        {
          label: t('brokerage.account.deposit'),
          icon: 'add',
          onPress: guard(() => navigation.navigate('Deposit', { accountId })),
        },
        {
          label: t('brokerage.account.withdraw'),
          icon: 'arrow-up',
          onPress: guard(() => navigation.navigate('Withdraw', { accountId })),
        },
        {
          label: t('brokerage.account.convert'),
          icon: 'swap-horizontal',
          onPress: guard(() => navigation.navigate('Convert')),
        },
      ]}
    />
  );
}

function CashSection({ account }: { account: BrokerageAccount }) {
  const { t } = useTranslation();
  return (
    <Section title={t('brokerage.account.cash')}>
      <Card>
        {(['USD', 'SGD'] as const).map((currency) => {
          const { total, available } = cashIn(account, currency);
          const held = dec(total).minus(available);
          return (
            <DetailRow
              key={currency}
              label={t(`brokerage.account.${currency}`)}
              value={formatMoney(available, currency)}
              hint={
                held.gt(0)
                  ? t('brokerage.account.held', { amount: formatMoney(held, currency) })
                  : undefined
              }
            />
          );
        })}
        <DetailRow
          label={t('brokerage.account.freeTrades')}
          value={t('brokerage.account.freeTradeCount', {
            used: account.freeTradesUsedMonth,
            left: account.freeTradesRemaining,
          })}
        />
      </Card>
    </Section>
  );
}
