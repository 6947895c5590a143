import { expect, test } from 'vitest';
import { fund } from '../backend/test/support/funding';
import { feedAction, feedRates } from '../backend/test/support/market';
import { nextDealingDay, strikeCloses } from '../backend/test/support/portfolios';
import { browserSuite, fill, press, screenshot, see } from './support';

const suite = browserSuite({ withStaff: true });

/** Staff batch what is ready, take its file to the bank, and record the bank's answer. */
async function runBatch(outcome, reason?) {
  const page = await suite.openConsole('/payments');
  await press(page, 'Batch 1 SGD payment');
  await page.getByRole('button', { name: /^Download .* file$/ }).click();
  await press(page, `Mark all ${outcome}`);
  if (reason) await fill(page, 'Reason, which the investor sees', reason);
  await press(page, `Mark 1 payment ${outcome}`);
  await see(page, `1 payment marked ${outcome}.`);
}

let owner, portfolio;

test('an Income portfolio is created, earns a distribution, and is paid at the start of the month', async () => {
  const { server } = suite;
  owner = await suite.investor();
  await feedRates(server, '2027-01-05', { SGD: '1.25' });
  const page = await suite.openApp(owner, '/goals/new');
  await page.getByRole('radio', { name: /Bond funds/ }).click();
  await press(page, 'Continue');
  await fill(page, 'Goal name', 'Monthly income');
  await fill(page, 'Target amount', '100,000');
  await fill(page, 'Monthly contribution', '0');
  await press(page, 'Continue');
  await page.getByRole('radio', { name: /Pay it to my bank/ }).click();
  await page.getByRole('radio', { name: /Sandbox Bank/ }).click();
  await press(page, 'Save');
  await see(page, 'Not funded yet');
  [{ portfolio }] = (await owner.call('listGoals')).items;
  const target = { targetType: 'portfolio', targetId: portfolio.id, currency: 'SGD' };
  await fund(server, owner, { ...target, amount: '100000' });
  await strikeCloses(server);
  const exDate = await strikeCloses(server);
  await feedAction(server, { symbol: 'MBH', kind: 'dividend', exDate, value: '0.01' });

  const desk = await suite.openConsole('/distributions');
  await press(desk, 'Declare');
  await fill(desk, 'Symbol', 'LQD');
  await fill(desk, 'Cash a unit', '0.50');
  await fill(desk, 'Ex-date', exDate);
  await press(desk, 'Preview');
  await see(desk, '1 account, holding 160 units');
  await see(desk, 'S$70.00');
  await screenshot(desk, 'console-distribution');
  await press(desk, 'Post');
  await press(desk, 'Post to all holders');
  await see(desk, 'Credited to 1 account.');

  await page.goto(`/portfolios/${portfolio.id}/income`);
  await see(page, 'Next payout, 1 Feb 2027');
  await see(page, 'S$145.00');
  await screenshot(page, 'income', { whole: true });

  await server.moveTo('2027-02-01T01:00:00Z');
  await runBatch('paid');
  await page.reload();
  await page.getByRole('button', { name: /^\W*1 Feb 2027.*Paid/ }).click();
  for (const text of ['S$175.00', '−S$30.00', 'S$145.00']) await see(page, text);
  await screenshot(page, 'payout', { whole: true });
  await page.getByRole('button', { name: /LQD · 7 Jan 2027/ }).click();
  await see(page, '1 USD = S$1.25');
  await screenshot(page, 'payout-dividend');
});

test('a failed payout says why, and is paid when it is sent again', async () => {
  const { server } = suite;
  await feedAction(server, {
    symbol: 'LQD',
    kind: 'dividend',
    exDate: await nextDealingDay(server),
    value: '0.5',
  });
  await server.moveTo('2027-03-01T01:00:00Z');
  await runBatch('failed', 'The account is frozen');

  const page = await suite.openApp(owner, `/portfolios/${portfolio.id}/income`, {
    colorScheme: 'light',
  });
  await see(page, 'Your S$70.00 payout didn’t arrive');
  await see(page, 'The account is frozen. The money is safe here.');
  await screenshot(page, 'income-failed', { whole: true });
  await page.getByRole('button', { name: /^Send it again/ }).click();
  await see(page, 'Use another bank account');
  await screenshot(page, 'payout-failed', { whole: true });
  await press(page, 'Send again');
  await see(page, 'Payout sent again');

  await runBatch('paid');
  await page.goto(`/portfolios/${portfolio.id}/income`);
  await see(page, 'S$215.00');
  expect(await page.getByText('didn’t arrive').count()).toBe(0);
});

test('the estimate works both ways, the mode can be changed, and the tax statement downloads', async () => {
  const page = await suite.openApp(owner, `/portfolios/${portfolio.id}/income`);
  const { netYieldPct } = await owner.call('getIncome', portfolio);
  await fill(page, 'Amount invested', '120,000');
  await see(page, `S$${(netYieldPct * 100).toFixed(2)} a month`);
  await page.getByRole('radio', { name: 'I want each month' }).click();
  await fill(page, 'Income each month', (netYieldPct * 200).toFixed(2));
  await see(page, 'S$240,000 invested');

  await press(page, 'Settings');
  await see(page, 'Pay to');
  await screenshot(page, 'income-settings');
  await page.getByRole('radio', { name: /Reinvest it/ }).click();
  await press(page, 'Save');
  await see(page, 'Reinvested as it arrives');

  await page.getByRole('button', { name: /Income and tax statement/ }).click();
  await see(page, 'S$200.00 gross · S$60.00 tax');
  await screenshot(page, 'income-statement', { whole: true });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download PDF'),
  ]);
  expect(download.suggestedFilename()).toBe('income-and-tax-2027.pdf');
});

test('staff preview a rebalance, post it, and find it booked after the next close', async () => {
  await strikeCloses(suite.server, { HYG: '110' });
  const desk = await suite.openConsole('/portfolios');
  await press(desk, 'Preview rebalance');
  await see(desk, 'Sell HYG');
  await screenshot(desk, 'console-rebalance');
  await press(desk, 'Post rebalance');
  await see(desk, 'Posted by staff: at the next close');

  await strikeCloses(suite.server, { HYG: '110' });
  await desk.getByRole('link', { name: 'Rebalances' }).click();
  await see(desk, desk.getByRole('cell', { name: 'Posted by staff' }));
  await desk.getByRole('link', { name: 'Inventory' }).click();
  await see(desk, desk.getByRole('cell', { name: /^HYG/ }));
  await screenshot(desk, 'console-inventory');
});
