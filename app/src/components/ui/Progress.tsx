import { View } from 'react-native';
import { CORNER, SPACE, toneColours, type Tone } from '../../constants/theme';
import { themedStyles, useTheme } from '../../context/theme';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface ProgressBarProps {
  /** For screen readers. */
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
  color?: string;
}

export function ProgressBar({ label, value, tone = 'action', color }: ProgressBarProps) {
  const styles = useStyles();
  const { ink } = toneColours(useTheme().colors, tone);
  const percent = Math.min(100, Math.max(0, value * 100 || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? ink }]} />
    </View>
  );
}

/** A bar split by weight, as for an allocation. The rows beside it carry the figures. */
export function ShareBar({ parts }: { parts: readonly { weight: number; color: string }[] }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.shares}>
      {parts.map(
        ({ weight, color }, index) =>
          weight > 0 && <View key={index} style={{ flex: weight, backgroundColor: color }} />,
      )}
    </View>
  );
}

export function Swatch({ color }: { color: string }) {
  return <View style={{ width: 10, height: 10, borderRadius: 3, backgroundColor: color }} />;
}

const STEP_LOOKS = {
  done: { name: 'checkmark-circle', tone: 'gain' },
  current: { name: 'radio-button-on', tone: 'action' },
  upcoming: { name: 'ellipse-outline', tone: 'subtle' },
  failed: { name: 'close-circle', tone: 'loss' },
} as const;

export interface TimelineStep {
  title: string;
  detail?: string;
  state: keyof typeof STEP_LOOKS;
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }) {
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ title, detail, state }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={index} role="listitem" gap="md" align="stretch">
            <Stack gap="none" align="center">
              <Icon {...STEP_LOOKS[state]} size={22} />
              {!isLast && <View style={[styles.link, state === 'done' && styles.linkDone]} />}
            </Stack>
            <Stack grow gap="none" style={!isLast && styles.step}>
              <Text variant="strong" tone={state === 'upcoming' ? 'subtle' : 'plain'}>
                {title}
              </Text>
              {detail ? (
                <Text variant="caption" tone="subtle">
                  {detail}
                </Text>
              ) : null}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: CORNER.round,
    backgroundColor: colors.hairline,
    overflow: 'hidden',
  },
  fill: { height: 8, borderRadius: CORNER.round },
  shares: { flexDirection: 'row', gap: 2, height: 10, borderRadius: 5, overflow: 'hidden' },
  step: { paddingBottom: SPACE.lg },
  link: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.hairline },
  linkDone: { backgroundColor: colors.gain },
}));
