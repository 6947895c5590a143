import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../constants/theme';
import { themedStyles, useTheme } from '../../context/theme';
import { useIsInFront } from '../../hooks/useIsInFront';
import type { Read } from '../../hooks/useRead';
import { refreshScreen } from '../../services/refresh';
import { Stack } from './Layout';
import { ScreenHeader, useIsTab, type ScreenHeaderProps } from './ScreenHeader';
import { StaleNotice } from './StaleNotice';
import { Loaded } from './States';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Stays under the header, as a search field or a filter does. */
  pinned?: ReactNode;
  /** Stays above the keyboard: the main button. */
  footer?: ReactNode;
}

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setRefreshing] = useState(false);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.subtleText}
      colors={[colors.action]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setRefreshing(true);
        void refreshScreen().then(() => setRefreshing(false));
      }}
    />
  );
}

export function ScreenFrame(props: ScreenFrameProps & { children: ReactNode }) {
  const { pinned, footer, children, ...header } = props;
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isInFront = useIsInFront();
  const homeBar = useIsTab() ? 0 : bottom;
  return (
    <View
      role={isInFront ? 'main' : undefined}
      style={[
        styles.screen,
        { paddingTop: top, paddingBottom: homeBar, paddingLeft: left, paddingRight: right },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScreenHeader {...header} />
        {isInFront && <StaleNotice />}
        {pinned ? <Stack style={[COLUMN, styles.pinned]}>{pinned}</Stack> : null}
        {children}
        {footer ? (
          <View style={styles.footer}>
            <Stack gap="sm" style={COLUMN}>
              {footer}
            </Stack>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

type FromData<Data> = ReactNode | ((data: Data) => ReactNode);

interface ScreenProps<Data> extends Omit<ScreenFrameProps, 'footer'> {
  /** With a read, `children` and `footer` may be functions of its data. */
  read?: Read<Data>;
  footer?: FromData<Data>;
  children?: FromData<Data>;
  /** Changing it scrolls back to the top, as between the steps of a form. */
  step?: string | number;
}

/** The scaffold of every screen. Its children scroll, 16 apart. */
export function Screen<Data>({ read, footer, children, step, ...frame }: ScreenProps<Data>) {
  const styles = useStyles();
  const refreshControl = usePullToRefresh();
  const draw = (part: FromData<Data>): ReactNode => {
    if (read && read.data === undefined) return null;
    return typeof part === 'function' ? part(read?.data as Data) : part;
  };
  return (
    <ScreenFrame {...frame} footer={draw(footer)}>
      <ScrollView
        key={step}
        tabIndex={0}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[COLUMN, styles.content]}
      >
        {read ? (
          <Loaded read={read} skeleton={[168, 220, 72, 72]}>
            {() => draw(children)}
          </Loaded>
        ) : (
          draw(children)
        )}
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  pinned: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  content: { flexGrow: 1, gap: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.xxl },
  footer: { paddingVertical: SPACE.md, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
