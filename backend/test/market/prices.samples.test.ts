import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { eachDay } from '@wealth/domain/days';
import { isTradingDay } from '@wealth/domain/market/calendar';
import { closesSince } from '../../src/services/market/closes';
import { importFile } from '../../src/services/market/imports/importFile';
import { readRates } from '../../src/services/market/rates';
import { investor, staff } from '../support/people';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function load(kind, name) {
  if (!process.env.SAMPLES_DIR) throw new Error('Set SAMPLES_DIR to the folder of outside files.');
  const bytes = await readFile(join(process.env.SAMPLES_DIR, 'prices', name));
  return importFile(server.ctx, kind, { name, bytes });
}

test('with three full listings loaded, the expected instrument comes first', async () => {
  let total = 0;
  for (const name of ['us-nasdaq-listed.csv', 'us-other-listed.csv', 'sgx-listed.csv']) {
    total += (await load('instruments', name)).accepted;
  }
  expect(total).toBeGreaterThan(13_500);
  const trader = await investor(server);
  for (const [q, symbol] of Object.entries({
    apple: 'AAPL',
    dbs: 'D05',
    'brk.b': 'BRK.B',
    NA: 'NA',
  })) {
    expect((await trader.call('searchInstruments', { q })).items[0].symbol).toBe(symbol);
  }
});

test("real closes loaded before their splits leave only Apple's crash of 2000 held", async () => {
  for (const symbol of ['SPY', 'AAPL', 'EEM', 'AGG']) await load('closes', `${symbol}.csv`);
  expect((await load('actions', 'corporate-actions.csv')).accepted).toBe(289);
  const { items } = await (await staff(server)).call('listHeldCloses');
  expect(items).toMatchObject([{ symbol: 'AAPL', date: '2000-09-29' }]);
});

test('the NYSE calendar is open on exactly the days that SPY traded, 1998 to 2021', async () => {
  const traded = (await closesSince(server.ctx, ['SPY'], '1998-01-01')).map(({ date }) => date);
  expect(eachDay('1998-01-01', '2021-03-31').filter((day) => isTradingDay('US', day, []))).toEqual(
    traded,
  );
});

test("the ECB's rates load, and carry over a weekend", async () => {
  await load('rates', 'fx-usd-ecb.csv');
  expect((await readRates(server.ctx)).perUsd('SGD', '2026-04-12')).toEqual({
    perUsd: '1.27393',
    date: '2026-04-10',
  });
});
