import { dec } from '@wealth/domain/money';
import type { Product } from '../accounts/product';
import { amountIn, balancesOf } from '../ledger/balances';
import { advanceTransactions } from '../transactions/transactions';

/** Brokerage cash stays cash: a deposit can be spent at once, and a withdrawal never sells shares. */
export const brokerageProduct: Product = {
  checkDeposit: async () => undefined,
  async putToWork(ctx, deposits) {
    const changes = deposits.map(({ id }) => ({ id }));
    await advanceTransactions(ctx, changes, { from: ['matched'], to: 'invested' });
  },
  withdrawable: async (ctx, account, currency) => ({
    amount: amountIn(await balancesOf(ctx, account.id), currency, 'available'),
    lockedUntil: null,
    businessDays: 0,
  }),
  raiseCash: async (_ctx, _account, withdrawal) => dec(withdrawal.amount),
  afterWithdrawals: async () => undefined,
};
