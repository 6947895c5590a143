import { sql } from 'kysely';
import { CURRENCIES, type Currency } from '@wealth/domain/money';
import { LEVEL_OF_ONE, toLevel, type Level } from '@wealth/domain/returns/exact';
import type { MarketHistory, Series } from '@wealth/domain/returns/marketHistory';
import type { Ctx } from '../../runtime/context';
import { readInstruments } from '../market/instruments';
import { rateHistory } from '../market/rates';

const seriesByHistory = new WeakMap<object, Map<Currency, Series>>();

/** Every exchange rate, from memory, and no prices. */
export async function readRateHistory(ctx: Ctx): Promise<MarketHistory> {
  const history = await rateHistory.read(ctx);
  let perUsd = seriesByHistory.get(history);
  if (!perUsd) {
    perUsd = new Map();
    for (const currency of CURRENCIES) {
      const rates = history[currency] ?? [];
      const times = rates.map((rate) => Date.parse(rate.date));
      perUsd.set(currency, { times, levels: rates.map((rate) => toLevel(rate.perUsd)) });
    }
    seriesByHistory.set(history, perUsd);
  }
  return { perUsd, prices: new Map() };
}

/** The rates, and each symbol's closes from the last one before `from` (epoch ms) until now. */
export async function readMarketHistory(
  ctx: Ctx,
  symbols: readonly string[],
  from: number,
): Promise<MarketHistory> {
  const rates = await readRateHistory(ctx);
  if (symbols.length === 0) return rates;

  const [start, now] = [new Date(from), ctx.clock.now()];
  const { rows } = await sql<{ symbol: string; times: number[] | null; levels: Level[] | null }>`
    select wanted as symbol, series.*
    from unnest(${symbols}::text[]) wanted
    left join struck_close(wanted, ${start}) opening on true
    cross join lateral (
      select to_json(array_agg((date_part('epoch', struck_at) * 1000)::bigint)) as times,
        to_json(array_agg((close * ${sql.lit(LEVEL_OF_ONE)})::bigint)) as levels
      from (
        select struck_at, close from closes
        where symbol = wanted and usable and struck_at <= ${now}
          and date between coalesce(opening.date, '-infinity') and ${now}::timestamptz::date + 1
        order by date
      ) struck
    ) series
  `.execute(ctx.db);

  const instruments = await readInstruments(ctx);
  const prices = rows.map(({ symbol, times, levels }) => {
    const currency = instruments.get(symbol)?.currency ?? 'USD';
    return [symbol, { currency, times: times ?? [], levels: levels ?? [] }] as const;
  });
  return { ...rates, prices: new Map(prices) };
}

/** Each symbol's last quote, or its last close where that is newer. */
export async function readTradedPrices(
  ctx: Ctx,
  symbols: readonly string[],
): Promise<Map<string, Level>> {
  if (symbols.length === 0) return new Map();
  const { rows } = await sql<{ symbol: string; price: string }>`
    select symbol, price from unnest(${symbols}::text[]) symbol, price_as_of(symbol, ${ctx.clock.now()})
  `.execute(ctx.db);
  return new Map(rows.map(({ symbol, price }) => [symbol, toLevel(price)]));
}
