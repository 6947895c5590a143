import { useTranslation } from 'react-i18next';
import type { TransferDetails } from '@wealth/domain/api/funding';
import { formatMoney } from '@wealth/domain/format';
import { formatBsb } from '@wealth/domain/funding/bankAccount';
import { Button, Card, CopyRow, QrCode, Section, Stack, Text } from '../../components/ui';
import { useUser } from '../../context/user';
import { shareFile } from '../../services/device/files';

export function TransferInstructions({ details }: { details: TransferDetails }) {
  const { t } = useTranslation();
  const { reference, amount, currency, bankCode, swift, payNow } = details;
  const usesBsb = useUser().region === 'AU';
  const rows = [
    {
      label: t('funding.details.reference'),
      value: reference,
      prominent: true,
      testID: 'deposit-reference',
    },
    { label: t('funding.amount'), value: formatMoney(amount, currency), copyValue: amount },
    { label: t('funding.details.payee'), value: details.payee },
    { label: t('funding.details.bank'), value: details.bankName },
    usesBsb
      ? { label: t('funding.details.bsb'), value: formatBsb(bankCode) }
      : { label: t('funding.details.bankCode'), value: bankCode },
    { label: t('funding.details.accountNumber'), value: details.accountNumber },
    ...(swift ? [{ label: t('funding.details.swift'), value: swift }] : []),
  ];
  const asText = rows.map(({ label, value }) => `${label}: ${value}`).join('\n');

  return (
    <Section title={t('funding.details.title')} caption={t('funding.details.hint')}>
      <Card>
        {rows.map((row) => (
          <CopyRow key={row.label} {...row} />
        ))}
      </Card>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('funding.details.share')}
        onPress={() => shareFile(`transfer-${reference}.txt`, 'text/plain', asText)}
      />
      {payNow && (
        <Card>
          <Stack align="center">
            <Text variant="strong">{t('funding.details.payNow')}</Text>
            <QrCode value={payNow} label={t('funding.details.payNowCode')} />
          </Stack>
        </Card>
      )}
    </Section>
  );
}
