import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Home, Range } from '@wealth/domain/api/tracking';
import { daysBetween, type Day } from '@wealth/domain/days';
import { formatDay, formatMoney } from '@wealth/domain/format';
import { regionDay } from '@wealth/domain/regions';
import { Button, Card, ChangeChip, Loaded, Sheet, SummaryCard, Text } from '../../components/ui';
import { useUser } from '../../context/user';
import { useMoneyGuard } from '../../hooks/useMoneyGuard';
import { useRead } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/actions';
import { ReturnDetails } from './ReturnDetails';
import { CHART_POINTS, RangePicker, ValueChart } from './ValueChart';

/** Says which day's prices and rates stand in for today's. */
function CarriedForward({ home }: { home: Home }) {
  const { t } = useTranslation();
  const today = regionDay(home.asOf, useUser().region);
  const noteOn = (name: 'pricesAsOf' | 'ratesAsOf', day: Day | null = home[name]) =>
    day && daysBetween(day, today) > 0 ? t(`home.${name}`, { day: formatDay(day, 'short') }) : [];
  const notes = home.netWorth
    ? [noteOn('pricesAsOf'), noteOn('ratesAsOf')].flat()
    : [t('home.unavailableWhy')];
  return (
    notes.length > 0 && (
      <Text variant="caption" tone="subtle">
        {notes.join(' · ')}
      </Text>
    )
  );
}

/** Net worth, and how it got there. */
export function Overview({ home }: { home: Home }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const guard = useMoneyGuard();
  const [range, setRange] = useState<Range>('All');
  const [isExplaining, setExplaining] = useState(false);
  const read = useRead(
    'getHomePerformance',
    { range, maxPoints: CHART_POINTS },
    { keepPrevious: true },
  );
  const started = read.data?.points.length ? read.data : undefined;
  const period = t(`home.performance.over.${started?.range ?? range}`);

  return (
    <>
      <SummaryCard
        caption={t('home.netWorth')}
        figure={home.netWorth ? formatMoney(home.netWorth, home.currency) : t('home.unavailable')}
        change={
          started && (
            <ChangeChip
              amount={started.returnAmount}
              currency={started.currency}
              percent={started.returnPct}
            />
          )
        }
        note={started && period}
        actions={[
          {
            label: t('home.deposit'),
            icon: 'add',
            onPress: guard(() => navigation.navigate('Deposit')),
          },
          {
            label: t('home.withdraw'),
            icon: 'arrow-up',
            onPress: guard(() => navigation.navigate('Withdraw')),
          },
          {
            label: t('home.move'),
            icon: 'swap-horizontal',
            onPress: guard(() => navigation.navigate('MoveMoney')),
          },
        ]}
      >
        <CarriedForward home={home} />
      </SummaryCard>
      <Loaded read={read} skeleton={[300]}>
        {(performance) => (
          <Card>
            <ValueChart performance={performance} />
            {started && <RangePicker range={range} onChange={setRange} />}
            {started && (
              <Button
                variant="quiet"
                label={t('home.performance.explain')}
                onPress={() => setExplaining(true)}
              />
            )}
          </Card>
        )}
      </Loaded>
      <Sheet
        title={t('home.performance.explain')}
        isOpen={isExplaining}
        onClose={() => setExplaining(false)}
      >
        {started && <ReturnDetails performance={started} period={period} />}
      </Sheet>
    </>
  );
}
