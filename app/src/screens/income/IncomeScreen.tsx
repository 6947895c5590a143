import { useTranslation } from 'react-i18next';
import type { Income } from '@wealth/domain/api/income';
import {
  Card,
  ListCard,
  ListRow,
  Loaded,
  Screen,
  Section,
  SummaryCard,
  Text,
  type Action,
} from '../../components/ui';
import { useMoneyGuard } from '../../hooks/useMoneyGuard';
import { useRead } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { calendarTotals, headlineOf } from './headline';
import { IncomeCalendar } from './IncomeCalendar';
import { IncomeEstimate } from './IncomeEstimate';
import { CertaintyChip, FailedPayoutBanner, IncomeFacts } from './IncomeFacts';
import { PayoutRow } from './PayoutRow';

const RECENT_PAYOUTS = 3;

export function IncomeScreen({ route, navigation }: ScreenProps<'Income'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const guard = useMoneyGuard();
  const read = useRead('getIncome', { id });
  const actions: Action[] = [
    {
      label: t('income.summary.deposit'),
      icon: 'add',
      onPress: guard(() => navigation.navigate('Deposit', { accountId: id })),
    },
    {
      label: t('income.summary.change'),
      icon: 'options-outline',
      onPress: () => navigation.navigate('IncomeSettings', { id }),
    },
  ];

  return (
    <Screen title={t('income.title')} subtitle={read.data?.name} read={read}>
      {(income) => {
        const { certainty, ...headline } = headlineOf(income, t);
        const isOpen = income.status === 'draft' || income.status === 'active';
        return (
          <>
            <FailedPayoutBanner income={income} />
            <SummaryCard
              {...headline}
              change={certainty && <CertaintyChip certainty={certainty} />}
              actions={isOpen ? actions : []}
            />
            <Card>
              <IncomeFacts income={income} />
            </Card>
            {calendarTotals(income).total.gt(0) && <IncomeCalendar income={income} />}
            <RecentPayouts income={income} />
            {isOpen && (
              <Section title={t('income.estimate.title')}>
                <IncomeEstimate currency={income.currency} />
              </Section>
            )}
            <ListCard>
              <ListRow
                icon="document-text-outline"
                title={t('income.statement.row')}
                subtitle={t('income.statement.rowHint')}
                onPress={() => navigation.navigate('IncomeStatement')}
              />
            </ListCard>
          </>
        );
      }}
    </Screen>
  );
}

function RecentPayouts({ income: { portfolioId: id, payoutMode } }: { income: Income }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const payouts = useRead('listPayouts', { id, limit: RECENT_PAYOUTS });
  if (payoutMode === 'reinvest' && !payouts.data?.items.length) return null;
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Payouts', { id }),
  };
  return (
    <Section
      title={t('income.payouts.title')}
      action={payouts.data?.nextCursor ? seeAll : undefined}
    >
      <Loaded read={payouts} skeleton={[72]}>
        {({ items }) =>
          items.length > 0 ? (
            <ListCard>
              {items.map((payout) => (
                <PayoutRow key={payout.id} payout={payout} />
              ))}
            </ListCard>
          ) : (
            <Card>
              <Text tone="subtle">{t('income.payouts.emptyHint')}</Text>
            </Card>
          )
        }
      </Loaded>
    </Section>
  );
}
