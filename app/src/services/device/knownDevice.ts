import * as Device from 'expo-device';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { readSecret, saveSecret } from './secrets';

/** What this device is called in the user's list of known devices. */
export function deviceName(): string {
  if (Platform.OS !== 'web') return Device.deviceName ?? Device.modelName ?? Platform.OS;
  return [t('auth.browser'), Device.modelName ?? Device.osName].filter(Boolean).join(', ');
}

const secretOf = (email: string): string => `device.${email.trim().toLowerCase()}`;

/** The secret that spares this device the code at sign-in. It outlives a sign-out. */
export function readDeviceToken(email: string): Promise<string | null> {
  return readSecret(secretOf(email));
}

export function saveDeviceToken(email: string, deviceToken: string): Promise<void> {
  return saveSecret(secretOf(email), deviceToken);
}
