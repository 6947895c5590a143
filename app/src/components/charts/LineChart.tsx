import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { Row, Stack } from '../ui/Layout';
import { AxisLabel, Legend, Plot, Readout, usePlotArea } from './Plot';
import type { ChartProps, LegendEntry } from './Plot';
import { valueScale } from './scale';
import { linePath, type Position, type Shape } from './shapes';

export interface Series {
  label: string;
  /** One for each of the chart's `x`. */
  values: readonly number[];
  look?: 'area' | 'line' | 'dashed';
  /** As "#RRGGBB". */
  color?: string;
}

interface LineChartProps extends ChartProps {
  /** Rising positions, such as `Date.parse(day)`. */
  x: readonly number[];
  series: readonly Series[];
  /** For the axis, and for the point under the finger unless `formatPoint` is given. */
  formatX(x: number): string;
  formatPoint?(x: number): string;
  /** A fan between two lines. */
  band?: { label: string; low: readonly number[]; high: readonly number[] };
  target?: { label: string; value: number };
  /** Where the axis ends, if after the last point: a session that is still under way. */
  xEnd?: number;
  fromZero?: boolean;
  /** The index of the point under the finger. With it, the screen shows the figures itself. */
  onScrub?(index: number | undefined): void;
}

const INSET = 2;
const DOT = 10;

export function LineChart(props: LineChartProps) {
  const { x, series, band, target, xEnd, fromZero, formatX, formatValue, onScrub } = props;
  const { height = 180, formatPoint = formatX } = props;
  const { colors } = useTheme();
  const [pointed, setPointed] = useState<number>();
  const start = x[0] ?? 0;
  const end = Math.max(xEnd ?? start, x.at(-1) ?? start);

  const scale = useMemo(() => {
    const plotted = [...series.map(({ values }) => values), band?.low, band?.high, target?.value];
    return valueScale(
      plotted.flatMap((values) => values ?? []),
      height,
      fromZero,
    );
  }, [series, band, target, height, fromZero]);
  const { labels, width, onLayout } = usePlotArea(scale, props);

  const { lines, lefts, shapes } = useMemo(() => {
    const lines = series.map(({ look = 'area', color, ...line }) => ({
      ...line,
      look,
      color: color ?? (look === 'dashed' ? colors.subtleText : colors.action),
    }));
    const lefts = x.map((at) => INSET + ((at - start) / (end - start || 1)) * (width - 2 * INSET));
    const level = (value: number): Position[] => [0, width].map((at) => [at, scale.toY(value)]);
    const trace = (values: readonly number[]): Position[] =>
      end === start
        ? level(values[0] ?? 0)
        : values.map((value, index) => [lefts[index] ?? 0, scale.toY(value)]);

    const shapes: Shape[] = [];
    if (band) {
      const outline = [...trace(band.high), ...trace(band.low).reverse()];
      shapes.push({ path: `${linePath(outline)}Z`, color: colors.action, opacity: 0.2 });
    }
    if (target) {
      const path = linePath(level(target.value));
      shapes.push({ path, color: colors.gain, strokeWidth: 1.5, dashed: true });
    }
    for (const { values, look, color } of lines.filter(({ values }) => values.length).reverse()) {
      const path = linePath(trace(values));
      const dashed = look === 'dashed';
      if (look === 'area') {
        shapes.push({ path: `${path}V${height}H${INSET}Z`, color, opacity: 0.3, fades: true });
      }
      shapes.push({ path, color, dashed, strokeWidth: dashed ? 1.5 : 2 });
    }
    return { lines, lefts, shapes };
  }, [x, series, band, target, start, end, scale, width, height, colors]);

  function point(at: number | undefined): void {
    const distances = at === undefined ? [] : lefts.map((left) => Math.abs(left - at));
    const nearest = distances.length ? distances.indexOf(Math.min(...distances)) : undefined;
    if (nearest === pointed) return;
    setPointed(nearest);
    onScrub?.(nearest);
  }

  function marks(index: number) {
    const left = lefts[index] ?? 0;
    const valueOf = (values: readonly number[]): string => formatValue(values[index] ?? 0);
    const figures = [
      ...lines.map(({ label, values }) => ({ label, value: valueOf(values) })),
      ...(band ? [{ value: `${valueOf(band.low)} – ${valueOf(band.high)}` }] : []),
    ];
    return (
      <>
        {lines.map(({ label, values, color }) => (
          <View
            key={label}
            style={{
              position: 'absolute',
              left: left - DOT / 2,
              top: scale.toY(values[index] ?? 0) - DOT / 2,
              borderWidth: DOT / 2,
              borderRadius: DOT,
              borderColor: color,
            }}
          />
        ))}
        <Readout
          x={left}
          plotWidth={width}
          title={formatPoint(x[index] ?? start)}
          lines={onScrub ? [] : figures}
        />
      </>
    );
  }

  const legend: LegendEntry[] = lines.map(({ label, color, look }) => ({
    label,
    color,
    look: look === 'dashed' ? 'dashed' : 'line',
  }));
  if (band) legend.push({ label: band.label, color: colors.action, look: 'tint' });
  if (target) legend.push({ label: target.label, color: colors.gain, look: 'dashed' });
  const axis = x.length ? [start, (start + end) / 2, end].map((at) => formatX(at)) : [];

  return (
    <Stack gap="sm" onLayout={onLayout}>
      <Plot summary={props.summary} {...{ shapes, scale, labels, width, height }} onPoint={point}>
        {pointed !== undefined && pointed < x.length && marks(pointed)}
      </Plot>
      <Row spread aria-hidden style={{ width }}>
        {[...new Set(axis)].map((text) => (
          <AxisLabel key={text} text={text} />
        ))}
      </Row>
      <Legend entries={legend} />
    </Stack>
  );
}
