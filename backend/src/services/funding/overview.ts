import type { FundingAccount, Movement } from '@wealth/domain/api/funding';
import { heldCurrencies, transferCurrencies } from '@wealth/domain/funding/currencies';
import { cash, dec } from '@wealth/domain/money';
import { REGIONS } from '@wealth/domain/regions';
import type { Ctx } from '../../runtime/context';
import { productOf } from '../accounts/product';
import { getTransaction } from '../transactions/transactions';
import { known, readDepositTerms, type Owner } from './accountRules';
import { labelOf } from './bankAccounts';
import { transferDetailsFor } from './references';

export async function listFundingAccounts(ctx: Ctx, owner: Owner): Promise<FundingAccount[]> {
  const accounts = await ctx.db
    .selectFrom('accounts')
    .selectAll()
    .where('userId', '=', owner.id)
    .where('closedAt', 'is', null)
    .$if(!REGIONS[owner.region].hasBrokerage, (query) => query.where('type', '<>', 'brokerage'))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const terms = await readDepositTerms(ctx, accounts);

  return Promise.all(
    accounts.map(async (account) => {
      const balances = await Promise.all(
        heldCurrencies(account).map(async (currency) => {
          const free = await productOf(account.type).withdrawable(ctx, account, currency);
          return { ...free, currency, withdrawable: cash(free.amount) };
        }),
      );
      const { refusal = null, fixedAmount = null, isFlexi = false } = known(terms, account.id);
      return {
        ...account,
        balances,
        transferCurrencies: transferCurrencies(account, owner.region),
        fixedDeposit: fixedAmount,
        noDepositsReason: refusal,
        isFlexi,
        lockedUntil: balances[0]?.lockedUntil ?? null,
        sellingDays: balances[0]?.businessDays ?? 0,
      };
    }),
  );
}

export async function getMovement(ctx: Ctx, owner: Owner, id: string): Promise<Movement> {
  const transaction = await getTransaction(ctx, owner.id, id);
  const { kind, status, relatedId, targetType } = transaction;
  // Money that came from one's own account is told by the withdrawal that sent it.
  const sourceId = (kind === 'deposit' && relatedId) || id;
  const facts = await ctx.db
    .selectFrom('accounts')
    .leftJoin('withdrawals as w', (join) => join.on('w.id', '=', sourceId))
    .leftJoin('accounts as other', (join) =>
      join.onRef('other.id', '=', kind === 'deposit' ? 'w.accountId' : 'w.toAccountId'),
    )
    .leftJoin('payments', (join) => join.on('payments.transactionId', '=', id))
    .leftJoin('depositReferences as r', (join) =>
      join.on('r.reference', '=', transaction.reference).on('r.depositId', '=', id),
    )
    .select(['accounts.name as accountName', 'accounts.closedAt', 'other.name as otherName'])
    .select(['w.raisedAt', 'payments.status as paymentStatus', 'r.amount as announced'])
    .select((row) =>
      row.fn.coalesce('w.bankAccountId', 'payments.bankAccountId').as('bankAccountId'),
    )
    .select('r.currency as announcedCurrency')
    .where('accounts.id', '=', transaction.targetId)
    .executeTakeFirstOrThrow();
  const { bankAccountId, otherName, raisedAt, announced } = facts;
  const bank =
    bankAccountId &&
    (await ctx.db
      .selectFrom('bankAccounts')
      .selectAll()
      .where('id', '=', bankAccountId)
      .executeTakeFirst());
  const conversion = await ctx.db
    .selectFrom('transferConversions')
    .selectAll()
    .where('transactionId', '=', sourceId)
    .executeTakeFirst();

  const isWithdrawal = kind === 'withdrawal';
  const isAwaited = kind === 'deposit' && status === 'pending';
  const differs =
    facts.announcedCurrency === transaction.currency && !dec(announced ?? 0).eq(transaction.amount);
  return {
    ...transaction,
    accountName: facts.accountName,
    route: otherName ? 'own_account' : bank || kind === 'deposit' ? 'bank' : 'none',
    counterpartName: bank ? labelOf(bank) : otherName,
    bankAccountId,
    announcedAmount: differs ? announced : null,
    isSelling: isWithdrawal && status === 'requested' && !raisedAt,
    soldAt: isWithdrawal && targetType === 'portfolio' ? raisedAt : null,
    conversion: conversion ?? null,
    transferDetails: isAwaited ? await transferDetailsFor(ctx, owner.region, transaction) : null,
    canCancel: isAwaited || (isWithdrawal && facts.paymentStatus === 'ready'),
    canSendAgain: isWithdrawal && status === 'failed' && !!bank && !facts.closedAt,
  };
}
