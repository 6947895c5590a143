import { CASH_PLACES, dec, UNIT_PLACES, type DecimalLike } from '../money';

/*
 * Ten years of 20 funds take 100,000 multiplications, too many for decimal objects.
 * So history is worked in whole numbers, which are just as exact.
 */

/** A whole number of cents. */
export type Cents = number;
/** A whole number of millionths of a unit. */
export type MicroUnits = bigint;
/** A price or an exchange rate, as a whole number of hundred-millionths. */
export type Level = number;

export const LEVEL_PLACES = 8;
export const LEVEL_OF_ONE: Level = 10 ** LEVEL_PLACES;
const WORTH_SCALE = 10n ** BigInt(UNIT_PLACES + LEVEL_PLACES - CASH_PLACES);

/** An exchange rate, as the units of each currency that one US dollar buys. */
export interface Rate {
  from: Level;
  to: Level;
}

export const SAME_CURRENCY: Rate = { from: 1, to: 1 };

function scaled(value: DecimalLike, places: number): string {
  return dec(value).toFixed(places).replace('.', '');
}

export function toCents(amount: DecimalLike): Cents {
  return Number(scaled(amount, CASH_PLACES)) || 0;
}

export function toMicroUnits(quantity: DecimalLike): MicroUnits {
  return BigInt(scaled(quantity, UNIT_PLACES));
}

export function toLevel(price: DecimalLike): Level {
  return Number(scaled(price, LEVEL_PLACES));
}

/** As amounts are sent: 125000 gives "1250.00". */
export function fromCents(cents: Cents): string {
  const digits = String(Math.abs(cents)).padStart(CASH_PLACES + 1, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -CASH_PLACES)}.${digits.slice(-CASH_PLACES)}`;
}

function divideHalfUp(dividend: bigint, divisor: bigint): number {
  const half = divisor / 2n;
  return Number((dividend < 0n ? dividend - half : dividend + half) / divisor);
}

export function convertCents(cents: Cents, { from, to }: Rate): Cents {
  if (from === to || cents === 0) return cents;
  return divideHalfUp(BigInt(cents) * BigInt(to), BigInt(from));
}

/** Units times price times rate, rounded once. */
export function worth(quantity: MicroUnits, price: Level, { from, to }: Rate): Cents {
  const unconverted = quantity * BigInt(price);
  if (from === to) return divideHalfUp(unconverted, WORTH_SCALE);
  return divideHalfUp(unconverted * BigInt(to), WORTH_SCALE * BigInt(from));
}

/** The price at which a quantity is worth an amount. */
export function priceGiving(amount: Cents, quantity: MicroUnits): Level {
  return divideHalfUp(BigInt(amount) * WORTH_SCALE, quantity);
}
