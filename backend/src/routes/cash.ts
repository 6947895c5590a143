import { regionDay } from '@wealth/domain/regions';
import { wholeList } from '../db/queries';
import type { Routes } from '../middleware/route';
import { createCashAccount, getCashAccount, listCashAccounts } from '../services/cash/accounts';
import { offeredRates, readCashRates, setCashRate } from '../services/cash/rates';

export const cashRoutes: Routes = {
  createCashAccount: (ctx, { user, body }) => createCashAccount(ctx, user, body),
  listCashAccounts: async (ctx, { user }) => wholeList(await listCashAccounts(ctx, user.id)),
  getCashAccount: (ctx, { user, params }) => getCashAccount(ctx, user.id, params.id),
  listOfferedRates: async (ctx, { user }) =>
    wholeList(await offeredRates(ctx, regionDay(ctx.clock.now(), user.region))),
  listCashRates: async (ctx) => wholeList(await readCashRates(ctx)),
  async setCashRate(ctx, { body }) {
    await setCashRate(ctx, body);
    return { ok: true };
  },
};
