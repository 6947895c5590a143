import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain, so secrets sit in the site's own storage.
const keyOf = (name: string): string => `secret:${name}`;

export function readSecret(name: string): Promise<string | null> {
  return AsyncStorage.getItem(keyOf(name));
}

export function saveSecret(name: string, secret: string): Promise<void> {
  return AsyncStorage.setItem(keyOf(name), secret);
}

export function removeSecret(name: string): Promise<void> {
  return AsyncStorage.removeItem(keyOf(name));
}
