import { sql } from 'kysely';
import type { User } from '@wealth/domain/api/user';
import { addMonths, endOfMonth, monthKey, monthsBetween, startOfMonth } from '@wealth/domain/days';
import { formatDay } from '@wealth/domain/format';
import { notFound } from '@wealth/domain/refusal';
import { regionDay } from '@wealth/domain/regions';
import type { Ctx } from '../../runtime/context';
import { letterheadFor } from './letterhead';
import { renderPdf } from './pdf/document';
import { readStatementFigures } from './statementFigures';
import { accountSection, netWorthSection } from './statementSections';

const NOTES = [
  'Holdings are valued at the last close and exchange rate known at the end of the period, in your region’s time. A month still under way values brokerage holdings at their latest quotes.',
  'The return is the change in value that is not explained by money paid in or out. Its percentage is of the opening value plus what was paid in.',
  'Income waiting to be paid counts in net worth, but not in its portfolio’s value. Deposits that have not arrived are not included.',
];

/** From this month back to the one in which money first arrived. */
export async function statementMonths(
  ctx: Ctx,
  user: User,
): Promise<{ month: string; isComplete: boolean }[]> {
  const { rows } = await sql<{ firstAt: string | null }>`
    select min((select min(effective_at) from journal_lines where account_id = a.id)) as first_at
    from accounts a where user_id = ${user.id}
  `.execute(ctx.db);
  if (!rows[0]?.firstAt) return [];
  const first = startOfMonth(regionDay(rows[0].firstAt, user.region));
  const current = startOfMonth(regionDay(ctx.clock.now(), user.region));
  return Array.from({ length: monthsBetween(first, current) + 1 }, (_, back) => ({
    month: monthKey(addMonths(current, -back)),
    isComplete: back > 0,
  }));
}

export async function monthlyStatement(ctx: Ctx, user: User, month: string): Promise<Buffer> {
  const listed = (await statementMonths(ctx, user)).find((each) => each.month === month);
  if (!listed) throw notFound('A statement for that month');

  const from = `${month}-01`;
  const to = listed.isComplete ? endOfMonth(from) : regionDay(ctx.clock.now(), user.region);
  const { total, accounts } = await readStatementFigures(ctx, user, { from, to });
  return renderPdf({
    title: `${formatDay(from, 'longMonth')} statement`,
    subtitle: `${formatDay(from)} to ${formatDay(to)}${listed.isComplete ? '' : ', so far'}`,
    letterhead: await letterheadFor(ctx, user),
    sections: [netWorthSection(total, accounts), ...accounts.map(accountSection)],
    notes: NOTES,
  });
}
