import { sql, type RawBuilder } from 'kysely';
import type { Ctx } from '../../runtime/context';
import { wake } from '../../runtime/jobs';

export const DIVIDENDS_JOB = 'dividends';

export interface Holder {
  accountId: string;
  units: string;
}

/**
 * A query of who held a symbol just before an instant, and how many units. It works back from
 * today's balances, which keep a row for everyone who ever held it. A trade counts from its close.
 */
export function holdersBefore(symbol: unknown, instant: unknown): RawBuilder<Holder> {
  return sql<Holder>`
    select account_id, units from (
      select account_id, sum(amount) - (
        select coalesce(sum(l.amount), 0) from journal_lines l
        where l.account_id = b.account_id and l.effective_at >= ${instant} and l.asset = ${symbol}
      ) as units
      from balances b where b.asset = ${symbol} group by account_id
    ) held where units > 0
  `;
}

const holdersOfAction = holdersBefore(sql.ref('a.symbol'), sql.ref('a.exAt'));

/** Fixes the holders of every dividend whose ex-date has come. One statement, so it happens once or not at all. */
export async function fixEntitlements(ctx: Ctx): Promise<void> {
  const now = ctx.clock.now();
  await sql`
    with due as (
      insert into handled_actions (id, handled_at)
      select id, ${now} from corporate_actions a
      where kind = 'dividend' and ex_at <= ${now} and not exists (select from handled_actions where id = a.id)
      on conflict do nothing
      returning id
    )
    insert into dividends (action_id, account_id, units)
    select a.id, h.account_id, h.units
    from due join corporate_actions a using (id), lateral (${holdersOfAction}) h
    order by a.pay_at
  `.execute(ctx.db);
}

/**
 * Works out some accounts' entitlements again, after trades were booked at a close from before
 * the ex-date. What has been credited already is never taken back.
 */
export async function topUpEntitlements(
  ctx: Ctx,
  actionIds: readonly string[],
  accountIds: readonly string[],
): Promise<void> {
  if (actionIds.length === 0) return;
  await sql`
    delete from dividends
    where state = 'owed' and action_id = any(${actionIds}) and account_id = any(${accountIds})
  `.execute(ctx.db);
  await sql`
    insert into dividends (action_id, account_id, units)
    select a.id, h.account_id, h.units - credited.units
    from corporate_actions a, lateral (${holdersOfAction}) h, lateral (
      select coalesce(sum(units), 0) as units from dividends
      where action_id = a.id and account_id = h.account_id
    ) credited
    where a.id = any(${actionIds}) and h.account_id = any(${accountIds}) and h.units > credited.units
  `.execute(ctx.db);
  await wake(ctx, DIVIDENDS_JOB);
}
