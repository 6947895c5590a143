import { expect, it } from 'vitest';
import { feedRates } from '../backend/test/support/market';
import { openPortfolio, strikeCloses, FLAT_PRICES } from '../backend/test/support/portfolios';
import { browserSuite, press, screenshot, see } from './support';

const suite = browserSuite();

it('shows a newly approved investor three ways to start, and no figures', async () => {
  const page = await suite.openApp(await suite.investor());
  await see(page, 'Create your first goal');
  for (const name of [/^Portfolio/, /^Cash Flexible/, /^Brokerage Singapore/]) {
    await see(page, page.getByRole('main').getByRole('button', { name }));
  }
  expect(await page.getByRole('main').innerText()).not.toMatch(/\$|%|\d\.\d\d/);
  await screenshot(page, 'home-empty');
});

it('explains a return, lists the activity and saves a statement', async () => {
  const { server } = suite;
  const everyFundAt = (price) =>
    Object.fromEntries(
      Object.entries(FLAT_PRICES).map(([symbol, flat]) => [
        symbol,
        ((+flat * price) / 100).toFixed(3),
      ]),
    );
  await feedRates(server, '2027-01-05', { SGD: '1.25' });
  const owner = await suite.investor();
  const portfolio = await openPortfolio(server, owner);
  await portfolio.deposit('10000');
  for (const price of [100, 104, 110]) await strikeCloses(server, everyFundAt(price));
  await portfolio.deposit('2000');

  const page = await suite.openApp(owner, '/', { colorScheme: 'light' });
  await see(page, 'S$13,000.00');
  await see(page, '+S$1,000.00 (+8.33%)');
  await page.getByRole('radio', { name: '1M' }).click();
  await see(page, 'Past month');
  await page.getByLabel(/^Value went from/).hover({ position: { x: 190, y: 60 } });
  await see(page, '8 Jan 2027');
  await see(page, 'S$10,400.00');
  await screenshot(page, 'home', { whole: true });

  await press(page, 'How your return adds up');
  await see(page, page.getByTestId('returns').getByText('+10.00%'));
  expect(await page.getByTestId('breakdown').innerText()).toMatch(
    /Paid in\s+\+S\$12,000.00\s+Market movement\s+\+S\$1,000.00\s+Closing value\s+S\$13,000.00/,
  );
  await screenshot(page, 'home-returns');
  await press(page, 'Dismiss');

  await press(page, 'Activity');
  await see(page, 'January 2027');
  await screenshot(page, 'activity');
  await press(page, 'Statements and export');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^January 2027/ }).click();
  expect((await download).suggestedFilename()).toBe('statement-2027-01.pdf');
  await screenshot(page, 'records');
});
