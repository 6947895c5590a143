import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { BRAND } from '@wealth/domain/brand';
import { useMemo } from 'react';
import { preloadGestures } from '../components/gestures';
import { SecondFactorSheet } from '../components/SecondFactorSheet';
import { Inert } from '../components/ui/Inert';
import { useOpenSheets } from '../context/sheet';
import { useTheme } from '../context/theme';
import { UserContext } from '../context/user';
import { SandboxSheet } from '../screens/sandbox/SandboxSheet';
import { keepAppOffline } from '../services/device/offlineApp';
import { useSession } from '../store/session';
import { navigationRef } from './actions';
import { closeIdentityNotice, IdentityNoticeSheet } from './IdentityNoticeSheet';
import { linkingFor, takeWaitingState } from './linking';
import { Navigators } from './Navigators';
import { audienceOf } from './routes';

export function RootNavigator() {
  const { colors, scheme } = useTheme();
  const user = useSession((session) => session.user);
  const isCovered = useOpenSheets(({ ids }) => ids.length > 0);
  const audience = audienceOf(user);
  const linking = useMemo(() => linkingFor(audience), [audience]);
  const navigators = useMemo(() => <Navigators audience={audience} />, [audience]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.canvas, card: colors.card },
    }),
    [colors, scheme],
  );

  function onReady(): void {
    if (!user) return;
    const wanted = takeWaitingState(linking);
    const isNew = user.role === 'investor' && user.kycStatus === 'none';
    if (wanted) navigationRef.resetRoot(wanted);
    else if (isNew && navigationRef.getRootState()?.routes.length === 1) {
      navigationRef.navigate('Onboarding');
    }
    preloadGestures();
    keepAppOffline();
  }

  // Keyed, so that no screen of one user or region is ever drawn for another.
  return (
    <UserContext key={`${user?.id}:${audience}`} value={user}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={linking}
        documentTitle={{ formatter: () => BRAND.shortName }}
        onReady={onReady}
        onStateChange={closeIdentityNotice}
      >
        <PortalProvider>
          <Inert when={isCovered}>{navigators}</Inert>
          <SandboxSheet />
          {user && <SecondFactorSheet />}
          {user && <IdentityNoticeSheet />}
        </PortalProvider>
      </NavigationContainer>
    </UserContext>
  );
}
