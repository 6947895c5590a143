import { create } from 'zustand';
import { useUser } from '../context/user';
import { requireOnline } from '../services/toast';

export const useIdentityNotice = create(() => ({ isOpen: false }));

/**
 * Wraps what a money button does: `onPress={guard(() => navigate('Deposit', target))}`.
 * Offline it shows a toast, and before the identity is approved it says where the check stands.
 */
export function useMoneyGuard(): (action: () => unknown) => () => void {
  const { kycStatus } = useUser();
  return (action) => () => {
    if (!requireOnline()) return;
    if (kycStatus === 'approved') action();
    else useIdentityNotice.setState({ isOpen: true });
  };
}
