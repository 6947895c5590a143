import type { TradingCurrency } from '@wealth/domain/api/brokerage';
import { cashInput } from '@wealth/domain/api/fields';
import { formatDay, formatMoney, formatPrice } from '@wealth/domain/format';
import { convertFrom } from '@wealth/domain/funding/currencies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Button,
  Card,
  ChoiceChips,
  DetailRow,
  Loaded,
  Screen,
  Segmented,
  Stack,
} from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { openTab } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../services/toast';
import { isUnopened, OpenAccount } from './OpenAccount';
import { cashIn } from './wording';

const typedCash = cashInput();

export function ConvertScreen({ route, navigation }: ScreenProps<'Convert'>) {
  const { t } = useTranslation();
  const [from, setFrom] = useState<TradingCurrency>(route.params?.from === 'USD' ? 'USD' : 'SGD');
  const account = useRead('getBrokerage', {});
  const rate = useRead('getConversionRate', { from });
  const form = useForm('convertCash', { amount: '' }, ({ amount }) => ({
    from,
    amount,
    shownRate: rate.data?.rate,
  }));
  if (isUnopened(account)) return <OpenAccount />;
  const amount = typedCash.safeParse(form.values.amount).data ?? '0';

  async function submit(): Promise<void> {
    const converted = await form.submit();
    if (!converted) return;
    showToast(
      t('brokerage.convert.done', {
        amount: formatMoney(converted.toAmount, converted.toCurrency),
      }),
    );
    if (navigation.canGoBack()) navigation.goBack();
    else openTab('Brokerage');
  }

  return (
    <Screen
      title={t('brokerage.convert.title')}
      read={account}
      footer={
        <Button
          label={t('brokerage.convert.submit')}
          busy={form.isSending}
          disabled={!rate.data}
          onPress={submit}
        />
      }
    >
      {(balances) => {
        const { available } = cashIn(balances, from);
        return (
          <Stack gap="lg">
            <Segmented
              hideLabel
              label={t('brokerage.convert.direction')}
              options={(['SGD', 'USD'] as const).map((value) => ({
                value,
                label: t(`brokerage.convert.from.${value}`),
              }))}
              value={from}
              onChange={setFrom}
            />
            <AmountField
              large
              label={t('brokerage.ticket.notional')}
              currency={from}
              hint={t('brokerage.ticket.cashAvailable', { amount: formatMoney(available, from) })}
              {...form.field('amount')}
            />
            <ChoiceChips
              hideLabel
              label={t('brokerage.ticket.quick')}
              options={[{ value: available, label: t('brokerage.convert.all') }]}
              value={form.values.amount}
              onChange={(all) => form.set({ amount: all })}
            />
            <Loaded read={rate} skeleton={[110]}>
              {(shown) => (
                <Card>
                  <DetailRow
                    label={t('funding.rate')}
                    hint={t('funding.rateHint', { date: formatDay(shown.rateDate) })}
                    value={t('brokerage.convert.rate', {
                      from: formatMoney(1, from),
                      to: formatPrice(shown.rate, shown.toCurrency),
                    })}
                  />
                  <DetailRow
                    strong
                    label={t('brokerage.convert.receive')}
                    value={formatMoney(convertFrom(amount, shown).toAmount, shown.toCurrency)}
                  />
                </Card>
              )}
            </Loaded>
          </Stack>
        );
      }}
    </Screen>
  );
}
