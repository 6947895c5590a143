import type { ReplyOf } from '@wealth/domain/api';
import type { List, PageQuery } from '@wealth/domain/api/fields';
import type { Payout } from '@wealth/domain/api/income';
import { totalIncome } from '@wealth/domain/income/dividend';
import { notFound, Refusal } from '@wealth/domain/refusal';
import { isAnyOf, readPage } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { dividendsOf } from '../distributions/history';
import { labelOf } from '../funding/bankAccounts';
import { isLeaving, ownPortfolio, readPortfolio } from '../portfolios/records';
import { sendPayouts } from './payouts';

function selectPayouts(ctx: Ctx, userId: string) {
  return ctx.db
    .selectFrom('transactions as t')
    .innerJoin('payouts', 'payouts.id', 't.id')
    .innerJoin('bankAccounts as b', 'b.id', 'payouts.bankAccountId')
    .selectAll('t')
    .select(['dividendIds', 'b.region', 'b.bankCode', 'b.accountLast4'])
    .where('t.userId', '=', userId);
}

export async function readPayout(
  ctx: Ctx,
  userId: string,
  id: string,
): Promise<Payout & { dividendIds: string[] }> {
  const row = await selectPayouts(ctx, userId)
    .where('t.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('This payout'));
  return { ...row, bankLabel: labelOf(row) };
}

export async function listPayouts(
  ctx: Ctx,
  userId: string,
  portfolioId: string,
  page: PageQuery,
): Promise<List<Payout>> {
  await ownPortfolio(ctx, userId, portfolioId);
  const query = selectPayouts(ctx, userId).where('t.targetId', '=', portfolioId);
  const { items, nextCursor } = await readPage(query, page, { column: 't.seq' });
  return { items: items.map((row) => ({ ...row, bankLabel: labelOf(row) })), nextCursor };
}

export async function getPayout(
  ctx: Ctx,
  userId: string,
  id: string,
): Promise<ReplyOf<'getPayout'>> {
  const payout = await readPayout(ctx, userId, id);
  const dividends = await dividendsOf(ctx, payout.targetId)
    .where(isAnyOf('d.id', payout.dividendIds))
    .orderBy('d.seq')
    .execute();
  const portfolio = await readPortfolio(ctx, payout.targetId);
  const canResend = portfolio.failedPayoutId === id;
  const canChangeBank = canResend && !isLeaving(portfolio);
  return { ...payout, ...totalIncome(dividends), dividends, canResend, canChangeBank };
}

/** Sends it with whatever has gathered since, as a new payout. Call it in a transaction. */
export async function resendPayout(ctx: Ctx, userId: string, id: string): Promise<Payout> {
  const { targetId } = await readPayout(ctx, userId, id);
  const portfolio = await ownPortfolio(ctx, userId, targetId, { lock: true });
  if (portfolio.failedPayoutId !== id) {
    throw new Refusal('nothing_to_resend', 'This payout is not waiting to be sent again.', {
      status: 409,
    });
  }
  const [sent] = await sendPayouts(ctx, [portfolio]);
  if (!sent) throw new Refusal('bank_required', 'Add and verify a bank account first.');
  return readPayout(ctx, userId, sent.id);
}
