import { wholeList } from '../db/queries';
import type { Routes } from '../middleware/route';
import {
  previewAllocation,
  previewRebalance,
  updateAllocation,
} from '../services/portfolios/allocation';
import { closePortfolio } from '../services/portfolios/closing';
import { getPortfolio, listDividends, listRebalances } from '../services/portfolios/detail';
import { createGoal, deleteGoal, listGoals, updateGoal } from '../services/portfolios/goals';
import { readPortfolio } from '../services/portfolios/records';
import {
  getInventory,
  listStaffPortfolios,
  listStaffRebalances,
  postRebalances,
} from '../services/portfolios/staff';

export const portfolioRoutes: Routes = {
  createGoal: (ctx, { user, body }) => createGoal(ctx, user, body),
  listGoals: async (ctx, { user }) => wholeList(await listGoals(ctx, user.id)),
  updateGoal: (ctx, { user, params, body }) => updateGoal(ctx, user.id, params.id, body),
  async deleteGoal(ctx, { user, params }) {
    await deleteGoal(ctx, user.id, params.id);
    return { ok: true };
  },

  getPortfolio: (ctx, { user, params }) => getPortfolio(ctx, user.id, params.id),
  previewAllocation: (ctx, { user, params, body }) =>
    previewAllocation(ctx, user.id, params.id, body.allocation),
  updateAllocation: (ctx, { user, params, body }) =>
    updateAllocation(ctx, user.id, params.id, body.allocation),
  listRebalances: (ctx, { user, params, query }) => listRebalances(ctx, user.id, params.id, query),
  listDividends: (ctx, { user, params, query }) => listDividends(ctx, user.id, params.id, query),
  closePortfolio: (ctx, { user, params, body }) =>
    closePortfolio(ctx, user, params.id, body.bankAccountId),

  listStaffPortfolios: (ctx, { query }) => listStaffPortfolios(ctx, query),
  previewStaffRebalance: async (ctx, { params }) =>
    previewRebalance(ctx, await readPortfolio(ctx, params.id)),
  postStaffRebalance: async (ctx, { body }) => ({
    queued: await postRebalances(ctx, body.portfolioIds),
  }),
  listStaffRebalances: (ctx, { query }) => listStaffRebalances(ctx, query),
  getInventory,
};
