import { expect, it } from 'vitest';
import { settlePayments } from '../backend/test/support/funding';
import { HALVES, openPortfolio, strikeCloses } from '../backend/test/support/portfolios';
import { approve, browserSuite, fill, press, screenshot, see } from './support';

const suite = browserSuite({ withStaff: true });

it('acceptance check 4: with a pending identity check, Deposit shows the banner and no reference', async () => {
  const who = await suite.investor({ kycStatus: 'kyc_pending' });
  const page = await suite.openApp(who, '/deposit');
  await see(page, 'Identity check pending');
  expect(await page.getByRole('button', { name: 'Get transfer details' }).count()).toBe(0);
  expect((await who.call('listTransactions')).items).toEqual([]);
});

it('a deposit repeats the typed amount, gives a reference, and is matched in the console', async () => {
  const who = await suite.investor();
  const portfolio = await openPortfolio(suite.server, who);
  const page = await suite.openApp(who, '/deposit');
  await fill(page, 'Amount', 'S$ 1 250');
  await see(page, 'S$1,250.00');
  await screenshot(page, 'funding-deposit');
  await press(page, 'Get transfer details');
  await see(page, 'Or scan with PayNow');
  const [{ reference }] = await portfolio.activity('deposit');
  await see(page, reference);
  await screenshot(page, 'funding-transfer', { whole: true });

  const desk = await suite.openConsole('/deposits');
  await desk.getByRole('row', { name: reference }).getByRole('button', { name: 'Match' }).click();
  await fill(desk, 'Amount that arrived (SGD)', '1,200.00');
  await press(desk, 'Credit deposit');
  await see(desk, 'S$1,200.00 credited.');
  await page.reload();
  await see(page, 'We credited what arrived.');
});

it('a failed withdrawal comes back, and can be sent again or moved', async () => {
  const who = await suite.investor();
  const portfolio = await openPortfolio(suite.server, who, HALVES);
  await portfolio.deposit('1000');
  await strikeCloses(suite.server);
  const page = await suite.openApp(who, '/withdraw', { colorScheme: 'light' });
  await fill(page, 'Amount', '400');
  await screenshot(page, 'funding-withdraw', { whole: true });
  await press(page, 'Review withdrawal');
  await approve(page, who);
  await see(page, 'Selling at the next closing prices');

  await strikeCloses(suite.server);
  await settlePayments(suite.server, 'failed');
  await page.reload();
  await see(page, 'The money is back in First home.');
  await screenshot(page, 'funding-failed', { whole: true });
  expect((await portfolio.read()).value).toBe('1000.00');
  await press(page, 'Send again');
  await see(page, 'Review withdrawal');
  await see(page, 'US$1,000.00 available');

  await openPortfolio(suite.server, who, { ...HALVES, name: 'Retirement' });
  await page.goto('/move');
  await page.getByText('50%', { exact: true }).click();
  await press(page, 'Confirm move');
  await see(page, 'Arrives in Retirement');
  await see(page, 'US$500.00');
});

it('a bank account is added and verified, and a recurring deposit is set up and paused', async () => {
  const who = await suite.investor();
  const page = await suite.openApp(who, '/bank-accounts');
  await press(page, 'Add bank account');
  await fill(page, 'Bank code', '7339');
  await fill(page, 'Account number', '501-234567-001');
  await press(page, 'Continue');
  await approve(page, who);
  await see(page, 'OCBC ••7001');
  await screenshot(page, 'funding-banks');
  await fill(
    page,
    'Code from the payment',
    (await who.call('listBankAccounts')).items[1].sandboxCode,
  );
  await press(page, 'Verify');
  await see(page, 'Bank account verified.');

  const portfolio = await openPortfolio(suite.server, who);
  await page.goto(`/recurring/${portfolio.id}`);
  await press(page, 'Add recurring deposit');
  await fill(page, 'Amount', '500');
  await press(page, 'Start recurring deposit');
  await see(page, '1 Feb 2027');
  await screenshot(page, 'funding-recurring');
  await press(page, 'Pause');
  await see(page, 'Resume');
});
