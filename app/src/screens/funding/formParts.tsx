import { useTranslation } from 'react-i18next';
import { cashInput } from '@wealth/domain/api/fields';
import type { Conversion, FundingAccount } from '@wealth/domain/api/funding';
import { CURRENCY_SIGNS, formatDay, formatMoney, formatNumber } from '@wealth/domain/format';
import type { TransferRate } from '@wealth/domain/funding/currencies';
import { dec, type Currency } from '@wealth/domain/money';
import { ChoiceList, DetailRow, EmptyState, Segmented, type IconName } from '../../components/ui';
import type { FieldBinding } from '../../hooks/useForm';
import { useRead } from '../../hooks/useRead';
import { openTab } from '../../navigation/actions';

const ICONS: Record<FundingAccount['type'], IconName> = {
  portfolio: 'flag-outline',
  cash: 'wallet-outline',
  brokerage: 'stats-chart-outline',
};

/** What was typed as a plain amount, or undefined while it is not one. */
export function typedAmount(typed: string): string | undefined {
  return cashInput().safeParse(typed).data;
}

export function withdrawableIn(account: FundingAccount | undefined, currency: Currency): string {
  return account?.balances.find((each) => each.currency === currency)?.withdrawable ?? '0';
}

export function canGive(account: FundingAccount): boolean {
  return !account.lockedUntil && account.balances.some((each) => dec(each.withdrawable).gt(0));
}

export function pickCurrency(offered: readonly Currency[] = [], wanted?: string): Currency {
  return offered.find((each) => each === wanted) ?? offered[0] ?? 'USD';
}

/** No rate is read, or given, between a currency and itself. */
export function useTransferRate(fromCurrency: Currency, toCurrency: Currency) {
  const enabled = fromCurrency !== toCurrency;
  const { data, error } = useRead(
    'getTransferRate',
    { from: fromCurrency, to: toCurrency },
    { enabled },
  );
  const rate: TransferRate | undefined =
    enabled && data ? { ...data, fromCurrency, toCurrency } : undefined;
  return { rate, error: enabled ? error?.message : undefined, isMissing: enabled && !rate };
}

interface AccountChoiceProps {
  label: string;
  accounts: readonly FundingAccount[];
  direction: 'in' | 'out';
  value: string | undefined;
  onChange(id: string): void;
}

export function AccountChoice({ accounts, direction, ...choice }: AccountChoiceProps) {
  const { t } = useTranslation();
  const options = accounts.map((account) => {
    const { id, name, type, balances, lockedUntil, noDepositsReason } = account;
    const amount = balances
      .map((each) => formatMoney(each.withdrawable, each.currency))
      .join(' + ');
    const heldIn = t('funding.heldIn', {
      currencies: balances.map((each) => each.currency).join(' + '),
    });
    const standing = lockedUntil
      ? t('funding.lockedUntil', { date: formatDay(lockedUntil) })
      : t('funding.available', { amount });
    return {
      value: id,
      label: name,
      icon: ICONS[type],
      description: direction === 'in' ? (noDepositsReason ?? heldIn) : standing,
      disabled: direction === 'in' ? noDepositsReason !== null : !canGive(account),
    };
  });
  return <ChoiceList {...choice} options={options} />;
}

export function CurrencyChoice(props: FieldBinding<string> & { offered: readonly Currency[] }) {
  const { t } = useTranslation();
  const { offered, ...field } = props;
  if (offered.length < 2) return null;
  const options = offered.map((value: string) => ({ value, label: value }));
  return <Segmented label={t('funding.currency')} options={options} {...field} />;
}

export function RateRow({ conversion }: { conversion: Conversion }) {
  const { t } = useTranslation();
  const { fromCurrency, toCurrency, rate, rateDate } = conversion;
  const shown = formatNumber(dec(rate).round(6), 4);
  return (
    <DetailRow
      label={t('funding.rate')}
      value={`${CURRENCY_SIGNS[fromCurrency]}1 = ${CURRENCY_SIGNS[toCurrency]}${shown}`}
      hint={t('funding.rateHint', { date: formatDay(rateDate, 'short') })}
    />
  );
}

export function NoAccounts({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="wallet-outline"
      title={t('funding.noAccounts')}
      message={message ?? t('funding.noAccountsHint')}
      action={{ label: t('funding.seeGoals'), onPress: () => openTab('Goals') }}
    />
  );
}
