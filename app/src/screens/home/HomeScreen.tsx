import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wallClock } from '@wealth/domain/days';
import { formatDay } from '@wealth/domain/format';
import { EmptyState, IconButton, Screen, Section, Sheet } from '../../components/ui';
import { useTimeZone } from '../../context/user';
import { useRead } from '../../hooks/useRead';
import { useServerNow } from '../../hooks/useServerNow';
import { useAppNavigation } from '../../navigation/actions';
import { RecentActivity } from '../activity/RecentActivity';
import { KycBanner } from '../identity/KycBanner';
import { NewAccountChoices } from './NewAccountChoices';
import { Overview } from './Overview';
import { ProductCard } from './ProductCard';

function partOfDay(time: string) {
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { day, time } = wallClock(useServerNow(), useTimeZone());
  const read = useRead('getHome', {});
  const [isAdding, setAdding] = useState(false);

  return (
    <Screen
      title={t(`home.greeting.${partOfDay(time)}`)}
      subtitle={formatDay(day, 'weekday')}
      headerRight={
        <IconButton
          icon="receipt-outline"
          label={t('activity.title')}
          onPress={() => navigation.navigate('Activity')}
        />
      }
      read={read}
    >
      {(home) => (
        <>
          <KycBanner />
          {home.products.length === 0 ? (
            <EmptyState
              icon="flag-outline"
              title={t('home.empty.title')}
              message={t('home.empty.message')}
            >
              <NewAccountChoices />
            </EmptyState>
          ) : (
            <>
              <Overview home={home} />
              <Section
                title={t('home.accounts')}
                action={{ label: t('home.add'), onPress: () => setAdding(true) }}
              >
                {home.products.map((product) => (
                  <ProductCard key={product.id} product={product} />
                ))}
              </Section>
              <RecentActivity />
            </>
          )}
          <Sheet title={t('home.addTitle')} isOpen={isAdding} onClose={() => setAdding(false)}>
            <NewAccountChoices onChoose={() => setAdding(false)} />
          </Sheet>
        </>
      )}
    </Screen>
  );
}
