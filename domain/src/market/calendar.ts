import { addDays, dayIn, instantOf, startOfMonth, type Day } from '../days';
import type { Region } from '../regions';
import { isHalfDay, isHoliday, isWeekend } from './holidays';
import { MARKETS, type Market } from './markets';

/** Whole days that staff have closed, on top of the bundled calendars. */
export type Closures = readonly { market: Market; date: Day }[];

/** One unbroken stretch of trading. An SGX day has two. */
export interface Session {
  readonly day: Day;
  readonly opensAt: Date;
  readonly closesAt: Date;
}

export const MARKET_STATES = ['open', 'pre_market', 'lunch_break', 'closed'] as const;
export type MarketState = (typeof MARKET_STATES)[number];

export interface MarketStatus {
  state: MarketState;
  /** The session under way, or else the next one. */
  session: Session;
}

const HOURS = {
  US: { preMarket: '04:00', full: [['09:30', '16:00']], half: [['09:30', '13:00']] },
  SG: {
    preMarket: '08:30',
    full: [
      ['09:00', '12:00'],
      ['13:00', '17:00'],
    ],
    half: [['09:00', '12:00']],
  },
} as const;

// Time zone look-ups are slow, and a day's hours never change.
const knownHours = new Map<string, Session[]>();

function hoursOn(market: Market, day: Day): readonly Session[] {
  const known = knownHours.get(market + day);
  if (known) return known;
  const { timeZone } = MARKETS[market];
  const sessions = HOURS[market][isHalfDay[market](day) ? 'half' : 'full'].map(([from, to]) => ({
    day,
    opensAt: instantOf(day, timeZone, from),
    closesAt: instantOf(day, timeZone, to),
  }));
  knownHours.set(market + day, sessions);
  return sessions;
}

function firstDay(from: Day, step: 1 | -1, matches: (day: Day) => boolean): Day {
  let day = from;
  while (!matches(day)) day = addDays(day, step);
  return day;
}

/** The exchange's own calendar day. */
export function marketDay(market: Market, instant: Date | string): Day {
  return dayIn(instant, MARKETS[market].timeZone);
}

export function isTradingDay(market: Market, day: Day, closures: Closures): boolean {
  if (isWeekend(day) || isHoliday[market](day)) return false;
  return !closures.some((closure) => closure.market === market && closure.date === day);
}

export function tradingDayOnOrAfter(market: Market, day: Day, closures: Closures): Day {
  return firstDay(day, 1, (candidate) => isTradingDay(market, candidate, closures));
}

export function tradingDayBefore(market: Market, day: Day, closures: Closures): Day {
  return firstDay(addDays(day, -1), -1, (candidate) => isTradingDay(market, candidate, closures));
}

export function sessionsOn(market: Market, day: Day, closures: Closures): readonly Session[] {
  return isTradingDay(market, day, closures) ? hoursOn(market, day) : [];
}

/** From a day's first opening to its last close, by the hours that it would keep if open. */
export function tradingHours(market: Market, day: Day): Session {
  return hoursOn(market, day).reduce((first, last) => ({ ...first, closesAt: last.closesAt }));
}

/** When a day's closing price is struck. */
export function closeInstant(market: Market, day: Day): Date {
  return tradingHours(market, day).closesAt;
}

function firstSession(market: Market, now: Date, closures: Closures, edge: 'opensAt' | 'closesAt') {
  for (let day = marketDay(market, now); ; day = addDays(day, 1)) {
    const session = sessionsOn(market, day, closures).find((each) => each[edge] > now);
    if (session) return session;
  }
}

/** The first opening strictly after `now`. The end of SGX's lunch break is one. */
export function nextOpening(market: Market, now: Date, closures: Closures): Date {
  return firstSession(market, now, closures, 'opensAt').opensAt;
}

/** The first closing price struck strictly after `now`. */
export function nextClose(market: Market, now: Date, closures: Closures): Date {
  return closeInstant(market, firstSession(market, now, closures, 'closesAt').day);
}

/** The latest day on which trading has begun. */
export function latestTradingDay(market: Market, now: Date, closures: Closures): Day {
  const today = marketDay(market, now);
  const hasOpened = sessionsOn(market, today, closures).some(({ opensAt }) => opensAt <= now);
  return hasOpened ? today : tradingDayBefore(market, today, closures);
}

export function marketStatus(market: Market, now: Date, closures: Closures): MarketStatus {
  const session = firstSession(market, now, closures, 'closesAt');
  if (session.opensAt <= now) return { state: 'open', session };
  if (tradingHours(market, session.day).opensAt <= now) return { state: 'lunch_break', session };
  const preMarketAt = instantOf(session.day, MARKETS[market].timeZone, HOURS[market].preMarket);
  return { state: preMarketAt <= now ? 'pre_market' : 'closed', session };
}

/** Whether the region's banks clear payments that day. */
export function isBusinessDay(region: Region, day: Day): boolean {
  return !isWeekend(day) && !isHoliday[region](day);
}

export function businessDayOnOrAfter(region: Region, day: Day): Day {
  return firstDay(day, 1, (candidate) => isBusinessDay(region, candidate));
}

export function addBusinessDays(region: Region, day: Day, count: number): Day {
  if (count <= 0) return day;
  return addBusinessDays(region, businessDayOnOrAfter(region, addDays(day, 1)), count - 1);
}

export function firstBusinessDayOfMonth(region: Region, dayInMonth: Day): Day {
  return businessDayOnOrAfter(region, startOfMonth(dayInMonth));
}
