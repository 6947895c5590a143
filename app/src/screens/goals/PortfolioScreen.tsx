import { useTranslation } from 'react-i18next';
import type { PortfolioDetail } from '@wealth/domain/api/portfolios';
import { formatMoney } from '@wealth/domain/format';
import {
  Banner,
  ChangeChip,
  Chip,
  ListCard,
  Screen,
  Section,
  SummaryCard,
  type Action,
} from '../../components/ui';
import { useMoneyGuard } from '../../hooks/useMoneyGuard';
import { useRead } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { RecentActivity } from '../activity/RecentActivity';
import { TransactionRow } from '../activity/TransactionRow';
import { PerformanceCard } from '../home/PerformanceCard';
import { DividendRow } from '../income/DividendRow';
import { IncomeCard } from '../income/IncomeCard';
import { GoalPlan } from './GoalPlan';
import { GoalProgress } from './GoalProgress';
import { Holdings } from './Holdings';
import { ManageGoal } from './ManageGoal';

const isOpen = ({ status }: PortfolioDetail) => status === 'draft' || status === 'active';

function Summary({ portfolio }: { portfolio: PortfolioDetail }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const guard = useMoneyGuard();
  const { id: accountId, goal, status, value, invested, currency } = portfolio;
  const actions: Action[] = [
    {
      label: t('goals.detail.deposit'),
      icon: 'add',
      onPress: guard(() => navigate('Deposit', { accountId })),
    },
    {
      label: t('goals.detail.withdraw'),
      icon: 'arrow-up',
      disabled: status === 'draft',
      onPress: guard(() => navigate('Withdraw', { accountId })),
    },
    {
      label: t('goals.detail.recurring'),
      icon: 'repeat',
      onPress: guard(() => navigate('RecurringDeposits', { accountId })),
    },
  ];
  return (
    <SummaryCard
      caption={t('goals.detail.value')}
      figure={value === null ? t('goals.unavailable') : formatMoney(value, currency)}
      change={
        status === 'active' ? (
          <ChangeChip
            amount={portfolio.returnAmount}
            currency={currency}
            percent={portfolio.returnPct}
          />
        ) : (
          <Chip label={t(`goals.status.${status}`)} />
        )
      }
      note={
        status === 'active' && invested
          ? t('goals.detail.invested', { amount: formatMoney(invested, currency) })
          : undefined
      }
      actions={isOpen(portfolio) ? actions : undefined}
    >
      {isOpen(portfolio) && value !== null && (
        <GoalProgress goal={goal} value={value} currency={currency} />
      )}
    </SummaryCard>
  );
}

function Details({ portfolio }: { portfolio: PortfolioDetail }) {
  const { t } = useTranslation();
  const { id, type, status, currency, pendingTransactions, dividends } = portfolio;
  const isFunded = status !== 'draft';
  return (
    <>
      <Summary portfolio={portfolio} />
      {!isFunded && pendingTransactions.length === 0 && (
        <Banner message={t('goals.detail.draft')} />
      )}
      {pendingTransactions.length > 0 && (
        <Section title={t('goals.detail.pending')}>
          <ListCard>
            {pendingTransactions.map((each) => (
              <TransactionRow key={each.id} transaction={each} />
            ))}
          </ListCard>
        </Section>
      )}
      {type === 'income' && <IncomeCard portfolioId={id} />}
      {isOpen(portfolio) && <GoalPlan portfolio={portfolio} />}
      {isFunded && <PerformanceCard portfolioId={id} />}
      {status !== 'closed' && <Holdings portfolio={portfolio} />}
      {dividends.length > 0 && (
        <Section
          title={t('goals.detail.dividends')}
          caption={t('goals.detail.dividendsTotal', {
            amount: formatMoney(portfolio.dividendsTotal, currency),
          })}
        >
          <ListCard>
            {dividends.map((each) => (
              <DividendRow key={each.id} dividend={each} />
            ))}
          </ListCard>
        </Section>
      )}
      {isFunded && <RecentActivity accountId={id} />}
      <ManageGoal portfolio={portfolio} />
    </>
  );
}

export function PortfolioScreen({ route }: ScreenProps<'Portfolio'>) {
  const { t } = useTranslation();
  const read = useRead('getPortfolio', route.params);
  return (
    <Screen
      title={read.data?.goal.name ?? t('goals.title')}
      subtitle={read.data && t(`goals.types.${read.data.type}.name`)}
      read={read}
    >
      {(portfolio) => <Details portfolio={portfolio} />}
    </Screen>
  );
}
