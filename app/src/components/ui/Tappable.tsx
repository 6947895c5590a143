import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { tapFeedback } from '../../services/device/haptics';

interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of all that can be pressed: it shrinks slightly and gives a light haptic. */
export function Tappable({ onPress, style, role = 'button', disabled, ...rest }: TappableProps) {
  const scale = useReducedMotion() ? 1 : 0.98;
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => {
        tapFeedback();
        onPress();
      }}
      style={({ pressed }) => [style, pressed && { opacity: 0.8, transform: [{ scale }] }]}
      {...rest}
    />
  );
}
