import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useConnection } from '../store/connection';

export type ToastKind = 'success' | 'error' | 'info';

export function showToast(message: string, kind: ToastKind = 'success'): void {
  Toast.show({ type: kind, text1: message, visibilityTime: kind === 'success' ? 3000 : 6000 });
  AccessibilityInfo.announceForAccessibility(message);
}

/** False, with a toast, while offline. Nothing is queued for later. */
export function requireOnline(): boolean {
  const { isOnline } = useConnection.getState();
  if (!isOnline) showToast(t('common.offline.toast'), 'info');
  return isOnline;
}
