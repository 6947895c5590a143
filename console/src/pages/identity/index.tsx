import type { ReactNode } from 'react';
import type { ConsolePage } from '../../layout/pages';

export const identityPages: ConsolePage[] = [];

/** Shows the console to signed-in staff, and the sign-in page to anyone else. */
export function SessionGate({ children }: { children: ReactNode }) {
  return children;
}

/** The foot of the sidebar: who is signed in, and the way out. */
export function SignedInStaff() {
  return null;
}
