import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { COLUMN, SPACE } from '../../constants/theme';
import { usePreferences } from '../../store/preferences';
import { useSandboxControls } from '../../store/sandbox';
import { IconButton } from './Button';
import { Chip } from './Chip';
import { Row, Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ScreenHeaderProps {
  /** Empty where the content carries its own heading. */
  title: string;
  subtitle?: string;
  /** Usually `IconButton`s. */
  headerRight?: ReactNode;
  /** Replaces going back, as between the steps of one screen. */
  onBack?(): void;
}

export function useIsTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

function SandboxBadge() {
  const { t } = useTranslation();
  if (!usePreferences((state) => state.isSandbox)) return null;
  return (
    <Tappable onPress={() => useSandboxControls.setState({ isOpen: true })} style={styles.badge}>
      <Chip label={t('sandbox.badge')} tone="caution" />
    </Tappable>
  );
}

export function ScreenHeader({ title, subtitle, headerRight, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isTab = useIsTab();
  const isFirst = isTab || navigation.getState()?.routes[0]?.key === route.key;
  const goBack = onBack ?? (isFirst ? undefined : navigation.goBack);

  return (
    <Row gap="xs" style={[COLUMN, styles.header]}>
      {goBack && (
        <View style={styles.back}>
          <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
        </View>
      )}
      <Stack grow gap="none">
        {title ? (
          <Text variant={isTab ? 'title' : 'section'} role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" tone="subtle" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <SandboxBadge />
      {headerRight ? (
        <Row gap="none" style={styles.actions}>
          {headerRight}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingVertical: SPACE.xs },
  back: { marginLeft: -SPACE.lg, marginRight: -SPACE.xs },
  badge: { minHeight: 44, justifyContent: 'center' },
  actions: { marginRight: -SPACE.md },
});
