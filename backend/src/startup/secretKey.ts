import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../config/config';
import { randomToken } from '../runtime/vault';

/** The operator's key or, in a sandbox without one, a key made once for the data folder. */
export async function readSecretKey({ SECRET_KEY, DATA_DIR }: Config): Promise<string> {
  if (SECRET_KEY) return SECRET_KEY;
  const path = join(DATA_DIR, 'secret.key');
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  await writeFile(path, randomToken(), { flag: 'wx', mode: 0o600, flush: true }).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    },
  );
  return readFile(path, 'utf8');
}
