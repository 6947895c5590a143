import {
  effectOfFill,
  costOfSale,
  isWithinLimit,
  remainingQty,
} from '@wealth/domain/brokerage/fills';
import { afterTrade, type TradeTotals } from '@wealth/domain/brokerage/gains';
import { statusAfter } from '@wealth/domain/brokerage/orderState';
import { formatNumber, formatPrice } from '@wealth/domain/format';
import { MARKETS } from '@wealth/domain/market/markets';
import { cash, dec, units, type Currency, type Decimal } from '@wealth/domain/money';
import type { OrderRecord } from '../../db/tables/brokerage';
import { move, pocketOf, release, type Entry, type Line, type Place } from '../ledger/entry';
import { priceText } from '../market/quotes';
import type { Rates } from '../market/rates';
import type { NewTransaction } from '../transactions/transactions';
import type { Report } from './broker';
import { heldAsset } from './orders';

export interface LockedOrder extends OrderRecord {
  userId: string;
  executionIds: string[];
}

export interface Holding {
  accountId: string;
  symbol: string;
  qty: Decimal;
  cost: Decimal;
  totals: TradeTotals;
}

type Fill = Extract<Report, { kind: 'filled' }>;

/** Gathers, in memory, all that a batch of reports changes. */
export interface Batch {
  now: string;
  rates: Rates;
  changed: Set<LockedOrder>;
  traded: Set<Holding>;
  fills: (Fill & { amount: string })[];
  entries: Entry[];
  activity: NewTransaction[];
  /** Fills that no order could take. */
  strays: Fill[];
}

const BEYOND_ORDER =
  'The broker traded outside the terms of this order, so it was not charged to you.';

/** Gives back what the order still holds, and an unused free trade. */
function finish(batch: Batch, order: LockedOrder): Line[] {
  const lines = release(order.accountId, heldAsset(order), order.held);
  order.held = order.side === 'buy' ? cash(0) : units(0);
  order.fee = order.feeCharged;
  order.endedAt = batch.now;
  if (dec(order.filledQty).eq(0)) order.freeTradeMonth = null;
  return lines;
}

function end(batch: Batch, order: LockedOrder, event: 'cancel' | 'reject', reason?: string): void {
  const status = statusAfter(order.status, event);
  if (!status) return;
  Object.assign(order, { status, rejectReason: reason ?? null });
  batch.entries.push({
    key: `order-end:${order.id}`,
    relatedId: order.id,
    lines: finish(batch, order),
  });
  batch.changed.add(order);
}

function tradeLines(
  order: LockedOrder,
  owner: Place,
  qty: string,
  amount: Decimal,
  cost: Decimal,
  payer = owner,
): Line[] {
  const shares = { kind: 'trade', asset: order.symbol, amount: qty, cost } as const;
  const money = { kind: 'trade', asset: MARKETS[order.market].currency, amount } as const;
  return order.side === 'buy'
    ? [
        ...move({ ...shares, from: 'market', to: owner }),
        ...move({ ...money, from: payer, to: 'market' }),
      ]
    : [
        ...move({ ...shares, from: owner, to: 'market' }),
        ...move({ ...money, from: 'market', to: payer }),
      ];
}

function fillKey({ orderId, executionId }: Fill): string {
  return `fill:${orderId}:${executionId}`;
}

/** The trade did happen at the broker, so the platform's own inventory takes it. */
function absorb(batch: Batch, order: LockedOrder, fill: Fill): void {
  const amount = dec(cash(dec(fill.qty).times(fill.price)));
  const lines = tradeLines(order, 'inventory', fill.qty, amount, dec(0));
  batch.entries.push({ key: fillKey(fill), relatedId: order.id, lines });
  batch.strays.push(fill);
  end(batch, order, 'cancel', BEYOND_ORDER);
}

function describeFill(
  order: LockedOrder,
  fill: Fill,
  amount: Decimal,
  fee: Decimal,
): NewTransaction[] {
  const { currency } = MARKETS[order.market];
  const common = {
    userId: order.userId,
    targetType: 'brokerage',
    targetId: order.accountId,
    currency,
    status: 'posted',
    relatedId: order.id,
  } as const;
  const verb = order.side === 'buy' ? 'Bought' : 'Sold';
  const description = `${verb} ${formatNumber(fill.qty)} ${order.symbol} at ${formatPrice(fill.price, currency)}`;
  const trade = { ...common, kind: 'trade', amount: cash(amount), description } as const;
  if (fee.eq(0)) return [trade];
  return [
    trade,
    { ...common, kind: 'fee', amount: cash(fee), description: `Trading fee for ${order.symbol}` },
  ];
}

function applyFill(batch: Batch, order: LockedOrder, holding: Holding, fill: Fill): void {
  if (order.executionIds.includes(fill.executionId)) return;
  order.executionIds.push(fill.executionId);

  const { accountId, symbol, side } = order;
  const { qty, price } = fill;
  const { amount, fee, filledQty, filledValue, complete } = effectOfFill(order, qty, price);
  const stillHeld = dec(order.held).minus(side === 'buy' ? amount.plus(fee) : qty);
  const status = statusAfter(order.status, complete ? 'fillRest' : 'fillPart');
  const fits =
    stillHeld.gte(0) && isWithinLimit(order, price) && remainingQty(order, price).gte(qty);
  if (!status || !fits) return absorb(batch, order, fill);

  const { currency } = MARKETS[order.market];
  const cost = side === 'buy' ? amount : costOfSale(holding.cost, holding.qty, qty);
  const payer = pocketOf(accountId, side === 'buy' ? 'held' : 'available');
  const lines = [
    // Cost basis sits with the available shares, so sold ones leave from there.
    ...(side === 'sell' ? release(accountId, symbol, qty) : []),
    ...tradeLines(order, pocketOf(accountId), qty, amount, cost, payer),
    ...move({ kind: 'fee', from: payer, to: 'fees', asset: currency, amount: fee }),
  ];

  const amountIn = (to: Currency) => batch.rates.convert(amount, currency, to)?.amount ?? null;
  holding.totals = afterTrade(holding.totals, { side, qty, owned: holding.qty, amountIn });
  holding.qty = side === 'buy' ? holding.qty.plus(qty) : holding.qty.minus(qty);
  holding.cost = side === 'buy' ? holding.cost.plus(cost) : holding.cost.minus(cost);

  order.status = status;
  order.filledQty = units(filledQty);
  order.filledValue = filledValue.toFixed();
  order.feeCharged = cash(fee.plus(order.feeCharged));
  order.held = side === 'buy' ? cash(stillHeld) : units(stillHeld);
  if (complete) lines.push(...finish(batch, order));

  batch.entries.push({ key: fillKey(fill), relatedId: order.id, lines });
  batch.fills.push({ ...fill, qty: units(qty), price: priceText(price), amount: cash(amount) });
  batch.activity.push(...describeFill(order, fill, amount, fee));
  batch.changed.add(order);
  batch.traded.add(holding);
}

/** Takes an order one step through its life. A report that is repeated or too late changes nothing. */
export function applyReport(
  batch: Batch,
  order: LockedOrder,
  holding: Holding,
  report: Report,
): void {
  if (report.kind === 'filled') return applyFill(batch, order, holding, report);
  if (report.kind === 'cancelled') return end(batch, order, 'cancel', report.reason);
  if (report.kind === 'rejected') return end(batch, order, 'reject', report.reason);
  const status = statusAfter(order.status, 'accept');
  if (status) batch.changed.add(Object.assign(order, { status }));
}
