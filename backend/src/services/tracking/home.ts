import { sql } from 'kysely';
import type { Home, HomeProduct } from '@wealth/domain/api/tracking';
import type { User } from '@wealth/domain/api/user';
import type { Day } from '@wealth/domain/days';
import { ACCOUNT_TYPES } from '@wealth/domain/ledger';
import { percentOf, type Currency } from '@wealth/domain/money';
import { fromCents, type Cents } from '@wealth/domain/returns/exact';
import type { Ctx } from '../../runtime/context';
import { readRates } from '../market/rates';
import { assetsColumn, figureOf, partsOf, readPricing, totalOf, worthIn } from './valuation';
import type { Part } from './valuation';

/** In cents of the account's currency; null if money has moved in any other. */
const flowsColumn = sql<[paidIn: Cents, net: Cents] | null>`(
  select case when bool_and(asset = a.currency) then json_build_array(
    (coalesce(sum(amount) filter (where kind = 'deposit' or (kind = 'transfer' and amount > 0)), 0) * 100)::bigint,
    (sum(amount) * 100)::bigint
  ) end
  from journal_lines
  where account_id = a.id and kind in ('deposit', 'withdrawal', 'transfer', 'payout')
)`.as('flows');

function readAccounts(ctx: Ctx, userId: string, now: Date) {
  return ctx.db
    .selectFrom('accounts as a')
    .leftJoin('portfolios as p', 'p.id', 'a.id')
    .leftJoin('goals as g', 'g.id', 'p.goalId')
    .select(['a.id', 'a.type', 'a.name', 'a.currency', 'a.closedAt', 'p.type as kind'])
    .select(['g.category', 'g.targetAmount', 'g.targetDate', assetsColumn(now), flowsColumn])
    .where('a.userId', '=', userId)
    .orderBy('a.createdAt')
    .orderBy('a.name')
    .execute();
}

const wholeOf = (part: Part): Cents | null => totalOf([part.value, part.income]);

function oldest(days: (Day | null | undefined)[]): Day | null {
  return days.flatMap((day) => day ?? []).sort()[0] ?? null;
}

/** One query: prices are joined in, and rates and instruments come from memory. */
export async function readHome(ctx: Ctx, { id, displayCurrency }: User): Promise<Home> {
  const [pricing, rates] = [await readPricing(ctx), await readRates(ctx)];
  const accounts = (await readAccounts(ctx, id, pricing.now))
    .filter(({ closedAt, assets }) => !closedAt || assets)
    .sort((a, b) => ACCOUNT_TYPES.indexOf(a.type) - ACCOUNT_TYPES.indexOf(b.type))
    .map((account) => {
      const parts = partsOf(account, pricing);
      return { ...account, parts, shown: worthIn(displayCurrency, parts, wholeOf, pricing) };
    });

  const products = accounts.map((account): HomeProduct => {
    const { type, currency, parts, flows, category, targetAmount, targetDate } = account;
    const value = worthIn(currency, parts, (part) => part.value, pricing);
    const income = worthIn(currency, parts, (part) => part.income, pricing);
    const [paidIn = 0, netFlow = 0] = flows ?? [];
    // A brokerage account's two currencies have no one return; its positions show theirs.
    const gain = flows && type !== 'brokerage' ? totalOf([value, income, -netFlow]) : null;
    return {
      id: account.id,
      type,
      name: account.name,
      kind: type === 'portfolio' ? (account.kind ?? 'core') : type,
      currency,
      value: figureOf(value),
      incomeWaiting: fromCents(income ?? 0),
      displayValue: figureOf(account.shown),
      returnAmount: figureOf(gain),
      returnPct: gain === null ? null : percentOf(gain, paidIn),
      goal: category && targetAmount && targetDate ? { category, targetAmount, targetDate } : null,
    };
  });

  const parts = accounts.flatMap((account) => account.parts);
  const used = new Set<Currency>(parts.flatMap((part) => [part.currency, part.ownCurrency]));
  const converted = used.add(displayCurrency).size > 1 ? [...used] : [];
  return {
    netWorth: figureOf(totalOf(accounts.map((account) => account.shown))),
    currency: displayCurrency,
    asOf: pricing.now.toISOString(),
    pricesAsOf: oldest(parts.map((part) => part.priceDay)),
    ratesAsOf: oldest(converted.map((currency) => rates.perUsd(currency)?.date)),
    products,
  };
}
