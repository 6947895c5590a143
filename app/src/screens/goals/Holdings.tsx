import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortfolioDetail } from '@wealth/domain/api/portfolios';
import { formatDay, formatMoney, formatNumber, formatPercent } from '@wealth/domain/format';
import { dec } from '@wealth/domain/money';
import { regionDay } from '@wealth/domain/regions';
import { Banner, Card, DetailRow, ListCard, ListRow, Section, ShareBar } from '../../components/ui';
import { useUser } from '../../context/user';
import { FundSheet } from './FundSheet';
import { assetColour, useAssetName } from './WeightsEditor';

const weight = (percentage: string) => formatPercent(percentage, { places: 1 });

export function Holdings({ portfolio }: { portfolio: PortfolioDetail }) {
  const { t } = useTranslation();
  const { region } = useUser();
  const nameOf = useAssetName();
  const [sheet, setSheet] = useState({ symbol: '', isOpen: false });
  const { assets, holdings, currency, lastRebalance, cashAwaitingInvestment } = portfolio;
  const isInvested = holdings.length > 0;
  const money = (amount: string | null) =>
    amount === null ? t('goals.unavailable') : formatMoney(amount, currency);
  return (
    <Section title={t('goals.detail.holdings')}>
      {portfolio.pendingRebalance && <Banner message={t('goals.detail.rebalancePending')} />}
      <Card>
        <ShareBar
          parts={assets.map(({ weightPct, targetPct }, index) => ({
            weight: isInvested ? Number(weightPct) : targetPct,
            color: assetColour(index),
          }))}
        />
        {assets.map(({ assetKey, weightPct, targetPct: target }) => (
          <DetailRow
            key={assetKey}
            label={nameOf(assetKey)}
            value={
              isInvested && weightPct
                ? t('goals.detail.againstTarget', { weight: weight(weightPct), target })
                : t('goals.detail.targetOnly', { target })
            }
          />
        ))}
      </Card>
      {isInvested && (
        <ListCard>
          {holdings.map(({ fundSymbol: symbol, name, units, value, weightPct }) => (
            <ListRow
              key={symbol}
              title={name}
              subtitle={t('goals.detail.units', { symbol, units: formatNumber(units) })}
              value={money(value)}
              detail={weightPct && weight(weightPct)}
              onPress={() => setSheet({ symbol, isOpen: true })}
            />
          ))}
        </ListCard>
      )}
      <Card>
        {dec(cashAwaitingInvestment).gt(0) && (
          <DetailRow label={t('goals.detail.awaiting')} value={money(cashAwaitingInvestment)} />
        )}
        <DetailRow
          label={t('goals.detail.cost')}
          hint={t('goals.detail.costHint', { percent: formatPercent(portfolio.expenseRatioPct) })}
          value={money(portfolio.yearlyFundCost)}
        />
        <DetailRow
          label={t('goals.detail.rebalance')}
          hint={lastRebalance ? t(`goals.detail.reasons.${lastRebalance.reason}`) : undefined}
          value={
            lastRebalance
              ? formatDay(regionDay(lastRebalance.createdAt, region))
              : t('goals.detail.neverRebalanced')
          }
        />
        {lastRebalance?.weights.map(({ assetKey, beforePct, afterPct }) => (
          <DetailRow
            key={assetKey}
            label={nameOf(assetKey)}
            value={t('goals.detail.shift', { before: weight(beforePct), after: weight(afterPct) })}
          />
        ))}
      </Card>
      {sheet.symbol !== '' && (
        <FundSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
      )}
    </Section>
  );
}
