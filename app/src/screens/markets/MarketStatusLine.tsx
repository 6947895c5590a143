import type { MarketHours } from '@wealth/domain/api/market';
import { wallClock } from '@wealth/domain/days';
import { formatInstant } from '@wealth/domain/format';
import { closeInstant, marketDay } from '@wealth/domain/market/calendar';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text } from '../../components/ui';
import { SPACE } from '../../constants/theme';
import { useTimeZone } from '../../context/user';
import { useToday } from '../../hooks/useServerNow';

const TONES = {
  open: 'gain',
  pre_market: 'caution',
  lunch_break: 'caution',
  closed: 'subtle',
} as const;

/** What the market does next, on the user's own clock. */
function useNextChange({ market, state, opensAt, closesAt }: MarketHours): string {
  const { t } = useTranslation();
  const [timeZone, today] = [useTimeZone(), useToday()];
  const at = state === 'open' ? closesAt : opensAt;
  const clock = wallClock(at, timeZone);
  const time = clock.day === today ? clock.time : formatInstant(at, timeZone, 'weekday');
  if (state !== 'open') return t('markets.status.opens', { time });
  const isLastSession = closeInstant(market, marketDay(market, at)) <= new Date(at);
  return t(isLastSession ? 'markets.status.closes' : 'markets.status.breaks', { time });
}

export function MarketStatusLine({ hours }: { hours: MarketHours }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Icon name="ellipse" size={8} tone={TONES[hours.state]} />
      <Text variant="label">{t(`markets.status.${hours.state}`)}</Text>
      <Text variant="caption" tone="subtle">
        {useNextChange(hours)}
      </Text>
    </Row>
  );
}

/** For showing both markets side by side. */
export function MarketStatusTile({ hours }: { hours: MarketHours }) {
  const { t } = useTranslation();
  const market = t(`markets.market.${hours.market}`);
  return (
    <Stack grow gap="none">
      <Row>
        <Icon name="ellipse" size={8} tone={TONES[hours.state]} />
        <Text variant="label">{t(`markets.status.named.${hours.state}`, { market })}</Text>
      </Row>
      <Text variant="caption" tone="subtle" style={{ marginLeft: SPACE.lg }}>
        {useNextChange(hours)}
      </Text>
    </Stack>
  );
}
