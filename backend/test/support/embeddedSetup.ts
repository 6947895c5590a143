import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../../src/config/config';
import { openDatabase } from '../../src/db/connect';
import { migrate } from '../../src/db/migrate';
import { createLogger } from '../../src/runtime/logger';

/** Making an embedded database takes seconds, so tests copy this one. */
export default async function makeTemplate(project) {
  const scratch = await mkdtemp(join(tmpdir(), 'wealth-test-'));
  const { db, close } = await openDatabase(
    readConfig({ DATA_DIR: join(scratch, 'template') }),
    createLogger('warn'),
  );
  await migrate(db).finally(close);
  project.provide('scratch', scratch);
  return () => rm(scratch, { recursive: true, force: true });
}
