import { sql } from 'kysely';
import type { Performance, PerformanceQuery, Returns } from '@wealth/domain/api/tracking';
import type { User } from '@wealth/domain/api/user';
import type { Currency } from '@wealth/domain/money';
import { notFound } from '@wealth/domain/refusal';
import { regionDay, type Region } from '@wealth/domain/regions';
import { performanceOf, periodOf, type Scope } from '@wealth/domain/returns/performance';
import type { Ctx } from '../../runtime/context';
import { everyDayOf, readHistories, type Histories } from './history';

const UNAVAILABLE = {
  value: null,
  invested: null,
  returnAmount: null,
  returnPct: null,
  twrPct: null,
  mwrPct: null,
  mwrIsYearly: false,
  points: [],
  breakdown: null,
} satisfies Omit<Performance, 'currency' | 'range'>;

function figuresOf(
  histories: Histories,
  { currency, region }: { currency: Currency; region: Region },
  scope: Scope,
  query: PerformanceQuery,
): Performance {
  const period = periodOf(query, regionDay(histories.now, region));
  const books = histories.accounts.map((account) => account.books);
  const days = everyDayOf(books, currency, region, histories);
  return {
    currency,
    range: query.range,
    ...(days ? performanceOf(days, period, scope, query.maxPoints) : UNAVAILABLE),
  };
}

export async function netWorthPerformance(
  ctx: Ctx,
  { id, displayCurrency, region }: User,
  query: PerformanceQuery,
): Promise<Performance> {
  const histories = await readHistories(ctx, sql`a.user_id = ${id}`);
  return figuresOf(histories, { currency: displayCurrency, region }, 'netWorth', query);
}

function oneAccountsFigures(histories: Histories, query: PerformanceQuery): Performance {
  const [account] = histories.accounts;
  if (!account) throw notFound('This account');
  return figuresOf(histories, account, 'account', query);
}

export async function portfolioPerformance(
  ctx: Ctx,
  userId: string,
  id: string,
  query: PerformanceQuery,
): Promise<Performance> {
  const isOwn = sql<boolean>`a.id = ${id} and a.user_id = ${userId} and a.type = 'portfolio'`;
  return oneAccountsFigures(await readHistories(ctx, isOwn), query);
}

/** An account's figures since it began, in its own currency. The caller checks whose it is. */
export async function accountReturns(
  ctx: Ctx,
  accountId: string,
): Promise<Returns & Pick<Performance, 'invested'>> {
  const histories = await readHistories(ctx, sql`a.id = ${accountId}`);
  const figures = oneAccountsFigures(histories, { range: 'All', maxPoints: 2 });
  const { invested, returnAmount, returnPct, twrPct, mwrPct, mwrIsYearly } = figures;
  return { invested, returnAmount, returnPct, twrPct, mwrPct, mwrIsYearly };
}
