import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { inject, expect } from 'vitest';
import { createDatabase } from '../../../scripts/postgres';
import { readConfig } from '../../src/config/config';
import { auditLedger } from '../../src/services/ledger/audit';
import { startServer } from '../../src/startup/server';
import { apiClient } from './client';

/** A Wednesday, 10:00 in Singapore. */
export const START = '2027-01-06T02:00:00.000Z';
const FEED_TOKEN = 'feed-token-for-tests';

/** Settings for a new, empty sandbox on the database under test. */
export async function freshEnv(overrides = {}) {
  const DATA_DIR = await mkdtemp(join(inject('scratch'), 'data-'));
  const postgresUrl = inject('postgresUrl');
  if (!postgresUrl)
    await cp(join(inject('scratch'), 'template/database'), join(DATA_DIR, 'database'), {
      recursive: true,
    });
  return {
    DATA_DIR,
    DATABASE_URL:
      postgresUrl && (await createDatabase(postgresUrl, `test_${randomUUID().slice(-12)}`)),
    PORT: '0',
    FEED_TOKEN,
    LOG_LEVEL: 'debug',
    SANDBOX_START: START,
    SANDBOX_DEMO: 'off',
    SANDBOX_MARKET: 'off',
    ...overrides,
  };
}

/** The real server in this process, with a clock that moves only when told. `stop` also audits the ledger. */
export async function startTestServer(overrides = {}, options = {}) {
  const env = await freshEnv(overrides);
  const start = () => startServer(readConfig(env), { realTime: () => 0, ...options });
  let running = await start();
  const as = (headers) => apiClient(() => running.url, headers);

  return {
    env,
    get url() {
      return running.url;
    },
    get ctx() {
      return running.ctx;
    },
    as,
    anyone: as({}),
    feed: as({ authorization: `Bearer ${FEED_TOKEN}` }),
    now: () => running.ctx.clock.now().toISOString(),
    moveTo: (to) => as({}).call('moveSandboxClock', { to: new Date(to).toISOString() }),
    settle: () => running.runner.settle(),
    async restart() {
      await running.stop();
      running = await start();
    },
    async stop() {
      const { differences } = await auditLedger(running.ctx).finally(running.stop);
      await rm(env.DATA_DIR, { recursive: true });
      expect(differences).toEqual([]);
    },
  };
}
