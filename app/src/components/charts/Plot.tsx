import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { CORNER, SPACE, TABULAR } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { ScrubArea } from '../gestures';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Drawing } from './Drawing';
import type { ValueScale } from './scale';
import type { DrawingProps } from './shapes';

export interface ChartProps {
  /** What the chart shows, in a sentence. Read by screen readers, and shown if it cannot be drawn. */
  summary: string;
  /** For the value under the finger. */
  formatValue(value: number): string;
  /** For the grid lines, where a shorter form fits better. */
  formatAxis?(value: number): string;
  height?: number;
}

const CHARACTER_WIDTH = 6.8;

/** The grid's labels, and the width that they leave for the drawing. */
export function usePlotArea(scale: ValueScale, { formatValue, formatAxis }: ChartProps) {
  const [fullWidth, setFullWidth] = useState(0);
  const shortLabels = scale.ticks.map((tick) => (formatAxis ?? formatValue)(tick));
  // A narrow range needs the full form to tell its grid lines apart.
  const areDistinct = new Set(shortLabels).size === shortLabels.length;
  const labels = areDistinct ? shortLabels : scale.ticks.map((tick) => formatValue(tick));
  const gutter = SPACE.sm + CHARACTER_WIDTH * Math.max(0, ...labels.map(({ length }) => length));
  return {
    labels,
    width: Math.max(0, Math.floor(fullWidth - gutter)),
    // A hidden screen measures 0.
    onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      setFullWidth((before) => nativeEvent.layout.width || before),
  };
}

interface PlotProps extends DrawingProps {
  summary: string;
  scale: ValueScale;
  labels: string[];
  /** Where the finger or the pointer is, and undefined once it has left. */
  onPoint(x: number | undefined): void;
  children?: ReactNode;
}

/** The grid, the drawing and the touch handling that all charts share. */
export function Plot(props: PlotProps) {
  const { shapes, width, height, scale, labels, summary, onPoint } = props;
  const styles = useStyles();

  const fallback = (
    <Text variant="caption" tone="subtle" align="center" style={styles.fallback}>
      {summary}
    </Text>
  );

  return (
    <View accessible role="img" aria-label={summary} style={{ width, height }}>
      <View style={styles.layer}>
        {scale.ticks.map((tick, index) => (
          <View key={tick} style={[styles.gridLine, { top: scale.toY(tick) }]}>
            <View style={styles.gridLabel}>
              <AxisLabel text={labels[index]} />
            </View>
          </View>
        ))}
        <ErrorBoundary fallback={() => fallback}>
          {width > 0 && <Drawing {...{ shapes, width, height, fallback }} />}
        </ErrorBoundary>
        {props.children}
      </View>
      <ScrubArea onPoint={onPoint} />
    </View>
  );
}

export function AxisLabel({ text }: { text?: string }) {
  return (
    <Text
      variant="tiny"
      tone="subtle"
      maxFontSizeMultiplier={1.1}
      numberOfLines={1}
      style={TABULAR}
    >
      {text}
    </Text>
  );
}

interface ReadoutProps {
  x: number;
  plotWidth: number;
  title: string;
  lines: { label?: string; value: string }[];
}

/** The figures under the finger, drawn on the side that it does not cover. */
export function Readout({ x, plotWidth, title, lines }: ReadoutProps) {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.cursor, { left: x }]} />
      <View style={[styles.readout, x > plotWidth / 2 ? { left: 0 } : { right: 0 }]}>
        <AxisLabel text={title} />
        {lines.map(({ label, value }, index) => (
          <Row key={index} spread>
            {label ? (
              <Text variant="caption" tone="subtle">
                {label}
              </Text>
            ) : null}
            <Text variant="label" style={TABULAR}>
              {value}
            </Text>
          </Row>
        ))}
      </View>
    </>
  );
}

export interface LegendEntry {
  label: string;
  color: string;
  look: 'line' | 'dashed' | 'block' | 'tint';
}

export function Legend({ entries }: { entries: LegendEntry[] }) {
  const styles = useStyles();
  if (entries.length < 2) return null;
  return (
    <Row wrap gap="lg" aria-hidden style={{ rowGap: SPACE.xs }}>
      {entries.map(({ label, color, look }) => (
        <Row key={label}>
          <View style={[styles[look], { borderColor: color }]} />
          <Text variant="caption" tone="subtle">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none', userSelect: 'none' },
  fallback: { margin: 'auto' },
  gridLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.hairline,
  },
  gridLabel: { position: 'absolute', left: '100%', top: -7, width: 140, paddingLeft: SPACE.sm },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.subtleText },
  readout: {
    position: 'absolute',
    top: 0,
    gap: 2,
    padding: SPACE.sm,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  line: { width: 14, borderWidth: 1.5, borderRadius: 2 },
  dashed: { width: 14, borderWidth: 1, borderStyle: 'dashed' },
  block: { borderWidth: 5, borderRadius: 3 },
  tint: { borderWidth: 5, borderRadius: 3, opacity: 0.35 },
}));
