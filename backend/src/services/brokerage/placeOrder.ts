import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Order, OrderRequest } from '@wealth/domain/api/brokerage';
import { ORDER_LIFETIME_DAYS, planOrder, type OrderPlan } from '@wealth/domain/brokerage/planOrder';
import { DAY_MS } from '@wealth/domain/days';
import { formatMoney } from '@wealth/domain/format';
import { marketStatus } from '@wealth/domain/market/calendar';
import { cash, dec, units } from '@wealth/domain/money';
import { Refusal } from '@wealth/domain/refusal';
import type { OrderRecord } from '../../db/tables/brokerage';
import { afterCommit, type Ctx } from '../../runtime/context';
import { inRecordingTransaction, RecordedRefusal } from '../../runtime/recordedRefusal';
import { hold } from '../ledger/entry';
import { post } from '../ledger/post';
import { readClosures } from '../market/closures';
import { requireInstrument } from '../market/instruments';
import { readSettings } from '../settings/settings';
import { currentMonth, notOpened, type Trader } from './account';
import { QUOTES_WANTED_SIGNAL, requireBroker, type Broker } from './broker';
import { expireOrders } from './cancelOrders';
import { heldAsset, toOrder } from './orders';
import { wakeOnce } from './wakeOnce';

const INSUFFICIENT_FUNDS = 'Insufficient funds';
const MINUTE_MS = 60_000;

interface Standing {
  accountId: string | null;
  availableCash: string;
  availableQty: string;
  freeTradesTaken: number;
  price: string | null;
  asOf: string;
}

/** Gathers the facts in one statement and applies the rule. Everything else is in memory. */
async function assess(ctx: Ctx, user: Trader, request: OrderRequest, { lock }: { lock: boolean }) {
  const now = ctx.clock.now();
  const month = currentMonth(ctx, user);
  const instrument = await requireInstrument(ctx, request.symbol, 'symbol');
  const { symbol, market, currency } = instrument;
  const { rows } = await sql<Standing>`
    select own.account_id, power.*, quote.price, quote.as_of
    from (
      select (
        select id from accounts where user_id = ${user.id} and type = 'brokerage'
        ${sql.raw(lock ? 'for no key update' : '')}
      ) as account_id offset 0
    ) own
    cross join buying_power(own.account_id, ${currency}, ${symbol}, ${month}) power
    left join quote_as_of(${symbol}, ${now}) quote on true
  `.execute(ctx.db);
  const { accountId, freeTradesTaken, price, asOf, ...available } = rows[0] as Standing;
  if (lock && !accountId) throw notOpened();

  const fees = await readSettings(ctx);
  const { state, session } = marketStatus(market, now, await readClosures(ctx));
  const plan = planOrder(request, {
    ...available,
    instrument,
    quote: price === null ? null : { price, asOf },
    now,
    marketIsOpen: state === 'open',
    fees,
    freeTradesRemaining: Math.max(0, fees.freeUsTradesPerMonth - freeTradesTaken),
  });
  return { plan, accountId: accountId as string, market, month, now, opensAt: session.opensAt };
}

export async function previewOrder(
  ctx: Ctx,
  broker: Broker | null,
  user: Trader,
  request: OrderRequest,
): Promise<OrderPlan> {
  requireBroker(broker);
  return (await assess(ctx, user, request, { lock: false })).plan;
}

function draftOrder(
  request: OrderRequest & { planId?: string },
  { plan, accountId, market, month, now, opensAt }: Awaited<ReturnType<typeof assess>>,
): OrderRecord {
  // On the minute, so that a busy minute's orders share one wake-up.
  const expiresAt = now.getTime() - (now.getTime() % MINUTE_MS) + ORDER_LIFETIME_DAYS * DAY_MS;
  return {
    id: randomUUID(),
    accountId,
    symbol: request.symbol,
    market,
    side: request.side,
    type: request.type,
    qty: plan.qty,
    notional: request.notional ?? null,
    limitPrice: request.limitPrice ?? null,
    status: plan.waitsFor ? 'open' : 'submitted',
    rejectReason: null,
    fee: plan.fee,
    feeMinimum: plan.feeMinimum,
    feePct: plan.feePct,
    feeCharged: cash(0),
    freeTradeMonth: plan.usesFreeTrade ? month : null,
    held: plan.hold,
    filledQty: units(0),
    filledValue: '0',
    planId: request.planId ?? null,
    queuedUntil: plan.waitsFor === 'opening' ? opensAt.toISOString() : null,
    expiresAt: new Date(expiresAt).toISOString(),
    cancelRequestedAt: null,
    endedAt: null,
    createdAt: now.toISOString(),
  };
}

function asRejected(order: OrderRecord): OrderRecord {
  return {
    ...order,
    status: 'rejected',
    rejectReason: INSUFFICIENT_FUNDS,
    fee: cash(0),
    held: cash(0),
    freeTradeMonth: null,
    queuedUntil: null,
    endedAt: order.createdAt,
  };
}

/** Commits the order with its hold, and only then hands it to the broker. */
export function placeOrder(
  ctx: Ctx,
  broker: Broker | null,
  user: Trader,
  request: OrderRequest & { expectedFee?: string; planId?: string },
): Promise<Order> {
  const link = requireBroker(broker);
  return inRecordingTransaction(ctx, async (ctx) => {
    const assessment = await assess(ctx, user, request, { lock: true });
    const { fee, currency, shortfall } = assessment.plan;
    if (request.expectedFee && !dec(request.expectedFee).eq(fee)) {
      const message = `The fee is now ${formatMoney(fee, currency)}. Check the order and confirm again.`;
      throw new Refusal('fee_changed', message, { field: 'expectedFee' });
    }

    const order = draftOrder(request, assessment);
    await ctx.db
      .insertInto('orders')
      .values(shortfall ? asRejected(order) : order)
      .execute();
    if (shortfall) throw new RecordedRefusal('insufficient_funds', INSUFFICIENT_FUNDS);

    const lines = hold(order.accountId, heldAsset(order), order.held);
    await post(ctx, [{ key: `order:${order.id}`, relatedId: order.id, lines }]);
    await wakeOnce(ctx, expireOrders.name, order.expiresAt);
    if (order.queuedUntil) await wakeOnce(ctx, QUOTES_WANTED_SIGNAL, order.queuedUntil);
    afterCommit(ctx, (ctx) => link.submit(ctx, order));
    return toOrder(order);
  });
}
