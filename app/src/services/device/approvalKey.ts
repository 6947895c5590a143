import * as LocalAuthentication from 'expo-local-authentication';
import * as Keychain from 'react-native-keychain';

const serviceOf = (userId: string) => ({ service: `approval.${userId}` });

export async function hasBiometrics(): Promise<boolean> {
  const level = await LocalAuthentication.getEnrolledLevelAsync().catch(() => null);
  return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
}

/** Shows no prompt. */
export function hasApprovalKey(userId: string): Promise<boolean> {
  return Keychain.hasGenericPassword(serviceOf(userId)).catch(() => false);
}

/** Enrolling another face or finger makes the key unreadable. */
export async function saveApprovalKey(userId: string, key: string): Promise<void> {
  await Keychain.setGenericPassword(userId, key, {
    ...serviceOf(userId),
    accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM,
  });
}

/** Asks for Face ID or a fingerprint. Null when the user declines or is not recognised. */
export async function unlockApprovalKey(userId: string, title: string): Promise<string | null> {
  const entry = await Keychain.getGenericPassword({
    ...serviceOf(userId),
    accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title },
  }).catch(() => null);
  return entry ? entry.password : null;
}

export async function forgetApprovalKey(userId: string): Promise<void> {
  await Keychain.resetGenericPassword(serviceOf(userId));
}
