import { sql } from 'kysely';
import type { InstrumentDetail } from '@wealth/domain/api/market';
import { addMonths } from '@wealth/domain/days';
import { marketDay } from '@wealth/domain/market/calendar';
import { max, min } from '@wealth/domain/money';
import type { Ctx } from '../../runtime/context';
import { adjustedCloses } from './charts';
import { marketHours, readClosures } from './closures';
import { requireInstrument } from './instruments';
import { priceText, readQuotes } from './quotes';
import { watchedSymbols } from './watchlist';

/** History can be loaded far ahead; a dividend is shown only this near to its ex-date. */
const DECLARED_MONTHS_AHEAD = 2;

export async function getInstrumentDetail(
  ctx: Ctx,
  userId: string,
  symbol: string,
): Promise<InstrumentDetail> {
  const instrument = await requireInstrument(ctx, symbol);
  const now = ctx.clock.now();
  const today = marketDay(instrument.market, now);
  const yearAgo = addMonths(today, -12);

  const prices = (await adjustedCloses(ctx, symbol, yearAgo)).map(({ price }) => price);
  const { rows } = await sql<{ paid: string }>`
    select coalesce(round(sum(value / factor), 4), 0) as paid
    from corporate_actions a, split_factor(a.symbol, a.ex_at, ${now})
    where a.symbol = ${symbol} and kind = 'dividend' and ex_date > ${yearAgo} and ex_date <= ${today}
  `.execute(ctx.db);
  const nextDividend = await ctx.db
    .selectFrom('corporateActions')
    .select(['exDate', 'payDate', 'value'])
    .where((is) => is.and({ symbol, kind: 'dividend' }))
    .where('exDate', '>', today)
    .where('exDate', '<=', addMonths(today, DECLARED_MONTHS_AHEAD))
    .orderBy('exDate')
    .executeTakeFirst();

  const extreme = (pick: typeof min) => prices.reduce((a, b) => priceText(pick(a, b)));
  return {
    ...instrument,
    quote: (await readQuotes(ctx, [symbol])).get(symbol) ?? null,
    hours: marketHours(instrument.market, now, await readClosures(ctx)),
    watched: (await watchedSymbols(ctx, userId)).includes(symbol),
    yearRange: prices.length > 1 ? { low: extreme(min), high: extreme(max) } : null,
    dividendsPerUnit: priceText(rows[0]?.paid ?? 0),
    nextDividend: nextDividend ?? null,
  };
}
