import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { CORNER, TOUCH_TARGET } from '../../constants/theme';
import { themedStyles, useTheme } from '../../context/theme';
import { tapFeedback } from '../../services/device/haptics';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface SliderProps {
  label: string;
  value: number;
  onChange(value: number): void;
  /** The value in words, such as "60%". */
  valueText: string;
  min?: number;
  max?: number;
  step?: number;
  color?: string;
}

const THUMB = 26;

export function Slider(props: SliderProps) {
  const { label, value, onChange, valueText, min = 0, max = 100, step = 5 } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = props.color ?? colors.actionFill;
  const [travel, setTravel] = useState(0);

  function moveTo(target: number): void {
    const next = Math.min(max, Math.max(min, min + Math.round((target - min) / step) * step));
    if (next === value) return;
    tapFeedback();
    onChange(next);
  }

  const follow = ({ x }: { x: number }): void =>
    moveTo(min + ((x - THUMB / 2) / travel) * (max - min));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onStart(follow).onUpdate(follow),
    Gesture.Tap().runOnJS(true).onEnd(follow),
  );

  const keyTargets: Partial<Record<string, number>> = {
    ArrowRight: value + step,
    ArrowUp: value + step,
    ArrowLeft: value - step,
    ArrowDown: value - step,
    Home: min,
    End: max,
  };
  const webKeyboard = {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      const target = keyTargets[event.key];
      if (target === undefined) return;
      event.preventDefault();
      moveTo(target);
    },
  };

  const share = max > min ? (Math.min(max, Math.max(min, value)) - min) / (max - min) : 0;
  const filled = useAnimatedStyle(() => ({
    width: withTiming(THUMB + share * travel, { duration: 90 }),
  }));

  return (
    <View>
      <Row spread aria-hidden>
        <Text variant="strong">{label}</Text>
        <Text variant="amount" style={{ flexShrink: 0 }}>
          {valueText}
        </Text>
      </Row>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          tabIndex={0}
          role="slider"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            moveTo(nativeEvent.actionName === 'increment' ? value + step : value - step)
          }
          onLayout={({ nativeEvent }) => setTravel(Math.max(0, nativeEvent.layout.width - THUMB))}
          style={styles.touchArea}
          {...webKeyboard}
        >
          <View style={styles.track}>
            <Animated.View style={[styles.fill, { backgroundColor: color }, filled]}>
              <View style={[styles.thumb, { borderColor: color }]} />
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  touchArea: { height: TOUCH_TARGET, justifyContent: 'center', cursor: 'pointer' },
  track: { height: 6, borderRadius: CORNER.round, backgroundColor: colors.hairline },
  fill: { height: 6, borderRadius: CORNER.round, alignItems: 'flex-end', justifyContent: 'center' },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    borderWidth: 3,
    backgroundColor: colors.onAction,
  },
}));
