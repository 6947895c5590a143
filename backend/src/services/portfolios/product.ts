import type { Transaction } from '@wealth/domain/api/transactions';
import { cash, dec, max, sum, ZERO, type Decimal } from '@wealth/domain/money';
import { stakeValue } from '@wealth/domain/portfolio/dealing';
import { Refusal } from '@wealth/domain/refusal';
import type { Ctx } from '../../runtime/context';
import type { Product } from '../accounts/product';
import { byId, known } from '../funding/accountRules';
import { amountIn, balancesOf, readBalances } from '../ledger/balances';
import { advanceTransactions } from '../transactions/transactions';
import {
  instruct,
  instructionsOf,
  readInstructions,
  removeInstructions,
  type Instruction,
} from './instructions';
import { finishClosing, reopen } from './lifecycle';
import { readLatestPrices } from './prices';
import {
  closedRefusal,
  idsOf,
  isLeaving,
  readPortfolio,
  readPortfolios,
  type PortfolioRow,
} from './records';
import { isHeld, positionsOf, priced } from './stakes';

function totalOf(queue: readonly Instruction[], kind: Instruction['kind']): Decimal {
  return sum(queue.filter((each) => each.kind === kind).map(({ amount }) => amount ?? 0));
}

export function isEmptying(queue: readonly Instruction[]): boolean {
  return queue.some(({ kind, amount }) => kind === 'withdraw' && !amount);
}

/** The value at the latest prices, less what earlier withdrawals will take. */
export async function withdrawableAmount(ctx: Ctx, portfolio: PortfolioRow): Promise<Decimal> {
  const queue = await instructionsOf(ctx, portfolio.id);
  if (isEmptying(queue)) return ZERO;
  const balances = await balancesOf(ctx, portfolio.id);
  const held = positionsOf(portfolio, balances).filter(isHeld);
  const symbols = held.map(({ symbol }) => symbol);
  const stakes = priced(held, portfolio.currency, await readLatestPrices(ctx, symbols));
  if (!stakes) throw new Refusal('no_price', 'A fund has no price at the moment. Try again later.');
  const value = sum(stakes.map(stakeValue)).plus(
    amountIn(balances, portfolio.currency, 'available'),
  );
  return max(value.minus(totalOf(queue, 'withdraw')), 0);
}

function portfoliosOf(ctx: Ctx, transactions: readonly Transaction[]): Promise<PortfolioRow[]> {
  return readPortfolios(
    ctx,
    transactions.map(({ targetId }) => targetId),
  );
}

/** Cash that has come back from a withdrawal is invested again at the next close. */
async function reinvestIdleCash(ctx: Ctx, portfolios: PortfolioRow[]): Promise<void> {
  if (portfolios.length === 0) return;
  const balances = await readBalances(ctx, idsOf(portfolios));
  const queues = await readInstructions(ctx, idsOf(portfolios));
  await instruct(
    ctx,
    portfolios.flatMap((portfolio) => {
      const available = amountIn(known(balances, portfolio.id), portfolio.currency, 'available');
      const idle = available.minus(totalOf(known(queues, portfolio.id), 'invest'));
      return idle.gt(0) ? { portfolio, kind: 'invest' as const, amount: cash(idle) } : [];
    }),
  );
}

export const portfolioProduct: Product = {
  async checkDeposit(ctx, account) {
    const portfolio = await readPortfolio(ctx, account.id);
    if (isLeaving(portfolio)) throw closedRefusal(portfolio);
  },

  async depositTerms(ctx, accounts) {
    const leaving = (await readPortfolios(ctx, idsOf(accounts))).filter(isLeaving);
    return new Map(leaving.map((each) => [each.id, { refusal: closedRefusal(each).message }]));
  },

  async putToWork(ctx, deposits) {
    const portfolios = await portfoliosOf(ctx, deposits);
    await reopen(ctx, portfolios, 'active');
    const found = byId(portfolios);
    await instruct(
      ctx,
      deposits.map(({ id, targetId, amount }) => ({
        portfolio: known(found, targetId),
        kind: 'invest',
        amount,
        transactionId: id,
      })),
    );
  },

  async withdrawable(ctx, account) {
    const amount = await withdrawableAmount(ctx, await readPortfolio(ctx, account.id));
    return { amount, lockedUntil: null, businessDays: 1 };
  },

  /** Cash that is not invested yet can leave at once. Anything more waits for a sale. */
  async raiseCash(ctx, account, withdrawal, { all }) {
    const portfolio = await readPortfolio(ctx, account.id);
    const balances = await balancesOf(ctx, account.id);
    const queue = await instructionsOf(ctx, account.id);
    const available = amountIn(balances, portfolio.currency, 'available');
    const hasUnits = positionsOf(portfolio, balances).some(isHeld);
    const isFirst = !queue.some(({ kind }) => kind === 'withdraw');

    if (isFirst && !hasUnits && (all || available.eq(withdrawal.amount))) {
      const deposits = queue.flatMap(({ transactionId: id }) => (id ? { id } : []));
      await advanceTransactions(ctx, deposits, { from: ['matched'], to: 'invested' });
      await removeInstructions(ctx, queue);
      return available;
    }
    if (isFirst && !all && available.gte(withdrawal.amount)) return dec(withdrawal.amount);
    const amount = all ? null : withdrawal.amount;
    await instruct(ctx, [{ portfolio, kind: 'withdraw', amount, transactionId: withdrawal.id }]);
    return null;
  },

  /** A close that is cancelled is called off. One that fails keeps its cash, to be sent again. */
  async afterWithdrawals(ctx, withdrawals) {
    const portfolios = await portfoliosOf(ctx, withdrawals);
    const ended = (status: Transaction['status']): PortfolioRow[] => {
      const ids = new Set(
        withdrawals.flatMap((each) => (each.status === status ? each.targetId : [])),
      );
      return portfolios.filter(({ id }) => ids.has(id));
    };
    const [cancelled, failed] = [ended('cancelled'), ended('failed')];
    await reopen(ctx, cancelled, 'active');
    await reopen(ctx, failed.filter(isLeaving), 'closing');
    await reinvestIdleCash(ctx, [...cancelled, ...failed.filter((each) => !isLeaving(each))]);
    await finishClosing(ctx, portfolios);
  },
};
