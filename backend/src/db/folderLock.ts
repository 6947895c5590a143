import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../config/config';

/** Long, because the embedded database can keep the event loop from refreshing the lock. */
const STALE_AFTER_MS = 120_000;

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** Two processes on one embedded database corrupt it silently, so only one may hold the folder. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const lockfilePath = join(folder, 'server.lock');
  const ownerPath = join(folder, 'server.pid');

  // Starters take turns, so that two cannot both clear a dead owner's lock.
  const endTurn = await lockfile.lock(ownerPath, {
    realpath: false,
    stale: 2000,
    retries: { retries: 30, factor: 1, minTimeout: 100 },
  });
  try {
    const owner = Number(await readFile(ownerPath, 'utf8').catch(() => ''));
    if (!owner || !isRunning(owner)) await rm(lockfilePath, { recursive: true, force: true });
    const unlock = await lockfile
      .lock(folder, { lockfilePath, stale: STALE_AFTER_MS, update: 5000 })
      .catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ELOCKED') throw error;
        throw new OperatorError(
          `The data folder ${folder} is in use by process ${owner}. Stop that one, or set another DATA_DIR.`,
        );
      });
    await writeFile(ownerPath, String(process.pid));
    return unlock;
  } finally {
    await endTurn();
  }
}
