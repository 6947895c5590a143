import { Refusal } from '@wealth/domain/refusal';
import type { OrderRecord } from '../../db/tables/brokerage';
import type { Ctx } from '../../runtime/context';

/** What a broker says of an order. Reports may come late, twice, or after a restart. */
export type Report = { orderId: string } & (
  | { kind: 'accepted' }
  | { kind: 'filled'; executionId: string; qty: string; price: string }
  | { kind: 'cancelled'; reason?: string }
  | { kind: 'rejected'; reason: string }
);

/**
 * Where orders are executed. A broker hears only of what is committed, outside any transaction,
 * and answers through `applyReports`, before it returns or at any later time.
 *
 * The orders table is the outbox. `submit` and `cancel` are prompts that a crash can lose,
 * and `catchUp` finds in the table whatever they did not deliver.
 */
export interface Broker {
  /** An order with a `queuedUntil` must not trade before then. A buy may cost at most `held`. */
  submit(ctx: Ctx, order: OrderRecord): Promise<void>;
  cancel(ctx: Ctx, order: OrderRecord): Promise<void>;
  /**
   * Runs at start-up, at openings that orders wait for, on new quotes, and after the platform
   * itself has ended orders, which then carry a `cancelRequestedAt`.
   */
  catchUp(ctx: Ctx): Promise<void>;
}

/** The signal that has the broker catch up. */
export const ORDERS_SIGNAL = 'orders';

/** Asks the simulated market, if there is one, for quotes at an instant. The broker hears it too. */
export const QUOTES_WANTED_SIGNAL = 'quotesWanted';

export function requireBroker(broker: Broker | null): Broker {
  if (broker) return broker;
  throw new Refusal(
    'trading_unavailable',
    'Trading is unavailable because no broker is connected.',
    {
      status: 503,
    },
  );
}
