import type { Routes } from '../middleware/route';
import { readHome } from '../services/tracking/home';
import { netWorthPerformance, portfolioPerformance } from '../services/tracking/performance';

export const trackingRoutes: Routes = {
  getHome: (ctx, { user }) => readHome(ctx, user),
  getHomePerformance: (ctx, { user, query }) => netWorthPerformance(ctx, user, query),
  getPortfolioPerformance: (ctx, { user, params, query }) =>
    portfolioPerformance(ctx, user.id, params.id, query),
};
