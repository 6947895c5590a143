import { dayIn, type Day } from '@wealth/domain/days';
import { useEffect, useState } from 'react';
import { useTimeZone } from '../context/user';
import { useConnection } from '../store/connection';

/** The server's time, renewed every `everyMs`. */
export function useServerNow(everyMs = 60_000): Date {
  const clockOffsetMs = useConnection((state) => state.clockOffsetMs);
  const [deviceMs, setDeviceMs] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setDeviceMs(Date.now());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = useConnection.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return new Date(deviceMs + clockOffsetMs);
}

/** Today in the user's region, by the server's clock. */
export function useToday(): Day {
  return dayIn(useServerNow(), useTimeZone());
}
