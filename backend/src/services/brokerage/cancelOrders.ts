import type { Expression, SqlBool } from 'kysely';
import { sql } from 'kysely';
import type { Order } from '@wealth/domain/api/brokerage';
import { ORDER_LIFETIME_DAYS } from '@wealth/domain/brokerage/planOrder';
import { Refusal } from '@wealth/domain/refusal';
import { isAnyOf } from '../../db/queries';
import { inTransaction, type Ctx } from '../../runtime/context';
import { wake, type Job } from '../../runtime/jobs';
import { ORDERS_SIGNAL, requireBroker, type Broker } from './broker';
import { ownOrder, toOrder } from './orders';
import { applyReports } from './reports';

function requestCancellation(ctx: Ctx, ids: readonly string[]) {
  return ctx.db
    .updateTable('orders')
    .set({ cancelRequestedAt: ctx.clock.now().toISOString() })
    .where(isAnyOf('id', ids))
    .where('cancelRequestedAt', 'is', null);
}

/** Asks the broker, who has the last word: a fill that came first stands. Safe to repeat. */
export async function cancelOrder(
  ctx: Ctx,
  broker: Broker | null,
  userId: string,
  id: string,
): Promise<Order> {
  let order = await ownOrder(ctx, userId, id);
  if (!order.endedAt) {
    const link = requireBroker(broker);
    await requestCancellation(ctx, [id]).where('endedAt', 'is', null).execute();
    await link.cancel(ctx, order);
    order = await ownOrder(ctx, userId, id);
  }
  if (order.status === 'filled' || order.status === 'rejected') {
    throw new Refusal(
      'order_ended',
      `This order was ${order.status} before it could be cancelled.`,
    );
  }
  return toOrder(order);
}

/** Ends orders at once, without waiting for the broker, and has the broker told. */
async function withdrawOrders(ctx: Ctx, which: Expression<SqlBool>, reason: string): Promise<void> {
  const found = await ctx.db
    .selectFrom('orders')
    .select('id')
    .where('endedAt', 'is', null)
    .where(which)
    .execute();
  if (found.length === 0) return;
  const ids = found.map(({ id }) => id);
  await inTransaction(ctx, async (ctx) => {
    await applyReports(
      ctx,
      ids.map((orderId) => ({ orderId, kind: 'cancelled', reason })),
    );
    await requestCancellation(ctx, ids).where('status', '=', 'cancelled').execute();
    await wake(ctx, ORDERS_SIGNAL);
  });
}

/** Call before posting a split. Afterwards none of these shares is held. */
export function cancelOrdersForSplit(ctx: Ctx, symbol: string): Promise<void> {
  const reason = `${symbol} shares were split, which changes their price and number.`;
  return withdrawOrders(ctx, sql<SqlBool>`symbol = ${symbol}`, reason);
}

export const expireOrders: Job = {
  name: 'expireOrders',
  run: (ctx) =>
    withdrawOrders(
      ctx,
      sql<SqlBool>`expires_at <= ${ctx.clock.now()}`,
      `The order expired after ${ORDER_LIFETIME_DAYS} days.`,
    ),
};
