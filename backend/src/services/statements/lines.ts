import { sql, type Selectable } from 'kysely';
import type { ReplyOf } from '@wealth/domain/api';
import type { List } from '@wealth/domain/api/fields';
import type { LineQuery, StatementLine } from '@wealth/domain/api/statements';
import { readPage } from '../../db/queries';
import type { Schema } from '../../db/schema';
import { textOrAmount } from '../../db/textOrAmount';
import { lockName, type Ctx } from '../../runtime/context';
import { readClaimants } from './claimants';

export type LineRow = Selectable<Schema['statementLines']>;

/** Whatever adds or decides lines takes turns, so that two consoles cannot both act on one. */
export function lockLines(ctx: Ctx): Promise<void> {
  return lockName(ctx, 'statementLines');
}

/** A line's finding is final only once its whole statement is in. */
export function importedLines(ctx: Ctx, statementId?: string) {
  const lines = ctx.db
    .selectFrom('statementLines')
    .where(
      'statementId',
      'not in',
      ctx.db.selectFrom('statements').select('id').where('status', '=', 'importing'),
    );
  return statementId ? lines.where('statementId', '=', statementId) : lines;
}

export async function withClaimants(ctx: Ctx, rows: LineRow[]): Promise<StatementLine[]> {
  const claimants = await readClaimants(
    ctx,
    rows.flatMap((row) => row.candidates),
  );
  return rows.map((row) => ({
    ...row,
    claimants: row.candidates.flatMap((reference) => claimants.get(reference) ?? []),
  }));
}

export async function listLines(
  ctx: Ctx,
  { search, statementId, status, finding, currency, ...page }: LineQuery,
): Promise<List<StatementLine>> {
  let query = importedLines(ctx, statementId)
    .selectAll()
    .where((is) => is.and({ status, currency }));
  if (finding === 'needs_decision')
    query = query.where('finding', 'not in', ['exact', 'money_out']);
  else if (finding) query = query.where('finding', '=', finding);
  if (search) query = query.where(textOrAmount(search, ['text', 'payer', 'reference'], 'amount'));
  const { items, nextCursor } = await readPage(query, page, { order: 'asc' });
  return { items: await withClaimants(ctx, items), nextCursor };
}

export function countLines(
  ctx: Ctx,
  statementId?: string,
): Promise<ReplyOf<'countStatementLines'>> {
  return importedLines(ctx, statementId)
    .where(sql<boolean>`status in ('open', 'suspense')`)
    .select([
      sql<number>`count(*) filter (where status = 'open' and finding = 'exact')`.as('exact'),
      sql<number>`count(*) filter (where status = 'open' and finding <> 'exact')`.as(
        'needDecision',
      ),
      sql<number>`count(*) filter (where status = 'suspense')`.as('inSuspense'),
    ])
    .executeTakeFirstOrThrow();
}

/** The amounts stay, since reconciliation needs them; the bank's words name the person. */
export async function purgeLines(ctx: Ctx, userId: string): Promise<void> {
  await sql`
    update statement_lines set text = '', payer = null, note = null
    where payment_id in (select id from payments where user_id = ${userId})
      or reference in (
        select reference from deposit_references r join accounts a on a.id = r.account_id
        where a.user_id = ${userId}
      )
  `.execute(ctx.db);
}
