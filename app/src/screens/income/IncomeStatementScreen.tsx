import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, formatMoney } from '@wealth/domain/format';
import {
  Button,
  Card,
  ChoiceChips,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useDownload } from '../../hooks/useDownload';
import { useRead } from '../../hooks/useRead';
import { GrossToNet } from './DividendRow';

export function IncomeStatementScreen() {
  const { t } = useTranslation();
  const [year, setYear] = useState<number>();
  const read = useRead('getIncomeStatement', { year }, { keepPrevious: true });
  const { download, isDownloading } = useDownload('downloadIncomeStatement');

  return (
    <Screen
      title={t('income.statement.title')}
      read={read}
      footer={
        <Button
          icon="download-outline"
          label={t('income.statement.download')}
          busy={isDownloading}
          onPress={() => download({ year })}
        />
      }
    >
      {(statement) => (
        <>
          <ChoiceChips
            label={t('income.statement.year')}
            hint={t('income.statement.period', {
              from: formatDay(statement.from),
              to: formatDay(statement.to),
            })}
            value={year ?? statement.year}
            onChange={setYear}
            options={statement.years.map((each) => ({ value: each.year, label: each.label }))}
          />
          {statement.totals.length === 0 && (
            <EmptyState
              icon="document-text-outline"
              title={t('income.statement.empty')}
              message={t('income.statement.emptyHint')}
            />
          )}
          {statement.totals.map((total) => (
            <Card key={total.currency}>
              <Text variant="label" tone="subtle">
                {t('income.statement.totalIn', { currency: total.currency })}
              </Text>
              <GrossToNet {...total} />
            </Card>
          ))}
          {statement.accounts.map(({ accountId, name, currency, funds }) => (
            <Section key={accountId + currency} title={name}>
              <ListCard>
                {funds.map((fund) => (
                  <ListRow
                    key={fund.fundSymbol}
                    title={fund.name}
                    subtitle={t('income.statement.fundLine', {
                      gross: formatMoney(fund.gross, currency),
                      tax: formatMoney(fund.tax, currency),
                    })}
                    value={formatMoney(fund.net, currency)}
                  />
                ))}
              </ListCard>
            </Section>
          ))}
          <Text variant="caption" tone="subtle">
            {t('income.statement.note')}
          </Text>
        </>
      )}
    </Screen>
  );
}
