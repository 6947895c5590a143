import type { Kysely } from 'kysely';
import type { Schema } from './schema';

export async function readState(db: Kysely<Schema>, key: string): Promise<unknown> {
  const row = await db
    .selectFrom('platformState')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst();
  return row?.value;
}

export async function writeState(db: Kysely<Schema>, key: string, value: unknown): Promise<void> {
  await db
    .insertInto('platformState')
    .values({ key, value: JSON.stringify(value) })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ value: JSON.stringify(value) }))
    .execute();
}

/** Stores the value unless the key has one already, and returns whichever stands. */
export async function initialiseState(
  db: Kysely<Schema>,
  key: string,
  value: unknown,
): Promise<unknown> {
  await db
    .insertInto('platformState')
    .values({ key, value: JSON.stringify(value) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readState(db, key);
}
