import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { DAY_MS } from '@wealth/domain/days';
import { toCents } from '@wealth/domain/returns/exact';
import { replay } from '@wealth/domain/returns/replay';
import { moneyWeighted } from '@wealth/domain/returns/xirr';
import { investor } from '../support/people';
import { HALVES, openPortfolio } from '../support/portfolios';
import { startTestServer } from '../support/server';

const sample = (name) => readFileSync(join(process.env.SAMPLES_DIR, name), 'utf8');
const table = (name) =>
  parse(sample(`prices/${name}.csv`), {
    columns: (names) => names.map((each) => each.toLowerCase()),
  });
const casesOf = (kind) =>
  JSON.parse(sample('returns.json')).cases.filter((each) => each.kind === kind);

it.each(casesOf('xirr'))('gives the published rate for $id', ({ input, expected, tolerance }) => {
  const rate = moneyWeighted(
    input.flows.map(({ date, amount }) => ({
      dayNumber: Date.parse(date) / DAY_MS,
      amount: +amount,
    })),
  );
  if (expected.xirr === null) expect(rate).toBeNull();
  else expect(Math.abs(rate.yearly - expected.xirr)).toBeLessThanOrEqual(+tolerance);
});

it.each(casesOf('twr'))('gives the published return for $id', ({ input, expected, tolerance }) => {
  let value = 0;
  const postings = input.points.flatMap((point, index) => {
    const start = toCents(index === 0 ? point.value : (point.flowAtStart ?? 0));
    const end = toCents(point.flowAtEnd ?? 0);
    const gain = toCents(point.value) - end - start - value;
    value = toCents(point.value);
    return [
      ['deposit', start],
      ['trade', gain],
      ['withdrawal', end],
    ].map(([kind, amount]) => ({
      at: Date.parse(point.date),
      lines: [{ kind, asset: 'USD', amount: BigInt(amount), inIncome: false }],
    }));
  });
  // One fund whose price makes each step's gain, bought and sold with each flow.
  const [times, levels, dealt] = [[], [], []];
  let [price, held] = [1, 0];
  for (const [
    index,
    {
      at,
      lines: [line],
    },
  ] of postings.entries()) {
    const [time, amount] = [at + index, Number(line.amount) / 100];
    if (line.kind === 'trade') price += held ? amount / held : 0;
    times.push(time);
    levels.push(Math.round(price * 1e8));
    if (line.kind === 'trade' || !amount) continue;
    const units = Math.max(Math.round((amount / price) * 1e6), -Math.round(held * 1e6));
    held += units / 1e6;
    const paid = { ...line, kind: 'trade', amount: -line.amount };
    dealt.push({
      at: time,
      lines: [line, paid, { ...paid, asset: 'FUND', amount: BigInt(units) }],
    });
  }
  const days = replay({
    currency: 'USD',
    managed: true,
    market: { prices: new Map([['FUND', { currency: 'USD', times, levels }]]), perUsd: new Map() },
    opening: [],
    openingAt: 0,
    carry: null,
    postings: dealt,
    days: input.points.map(({ date }) => ({ day: date, endsAt: Date.parse(date) + DAY_MS - 1 })),
  });
  const growth = days.reduce((total, day) => total * day.growth, 1);
  expect(Math.abs(growth - 1 - expected.twr)).toBeLessThanOrEqual(+tolerance);
});

const [FIRST, LAST] = ['2007-01-03', '2016-10-12'];
const within = (rows, column = 'date') =>
  rows.filter((row) => row[column] >= '2006-12-20' && row[column] <= LAST);

/** New York closes on the next morning in Singapore, whose quarters count. */
const quarterOfClose = (day) => Math.floor(new Date(Date.parse(day) + DAY_MS).getUTCMonth() / 3);

/** The product's rules in floats, one trading day at a time. */
function byHand(days, closes, sgdPerUsd, dividends, isDepositDay) {
  const units = { SPY: 0, AGG: 0 };
  const target = { SPY: 0.5 };
  let [rate, value, growth, netDividends, previous, isDrifted] = [0, 0, 1, 0, FIRST, false];
  for (const day of days) {
    rate = sgdPerUsd.findLast(({ date }) => date <= day).perUsd;
    const price = (symbol) => closes[symbol].get(day) * rate;
    const worth = (symbol) => units[symbol] * price(symbol);
    let cash = 0;
    for (const paid of dividends.filter(({ exDate }) => exDate === day))
      cash += units[paid.symbol] * paid.value * rate * 0.7;
    netDividends += cash;
    if (value) growth *= (worth('SPY') + worth('AGG') + cash) / value;
    if (isDepositDay(day)) cash += 1000;
    value = worth('SPY') + worth('AGG') + cash;

    const isNewQuarter = quarterOfClose(day) !== quarterOfClose(previous);
    const wanted = value * target.SPY - worth('SPY');
    const intoSpy = isNewQuarter || isDrifted ? wanted : Math.min(Math.max(wanted, 0), cash);
    units.SPY += intoSpy / price('SPY');
    units.AGG += (cash - intoSpy) / price('AGG');
    [previous, isDrifted] = [day, Math.abs(worth('SPY') / value - target.SPY) > 0.05];
  }
  return { value, twr: growth - 1, netDividends };
}

it('agrees with an independent calculation over ten years of real prices', async () => {
  const closes = Object.fromEntries(
    ['SPY', 'AGG'].map((symbol) => [
      symbol,
      new Map(within(table(symbol)).map((row) => [row.date, (+row.close).toFixed(2)])),
    ]),
  );
  const rates = within(table('fx-usd-ecb')).map((row) => ({
    currency: 'SGD',
    date: row.date,
    perUsd: row.sgd_per_usd,
  }));
  const dividends = within(table('corporate-actions'), 'ex_date')
    .filter((row) => row.symbol in closes && row.kind === 'dividend')
    .map(({ symbol, kind, ex_date, value }) => ({ symbol, kind, exDate: ex_date, value }));
  const days = [...closes.SPY.keys()].filter((day) => day >= FIRST && closes.AGG.has(day));
  const depositDays = days.filter((day, index) => day.slice(0, 7) !== days[index - 1]?.slice(0, 7));

  const server = await startTestServer({ SANDBOX_START: `${FIRST}T01:00:00Z` });
  await server.feed.call('feedRates', { items: rates });
  await server.feed.call('feedActions', { items: dividends });
  for (const symbol of ['SPY', 'AGG']) {
    await server.feed.call('feedCloses', {
      items: days.map((date) => ({ symbol, date, close: closes[symbol].get(date) })),
    });
  }
  const owner = await investor(server);
  const portfolio = await openPortfolio(server, owner, { ...HALVES, currency: 'SGD' });
  for (const day of depositDays) {
    await server.moveTo(`${day}T02:00:00Z`);
    await portfolio.deposit('1000');
  }
  await server.moveTo(`${LAST}T23:00:00Z`);

  const figures = await owner.call('getPortfolioPerformance', { id: portfolio.id });
  const expected = byHand(days, closes, rates, dividends, (day) => depositDays.includes(day));
  await server.stop();
  expect(figures.invested).toBe(`${depositDays.length * 1000}.00`);
  expect(Math.abs(figures.value - expected.value)).toBeLessThan(1);
  expect(
    Math.abs(+figures.breakdown.dividends + +figures.breakdown.tax - expected.netDividends),
  ).toBeLessThan(1);
  expect(Math.abs(figures.twrPct - expected.twr * 100)).toBeLessThan(0.02);
});
