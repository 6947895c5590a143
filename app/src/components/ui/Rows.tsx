import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE, TABULAR, type Tone } from '../../constants/theme';
import { showToast } from '../../services/toast';
import { IconButton } from './Button';
import { Icon, IconTile, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Text in a row's second line, or any element in its place. */
function Secondary({ children }: { children: ReactNode }) {
  if (typeof children !== 'string') return children;
  return children ? (
    <Text variant="caption" tone="subtle">
      {children}
    </Text>
  ) : null;
}

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  value?: string;
  valueTone?: Tone;
  /** Under the value: text, a `Chip` or a `ChangeChip`. */
  detail?: ReactNode;
  /** Takes the place of the chevron. Put a button here only in a row without `onPress`. */
  trailing?: ReactNode;
  onPress?(): unknown;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, iconTone, leading, value, valueTone, detail, trailing, onPress } =
    props;
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={iconTone} />)}
      <Stack grow gap="none" align="flex-start">
        <Text variant="strong" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Secondary>{subtitle}</Secondary>
      </Stack>
      {value || detail ? (
        <Stack gap="none" align="flex-end" style={styles.end}>
          {value ? (
            <Text variant="amount" tone={valueTone} align="right">
              {value}
            </Text>
          ) : null}
          <Secondary>{detail}</Secondary>
        </Stack>
      ) : null}
      {trailing ?? (onPress && !value && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface DetailRowProps {
  label: string;
  value: ReactNode;
  /** A line of explanation under the label. */
  hint?: string;
  tone?: Tone;
  /** For a total. */
  strong?: boolean;
}

/** A label and its value. Stack them in a `Card`. */
export function DetailRow({ label, value, hint, tone, strong }: DetailRowProps) {
  return (
    <Stack gap="none">
      <Row spread gap="lg" align="flex-start">
        <Text variant={strong ? 'strong' : 'body'} tone={strong ? 'plain' : 'subtle'}>
          {label}
        </Text>
        <View style={styles.end}>
          {typeof value === 'string' || typeof value === 'number' ? (
            <Text variant={strong ? 'amount' : 'strong'} tone={tone} align="right" style={TABULAR}>
              {value}
            </Text>
          ) : (
            value
          )}
        </View>
      </Row>
      <Secondary>{hint}</Secondary>
    </Stack>
  );
}

interface CopyRowProps {
  label: string;
  value: string;
  /** What goes to the clipboard, where that differs from what is shown. */
  copyValue?: string;
  /** Large, for the one value that must not be mistyped. */
  prominent?: boolean;
  testID?: string;
}

export function CopyRow({ label, value, copyValue = value, prominent, testID }: CopyRowProps) {
  const { t } = useTranslation();
  async function copy(): Promise<void> {
    const isCopied = await Clipboard.setStringAsync(copyValue).catch(() => false);
    if (isCopied) showToast(t('common.copied', { label }));
    else showToast(t('common.errors.notCopied'), 'error');
  }
  return (
    <View style={[styles.row, styles.copyRow]}>
      <Stack grow gap="none">
        <Secondary>{label}</Secondary>
        <Text selectable testID={testID} variant={prominent ? 'title' : 'strong'} style={TABULAR}>
          {value}
        </Text>
      </Stack>
      <IconButton
        icon="copy-outline"
        tone="action"
        label={t('common.copy', { label })}
        onPress={copy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingVertical: SPACE.md,
  },
  title: { maxWidth: '100%' },
  copyRow: { paddingVertical: SPACE.sm, marginRight: -SPACE.md },
  end: { maxWidth: '62%' },
});
