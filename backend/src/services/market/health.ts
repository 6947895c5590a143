import { sql } from 'kysely';
import type { FeedHealth } from '@wealth/domain/api/market';
import type { AttentionItem } from '@wealth/domain/api/platform';
import { FUNDS } from '@wealth/domain/catalog/funds';
import { REITS } from '@wealth/domain/catalog/reits';
import { daysBetween, dayIn } from '@wealth/domain/days';
import { closeInstant, latestTradingDay, tradingDayBefore } from '@wealth/domain/market/calendar';
import { STALE_AFTER_MS } from '@wealth/domain/market/freshness';
import { MARKET_CODES, type Market } from '@wealth/domain/market/markets';
import { CURRENCIES } from '@wealth/domain/money';
import type { Ctx } from '../../runtime/context';
import { latestCloses } from './closes';
import { marketHours, readClosures, sgxTableStatus } from './closures';
import { countHeldCloses } from './heldCloses';
import { readRates } from './rates';

/** How long after the bell a vendor has to deliver closes. */
const CLOSE_GRACE_MS = 2 * 60 * 60_000;
/** Long enough for Easter. */
const RATE_GRACE_DAYS = 5;

const DEALT = [...FUNDS, ...REITS.map(({ symbol }) => ({ symbol, market: 'SG' }))];

async function marketHealth(ctx: Ctx, market: Market): Promise<FeedHealth['markets'][number]> {
  const [now, closures] = [ctx.clock.now(), await readClosures(ctx)];
  const { rows } = await sql<{ quoted: number; stale: number; lastQuoteAt: string | null }>`
    select count(*) as quoted, max(as_of) as last_quote_at,
      count(*) filter (where as_of < ${new Date(+now - STALE_AFTER_MS)}) as stale
    from quotes join instruments using (symbol) where market = ${market}
  `.execute(ctx.db);
  const [quotes = { quoted: 0, stale: 0, lastQuoteAt: null }] = rows;

  const lastDay = latestTradingDay(market, now, closures);
  const isDue = +closeInstant(market, lastDay) + CLOSE_GRACE_MS <= +now;
  const expectedCloseDate = isDue ? lastDay : tradingDayBefore(market, lastDay, closures);
  const symbols = DEALT.filter((each) => each.market === market).map(({ symbol }) => symbol);
  const closes = await latestCloses(ctx, symbols);
  return {
    ...marketHours(market, now, closures),
    ...quotes,
    lastCloseDate:
      [...closes.values()]
        .map(({ date }) => date)
        .sort()
        .at(-1) ?? null,
    expectedCloseDate,
    missingCloses: symbols.filter((symbol) => (closes.get(symbol)?.date ?? '') < expectedCloseDate),
  };
}

export async function getFeedHealth(ctx: Ctx): Promise<FeedHealth> {
  const [rates, today] = [await readRates(ctx), dayIn(ctx.clock.now(), 'UTC')];
  return {
    markets: await Promise.all(MARKET_CODES.map((market) => marketHealth(ctx, market))),
    rates: CURRENCIES.filter((currency) => currency !== 'USD').map((currency) => {
      const { date = null, perUsd = null } = rates.perUsd(currency) ?? {};
      return { currency, date, perUsd, late: !date || daysBetween(date, today) > RATE_GRACE_DAYS };
    }),
    heldCloses: await countHeldCloses(ctx),
  };
}

export async function marketAttention(ctx: Ctx): Promise<AttentionItem[]> {
  const { markets, rates, heldCloses } = await getFeedHealth(ctx);
  const faults = [
    ...markets.filter(({ quoted, stale }) => stale === quoted),
    ...markets.filter(({ missingCloses }) => missingCloses.length > 0),
    ...rates.filter(({ late }) => late),
  ];
  const { sgxTableRunningOut } = await sgxTableStatus(ctx);
  return [
    { label: 'Held closes', count: heldCloses, path: '/held-closes', urgent: true },
    { label: 'Feed faults', count: faults.length, path: '/feed', urgent: true },
    ...(sgxTableRunningOut ? [{ label: 'SGX holidays to add', count: 1, path: '/closures' }] : []),
  ];
}
