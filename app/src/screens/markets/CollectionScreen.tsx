import { useTranslation } from 'react-i18next';
import { Screen, Text } from '../../components/ui';
import { useRead } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/types';
import { QuoteList } from './QuoteRow';

export function CollectionScreen({ route }: ScreenProps<'Collection'>) {
  const { t } = useTranslation();
  const collection = useRead('getCollection', { key: route.params.key });
  return (
    <Screen title={collection.data?.name ?? t('markets.collections.title')} read={collection}>
      {({ summary, items }) => (
        <>
          <Text tone="subtle">{summary}</Text>
          <QuoteList instruments={items} />
        </>
      )}
    </Screen>
  );
}
