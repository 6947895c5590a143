import { sql, type Expression, type SqlBool } from 'kysely';
import type { Day } from '@wealth/domain/days';
import type { AccountType, LineKind } from '@wealth/domain/ledger';
import { CURRENCIES, isCurrency, type Currency } from '@wealth/domain/money';
import { regionDay, type Region } from '@wealth/domain/regions';
import type { Carry, StoredDay } from '@wealth/domain/returns/dailyValue';
import type { Level } from '@wealth/domain/returns/exact';
import type { MarketHistory } from '@wealth/domain/returns/marketHistory';
import type { AssetAmount } from '@wealth/domain/returns/positions';
import { replay, type Posting } from '@wealth/domain/returns/replay';
import type { Ctx } from '../../runtime/context';
import { daysUntil, startOfDay } from './calendar';
import { readMarketHistory } from './marketHistory';

/** `amount` is whole cents or millionths of a unit, as text. */
type HeldRow = [asset: string, inIncome: boolean, amount: string];
type LineRow = [...HeldRow, kind: LineKind, entryId: number, at: number];

interface AccountRow {
  id: string;
  type: AccountType;
  currency: Currency;
  region: Region;
  validUntil: string | null;
  balances: HeldRow[] | null;
  lines: LineRow[] | null;
  carries: [currency: Currency, day: Day, carry: Carry | null][] | null;
}

/** An account, with all that has happened since its last stored day. */
export interface Unstored extends AccountRow {
  /** The first day that is not stored. */
  firstDay: Day;
}

const HELD_ROW = sql`asset, pocket in ('income', 'income_held'),
  round(amount * case when asset in (${sql.join(CURRENCIES.map(sql.lit))}) then 100 else 1000000 end)::text`;

/** One statement, so that balances and lines agree. `which` can name `accounts` as `a`. */
export async function readUnstored(ctx: Ctx, which: Expression<SqlBool>): Promise<Unstored[]> {
  // A day lasts at most 25 hours, and the last stored one is among the three newest that can be.
  const { rows } = await sql<AccountRow>`
    select a.id, a.type, a.currency, u.region, v.valid_until,
      (select json_agg(json_build_array(${HELD_ROW})) from balances
        where account_id = a.id and amount <> 0) as balances,
      (select json_agg(
          json_build_array(${HELD_ROW}, kind, entry_id, floor(date_part('epoch', effective_at) * 1000 + 0.5)::bigint)
          order by effective_at, entry_id)
        from journal_lines
        where account_id = a.id and effective_at >= coalesce(v.valid_until - interval '25 hours', '-infinity')
      ) as lines,
      (select json_agg(json_build_array(book, day, carry) order by day)
        from unnest(case a.type when 'brokerage' then ${[...CURRENCIES]}::text[] else array[a.currency] end) book,
        lateral (
          select day, carry from daily_values
          where account_id = a.id and currency = book collate "C" and day <= (v.valid_until at time zone 'UTC')::date
          order by day desc limit 3
        ) newest
      ) as carries
    from accounts a
    join users u on u.id = a.user_id
    left join valuations v on v.account_id = a.id and v.region = u.region
    where ${which}
  `.execute(ctx.db);

  const now = ctx.clock.now();
  return rows.map((row) => {
    const since = row.validUntil ?? new Date(row.lines?.[0]?.[5] ?? now);
    return { ...row, firstDay: regionDay(since, row.region) };
  });
}

export function symbolsOf(accounts: readonly Unstored[]): string[] {
  const assets = new Set<string>();
  for (const { balances, lines } of accounts) {
    for (const [asset] of [...(balances ?? []), ...(lines ?? [])]) assets.add(asset);
  }
  return [...assets].filter((asset) => !isCurrency(asset));
}

export function readMarketFor(ctx: Ctx, accounts: readonly Unstored[]): Promise<MarketHistory> {
  const starts = accounts.map(({ region, firstDay }) => startOfDay(region, firstDay) - 1);
  return readMarketHistory(
    ctx,
    symbolsOf(accounts),
    Math.min(ctx.clock.now().getTime(), ...starts),
  );
}

interface BookInput {
  opening: AssetAmount[];
  postings: Posting[];
  lastEntryId?: number;
}

/**
 * Works out an account's days from its first unstored one up to an instant. A portfolio is one
 * book; any other account has one for each currency, so that its cash is never converted twice.
 * Throws `Unpriced`.
 */
export function replayUnstored(
  account: Unstored,
  market: MarketHistory,
  until: number,
  quoted?: ReadonlyMap<string, Level>,
): { currency: Currency; days: StoredDay[] }[] {
  const managed = account.type === 'portfolio';
  const openingAt = startOfDay(account.region, account.firstDay) - 1;
  const books = new Map<Currency, BookInput>();

  function bookOf(asset: string): BookInput {
    const own = isCurrency(asset) ? asset : market.prices.get(asset)?.currency;
    const currency = managed || !own ? account.currency : own;
    const book = books.get(currency) ?? { opening: [], postings: [] };
    books.set(currency, book);
    return book;
  }

  // The opening balances are today's, less all that has been posted since.
  for (const [asset, inIncome, amount] of account.balances ?? []) {
    bookOf(asset).opening.push({ asset, inIncome, amount: BigInt(amount) });
  }
  for (const [asset, inIncome, text, kind, entryId, at] of account.lines ?? []) {
    if (at <= openingAt) continue;
    const [book, amount] = [bookOf(asset), BigInt(text)];
    book.opening.push({ asset, inIncome, amount: -amount });
    if (book.lastEntryId !== entryId) book.postings.push({ at, lines: [] });
    book.postings.at(-1)?.lines.push({ asset, inIncome, amount, kind });
    book.lastEntryId = entryId;
  }

  const days = daysUntil(account.region, account.firstDay, until);
  return [...books].map(([currency, { opening, postings }]) => {
    const [, , carry = null] =
      account.carries?.findLast(([book, day]) => book === currency && day < account.firstDay) ?? [];
    const input = { currency, managed, market, opening, openingAt, carry, postings, days, quoted };
    return { currency, days: replay(input) };
  });
}
