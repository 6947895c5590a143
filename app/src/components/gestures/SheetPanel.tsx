import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useId, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, CORNER, SLIDE_MS, SPACE } from '../../constants/theme';
import { InSheetContext, useOpenSheets } from '../../context/sheet';
import { themedStyles } from '../../context/theme';
import { useDismissKey } from '../../hooks/useDismissKey';
import { IconButton } from '../ui/Button';
import { Inert } from '../ui/Inert';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** While true the user cannot dismiss the sheet. */
  busy?: boolean;
  children?: ReactNode;
}

const SLIDE = { duration: SLIDE_MS };

function SheetSurface() {
  return <View style={useStyles().surface} />;
}

export function SheetPanel({ isOpen, onClose, title, busy, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const id = useId();
  const sheet = useRef<BottomSheet>(null);
  const isOnTop = useOpenSheets(({ ids }) => ids.at(-1) === id || !ids.includes(id));
  const position = useSharedValue(-1);
  const veil = useAnimatedStyle(() => ({ opacity: Math.min(1, position.get() + 1) }));
  const dismiss = (): void => (busy || !isOpen ? undefined : onClose());
  useDismissKey(isOpen && isOnTop, dismiss);

  useEffect(() => {
    if (!isOpen) return sheet.current?.close();
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => {
      Keyboard.dismiss();
      useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    };
  }, [isOpen, id]);

  return (
    <Inert when={!isOpen || !isOnTop}>
      <Animated.View style={[styles.veil, veil]}>
        <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={position}
        animationConfigs={SLIDE}
        enablePanDownToClose={!busy}
        onClose={dismiss}
        topInset={insets.top}
        maxDynamicContentSize={height - insets.top - SPACE.xxl}
        keyboardBlurBehavior="restore"
        handleComponent={null}
        backgroundComponent={SheetSurface}
        style={{ marginHorizontal: Math.max(0, (width - COLUMN.maxWidth) / 2) }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Stack
            gap="lg"
            role="dialog"
            aria-modal
            aria-label={title}
            style={[COLUMN, { paddingBottom: insets.bottom + SPACE.xl }]}
          >
            <View>
              <View style={styles.grip} />
              <Row spread style={styles.heading}>
                <Text variant="title" role="heading" aria-level={2}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  tone="subtle"
                  label={t('common.dismiss')}
                  onPress={dismiss}
                />
              </Row>
            </View>
            <InSheetContext value>{children}</InSheetContext>
          </Stack>
        </BottomSheetScrollView>
      </BottomSheet>
    </Inert>
  );
}

const useStyles = themedStyles((colors) => ({
  veil: { position: 'absolute', inset: 0, backgroundColor: colors.veil },
  surface: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: CORNER.hero,
    borderTopRightRadius: CORNER.hero,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.canvas,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACE.sm,
    borderRadius: 2,
    backgroundColor: colors.hairline,
  },
  heading: { marginRight: -SPACE.md, marginBottom: -SPACE.sm },
}));
