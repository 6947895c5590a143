import { sql } from 'kysely';
import type { Day } from '@wealth/domain/days';
import type { AccountType } from '@wealth/domain/ledger';
import { cash, isCurrency, units, type Currency } from '@wealth/domain/money';
import {
  convertCents,
  fromCents,
  priceGiving,
  toCents,
  toLevel,
  toMicroUnits,
  worth,
  type Cents,
} from '@wealth/domain/returns/exact';
import { rateAt, type MarketHistory } from '@wealth/domain/returns/marketHistory';
import { isAnyOf } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { readInstruments, type Catalogue } from '../market/instruments';
import { readRateHistory } from './marketHistory';

type AssetRow = [
  asset: string,
  amount: string,
  income: string,
  cost: string,
  price: string | null,
  priceDay: Day | null,
];

export interface AccountAssets {
  type: AccountType;
  currency: Currency;
  assets: AssetRow[] | null;
}

/** Adds up balances or journal lines, grouped by asset. */
export const HELD_COLUMNS = sql`asset, sum(cost) as cost,
  coalesce(sum(amount) filter (where pocket in ('available', 'held')), 0) as amount,
  coalesce(sum(amount) filter (where pocket in ('income', 'income_held')), 0) as income`;

/** A column of what the account `a` holds now. Portfolios are priced at closes, and brokerage at newer quotes too. */
export function assetsColumn(now: Date) {
  return sql<AssetRow[] | null>`(
    select json_agg(json_build_array(asset, amount::text, income::text, cost::text, priced.price::text, priced.day) order by asset)
    from (
      select ${HELD_COLUMNS}
      from balances where account_id = a.id group by asset having sum(amount) <> 0
    ) held
    left join lateral (
      select close as price, date as day from close_as_of(asset, ${now}) where a.type = 'portfolio'
      union all
      select price, (as_of at time zone 'UTC')::date from price_as_of(asset, ${now}) where a.type = 'brokerage'
    ) priced on true
  )`.as('assets');
}

export interface Pricing {
  now: Date;
  market: MarketHistory;
  instruments: Catalogue;
}

export async function readPricing(ctx: Ctx): Promise<Pricing> {
  const [market, instruments] = [await readRateHistory(ctx), await readInstruments(ctx)];
  return { now: ctx.clock.now(), market, instruments };
}

/** One asset's worth in the currency that its account keeps it in. */
export interface Part {
  asset: string;
  currency: Currency;
  /** The currency that it is priced in. */
  ownCurrency: Currency;
  value: Cents | null;
  income: Cents | null;
  priceDay: Day | null;
}

export function convertNow(
  amount: Cents | null,
  from: Currency,
  to: Currency,
  { market, now }: Pricing,
): Cents | null {
  if (!amount) return amount;
  const rate = rateAt(market, from, to, now.getTime());
  return rate && convertCents(amount, rate);
}

export function totalOf(amounts: readonly (Cents | null)[]): Cents | null {
  return amounts.reduce(
    (total, amount) => (total === null || amount === null ? null : total + amount),
    0,
  );
}

function partOf(account: AccountAssets, row: AssetRow, pricing: Pricing): Part {
  const [asset, amount, income, cost, price, priceDay] = row;
  const ownCurrency = isCurrency(asset)
    ? asset
    : (pricing.instruments.get(asset)?.currency ?? 'USD');
  const currency = account.type === 'portfolio' ? account.currency : ownCurrency;
  const part = { asset, currency, ownCurrency, priceDay };
  if (isCurrency(asset)) {
    const converted = (text: string) => convertNow(toCents(text), asset, currency, pricing);
    return { ...part, value: converted(amount), income: converted(income) };
  }
  const quantity = toMicroUnits(amount);
  const rate = rateAt(pricing.market, ownCurrency, currency, pricing.now.getTime());
  // A share that has traded has had a price, even if the feed no longer has one.
  const paid = account.type === 'brokerage' ? priceGiving(toCents(cost), quantity) : null;
  const level = price ? toLevel(price) : paid;
  return { ...part, value: level && rate ? worth(quantity, level, rate) : null, income: 0 };
}

export function partsOf(account: AccountAssets, pricing: Pricing): Part[] {
  return (account.assets ?? []).map((row) => partOf(account, row, pricing));
}

/** Adds up each currency before converting it, as the daily values do. */
export function worthIn(
  currency: Currency,
  parts: readonly Part[],
  amountOf: (part: Part) => Cents | null,
  pricing: Pricing,
): Cents | null {
  const books = [...new Set(parts.map((part) => part.currency))];
  return totalOf(
    books.map((book) => {
      const total = totalOf(parts.filter((part) => part.currency === book).map(amountOf));
      return convertNow(total, book, currency, pricing);
    }),
  );
}

export function figureOf(amount: Cents | null): string | null {
  return amount === null ? null : fromCents(amount);
}

export interface HoldingValue {
  symbol: string;
  units: string;
  cost: string;
  /** In the instrument's own currency. */
  price: string | null;
  priceDay: Day | null;
  /** In the portfolio's currency, or for brokerage the instrument's. */
  value: string | null;
}

export interface AccountValue {
  currency: Currency;
  /** Cash and holdings, held ones included. Null where a price or a rate has never been known. */
  value: string | null;
  /** In the account's own currency only. */
  cash: string;
  incomeWaiting: string;
  holdings: HoldingValue[];
}

/** What each account is worth now, in one query. */
export async function valueAccounts(
  ctx: Ctx,
  accountIds: readonly string[],
): Promise<Map<string, AccountValue>> {
  const pricing = await readPricing(ctx);
  const accounts = await ctx.db
    .selectFrom('accounts as a')
    .select(['id', 'type', 'currency', assetsColumn(pricing.now)])
    .where(isAnyOf('id', accountIds))
    .execute();

  return new Map(
    accounts.map((account) => {
      const { id, currency } = account;
      const assets = account.assets ?? [];
      const parts = partsOf(account, pricing);
      const [, ownCash = 0, income = 0] = assets.find(([asset]) => asset === currency) ?? [];
      const holdings = assets.flatMap(([symbol, amount, , cost, price, priceDay], index) => {
        if (isCurrency(symbol)) return [];
        const value = figureOf(parts[index]?.value ?? null);
        return { symbol, units: units(amount), cost: cash(cost), price, priceDay, value };
      });
      const value = figureOf(worthIn(currency, parts, (part) => part.value, pricing));
      return [id, { currency, value, cash: cash(ownCash), incomeWaiting: cash(income), holdings }];
    }),
  );
}
