import { useTranslation } from 'react-i18next';
import { ACCOUNT_TYPES, type AccountType } from '@wealth/domain/ledger';
import { REGIONS } from '@wealth/domain/regions';
import { ListCard, ListRow } from '../../components/ui';
import { useUser } from '../../context/user';
import { openTab, useAppNavigation } from '../../navigation/actions';
import { PRODUCT_ICONS } from './ProductCard';

export function NewAccountChoices({ onChoose }: { onChoose?(): void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasBrokerage } = REGIONS[useUser().region];

  function start(type: AccountType): void {
    onChoose?.();
    if (type === 'portfolio') navigation.navigate('CreateGoal');
    else openTab(type === 'cash' ? 'Cash' : 'Brokerage');
  }

  return (
    <ListCard>
      {ACCOUNT_TYPES.filter((type) => hasBrokerage || type !== 'brokerage').map((type) => (
        <ListRow
          key={type}
          icon={PRODUCT_ICONS[type]}
          title={t(`home.products.${type}.name`)}
          subtitle={t(`home.products.${type}.pitch`)}
          onPress={() => start(type)}
        />
      ))}
    </ListCard>
  );
}
