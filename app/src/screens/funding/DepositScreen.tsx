import { useTranslation } from 'react-i18next';
import { formatDay, formatMoney } from '@wealth/domain/format';
import { arrivesOn } from '@wealth/domain/funding/arrival';
import { convertFrom } from '@wealth/domain/funding/currencies';
import {
  AmountField,
  Button,
  Card,
  ChoiceChips,
  DetailRow,
  Screen,
  Stack,
  Text,
} from '../../components/ui';
import { useUser } from '../../context/user';
import { useForm } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { useServerNow } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/types';
import { KycBanner } from '../identity/KycBanner';
import {
  AccountChoice,
  CurrencyChoice,
  NoAccounts,
  pickCurrency,
  RateRow,
  typedAmount,
  useTransferRate,
} from './formParts';

const QUICK_AMOUNTS = ['100', '500', '1000', '5000'];

export function DepositScreen({ route, navigation }: ScreenProps<'Deposit'>) {
  const { t } = useTranslation();
  const { kycStatus, region } = useUser();
  const now = useServerNow();
  const read = useRead('listFundingAccounts', {});
  const { accountId, amount = '' } = route.params ?? {};
  const accounts = read.data?.items.filter(({ id }) => !accountId || id === accountId) ?? [];

  function resolve(values: { targetId: string; amount: string; currency: string }) {
    const open = accounts.filter((each) => !each.noDepositsReason);
    const account = open.find(({ id }) => id === values.targetId) ?? open[0];
    const input = {
      targetType: account?.type ?? 'portfolio',
      targetId: account?.id ?? '',
      amount: account?.fixedDeposit ?? values.amount,
      currency: pickCurrency(account?.transferCurrencies, values.currency),
    };
    return { account, input };
  }
  const form = useForm(
    'createDeposit',
    { targetId: '', amount, currency: '' },
    (values) => resolve(values).input,
  );
  const { account, input } = resolve(form.values);
  const { currency } = input;
  const held = pickCurrency(
    account?.balances.map((each) => each.currency),
    currency,
  );
  const { rate } = useTransferRate(currency, account ? held : currency);
  const exact = typedAmount(input.amount);
  const conversion = exact && rate && convertFrom(exact, rate);

  async function submit() {
    const deposit = await form.submit();
    if (deposit) navigation.replace('Transaction', { id: deposit.id });
  }

  if (kycStatus !== 'approved') {
    return (
      <Screen title={t('funding.deposit.title')}>
        <KycBanner />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('funding.deposit.title')}
      read={read}
      footer={
        account && (
          <Button label={t('funding.deposit.next')} busy={form.isSending} onPress={submit} />
        )
      }
    >
      {accounts.length === 0 ? (
        <NoAccounts />
      ) : (
        <Stack gap="lg">
          <AccountChoice
            label={t('funding.deposit.into')}
            direction="in"
            accounts={accounts}
            value={account?.id}
            onChange={(targetId) => form.set({ targetId })}
          />
          {account && (
            <>
              <CurrencyChoice
                {...form.field('currency')}
                offered={account.transferCurrencies}
                value={currency}
              />
              <AmountField
                large
                label={t('funding.amount')}
                currency={currency}
                {...form.field('amount')}
                value={input.amount}
                editable={!account.fixedDeposit}
                hint={account.fixedDeposit ? t('funding.deposit.fixed') : undefined}
              />
              {!account.fixedDeposit && (
                <ChoiceChips
                  hideLabel
                  label={t('funding.quickAmounts')}
                  options={QUICK_AMOUNTS.map((value) => ({
                    value,
                    label: formatMoney(value, currency, { whole: true }),
                  }))}
                  value={input.amount}
                  onChange={(picked) => form.set({ amount: picked })}
                />
              )}
              {exact && (
                <Card>
                  <DetailRow
                    strong
                    label={t('funding.deposit.title')}
                    value={formatMoney(exact, currency)}
                  />
                  {conversion && <RateRow conversion={conversion} />}
                  {conversion && (
                    <DetailRow
                      label={t('funding.deposit.credited')}
                      value={t('funding.about', { amount: formatMoney(conversion.toAmount, held) })}
                    />
                  )}
                  <DetailRow
                    label={t('funding.arrives')}
                    value={formatDay(arrivesOn(now, region, { currency }), 'weekday')}
                  />
                </Card>
              )}
              <Text variant="caption" tone="subtle">
                {t('funding.deposit.how')}
              </Text>
            </>
          )}
        </Stack>
      )}
    </Screen>
  );
}
