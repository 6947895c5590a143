import { randomUUID } from 'node:crypto';
import { REGIONS } from '@wealth/domain/regions';
import { sha256 } from '../../src/runtime/vault';

async function signedIn(server, { region = 'SG', kycStatus = 'approved', role }, channel) {
  const { db, clock } = server.ctx;
  const token = randomUUID();
  const user = await db
    .insertInto('users')
    .values({
      email: `${token}@example.test`,
      region,
      role,
      kycStatus,
      displayCurrency: REGIONS[region].currency,
      createdAt: clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await db
    .insertInto('sessions')
    .values({ userId: user.id, tokenHash: sha256(token), channel })
    .execute();
  return { ...server.as({ authorization: `Bearer ${token}` }), user, token };
}

/** A client with `call`, `refusal` and `send`, and the investor's `user`, `secondFactor` and `bankAccountId`. */
export function investor(server, options = {}) {
  return signedIn(server, { ...options, role: 'investor' }, 'app');
}

/** A client signed in to the console. */
export function staff(server) {
  return signedIn(server, { role: 'staff' }, 'console');
}
