import { sql } from 'kysely';
import type { ReplyOf } from '@wealth/domain/api';
import type { List, PageQuery } from '@wealth/domain/api/fields';
import type { KycCheck, KycRecord, KycSubmission } from '@wealth/domain/api/identity';
import type { User } from '@wealth/domain/api/user';
import {
  birthDateProblem,
  ID_TYPE_NAMES,
  idNumberProblem,
  normaliseIdNumber,
  REGION_ID_TYPES,
} from '@wealth/domain/identity/documents';
import { riskProfileOf } from '@wealth/domain/identity/risk';
import { notFound, Refusal } from '@wealth/domain/refusal';
import { regionDay } from '@wealth/domain/regions';
import { readPage } from '../../db/queries';
import { inTransaction, type Ctx } from '../../runtime/context';
import { readUser, updateUser } from '../identity/credentials';

const RECORD_COLUMNS = [
  'kycRecords.id',
  'kycRecords.region',
  'userId',
  'status',
  'legalName',
  'dob',
  'nationality',
  'residentialCountry',
  'idType',
  'idLast4',
  'reason',
  'submittedAt',
  'reviewedAt',
] as const;

function idNumberHash(ctx: Ctx, typed: string): string {
  return ctx.vault.keyedHash(`id ${normaliseIdNumber(typed)}`);
}

export function checkSubmission(ctx: Ctx, user: User, submission: KycSubmission): void {
  if (user.kycStatus === 'approved' || user.kycStatus === 'kyc_pending') {
    const state = user.kycStatus === 'approved' ? 'already verified' : 'being checked';
    throw new Refusal('kyc_submitted', `Your identity is ${state}.`, { status: 409 });
  }
  const accepted = REGION_ID_TYPES[user.region];
  const problems = {
    dob: birthDateProblem(submission.dob, regionDay(ctx.clock.now(), user.region)),
    idType: accepted.includes(submission.idType)
      ? null
      : `Use one of these: ${accepted.map((type) => ID_TYPE_NAMES[type]).join(', ')}.`,
    idNumber: idNumberProblem(submission.idType, submission.idNumber),
  };
  for (const [field, problem] of Object.entries(problems)) {
    if (problem) throw new Refusal('invalid_input', problem, { field });
  }
}

export function saveRiskAnswers(ctx: Ctx, userId: string, answers: number[]): Promise<User> {
  return inTransaction(ctx, async (ctx) => {
    const user = await updateUser(ctx, userId, riskProfileOf(answers));
    await ctx.db
      .insertInto('riskAnswers')
      .values({ userId, answers })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ answers }))
      .execute();
    return user;
  });
}

/** The photo is a JPEG from `cleanIdPhoto`. */
export function submitKyc(
  ctx: Ctx,
  userId: string,
  submission: KycSubmission,
  photo: Buffer,
): Promise<User> {
  const { idNumber, riskAnswers, ...details } = submission;
  return inTransaction(ctx, async (ctx) => {
    const user = await readUser(ctx, userId, { lock: true });
    checkSubmission(ctx, user, submission);
    await ctx.db
      .updateTable('kycRecords')
      .set({ isCurrent: false })
      .where('userId', '=', userId)
      .execute();
    await ctx.db
      .insertInto('kycRecords')
      .values({
        ...details,
        userId,
        region: user.region,
        idNumberHash: idNumberHash(ctx, idNumber),
        idLast4: normaliseIdNumber(idNumber).slice(-4),
        idPhoto: ctx.vault.encrypt(photo),
        submittedAt: ctx.clock.now(),
      })
      .execute();
    await saveRiskAnswers(ctx, userId, riskAnswers);
    return updateUser(ctx, userId, { kycStatus: 'kyc_pending' });
  });
}

export function currentKyc(ctx: Ctx, userId: string): Promise<KycRecord | undefined> {
  return ctx.db
    .selectFrom('kycRecords')
    .select(RECORD_COLUMNS)
    .where((is) => is.and({ userId, isCurrent: true }))
    .executeTakeFirst();
}

export async function readKyc(ctx: Ctx, user: User): Promise<ReplyOf<'getKyc'>> {
  const risk = await ctx.db
    .selectFrom('riskAnswers')
    .select('answers')
    .where('userId', '=', user.id)
    .executeTakeFirst();
  return {
    record: (await currentKyc(ctx, user.id)) ?? null,
    riskAnswers: risk?.answers ?? null,
  };
}

export function pendingChecks(ctx: Ctx) {
  return ctx.db.selectFrom('kycRecords').where(sql<boolean>`status = 'kyc_pending' and is_current`);
}

export function listKycChecks(ctx: Ctx, page: PageQuery): Promise<List<KycCheck>> {
  const checks = pendingChecks(ctx)
    .innerJoin('users', 'users.id', 'kycRecords.userId')
    .select([...RECORD_COLUMNS, 'seq', 'email'])
    .select([
      sql<string | null>`(
        select reason from kyc_records earlier
        where earlier.user_id = kyc_records.user_id and not earlier.is_current
        order by earlier.seq desc limit 1
      )`.as('earlierReason'),
      sql<number>`(
        select count(distinct other.user_id)::int from kyc_records other
        where other.id_number_hash = kyc_records.id_number_hash and other.user_id <> kyc_records.user_id
      )`.as('sameIdAccounts'),
    ]);
  return readPage(checks, page, { order: 'asc' });
}

export async function readIdPhoto(ctx: Ctx, id: string): Promise<Buffer> {
  const { idPhoto } = await ctx.db
    .selectFrom('kycRecords')
    .select('idPhoto')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('This identity check'));
  return ctx.vault.decrypt(idPhoto);
}

export type Decision = { reviewedBy: string | null } & (
  { status: 'approved'; idNumber?: string } | { status: 'rejected'; reason: string }
);

/** Decides one submission, so a reviewer never approves details that arrived after they looked. */
export function decideKyc(ctx: Ctx, id: string, decision: Decision): Promise<KycRecord> {
  return inTransaction(ctx, async (ctx) => {
    const record = await ctx.db
      .selectFrom('kycRecords')
      .select(['userId', 'idNumberHash'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('This identity check'));
    const { status, reviewedBy } = decision;
    const readFromPhoto = status === 'approved' && decision.idNumber;
    if (readFromPhoto && idNumberHash(ctx, readFromPhoto) !== record.idNumberHash) {
      const message = 'This is not the number that the investor gave.';
      throw new Refusal('id_mismatch', message, { field: 'idNumber' });
    }

    await updateUser(ctx, record.userId, { kycStatus: status });
    const reason = status === 'rejected' ? decision.reason : null;
    return ctx.db
      .updateTable('kycRecords')
      .set({ status, reason, reviewedBy, reviewedAt: ctx.clock.now() })
      .where((is) => is.and({ id, status: 'kyc_pending', isCurrent: true }))
      .returning(RECORD_COLUMNS)
      .executeTakeFirstOrThrow(
        () =>
          new Refusal('kyc_decided', 'This check is no longer waiting for review.', {
            status: 409,
          }),
      );
  });
}
