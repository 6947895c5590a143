import type { CustomerPocket, LineKind, PlatformPocket } from '@wealth/domain/ledger';
import { dec, type DecimalLike } from '@wealth/domain/money';

/** A customer's pocket, or one of the platform's. */
export type Place = { accountId: string; pocket: CustomerPocket } | PlatformPocket;

export interface Line {
  accountId: string | null;
  pocket: CustomerPocket | PlatformPocket;
  kind: LineKind;
  /** A currency code or an instrument's symbol. */
  asset: string;
  amount: string;
  /** The change in what the units cost, for cost basis. Zero on cash. */
  cost: string;
}

export interface Entry {
  /** Names the event, such as `deposit:<id>`. An entry posts once per key. */
  key: string;
  /** The transaction, order or other record behind it. */
  relatedId?: string;
  /** When it took effect, if before now: a trade takes effect at its close. */
  effectiveAt?: Date | string;
  lines: Line[];
}

export function pocketOf(accountId: string, pocket: CustomerPocket = 'available'): Place {
  return { accountId, pocket };
}

interface Movement {
  kind: LineKind;
  from: Place;
  to: Place;
  asset: string;
  amount: DecimalLike;
  /** The cost basis that leaves with the units and arrives with them. */
  cost?: DecimalLike;
}

/** The two lines of a movement, or none if nothing moves. */
export function move({ kind, from, to, asset, amount, cost = 0 }: Movement): Line[] {
  const [size, basis] = [dec(amount), dec(cost)];
  if (size.eq(0) && basis.eq(0)) return [];
  const side = (place: Place) =>
    typeof place === 'string' ? { accountId: null, pocket: place } : place;
  return [
    { ...side(from), kind, asset, amount: size.neg().toFixed(), cost: basis.neg().toFixed() },
    { ...side(to), kind, asset, amount: size.toFixed(), cost: basis.toFixed() },
  ];
}

/** Reserves cash or units. Their cost basis stays in `available`, so sum cost over both pockets. */
export function hold(accountId: string, asset: string, amount: DecimalLike): Line[] {
  return move({
    kind: 'hold',
    from: pocketOf(accountId),
    to: pocketOf(accountId, 'held'),
    asset,
    amount,
  });
}

export function release(accountId: string, asset: string, amount: DecimalLike): Line[] {
  return move({
    kind: 'release',
    from: pocketOf(accountId, 'held'),
    to: pocketOf(accountId),
    asset,
    amount,
  });
}
