import type { Logger } from 'pino';
import { OperatorError, type Config } from '../config/config';
import { openDatabase } from '../db/connect';
import { migrate } from '../db/migrate';
import { initialiseState } from '../db/platformState';
import { openBus } from '../runtime/bus';
import type { Ctx } from '../runtime/context';
import { createLogger } from '../runtime/logger';
import { createVault } from '../runtime/vault';
import { openSandboxClock, type MovableClock } from '../sandbox/clock';
import { planNewSandbox } from '../sandbox/demo/plan';
import { readSecretKey } from './secretKey';

export interface OpenOptions {
  log?: Logger;
  /** What the sandbox's clock ticks by. Tests pass a constant, to hold it still. */
  realTime?: () => number;
}

export interface OpenContext {
  ctx: Ctx;
  /** Null in live mode. */
  sandboxClock: MovableClock | null;
  close(): Promise<void>;
}

/** Opens and migrates the database, and refuses one made in the other mode or under another key. */
export async function openContext(config: Config, options: OpenOptions = {}): Promise<OpenContext> {
  const log = options.log ?? createLogger(config.LOG_LEVEL);
  const { db, close: closeDatabase } = await openDatabase(config, log);
  try {
    await migrate(db);
    const mode = await initialiseState(db, 'mode', config.MODE);
    if (mode !== config.MODE) {
      throw new OperatorError(
        `This database belongs to ${mode} mode and cannot be opened with MODE=${config.MODE}.`,
      );
    }
    const vault = createVault(await readSecretKey(config));
    const keyCheck = vault.keyedHash('key check');
    if ((await initialiseState(db, 'keyCheck', keyCheck)) !== keyCheck) {
      throw new OperatorError(
        'This database was made with another key. Set its SECRET_KEY, or restore secret.key to DATA_DIR.',
      );
    }
    const bus = await openBus(config.DATABASE_URL, log);
    const sandboxClock =
      config.MODE === 'sandbox'
        ? await openSandboxClock(db, bus, await planNewSandbox(db, config), options.realTime)
        : null;
    return {
      ctx: { db, config, log, vault, bus, clock: sandboxClock ?? { now: () => new Date() } },
      sandboxClock,
      async close() {
        await bus.close();
        await closeDatabase();
      },
    };
  } catch (error) {
    await closeDatabase();
    throw error;
  }
}

/** For commands that do one thing and end. */
export async function withContext<Result>(
  config: Config,
  work: (ctx: Ctx) => Promise<Result>,
): Promise<Result> {
  const { ctx, close } = await openContext(config);
  return work(ctx).finally(close);
}
