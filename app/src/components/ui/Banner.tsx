import { StyleSheet } from 'react-native';
import { CORNER, SPACE, toneColours, TOUCH_TARGET } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export const NOTICE_ICONS = {
  action: 'information-circle',
  gain: 'checkmark-circle',
  caution: 'warning',
  loss: 'alert-circle',
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof NOTICE_ICONS;
  icon?: IconName;
  action?: Action;
}

export function Banner({ message, title, tone = 'action', icon, action }: BannerProps) {
  const { fill } = toneColours(useTheme().colors, tone);
  return (
    <Row
      gap="md"
      align="flex-start"
      role={tone === 'loss' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: fill }]}
    >
      <Icon name={icon ?? NOTICE_ICONS[tone]} tone={tone} />
      <Stack grow gap="xs">
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Tappable onPress={action.onPress} disabled={action.disabled} style={styles.action}>
            <Text variant="strong" tone={tone}>
              {action.label}
            </Text>
            <Icon name="arrow-forward" size={16} tone={tone} />
          </Tappable>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.md, borderRadius: CORNER.control },
  message: { lineHeight: 20 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: TOUCH_TARGET,
    marginVertical: -SPACE.sm,
  },
});
