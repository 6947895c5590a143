import { otherCurrency } from '@wealth/domain/brokerage/conversion';
import { wholeList } from '../db/queries';
import type { Routes } from '../middleware/route';
import { brokerageTerms, getBrokerage, openBrokerage } from '../services/brokerage/account';
import { createPlan, deletePlan, listPlans, setPlanStatus } from '../services/brokerage/autoInvest';
import type { Broker } from '../services/brokerage/broker';
import { cancelOrder } from '../services/brokerage/cancelOrders';
import { tradeConfirmation } from '../services/brokerage/confirmation';
import { convertCash } from '../services/brokerage/conversion';
import { getOrder, listAllOrders, listOrders } from '../services/brokerage/orders';
import { placeOrder, previewOrder } from '../services/brokerage/placeOrder';
import { listPositions } from '../services/brokerage/positions';
import { currentRate } from '../services/funding/conversions';

export function brokerageRoutes(broker: Broker | null): Routes {
  return {
    getBrokerageTerms: (ctx, { user }) => brokerageTerms(ctx, broker, user),
    openBrokerage: (ctx, { user }) => openBrokerage(ctx, user),
    getBrokerage: (ctx, { user }) => getBrokerage(ctx, user),
    getConversionRate: (ctx, { query }) => currentRate(ctx, query.from, otherCurrency(query.from)),
    convertCash: (ctx, { user, body }) => convertCash(ctx, user.id, body),
    previewOrder: (ctx, { user, body }) => previewOrder(ctx, broker, user, body),
    placeOrder: (ctx, { user, body }) => placeOrder(ctx, broker, user, body),
    cancelOrder: (ctx, { user, params }) => cancelOrder(ctx, broker, user.id, params.id),
    listOrders: (ctx, { user, query }) => listOrders(ctx, user.id, query),
    getOrder: (ctx, { user, params }) => getOrder(ctx, user.id, params.id),
    getTradeConfirmation: (ctx, { user, params }) => tradeConfirmation(ctx, user, params.id),
    listPositions: (ctx, { user, query }) => listPositions(ctx, user, query.include),
    listAutoInvestPlans: async (ctx, { user }) => wholeList(await listPlans(ctx, user.id)),
    createAutoInvestPlan: (ctx, { user, body }) => createPlan(ctx, user, body),
    updateAutoInvestPlan: (ctx, { user, params, body }) =>
      setPlanStatus(ctx, user, params.id, body.status),
    async deleteAutoInvestPlan(ctx, { user, params }) {
      await deletePlan(ctx, user.id, params.id);
      return { ok: true };
    },
    listAllOrders: (ctx, { query }) => listAllOrders(ctx, query),
  };
}
