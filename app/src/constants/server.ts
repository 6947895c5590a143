import { Platform } from 'react-native';

/** The web app is served by its own API. A phone build is given the address. */
export const SERVER_URL =
  Platform.OS === 'web'
    ? window.location.origin
    : (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:4000').replace(/\/+$/, '');
