import { brokerageRoutes } from '../../routes/brokerage';
import type { Feature, Wiring } from '../../runtime/feature';
import { wake } from '../../runtime/jobs';
import { sandboxBroker } from '../../sandbox/broker';
import { registerProduct } from '../../services/accounts/product';
import { deleteAllPlans } from '../../services/brokerage/autoInvest';
import { autoInvestJob } from '../../services/brokerage/autoInvestRuns';
import { ORDERS_SIGNAL, QUOTES_WANTED_SIGNAL } from '../../services/brokerage/broker';
import { expireOrders } from '../../services/brokerage/cancelOrders';
import { listOrders } from '../../services/brokerage/orders';
import { brokerageProduct } from '../../services/brokerage/product';

export function brokerageFeature({ ctx }: Wiring): Feature {
  const broker = ctx.config.MODE === 'sandbox' ? sandboxBroker() : null;
  registerProduct('brokerage', brokerageProduct);
  return {
    routes: brokerageRoutes(broker),
    jobs: [
      expireOrders,
      {
        name: ORDERS_SIGNAL,
        on: ['quotes', 'closures', QUOTES_WANTED_SIGNAL],
        run: async (ctx) => broker?.catchUp(ctx),
      },
      autoInvestJob(broker),
    ],
    prepare: (ctx) => wake(ctx, ORDERS_SIGNAL),
    async deletionBlockers(ctx, userId) {
      const { items } = await listOrders(ctx, userId, { status: 'working', limit: 100 });
      return [...new Set(items.map(({ symbol }) => `Brokerage has an open order for ${symbol}`))];
    },
    onLeave: deleteAllPlans,
  };
}
