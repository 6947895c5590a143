import { wholeList } from '../db/queries';
import type { Routes } from '../middleware/route';
import { activityCsv } from '../services/records/activityCsv';
import { monthlyStatement, statementMonths } from '../services/records/monthlyStatement';
import { readMovements } from '../services/records/movements';
import { readHome } from '../services/tracking/home';
import { netWorthPerformance, portfolioPerformance } from '../services/tracking/performance';

export const trackingRoutes: Routes = {
  getHome: (ctx, { user }) => readHome(ctx, user),
  getHomePerformance: (ctx, { user, query }) => netWorthPerformance(ctx, user, query),
  getPortfolioPerformance: (ctx, { user, params, query }) =>
    portfolioPerformance(ctx, user.id, params.id, query),
  listMonthlyStatements: async (ctx, { user }) => wholeList(await statementMonths(ctx, user)),
  getMonthlyStatement: async (ctx, { user, params }) => ({
    contentType: 'application/pdf',
    fileName: `statement-${params.month}.pdf`,
    body: await monthlyStatement(ctx, user, params.month),
  }),
  exportActivity: async (ctx, { user, query }) => ({
    contentType: 'text/csv; charset=utf-8',
    fileName: 'activity.csv',
    body: activityCsv(await readMovements(ctx, user, query)),
  }),
};
