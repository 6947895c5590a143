import { randomUUID } from 'node:crypto';
import type { PayoutMode, Portfolio } from '@wealth/domain/api/portfolios';
import { cash } from '@wealth/domain/money';
import type { PortfolioType } from '@wealth/domain/portfolio/weights';
import { Refusal } from '@wealth/domain/refusal';
import { isAnyOf } from '../../db/queries';
import { inTransaction, type Ctx } from '../../runtime/context';
import { known } from '../funding/accountRules';
import { verifiedBankAccount } from '../funding/bankAccounts';
import { amountIn, readBalances } from '../ledger/balances';
import { move, pocketOf } from '../ledger/entry';
import { post } from '../ledger/post';
import { instruct } from '../portfolios/instructions';
import {
  closedRefusal,
  idsOf,
  isLeaving,
  ownPortfolio,
  readPortfolio,
  updatePortfolios,
  type PortfolioRow,
} from '../portfolios/records';
import { sendPayouts } from './payouts';

interface PayoutChoice {
  payoutMode?: PayoutMode | null;
  payoutBankId?: string | null;
}

export function notIncomeRefusal(): Refusal {
  return new Refusal('not_income', 'Only an Income portfolio pays out its dividends.', {
    field: 'payoutMode',
  });
}

export async function checkedPayoutChoice(
  ctx: Ctx,
  userId: string,
  type: PortfolioType,
  { payoutMode, payoutBankId }: PayoutChoice,
): Promise<Required<PayoutChoice>> {
  if (payoutMode !== 'payout') {
    return { payoutMode: type === 'income' ? 'reinvest' : null, payoutBankId: null };
  }
  if (type !== 'income') throw notIncomeRefusal();
  const field = 'payoutBankId';
  if (!payoutBankId) {
    throw new Refusal('bank_required', 'Choose the bank account to be paid.', { field });
  }
  await verifiedBankAccount(ctx, userId, payoutBankId, field);
  return { payoutMode, payoutBankId };
}

/** Invests the income that had gathered for a payout, in locked portfolios. */
export async function reinvestWaiting(
  ctx: Ctx,
  portfolios: readonly PortfolioRow[],
): Promise<void> {
  if (portfolios.length === 0) return;
  const ids = idsOf(portfolios);
  const balances = await readBalances(ctx, ids);
  const waiting = portfolios.flatMap((portfolio) => {
    const amount = amountIn(known(balances, portfolio.id), portfolio.currency, 'income');
    return amount.gt(0) ? { portfolio, kind: 'invest' as const, amount: cash(amount) } : [];
  });
  await post(
    ctx,
    waiting.map(({ portfolio: { id, currency }, amount }) => ({
      key: `reinvest:${randomUUID()}`,
      lines: move({
        kind: 'release',
        from: pocketOf(id, 'income'),
        to: pocketOf(id),
        asset: currency,
        amount,
      }),
    })),
  );
  await instruct(ctx, waiting);
  await ctx.db
    .updateTable('dividends')
    .set({ state: 'kept' })
    .where(isAnyOf('accountId', ids))
    .where('state', '=', 'waiting')
    .execute();
  await updatePortfolios(ctx, ids, { payoutDueAt: null, failedPayoutId: null });
}

/** A new bank account also gets, at once, a payout that the old one turned down. */
export function updatePayoutSettings(
  ctx: Ctx,
  userId: string,
  id: string,
  wanted: PayoutChoice,
): Promise<Portfolio> {
  return inTransaction(ctx, async (ctx) => {
    const before = await ownPortfolio(ctx, userId, id, { lock: true });
    if (before.type !== 'income') throw notIncomeRefusal();
    if (isLeaving(before)) throw closedRefusal(before);
    const choice = await checkedPayoutChoice(ctx, userId, before.type, wanted);
    await updatePortfolios(ctx, [id], choice);
    const portfolio = { ...before, ...choice };
    if (choice.payoutMode === 'reinvest') await reinvestWaiting(ctx, [portfolio]);
    else if (before.failedPayoutId && choice.payoutBankId !== before.payoutBankId) {
      await sendPayouts(ctx, [portfolio]);
    }
    return readPortfolio(ctx, id);
  });
}
