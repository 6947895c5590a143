import { wholeList } from '../db/queries';
import type { Routes } from '../middleware/route';
import { addBankAccount, legalNameOf, removeBankAccount } from '../services/funding/bankAccounts';
import {
  getBankAccount,
  listBankAccounts,
  verifyBankAccount,
} from '../services/funding/bankVerification';
import { currentRate } from '../services/funding/conversions';
import { cancelDeposit, createDeposit, matchDeposit } from '../services/funding/deposits';
import { getMovement, listFundingAccounts } from '../services/funding/overview';
import { readQueue } from '../services/funding/queues';
import {
  createRecurringDeposit,
  deleteRecurringDeposit,
  listRecurringDeposits,
  updateRecurringDeposit,
} from '../services/funding/recurringDeposits';
import { cancelWithdrawal, declineWithdrawal } from '../services/funding/withdrawalOutcomes';
import { moveMoney, requestWithdrawal } from '../services/funding/withdrawals';
import {
  canEditHouseAccounts,
  listHouseAccounts,
  setHouseAccount,
} from '../services/payments/houseAccounts';

export const fundingRoutes: Routes = {
  listFundingAccounts: async (ctx, { user }) => wholeList(await listFundingAccounts(ctx, user)),
  getMovement: (ctx, { user, params }) => getMovement(ctx, user, params.id),
  getTransferRate: (ctx, { query }) => currentRate(ctx, query.from, query.to),
  createDeposit: (ctx, { user, body }) => createDeposit(ctx, user, body),
  cancelDeposit: (ctx, { user, params }) => cancelDeposit(ctx, user.id, params.id),
  createWithdrawal: (ctx, { user, body }) => requestWithdrawal(ctx, user, body),
  cancelWithdrawal: (ctx, { user, params }) => cancelWithdrawal(ctx, user.id, params.id),
  moveMoney: (ctx, { user, body }) => moveMoney(ctx, user, body),

  listRecurringDeposits: async (ctx, { user, query }) =>
    wholeList(await listRecurringDeposits(ctx, user, query)),
  createRecurringDeposit: (ctx, { user, body }) => createRecurringDeposit(ctx, user, body),
  updateRecurringDeposit: (ctx, { user, params, body }) =>
    updateRecurringDeposit(ctx, user, params.id, body),
  async deleteRecurringDeposit(ctx, { user, params }) {
    await deleteRecurringDeposit(ctx, user, params.id);
    return { ok: true };
  },

  listBankAccounts: async (ctx, { user }) => ({
    ...wholeList(await listBankAccounts(ctx, user.id)),
    legalName: await legalNameOf(ctx, user.id),
  }),
  async addBankAccount(ctx, { user, body }) {
    return getBankAccount(ctx, user.id, (await addBankAccount(ctx, user, body)).id);
  },
  async verifyBankAccount(ctx, { user, params, body }) {
    await verifyBankAccount(ctx, user.id, params.id, body.code);
    return getBankAccount(ctx, user.id, params.id);
  },
  async removeBankAccount(ctx, { user, params }) {
    await removeBankAccount(ctx, user.id, params.id);
    return { ok: true };
  },

  listDepositQueue: (ctx, { query }) => readQueue(ctx, 'deposit', query),
  listWithdrawalQueue: (ctx, { query }) => readQueue(ctx, 'withdrawal', query),
  matchDeposit: (ctx, { params, body }) => matchDeposit(ctx, params.id, body.amount),
  declineWithdrawal: (ctx, { params, body }) => declineWithdrawal(ctx, params.id, body.reason),
  listHouseAccounts: async (ctx) => ({
    ...wholeList(await listHouseAccounts(ctx)),
    canEdit: canEditHouseAccounts(ctx),
  }),
  setHouseAccount: (ctx, { params, body }) => setHouseAccount(ctx, { ...params, ...body }),
};
