import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { SERVER_URL } from '../constants/server';
import { dropOldestStored } from '../store/cache';
import { useConnection } from '../store/connection';
import { usePreferences } from '../store/preferences';
import { restoreSession } from '../store/session';
import { refreshPlatform, refreshScreen, refreshUser } from './refresh';

const RETRY_MS = 3000;

/** Reads only the device, so the first screen never waits for the network. */
export async function restoreApp(): Promise<void> {
  await Promise.allSettled([usePreferences.persist.rehydrate(), restoreSession()]);
}

/** Notices a lost connection, and refreshes the screen when it or the app comes back. */
export function watchServer(): () => void {
  // The call's outcome is what sets `isOnline`: a network alone does not prove a server.
  const probe = (): void => void refreshPlatform().catch(() => undefined);
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/healthz`,
    reachabilityShouldRun: () => false,
  });
  const stopNetInfo = NetInfo.addEventListener(probe);
  const retry = setInterval(() => useConnection.getState().isOnline || probe(), RETRY_MS);
  const stopConnection = useConnection.subscribe((now, before) => {
    if (now.isOnline && !before.isOnline) void refreshScreen();
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') void refreshScreen();
  });
  void Promise.allSettled([refreshUser(), dropOldestStored()]);

  return () => {
    stopNetInfo();
    clearInterval(retry);
    stopConnection();
    appState.remove();
  };
}
