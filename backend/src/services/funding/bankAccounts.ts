import { randomInt } from 'node:crypto';
import type { Selectable } from 'kysely';
import type { User } from '@wealth/domain/api/user';
import {
  BANK_FORMATS,
  bankAccountLabel,
  bankName,
  isSameName,
  MAX_BANK_ACCOUNTS,
  readBankDetails,
  VERIFICATION_AMOUNT,
  VERIFICATION_TRIES,
  verificationReference,
} from '@wealth/domain/funding/bankAccount';
import { notFound, Refusal } from '@wealth/domain/refusal';
import { REGIONS } from '@wealth/domain/regions';
import type { Schema } from '../../db/schema';
import { inTransaction, lockName, type Ctx } from '../../runtime/context';
import { createPayments, settlePayments, type Payee } from '../payments/payments';

export type StoredBankAccount = Selectable<Schema['bankAccounts']>;

export function labelOf(
  account: Pick<StoredBankAccount, 'region' | 'bankCode' | 'accountLast4'>,
): string {
  return bankAccountLabel({ ...account, bankName: bankName(account.region, account.bankCode) });
}

export function bankAccountsOf(ctx: Ctx, userId: string) {
  return ctx.db
    .selectFrom('bankAccounts')
    .selectAll('bankAccounts')
    .where('bankAccounts.userId', '=', userId)
    .where('removedAt', 'is', null)
    .orderBy('bankAccounts.seq');
}

/** Locked until the transaction ends, so it cannot be removed while something comes to depend on it. */
export function lockBankAccount(ctx: Ctx, userId: string, id: string): Promise<StoredBankAccount> {
  return bankAccountsOf(ctx, userId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('This bank account'));
}

export async function verifiedBankAccount(
  ctx: Ctx,
  userId: string,
  id: string,
  field = 'bankAccountId',
): Promise<StoredBankAccount> {
  const account = await lockBankAccount(ctx, userId, id);
  if (account.verified) return account;
  throw new Refusal('bank_unverified', 'Verify this bank account before money is sent to it.', {
    field,
  });
}

function insertBankAccount(
  ctx: Ctx,
  { accountNumber, ...account }: Payee & Pick<StoredBankAccount, 'userId' | 'region' | 'verified'>,
): Promise<StoredBankAccount> {
  return ctx.db
    .insertInto('bankAccounts')
    .values({
      ...account,
      accountLast4: accountNumber.slice(-4),
      sealedNumber: ctx.vault.encrypt(accountNumber),
      triesLeft: VERIFICATION_TRIES,
      createdAt: ctx.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** For made-up investors: an account at no real bank, which skips the small payment. */
export function addVerifiedBankAccount(
  ctx: Ctx,
  { userId, region, holderName }: Pick<StoredBankAccount, 'userId' | 'region' | 'holderName'>,
): Promise<StoredBankAccount> {
  return insertBankAccount(ctx, {
    userId,
    region,
    holderName,
    bankCode: '0'.repeat(BANK_FORMATS[region].codeDigits),
    accountNumber: String(randomInt(1e8, 1e9)),
    verified: true,
  });
}

export async function legalNameOf(ctx: Ctx, userId: string): Promise<string | null> {
  const row = await ctx.db
    .selectFrom('legalNames')
    .select('legalName')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.legalName ?? null;
}

export function addBankAccount(
  ctx: Ctx,
  { id: userId, region }: Pick<User, 'id' | 'region'>,
  typed: Omit<Payee, 'holderName'> & { holderName?: string | undefined },
): Promise<StoredBankAccount> {
  return inTransaction(ctx, async (ctx) => {
    const { bankCode, accountNumber } = readBankDetails(region, typed);
    const legalName = (await legalNameOf(ctx, userId)) ?? '';
    const { holderName = legalName } = typed;
    if (!isSameName(holderName, legalName)) {
      throw new Refusal('not_your_name', `The account must be in your legal name, ${legalName}.`, {
        field: 'holderName',
      });
    }

    await lockName(ctx, `bank-accounts:${userId}`);
    const existing = await bankAccountsOf(ctx, userId).execute();
    if (existing.length >= MAX_BANK_ACCOUNTS) {
      throw new Refusal(
        'too_many_bank_accounts',
        `You can link at most ${MAX_BANK_ACCOUNTS} bank accounts. Remove one first.`,
      );
    }
    const isTwin = ({ sealedNumber, ...other }: StoredBankAccount) =>
      other.bankCode === bankCode &&
      sealedNumber &&
      ctx.vault.decrypt(sealedNumber).toString() === accountNumber;
    if (existing.some(isTwin)) {
      throw new Refusal('bank_account_exists', 'You have already linked this account.', {
        field: 'accountNumber',
      });
    }

    const details = { userId, region, holderName, bankCode, accountNumber };
    const account = await insertBankAccount(ctx, { ...details, verified: false });
    await createPayments(ctx, [
      {
        kind: 'verification',
        userId,
        bankAccountId: account.id,
        amount: VERIFICATION_AMOUNT,
        currency: REGIONS[region].currency,
        reference: verificationReference(String(randomInt(1e6)).padStart(6, '0')),
      },
    ]);
    return account;
  });
}

async function dependants(ctx: Ctx, bankAccountId: string): Promise<string[]> {
  const unfinished = await ctx.db
    .selectFrom('payments')
    .select('kind')
    .where('bankAccountId', '=', bankAccountId)
    .where('kind', '<>', 'verification')
    .where('status', 'in', ['ready', 'sent'])
    .union(
      ctx.db
        .selectFrom('withdrawals')
        .innerJoin('transactions', 'transactions.id', 'withdrawals.id')
        .select((row) => row.cast<'withdrawal' | 'payout'>('kind', 'text').as('kind'))
        .where('bankAccountId', '=', bankAccountId)
        .where('status', '=', 'requested'),
    )
    .execute();
  const payers = await ctx.db
    .selectFrom('portfolios')
    .innerJoin('accounts', 'accounts.id', 'portfolios.id')
    .select('accounts.name')
    .where((is) => is.and({ payoutBankId: bankAccountId, payoutMode: 'payout' }))
    .where('status', 'in', ['draft', 'active'])
    .execute();
  return [
    ...unfinished.map(({ kind }) => `A ${kind} is on its way to this account.`),
    ...payers.map(({ name }) => `${name} pays its income here. Change that first.`),
  ];
}

export function removeBankAccount(ctx: Ctx, userId: string, id: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await lockBankAccount(ctx, userId, id);
    const reasons = await dependants(ctx, id);
    if (reasons.length > 0) throw new Refusal('bank_account_in_use', reasons.join(' '));

    await ctx.db
      .updateTable('bankAccounts')
      .set({ removedAt: ctx.clock.now() })
      .where('id', '=', id)
      .execute();
    await cancelVerifications(ctx, { bankAccountId: id });
  });
}

export async function cancelVerifications(
  ctx: Ctx,
  whose: { bankAccountId: string } | { userId: string },
): Promise<void> {
  const unsent = await ctx.db
    .selectFrom('payments')
    .select('id')
    .where((is) => is.and({ ...whose, kind: 'verification', status: 'ready' }))
    .execute();
  await settlePayments(
    ctx,
    unsent.map((payment) => payment.id),
    { outcome: 'cancelled' },
  );
}
