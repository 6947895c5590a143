import { Platform } from 'react-native';

/** Lets the web app start without a connection, as an installed app does. Needs HTTPS or localhost. */
export function keepAppOffline(): void {
  if (Platform.OS !== 'web' || __DEV__) return;
  void navigator.serviceWorker?.register('/serviceWorker.js').catch(() => undefined);
}
