import { sql } from 'kysely';
import type { Position, Positions } from '@wealth/domain/api/brokerage';
import type { User } from '@wealth/domain/api/user';
import {
  averagePrice,
  gainsOf,
  totalGains,
  type TradeTotals,
} from '@wealth/domain/brokerage/gains';
import { dec, units, ZERO } from '@wealth/domain/money';
import { wholeList } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { requireInstrument } from '../market/instruments';
import { priceText } from '../market/quotes';
import { readRates } from '../market/rates';
import { brokerageIdOf } from './orders';

interface PositionRow {
  accountId: string;
  symbol: string;
  totals: TradeTotals;
  qty: string;
  availableQty: string;
  price: string | null;
}

async function toPosition(ctx: Ctx, user: User, row: PositionRow): Promise<Position> {
  const { accountId, symbol, totals, qty, price } = row;
  const { name, currency } = await requireInstrument(ctx, symbol);
  const shownIn = user.displayCurrency;
  const value = dec(qty).eq(0) ? ZERO : price && dec(qty).times(price);
  const shownValue =
    value === ZERO
      ? ZERO
      : value && (await readRates(ctx)).convert(value, currency, shownIn)?.amount;
  return {
    ...gainsOf(currency, totals.cost[currency], value || null, totals.realised[currency]),
    display: gainsOf(shownIn, totals.cost[shownIn], shownValue || null, totals.realised[shownIn]),
    accountId,
    symbol,
    name,
    qty: units(qty),
    availableQty: units(row.availableQty),
    avgCost: averagePrice(totals.cost[currency] ?? 0, qty),
    price: price && priceText(price),
  };
}

/** One statement. Positions that were sold in full count in the total, and are listed on request. */
export async function listPositions(ctx: Ctx, user: User, include?: 'sold'): Promise<Positions> {
  const { rows } = await sql<PositionRow>`
    select t.account_id, t.symbol, t.totals, b.qty, b.available_qty, p.price
    from trade_totals t
    cross join lateral (
      select sum(amount) as qty, sum(amount) filter (where pocket = 'available') as available_qty
      from balances where account_id = t.account_id and asset = t.symbol
    ) b
    left join price_as_of(t.symbol, ${ctx.clock.now()}) p on true
    where t.account_id = ${brokerageIdOf(user.id)}
    order by t.symbol
  `.execute(ctx.db);
  const positions = await Promise.all(rows.map((row) => toPosition(ctx, user, row)));
  return {
    ...wholeList(positions.filter(({ qty }) => include === 'sold' || dec(qty).gt(0))),
    total: totalGains(
      user.displayCurrency,
      positions.map(({ display }) => display),
    ),
  };
}
