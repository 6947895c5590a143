import type { ColumnType } from 'kysely';

/** `timestamptz`: written as a Date or an ISO string, read and compared as an ISO string. */
export type Instant = ColumnType<string, Date | string, Date | string>;
export type NullableInstant = ColumnType<
  string | null,
  Date | string | null | undefined,
  Date | string | null
>;

/** `jsonb`: written as JSON text, read as a value. */
export type Json<Value> = ColumnType<Value, string, string>;
