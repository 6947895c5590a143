import { sql, type Expression, type SqlBool } from 'kysely';
import type { Day } from '@wealth/domain/days';
import type { Currency } from '@wealth/domain/money';
import type { Region } from '@wealth/domain/regions';
import { combine, type Book } from '@wealth/domain/returns/combine';
import type { DailyValue } from '@wealth/domain/returns/dailyValue';
import type { MarketHistory } from '@wealth/domain/returns/marketHistory';
import { unlessUnpriced } from '@wealth/domain/returns/positions';
import { rowsAs } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { daysUntil } from './calendar';
import { readMarketFor, readUnstored, replayUnstored, symbolsOf, type Unstored } from './unstored';
import { readTradedPrices } from './marketHistory';

export interface AccountHistory extends Pick<Unstored, 'id' | 'currency' | 'region'> {
  /** Null where a price or a rate is missing. */
  books: Book[] | null;
}

export interface Histories {
  accounts: AccountHistory[];
  market: MarketHistory;
  now: Date;
}

type Columns = { [Name in keyof DailyValue]: DailyValue[Name][] };

/** Arrays of columns cross the wire several times faster than rows do. */
async function readStoredBooks(ctx: Ctx, accounts: Unstored[]) {
  const stored = accounts.filter((account) => account.validUntil);
  if (stored.length === 0) return [];
  const { rows } = await sql<{ id: string; currency: Currency } & Columns>`
    select a.id, book.* from ${rowsAs('a', stored, { id: 'uuid', firstDay: 'date' })},
    lateral (
      select currency, to_json(array_agg(day)) as day, to_json(array_agg(value)) as value,
        to_json(array_agg(income)) as income, to_json(array_agg(capital)) as capital,
        to_json(array_agg(growth)) as growth, to_json(array_agg(currency_gain)) as currency_gain,
        json_agg(moves) as moves
      from (select * from daily_values where account_id = a.id and day < a.first_day order by currency, day) days
      group by currency
    ) book
  `.execute(ctx.db);
  return rows.map((columns) => ({
    id: columns.id,
    currency: columns.currency,
    days: columns.day.map((day, index): DailyValue => ({
      day,
      value: columns.value[index] ?? 0,
      income: columns.income[index] ?? 0,
      capital: columns.capital[index] ?? 0,
      growth: columns.growth[index] ?? 1,
      currencyGain: columns.currencyGain[index] ?? 0,
      moves: columns.moves[index] ?? null,
    })),
  }));
}

/** Accounts' stored days, carried on to this moment. `which` can name `accounts` as `a`. */
export async function readHistories(ctx: Ctx, which: Expression<SqlBool>): Promise<Histories> {
  const unstored = await readUnstored(ctx, which);
  const now = ctx.clock.now();
  const [stored, market, quoted] = await Promise.all([
    readStoredBooks(ctx, unstored),
    readMarketFor(ctx, unstored),
    readTradedPrices(ctx, symbolsOf(unstored.filter(({ type }) => type === 'brokerage'))),
  ]);

  function booksOf(account: Unstored): Book[] {
    const prices = account.type === 'brokerage' ? quoted : undefined;
    const parts = [
      ...stored.filter(({ id }) => id === account.id),
      ...replayUnstored(account, market, now.getTime(), prices),
    ];
    const books = new Map<Currency, DailyValue[]>();
    for (const { currency, days } of parts) {
      books.set(currency, (books.get(currency) ?? []).concat(days));
    }
    return [...books].map(([currency, days]) => ({ currency, days }));
  }

  const accounts = unstored.map((account) => {
    const { id, currency, region } = account;
    return { id, currency, region, books: unlessUnpriced(() => booksOf(account)) };
  });
  return { accounts, market, now };
}

/** Every day of these books together, from the first on which money moved. Null if one cannot be priced. */
export function everyDayOf(
  parts: readonly (Book[] | null)[],
  currency: Currency,
  region: Region,
  { market, now }: Histories,
): DailyValue[] | null {
  if (parts.includes(null)) return null;
  const books = parts.flatMap((part) => part ?? []);
  const firstDays: Day[] = books.flatMap(({ days }) => days[0]?.day ?? []);
  const [firstDay] = firstDays.sort();
  if (!firstDay) return [];
  const days = daysUntil(region, firstDay, now.getTime());
  return unlessUnpriced(() => combine(books, currency, market, days));
}
