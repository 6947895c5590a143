import { Suspense, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { CORNER, SPACE, TABULAR } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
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

/** The width that the chart was given, kept while its screen is hidden. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent }) => setWidth((before) => nativeEvent.layout.width || before)];
}

interface PlotProps extends DrawingProps, Omit<ChartProps, 'height'> {
  scale: ValueScale;
  /** Where the finger or the pointer is, and undefined once it has left. */
  onPoint(x: number | undefined): void;
  children?: ReactNode;
}

/** The grid, the drawing and the touch handling that all charts share. */
export function Plot(props: PlotProps) {
  const { shapes, width, height, scale, summary, formatValue, formatAxis, onPoint } = props;
  const styles = useStyles();
  const follow = ({ x }: { x: number }): void => onPoint(x);
  const leave = (): void => onPoint(undefined);
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .onBegin(follow)
      .onUpdate(follow)
      .onFinalize(leave),
    Gesture.Hover().runOnJS(true).onUpdate(follow).onFinalize(leave),
  );

  // A narrow range needs the full form to tell its grid lines apart.
  const shortLabels = scale.ticks.map((tick) => (formatAxis ?? formatValue)(tick));
  const areDistinct = new Set(shortLabels).size === shortLabels.length;
  const labels = areDistinct ? shortLabels : scale.ticks.map((tick) => formatValue(tick));
  const fallback = (
    <Text variant="caption" tone="subtle" align="center" style={styles.fallback}>
      {summary}
    </Text>
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} style={{ height }}>
        <View style={styles.layer}>
          <ErrorBoundary fallback={() => fallback}>
            {scale.ticks.map((tick) => (
              <View key={tick} style={[styles.gridLine, { top: scale.toY(tick) }]} />
            ))}
            <Suspense>{width > 0 && <Drawing {...{ shapes, width, height }} />}</Suspense>
            {scale.ticks.map((tick, index) => (
              <AxisLabel key={tick} left={0} top={scale.toY(tick) - 16} text={labels[index]} />
            ))}
          </ErrorBoundary>
          {props.children}
        </View>
      </View>
    </GestureDetector>
  );
}

export function AxisLabel({ text, ...at }: { text?: string; left?: number; top?: number }) {
  return (
    <Text
      variant="tiny"
      tone="subtle"
      maxFontSizeMultiplier={1.2}
      numberOfLines={1}
      style={[TABULAR, at.top !== undefined && { position: 'absolute', ...at }]}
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
    opacity: 0.7,
    backgroundColor: colors.hairline,
  },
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
