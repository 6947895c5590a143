import Big from 'big.js';

export const CURRENCIES = ['SGD', 'HKD', 'AUD', 'USD'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const CASH_PLACES = 2;
export const UNIT_PLACES = 6;

export type Decimal = Big;
export type DecimalLike = Big | string | number;

export function dec(value: DecimalLike): Decimal {
  return new Big(value);
}

export const ZERO = dec(0);

export function isCurrency(asset: string): asset is Currency {
  return (CURRENCIES as readonly string[]).includes(asset);
}

export function roundCash(value: DecimalLike): Decimal {
  return dec(value).round(CASH_PLACES, Big.roundHalfUp);
}

/** Units round down, so that a purchase never costs more than the money given. */
export function roundUnits(value: DecimalLike): Decimal {
  return dec(value).round(UNIT_PLACES, Big.roundDown);
}

/** Cash as it is stored and sent: "1250.00". */
export function cash(value: DecimalLike): string {
  return roundCash(value).toFixed(CASH_PLACES);
}

/** Units as they are stored and sent: "0.250000". */
export function units(value: DecimalLike): string {
  return roundUnits(value).toFixed(UNIT_PLACES);
}

/** A fraction as it is sent: 0.05 gives "5.00". */
export function percent(fraction: DecimalLike): string {
  return cash(dec(fraction).times(100));
}

/** `part` as a percentage of `whole`, or null where there is no whole to measure by. */
export function percentOf(part: DecimalLike, whole: DecimalLike): string | null {
  return dec(whole).eq(0) ? null : percent(dec(part).div(whole));
}

export function sum(values: Iterable<DecimalLike>): Decimal {
  let total = ZERO;
  for (const value of values) total = total.plus(value);
  return total;
}

export function min(a: DecimalLike, b: DecimalLike): Decimal {
  return dec(dec(a).lte(b) ? a : b);
}

export function max(a: DecimalLike, b: DecimalLike): Decimal {
  return dec(dec(a).gte(b) ? a : b);
}

/** Splits a non-negative total by weight so that the parts add up exactly (largest remainder). */
export function apportion(
  total: DecimalLike,
  weights: readonly DecimalLike[],
  places = CASH_PLACES,
): Decimal[] {
  const whole = sum(weights);
  const step = dec(10).pow(-places);
  const parts = weights.map((weight) => {
    const exact = dec(total).times(weight).div(whole);
    const share = exact.round(places, Big.roundDown);
    return { share, remainder: exact.minus(share) };
  });
  const spareSteps = dec(total)
    .minus(sum(parts.map((part) => part.share)))
    .div(step)
    .toNumber();
  const neediestFirst = [...parts].sort((a, b) => b.remainder.cmp(a.remainder));
  for (const part of neediestFirst.slice(0, spareSteps)) part.share = part.share.plus(step);
  return parts.map((part) => part.share);
}
