import { create } from 'zustand';

interface Connection {
  /** Whether the last call reached the server. */
  isOnline: boolean;
  /** How far the server's clock is ahead of this device's. */
  clockOffsetMs: number;
}

const CLOCK_JITTER_MS = 2000;

export const useConnection = create<Connection>(() => ({ isOnline: true, clockOffsetMs: 0 }));

export function noteServerTime(instant: string | undefined): void {
  const clockOffsetMs = Date.parse(instant ?? '') - Date.now();
  const drift = Math.abs(clockOffsetMs - useConnection.getState().clockOffsetMs);
  if (drift > CLOCK_JITTER_MS) useConnection.setState({ clockOffsetMs });
}

/** The time by the server's clock, which in a sandbox can be years from the device's. */
export function serverNow(): Date {
  return new Date(Date.now() + useConnection.getState().clockOffsetMs);
}
