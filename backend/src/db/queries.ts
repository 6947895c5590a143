import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { List, PageQuery } from '@wealth/domain/api/fields';

type SqlType =
  | 'uuid'
  | 'text'
  | 'numeric'
  | 'int'
  | 'bigint'
  | 'float8'
  | 'boolean'
  | 'date'
  | 'timestamptz'
  | 'jsonb'
  | 'bytea';

/**
 * Any number of rows as a table for `from` or `join`, at one parameter per column:
 * `rowsAs('v', rows, { id: 'uuid', unitPrice: 'numeric' })` has `v.id` and `v.unit_price`,
 * and `v.position`, which counts from 1.
 */
export function rowsAs<Row>(
  alias: string,
  rows: readonly Row[],
  columns: Partial<Record<keyof Row & string, SqlType>>,
): RawBuilder<unknown> {
  const typed = Object.entries(columns) as [keyof Row & string, SqlType][];
  const arrays = typed.map(
    ([name, type]) => sql`${rows.map((row) => row[name] ?? null)}::${sql.raw(type)}[]`,
  );
  const names = typed.map(([name]) => sql.id(name));
  return sql`unnest(${sql.join(arrays)}) with ordinality as ${sql.id(alias)}(${sql.join(names)}, position)`;
}

/** Like `in`, but one statement serves every length of list, the empty one too. */
export function isAnyOf(column: string, values: readonly (string | number)[]): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} = any(${values})`;
}

/** Case-blind "contains", with the user's text taken literally. */
export function contains(column: string, text: string): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} ilike ${`%${text.replace(/[\\%_]/g, '\\$&')}%`}`;
}

/** One page of a query that selects a `seq` identity column, which `column` names. */
export async function readPage<DB, Tables extends keyof DB, Row extends { seq: number }>(
  query: SelectQueryBuilder<DB, Tables, Row>,
  { cursor, limit }: PageQuery,
  { column = 'seq', order = 'desc' }: { column?: string; order?: 'asc' | 'desc' } = {},
): Promise<List<Row>> {
  const rest =
    cursor === undefined
      ? query
      : query.where(sql.ref(column), order === 'asc' ? '>' : '<', cursor);
  const rows = await rest
    .orderBy(sql.ref(column), order)
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.seq) : null };
}

export function wholeList<Item>(items: Item[]): List<Item> {
  return { items, nextCursor: null };
}
