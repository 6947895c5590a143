import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function tapFeedback(): void {
  if (Platform.OS !== 'web') Haptics.selectionAsync().catch(() => undefined);
}
