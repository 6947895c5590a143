import { sql } from 'kysely';
import { inTransaction, type Ctx } from '../../runtime/context';
import { wake, type Job } from '../../runtime/jobs';

export interface Letter {
  subject: string;
  text: string;
}

export interface Mailer {
  deliver(ctx: Ctx, to: { userId: string; email: string }, letter: Letter): Promise<void>;
}

const MAIL_JOB = 'mail';
const RETRY_MS = 5 * 60_000;
const MAX_ATTEMPTS = 12;

/** Commits with the caller's transaction and leaves later, so no reply waits for a mail server. */
export async function queueMail(ctx: Ctx, userId: string, letter: Letter): Promise<void> {
  await ctx.db
    .insertInto('queuedMail')
    .values({ userId, content: ctx.vault.encrypt(JSON.stringify(letter)) })
    .execute();
  await wake(ctx, MAIL_JOB);
}

/** False once the queue is empty or the mail server has failed. */
async function deliverNext(ctx: Ctx, mailer: Mailer): Promise<boolean> {
  const mail = await ctx.db
    .selectFrom('queuedMail')
    .innerJoin('users', 'users.id', 'queuedMail.userId')
    .select(['seq', 'userId', 'email', 'content', 'attempts'])
    .orderBy('attempts')
    .orderBy('seq')
    .limit(1)
    .forUpdate('queuedMail')
    .skipLocked()
    .executeTakeFirst();
  if (!mail) return false;

  const letter = JSON.parse(ctx.vault.decrypt(mail.content).toString()) as Letter;
  const failure = await mailer.deliver(ctx, mail, letter).then(
    () => null,
    (error: { code?: string }) => error.code ?? 'unknown',
  );
  const isFinal = !failure || mail.attempts + 1 >= MAX_ATTEMPTS;
  const settle = isFinal
    ? ctx.db.deleteFrom('queuedMail').where('seq', '=', mail.seq)
    : ctx.db
        .updateTable('queuedMail')
        .set({ attempts: sql`attempts + 1` })
        .where('seq', '=', mail.seq);
  await settle.execute();
  if (!failure) return true;

  // Only the code is logged, since a mail server's message can quote the address.
  ctx.log.warn({ code: failure, givenUp: isFinal }, 'A mail could not be sent');
  await wake(ctx, MAIL_JOB, new Date(ctx.clock.now().getTime() + RETRY_MS));
  return false;
}

export function mailJob(mailer: Mailer): Job {
  return {
    name: MAIL_JOB,
    async run(ctx) {
      while (await inTransaction(ctx, (ctx) => deliverNext(ctx, mailer)));
    },
  };
}
