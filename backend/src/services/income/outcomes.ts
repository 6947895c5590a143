import { sql } from 'kysely';
import { isAnyOf } from '../../db/queries';
import { lockAccounts } from '../accounts/accounts';
import { byId, known } from '../funding/accountRules';
import { move, pocketOf, type Line } from '../ledger/entry';
import { post } from '../ledger/post';
import { queueMail } from '../mail/mail';
import type { Payment, PaymentHook } from '../payments/payments';
import { finishClosing, reopen } from '../portfolios/lifecycle';
import { isLeaving, readPortfolios, type PortfolioRow } from '../portfolios/records';
import { advanceTransactions } from '../transactions/transactions';
import { scheduleRetries } from './schedule';
import { reinvestWaiting } from './settings';

const FAILED_PAYOUT_MAIL = {
  subject: 'Your income payout did not arrive',
  text: 'Your bank did not accept an income payout. The money is safe in your portfolio. Open the app to see why, and to send it again or choose another bank account.',
};

function linesFor({ status, currency: asset, amount }: Payment, portfolioId: string): Line[] {
  const [waiting, held] = [pocketOf(portfolioId, 'income'), pocketOf(portfolioId, 'income_held')];
  if (status === 'paid') return move({ kind: 'payout', from: held, to: 'bank', asset, amount });
  if (status === 'returned')
    return move({ kind: 'payout', from: 'bank', to: waiting, asset, amount });
  return move({ kind: 'release', from: held, to: waiting, asset, amount });
}

/** A payout that does not arrive goes back to the income that waits. */
export const bookPayouts: PaymentHook = async (ctx, payments) => {
  const ids = payments.flatMap(({ transactionId }) => transactionId ?? []);
  const payouts = byId(
    await ctx.db
      .selectFrom('payouts')
      .select(['id', 'portfolioId'])
      .where(isAnyOf('id', ids))
      .execute(),
  );
  const ended = payments.map((payment) => ({ ...known(payouts, payment.transactionId), payment }));
  const portfolioIds = ended.map(({ portfolioId }) => portfolioId);
  await lockAccounts(ctx, portfolioIds);
  await post(
    ctx,
    ended.map(({ id, portfolioId, payment }) => ({
      key: `payout:${id}:${payment.status}`,
      relatedId: id,
      lines: linesFor(payment, portfolioId),
    })),
  );
  const isPaid = payments[0]?.status === 'paid';
  await advanceTransactions(
    ctx,
    ended.map(({ id, payment }) => ({ id, reason: payment.reason })),
    { from: ['requested', 'processing', 'paid'], to: isPaid ? 'paid' : 'failed' },
  );
  const portfolios = await readPortfolios(ctx, portfolioIds);
  if (isPaid) return finishClosing(ctx, portfolios);

  await sql`
    with back as (
      update dividends set state = 'waiting'
      where id in (select unnest(dividend_ids) from payouts where id = any(${ids}))
    )
    update portfolios p set failed_payout_id = o.id from payouts o
    where o.id = any(${ids}) and p.id = o.portfolio_id
  `.execute(ctx.db);
  for (const { userId } of portfolios) await queueMail(ctx, userId, FAILED_PAYOUT_MAIL);
  await reopen(ctx, portfolios.filter(isLeaving), 'closing');
  const stillPays = (each: PortfolioRow): boolean =>
    each.payoutMode === 'payout' || isLeaving(each);
  await scheduleRetries(ctx, portfolios.filter(stillPays));
  await reinvestWaiting(
    ctx,
    portfolios.filter((each) => !stillPays(each)),
  );
};
