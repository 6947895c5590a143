import { randomInt } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { TransferDetails } from '@wealth/domain/api/funding';
import { addDays } from '@wealth/domain/days';
import { payNowPayload } from '@wealth/domain/funding/payNow';
import { makeReference } from '@wealth/domain/funding/reference';
import { regionDay, type Region } from '@wealth/domain/regions';
import { isAnyOf } from '../../db/queries';
import type { Schema } from '../../db/schema';
import type { Ctx } from '../../runtime/context';
import { houseAccount } from '../payments/houseAccounts';

const QR_LIFETIME_DAYS = 30;

export async function issueReference(
  ctx: Ctx,
  purpose: Omit<Insertable<Schema['depositReferences']>, 'reference'>,
): Promise<string> {
  for (;;) {
    const issued = await ctx.db
      .insertInto('depositReferences')
      .values({ ...purpose, reference: makeReference((limit) => randomInt(limit)) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('reference')
      .executeTakeFirst();
    if (issued) return issued.reference;
  }
}

/**
 * References with what was announced under each: those asked for, or all ever issued, since a late
 * transfer still counts. `depositStatus` is null for a standing reference.
 */
export function listReferences(ctx: Ctx, only?: readonly string[]) {
  return ctx.db
    .selectFrom('depositReferences as r')
    .innerJoin('accounts', 'accounts.id', 'r.accountId')
    .innerJoin('users', 'users.id', 'accounts.userId')
    .leftJoin('transactions', 'transactions.id', 'r.depositId')
    .leftJoin('legalNames', 'legalNames.userId', 'accounts.userId')
    .selectAll('r')
    .select('legalName')
    .select(['accounts.userId', 'accounts.name as accountName', 'users.region'])
    .select('transactions.status as depositStatus')
    .$if(only !== undefined, (query) => query.where(isAnyOf('r.reference', only ?? [])))
    .execute();
}
export type KnownReference = Awaited<ReturnType<typeof listReferences>>[number];

export async function transferDetailsFor(
  ctx: Ctx,
  region: Region,
  { reference, amount, currency }: Pick<TransferDetails, 'reference' | 'amount' | 'currency'>,
): Promise<TransferDetails> {
  const house = await houseAccount(ctx, region, currency);
  const expiresOn = addDays(regionDay(ctx.clock.now(), region), QR_LIFETIME_DAYS);
  const payNow =
    currency === 'SGD' && house.uen
      ? payNowPayload({ uen: house.uen, name: house.payee, amount, reference, expiresOn })
      : null;
  return { ...house, reference, amount, payNow };
}
