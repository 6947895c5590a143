import { z } from 'zod';
import { dec } from '../money';
import { currency, dayInput, instantInput, symbolInput } from './fields';

export const MAX_FEED_ITEMS = 250_000;
const PRICE_PLACES = 10;

/** Machines send these, so a comma is never a decimal mark. */
function feedNumber(what: string, { zeroAllowed = false } = {}) {
  const message = `Give ${what} as a number ${zeroAllowed ? 'from' : 'above'} zero, like "12.50".`;
  return z
    .union([z.string(), z.number()], message)
    .transform(String)
    .pipe(z.string().regex(/^\d{1,12}(\.\d{1,20})?$/, message))
    .transform((text) => dec(text).round(PRICE_PLACES).toFixed())
    .refine((text) => zeroAllowed || text !== '0', message);
}

export const fedQuote = z.object({
  symbol: symbolInput,
  price: feedNumber('the price'),
  asOf: instantInput,
  size: feedNumber('the size', { zeroAllowed: true }).nullish(),
});
export type FedQuote = z.output<typeof fedQuote>;

export const fedClose = z.object({
  symbol: symbolInput,
  date: dayInput,
  close: feedNumber('the close'),
});
export type FedClose = z.output<typeof fedClose>;

export const fedRate = z
  .object({ currency, date: dayInput, perUsd: feedNumber('the rate') })
  .refine((rate) => rate.currency !== 'USD' || rate.perUsd === '1', {
    message: 'A US dollar is always 1 per US dollar.',
    path: ['perUsd'],
  });
export type FedRate = z.output<typeof fedRate>;

export const fedAction = z
  .object({
    symbol: symbolInput,
    kind: z.enum(['dividend', 'split'], 'The kind is "dividend" or "split".'),
    exDate: dayInput,
    payDate: dayInput.nullish(),
    value: feedNumber('the value'),
  })
  .refine(({ exDate, payDate }) => !payDate || payDate >= exDate, {
    message: 'The pay date cannot be before the ex-date.',
    path: ['payDate'],
  });
export type FedAction = z.output<typeof fedAction>;

export function feedBody<Item extends z.ZodType>(item: Item) {
  return z.object({
    items: z.array(item).max(MAX_FEED_ITEMS, `Send at most ${MAX_FEED_ITEMS} items a call.`),
  });
}

export const feedReceipt = z.object({
  /** New, corrected or already known. */
  accepted: z.int(),
  /** Of those, the closes that wait for staff. */
  held: z.int(),
  skipped: z.array(z.object({ reason: z.string(), count: z.int() })),
});
export type FeedReceipt = z.output<typeof feedReceipt>;
