import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { MIGRATIONS } from '../../migrations';
import { OperatorError } from '../config/config';
import type { Schema } from './schema';

/** Brings the database up to date and names the migrations applied. Kysely's lock makes other processes wait. */
export async function migrate(db: Kysely<Schema>): Promise<string[]> {
  const migrations = Object.entries(MIGRATIONS).map(([name, script]): [string, Migration] => [
    name,
    { up: async (transaction) => void (await sql.raw(script).execute(transaction)) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error, results = [] } = await new Migrator({
    db: db.withoutPlugins(),
    provider,
  }).migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError(
      'This database was written by a newer release. Upgrade the program to open it.',
    );
  }
  if (error) throw error;
  return results.map((result) => result.migrationName);
}
