import { sql } from 'kysely';
import type { Order, OrderDetail, OrderFilter } from '@wealth/domain/api/brokerage';
import type { List } from '@wealth/domain/api/fields';
import { averagePrice } from '@wealth/domain/brokerage/gains';
import { MARKETS } from '@wealth/domain/market/markets';
import { cash, dec, units } from '@wealth/domain/money';
import { notFound } from '@wealth/domain/refusal';
import { contains, readPage } from '../../db/queries';
import type { OrderRecord } from '../../db/tables/brokerage';
import type { Ctx } from '../../runtime/context';
import { requireInstrument } from '../market/instruments';
import { priceText } from '../market/quotes';

export function toOrder<Row extends OrderRecord>(row: Row): Row & Order {
  return {
    ...row,
    currency: MARKETS[row.market].currency,
    limitPrice: row.limitPrice && priceText(row.limitPrice),
    filledQty: units(row.filledQty),
    filledAmount: cash(row.filledValue),
    avgFillPrice: dec(row.filledQty).gt(0) ? averagePrice(row.filledValue, row.filledQty) : null,
    usesFreeTrade: row.freeTradeMonth !== null,
  };
}

/** What an order holds while it works: cash for a buy, shares for a sale. */
export function heldAsset({ side, market, symbol }: OrderRecord): string {
  return side === 'buy' ? MARKETS[market].currency : symbol;
}

/** For use in a `where`. It is null for a user who has not opened one. */
export function brokerageIdOf(userId: string) {
  return sql<string>`(select id from accounts where user_id = ${userId} and type = 'brokerage')`;
}

function ordersMatching(ctx: Ctx, { status, symbol }: OrderFilter) {
  const query = ctx.db.selectFrom('orders').selectAll('orders');
  return status === 'working'
    ? query.where((is) => is.and({ symbol })).where('endedAt', 'is', null)
    : query.where((is) => is.and({ symbol, status }));
}

export async function listOrders(
  ctx: Ctx,
  userId: string,
  filter: OrderFilter,
): Promise<List<Order>> {
  const own = ordersMatching(ctx, filter).where('accountId', '=', brokerageIdOf(userId));
  const page = await readPage(own, filter);
  return { ...page, items: page.items.map(toOrder) };
}

export async function listAllOrders(
  ctx: Ctx,
  { search, ...filter }: OrderFilter & { search?: string },
): Promise<List<Order & { email: string }>> {
  const query = ordersMatching(ctx, filter)
    .innerJoin('accounts', 'accounts.id', 'orders.accountId')
    .innerJoin('users', 'users.id', 'accounts.userId')
    .select('users.email');
  const found = search
    ? query.where((is) =>
        is.or([contains('users.email', search), is('symbol', '=', search.toUpperCase())]),
      )
    : query;
  const page = await readPage(found, filter);
  return { ...page, items: page.items.map(toOrder) };
}

export function ownOrder(ctx: Ctx, userId: string, id: string): Promise<OrderRecord> {
  return ctx.db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', id)
    .where('accountId', '=', brokerageIdOf(userId))
    .executeTakeFirstOrThrow(() => notFound('This order'));
}

export async function getOrder(ctx: Ctx, userId: string, id: string): Promise<OrderDetail> {
  const order = await ownOrder(ctx, userId, id);
  const fills = await ctx.db
    .selectFrom('fills')
    .selectAll()
    .where('orderId', '=', id)
    .orderBy('seq')
    .execute();
  return {
    ...toOrder(order),
    name: (await requireInstrument(ctx, order.symbol)).name,
    fills: fills.map((fill) => ({ ...fill, id: String(fill.seq) })),
  };
}
