import { beforeAll, expect, test } from 'vitest';
import { settlePayments } from '../backend/test/support/funding';
import { feedRates } from '../backend/test/support/market';
import { openPortfolio, strikeCloses } from '../backend/test/support/portfolios';
import { approve, browserSuite, fill, press, screenshot, see } from './support';

const suite = browserSuite();
beforeAll(() => feedRates(suite.server, '2027-01-05', { SGD: '1.25' }));

const pressRow = (page, name) => page.getByRole('button', { name }).click();
const slide = (page, name, key) => page.getByRole('slider', { name }).press(key);

test('acceptance check 3: weights of 60/30/5 keep Save disabled', async () => {
  const page = await suite.openApp(await suite.investor(), '/goals/new');
  await press(page, 'Continue');
  await fill(page, 'Goal name', 'First home');
  await fill(page, 'Target amount', '100,000');
  await fill(page, 'Monthly contribution', '750');
  await screenshot(page, 'goal-details');
  await press(page, 'Continue');
  await slide(page, 'Commodities', 'ArrowLeft');
  await see(page, 'Weights must total 100%');
  await see(page, 'Total 95%');
  expect(await page.getByRole('button', { name: 'Save', exact: true }).isDisabled()).toBe(true);

  await slide(page, 'Equities', 'ArrowRight');
  await see(page, 'Your risk profile suggests up to 60%');
  await screenshot(page, 'goal-mix', { whole: true });
  await press(page, 'Save');
  await see(page, 'Not funded yet');
  await see(page, 'Target 65%');
});

test.each([
  ['more each month', /Save S\$.* a month/],
  ['a later date', /Aim for/],
  ['a lump sum', /Add S\$.* now/],
])('an off-track goal is fixed in one tap by %s', async (story, fix) => {
  const owner = await suite.investor();
  const { id } = await openPortfolio(suite.server, owner, { targetDate: '2035-01-01' });
  const page = await suite.openApp(owner, `/portfolios/${id}`);
  await see(page, 'Off track');
  await pressRow(page, fix);
  if (story === 'a lump sum') {
    await see(page, page.getByTestId('deposit-reference'));
    await press(page, 'Back');
  }
  await see(page, page.getByTestId('projection').getByText('On track', { exact: true }));
});

test('a goal is edited, withdrawn from and closed, and ends at exactly zero', async () => {
  const { server } = suite;
  const owner = await suite.investor();
  const portfolio = await openPortfolio(server, owner);
  await portfolio.deposit('10000');
  await strikeCloses(server);
  await strikeCloses(server, { SPY: '104' });
  const path = `/portfolios/${portfolio.id}`;
  const page = await suite.openApp(owner, path);
  await see(page, 'S$10,192.00');
  await screenshot(page, 'portfolio', { whole: true });

  await pressRow(page, /Edit goal/);
  await fill(page, 'Goal name', 'Flat by the sea');
  await press(page, 'Save');
  await see(page, 'Flat by the sea');
  await pressRow(page, /Edit allocation/);
  await slide(page, 'Equities', 'ArrowLeft');
  await slide(page, 'Bonds', 'ArrowRight');
  await see(page, 'Buy AGG');
  await press(page, 'Save');
  await see(page, 'A rebalance books at the next market close.');
  await strikeCloses(server, { SPY: '104' });

  await press(page, 'Withdraw');
  await fill(page, 'Amount', '192');
  await press(page, 'Review withdrawal');
  await approve(page, owner);
  await page.waitForURL(/transactions/);
  await strikeCloses(server, { SPY: '104' });
  await settlePayments(server);

  await page.goto(path);
  await see(page, 'You changed the allocation');
  await pressRow(page, /Close portfolio/);
  await press(page, 'Sell everything');
  await approve(page, owner);
  await see(page, 'Closing');
  await strikeCloses(server, { SPY: '104' });
  await settlePayments(server);
  await page.reload();
  await see(page, page.getByTestId('summary-figure').getByText('S$0.00'));
  expect(await portfolio.read()).toMatchObject({ status: 'closed', value: '0.00', holdings: [] });

  await pressRow(page, /Delete goal/);
  await press(page, 'Delete');
  await see(page, 'What are you saving for?');
});
