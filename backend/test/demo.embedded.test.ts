import { expect, test } from 'vitest';
import { readConfig } from '../src/config/config';
import { HISTORY_MONTHS } from '../src/sandbox/demo/plan';
import { startServer } from '../src/startup/server';
import { freshEnv, START, startTestServer } from './support/server';

async function demoHome(server) {
  const { token } = await server.anyone.call('signInAsDemo', {});
  return server.as({ authorization: `Bearer ${token}` }).call('getHome');
}

test('a first start that is cut short carries on, and a later start changes nothing', async () => {
  const env = await freshEnv({ SANDBOX_DEMO: 'on', SANDBOX_MARKET: 'on', LOG_LEVEL: 'error' });
  const cutShort = (line) => {
    if (line.includes('2026')) throw new Error('Cut short');
  };
  await expect(
    startServer(readConfig(env), { realTime: () => 0, report: cutShort }),
  ).rejects.toThrow('Cut short');

  const lines = [];
  const server = await startTestServer(env, { report: (line) => lines.push(line.trim()) });
  expect(lines.slice(1)).toEqual(['2026']);
  expect(server.now()).toBe(START);
  const home = await demoHome(server);
  expect(home.products.map(({ kind }) => kind).sort()).toEqual([
    'brokerage',
    'cash',
    'core',
    'income',
  ]);
  const house = home.products.find(({ kind }) => kind === 'core');
  expect(house.value - house.returnAmount).toBeCloseTo(20_000 + (HISTORY_MONTHS - 1) * 1500, 2);

  await server.restart();
  expect(lines).toHaveLength(2);
  expect(await demoHome(server)).toEqual(home);
  await server.stop();
}, 400_000);

test('without the simulated market the demo investor starts with nothing', async () => {
  const server = await startTestServer({ SANDBOX_DEMO: 'on' });
  expect(server.now()).toBe(START);
  expect((await demoHome(server)).products).toEqual([]);
  await server.stop();
});
