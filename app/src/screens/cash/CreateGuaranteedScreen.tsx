import { useTranslation } from 'react-i18next';
import { FUNDING_BUSINESS_DAYS, maturityValue, TERM_MONTHS } from '@wealth/domain/cash/interest';
import { formatBps, formatMoney } from '@wealth/domain/format';
import {
  AmountField,
  Banner,
  Button,
  Card,
  ChoiceTiles,
  DetailRow,
  Screen,
  Stack,
} from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { typedAmount } from '../funding/formParts';
import { useOffers } from './useOffers';

export function CreateGuaranteedScreen({ navigation }: ScreenProps<'CreateGuaranteed'>) {
  const { t } = useTranslation();
  const { read, currency, terms } = useOffers();
  const form = useForm('createCashAccount', { termMonths: '', amount: '' }, (values) => ({
    kind: 'guaranteed' as const,
    currency,
    termMonths: TERM_MONTHS.find((months) => String(months) === values.termMonths),
    amount: values.amount,
  }));
  const term = terms.find(({ termMonths }) => String(termMonths) === form.values.termMonths);
  const amount = typedAmount(form.values.amount);

  async function submit() {
    const account = await form.submit();
    if (account)
      navigation.replace('Deposit', { accountId: account.id, amount: account.principal });
  }

  return (
    <Screen
      title={t('cash.guaranteed')}
      read={read}
      footer={<Button label={t('cash.create')} busy={form.isSending} onPress={submit} />}
    >
      {() => (
        <Stack gap="lg">
          <AmountField
            large
            label={t('cash.amount')}
            currency={currency}
            {...form.field('amount')}
          />
          <ChoiceTiles
            label={t('cash.term')}
            options={terms.map(({ termMonths, rateBps }) => ({
              value: String(termMonths),
              label: t('cash.months', { count: termMonths }),
              description: t('cash.perYear', { rate: formatBps(rateBps) }),
            }))}
            {...form.field('termMonths')}
          />
          {term && amount && (
            <Card>
              <DetailRow
                strong
                label={t('cash.projected')}
                value={formatMoney(maturityValue(amount, term.rateBps, term.termMonths), currency)}
              />
            </Card>
          )}
          <Banner message={t('cash.lockNotice', { days: FUNDING_BUSINESS_DAYS })} />
        </Stack>
      )}
    </Screen>
  );
}
