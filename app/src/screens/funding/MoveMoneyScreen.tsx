import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, formatMoney } from '@wealth/domain/format';
import { arrivesOn } from '@wealth/domain/funding/arrival';
import { convertFrom } from '@wealth/domain/funding/currencies';
import { Banner, Button, Card, DetailRow, Screen, Stack, Text } from '../../components/ui';
import { useUser } from '../../context/user';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { useServerNow } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/types';
import { KycBanner } from '../identity/KycBanner';
import {
  AccountChoice,
  canGive,
  CurrencyChoice,
  NoAccounts,
  pickCurrency,
  RateRow,
  typedAmount,
  useTransferRate,
  withdrawableIn,
} from './formParts';
import { OutgoingAmount } from './OutgoingAmount';

export function MoveMoneyScreen({ route, navigation }: ScreenProps<'MoveMoney'>) {
  const { t } = useTranslation();
  const { region } = useUser();
  const now = useServerNow();
  const [chosen, setChosen] = useState({ ...route.params, currency: '' });
  const read = useRead('listFundingAccounts', {});

  const accounts = read.data?.items ?? [];
  const givers = accounts.filter(canGive);
  const from =
    givers.find(({ id }) => id === chosen.fromId) ?? givers.find(({ id }) => id !== chosen.toId);
  const others = accounts.filter((each) => each !== from);
  const takers = others.filter((each) => !each.noDepositsReason);
  const to = takers.find(({ id }) => id === chosen.toId) ?? takers[0];
  const offered = from?.balances.map((each) => each.currency) ?? [];
  const currency = pickCurrency(offered, chosen.currency);
  const toCurrency = to
    ? pickCurrency(
        to.balances.map((each) => each.currency),
        currency,
      )
    : currency;
  const { rate, error: rateError, isMissing } = useTransferRate(currency, toCurrency);
  const most = withdrawableIn(from, currency);

  const initial = { amount: (currency === toCurrency && to?.fixedDeposit) || '', all: false };
  const form = useForm('moveMoney', initial, (values) => ({
    fromId: from?.id ?? '',
    toId: to?.id ?? '',
    ...(values.all ? { all: true } : { amount: values.amount }),
    currency,
    toCurrency,
    shownRate: rate?.rate,
  }));
  const exact = form.values.all ? most : typedAmount(form.values.amount);
  const conversion = exact && rate && convertFrom(exact, rate);
  const sellingDays = from?.sellingDays ?? 0;

  async function submit() {
    const moved = await form.submit();
    if (moved) navigation.replace('Transaction', { id: moved.id });
  }

  return (
    <Screen
      title={t('funding.move.title')}
      read={read}
      footer={
        from &&
        to && (
          <Button
            label={t('funding.move.confirm')}
            disabled={isMissing}
            busy={form.isSending}
            onPress={submit}
          />
        )
      }
    >
      {accounts.length < 2 ? (
        <NoAccounts message={t('funding.move.needsTwo')} />
      ) : (
        <Stack gap="lg">
          <KycBanner />
          <AccountChoice
            label={t('funding.from')}
            direction="out"
            accounts={accounts}
            value={from?.id}
            onChange={(fromId) => setChosen({ ...chosen, fromId })}
          />
          {from && (
            <>
              <AccountChoice
                label={t('funding.to')}
                direction="in"
                accounts={others}
                value={to?.id}
                onChange={(toId) => setChosen({ ...chosen, toId })}
              />
              <CurrencyChoice
                offered={offered}
                value={currency}
                error={undefined}
                onChange={(picked) => setChosen({ ...chosen, currency: picked })}
              />
              <OutgoingAmount
                currency={currency}
                most={most}
                value={form.values}
                onChange={form.set}
                error={form.errorOf('amount')}
              />
            </>
          )}
          {from && rateError && <Banner tone="caution" message={rateError} />}
          {exact && from && to && (
            <Card>
              <DetailRow strong label={t('funding.amount')} value={formatMoney(exact, currency)} />
              <DetailRow label={t('funding.from')} value={from.name} />
              <DetailRow label={t('funding.to')} value={to.name} />
              {conversion && <RateRow conversion={conversion} />}
              {conversion && (
                <DetailRow
                  label={t('funding.move.received')}
                  value={formatMoney(conversion.toAmount, toCurrency)}
                />
              )}
              <DetailRow
                label={t('funding.arrives')}
                value={
                  sellingDays > 0
                    ? formatDay(arrivesOn(now, region, { currency: null, sellingDays }), 'weekday')
                    : t('funding.move.now')
                }
              />
            </Card>
          )}
          {sellingDays > 0 && (
            <Text variant="caption" tone="subtle">
              {t('funding.sellsFirst')}
            </Text>
          )}
        </Stack>
      )}
    </Screen>
  );
}
