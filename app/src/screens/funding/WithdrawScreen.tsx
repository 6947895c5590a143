import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, formatMoney } from '@wealth/domain/format';
import { arrivesOn } from '@wealth/domain/funding/arrival';
import { bankAccountLabel } from '@wealth/domain/funding/bankAccount';
import { convertFrom, convertInto } from '@wealth/domain/funding/currencies';
import {
  Banner,
  Button,
  Card,
  ChoiceList,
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

export function WithdrawScreen({ route, navigation }: ScreenProps<'Withdraw'>) {
  const { t } = useTranslation();
  const { region } = useUser();
  const now = useServerNow();
  const { accountId, amount = '', currency: firstCurrency = '' } = route.params ?? {};
  const [chosen, setChosen] = useState({ accountId, currency: firstCurrency, bankId: '' });
  const read = useRead('listFundingAccounts', {});
  const banks = useRead('listBankAccounts', {}).data?.items;

  const accounts = read.data?.items.filter(({ id }) => !accountId || id === accountId) ?? [];
  const usable = accounts.filter(canGive);
  const account = usable.find(({ id }) => id === chosen.accountId) ?? usable[0];
  const verified = banks?.filter((each) => each.verified) ?? [];
  const bank = verified.find(({ id }) => id === chosen.bankId) ?? verified[0];
  const currency = pickCurrency(account?.transferCurrencies, chosen.currency);
  const held = pickCurrency(
    account?.balances.map((each) => each.currency),
    currency,
  );
  const { rate, error: rateError, isMissing } = useTransferRate(held, currency);
  const free = withdrawableIn(account, held);
  const everything = rate && convertFrom(free, rate);
  const most = everything?.toAmount ?? (isMissing ? '0' : free);

  const form = useForm('createWithdrawal', { amount, all: false }, (values) => ({
    targetType: account?.type ?? 'portfolio',
    targetId: account?.id ?? '',
    ...(values.all ? { all: true } : { amount: values.amount }),
    currency,
    bankAccountId: bank?.id ?? '',
    shownRate: rate?.rate,
  }));
  const { all } = form.values;
  const exact = all ? most : typedAmount(form.values.amount);
  const conversion = all ? everything : exact && rate && convertInto(exact, rate);
  const sellingDays = account?.sellingDays ?? 0;

  const summary = exact && account && bank && (
    <Card>
      <DetailRow
        strong
        label={t('funding.amount')}
        value={
          all && sellingDays > 0
            ? t('funding.about', { amount: formatMoney(exact, currency) })
            : formatMoney(exact, currency)
        }
      />
      <DetailRow label={t('funding.from')} value={account.name} />
      <DetailRow label={t('funding.to')} value={bankAccountLabel(bank)} />
      {conversion && <RateRow conversion={conversion} />}
      {conversion && (
        <DetailRow
          label={t('funding.withdraw.taken')}
          value={formatMoney(conversion.fromAmount, held)}
        />
      )}
      <DetailRow
        label={t('funding.arrives')}
        value={formatDay(arrivesOn(now, region, { currency, sellingDays }), 'weekday')}
      />
    </Card>
  );

  async function submit() {
    const confirm = { title: t('funding.withdraw.confirm'), summary };
    const withdrawal = await form.submit({ confirm });
    if (withdrawal) navigation.replace('Transaction', { id: withdrawal.id });
  }

  return (
    <Screen
      title={t('funding.withdraw.title')}
      read={read}
      footer={
        account && (
          <Button
            label={t('funding.withdraw.review')}
            disabled={!bank || isMissing}
            busy={form.isSending}
            onPress={submit}
          />
        )
      }
    >
      <Stack gap="lg">
        <KycBanner />
        {accounts.length === 0 ? (
          <NoAccounts />
        ) : (
          <AccountChoice
            label={t('funding.withdraw.from')}
            direction="out"
            accounts={accounts}
            value={account?.id}
            onChange={(id) => setChosen({ ...chosen, accountId: id })}
          />
        )}
        {account && (
          <>
            <CurrencyChoice
              offered={account.transferCurrencies}
              value={currency}
              error={rateError}
              onChange={(picked) => setChosen({ ...chosen, currency: picked })}
            />
            <OutgoingAmount
              currency={currency}
              most={most}
              value={form.values}
              onChange={form.set}
              error={form.errorOf('amount')}
            />
            {banks && !bank && (
              <Banner
                tone="caution"
                message={t('funding.withdraw.noBank')}
                action={{
                  label: t('funding.banks.title'),
                  onPress: () => navigation.navigate('BankAccounts'),
                }}
              />
            )}
            {banks && bank && (
              <ChoiceList
                label={t('funding.withdraw.bank')}
                options={banks.map((each) => ({
                  value: each.id,
                  label: bankAccountLabel(each),
                  description: each.verified ? each.holderName : t('funding.withdraw.unverified'),
                  icon: 'business-outline',
                  disabled: !each.verified,
                }))}
                value={bank.id}
                onChange={(bankId) => setChosen({ ...chosen, bankId })}
              />
            )}
            {summary}
            {sellingDays > 0 && (
              <Text variant="caption" tone="subtle">
                {t('funding.sellsFirst')}
              </Text>
            )}
          </>
        )}
      </Stack>
    </Screen>
  );
}
