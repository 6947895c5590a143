import { sql } from 'kysely';
import { closeInstant, marketDay } from '@wealth/domain/market/calendar';
import { ZERO } from '@wealth/domain/money';
import { planRebalance } from '@wealth/domain/portfolio/dealing';
import { hasDrifted } from '@wealth/domain/portfolio/drift';
import { REGION_CODES } from '@wealth/domain/regions';
import { isAnyOf, rowsAs } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { wake, type Job } from '../../runtime/jobs';
import { instructRebalances } from './instructions';
import { readLatestPrices } from './prices';
import { idsOf, inLockedChunks, selectPortfolios } from './records';
import { positionsOf, priced } from './stakes';
import { nextReview, retarget, targetsToday } from './targets';

const DRIFT_PAGE_SIZE = 2000;
const HOUR_MS = 3_600_000;

/** The quarterly rebalance, and the glide path's monthly step. */
export const calendarReviewJob: Job = {
  name: 'portfolioReview',
  repeat: (after) =>
    new Date(Math.min(...REGION_CODES.map((region) => nextReview(region, after, true).getTime()))),
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('portfolios')
      .select('id')
      .where('reviewAt', '<=', ctx.clock.now().toISOString())
      .execute();
    await inLockedChunks(ctx, idsOf(due), reviewChunk);
  },
};

async function reviewChunk(ctx: Ctx, ids: string[]): Promise<void> {
  const now = ctx.clock.now();
  const portfolios = await selectPortfolios(ctx)
    .innerJoin('goals', 'goals.id', 'portfolios.goalId')
    .select(['glidePath', 'targetDate'])
    .where(isAnyOf('portfolios.id', ids))
    .execute();
  const glided = portfolios.map((portfolio) => ({
    portfolio,
    allocation: targetsToday(portfolio.chosenAllocation, portfolio, portfolio.region, now),
  }));
  await retarget(ctx, glided, 'glide_path');

  const inNewQuarter = portfolios.filter(
    ({ status, region, reviewAt }) =>
      status === 'active' &&
      reviewAt &&
      nextReview(region, new Date(Date.parse(reviewAt) - 1), false) <= now,
  );
  await instructRebalances(ctx, inNewQuarter, 'quarter');

  const rows = portfolios.map(({ id, region, glidePath }) => ({
    id,
    at: nextReview(region, now, glidePath),
  }));
  await sql`
    update portfolios p set review_at = r.at
    from ${rowsAs('r', rows, { id: 'uuid', at: 'timestamptz' })} where p.id = r.id
  `.execute(ctx.db);
}

/** Portfolios with an instruction waiting are looked at once it is dealt, since it moves their weights. */
function readIdlePortfolios(ctx: Ctx, afterSeq: number) {
  return ctx.db
    .selectFrom('portfolios as p')
    .select(['id', 'seq', 'type', 'currency', 'allocation'])
    .select(
      sql<{ asset: string; amount: string }[] | null>`(
        select json_agg(json_build_object('asset', asset, 'amount', amount::text))
        from balances where account_id = p.id and pocket = 'available' and amount > 0
      )`.as('balances'),
    )
    .where('seq', '>', afterSeq)
    .where('status', '=', 'active')
    .where(sql<boolean>`not exists (select from instructions where portfolio_id = p.id)`)
    .orderBy('seq')
    .limit(DRIFT_PAGE_SIZE)
    .execute();
}

type IdlePortfolio = Awaited<ReturnType<typeof readIdlePortfolios>>[number];

/** Singapore's close has just been struck, and New York's of the same day is still to come. */
function usCloseAhead(now: Date): Date | null {
  const day = marketDay('SG', now);
  const sinceClose = now.getTime() - closeInstant('SG', day).getTime();
  return sinceClose >= 0 && sinceClose < HOUR_MS ? closeInstant('US', day) : null;
}

/** Once a day's closes are in, finds the portfolios that have drifted. They rebalance at the next. */
export const driftJob: Job = {
  name: 'drift',
  on: ['closes'],
  async run(ctx) {
    const later = usCloseAhead(ctx.clock.now());
    if (later) return wake(ctx, 'drift', later);
    for (let afterSeq: number | undefined = 0; afterSeq !== undefined;) {
      const page: IdlePortfolio[] = await readIdlePortfolios(ctx, afterSeq);
      await instructRebalances(ctx, await driftedAmong(ctx, page), 'drift');
      afterSeq = page[DRIFT_PAGE_SIZE - 1]?.seq;
    }
  },
};

async function driftedAmong(ctx: Ctx, portfolios: IdlePortfolio[]): Promise<IdlePortfolio[]> {
  if (portfolios.length === 0) return [];
  const positions = portfolios.map((each) => positionsOf(each, each.balances ?? []));
  const symbols = new Set(positions.flat().map(({ symbol }) => symbol));
  const priceOf = await readLatestPrices(ctx, [...symbols]);
  return portfolios.filter(({ currency }, index) => {
    const stakes = priced(positions[index] ?? [], currency, priceOf);
    // A few cents cannot be split any better, however far they are from the targets.
    return stakes && hasDrifted(stakes) && planRebalance(stakes, ZERO).length > 0;
  });
}
