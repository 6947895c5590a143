import { expect, it } from 'vitest';
import { fund } from '../backend/test/support/funding';
import { browserSuite, fill, press, screenshot, see } from './support';

const suite = browserSuite({ withStaff: true });

it('acceptance check 7: Guaranteed of 10,000 at 300 bps projects 10,300.00 and cannot be withdrawn early', async () => {
  const owner = await suite.investor();
  const page = await suite.openApp(owner, '/cash');
  await see(page, 'Up to 3.00% p.a.');
  await screenshot(page, 'cash');
  await press(page, 'Choose a term');
  await fill(page, 'Amount', '10,000');
  await page.getByRole('radio', { name: /12 months/ }).click();
  await see(page, 'S$10,300.00');
  await screenshot(page, 'cash-create');
  await press(page, 'Continue to deposit');
  await page.waitForURL(/deposit/);

  const [{ id }] = (await owner.call('listCashAccounts')).items;
  await fund(suite.server, owner, {
    targetType: 'cash',
    targetId: id,
    amount: '10000',
    currency: 'SGD',
  });
  const detail = await suite.openApp(owner, `/cash/${id}`);
  await see(detail, 'Locked until 6 Jan 2028');
  await see(detail, 'S$10,300.00');
  expect(await detail.getByRole('button', { name: 'Withdraw' }).isDisabled()).toBe(true);
  await screenshot(detail, 'cash-guaranteed');
});

it('a Flexi yield that staff set shows on a new account', async () => {
  const desk = await suite.openConsole('/cash-rates');
  await press(desk, 'Set a rate');
  await desk.locator('select[name=currency]').selectOption('SGD');
  await desk.locator('select[name=termMonths]').selectOption({ label: 'Flexi' });
  await desk.locator('input[name=ratePct]').fill('2.85');
  await desk.locator('input[name=validFrom]').fill('2027-01-06');
  await press(desk, 'Set rate');
  await see(desk, '2.85%');

  const page = await suite.openApp(await suite.investor(), '/cash');
  await press(page, 'Open Flexi');
  await see(page, 'Indicative yield');
  await see(page, '2.85% p.a.');
  await screenshot(page, 'cash-flexi');
});
