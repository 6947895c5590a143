import { sql } from 'kysely';
import { dec } from '@wealth/domain/money';
import { Refusal } from '@wealth/domain/refusal';
import { rowsAs } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import type { Entry } from './entry';

const LINE_COLUMNS = {
  key: 'text',
  accountId: 'uuid',
  pocket: 'text',
  kind: 'text',
  asset: 'text',
  amount: 'numeric',
  cost: 'numeric',
  effectiveAt: 'timestamptz',
} as const;

/**
 * The only way that balances change. Posts all the entries in one statement, skips any whose
 * key was posted before, and returns the keys posted now. The database refuses an unbalanced
 * entry or a negative customer balance; lock the accounts first if you decide by their balances.
 */
export async function post(ctx: Ctx, entries: readonly Entry[]): Promise<Set<string>> {
  if (entries.length === 0) return new Set();
  if (new Set(entries.map((entry) => entry.key)).size < entries.length) {
    throw new Error('Two entries in one posting share a key');
  }
  const now = ctx.clock.now().toISOString();
  const lines = entries.flatMap(({ key, effectiveAt = now, lines }) =>
    lines.map((line) => ({ ...line, key, effectiveAt })),
  );

  const { rows } = await sql<{ key: string }>`
    with posted as (
      insert into journal_entries (key, related_id, posted_at)
      select key, related_id, ${now} from ${rowsAs('e', entries, { key: 'text', relatedId: 'uuid' })}
      on conflict (key) do nothing
      returning id, key
    ), lines as (
      insert into journal_lines (entry_id, account_id, pocket, kind, asset, amount, cost, effective_at)
      select posted.id, l.account_id, l.pocket, l.kind, l.asset, l.amount, l.cost, l.effective_at
      from ${rowsAs('l', lines, LINE_COLUMNS)} join posted on posted.key = l.key
    )
    select key from posted
  `
    .execute(ctx.db)
    .catch((error: { constraint?: string }) => {
      throw error.constraint === 'never_negative'
        ? new Refusal('insufficient_funds', 'Insufficient funds')
        : error;
    });
  return new Set(rows.map((row) => row.key));
}

/** Undoes an entry with its mirror image, once. Returns whether it did so now. */
export async function reverse(ctx: Ctx, key: string): Promise<boolean> {
  const lines = await ctx.db
    .selectFrom('journalEntries')
    .innerJoin('journalLines', 'journalLines.entryId', 'journalEntries.id')
    .select(['relatedId', 'accountId', 'pocket', 'kind', 'asset', 'amount', 'cost'])
    .where('key', '=', key)
    .execute();
  if (!lines[0]) throw new Error('There is no such entry to reverse');
  const mirrored = lines.map((line) => ({
    ...line,
    amount: dec(line.amount).neg().toFixed(),
    cost: dec(line.cost).neg().toFixed(),
  }));
  const posted = await post(ctx, [
    { key: `reversal:${key}`, relatedId: lines[0].relatedId ?? undefined, lines: mirrored },
  ]);
  return posted.size > 0;
}
