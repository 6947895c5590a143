import { useTranslation } from 'react-i18next';
import type { CashAccount } from '@wealth/domain/api/cash';
import { formatBps, formatDay, formatMoney } from '@wealth/domain/format';
import { arrivesOn } from '@wealth/domain/funding/arrival';
import { dec } from '@wealth/domain/money';
import {
  Banner,
  Card,
  DetailRow,
  ListCard,
  ListRow,
  Screen,
  Stack,
  SummaryCard,
  type Action,
} from '../../components/ui';
import { useUser } from '../../context/user';
import { useMoneyGuard } from '../../hooks/useMoneyGuard';
import { useRead } from '../../hooks/useRead';
import { useServerNow } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/types';
import { stateText } from './stateText';

function FlexiFacts({ rateBps, accruedInterest, currency }: CashAccount) {
  const { t } = useTranslation();
  const arrival = arrivesOn(useServerNow(), useUser().region, { currency });
  return (
    <Card>
      <DetailRow
        label={t('cash.yield')}
        value={t('cash.perYear', { rate: formatBps(rateBps ?? 0) })}
      />
      <DetailRow
        label={t('cash.accrued')}
        hint={t('cash.accruedHint')}
        value={formatMoney(accruedInterest, currency)}
      />
      <DetailRow label={t('cash.arrives')} value={formatDay(arrival)} />
    </Card>
  );
}

function GuaranteedFacts(account: CashAccount) {
  const { t } = useTranslation();
  const { principal, currency, rateBps, termMonths, maturityDate, projectedValue } = account;
  return (
    <Card>
      <DetailRow label={t('cash.principal')} value={formatMoney(principal, currency)} />
      <DetailRow
        label={t('cash.rate')}
        value={t('cash.perYear', { rate: formatBps(rateBps ?? 0) })}
      />
      <DetailRow label={t('cash.term')} value={t('cash.months', { count: termMonths ?? 0 })} />
      <DetailRow
        label={t('cash.maturity')}
        value={maturityDate ? formatDay(maturityDate) : t('cash.onceFunded')}
      />
      <DetailRow
        strong
        label={t('cash.projected')}
        value={formatMoney(projectedValue ?? principal, currency)}
      />
    </Card>
  );
}

export function CashAccountScreen({ route, navigation }: ScreenProps<'CashAccount'>) {
  const { t } = useTranslation();
  const guard = useMoneyGuard();
  const { id } = route.params;
  const read = useRead('getCashAccount', { id });

  function actionsOf({ kind, status, withdrawable }: CashAccount): Action[] {
    const disabled = !dec(withdrawable).gt(0);
    return [
      {
        label: t('cash.deposit'),
        icon: 'add',
        disabled: kind === 'guaranteed' && status !== 'pending',
        onPress: guard(() => navigation.navigate('Deposit', { accountId: id })),
      },
      {
        label: t('cash.withdraw'),
        icon: 'arrow-up',
        disabled,
        onPress: guard(() => navigation.navigate('Withdraw', { accountId: id })),
      },
      {
        label: t('cash.move'),
        icon: 'swap-horizontal',
        disabled,
        onPress: guard(() => navigation.navigate('MoveMoney', { fromId: id })),
      },
    ];
  }

  return (
    <Screen title={read.data?.name ?? t('cash.title')} read={read}>
      {(account) => (
        <Stack gap="lg">
          <SummaryCard
            caption={t('cash.balance')}
            figure={formatMoney(account.balance, account.currency)}
            note={stateText(t, account)}
            actions={actionsOf(account)}
          />
          {account.status === 'pending' && account.fundBy && (
            <Banner
              message={t('cash.fundBy', {
                amount: formatMoney(account.principal, account.currency),
                day: formatDay(account.fundBy),
              })}
            />
          )}
          {account.kind === 'flexi' && <FlexiFacts {...account} />}
          {account.kind === 'guaranteed' && (account.status === 'pending' || account.startDate) && (
            <GuaranteedFacts {...account} />
          )}
          <ListCard>
            {account.kind === 'flexi' && (
              <ListRow
                icon="repeat"
                title={t('cash.recurring')}
                onPress={() => navigation.navigate('RecurringDeposits', { accountId: id })}
              />
            )}
            <ListRow
              icon="receipt-outline"
              title={t('cash.activity')}
              onPress={() => navigation.navigate('Activity', { targetId: id })}
            />
          </ListCard>
        </Stack>
      )}
    </Screen>
  );
}
