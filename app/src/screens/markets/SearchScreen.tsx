import { MARKET_CODES, type Market } from '@wealth/domain/market/markets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { EmptyState, IconButton, Loaded, Screen, Segmented, TextField } from '../../components/ui';
import { SPACE } from '../../constants/theme';
import { useRead } from '../../hooks/useRead';
import { Discovery } from './Discovery';
import { QuoteList } from './QuoteRow';

const TYPING_PAUSE_MS = 200;

export function SearchScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [settled] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const query = typed.trim() && settled;
  const clearButton = (
    <View style={{ marginRight: -SPACE.md }}>
      <IconButton
        icon="close-circle"
        tone="subtle"
        label={t('markets.search.clear')}
        onPress={() => setTyped('')}
      />
    </View>
  );
  return (
    <Screen
      title={t('markets.search.title')}
      step={query ? 'results' : 'discovery'}
      pinned={
        <TextField
          hideLabel
          icon="search"
          label={t('markets.search.label')}
          placeholder={t('markets.search.placeholder')}
          value={typed}
          onChange={setTyped}
          maxLength={80}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          trailing={typed ? clearButton : undefined}
        />
      }
    >
      {query ? <Results query={query} /> : <Discovery />}
    </Screen>
  );
}

function Results({ query }: { query: string }) {
  const { t } = useTranslation();
  const [market, setMarket] = useState<Market | 'all'>('all');
  const results = useRead(
    'searchInstruments',
    { q: query, market: market === 'all' ? undefined : market },
    { keepPrevious: true, persist: false },
  );
  return (
    <>
      <Segmented
        label={t('markets.search.filter')}
        value={market}
        onChange={setMarket}
        options={[
          { value: 'all', label: t('markets.search.all') },
          ...MARKET_CODES.map((value) => ({ value, label: t(`markets.market.${value}`) })),
        ]}
      />
      <Loaded read={results} skeleton={[72, 72, 72]}>
        {({ items }) =>
          items.length > 0 ? (
            <QuoteList instruments={items} />
          ) : (
            <EmptyState
              icon="search-outline"
              tone="subtle"
              title={t('markets.search.nothing', { query })}
              message={t(
                `markets.search.${market === 'all' ? 'nothingHint' : 'nothingHintFiltered'}`,
              )}
            />
          )
        }
      </Loaded>
    </>
  );
}
