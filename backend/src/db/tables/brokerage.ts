import type { Generated, GeneratedAlways } from 'kysely';
import type { AutoInvestPlan, Order } from '@wealth/domain/api/brokerage';
import type { OrderProgress } from '@wealth/domain/brokerage/fills';
import type { TradeTotals } from '@wealth/domain/brokerage/gains';
import type { Day } from '@wealth/domain/days';
import type { Market } from '@wealth/domain/market/markets';
import type { Instant, Json } from '../columns';

export type OrderRecord = Omit<
  Order,
  'currency' | 'filledAmount' | 'avgFillPrice' | 'usesFreeTrade'
> &
  OrderProgress & {
    /** The month whose free trade the order has reserved or used. */
    freeTradeMonth: string | null;
  };

export interface BrokerageTables {
  orders: OrderRecord & { seq: GeneratedAlways<number> };
  fills: {
    seq: GeneratedAlways<number>;
    orderId: string;
    /** The broker's own name for the trade. */
    executionId: string;
    qty: string;
    price: string;
    amount: string;
    at: Instant;
  };
  tradeTotals: { accountId: string; symbol: string; totals: Json<TradeTotals> };
  autoInvestPlans: Pick<
    AutoInvestPlan,
    'accountId' | 'symbol' | 'amount' | 'frequency' | 'dayOfRun' | 'status'
  > & {
    id: Generated<string>;
    market: Market;
    /** By the plan's own schedule, whether or not the market is open that day. */
    dueOn: Day;
    runAt: Instant;
    /** The run found no recent quote, and is on its second and last try. */
    awaitsQuote: Generated<boolean>;
    lastRun: Json<AutoInvestPlan['lastRun']> | null;
    createdAt: Instant;
  };
}
