import { sql } from 'kysely';
import { addMonths, instantOf, startOfMonth, type Day } from '@wealth/domain/days';
import { REGIONS, type Region } from '@wealth/domain/regions';
import { isAnyOf, rowsAs } from '../../db/queries';
import type { CashTables } from '../../db/tables/cash';
import type { Ctx } from '../../runtime/context';
import { wake } from '../../runtime/jobs';
import type { Account } from '../accounts/accounts';

export const CASH_SIGNAL = 'cashAccounts';

export type CashRecord = CashTables['cashAccounts'] & Account;

export function selectCash(ctx: Ctx) {
  return ctx.db
    .selectFrom('cashAccounts as c')
    .innerJoin('accounts as a', 'a.id', 'c.id')
    .selectAll('c')
    .selectAll('a');
}

export function readCash(ctx: Ctx, accounts: readonly { id: string }[]): Promise<CashRecord[]> {
  return selectCash(ctx)
    .where(
      isAnyOf(
        'c.id',
        accounts.map(({ id }) => id),
      ),
    )
    .execute();
}

export function midnight(day: Day, region: Region): string {
  return instantOf(day, REGIONS[region].timeZone).toISOString();
}

export function nextCreditAt(today: Day, region: Region): string {
  return midnight(addMonths(startOfMonth(today), 1), region);
}

/** Saves what can change, and wakes the job for what is due next. The accounts are locked. */
export async function saveCash(ctx: Ctx, records: readonly CashRecord[]): Promise<void> {
  if (records.length === 0) return;
  await sql`
    update cash_accounts c set status = v.status, principal = v.principal, start_date = v.start_date,
      maturity_date = v.maturity_date, accrues_from = v.accrues_from, due_at = v.due_at
    from ${rowsAs('v', records, { id: 'uuid', status: 'text', principal: 'numeric', startDate: 'date', maturityDate: 'date', accruesFrom: 'date', dueAt: 'timestamptz' })}
    where c.id = v.id
  `.execute(ctx.db);
  await wake(
    ctx,
    CASH_SIGNAL,
    records.flatMap(({ dueAt }) => (dueAt ? [new Date(dueAt)] : [])),
  );
}
