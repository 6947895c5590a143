import { useTranslation } from 'react-i18next';
import { SERIES_COLOURS } from '@wealth/domain/brand';
import { FUNDS } from '@wealth/domain/catalog/funds';
import { formatPercent } from '@wealth/domain/format';
import { apportion } from '@wealth/domain/money';
import {
  CORE_STEP_PCT,
  CUSTOM_LIMITS,
  isCoreAsset,
  totalWeight,
  type AllocationTarget,
} from '@wealth/domain/portfolio/weights';
import { Card, ChoiceList, ShareBar, Slider, Stack, Text } from '../../components/ui';

export function assetColour(index: number): string {
  return SERIES_COLOURS[index % SERIES_COLOURS.length] ?? SERIES_COLOURS[0];
}

export function useAssetName(): (assetKey: string) => string {
  const { t } = useTranslation();
  return (assetKey) => (isCoreAsset(assetKey) ? t(`goals.assets.${assetKey}`) : assetKey);
}

/** Adds or drops a fund, and shares 100% evenly in the slider's steps. */
function toggleFund(allocation: AllocationTarget[], symbol: string): AllocationTarget[] {
  const chosen = allocation.map(({ assetKey }) => assetKey);
  const symbols = chosen.includes(symbol)
    ? chosen.filter((each) => each !== symbol)
    : [...chosen, symbol];
  const steps = apportion(
    100 / CORE_STEP_PCT,
    symbols.map(() => 1),
    0,
  );
  return symbols.map((assetKey, index) => ({
    assetKey,
    weightPct: Number(steps[index]) * CORE_STEP_PCT,
  }));
}

interface WeightsEditorProps {
  type: 'core' | 'custom';
  value: AllocationTarget[];
  onChange(allocation: AllocationTarget[]): void;
}

export function WeightsEditor({ type, value, onChange }: WeightsEditorProps) {
  const { t } = useTranslation();
  const nameOf = useAssetName();
  const { minPct, maxPct, maxFunds } = CUSTOM_LIMITS;
  const chosen = value.map(({ assetKey }) => assetKey);
  const total = totalWeight(value);
  return (
    <Stack gap="lg">
      {type === 'custom' && (
        <ChoiceList
          label={t('goals.mix.funds')}
          options={FUNDS.map(({ symbol, name, expenseRatioPct }) => ({
            value: symbol,
            label: name,
            description: t('goals.mix.fundLine', { symbol, cost: formatPercent(expenseRatioPct) }),
            disabled: chosen.length >= maxFunds && !chosen.includes(symbol),
          }))}
          value={chosen}
          onChange={(symbol) => onChange(toggleFund(value, symbol))}
        />
      )}
      {value.length > 0 && (
        <Card>
          <ShareBar
            parts={value.map(({ weightPct }, index) => ({
              weight: weightPct,
              color: assetColour(index),
            }))}
          />
          {value.map(({ assetKey, weightPct }, index) => (
            <Slider
              key={assetKey}
              label={nameOf(assetKey)}
              value={weightPct}
              valueText={`${weightPct}%`}
              min={type === 'core' ? 0 : minPct}
              max={type === 'core' ? 100 : maxPct}
              step={CORE_STEP_PCT}
              color={assetColour(index)}
              onChange={(moved) =>
                onChange(
                  value.map((each) =>
                    each.assetKey === assetKey ? { assetKey, weightPct: moved } : each,
                  ),
                )
              }
            />
          ))}
          <Text variant="label" align="right" tone={total === 100 ? 'subtle' : 'loss'}>
            {t('goals.mix.total', { total })}
          </Text>
        </Card>
      )}
    </Stack>
  );
}
