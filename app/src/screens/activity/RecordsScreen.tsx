import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { formatDay } from '@wealth/domain/format';
import { Button, Icon, ListCard, ListRow, Screen, Section, Text } from '../../components/ui';
import { useDownload } from '../../hooks/useDownload';
import { useRead } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/types';

const MONTHS_AT_FIRST = 6;

function DownloadMark({ isBusy }: { isBusy: boolean }) {
  return isBusy ? (
    <ActivityIndicator aria-hidden />
  ) : (
    <Icon name="download-outline" tone="action" />
  );
}

function StatementRow({ month, isComplete }: { month: string; isComplete: boolean }) {
  const { t } = useTranslation();
  const { download, isDownloading } = useDownload('getMonthlyStatement');
  return (
    <ListRow
      icon="document-text-outline"
      title={formatDay(`${month}-01`, 'longMonth')}
      subtitle={isComplete ? undefined : t('activity.records.soFar')}
      trailing={<DownloadMark isBusy={isDownloading} />}
      onPress={() => download({ month })}
    />
  );
}

export function RecordsScreen({ navigation }: ScreenProps<'Records'>) {
  const { t } = useTranslation();
  const months = useRead('listMonthlyStatements', {});
  const csv = useDownload('exportActivity');
  const [shown, setShown] = useState(MONTHS_AT_FIRST);

  return (
    <Screen title={t('activity.records.title')} read={months}>
      {({ items }) => (
        <>
          <Section
            title={t('activity.records.statements')}
            caption={t('activity.records.statementsHint')}
          >
            {items.length === 0 ? (
              <Text tone="subtle">{t('activity.records.none')}</Text>
            ) : (
              <ListCard>
                {items.slice(0, shown).map((item) => (
                  <StatementRow key={item.month} {...item} />
                ))}
              </ListCard>
            )}
            {items.length > shown && (
              <Button
                variant="quiet"
                label={t('activity.records.earlier')}
                onPress={() => setShown(shown + 12)}
              />
            )}
          </Section>
          <Section title={t('activity.records.more')}>
            <ListCard>
              <ListRow
                icon="grid-outline"
                title={t('activity.records.export')}
                subtitle={t('activity.records.exportHint')}
                trailing={<DownloadMark isBusy={csv.isDownloading} />}
                onPress={() => csv.download({})}
              />
              <ListRow
                icon="cash-outline"
                title={t('income.statement.row')}
                subtitle={t('income.statement.rowHint')}
                onPress={() => navigation.navigate('IncomeStatement')}
              />
            </ListCard>
          </Section>
        </>
      )}
    </Screen>
  );
}
