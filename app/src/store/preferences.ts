import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const preferences = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  /** Remembered so that the badge also shows after a start without a connection. */
  isSandbox: z.boolean(),
});
type Preferences = z.output<typeof preferences>;
export type ThemePreference = Preferences['theme'];

/** What belongs to the device, and so outlives a sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', isSandbox: false }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, defaults) => preferences.safeParse(stored).data ?? defaults,
    skipHydration: true,
  }),
);

export function setThemePreference(theme: ThemePreference): void {
  usePreferences.setState({ theme });
}
