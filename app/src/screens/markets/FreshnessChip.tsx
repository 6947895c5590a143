import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/ui';
import { useFreshness } from '../../hooks/useLiveQuote';

/** "Delayed", once a quote is over a minute old. */
export function FreshnessChip({ asOf }: { asOf: string | null | undefined }) {
  const { t } = useTranslation();
  if (useFreshness(asOf) === 'live' || !asOf) return null;
  return <Chip tone="caution" icon="time-outline" label={t('markets.quote.delayed')} />;
}
