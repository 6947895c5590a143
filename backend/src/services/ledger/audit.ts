import { sql } from 'kysely';
import type { Ctx } from '../../runtime/context';

export interface AuditReport {
  entries: number;
  differences: string[];
}

/** Rebuilds every balance from the journal, in one snapshot, and lists all that disagrees. */
export async function auditLedger(ctx: Ctx): Promise<AuditReport> {
  const { rows } = await sql<AuditReport>`
    with rebuilt as (
      select account_id, pocket, asset, sum(amount) as amount, sum(cost) as cost
      from journal_lines where account_id is not null group by account_id, pocket, asset
    )
    select (select count(*) from journal_entries) as entries, array(
      select format('Entry %s is out by %s %s', entry_id, sum(amount), asset)
      from journal_lines group by entry_id, asset having sum(amount) <> 0
      union all
      select format('Entry %s has lines but no record', entry_id) from journal_lines
      where not exists (select from journal_entries where id = entry_id) group by entry_id
      union all
      select format('Account %s, %s %s: the journal gives %s costing %s, the stored balance is %s costing %s',
        account_id, pocket, asset, coalesce(r.amount, 0), coalesce(r.cost, 0), coalesce(b.amount, 0), coalesce(b.cost, 0))
      from rebuilt r full join balances b using (account_id, pocket, asset)
      where (coalesce(r.amount, 0), coalesce(r.cost, 0)) <> (coalesce(b.amount, 0), coalesce(b.cost, 0)) or r.amount < 0
    ) as differences
  `.execute(ctx.db);
  return rows[0] as AuditReport;
}
