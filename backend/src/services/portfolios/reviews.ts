import { sql } from 'kysely';
import { ZERO } from '@wealth/domain/money';
import { planRebalance } from '@wealth/domain/portfolio/dealing';
import { hasDrifted } from '@wealth/domain/portfolio/drift';
import { REGION_CODES } from '@wealth/domain/regions';
import { isAnyOf, rowsAs } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import type { Job } from '../../runtime/jobs';
import { instructRebalances } from './instructions';
import { readLatestPrices } from './prices';
import { idsOf, inLockedChunks, selectPortfolios } from './records';
import { positionsOf, priced } from './stakes';
import { nextReview, retarget, targetsToday } from './targets';

const DRIFT_PAGE_SIZE = 2000;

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

/** After each close, finds the portfolios that have drifted. They rebalance at the following one. */
export const driftJob: Job = {
  name: 'drift',
  on: ['closes'],
  async run(ctx) {
    let page = await readIdlePortfolios(ctx, 0);
    if (page.length === 0) return;
    const priceOf = await readLatestPrices(ctx);
    for (;;) {
      const drifted = page.filter((portfolio) => {
        const positions = positionsOf(portfolio, portfolio.balances ?? []);
        const stakes = priced(positions, portfolio.currency, priceOf);
        // A few cents cannot be split any better, however far they are from the targets.
        return stakes && hasDrifted(stakes) && planRebalance(stakes, ZERO).length > 0;
      });
      await instructRebalances(ctx, drifted, 'drift');
      const last = page[DRIFT_PAGE_SIZE - 1];
      if (!last) return;
      page = await readIdlePortfolios(ctx, last.seq);
    }
  },
};
