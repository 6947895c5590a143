import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from './src/components/gestures';
import { PrivacyCover } from './src/components/PrivacyCover';
import { ToastHost } from './src/components/ui/ToastHost';
import { FONT_FILES } from './src/constants/fonts';
import { useTheme } from './src/context/theme';
import './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { restoreApp, watchServer } from './src/services/startup';

void SplashScreen.preventAutoHideAsync();

export function App() {
  const { colors, scheme } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isRestored, setRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => void restoreApp().finally(() => setRestored(true)), []);
  useEffect(() => (isRestored ? watchServer() : undefined), [isRestored]);
  useEffect(() => (isReady ? SplashScreen.hide() : undefined), [isReady]);

  return (
    <GestureRoot style={{ flex: 1, backgroundColor: colors.canvas }}>
      <SafeAreaProvider>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {isReady && <RootNavigator />}
        <ToastHost />
        <PrivacyCover />
      </SafeAreaProvider>
    </GestureRoot>
  );
}
