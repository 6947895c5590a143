import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Everything under this prefix belongs to whoever is signed in. */
const PREFIX = 'user:';

/** Undefined when nothing is stored, or what is stored no longer fits the schema. */
export async function readStored<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    const text = await AsyncStorage.getItem(PREFIX + key);
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function store(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(PREFIX + key, JSON.stringify(value));
}

export async function storedKeys(startingWith = ''): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(PREFIX + startingWith))
    .map((key) => key.slice(PREFIX.length));
}

export async function removeStored(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => PREFIX + key));
}
