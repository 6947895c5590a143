import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { apiClient } from '../../backend/test/support/client';

/** A Wednesday, 10:00 in Singapore. */
export const START = '2027-01-06T02:00:00.000Z';
const STAFF_EMAIL = 'operations@example.test';
const FEED_TOKEN = 'feed-token-for-tests';
const WEALTH = join(import.meta.dirname, '../../dist/server/wealth.js');

function addressOf(child) {
  let output = '';
  return new Promise((resolve, reject) => {
    const collect = (chunk) => {
      output += chunk;
      const address = /^App\s+(http:\S+)\n/m.exec(output)?.[1];
      if (address) resolve({ url: address, output: () => output });
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    child.once('exit', () => reject(new Error(`The server stopped:\n${output}`)));
  });
}

/** The built `wealth serve` on a new data folder. Its client is the one that the server's tests use. */
export async function serveSandbox({ withStaff = false, env: overrides = {} } = {}) {
  if (!existsSync(WEALTH)) throw new Error('Run `npm run build` first.');
  const env = {
    PATH: process.env.PATH,
    DATA_DIR: await mkdtemp(join(tmpdir(), 'wealth-e2e-')),
    PORT: '0',
    FEED_TOKEN,
    SANDBOX_START: START,
    SANDBOX_DEMO: 'off',
    SANDBOX_MARKET: 'off',
    ...overrides,
  };

  // The embedded database admits one process, so staff are added before the server starts.
  let staffLogin;
  if (withStaff) {
    const add = [WEALTH, 'staff', 'add', STAFF_EMAIL];
    const { stdout } = await promisify(execFile)(process.execPath, add, { env });
    const [password, otpauthUri] = [/Password\s+(\S+)/, /(otpauth:\S+)/].map(
      (pattern) => pattern.exec(stdout)[1],
    );
    staffLogin = { email: STAFF_EMAIL, password, otpauthUri };
  }

  const child = spawn(process.execPath, [WEALTH, 'serve'], { env });
  const exited = once(child, 'exit');
  const kill = () => child.kill();
  process.once('exit', kill);
  const { url, output } = await addressOf(child);
  const as = (headers) => apiClient(() => url, headers);

  return {
    url,
    env,
    output,
    staffLogin,
    as,
    anyone: as({}),
    feed: as({ authorization: `Bearer ${FEED_TOKEN}` }),
    /** Unlike in the server's tests, this clock runs. */
    now: async () => (await as({}).call('getSandboxClock')).now,
    moveTo: (to) => as({}).call('moveSandboxClock', { to: new Date(to).toISOString() }),
    async stop() {
      process.off('exit', kill);
      kill();
      await exited;
      await rm(env.DATA_DIR, { recursive: true });
    },
  };
}
