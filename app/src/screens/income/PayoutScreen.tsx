import { useTranslation } from 'react-i18next';
import { dayIn } from '@wealth/domain/days';
import { formatDay, formatMoney } from '@wealth/domain/format';
import {
  Banner,
  Button,
  Card,
  DetailRow,
  Divider,
  ListCard,
  Screen,
  Section,
  SummaryCard,
} from '../../components/ui';
import { useTimeZone } from '../../context/user';
import { useMoneyGuard } from '../../hooks/useMoneyGuard';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../services/toast';
import { DividendRow, GrossToNet } from './DividendRow';
import { asSentence } from './IncomeFacts';
import { PayoutStatus, PayoutTimeline } from './PayoutProgress';

export function PayoutScreen({ route, navigation }: ScreenProps<'Payout'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const timeZone = useTimeZone();
  const guard = useMoneyGuard();
  const read = useRead('getPayout', { id });
  const resend = useWrite('resendPayout');

  async function sendAgain(): Promise<void> {
    const sent = await resend.send({ id });
    if (!sent) return;
    showToast(t('income.failed.resent'));
    navigation.replace('Payout', { id: sent.id });
  }

  return (
    <Screen
      title={t('income.payout.title')}
      read={read}
      footer={
        read.data?.canResend && (
          <Button
            label={t('income.failed.resend')}
            busy={resend.isSending}
            onPress={guard(sendAgain)}
          />
        )
      }
    >
      {(payout) => (
        <>
          <SummaryCard
            caption={t('income.payout.caption', {
              date: formatDay(dayIn(payout.createdAt, timeZone)),
            })}
            figure={formatMoney(payout.amount, payout.currency)}
            change={<PayoutStatus payout={payout} />}
            note={t('income.summary.to', { bank: payout.bankLabel })}
          />
          {payout.status === 'failed' && (
            <Banner
              tone={payout.canResend ? 'loss' : 'action'}
              message={t(payout.canResend ? 'income.failed.explain' : 'income.failed.resolved', {
                reason: asSentence(payout.reason),
              })}
              action={
                payout.canChangeBank
                  ? {
                      label: t('income.failed.otherBank'),
                      onPress: () => navigation.navigate('IncomeSettings', { id: payout.targetId }),
                    }
                  : undefined
              }
            />
          )}
          <Section title={t('income.payout.progress')}>
            <Card>
              <PayoutTimeline payout={payout} />
            </Card>
          </Section>
          <Section title={t('income.payout.amount')}>
            <Card>
              <GrossToNet {...payout} />
              <Divider />
              <DetailRow label={t('income.payout.reference')} value={payout.reference} />
            </Card>
          </Section>
          <Section title={t('income.payout.funds')} caption={t('income.payout.fundsHint')}>
            <ListCard>
              {payout.dividends.map((dividend) => (
                <DividendRow key={dividend.id} dividend={dividend} />
              ))}
            </ListCard>
          </Section>
        </>
      )}
    </Screen>
  );
}
