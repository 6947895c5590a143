import type { InstrumentDetail } from '@wealth/domain/api/market';
import { useTranslation } from 'react-i18next';
import { Banner, Button, IconButton, Row, Screen } from '../../components/ui';
import { useFreshness, useLiveQuote } from '../../hooks/useLiveQuote';
import { useMoneyGuard } from '../../hooks/useMoneyGuard';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../services/toast';
import { useConnection } from '../../store/connection';
import { PositionCard } from '../brokerage/PositionCard';
import { About, KeyFigures } from './InstrumentFacts';
import { PriceCard } from './PriceCard';

/** Often enough to notice an opening, a close or a halt. */
const REFRESH_MS = 20_000;

export function InstrumentScreen({ route }: ScreenProps<'Instrument'>) {
  const symbol = route.params.symbol.toUpperCase();
  const read = useRead('getInstrument', { symbol }, { pollMs: REFRESH_MS });
  return (
    <Screen
      title={symbol}
      subtitle={read.data?.name}
      read={read}
      headerRight={read.data && <WatchButton instrument={read.data} />}
      footer={(instrument) => <TradeButtons instrument={instrument} />}
    >
      {(instrument) => (
        <>
          <PriceCard instrument={instrument} />
          <PositionCard symbol={symbol} />
          <KeyFigures instrument={instrument} />
          <About instrument={instrument} />
        </>
      )}
    </Screen>
  );
}

function WatchButton({ instrument: { symbol, watched } }: { instrument: InstrumentDetail }) {
  const { t } = useTranslation();
  const write = useWrite(watched ? 'unwatchInstrument' : 'watchInstrument');
  async function toggle(): Promise<void> {
    if (!(await write.send({ symbol }))) return;
    showToast(t(`markets.watchlist.${watched ? 'removed' : 'added'}`, { symbol }));
  }
  return (
    <IconButton
      icon={watched ? 'star' : 'star-outline'}
      tone={watched ? 'action' : 'plain'}
      label={t(`markets.watchlist.${watched ? 'remove' : 'add'}`)}
      onPress={toggle}
    />
  );
}

function TradeButtons({ instrument }: { instrument: InstrumentDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const guard = useMoneyGuard();
  const { symbol, haltReason } = instrument;
  const quote = useLiveQuote(symbol, instrument.quote);
  // Offline, the quote is old for a reason that the guard's toast explains.
  const isOnline = useConnection((connection) => connection.isOnline);
  const isStale = useFreshness(quote?.asOf) === 'stale' && isOnline;
  const button = (side: 'buy' | 'sell') => ({
    label: t(`markets.instrument.${side}`),
    disabled: isStale || haltReason !== null,
    onPress: guard(() => navigation.navigate('Ticket', { symbol, side })),
  });
  return (
    <>
      {haltReason !== null && (
        <Banner tone="loss" title={t('markets.instrument.halted')} message={haltReason} />
      )}
      {haltReason === null && isStale && (
        <Banner
          tone="caution"
          message={t(`markets.instrument.${quote ? 'staleHint' : 'noQuoteHint'}`)}
        />
      )}
      <Row gap="md">
        <Button grow variant="secondary" {...button('sell')} />
        <Button grow {...button('buy')} />
      </Row>
    </>
  );
}
