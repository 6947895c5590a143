import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CORNER, SPACE, toneColours, TOUCH_TARGET, type Tone } from '../../constants/theme';
import { themedStyles, useTheme } from '../../context/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONES = { primary: 'onAction', secondary: 'plain', quiet: 'action', danger: 'loss' } as const;

export interface Action {
  label: string;
  onPress(): unknown;
  icon?: IconName;
  disabled?: boolean;
}

interface ButtonProps extends Action {
  variant?: keyof typeof TONES;
  busy?: boolean;
  /** Share a `Row` equally with its neighbours. */
  grow?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, icon, variant = 'primary', disabled, busy, grow } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = disabled ? 'subtle' : TONES[variant];
  const surface = disabled && variant !== 'quiet' ? styles.disabled : styles[variant];
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, surface, grow && { flex: 1 }]}
    >
      {variant === 'primary' && !disabled && (
        <LinearGradient
          colors={[colors.actionFill, colors.actionFillEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy && <ActivityIndicator aria-hidden color={toneColours(colors, tone).ink} />}
      {icon && !busy && <Icon name={icon} tone={tone} />}
      <Text variant="strong" tone={tone} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

/** One of the two or three actions under a summary's figure. */
export function PillAction({ label, onPress, icon, disabled }: Action) {
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} disabled={disabled} style={[styles.pill, disabled && styles.faded]}>
      {icon && <Icon name={icon} size={16} tone={disabled ? 'subtle' : 'action'} />}
      <Text variant="label">{label}</Text>
    </Tappable>
  );
}

/** The label is read by screen readers. */
export function IconButton(props: Action & { icon: IconName; tone?: Tone }) {
  const { label, onPress, icon, disabled, tone = 'plain' } = props;
  const styles = useStyles();
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled}
      aria-label={label}
      style={[styles.iconButton, disabled && styles.faded]}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => {
  const centred = { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' } as const;
  const outlined = { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.hairline };
  return {
    button: {
      ...centred,
      gap: SPACE.sm,
      minHeight: 52,
      paddingHorizontal: SPACE.lg,
      paddingVertical: SPACE.sm,
      borderRadius: CORNER.card,
      overflow: 'hidden',
    },
    primary: { backgroundColor: colors.actionFill },
    secondary: outlined,
    quiet: { minHeight: TOUCH_TARGET },
    danger: { backgroundColor: colors.lossTint },
    disabled: { backgroundColor: colors.hairline, opacity: 0.7 },
    faded: { opacity: 0.5 },
    pill: {
      ...centred,
      ...outlined,
      flexGrow: 1,
      gap: SPACE.xs,
      minHeight: 44,
      paddingHorizontal: SPACE.sm,
      borderRadius: CORNER.round,
    },
    iconButton: { ...centred, width: TOUCH_TARGET, height: TOUCH_TARGET },
  };
});
