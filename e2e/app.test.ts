import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { GOAL } from '../backend/test/support/portfolios';
import { browserSuite, fill, press, see } from './support';

const suite = browserSuite();
const FIRST_LOAD_BYTES = 850_000;

const tab = (page, name) => page.getByRole('tab', { name });
const pathOf = (page) => new URL(page.url()).pathname;
const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));

async function awaitingTransfer() {
  const who = await suite.investor();
  const { portfolio } = await who.call('createGoal', GOAL);
  const target = { targetType: 'portfolio', targetId: portfolio.id, currency: 'SGD' };
  const { reference } = await who.call('createDeposit', { ...target, amount: '2500' });
  return { who, target, transfer: { reference, amount: '2500', currency: 'SGD' } };
}

async function useSandbox(page, control) {
  await press(page, 'Sandbox');
  await press(page, control);
}

it('acceptance check 8: offline, Home shows cached values with their time and Deposit shows a toast', async () => {
  const { who, target, transfer } = await awaitingTransfer();
  await suite.server.anyone.call('sendSandboxTransfer', transfer);
  const page = await suite.openApp(who, '/', { serviceWorkers: 'allow' });
  await see(page, 'S$2,500.00');
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  async function expectReadOnlyHome() {
    await see(page, /Offline\. Last updated \d+ \w+ 2027, \d\d:\d\d/);
    await see(page, 'S$2,500.00');
    await press(page, 'Deposit');
    await see(page, 'You’re offline. Reconnect to do this.');
    expect(pathOf(page)).toBe('/');
  }
  await page.context().setOffline(true);
  await expectReadOnlyHome();
  await page.reload();
  await expectReadOnlyHome();

  const { reference } = await who.call('createDeposit', { ...target, amount: '2500' });
  await suite.server.anyone.call('sendSandboxTransfer', { ...transfer, reference });
  await page.context().setOffline(false);
  await see(page, 'S$5,000.00');
  expect(await page.getByText('Last updated').count()).toBe(0);
});

it('shows Home from the cache while the server has yet to answer', async () => {
  const page = await suite.openApp((await awaitingTransfer()).who);
  await see(page, GOAL.name);
  await page.route('**/api/**', () => undefined);
  await page.reload();
  await see(page, GOAL.name);
});

it('returns to Welcome with nothing left on the device once the session has ended', async () => {
  const { who } = await awaitingTransfer();
  const page = await suite.openApp(who);
  await see(page, GOAL.name);
  await who.call('signOut');
  await tab(page, 'Profile').click();
  await page.reload();
  await see(page, 'Create account');
  await expect.poll(() => storedKeys(page)).toEqual(['preferences']);
});

it('opens a link after the sign-in that it needed, and keeps Back and reload working', async () => {
  const who = await suite.investor();
  const page = await suite.openApp(null, '/records');
  await page.getByRole('radio', { name: 'Singapore' }).click();
  await fill(page, 'Email', who.email);
  await fill(page, 'Password', who.password);
  await press(page, 'Sign in');
  await fill(page, 'Authenticator code', who.code());
  await press(page, 'Verify');
  await page.waitForURL('**/records');

  await page.reload();
  await press(page, 'Back');
  await tab(page, 'Profile').click();
  await page.waitForURL('**/profile');
  await page.goBack();
  await see(page, page.getByRole('tab', { name: 'Home', selected: true }));
});

it('lets one person stand in for staff, the bank and time', async () => {
  const who = await suite.investor({ kycStatus: 'kyc_pending' });
  const page = await suite.openApp(who);
  await useSandbox(page, 'Approve my identity');
  await see(page, 'Your identity is approved');

  const { portfolio } = await who.call('createGoal', GOAL);
  const target = { targetType: 'portfolio', targetId: portfolio.id, currency: 'SGD' };
  await who.call('createDeposit', { ...target, amount: '800' });
  await useSandbox(page, 'Send my transfer of S$800.00');
  await expect
    .poll(() => page.getByTestId('summary-figure').innerText(), { timeout: 20_000 })
    .toBe('S$800.00');

  await useSandbox(page, '+1 month');
  await see(page, 'It is now 6 Feb 2027');
  await see(page, 'Sat 6 Feb');
});

it('loads its first screen in at most 850 KB gzipped', async () => {
  const page = await suite.openApp(null);
  await see(page, 'Create account');
  await page.waitForLoadState('networkidle');
  const urls = await page.evaluate(() => performance.getEntries().map(({ name }) => name));
  let total = 0;
  for (const url of new Set(urls.filter((name) => name.startsWith('http')))) {
    total += gzipSync(await (await fetch(url)).arrayBuffer()).length;
  }
  expect(total).toBeGreaterThan(100_000);
  expect(total).toBeLessThanOrEqual(FIRST_LOAD_BYTES);
});
