import type { CashRate, NewCashRate } from '@wealth/domain/api/cash';
import type { Day } from '@wealth/domain/days';
import { formatDay } from '@wealth/domain/format';
import { dec, type Currency } from '@wealth/domain/money';
import { Refusal } from '@wealth/domain/refusal';
import { REGION_CODES, regionDay, REGIONS } from '@wealth/domain/regions';
import type { Ctx } from '../../runtime/context';

/** Newest first. */
export function readCashRates(ctx: Ctx): Promise<CashRate[]> {
  return ctx.db
    .selectFrom('cashRates')
    .selectAll()
    .orderBy('validFrom', 'desc')
    .orderBy('currency')
    .orderBy('termMonths')
    .execute();
}

export function ratesFor(
  rates: readonly CashRate[],
  currency: Currency,
  termMonths: number | null,
): CashRate[] {
  return rates.filter((rate) => rate.currency === currency && rate.termMonths === termMonths);
}

export async function offeredRates(ctx: Ctx, today: Day): Promise<CashRate[]> {
  const started = (await readCashRates(ctx)).filter(({ validFrom }) => validFrom <= today);
  return started
    .filter((rate) => ratesFor(started, rate.currency, rate.termMonths)[0] === rate)
    .sort((a, b) => (a.termMonths ?? 0) - (b.termMonths ?? 0));
}

export async function setCashRate(ctx: Ctx, { ratePct, ...rate }: NewCashRate): Promise<void> {
  // USD has no region of its own, so it takes the one whose day ends first.
  const region = REGION_CODES.find((code) => REGIONS[code].currency === rate.currency) ?? 'AU';
  const today = regionDay(ctx.clock.now(), region);
  if (rate.validFrom < today) {
    throw new Refusal('in_the_past', `Choose ${formatDay(today)} or later.`, {
      field: 'validFrom',
    });
  }
  const rateBps = dec(ratePct).times(100).toNumber();
  await ctx.db
    .insertInto('cashRates')
    .values({ ...rate, rateBps })
    .onConflict((same) =>
      same.columns(['currency', 'termMonths', 'validFrom']).doUpdateSet({ rateBps }),
    )
    .execute();
}
