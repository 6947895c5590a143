import { useTranslation } from 'react-i18next';
import { findFund } from '@wealth/domain/catalog/funds';
import { formatPercent } from '@wealth/domain/format';
import { fundFacts } from '@wealth/domain/portfolio/targets';
import { Card, DetailRow, Sheet, Text } from '../../components/ui';

export function FundSheet({
  symbol,
  isOpen,
  onClose,
}: {
  symbol: string;
  isOpen: boolean;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { name, expenseRatioPct, yieldPct } = fundFacts(symbol);
  const facts = findFund(symbol)?.factSheet;
  return (
    <Sheet title={name} isOpen={isOpen} onClose={onClose}>
      {facts && <Text tone="subtle">{facts.summary}</Text>}
      <Card>
        {facts && <DetailRow label={t('goals.fund.issuer')} value={facts.issuer} />}
        {facts && <DetailRow label={t('goals.fund.holds')} value={facts.holds} />}
        {facts && (
          <DetailRow
            label={t('goals.fund.risk')}
            value={t('goals.fund.riskOf', { risk: facts.risk })}
          />
        )}
        <DetailRow label={t('goals.fund.cost')} value={formatPercent(expenseRatioPct)} />
        <DetailRow label={t('goals.fund.yield')} value={formatPercent(yieldPct)} />
      </Card>
    </Sheet>
  );
}
