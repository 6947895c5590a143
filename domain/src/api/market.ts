import { z } from 'zod';
import { MARKET_STATES } from '../market/calendar';
import { INSTRUMENT_KINDS, MARKET_CODES } from '../market/markets';
import { defineCalls } from './call';
import { fedAction, fedClose, fedQuote, fedRate, feedBody, feedReceipt } from './feed';
import {
  currency,
  day,
  dayInput,
  decimal,
  done,
  instant,
  listOf,
  pageQuery,
  symbolInput,
  textInput,
} from './fields';

export const MAX_WATCHLIST = 200;
export const MAX_QUOTED_SYMBOLS = 300;
export const PRICE_RANGES = ['1D', '1M', '6M', '1Y', '5Y'] as const;
export type PriceRange = (typeof PRICE_RANGES)[number];

const market = z.enum(MARKET_CODES, 'Choose SG or US.');
const symbolParams = z.object({ symbol: symbolInput });
const search = textInput(80, 0);

export const quote = z.object({
  symbol: z.string(),
  price: decimal,
  /** Against the previous close. Both are null until there is one. */
  change: decimal.nullable(),
  changePct: decimal.nullable(),
  asOf: instant,
});
export type Quote = z.output<typeof quote>;

export const instrument = z.object({
  symbol: z.string(),
  name: z.string(),
  market,
  currency: z.enum(['SGD', 'USD']),
  kind: z.enum(INSTRUMENT_KINDS),
  sector: z.string().nullable(),
  lotSize: z.int(),
  fixedTick: decimal.nullable(),
  halted: z.boolean(),
  haltReason: z.string().nullable(),
});
export type Instrument = z.output<typeof instrument>;

export const quotedInstrument = instrument.extend({ quote: quote.nullable() });
export type QuotedInstrument = z.output<typeof quotedInstrument>;

/** The times are those of the session under way, or else of the next one. */
const marketHours = z.object({
  market,
  state: z.enum(MARKET_STATES),
  opensAt: instant,
  closesAt: instant,
});
export type MarketHours = z.output<typeof marketHours>;

const instrumentDetail = quotedInstrument.extend({
  hours: marketHours,
  watched: z.boolean(),
  /** Of the closes of the past year. */
  yearRange: z.object({ low: decimal, high: decimal }).nullable(),
  /** Paid per unit over the past year. */
  dividendsPerUnit: decimal,
  nextDividend: z.object({ exDate: day, payDate: day, value: decimal }).nullable(),
});
export type InstrumentDetail = z.output<typeof instrumentDetail>;

const priceChart = z.object({
  points: z.array(z.object({ at: instant, price: decimal })),
  /** What a change is measured from: the previous close for a day, else the first point. */
  baseline: decimal.nullable(),
});
export type PriceChart = z.output<typeof priceChart>;

const collection = z.object({
  key: z.string(),
  name: z.string(),
  summary: z.string(),
  icon: z.string(),
});

const heldClose = z.object({
  symbol: z.string(),
  name: z.string(),
  currency,
  date: day,
  close: decimal,
  previousClose: decimal.nullable(),
  changePct: decimal.nullable(),
});
export type HeldClose = z.output<typeof heldClose>;

const closure = z.object({ market, date: day, reason: z.string() });

const feedHealth = z.object({
  markets: z.array(
    marketHours.extend({
      quoted: z.int(),
      stale: z.int(),
      lastQuoteAt: instant.nullable(),
      lastCloseDate: day.nullable(),
      expectedCloseDate: day,
      /** Curated funds and REITs without the expected close. */
      missingCloses: z.array(z.string()),
    }),
  ),
  rates: z.array(
    z.object({ currency, date: day.nullable(), perUsd: decimal.nullable(), late: z.boolean() }),
  ),
  heldCloses: z.int(),
});
export type FeedHealth = z.output<typeof feedHealth>;

const feedCall = { method: 'POST', access: 'feed', reply: feedReceipt } as const;

export const marketCalls = defineCalls({
  feedQuotes: {
    ...feedCall,
    path: '/feed/quotes',
    summary: 'Confirm current prices',
    body: feedBody(fedQuote),
  },
  feedCloses: {
    ...feedCall,
    path: '/feed/closes',
    summary: 'Load unadjusted closing prices',
    body: feedBody(fedClose),
  },
  feedRates: {
    ...feedCall,
    path: '/feed/rates',
    summary: 'Load daily exchange rates',
    body: feedBody(fedRate),
  },
  feedActions: {
    ...feedCall,
    path: '/feed/actions',
    summary: 'Load dividends and splits',
    body: feedBody(fedAction),
  },
  listQuotes: {
    method: 'GET',
    path: '/quotes',
    summary: 'The latest quotes. A symbol without one is left out',
    access: 'trader',
    query: z.object({
      symbols: z
        .string('Name the symbols, like AAPL,D05.')
        .transform((typed) => typed.split(',').filter((symbol) => symbol.trim()))
        .pipe(
          z.array(symbolInput).max(MAX_QUOTED_SYMBOLS, `Ask for at most ${MAX_QUOTED_SYMBOLS}.`),
        ),
    }),
    reply: listOf(quote),
  },
  searchInstruments: {
    method: 'GET',
    path: '/instruments',
    summary: 'Search by symbol or name, best match first',
    access: 'trader',
    query: z.object({ q: search, market: market.optional() }),
    reply: listOf(quotedInstrument),
  },
  getInstrument: {
    method: 'GET',
    path: '/instruments/:symbol',
    summary: "An instrument, its quote and its market's status",
    access: 'trader',
    params: symbolParams,
    reply: instrumentDetail,
  },
  getPriceChart: {
    method: 'GET',
    path: '/instruments/:symbol/chart',
    summary: 'Prices over a day or longer, adjusted for splits',
    access: 'trader',
    params: symbolParams,
    query: z.object({ range: z.enum(PRICE_RANGES).default('1D') }),
    reply: priceChart,
  },
  getDiscovery: {
    method: 'GET',
    path: '/discovery',
    summary: "The markets' status, the day's movers and the collections",
    access: 'trader',
    reply: z.object({
      markets: z.array(marketHours),
      gainers: z.array(quotedInstrument),
      losers: z.array(quotedInstrument),
      collections: z.array(collection),
    }),
  },
  getCollection: {
    method: 'GET',
    path: '/collections/:key',
    summary: 'A curated list of instruments',
    access: 'trader',
    params: z.object({ key: textInput(40) }),
    reply: collection.extend({ items: z.array(quotedInstrument) }),
  },
  getWatchlist: {
    method: 'GET',
    path: '/watchlist',
    summary: 'The instruments that the investor follows, newest first',
    access: 'trader',
    reply: listOf(quotedInstrument),
  },
  watchInstrument: {
    method: 'PUT',
    path: '/watchlist/:symbol',
    summary: 'Add to the watchlist',
    access: 'trader',
    params: symbolParams,
    reply: done,
  },
  unwatchInstrument: {
    method: 'DELETE',
    path: '/watchlist/:symbol',
    summary: 'Remove from the watchlist',
    access: 'trader',
    params: symbolParams,
    reply: done,
  },
  getFeedHealth: {
    method: 'GET',
    path: '/staff/market/health',
    summary: 'How current the quotes, closes and rates are',
    access: 'console',
    reply: feedHealth,
  },
  listHeldCloses: {
    method: 'GET',
    path: '/staff/market/held-closes',
    summary: 'Closes that jumped and wait for staff, oldest first',
    access: 'console',
    query: pageQuery,
    reply: listOf(heldClose),
  },
  decideHeldClose: {
    method: 'POST',
    path: '/staff/market/held-closes/:symbol/:date',
    summary: 'Release a held close for dealing, or discard it',
    access: 'console',
    params: symbolParams.extend({ date: dayInput }),
    body: z.object({
      decision: z.enum(['release', 'discard']),
      /** The price that staff looked at, in case the feed has corrected it since. */
      close: fedClose.shape.close,
    }),
    reply: done,
  },
  listClosures: {
    method: 'GET',
    path: '/staff/market/closures',
    summary: 'The weekdays of the coming year on which a market is closed',
    access: 'console',
    reply: z.object({
      items: z.array(z.object({ market, date: day, reason: z.string().nullable() })),
      sgxTableEnds: day,
      sgxTableRunningOut: z.boolean(),
    }),
  },
  addClosure: {
    method: 'POST',
    path: '/staff/market/closures',
    summary: 'Close a market for a day',
    access: 'console',
    body: z.object({ market, date: dayInput, reason: textInput(120) }),
    reply: closure,
  },
  removeClosure: {
    method: 'DELETE',
    path: '/staff/market/closures/:market/:date',
    summary: 'Take back a closure that staff added',
    access: 'console',
    params: z.object({ market, date: dayInput }),
    reply: done,
  },
  listStaffInstruments: {
    method: 'GET',
    path: '/staff/market/instruments',
    summary: 'Instruments, with the halted ones first',
    access: 'console',
    query: pageQuery.extend({ search: search.optional() }),
    reply: listOf(quotedInstrument),
  },
  haltInstrument: {
    method: 'PUT',
    path: '/staff/market/instruments/:symbol/halt',
    summary: 'Stop trading in an instrument',
    access: 'console',
    params: symbolParams,
    body: z.object({ reason: textInput(120) }),
    reply: done,
  },
  resumeInstrument: {
    method: 'DELETE',
    path: '/staff/market/instruments/:symbol/halt',
    summary: 'Lift a halt',
    access: 'console',
    params: symbolParams,
    reply: done,
  },
});
