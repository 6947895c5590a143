import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Movement } from '@wealth/domain/api/funding';
import { formatInstant, formatMoney } from '@wealth/domain/format';
import {
  Banner,
  Button,
  Card,
  Chip,
  ConfirmSheet,
  DetailRow,
  Screen,
  Section,
  Stack,
  SummaryCard,
} from '../../components/ui';
import { useTimeZone } from '../../context/user';
import { useMoneyGuard } from '../../hooks/useMoneyGuard';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { RateRow } from './formParts';
import { MovementTimeline } from './MovementTimeline';
import { TransferInstructions } from './TransferInstructions';

const POLL_MS = 15_000;

function StatusChip({ status }: Pick<Movement, 'status'>) {
  const { t } = useTranslation();
  if (status === 'invested' || status === 'paid' || status === 'posted') {
    return <Chip tone="gain" label={t(`funding.transaction.statuses.${status}`)} />;
  }
  const tone = status === 'failed' ? 'loss' : status === 'cancelled' ? 'subtle' : 'action';
  return <Chip tone={tone} label={t(`activity.statuses.${status}`)} />;
}

function CancelButton({ id, kind }: { id: string; kind: 'deposit' | 'withdrawal' }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const write = useWrite(kind === 'deposit' ? 'cancelDeposit' : 'cancelWithdrawal');
  const label = t(`funding.transaction.cancel.${kind}`);
  return (
    <>
      <Button variant="danger" label={label} onPress={() => setAsking(true)} />
      <ConfirmSheet
        destructive
        isOpen={isAsking}
        onClose={() => setAsking(false)}
        busy={write.isSending}
        title={`${label}?`}
        message={t(`funding.transaction.cancelHint.${kind}`)}
        confirmLabel={label}
        cancelLabel={t('funding.transaction.keep')}
        onConfirm={() => write.send({ id }).then(() => setAsking(false))}
      />
    </>
  );
}

function Facts({ movement }: { movement: Movement }) {
  const { t } = useTranslation();
  const { kind, counterpartName, announcedAmount, conversion, currency } = movement;
  return (
    <Card>
      <DetailRow label={t('funding.transaction.account')} value={movement.accountName} />
      {counterpartName && (
        <DetailRow
          label={t(kind === 'deposit' ? 'funding.from' : 'funding.to')}
          value={counterpartName}
        />
      )}
      {announcedAmount && (
        <DetailRow
          label={t('funding.transaction.announced')}
          value={formatMoney(announcedAmount, currency)}
          hint={t('funding.transaction.announcedHint')}
        />
      )}
      {conversion && (
        <DetailRow
          label={t('funding.transaction.converted')}
          value={`${formatMoney(conversion.fromAmount, conversion.fromCurrency)} → ${formatMoney(conversion.toAmount, conversion.toCurrency)}`}
        />
      )}
      {conversion && <RateRow conversion={conversion} />}
      <DetailRow
        label={t('funding.transaction.date')}
        value={formatInstant(movement.createdAt, useTimeZone())}
      />
      {!movement.transferDetails && (
        <DetailRow label={t('funding.details.reference')} value={movement.reference} />
      )}
    </Card>
  );
}

export function TransactionScreen({ route, navigation }: ScreenProps<'Transaction'>) {
  const { t } = useTranslation();
  const guard = useMoneyGuard();
  const read = useRead('getMovement', { id: route.params.id }, { pollMs: POLL_MS });
  const failed = read.data?.canSendAgain ? read.data : undefined;

  return (
    <Screen
      title={read.data ? t(`activity.kinds.${read.data.kind}`) : t('funding.transaction.title')}
      read={read}
      footer={
        failed && (
          <Button
            label={t('funding.transaction.sendAgain')}
            onPress={guard(() =>
              navigation.replace('Withdraw', {
                accountId: failed.targetId,
                amount: failed.amount,
                currency: failed.currency,
              }),
            )}
          />
        )
      }
    >
      {(movement) => (
        <Stack gap="lg">
          <SummaryCard
            caption={movement.description ?? movement.accountName}
            figure={formatMoney(movement.amount, movement.currency)}
            change={<StatusChip status={movement.status} />}
            note={movement.isSelling ? t('funding.sellsFirst') : undefined}
          />
          {movement.reason && (
            <Banner
              tone="caution"
              title={
                movement.kind === 'deposit'
                  ? undefined
                  : t('funding.transaction.moneyIsSafe', { account: movement.accountName })
              }
              message={movement.reason}
            />
          )}
          {movement.transferDetails && <TransferInstructions details={movement.transferDetails} />}
          {movement.route !== 'none' && (
            <Section title={t('funding.transaction.progress')}>
              <Card>
                <MovementTimeline movement={movement} />
              </Card>
            </Section>
          )}
          <Section title={t('funding.transaction.details')}>
            <Facts movement={movement} />
          </Section>
          {movement.canCancel && (
            <CancelButton
              id={movement.id}
              kind={movement.kind === 'deposit' ? 'deposit' : 'withdrawal'}
            />
          )}
        </Stack>
      )}
    </Screen>
  );
}
