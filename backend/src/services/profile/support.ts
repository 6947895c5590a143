import type { Calls, ReplyOf } from '@wealth/domain/api';
import type { ParsedInput } from '@wealth/domain/api/call';
import type { List } from '@wealth/domain/api/fields';
import type { InboxItem, SupportRequest } from '@wealth/domain/api/profile';
import type { User } from '@wealth/domain/api/user';
import { notFound, Refusal } from '@wealth/domain/refusal';
import { readPage } from '../../db/queries';
import { inTransaction, type Ctx } from '../../runtime/context';
import { limitAttempts } from '../identity/rateLimits';
import { letters } from '../mail/letters';
import { queueMail } from '../mail/mail';
import { readSettings } from '../settings/settings';

const MESSAGES_SHOWN = 100;

export async function readSupport(ctx: Ctx, user: User): Promise<ReplyOf<'getSupport'>> {
  const { name, supportHours, supportEmail } = (await readSettings(ctx)).entity[user.region];
  const requests = await ctx.db
    .selectFrom('supportRequests')
    .selectAll()
    .where('userId', '=', user.id)
    .orderBy('seq', 'desc')
    .limit(MESSAGES_SHOWN)
    .execute();
  return { entityName: name, supportHours, supportEmail, requests };
}

export async function contactSupport(
  ctx: Ctx,
  user: User,
  message: ParsedInput<Calls['contactSupport']>['body'],
): Promise<SupportRequest> {
  await limitAttempts(ctx, 'support', user.id);
  return ctx.db
    .insertInto('supportRequests')
    .values({ ...message, userId: user.id, region: user.region, createdAt: ctx.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function supportMessages(ctx: Ctx, status: 'open' | 'answered') {
  return ctx.db
    .selectFrom('supportRequests')
    .where('answer', status === 'open' ? 'is' : 'is not', null);
}

export function listSupportInbox(
  ctx: Ctx,
  { status, ...page }: ParsedInput<Calls['listSupportInbox']>['query'],
): Promise<List<InboxItem>> {
  const messages = supportMessages(ctx, status)
    .innerJoin('users', 'users.id', 'supportRequests.userId')
    .leftJoin('legalNames', 'legalNames.userId', 'users.id')
    .selectAll('supportRequests')
    .select(['email', 'legalName']);
  return readPage(messages, page, { order: status === 'open' ? 'asc' : 'desc' });
}

export function answerSupportRequest(
  ctx: Ctx,
  id: string,
  answer: string,
): Promise<SupportRequest> {
  return inTransaction(ctx, async (ctx) => {
    const request = await ctx.db
      .selectFrom('supportRequests')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow(() => notFound('This message'));
    if (request.answer !== null) {
      throw new Refusal('already_answered', 'This message has been answered already.', {
        status: 409,
      });
    }
    const reply = { answer, answeredAt: ctx.clock.now().toISOString() };
    await ctx.db.updateTable('supportRequests').set(reply).where('id', '=', id).execute();
    await queueMail(ctx, request.userId, letters.supportAnswered());
    return { ...request, ...reply };
  });
}
