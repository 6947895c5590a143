import { sql } from 'kysely';
import type { OrderStatus } from '@wealth/domain/brokerage/orderState';
import { NO_TRADES, type TradeTotals } from '@wealth/domain/brokerage/gains';
import { dec } from '@wealth/domain/money';
import { isAnyOf, rowsAs } from '../../db/queries';
import type { Topic } from '../../runtime/bus';
import { afterCommit, inTransaction, type Ctx } from '../../runtime/context';
import { post } from '../ledger/post';
import { readRates } from '../market/rates';
import { recordTransactions } from '../transactions/transactions';
import type { Report } from './broker';
import { applyReport, type Batch, type Holding, type LockedOrder } from './orderLife';

export const ORDER_UPDATED: Topic<{ userId: string; orderId: string; status: OrderStatus }> = {
  name: 'orders',
};

const ORDER_CHANGES = {
  id: 'uuid',
  status: 'text',
  rejectReason: 'text',
  fee: 'numeric',
  feeCharged: 'numeric',
  freeTradeMonth: 'text',
  held: 'numeric',
  filledQty: 'numeric',
  filledValue: 'numeric',
  endedAt: 'timestamptz',
} as const;

const FILL_COLUMNS = {
  orderId: 'uuid',
  executionId: 'text',
  qty: 'numeric',
  price: 'numeric',
  amount: 'numeric',
} as const;

type OrderWithHolding = LockedOrder & { owned: string; cost: string; totals: TradeTotals | null };

/** An account's lock guards its orders too. They come back oldest first. */
async function lockOrders(ctx: Ctx, ids: readonly string[]): Promise<OrderWithHolding[]> {
  await sql`
    select from accounts where id = any (array(select account_id from orders where ${isAnyOf('id', ids)}))
    order by id for no key update
  `.execute(ctx.db);
  const { rows } = await sql<OrderWithHolding>`
    select o.*, a.user_id, t.totals, b.owned, b.cost,
      array(select execution_id from fills where order_id = o.id) as execution_ids
    from orders o
    join accounts a on a.id = o.account_id
    left join trade_totals t on (t.account_id, t.symbol) = (o.account_id, o.symbol)
    cross join lateral (
      select coalesce(sum(amount), 0) as owned, coalesce(sum(cost), 0) as cost
      from balances where account_id = o.account_id and asset = o.symbol
    ) b
    where ${isAnyOf('o.id', ids)} order by o.seq
  `.execute(ctx.db);
  return rows;
}

async function save(ctx: Ctx, batch: Batch): Promise<void> {
  const totals = [...batch.traded].map((each) => ({
    ...each,
    totals: JSON.stringify(each.totals),
  }));
  await sql`
    with filled as (
      insert into fills (order_id, execution_id, qty, price, amount, at)
      select order_id, execution_id, qty, price, amount, ${batch.now}
      from ${rowsAs('f', batch.fills, FILL_COLUMNS)} order by position
    ), totalled as (
      insert into trade_totals (account_id, symbol, totals)
      select account_id, symbol, totals
      from ${rowsAs('t', totals, { accountId: 'uuid', symbol: 'text', totals: 'jsonb' })}
      on conflict (account_id, symbol) do update set totals = excluded.totals
    )
    update orders o set
      status = c.status, reject_reason = c.reject_reason, fee = c.fee, fee_charged = c.fee_charged,
      free_trade_month = c.free_trade_month, held = c.held, filled_qty = c.filled_qty,
      filled_value = c.filled_value, ended_at = c.ended_at
    from ${rowsAs('c', [...batch.changed], ORDER_CHANGES)} where o.id = c.id
  `.execute(ctx.db);
  await post(ctx, batch.entries);
  await recordTransactions(ctx, batch.activity);
}

/**
 * The one way that an accepted order changes. `decide` sees the orders under lock, so what it
 * reports cannot race another fill or a cancellation.
 */
export async function advanceOrders(
  ctx: Ctx,
  orderIds: readonly string[],
  decide: (ctx: Ctx, orders: readonly LockedOrder[]) => Promise<Report[]> | Report[],
): Promise<void> {
  if (orderIds.length === 0) return;
  await inTransaction(ctx, async (ctx) => {
    const orders = await lockOrders(ctx, orderIds);
    const reports = await decide(ctx, orders);
    if (reports.length === 0) return;

    const holdings = new Map<string, Holding>();
    const holdingOf = ({ accountId, symbol, owned, cost, totals }: OrderWithHolding): Holding => {
      const opening = {
        accountId,
        symbol,
        qty: dec(owned),
        cost: dec(cost),
        totals: totals ?? NO_TRADES,
      };
      const holding = holdings.get(accountId + symbol) ?? opening;
      holdings.set(accountId + symbol, holding);
      return holding;
    };
    const batch: Batch = {
      now: ctx.clock.now().toISOString(),
      rates: await readRates(ctx),
      changed: new Set(),
      traded: new Set(),
      fills: [],
      entries: [],
      activity: [],
      strays: [],
    };
    const byId = new Map(orders.map((order) => [order.id, order]));
    for (const report of reports) {
      const order = byId.get(report.orderId);
      if (order) applyReport(batch, order, holdingOf(order), report);
      else ctx.log.error({ orderId: report.orderId }, 'The broker reported on an unknown order');
    }
    await save(ctx, batch);

    for (const { orderId, executionId } of batch.strays) {
      ctx.log.error({ orderId, executionId }, 'A fill did not fit its order and went to inventory');
    }
    afterCommit(ctx, ({ bus }) => {
      for (const { userId, id, status } of batch.changed) {
        bus.publish(ORDER_UPDATED, { userId, orderId: id, status });
      }
    });
  });
}

/** For a broker that answers in its own time. Each fill applies once, however often it is reported. */
export function applyReports(ctx: Ctx, reports: Report[]): Promise<void> {
  return advanceOrders(
    ctx,
    reports.map((report) => report.orderId),
    () => reports,
  );
}
