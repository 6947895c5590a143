import { afterAll, beforeAll, expect, test } from 'vitest';
import { closesSince } from '../../src/services/market/closes';
import { importFile } from '../../src/services/market/imports/importFile';
import {
  readActionsFile,
  readClosesFile,
  readRatesFile,
} from '../../src/services/market/imports/priceFiles';
import { investor } from '../support/people';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const csv = (...lines) => Buffer.from(lines.join('\r\n'));
const load = (kind, name, ...lines) => importFile(server.ctx, kind, { name, bytes: csv(...lines) });
const stored = async (symbol) =>
  (await closesSince(server.ctx, [symbol], '2000-01-01')).map(
    ({ date, close }) => `${date} ${close}`,
  );

test("a vendor's file, newest first and named after its symbol, loads the unadjusted close once", async () => {
  const lines = [
    'Date,Open,Close,Adj Close',
    '2027-01-05,1,100.500003,90',
    '2027-01-04,1,99,89',
    '2027-01-01,null,null,null',
  ];
  await load('closes', 'prices/agg (1).csv', ...lines);
  expect(await load('closes', 'AGG.csv', ...lines)).toMatchObject({
    accepted: 2,
    skipped: [{ count: 1 }],
  });
  expect(await stored('AGG')).toEqual(['2027-01-04 99', '2027-01-05 100.500003']);
});

test('a European spreadsheet gives the same closes', () => {
  const { items } = readClosesFile(
    csv('\uFEFFMy prices', '', 'Ticker;Date;Close', 'asml;24.12.2026;1.180,50'),
    {},
  );
  expect(items).toEqual([{ symbol: 'ASML', date: '2026-12-24', close: '1180.5' }]);
});

test.each([
  ['SPY.csv', ['date,close', '2027-01-04,700', '2027-01-05,-1'], /Line 3: .*above zero/],
  ['SPY.csv', ['date,close', '2027-01-04,700', '2027-01-04,701'], /Line 3: .*differs from line 2/],
  ['SPY.csv', ['date,close', '01/02/2026,700'], /day or the month first/],
  ['SPY.csv', ['date,adj close', '2027-01-04,700'], /No column is named "close"/],
  ['prices.csv', ['date,close', '2027-01-04,700'], /--symbol/],
  ['prices.csv', ['symbol,date,close', 'NOPE,2027-01-04,1'], /No instrument has the symbol NOPE/],
])('%s holding %j is refused whole', async (name, lines, message) => {
  await expect(load('closes', name, ...lines)).rejects.toThrow(message);
  expect(await stored('SPY')).toEqual([]);
});

test('rates read alike by row and by column, but not without their base', () => {
  const expected = [{ currency: 'SGD', date: '2027-01-05', perUsd: '1.29' }];
  expect(
    readRatesFile(csv('date,SGD_per_USD,HKD_per_USD', '2027-01-05,1.29,N/A'), {}).items,
  ).toEqual(expected);
  expect(
    readRatesFile(csv('Currency,Date,Per USD', 'sgd,5 Jan 2027,1.29', 'EUR,5 Jan 2027,0.9'), {})
      .items,
  ).toEqual(expected);
  expect(() => readRatesFile(csv('date,SGD', '2027-01-05,1.5'), {})).toThrow(/SGD per USD/);
});

test('a split may be written as a ratio', () => {
  const rows = [
    'A,2027-01-04,Split,4:1,',
    'B,2027-01-04,reverse split,1-for-8,',
    'C,2027-01-04,Dividend,$0.25,2027-01-11',
  ];
  const { items } = readActionsFile(csv('symbol,ex_date,kind,value,pay_date', ...rows), {});
  expect(items.map(({ value, payDate }) => [value, payDate])).toEqual([
    ['4', null],
    ['0.125', null],
    ['0.25', '2027-01-11'],
  ]);
});

test("a code that is a currency or the other market's gets a suffix, and keeps it", async () => {
  const us = [
    'Symbol,Security Name,Test Issue,ETF',
    'USD,Twice Chips Fund,N,Y',
    'HMN,Homan Insurance Common Stock,N,N',
    'QQX,Quix Inc. - Common Stock,N,N',
    'AAPL,Renamed,N,N',
    'ZZT,Test Stock,Y,N',
    'File Creation Time: 0105202721:31,,,',
  ];
  await load('instruments', 'us.csv', ...us);
  await load(
    'instruments',
    'sg.csv',
    'code,name,currency',
    'QQX,Quayside Ltd,SGD',
    'Q1,Quay REIT,SGD',
    'Q2,Quay Dollars,USD',
  );
  expect((await load('instruments', 'us.csv', ...us)).accepted).toBe(4);

  const trader = await investor(server);
  const found = async (q) =>
    (await trader.call('searchInstruments', { q })).items.map(
      (each) => `${each.symbol} ${each.name}`,
    );
  expect(await found('hmn')).toEqual(['HMN CapitaLand Ascott Trust', 'HMN.US Homan Insurance']);
  expect(await found('qqx')).toEqual(['QQX Quix Inc.', 'QQX.SI Quayside Ltd']);
  expect((await found('usd'))[0]).toBe('USD.US Twice Chips Fund');
  expect([await found('aapl'), await found('zzt'), await found('q2')]).toEqual([
    ['AAPL Apple Inc.'],
    [],
    [],
  ]);
  expect(await trader.call('getInstrument', { symbol: 'Q1' })).toMatchObject({
    kind: 'reit',
    lotSize: 100,
  });
});
