import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { Stack } from '../ui/Layout';
import { AxisLabel, Legend, Plot, Readout, usePlotArea, type ChartProps } from './Plot';
import { valueScale } from './scale';
import { barPath } from './shapes';

export interface Bar {
  /** Short, for the axis. */
  label: string;
  /** For the bar under the finger. */
  title?: string;
  value: number;
  /** Drawn pale, as for an estimate. */
  pale?: boolean;
  /** A pale part on top of `value`. */
  paleValue?: number;
}

interface BarChartProps extends ChartProps {
  bars: readonly Bar[];
  /** What the two looks mean. */
  legend?: { solid: string; pale: string };
  color?: string;
}

const LABEL_WIDTH = 44;

export function BarChart(props: BarChartProps) {
  const { bars, legend, formatValue, height = 160 } = props;
  const { colors } = useTheme();
  const color = props.color ?? colors.gain;
  const [pointed, setPointed] = useState(-1);

  const values = bars.map(({ value, paleValue = 0 }) => value + paleValue);
  const scale = valueScale(values, height, true);
  const { labels, width, onLayout } = usePlotArea(scale, props);
  const slot = Math.max(1, width) / Math.max(1, bars.length);
  const barWidth = Math.min(28, slot * 0.64);
  const centreOf = (index: number): number => slot * (index + 0.5);
  const shapes = bars.flatMap(({ value, pale, paleValue = 0 }, index) => {
    const upTo = (top: number): string =>
      barPath(centreOf(index) - barWidth / 2, barWidth, scale.toY(top), scale.toY(0));
    const whole = { path: upTo(value + paleValue), color, opacity: 0.35 };
    return pale ? [whole] : [whole, { path: upTo(value), color }];
  });
  const labelEvery = Math.ceil(LABEL_WIDTH / slot);
  const bar = bars[pointed];

  function partsOf({ value, pale, paleValue }: Bar) {
    const main = { label: legend?.[pale ? 'pale' : 'solid'], value: formatValue(value) };
    if (!paleValue) return [main];
    return [...(value ? [main] : []), { label: legend?.pale, value: formatValue(paleValue) }];
  }

  return (
    <Stack gap="sm" onLayout={onLayout}>
      <Plot
        summary={props.summary}
        {...{ shapes, scale, labels, width, height }}
        onPoint={(x = -1) => setPointed(Math.floor(x / slot))}
      >
        {bar && (
          <Readout
            x={centreOf(pointed)}
            plotWidth={width}
            title={bar.title ?? bar.label}
            lines={partsOf(bar)}
          />
        )}
      </Plot>
      <View aria-hidden style={{ height: 16 }}>
        {bars.map(
          ({ label }, index) =>
            index % labelEvery === 0 && (
              <View
                key={index}
                style={{
                  position: 'absolute',
                  left: centreOf(index) - LABEL_WIDTH / 2,
                  width: LABEL_WIDTH,
                  alignItems: 'center',
                }}
              >
                <AxisLabel text={label} />
              </View>
            ),
        )}
      </View>
      {legend && (
        <Legend
          entries={[
            { label: legend.solid, color, look: 'block' },
            { label: legend.pale, color, look: 'tint' },
          ]}
        />
      )}
    </Stack>
  );
}
