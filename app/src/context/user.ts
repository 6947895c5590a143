import type { User } from '@wealth/domain/api/user';
import { REGIONS } from '@wealth/domain/regions';
import { createContext, useContext } from 'react';

export const UserContext = createContext<User | null>(null);

/** The signed-in user, refreshed after every write. Only for screens behind the sign-in. */
export function useUser(): User {
  const user = useContext(UserContext);
  if (!user) throw new Error('This screen needs a signed-in user.');
  return user;
}

/** The time zone that instants are shown in: the region's, wherever the phone is. */
export function useTimeZone(): string {
  return REGIONS[useContext(UserContext)?.region ?? 'SG'].timeZone;
}
