import { sql } from 'kysely';
import type { ReplyOf } from '@wealth/domain/api';
import type { List, PageQuery } from '@wealth/domain/api/fields';
import type { BankStatement } from '@wealth/domain/api/statements';
import { notFound, Refusal } from '@wealth/domain/refusal';
import type { Region } from '@wealth/domain/regions';
import { contains, readPage, wholeList } from '../../db/queries';
import { inTransaction, type Ctx } from '../../runtime/context';
import { lockLines } from './lines';
import { knownFingerprints } from './upload';

const PREVIEW_LINES = 50;

export function listStatements(
  ctx: Ctx,
  { search, region, ...page }: PageQuery & { search?: string; region?: Region },
): Promise<List<BankStatement>> {
  let query = ctx.db.selectFrom('statements').selectAll();
  if (search) query = query.where(contains('fileName', search));
  if (region) query = query.where('region', '=', region);
  return readPage(query, page);
}

export function findStatement(ctx: Ctx, id: string): Promise<BankStatement> {
  return ctx.db
    .selectFrom('statements')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('This statement'));
}

export async function getStatement(ctx: Ctx, id: string): Promise<ReplyOf<'getStatement'>> {
  const statement = await findStatement(ctx, id);
  if (statement.status !== 'preview') return { ...statement, preview: [] };
  const part = await ctx.db
    .selectFrom('statementParts')
    .select('entries')
    .where((is) => is.and({ statementId: id, position: 0 }))
    .executeTakeFirst();
  const entries = part?.entries.slice(0, PREVIEW_LINES) ?? [];
  const known = await knownFingerprints(ctx, entries);
  const preview = entries.map((entry) => ({ ...entry, isKnown: known.has(entry.fingerprint) }));
  return { ...statement, preview };
}

/** For a preview, or an import made by mistake that nothing rests on yet. */
export function discardStatement(ctx: Ctx, id: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await lockLines(ctx);
    const inUse = await ctx.db
      .selectFrom('statementLines')
      .select('id')
      .where('statementId', '=', id)
      .where(
        sql<boolean>`(status not in ('open', 'noted') or last_seen_in in (select id from statements where id <> ${id}))`,
      )
      .limit(1)
      .executeTakeFirst();
    if (inUse) {
      const message =
        'Some of its lines are decided, or are on a later statement too, so it has to stay.';
      throw new Refusal('statement_in_use', message, { status: 409 });
    }
    await ctx.db.deleteFrom('statementLines').where('statementId', '=', id).execute();
    await ctx.db
      .deleteFrom('statements')
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('This statement'));
  });
}

export async function listLayouts(ctx: Ctx): Promise<ReplyOf<'listStatementLayouts'>> {
  return wholeList(
    await ctx.db.selectFrom('statementLayouts').selectAll().orderBy('name').execute(),
  );
}

export async function forgetLayout(ctx: Ctx, id: string): Promise<void> {
  await ctx.db
    .deleteFrom('statementLayouts')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('This layout'));
}

export async function countPreviews(ctx: Ctx): Promise<number> {
  const previews = await ctx.db
    .selectFrom('statements')
    .select('id')
    .where('status', '=', 'preview')
    .execute();
  return previews.length;
}
