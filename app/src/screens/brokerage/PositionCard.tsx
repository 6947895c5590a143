import type { Position } from '@wealth/domain/api/brokerage';
import { formatNumber, formatPrice } from '@wealth/domain/format';
import { dec } from '@wealth/domain/money';
import { useTranslation } from 'react-i18next';
import { Card, changeTone, DetailRow, ListCard, ListRow, Section } from '../../components/ui';
import { useMoneyGuard } from '../../hooks/useMoneyGuard';
import { useRead } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/actions';
import { OrderRow } from './OrderRow';
import { useLiveGains } from './PositionList';
import { figureText } from './wording';

/** All that the user has in one instrument: the position, open orders, and the way to auto-invest. */
export function PositionCard({ symbol }: { symbol: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const guard = useMoneyGuard();
  const positions = useRead('listPositions', { include: 'sold' }, { pollMs: 15_000 });
  const position = positions.data?.items.find((each) => each.symbol === symbol);
  const working = useRead('listOrders', { status: 'working', symbol }).data?.items ?? [];
  return (
    <>
      {position && (
        <Section title={t('brokerage.position.yours')}>
          <Figures position={position} />
        </Section>
      )}
      <ListCard>
        {working.map((order) => (
          <OrderRow key={order.id} order={order} />
        ))}
        <ListRow
          icon="repeat"
          title={t('brokerage.plans.title')}
          subtitle={t('brokerage.plans.hint')}
          onPress={guard(() => navigation.navigate('NewAutoInvest', { symbol }))}
        />
      </ListCard>
    </>
  );
}

function Figures({ position }: { position: Position }) {
  const { t } = useTranslation();
  const { qty, availableQty, avgCost, currency, display } = position;
  const live = useLiveGains(position);
  const gain = (figure: 'unrealisedGain' | 'realisedGain') => ({
    value: figureText(live[figure], currency, true),
    tone: changeTone(live[figure]),
    hint:
      display.currency === currency || display[figure] === null
        ? undefined
        : t('brokerage.position.converted', {
            amount: figureText(display[figure], display.currency, true),
          }),
  });
  return (
    <Card>
      <DetailRow
        label={t('brokerage.position.shares')}
        value={formatNumber(qty)}
        hint={
          qty === availableQty
            ? undefined
            : t('brokerage.position.available', { qty: formatNumber(availableQty) })
        }
      />
      {dec(qty).gt(0) && (
        <>
          <DetailRow
            label={t('brokerage.position.value')}
            value={figureText(live.value, currency)}
          />
          <DetailRow
            label={t('brokerage.position.avgCost')}
            hint={t('brokerage.position.avgCostHint')}
            value={formatPrice(avgCost, currency)}
          />
          <DetailRow label={t('brokerage.position.unrealised')} {...gain('unrealisedGain')} />
        </>
      )}
      <DetailRow label={t('brokerage.position.realised')} {...gain('realisedGain')} />
    </Card>
  );
}
