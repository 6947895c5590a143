// A browser has nowhere to lock a key behind a face or a finger, so it always asks for a code.
export const hasBiometrics = async (): Promise<boolean> => false;
export const hasApprovalKey = hasBiometrics;
export const unlockApprovalKey = async (): Promise<null> => null;
export const forgetApprovalKey = async (): Promise<void> => undefined;
export const saveApprovalKey = forgetApprovalKey;
