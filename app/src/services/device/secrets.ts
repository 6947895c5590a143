import * as Keychain from 'react-native-keychain';

/** Null also when the keychain cannot be read, as after a restore to another phone. */
export async function readSecret(name: string): Promise<string | null> {
  const entry = await Keychain.getGenericPassword({ service: name }).catch(() => null);
  return entry ? entry.password : null;
}

export async function saveSecret(name: string, secret: string): Promise<void> {
  await Keychain.setGenericPassword(name, secret, {
    service: name,
    accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
}

export async function removeSecret(name: string): Promise<void> {
  await Keychain.resetGenericPassword({ service: name });
}
