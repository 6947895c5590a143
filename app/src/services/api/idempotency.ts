import { DAY_MS } from '@wealth/domain/days';
import { getRandomBytes } from 'expo-crypto';
import { v4 as randomUuid, v5 as hashedUuid } from 'uuid';
import { z } from 'zod';
import { readStored, removeStored, store } from '../storage';
import { asFailure } from './failure';

const unanswered = z.object({ key: z.string(), sentAtMs: z.number() });

/**
 * Stores a key before sending, and keeps it until the server has answered. So the same request,
 * repeated after a lost reply or a restart, gets the first answer and moves no money twice.
 */
export async function withIdempotencyKey<Reply>(
  request: unknown,
  send: (key: string) => Promise<Reply>,
): Promise<Reply> {
  // Hashed, since a request can hold a bank account number.
  const slot = `unanswered:${hashedUuid(JSON.stringify(request), hashedUuid.URL)}`;
  const earlier = await readStored(slot, unanswered);
  const isRetry = earlier !== undefined && Date.now() - earlier.sentAtMs < DAY_MS;
  const key = isRetry ? earlier.key : randomUuid({ random: getRandomBytes(16) });
  await store(slot, { key, sentAtMs: Date.now() });
  try {
    const reply = await send(key);
    await removeStored([slot]);
    return reply;
  } catch (error) {
    // A refused retry, say for a mistyped code, tells nothing about the first attempt.
    if (asFailure(error).isRefusal && !isRetry) await removeStored([slot]);
    throw error;
  }
}
