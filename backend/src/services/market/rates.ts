import type { Day } from '@wealth/domain/days';
import { dec, type Currency, type Decimal, type DecimalLike } from '@wealth/domain/money';
import type { Ctx } from '../../runtime/context';
import { sharedCache } from '../../runtime/sharedCache';

export interface Rate {
  perUsd: string;
  /** The day that the rate is from, which is earlier than asked where it was carried forward. */
  date: Day;
}

/** Each answer is null where no rate is known yet. `day` defaults to today, and is never later. */
export interface Rates {
  perUsd(currency: Currency, day?: Day): Rate | null;
  /** Unrounded. Converting 1 gives the rate, and `date` is that of the older rate used. */
  convert(
    amount: DecimalLike,
    from: Currency,
    to: Currency,
    day?: Day,
  ): { amount: Decimal; date: Day } | null;
}

export const rateHistory = sharedCache('rates', async (ctx) => {
  const history: Partial<Record<Currency, Rate[]>> = {};
  const rows = await ctx.db.selectFrom('rates').selectAll().orderBy('date').execute();
  for (const { currency, ...rate } of rows) (history[currency] ??= []).push(rate);
  return history;
});

function lastOnOrBefore(rates: Rate[], day: Day): Rate | null {
  let [low, high] = [0, rates.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((rates[middle]?.date ?? '') <= day) low = middle + 1;
    else high = middle;
  }
  return rates[low - 1] ?? null;
}

/** Exchange rates from memory, for today or any earlier day. A rate counts from 00:00 UTC on its date. */
export async function readRates(ctx: Ctx): Promise<Rates> {
  const history = await rateHistory.read(ctx);
  const today = ctx.clock.now().toISOString().slice(0, 10);

  const perUsd: Rates['perUsd'] = (currency, day = today) =>
    currency === 'USD'
      ? { perUsd: '1', date: day }
      : lastOnOrBefore(history[currency] ?? [], day < today ? day : today);

  return {
    perUsd,
    convert(amount, from, to, day = today) {
      if (from === to) return { amount: dec(amount), date: day };
      const [source, target] = [perUsd(from, day), perUsd(to, day)];
      if (!source || !target) return null;
      return {
        amount: dec(amount).times(target.perUsd).div(source.perUsd),
        date: source.date < target.date ? source.date : target.date,
      };
    },
  };
}
