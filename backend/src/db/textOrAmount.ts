import { sql, type Expression, type SqlBool } from 'kysely';
import { readAmount } from '@wealth/domain/typedAmount';
import { contains } from './queries';

/** A queue's search: the text is in one of the columns, or it is the row's amount, in or out. */
export function textOrAmount(
  typed: string,
  textColumns: string[],
  amountColumn: string,
): Expression<SqlBool> {
  const amount = readAmount(typed);
  const tests = textColumns.map((column) => contains(column, typed));
  if (amount.ok)
    tests.push(sql<SqlBool>`abs(${sql.ref(amountColumn)}) = ${amount.value.abs().toFixed()}`);
  return sql<SqlBool>`(${sql.join(tests, sql` or `)})`;
}
