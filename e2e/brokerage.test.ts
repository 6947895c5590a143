import { expect, test } from 'vitest';
import { trader, US_OPEN } from '../backend/test/support/brokerage';
import { feedQuotes, feedRates } from '../backend/test/support/market';
import { approve, browserSuite, fill, press, screenshot, see } from './support';

const suite = browserSuite({ env: { SANDBOX_START: US_OPEN, SANDBOX_MARKET: 'off' } });

async function quote(prices, rest = {}) {
  await feedQuotes(suite.server, prices, { asOf: await suite.server.now(), ...rest });
}

const reviewButton = (page) => page.getByRole('button', { name: 'Review order' });

test('acceptance check 2: a Hong Kong user who opens the Brokerage link is told it is unavailable', async () => {
  const page = await suite.openApp(await suite.investor({ region: 'HK' }), '/brokerage');
  await see(page, 'Not available in your region');
  expect(await page.getByText('Open brokerage account').count()).toBe(0);
});

test('acceptance check 5: US$5 of a stock previews no fee, and the fill uses the free trade', async () => {
  await feedRates(suite.server, '2027-01-05', { SGD: '1.35' });
  await quote({ AAPL: '200' });
  const who = await trader(suite.server, { USD: '10' });
  const page = await suite.openApp(who, '/trade/AAPL');
  await fill(page, 'Amount', '5.00');
  await see(page, 'Uses a free trade');
  expect(await page.getByTestId('order-summary').innerText()).toMatch(/Fee\s+US\$0\.00/);
  await screenshot(page, 'ticket');
  await press(page, 'Review order');
  await see(page, 'Buy US$5.00 of AAPL');
  await screenshot(page, 'ticket-confirm');
  await approve(page, who, 'Place order');
  await see(page, 'Total paid');
  await screenshot(page, 'order-filled');
  await press(page, 'Done');
  await see(page, '1 used, 0 left');
  await screenshot(page, 'brokerage', { whole: true });
  expect((await who.account()).freeTradesUsedMonth).toBe(1);
});

test('acceptance check 6: 150 shares of a Singapore stock are refused as a broken lot', async () => {
  await quote({ D05: '40' });
  const page = await suite.openApp(await suite.investor(), '/trade/D05');
  await see(page, 'Trade Singapore and US markets');
  await screenshot(page, 'brokerage-open');
  await press(page, 'Open brokerage account');
  await fill(page, 'Quantity', '150');
  await see(page, /whole board lots of 100/);
  expect(await reviewButton(page).isDisabled()).toBe(true);
  await fill(page, 'Quantity', '100');
  await see(page, 'You need S$4,003.20 more.');
  await screenshot(page, 'ticket-shortfall');
});

test('acceptance check 9: selling 60 of 50 shares is blocked before submission', async () => {
  await quote({ AAPL: '2' });
  const who = await trader(suite.server, { USD: '200' });
  await who.place({ qty: '50' });
  const page = await suite.openApp(who, '/instruments/AAPL');
  await see(page, 'Your position');
  await screenshot(page, 'position', { whole: true });
  await press(page, 'Sell');
  await fill(page, 'Quantity', '60');
  await see(page, 'You have 50 AAPL available to sell.');
  expect(await reviewButton(page).isDisabled()).toBe(true);
  expect((await who.call('listOrders')).items).toHaveLength(1);
});

test('an investor converts cash, then starts, pauses and deletes a recurring buy', async () => {
  const who = await trader(suite.server, { SGD: '135' });
  const page = await suite.openApp(who, '/convert');
  await fill(page, 'Amount', '135');
  await see(page, 'US$100.00');
  await screenshot(page, 'convert');
  await press(page, 'Convert');
  await see(page, 'Converted to US$100.00');

  await page.goto('/auto-invest/AAPL');
  await fill(page, 'Amount each time', '25,50');
  await press(page, 'Start auto-invest');
  await see(page, 'US$25.50 on day 1 of each month');
  await approve(page, who);
  await see(page, '1 Feb 2027');
  await screenshot(page, 'auto-invest');
  await press(page, 'Pause');
  await see(page, 'Paused');
  await press(page, 'Delete');
  await press(page, 'Delete plan');
  await see(page, 'No recurring buys yet');
});

test('an order queues overnight, partly fills and is cancelled', async () => {
  await suite.server.moveTo('2027-01-07T03:00:00Z');
  await quote({ AAPL: '200' });
  const who = await trader(suite.server, { USD: '3000' });
  const page = await suite.openApp(who, '/trade/AAPL');
  await page.getByText('Shares', { exact: true }).click();
  await fill(page, 'Quantity', '10');
  await see(page, /waits until it opens on Thu 7 Jan, 22:30/);
  await press(page, 'Review order');
  await approve(page, who, 'Place order');
  await see(page, 'Cancel order');

  await suite.server.moveTo('2027-01-07T14:31:00Z');
  await quote({ AAPL: '201' }, { size: '4' });
  await see(page, 'Partly filled');
  await screenshot(page, 'order-partly-filled');
  await press(page, 'Cancel order');
  await press(page, 'Yes, cancel it');
  await see(page, 'Cancelled');
  expect(await who.account()).toMatchObject({ cashUsd: '2196.00', availableUsd: '2196.00' });
  await page.goto('/orders');
  await see(page, 'Buy 10 AAPL');
  await screenshot(page, 'orders');
});
