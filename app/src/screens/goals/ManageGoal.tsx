import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortfolioDetail } from '@wealth/domain/api/portfolios';
import { bankAccountLabel } from '@wealth/domain/funding/bankAccount';
import { dec } from '@wealth/domain/money';
import { hasEditableAllocation } from '@wealth/domain/portfolio/weights';
import {
  Button,
  ChoiceList,
  ConfirmSheet,
  ListCard,
  ListRow,
  Section,
  Sheet,
  Text,
} from '../../components/ui';
import { useMoneyGuard } from '../../hooks/useMoneyGuard';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { openTab, useAppNavigation } from '../../navigation/actions';

function CloseSheet({ id, isOpen, onClose }: { id: string; isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const closing = useWrite('closePortfolio');
  const banks = useRead('listBankAccounts', {}).data?.items.filter((bank) => bank.verified) ?? [];
  const [chosenId, choose] = useState<string>();
  const bankAccountId = chosenId ?? banks[0]?.id;
  const [title, message] = [t('goals.detail.close'), t('goals.detail.closeMessage')];

  function proceed() {
    onClose();
    if (bankAccountId) void closing.send({ id, bankAccountId }, { confirm: { title, message } });
    else navigation.navigate('BankAccounts');
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <Text tone="subtle">{bankAccountId ? message : t('goals.detail.needsBank')}</Text>
      {bankAccountId && (
        <ChoiceList
          label={t('goals.detail.closeTo')}
          options={banks.map((bank) => ({ value: bank.id, label: bankAccountLabel(bank) }))}
          value={bankAccountId}
          onChange={choose}
        />
      )}
      <Button
        variant={bankAccountId ? 'danger' : 'primary'}
        label={t(bankAccountId ? 'goals.detail.sellAll' : 'goals.detail.bankAccounts')}
        onPress={proceed}
      />
    </Sheet>
  );
}

export function ManageGoal({ portfolio }: { portfolio: PortfolioDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const guard = useMoneyGuard();
  const deletion = useWrite('deleteGoal');
  const [sheet, setSheet] = useState<'close' | 'delete'>();
  const { id, goalId, type, status, value, withdrawing, incomeWaiting } = portfolio;
  const isOpen = status === 'draft' || status === 'active';
  const hasIncome = dec(incomeWaiting).gt(0);
  const isEmpty = value !== null && dec(value).eq(0) && !hasIncome;
  const canClose =
    !isEmpty && (status === 'active' || hasIncome || value === null || dec(value).gt(withdrawing));
  const dismiss = () => setSheet(undefined);

  async function remove() {
    const deleted = await deletion.send({ id: goalId });
    dismiss();
    if (deleted) openTab('Goals');
  }

  if (!isOpen && !canClose && !isEmpty) return null;
  return (
    <Section title={t('goals.detail.manage')}>
      <ListCard>
        {isOpen && (
          <ListRow
            icon="create-outline"
            title={t('goals.form.editTitle')}
            onPress={() => navigation.navigate('EditGoal', { id })}
          />
        )}
        {isOpen && hasEditableAllocation(type) && (
          <ListRow
            icon="options-outline"
            title={t('goals.mix.editTitle')}
            onPress={() => navigation.navigate('EditAllocation', { id })}
          />
        )}
        {status === 'active' && (
          <ListRow
            icon="swap-horizontal"
            title={t('goals.detail.move')}
            onPress={guard(() => navigation.navigate('MoveMoney', { fromId: id }))}
          />
        )}
        {canClose && (
          <ListRow
            icon="exit-outline"
            iconTone="loss"
            title={t('goals.detail.close')}
            onPress={guard(() => setSheet('close'))}
          />
        )}
        {isEmpty && (
          <ListRow
            icon="trash-outline"
            iconTone="loss"
            title={t('goals.detail.delete')}
            onPress={() => setSheet('delete')}
          />
        )}
      </ListCard>
      <CloseSheet id={id} isOpen={sheet === 'close'} onClose={dismiss} />
      <ConfirmSheet
        destructive
        isOpen={sheet === 'delete'}
        onClose={dismiss}
        busy={deletion.isSending}
        title={t('goals.detail.delete')}
        message={t('goals.detail.deleteMessage')}
        confirmLabel={t('goals.detail.deleteConfirm')}
        onConfirm={remove}
      />
    </Section>
  );
}
