export const ORDER_STATUSES = [
  'submitted',
  'open',
  'partially_filled',
  'filled',
  'cancelled',
  'rejected',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** The order can still trade, and so holds cash or shares. */
export const WORKING_STATUSES = ['submitted', 'open', 'partially_filled'] as const;

export type OrderEvent = 'accept' | 'fillPart' | 'fillRest' | 'cancel' | 'reject';

const TRADING = { fillPart: 'partially_filled', fillRest: 'filled', cancel: 'cancelled' } as const;

const TRANSITIONS: Record<OrderStatus, Partial<Record<OrderEvent, OrderStatus>>> = {
  submitted: { ...TRADING, accept: 'open', reject: 'rejected' },
  open: { ...TRADING, reject: 'rejected' },
  // What has traded stays traded, so a late refusal only ends the remainder.
  partially_filled: { ...TRADING, reject: 'cancelled' },
  filled: {},
  cancelled: {},
  rejected: {},
};

/** The status after an event, or null where the event comes too late to change anything. */
export function statusAfter(status: OrderStatus, event: OrderEvent): OrderStatus | null {
  return TRANSITIONS[status][event] ?? null;
}

export function isWorking(status: OrderStatus): boolean {
  return (WORKING_STATUSES as readonly OrderStatus[]).includes(status);
}
