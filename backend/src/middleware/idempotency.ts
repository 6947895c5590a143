import type { Request } from 'express';
import type { Call } from '@wealth/domain/api/call';
import { Refusal } from '@wealth/domain/refusal';
import type { Ctx } from '../runtime/context';
import type { Input } from './input';

export interface Answer {
  status: number;
  reply: unknown;
}

export interface RequestKey {
  userId: string;
  key: string;
  fingerprint: string;
}

/** The second factor and the expected fee are left out of the fingerprint: a retry may carry newer ones. */
export function requestKey(
  ctx: Ctx,
  request: Request,
  call: Call,
  userId: string,
  { params, body }: Input,
): RequestKey | null {
  const key = call.idempotencyKey && request.get('idempotency-key');
  if (!key && call.idempotencyKey !== 'required') return null;
  if (!key || key.length > 200) {
    throw new Refusal(
      'idempotency_key',
      'Send an Idempotency-Key header of up to 200 characters, new for each request.',
      { status: 400 },
    );
  }
  return {
    userId,
    key,
    fingerprint: ctx.vault.keyedHash(
      JSON.stringify([call.path, params, { ...body, secondFactor: null, expectedFee: null }]),
    ),
  };
}

/** Takes the key, or returns the first answer given under it. A concurrent twin waits here. */
export async function claimKey(ctx: Ctx, claim: RequestKey): Promise<Answer | null> {
  const taken = await ctx.db
    .insertInto('idempotencyKeys')
    .values({ ...claim, createdAt: new Date() })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (taken.numInsertedOrUpdatedRows) return null;

  const first = await ctx.db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'status', 'reply'])
    .where('userId', '=', claim.userId)
    .where('key', '=', claim.key)
    .$narrowType<{ status: number }>()
    .executeTakeFirstOrThrow();
  if (first.fingerprint === claim.fingerprint) return first;
  throw new Refusal(
    'idempotency_conflict',
    'This Idempotency-Key was used for a different request.',
    { status: 409 },
  );
}

export async function storeAnswer(
  ctx: Ctx,
  { userId, key }: RequestKey,
  answer: Answer,
): Promise<void> {
  await ctx.db
    .updateTable('idempotencyKeys')
    .set({ status: answer.status, reply: JSON.stringify(answer.reply) })
    .where('userId', '=', userId)
    .where('key', '=', key)
    .execute();
}

export async function releaseKey(ctx: Ctx, { userId, key }: RequestKey): Promise<void> {
  await ctx.db
    .deleteFrom('idempotencyKeys')
    .where('userId', '=', userId)
    .where('key', '=', key)
    .execute();
}
