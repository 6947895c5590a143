import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's back button, and Escape in a browser. */
export function useDismissKey(isActive: boolean, dismiss: () => void): void {
  useEffect(() => {
    if (!isActive) return;
    if (Platform.OS === 'web') {
      const onKey = ({ key }: KeyboardEvent): unknown => key === 'Escape' && dismiss();
      document.addEventListener('keydown', onKey, true);
      return () => document.removeEventListener('keydown', onKey, true);
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, dismiss]);
}
