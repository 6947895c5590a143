import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Range } from '@wealth/domain/api/tracking';
import { Card, ChangeChip, Loaded, Row, Section, Text } from '../../components/ui';
import { useRead } from '../../hooks/useRead';
import { ReturnDetails } from './ReturnDetails';
import { CHART_POINTS, RangePicker, ValueChart } from './ValueChart';

/** One portfolio's chart, returns and breakdown, over the range that the user picks. */
export function PerformanceCard({ portfolioId }: { portfolioId: string }) {
  const { t } = useTranslation();
  const [range, setRange] = useState<Range>('All');
  const input = { id: portfolioId, range, maxPoints: CHART_POINTS };
  const read = useRead('getPortfolioPerformance', input, { keepPrevious: true });

  return (
    <Section title={t('home.performance.title')}>
      <Loaded read={read} skeleton={[300, 200]}>
        {(performance) => {
          const { returnAmount, returnPct, currency, points } = performance;
          const period = t(`home.performance.over.${performance.range}`);
          return (
            <>
              <Card>
                {points.length > 0 && (
                  <Row spread wrap>
                    <Text variant="label" tone="subtle">
                      {period}
                    </Text>
                    <ChangeChip amount={returnAmount} currency={currency} percent={returnPct} />
                  </Row>
                )}
                <ValueChart performance={performance} />
                {points.length > 0 && <RangePicker range={range} onChange={setRange} />}
              </Card>
              <ReturnDetails performance={performance} period={period} />
            </>
          );
        }}
      </Loaded>
    </Section>
  );
}
