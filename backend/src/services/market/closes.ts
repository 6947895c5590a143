import { sql } from 'kysely';
import type { Day } from '@wealth/domain/days';
import { isAnyOf, rowsAs } from '../../db/queries';
import type { Ctx } from '../../runtime/context';

export interface Close {
  symbol: string;
  date: Day;
  close: string;
  struckAt: string;
}

export interface Split {
  symbol: string;
  exDate: Day;
  exAt: string;
  /** New units per old. */
  value: string;
}

/** Each symbol's last close struck by `at`, restated for any split between the two. */
export async function latestCloses(
  ctx: Ctx,
  symbols: readonly string[],
  at = ctx.clock.now(),
): Promise<Map<string, Close>> {
  const upto = at < ctx.clock.now() ? at : ctx.clock.now();
  const { rows } = await sql<Close>`
    select symbol, c.* from unnest(${symbols}::text[]) symbol, close_as_of(symbol, ${upto}) c
  `.execute(ctx.db);
  return new Map(rows.map((row) => [row.symbol, row]));
}

/** For each request, in order: the first close struck after it and by now, as it was struck. */
export async function firstClosesAfter(
  ctx: Ctx,
  requests: readonly { symbol: string; after: Date | string }[],
): Promise<(Close | null)[]> {
  const { rows } = await sql<Close | Record<keyof Close, null>>`
    select c.* from ${rowsAs('r', requests, { symbol: 'text', after: 'timestamptz' })}
    left join lateral (
      select symbol, date, close, struck_at from closes
      where symbol = r.symbol and usable and struck_at > r.after and struck_at <= ${ctx.clock.now()}
        and date between r.after::date - 1 and ${ctx.clock.now()}::timestamptz::date + 1
      order by date limit 1
    ) c on true
    order by r.position
  `.execute(ctx.db);
  return rows.map((row) => (row.symbol === null ? null : row));
}

/** The closes struck by now, from a day on, oldest first and unadjusted. */
export function closesSince(ctx: Ctx, symbols: readonly string[], from: Day): Promise<Close[]> {
  return ctx.db
    .selectFrom('closes')
    .select(['symbol', 'date', 'close', 'struckAt'])
    .where(isAnyOf('symbol', symbols))
    .where('date', '>=', from)
    .where('struckAt', '<=', ctx.clock.now().toISOString())
    .where('usable', '=', true)
    .orderBy('date')
    .execute();
}

/** Every split on record, those still to come included, oldest first. */
export function splitsOnRecord(ctx: Ctx, symbols: readonly string[]): Promise<Split[]> {
  return ctx.db
    .selectFrom('corporateActions')
    .select(['symbol', 'exDate', 'exAt', 'value'])
    .where(isAnyOf('symbol', symbols))
    .where('kind', '=', 'split')
    .orderBy('exDate')
    .execute();
}
