import { useTranslation } from 'react-i18next';
import { ListCard, Section } from '../../components/ui';
import { useRead } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/actions';
import { TransactionRow } from './TransactionRow';
import { useAccountNames } from './useAccountNames';

/** The latest few transactions of one account, or of all. Draws nothing until there is one. */
export function RecentActivity({ accountId: targetId }: { accountId?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nameOf = useAccountNames();
  const items = useRead('listTransactions', { targetId, limit: 4 }).data?.items;
  if (!items?.length) return null;

  const seeAll = () => navigation.navigate('Activity', targetId ? { targetId } : undefined);
  return (
    <Section title={t('activity.recent')} action={{ label: t('common.seeAll'), onPress: seeAll }}>
      <ListCard>
        {items.map((item) => (
          <TransactionRow
            key={item.id}
            transaction={item}
            accountName={targetId ? undefined : nameOf(item.targetId)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
