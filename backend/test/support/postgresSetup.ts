import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPostgres } from '../../../scripts/postgres';

export default async function startDatabaseServer(project) {
  const scratch = await mkdtemp(join(tmpdir(), 'wealth-test-'));
  const postgres = await startPostgres();
  project.provide('scratch', scratch);
  project.provide('postgresUrl', postgres.url);
  return async () => {
    postgres.stop();
    await rm(scratch, { recursive: true, force: true });
  };
}
