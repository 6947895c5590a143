import { orderRequest, type OrderRequest } from '@wealth/domain/api/brokerage';
import {
  planOrder,
  tradablePrice,
  type OrderFacts,
  type OrderPlan,
} from '@wealth/domain/brokerage/planOrder';
import { Refusal } from '@wealth/domain/refusal';

/** The ticket as typed. */
export interface Draft {
  side: 'buy' | 'sell';
  type: 'market' | 'limit';
  sizeBy: 'qty' | 'notional';
  size: string;
  limitPrice: string;
}

export interface Verdict {
  ready?: { request: OrderRequest; plan: OrderPlan };
  /** `ticket` is a cause that no field can mend, such as a halt. */
  errors: { size?: string; limitPrice?: string; ticket?: string };
}

function errorAt(field: unknown, message: string): Verdict {
  if (field === 'qty' || field === 'notional') return { errors: { size: message } };
  return { errors: field === 'limitPrice' ? { limitPrice: message } : { ticket: message } };
}

/** Runs the server's own rule on each keystroke. An unfinished ticket has no plan and no error. */
export function judge({ side, type, sizeBy, size, limitPrice }: Draft, facts: OrderFacts): Verdict {
  try {
    tradablePrice(facts);
    if (!size.trim()) return { errors: {} };
    const { data: request, error } = orderRequest.safeParse({
      symbol: facts.instrument.symbol,
      side,
      type,
      [sizeBy]: size,
      limitPrice: (type === 'limit' && limitPrice.trim()) || undefined,
    });
    if (request) return { ready: { request, plan: planOrder(request, facts) }, errors: {} };
    return errorAt(error.issues[0]?.path[0], error.issues[0]?.message ?? '');
  } catch (error) {
    if (error instanceof Refusal) return errorAt(error.field, error.message);
    throw error;
  }
}
