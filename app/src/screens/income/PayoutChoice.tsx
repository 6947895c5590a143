import { useTranslation } from 'react-i18next';
import type { PayoutMode } from '@wealth/domain/api/portfolios';
import { bankAccountLabel } from '@wealth/domain/funding/bankAccount';
import { Banner, Button, ChoiceList, Loaded, Stack } from '../../components/ui';
import { useRead } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/actions';

export interface PayoutPreference {
  payoutMode: PayoutMode;
  payoutBankId: string | null;
}

interface PayoutChoiceProps {
  value: Partial<{ [Key in keyof PayoutPreference]: PayoutPreference[Key] | null }>;
  onChange(value: PayoutPreference): void;
  /** About the bank account. */
  error?: string;
}

/** Reinvest or pay out, and to which bank account. */
export function PayoutChoice({ value, onChange, error }: PayoutChoiceProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const banks = useRead('listBankAccounts', {});
  const verified = banks.data?.items.filter((bank) => bank.verified) ?? [];
  const manage = {
    label: t('income.choice.manageBanks'),
    onPress: () => navigation.navigate('BankAccounts'),
  };

  function chooseMode(payoutMode: PayoutMode): void {
    const bankId = value.payoutBankId ?? verified[0]?.id ?? null;
    onChange({ payoutMode, payoutBankId: payoutMode === 'payout' ? bankId : null });
  }

  return (
    <Stack gap="lg">
      <ChoiceList
        label={t('income.choice.label')}
        value={value.payoutMode ?? 'reinvest'}
        onChange={chooseMode}
        options={[
          {
            value: 'payout',
            icon: 'wallet-outline',
            label: t('income.choice.payout'),
            description: t('income.choice.payoutHint'),
          },
          {
            value: 'reinvest',
            icon: 'repeat-outline',
            label: t('income.choice.reinvest'),
            description: t('income.choice.reinvestHint'),
          },
        ]}
      />
      {value.payoutMode === 'payout' && (
        <Loaded read={banks} skeleton={[72]}>
          {({ items }) =>
            verified.length === 0 ? (
              <Banner
                tone={error ? 'loss' : 'caution'}
                title={t('income.choice.noBankTitle')}
                message={t('income.choice.noBank')}
                action={manage}
              />
            ) : (
              <Stack gap="sm">
                <ChoiceList
                  label={t('income.choice.bank')}
                  error={error}
                  value={value.payoutBankId}
                  onChange={(payoutBankId) => onChange({ payoutMode: 'payout', payoutBankId })}
                  options={items.map((bank) => ({
                    value: bank.id,
                    icon: 'business-outline',
                    label: bankAccountLabel(bank),
                    description: bank.verified ? bank.holderName : t('income.choice.unverified'),
                    disabled: !bank.verified,
                  }))}
                />
                <Button variant="quiet" {...manage} />
              </Stack>
            )
          }
        </Loaded>
      )}
    </Stack>
  );
}
