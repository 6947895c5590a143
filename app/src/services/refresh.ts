import { reloadWatched } from '../store/cache';
import { usePreferences } from '../store/preferences';
import { updateUser, useSession } from '../store/session';
import { request } from './api/client';
import { startCrashReports } from './crashReports';

export async function refreshPlatform(): Promise<void> {
  const { mode, sentryDsn } = await request('getPlatform', {});
  usePreferences.setState({ isSandbox: mode === 'sandbox' });
  startCrashReports(sentryDsn);
}

export async function refreshUser(): Promise<void> {
  if (useSession.getState().token) await updateUser(await request('getMe', {}));
}

/** Fetches the user and all that the screen in front shows. Each read reports its own failure. */
export async function refreshScreen(): Promise<void> {
  await Promise.allSettled([refreshUser(), reloadWatched()]);
}
