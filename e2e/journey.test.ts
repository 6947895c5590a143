import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { formatMoney } from '@wealth/domain/format';
import { roundCash, sum } from '@wealth/domain/money';
import { idPhoto } from '../backend/test/support/idPhoto';
import { feedRates } from '../backend/test/support/market';
import { FLAT_PRICES, GOAL, strikeCloses } from '../backend/test/support/portfolios';
import { authenticator, browserSuite, fill, press, screenshot, see } from './support';

const suite = browserSuite({ withStaff: true });

async function signUp(page) {
  await press(page, 'Create account');
  await fill(page, 'Email', 'journey@example.test');
  await fill(page, 'Password', 'copper meadow violin');
  await press(page, 'Continue');
  const key = (await page.getByTestId('setup-key').innerText()).replaceAll(' ', '');
  await fill(page, 'Authenticator code', authenticator(`otpauth://totp/?secret=${key}`).code());
  await press(page, 'Verify');
  await press(page, 'I’ve put them somewhere safe');
}

async function onboard(page) {
  await fill(page, 'Legal name', 'Test Investor');
  await fill(page, 'Date of birth', '1990-09-01');
  await page.getByRole('button', { name: 'Nationality' }).click();
  await fill(page, 'Search countries', 'singap');
  await page.getByRole('radio', { name: 'Singapore' }).click();
  await press(page, 'Continue');
  await fill(page, 'ID number', 'S1234567D');
  await press(page, 'Continue');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await (
    await chooser
  ).setFiles({ name: 'id.jpg', mimeType: 'image/jpeg', buffer: await idPhoto() });
  await see(page, 'Choose another photo');
  await press(page, 'Continue');
  for (let question = 1; question <= 8; question++) {
    await see(page, `Question ${question} of 8`);
    await page.getByRole('radio').nth(2).click();
    await press(page, 'Continue');
  }
  await press(page, 'Send for review');
  await press(page, 'Go to Home');
}

/** The journal's cash and units, valued here without the server's help. */
async function ledgerValue(owner, prices, sgdPerUsd) {
  const rows = parse(await owner.call('exportActivity'), { bom: true, columns: true });
  const holdings = [...new Set(rows.map((row) => row.Symbol).filter(Boolean))].map(
    (symbol: string) => {
      const units = sum(rows.filter((row) => row.Symbol === symbol).map((row) => row.Units));
      const rate = FLAT_PRICES[symbol] === '100' ? sgdPerUsd : 1;
      return roundCash(units.times(prices[symbol]).times(rate));
    },
  );
  expect(holdings.length).toBeGreaterThan(2);
  return sum([...holdings, ...rows.map((row) => row.Amount || 0)]);
}

it('takes a new investor from sign-up to a tracked Core goal that agrees with the ledger', async () => {
  const { server } = suite;
  await feedRates(server, '2027-01-05', { SGD: '1.3512' });
  const page = await suite.openApp(null);
  await signUp(page);
  await onboard(page);

  const desk = await suite.openConsole('/identity');
  await press(desk, 'Review');
  await press(desk, 'Approve');
  await see(desk, 'Nobody is waiting');

  const token = await page.evaluate(() => localStorage.getItem('secret:session'));
  const owner = server.as({ authorization: `Bearer ${token}` });
  await page.goto('/goals');
  await press(page, 'Create goal');
  await press(page, 'Continue');
  await fill(page, 'Goal name', GOAL.name);
  await fill(page, 'Target amount', GOAL.targetAmount);
  await fill(page, 'Monthly contribution', GOAL.monthlyContribution);
  await press(page, 'Continue');
  await press(page, 'Save');
  await see(page, 'Not funded yet');
  const portfolioUrl = page.url();
  await press(page, 'Deposit');
  await fill(page, 'Amount', '5,000');
  await press(page, 'Get transfer details');
  const reference = await page.getByTestId('deposit-reference').innerText();

  await desk.goto('/console/deposits');
  await see(desk, reference.replaceAll(' ', ''));
  await press(desk, 'Match');
  await press(desk, 'Credit deposit');
  await see(desk, 'No deposits are waiting');

  await strikeCloses(server);
  await server.moveTo('2027-02-04T02:00:00Z');
  await feedRates(server, '2027-02-04', { SGD: '1.3377' });
  const prices = Object.fromEntries(
    Object.entries(FLAT_PRICES).map(([symbol, flat], index) => [
      symbol,
      (+flat * (1.02 + (index % 7) / 173)).toFixed(2),
    ]),
  );
  await strikeCloses(server, prices);
  const value = await ledgerValue(owner, prices, '1.3377');
  const gain = formatMoney(value.minus(5000), 'SGD', { signed: true });

  await page.goto('/');
  await see(page, page.getByTestId('summary-figure').getByText(formatMoney(value, 'SGD')));
  await see(page, gain);
  await screenshot(page, 'home-after-a-month');

  await page.goto(portfolioUrl);
  await see(page, page.getByTestId('summary-figure').getByText(formatMoney(value, 'SGD')));
  await see(page, gain);
}, 240_000);
