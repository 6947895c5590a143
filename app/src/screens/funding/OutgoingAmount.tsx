import { useTranslation } from 'react-i18next';
import { formatMoney } from '@wealth/domain/format';
import { cash, dec, type Currency } from '@wealth/domain/money';
import { AmountField, ChoiceChips, Stack } from '../../components/ui';

const SHARES = [25, 50, 100] as const;

interface OutgoingAmountProps {
  currency: Currency;
  most: string;
  value: { amount: string; all: boolean };
  onChange(value: { amount: string; all: boolean }): void;
  error: string | undefined;
}

/** An amount, a share of what is available, or all of it. */
export function OutgoingAmount({ currency, most, value, onChange, error }: OutgoingAmountProps) {
  const { t } = useTranslation();
  const shareOf = (share: number): string => cash(dec(most).times(share).div(100));
  return (
    <Stack gap="sm">
      <AmountField
        large
        label={t('funding.amount')}
        hint={t('funding.available', { amount: formatMoney(most, currency) })}
        currency={currency}
        value={value.all ? most : value.amount}
        onChange={(amount) => onChange({ amount, all: false })}
        error={error}
      />
      <ChoiceChips
        hideLabel
        label={t('funding.quickAmounts')}
        options={SHARES.map((share) => ({
          value: share,
          label: share === 100 ? t('funding.all') : `${share}%`,
        }))}
        value={
          value.all ? 100 : SHARES.find((each) => each < 100 && shareOf(each) === value.amount)
        }
        onChange={(share) => onChange({ amount: shareOf(share), all: share === 100 })}
      />
    </Stack>
  );
}
