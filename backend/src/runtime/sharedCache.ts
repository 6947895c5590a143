import { RECONNECTED, type Bus, type Topic } from './bus';
import { afterCommit, type Ctx } from './context';

export interface SharedCache<Value> {
  /** Costs no query, except after a change. */
  read(ctx: Ctx): Promise<Value>;
  /** Call it in the transaction that makes the change. Every process reads again once that commits. */
  changed(ctx: Ctx): void;
}

interface Slot<Value> {
  value?: Value;
  changes: number;
}

/** Keeps something that rarely changes in each process's memory. */
export function sharedCache<Value>(
  name: string,
  load: (ctx: Ctx) => Promise<Value>,
): SharedCache<Value> {
  const topic: Topic<null> = { name: `${name}Changed` };
  const slots = new WeakMap<Bus, Slot<Value>>();

  function slotOf({ bus }: Ctx): Slot<Value> {
    const existing = slots.get(bus);
    if (existing) return existing;
    const slot: Slot<Value> = { changes: 0 };
    const forget = () => Object.assign(slot, { value: undefined, changes: slot.changes + 1 });
    for (const heard of [topic, RECONNECTED]) bus.subscribe(heard, forget);
    slots.set(bus, slot);
    return slot;
  }

  return {
    async read(ctx) {
      const slot = slotOf(ctx);
      if (slot.value !== undefined) return slot.value;
      const changesBefore = slot.changes;
      const value = await load(ctx);
      if (slot.changes === changesBefore) slot.value = value;
      return value;
    },
    changed: (ctx) => afterCommit(ctx, () => ctx.bus.publish(topic, null)),
  };
}
