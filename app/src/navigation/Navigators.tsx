import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { EmptyState, Screen } from '../components/ui';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { useIsInFront } from '../hooks/useIsInFront';
import { firstRouteOf } from './linking';
import { routesFor, type Audience } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

/** A screen that throws leaves the rest of the app usable. */
function ScreenGuard({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const fallback = (retry: () => void): ReactNode => (
    <Screen title="">
      <EmptyState
        icon="alert-circle-outline"
        tone="loss"
        title={t('common.errors.crashed')}
        message={t('common.errors.crashedDetail')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
  return <ErrorBoundary fallback={fallback}>{children}</ErrorBoundary>;
}

/** In a browser, a tab that is only covered could still be reached by keyboard. */
function TabScene({ children }: { children: ReactNode }) {
  return (
    <View style={{ flex: 1, display: useIsInFront() || Platform.OS !== 'web' ? 'flex' : 'none' }}>
      <ScreenGuard>{children}</ScreenGuard>
    </View>
  );
}

export function Navigators({ audience }: { audience: Audience }) {
  const { tabs, stack } = routesFor(audience);
  return (
    <Stack.Navigator
      initialRouteName={firstRouteOf(audience)}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
    >
      {tabs.length > 0 && (
        <Stack.Screen name="Tabs">
          {() => (
            <Tabs.Navigator
              screenOptions={{ headerShown: false }}
              screenLayout={({ children }) => <TabScene>{children}</TabScene>}
              tabBar={(props) => <TabBar {...props} />}
            >
              {tabs.map(({ name, screen }) => (
                <Tabs.Screen key={name} name={name} component={screen as ComponentType} />
              ))}
            </Tabs.Navigator>
          )}
        </Stack.Screen>
      )}
      {stack.map(({ name, screen }) => (
        <Stack.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
