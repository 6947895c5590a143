import { sql } from 'kysely';
import { instantOf } from '@wealth/domain/days';
import { nextPayoutDay } from '@wealth/domain/income/calendar';
import { regionDay, REGIONS, type Region } from '@wealth/domain/regions';
import { rowsAs } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { wake } from '../../runtime/jobs';
import { isLeaving, type PortfolioRow } from '../portfolios/records';

export const PAYOUTS_JOB = 'payouts';

function nextPayoutTime(region: Region, after: Date): Date {
  return instantOf(nextPayoutDay(region, regionDay(after, region)), REGIONS[region].timeZone);
}

async function setDue(ctx: Ctx, rows: { id: string; at: Date }[]): Promise<void> {
  if (rows.length === 0) return;
  const { rows: changed } = await sql<{ at: string }>`
    update portfolios p set payout_due_at = r.at
    from (select id, min(at) as at from ${rowsAs('given', rows, { id: 'uuid', at: 'timestamptz' })} group by id) r
    where p.id = r.id and (payout_due_at is null or payout_due_at > r.at)
    returning r.at
  `.execute(ctx.db);
  await wake(
    ctx,
    PAYOUTS_JOB,
    changed.map(({ at }) => new Date(at)),
  );
}

/** Income is sent on the first payout day after it arrived, or at once from a closed portfolio. */
export function schedulePayouts(
  ctx: Ctx,
  gathered: readonly { portfolio: PortfolioRow; since: Date }[],
): Promise<void> {
  const times = new Map<string, Date>();
  return setDue(
    ctx,
    gathered.map(({ portfolio, since }) => {
      const key = portfolio.region + since.getTime();
      const at = times.get(key) ?? nextPayoutTime(portfolio.region, since);
      times.set(key, at);
      return { id: portfolio.id, at: isLeaving(portfolio) ? since : at };
    }),
  );
}

/** For money that could not be sent: it is tried again on the next payout day. */
export function scheduleRetries(ctx: Ctx, portfolios: readonly PortfolioRow[]): Promise<void> {
  return setDue(
    ctx,
    portfolios.map(({ id, region }) => ({ id, at: nextPayoutTime(region, ctx.clock.now()) })),
  );
}
