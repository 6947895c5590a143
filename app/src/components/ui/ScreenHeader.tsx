import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { COLUMN, SPACE } from '../../constants/theme';
import { useOpenSheets } from '../../context/sheet';
import { useDismissKey } from '../../hooks/useDismissKey';
import { useIsInFront } from '../../hooks/useIsInFront';
import { usePreferences } from '../../store/preferences';
import { useSandboxControls } from '../../store/sandbox';
import { IconButton } from './Button';
import { Chip } from './Chip';
import { Row, Stack } from './Layout';
import { ConfirmSheet } from './Sheet';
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
  /** Going back asks first, since what was typed would be lost. Usually `form.isDirty`. */
  unsaved?: boolean;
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

export function ScreenHeader({ title, subtitle, headerRight, onBack, unsaved }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isTab = useIsTab();
  const isFirst = isTab || navigation.getState()?.routes[0]?.key === route.key;
  const [isAsking, setAsking] = useState(false);
  const leave = unsaved ? () => setAsking(true) : navigation.goBack;
  const goBack = onBack ?? (isFirst ? undefined : leave);

  // Android's back button and iOS's swipe would otherwise leave the screen at once.
  const ownsBack = Boolean(goBack && (onBack ?? unsaved));
  const isCovered = useOpenSheets(({ ids }) => ids.length > 0);
  useDismissKey(useIsInFront() && ownsBack && !isCovered, () => goBack?.());
  useEffect(() => navigation.setOptions({ gestureEnabled: !ownsBack }), [navigation, ownsBack]);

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
      <ConfirmSheet
        destructive
        isOpen={isAsking}
        onClose={() => setAsking(false)}
        title={t('common.unsaved.title')}
        message={t('common.unsaved.message')}
        confirmLabel={t('common.unsaved.discard')}
        cancelLabel={t('common.unsaved.keep')}
        onConfirm={navigation.goBack}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  back: { marginLeft: -SPACE.lg, marginRight: -SPACE.xs },
  badge: { minHeight: 44, justifyContent: 'center' },
  actions: { marginRight: -SPACE.md },
});
