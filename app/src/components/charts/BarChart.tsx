import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { Stack } from '../ui/Layout';
import { AxisLabel, Legend, Plot, Readout, useWidth, type ChartProps } from './Plot';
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
}

interface BarChartProps extends ChartProps {
  bars: readonly Bar[];
  /** What the two looks mean. */
  legend?: { solid: string; pale: string };
  color?: string;
}

/** Keeps the bars clear of the grid's labels. */
const GUTTER = 48;
const LABEL_WIDTH = 44;

export function BarChart(props: BarChartProps) {
  const { bars, legend, formatValue, height = 160 } = props;
  const { colors } = useTheme();
  const color = props.color ?? colors.gain;
  const [width, onLayout] = useWidth();
  const [pointed, setPointed] = useState(-1);

  const values = bars.map(({ value }) => value);
  const scale = valueScale(values, height, true);
  const slot = Math.max(1, width - GUTTER) / Math.max(1, bars.length);
  const barWidth = Math.min(28, slot * 0.64);
  const centreOf = (index: number): number => GUTTER + slot * (index + 0.5);
  const shapes = bars.map(({ value, pale }, index) => ({
    path: barPath(centreOf(index) - barWidth / 2, barWidth, scale.toY(value), scale.toY(0)),
    color,
    opacity: pale ? 0.35 : 1,
  }));
  const labelEvery = Math.ceil(LABEL_WIDTH / slot);
  const bar = bars[pointed];

  return (
    <Stack gap="sm" onLayout={onLayout}>
      <Plot
        {...props}
        {...{ shapes, scale, width, height }}
        onPoint={(x = 0) => setPointed(Math.floor((x - GUTTER) / slot))}
      >
        {bar && (
          <Readout
            x={centreOf(pointed)}
            plotWidth={width}
            title={bar.title ?? bar.label}
            lines={[
              { label: legend?.[bar.pale ? 'pale' : 'solid'], value: formatValue(bar.value) },
            ]}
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
