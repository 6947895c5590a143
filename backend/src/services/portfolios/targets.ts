import type { Goal, RebalanceReason } from '@wealth/domain/api/portfolios';
import { addMonths, dayParts, instantOf, monthsBetween, startOfMonth } from '@wealth/domain/days';
import { glideWeights } from '@wealth/domain/planning/glidePath';
import {
  toAllocation,
  toCoreWeights,
  type AllocationTarget,
} from '@wealth/domain/portfolio/weights';
import { regionDay, REGIONS, type Region } from '@wealth/domain/regions';
import { sql } from 'kysely';
import { isAnyOf, rowsAs } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { instructRebalances } from './instructions';
import { idsOf, type PortfolioRow } from './records';

type Plan = Pick<Goal, 'glidePath' | 'targetDate'>;

/** The targets in force today: the chosen ones, or lower in equity on a glide path. */
export function targetsToday(
  chosen: AllocationTarget[],
  { glidePath, targetDate }: Plan,
  region: Region,
  now: Date,
): AllocationTarget[] {
  if (!glidePath) return chosen;
  const monthsLeft = monthsBetween(regionDay(now, region), targetDate);
  return toAllocation(glideWeights(toCoreWeights(chosen), monthsLeft));
}

/** The next start of a quarter in the region, or of a month where `monthly`. */
export function nextReview(region: Region, after: Date, monthly: boolean): Date {
  const month = startOfMonth(regionDay(after, region));
  const ahead = monthly ? 1 : 3 - ((dayParts(month).month - 1) % 3);
  return instantOf(addMonths(month, ahead), REGIONS[region].timeZone);
}

function signature(allocation: readonly AllocationTarget[]): string {
  return allocation
    .filter(({ weightPct }) => weightPct > 0)
    .map(({ assetKey, weightPct }) => `${assetKey} ${weightPct}`)
    .sort()
    .join();
}

/** Puts new targets in force on locked portfolios, and rebalances those for which they differ. */
export async function retarget(
  ctx: Ctx,
  changes: readonly { portfolio: PortfolioRow; allocation: AllocationTarget[] }[],
  reason: RebalanceReason,
): Promise<void> {
  const changed = changes
    .filter(
      ({ portfolio, allocation }) => signature(allocation) !== signature(portfolio.allocation),
    )
    .map(({ portfolio, allocation }) => ({ ...portfolio, allocation }));
  if (changed.length === 0) return;
  const rows = changed.map(({ id, allocation }) => ({ id, targets: JSON.stringify(allocation) }));
  await sql`
    update portfolios p set allocation = c.targets
    from ${rowsAs('c', rows, { id: 'uuid', targets: 'jsonb' })} where p.id = c.id
  `.execute(ctx.db);
  // What waits starts again, or new targets could pick among closes that are already known.
  await ctx.db
    .updateTable('instructions')
    .set({ givenAt: ctx.clock.now(), reason: sql`case when reason is not null then ${reason} end` })
    .where(isAnyOf('portfolioId', idsOf(changed)))
    .execute();
  const funded = changed.filter(({ status }) => status === 'active');
  await instructRebalances(ctx, funded, reason);
}
