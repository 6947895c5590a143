import { format } from 'date-fns/format';
import { dayParts, wallClock, type Day } from './days';
import { CASH_PLACES, dec, isCurrency, roundCash, type Currency, type DecimalLike } from './money';

export const CURRENCY_SIGNS: Record<Currency, string> = {
  SGD: 'S$',
  HKD: 'HK$',
  AUD: 'A$',
  USD: 'US$',
};

interface SignOption {
  /** Put a plus on gains. Losses always carry a minus. */
  signed?: boolean;
}

function signOf(value: DecimalLike, signed = false): string {
  if (dec(value).lt(0)) return '−';
  return signed && dec(value).gt(0) ? '+' : '';
}

/** Groups thousands, and keeps every decimal that the value has, at least `minPlaces`. */
export function formatNumber(value: DecimalLike, minPlaces = 0): string {
  const [whole = '0', fraction = ''] = dec(value).abs().toFixed().split('.');
  const decimals = fraction.padEnd(minPlaces, '0');
  return signOf(value) + whole.replace(/\B(?=(\d{3})+$)/g, ',') + (decimals && `.${decimals}`);
}

function currencyPrefix(currency: string): string {
  return isCurrency(currency) ? CURRENCY_SIGNS[currency] : `${currency} `;
}

/** "S$1,250.00". `whole` drops the cents, for estimates and targets. */
export function formatMoney(
  amount: DecimalLike,
  currency: string,
  { signed, whole }: SignOption & { whole?: boolean } = {},
): string {
  const rounded = whole ? dec(amount).round(0) : roundCash(amount);
  const digits = formatNumber(rounded.abs(), whole ? 0 : CASH_PLACES);
  return signOf(rounded, signed) + currencyPrefix(currency) + digits;
}

/** A price per unit, which can be finer than a cent: "S$0.995". */
export function formatPrice(price: DecimalLike, currency: string): string {
  return currencyPrefix(currency) + formatNumber(dec(price).round(4), CASH_PLACES);
}

/** "S$1.2M", for chart axes and quick amounts. */
export function formatCompactMoney(amount: number, currency: string): string {
  const size = Math.abs(amount);
  const scales = [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'K'],
  ] as const;
  const [scale, suffix] = scales.find(([floor]) => size >= floor) ?? [1, ''];
  return signOf(amount) + currencyPrefix(currency) + Number((size / scale).toPrecision(3)) + suffix;
}

/** Takes a percentage as the API sends it: "5.00" gives "5.00%". */
export function formatPercent(
  percentage: DecimalLike,
  { signed, places = 2 }: SignOption & { places?: number } = {},
): string {
  const rounded = dec(percentage).round(places);
  return `${signOf(rounded, signed)}${formatNumber(rounded.abs(), places)}%`;
}

const DAY_PATTERNS = {
  full: 'd MMM yyyy',
  short: 'd MMM',
  weekday: 'EEE d MMM',
  month: 'MMM yyyy',
  longMonth: 'MMMM yyyy',
  monthOnly: 'MMM',
} as const;

/** "6 Jan 2027", the same in every time zone. */
export function formatDay(day: Day, style: keyof typeof DAY_PATTERNS = 'full'): string {
  const { year, month, date } = dayParts(day);
  return format(new Date(year, month - 1, date, 12), DAY_PATTERNS[style]);
}

/** "6 Jan 2027, 14:05" on the wall clock of a time zone. */
export function formatInstant(
  instant: Date | string,
  timeZone: string,
  style: keyof typeof DAY_PATTERNS = 'full',
): string {
  const { day, time } = wallClock(instant, timeZone);
  return `${formatDay(day, style)}, ${time}`;
}

/** 300 gives "3.00%". */
export function formatBps(bps: number): string {
  return formatPercent(dec(bps).div(100));
}
