import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/ui/ToastHost';
import { FONT_FILES } from './src/constants/fonts';
import { useTheme } from './src/context/theme';
import './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { restoreApp, watchServer } from './src/services/startup';

export function App() {
  const { colors, scheme } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isRestored, setRestored] = useState(false);

  useEffect(() => void restoreApp().finally(() => setRestored(true)), []);
  useEffect(() => (isRestored ? watchServer() : undefined), [isRestored]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.canvas }}>
      <SafeAreaProvider>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {isRestored && (areFontsLoaded || fontError) && <RootNavigator />}
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
