import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Transaction } from '@wealth/domain/api/transactions';
import { arrivesOn } from '@wealth/domain/funding/arrival';
import { cash, dec } from '@wealth/domain/money';
import { isAnyOf, rowsAs } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import type { Job } from '../../runtime/jobs';
import { known } from '../funding/accountRules';
import { labelOf, type StoredBankAccount } from '../funding/bankAccounts';
import { amountIn, readBalances } from '../ledger/balances';
import { move, pocketOf } from '../ledger/entry';
import { post } from '../ledger/post';
import { createPayments } from '../payments/payments';
import {
  idsOf,
  inLockedChunks,
  isLeaving,
  readPortfolios,
  updatePortfolios,
  type PortfolioRow,
} from '../portfolios/records';
import { readSettings } from '../settings/settings';
import { recordTransactions } from '../transactions/transactions';
import { PAYOUTS_JOB, scheduleRetries } from './schedule';

export const payoutsJob: Job = {
  name: PAYOUTS_JOB,
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('portfolios')
      .select('id')
      .where('payoutDueAt', '<=', ctx.clock.now().toISOString())
      .execute();
    await inLockedChunks(ctx, idsOf(due), async (ctx, ids) => {
      await sendPayouts(ctx, await readPortfolios(ctx, ids));
    });
  },
};

/** The chosen account, or if it has been removed since, another of the user's verified ones. */
export async function readPayoutBanks(
  ctx: Ctx,
  portfolios: readonly PortfolioRow[],
): Promise<(portfolio: PortfolioRow) => StoredBankAccount | undefined> {
  const owners = portfolios.map(({ userId }) => userId);
  const banks = await ctx.db
    .selectFrom('bankAccounts')
    .selectAll()
    .where(isAnyOf('userId', owners))
    .where('verified', '=', true)
    .where('removedAt', 'is', null)
    .orderBy('seq', 'desc')
    .execute();
  return (portfolio) => {
    const chosen = isLeaving(portfolio) ? portfolio.closingBankId : portfolio.payoutBankId;
    const own = banks.filter(({ userId }) => userId === portfolio.userId);
    return own.find(({ id }) => id === chosen) ?? own[0];
  };
}

/**
 * Sends all the income that waits in each locked portfolio. Less than the minimum carries
 * forward, except from a portfolio that is closing and after a failed payout.
 */
export async function sendPayouts(
  ctx: Ctx,
  portfolios: readonly PortfolioRow[],
): Promise<Transaction[]> {
  const { minimumPayout } = await readSettings(ctx);
  const balances = await readBalances(ctx, idsOf(portfolios));
  const bankOf = await readPayoutBanks(ctx, portfolios);
  const payable = portfolios.flatMap((portfolio) => {
    const amount = amountIn(known(balances, portfolio.id), portfolio.currency, 'income');
    const least = isLeaving(portfolio) || portfolio.failedPayoutId ? dec('0.01') : minimumPayout;
    return amount.gte(least) ? { portfolio, amount: cash(amount), bank: bankOf(portfolio) } : [];
  });
  await updatePortfolios(ctx, idsOf(portfolios), { payoutDueAt: null });
  await scheduleRetries(
    ctx,
    payable.flatMap(({ portfolio, bank }) => (bank ? [] : portfolio)),
  );

  const payouts = payable.flatMap(({ portfolio, amount, bank }) =>
    bank
      ? {
          id: randomUUID(),
          userId: portfolio.userId,
          targetType: 'portfolio' as const,
          targetId: portfolio.id,
          kind: 'payout' as const,
          status: 'requested' as const,
          amount,
          currency: portfolio.currency,
          description: `Income to ${labelOf(bank)}`,
          expectedOn: arrivesOn(ctx.clock.now(), portfolio.region, portfolio),
          bankAccountId: bank.id,
        }
      : [],
  );
  if (payouts.length === 0) return [];
  const transactions = await recordTransactions(ctx, payouts);
  await post(
    ctx,
    payouts.map(({ id, targetId, amount, currency }) => ({
      key: `payout:${id}:hold`,
      relatedId: id,
      lines: move({
        kind: 'hold',
        from: pocketOf(targetId, 'income'),
        to: pocketOf(targetId, 'income_held'),
        asset: currency,
        amount,
      }),
    })),
  );
  const paying = payouts.map(({ targetId }) => targetId);
  await sql`
    with sent as (
      update dividends set state = 'sent' where account_id = any(${paying}) and state = 'waiting'
      returning id, account_id
    )
    insert into payouts (id, portfolio_id, bank_account_id, dividend_ids)
    select p.id, p.target_id, p.bank_account_id, array_remove(array_agg(sent.id), null)
    from ${rowsAs('p', payouts, { id: 'uuid', targetId: 'uuid', bankAccountId: 'uuid' })}
    left join sent on sent.account_id = p.target_id
    group by 1, 2, 3
  `.execute(ctx.db);
  await updatePortfolios(ctx, paying, { failedPayoutId: null });
  const references = new Map(transactions.map(({ id, reference }) => [id, reference]));
  await createPayments(
    ctx,
    payouts.map((each) => ({
      ...each,
      transactionId: each.id,
      reference: known(references, each.id),
    })),
  );
  return transactions;
}
