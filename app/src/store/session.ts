import { user as userSchema, type User } from '@wealth/domain/api/user';
import { create } from 'zustand';
import { readSecret, removeSecret, saveSecret } from '../services/device/secrets';
import { readStored, removeStored, store, storedKeys } from '../services/storage';

interface Session {
  token: string;
  user: User;
}

const TOKEN_SECRET = 'session';
const USER_KEY = 'profile';

export const useSession = create<Session | { token: null; user: null }>(() => ({
  token: null,
  user: null,
}));

export async function restoreSession(): Promise<void> {
  const [token, user] = await Promise.all([
    readSecret(TOKEN_SECRET),
    readStored(USER_KEY, userSchema),
  ]);
  if (token && user) useSession.setState({ token, user });
}

/** Leaves the signed-out screens for Home, Onboarding or the staff queues. */
export async function startSession({ token, user }: Session): Promise<void> {
  await removeStored(await storedKeys());
  await Promise.all([saveSecret(TOKEN_SECRET, token), store(USER_KEY, user)]);
  useSession.setState({ token, user });
}

/** Forgets the token and all of the user's cached data, and returns to Welcome. */
export async function endSession(): Promise<void> {
  useSession.setState({ token: null, user: null });
  await Promise.all([removeSecret(TOKEN_SECRET), storedKeys().then(removeStored)]);
}

export async function updateUser(user: User): Promise<void> {
  const session = useSession.getState();
  if (session.user?.id !== user.id || JSON.stringify(session.user) === JSON.stringify(user)) return;
  useSession.setState({ user });
  await store(USER_KEY, user);
}
