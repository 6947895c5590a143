import { formatMoney } from '@wealth/domain/format';
import { cash, dec } from '@wealth/domain/money';
import { Refusal } from '@wealth/domain/refusal';
import { setAccountsClosed } from '../accounts/accounts';
import type { DepositTerms, Product } from '../accounts/product';
import { amountIn, balancesOf, readBalances } from '../ledger/balances';
import { advanceTransactions } from '../transactions/transactions';
import { getCashAccount } from './accounts';
import { creditFlexi } from './interest';
import { startTerms } from './lifecycle';
import { readCash, type CashRecord } from './records';

function termsOf({ kind, status, name, principal }: CashRecord): DepositTerms {
  if (kind === 'flexi') return { isFlexi: true };
  if (status === 'pending') return { fixedAmount: cash(principal ?? 0) };
  return { refusal: `${name} is already funded. Open another account to add more.` };
}

export const cashProduct: Product = {
  async checkDeposit(ctx, account, { amount }) {
    const { refusal, fixedAmount } = (await readCash(ctx, [account])).map(termsOf)[0] ?? {};
    if (refusal) throw new Refusal('takes_no_deposits', refusal);
    if (fixedAmount && !dec(amount).eq(fixedAmount)) {
      const message = `${account.name} takes one deposit of ${formatMoney(fixedAmount, account.currency)}.`;
      throw new Refusal('fixed_amount', message, { field: 'amount' });
    }
  },
  depositTerms: async (ctx, accounts) =>
    new Map((await readCash(ctx, accounts)).map((record) => [record.id, termsOf(record)])),
  async putToWork(ctx, deposits) {
    const changes = deposits.map(({ id }) => ({ id }));
    await advanceTransactions(ctx, changes, { from: ['matched'], to: 'invested' });
    await startTerms(ctx, deposits);
  },
  async withdrawable(ctx, { userId, id }) {
    const { withdrawable, status, maturityDate } = await getCashAccount(ctx, userId, id);
    return {
      amount: dec(withdrawable),
      lockedUntil: status === 'active' ? maturityDate : null,
      businessDays: 0,
    };
  },
  async raiseCash(ctx, account, { amount }) {
    const available = amountIn(await balancesOf(ctx, account.id), account.currency, 'available');
    if (available.lte(amount)) {
      const records = await readCash(ctx, [account]);
      await creditFlexi(
        ctx,
        records.filter(({ kind }) => kind === 'flexi'),
      );
    }
    return dec(amount);
  },
  async afterWithdrawals(ctx, withdrawals) {
    const records = await readCash(
      ctx,
      withdrawals.map(({ targetId }) => ({ id: targetId })),
    );
    const matured = records.filter(({ status }) => status === 'matured').map(({ id }) => id);
    if (matured.length === 0) return;
    const balances = await readBalances(ctx, matured);
    await setAccountsClosed(
      ctx,
      matured.filter((id) => balances.get(id)?.length === 0),
    );
  },
};
