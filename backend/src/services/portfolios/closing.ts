import type { Portfolio } from '@wealth/domain/api/portfolios';
import type { User } from '@wealth/domain/api/user';
import type { Ctx } from '../../runtime/context';
import { verifiedBankAccount } from '../funding/bankAccounts';
import { requestWithdrawal } from '../funding/withdrawals';
import { sendPayouts } from '../income/payouts';
import { balancesOf } from '../ledger/balances';
import { instruct, instructionsOf } from './instructions';
import { cancelPendingDeposits, finishClosing } from './lifecycle';
import { isEmptying, withdrawableAmount } from './product';
import { closedRefusal, ownPortfolio, readPortfolio, updatePortfolios } from './records';
import { isHeld, positionsOf } from './stakes';

/**
 * Sells everything and sends it, with any income that waits, to the bank. Call it in a transaction.
 * Asking again while `closing` sends whatever has come back or arrived since.
 */
export async function closePortfolio(
  ctx: Ctx,
  user: Pick<User, 'id' | 'region'>,
  id: string,
  bankAccountId: string,
): Promise<Portfolio> {
  const before = await ownPortfolio(ctx, user.id, id, { lock: true });
  if (before.status === 'closed') throw closedRefusal(before);
  await verifiedBankAccount(ctx, user.id, bankAccountId);
  const changes = { status: 'closing', closingBankId: bankAccountId } as const;
  const portfolio = { ...before, ...changes };
  await updatePortfolios(ctx, [id], changes);
  await cancelPendingDeposits(ctx, id, 'The portfolio was closed.');

  if ((await withdrawableAmount(ctx, portfolio)).gt(0)) {
    const { currency } = portfolio;
    const target = { targetType: 'portfolio', targetId: id } as const;
    await requestWithdrawal(ctx, user, { ...target, all: true, currency, bankAccountId });
  } else if (
    positionsOf(portfolio, await balancesOf(ctx, id)).some(isHeld) &&
    !isEmptying(await instructionsOf(ctx, id))
  ) {
    // Units that are worth nothing, or that earlier withdrawals are expected to use up.
    await instruct(ctx, [{ portfolio, kind: 'withdraw' }]);
  }
  await sendPayouts(ctx, [portfolio]);
  await finishClosing(ctx, [portfolio]);
  return readPortfolio(ctx, id);
}
