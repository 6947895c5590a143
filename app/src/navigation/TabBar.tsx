import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Tappable, Text } from '../components/ui';
import { COLUMN, SPACE } from '../constants/theme';
import { themedStyles } from '../context/theme';
import { TABS } from './routes';
import type { TabName } from './types';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row role="tablist" gap="none" style={[COLUMN, styles.tabs]}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isActive = index === state.index;
          const tone = isActive ? 'action' : 'subtle';
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isActive ? TABS[name] : `${TABS[name]}-outline`} size={22} tone={tone} />
              <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  tabs: { paddingHorizontal: SPACE.xs },
  tab: { flex: 1, minHeight: 58, gap: SPACE.xs, alignItems: 'center', justifyContent: 'center' },
}));
