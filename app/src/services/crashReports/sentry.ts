import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { scrubEvent } from './scrub';

export { addBreadcrumb, captureException } from '@sentry/react-native';

export function start(dsn: string): void {
  Sentry.init({
    dsn,
    // The native SDKs report by themselves, past `beforeSend`, and keep unsent events on disk.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    defaultIntegrations: false,
    integrations: [
      Sentry.dedupeIntegration(),
      Platform.OS === 'web'
        ? Sentry.browserGlobalHandlersIntegration()
        : Sentry.reactNativeErrorHandlersIntegration(),
    ],
    beforeSend: scrubEvent,
  });
}
