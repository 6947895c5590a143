import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@wealth/domain/format';
import { dec } from '@wealth/domain/money';
import { Banner, Button, Screen } from '../../components/ui';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../services/toast';
import { PayoutChoice, type PayoutPreference } from './PayoutChoice';

export function IncomeSettingsScreen({ route, navigation }: ScreenProps<'IncomeSettings'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const read = useRead('getIncome', { id });
  const update = useWrite('updatePayoutSettings');
  const [chosen, setChosen] = useState<PayoutPreference>();
  const isNewMode = !!chosen && chosen.payoutMode !== read.data?.payoutMode;
  const isNewBank = !!chosen?.payoutBankId && chosen.payoutBankId !== read.data?.payoutBankId;

  async function save(): Promise<void> {
    const onFailure = ({ field }: { field?: string }): boolean => field === 'payoutBankId';
    if (!chosen || !(await update.send({ id, ...chosen }, { onFailure }))) return;
    showToast(t('income.settings.saved'));
    navigation.popTo('Income', { id });
  }

  return (
    <Screen
      title={t('income.settings.title')}
      subtitle={read.data?.name}
      read={read}
      footer={
        <Button
          label={t('common.save')}
          disabled={!isNewMode && !isNewBank}
          busy={update.isSending}
          onPress={save}
        />
      }
    >
      {(income) => (
        <>
          <PayoutChoice
            value={chosen ?? income}
            onChange={setChosen}
            error={update.error?.field === 'payoutBankId' ? update.error.message : undefined}
          />
          {chosen?.payoutMode === 'reinvest' && dec(income.waiting).gt(0) && (
            <Banner
              message={t('income.settings.willReinvest', {
                amount: formatMoney(income.waiting, income.currency),
              })}
            />
          )}
          {isNewBank && income.failedPayout && <Banner message={t('income.settings.willResend')} />}
        </>
      )}
    </Screen>
  );
}
