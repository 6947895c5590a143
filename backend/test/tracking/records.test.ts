import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { cash, sum } from '@wealth/domain/money';
import { runsOf } from '../../src/services/records/pdf/fonts';
import { readStatementFigures } from '../../src/services/records/statementFigures';
import { settlePayments } from '../support/funding';
import { feedAction, feedRates } from '../support/market';
import { investor } from '../support/people';
import { HALVES, nextDealingDay, openPortfolio, strikeCloses } from '../support/portfolios';
import { startTestServer } from '../support/server';
import { journalAccount } from './accounts';

let server, owner, portfolio;

beforeAll(async () => {
  server = await startTestServer();
  await feedRates(server, '2027-01-05', { SGD: '1.35' });
  owner = await investor(server);
  portfolio = await openPortfolio(server, owner, { ...HALVES, name: '=1+1 買樓 முருகன் 🏠' });
  await portfolio.deposit('10000');
  await strikeCloses(server);
  await feedAction(server, {
    symbol: 'SPY',
    kind: 'dividend',
    exDate: await nextDealingDay(server),
    value: '1',
  });
  await portfolio.withdraw('500');
  await strikeCloses(server, { SPY: '103.37' });
  await settlePayments(server);
  const brokerage = await journalAccount(server, owner, {
    type: 'brokerage',
    currency: 'USD',
    name: 'Brokerage',
  });
  await brokerage.deposit('300', 'SGD');
  await brokerage.deposit('500');
  await brokerage.trade('AAPL', 2, -400);
  await server.moveTo('2027-02-03T02:00:00Z');
});
afterAll(() => server.stop());

const exported = async (who, query?) =>
  parse(await who.call('exportActivity', query), { bom: true, columns: true });

it("exports rows that add up to the ledger's cash and units", async () => {
  const rows = await exported(owner, { targetId: portfolio.id });
  const total = (column, symbol?) =>
    sum(rows.filter((row) => !symbol || row.Symbol === symbol).map((row) => row[column] || 0));
  expect(cash(total('Amount'))).toBe((await portfolio.read()).cashAwaitingInvestment);
  expect({ SPY: +total('Units', 'SPY'), AGG: +total('Units', 'AGG') }).toEqual(
    await portfolio.units(),
  );
});

it('escapes a name that a spreadsheet would run, and leaves negative amounts as numbers', async () => {
  const withdrawal = (await exported(owner)).find((row) => row.Type === 'Withdrawal');
  expect(withdrawal).toMatchObject({
    Account: "'=1+1 買樓 முருகன் 🏠",
    Amount: '-500.00',
    Currency: 'USD',
  });
});

it("exports nothing of another investor's account", async () => {
  expect(await exported(await investor(server), { targetId: portfolio.id })).toEqual([]);
});

it("closes a month at its holdings' worth, and opens the next there", async () => {
  const january = await readStatementFigures(server.ctx, owner.user, {
    from: '2027-01-01',
    to: '2027-01-31',
  });
  const february = await readStatementFigures(server.ctx, owner.user, {
    from: '2027-02-01',
    to: '2027-02-03',
  });
  expect(january.accounts).toHaveLength(3);
  for (const { cash: money, holdings, figures } of january.accounts) {
    expect(cash(sum([money, ...holdings.map(({ value }) => value)]))).toBe(figures.value);
  }
  expect(february.total.breakdown.opening).toBe(january.total.value);
  expect(february.total.value).toBe((await owner.call('getHome')).netWorth);
});

it('has a PDF for each month since the first deposit, and for no other', async () => {
  expect((await owner.call('listMonthlyStatements')).items).toEqual([
    { month: '2027-02', isComplete: false },
    { month: '2027-01', isComplete: true },
  ]);
  const pdf = await owner.call('getMonthlyStatement', { month: '2027-01' });
  expect(pdf.subarray(0, 5).toString()).toBe('%PDF-');
  expect((await owner.refusal('getMonthlyStatement', { month: '2026-12' })).status).toBe(404);
});

it.each(['Nguyễn Thị', '鄺大文', 'முருகன்', 'प्रिया', 'สมชาย', 'محمد بن علي', '김민준', 'Ольга'])(
  'can print %s',
  (name) => {
    expect(
      runsOf(name, 'bold')
        .map((run) => run.text)
        .join(''),
    ).toBe(name);
  },
);
