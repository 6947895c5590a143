import { expect, test } from 'vitest';
import { feedCloses, feedQuotes } from '../backend/test/support/market';
import { browserSuite, fill, press, see } from './support';

const suite = browserSuite({ withStaff: true });

const quote = async (prices, agoMs = 0) =>
  feedQuotes(suite.server, prices, {
    asOf: new Date(Date.parse(await suite.server.now()) - agoMs).toISOString(),
  });
const buyButton = (page) => page.getByRole('button', { name: 'Buy', exact: true });

test('an investor finds DBS, follows it, and sees its price tick on the watchlist', async () => {
  await feedCloses(suite.server, '2027-01-05', { D05: '50' });
  await quote({ D05: '51' });
  const page = await suite.openApp(await suite.investor(), '/search');
  const polls = [];
  page.on('request', (request) => request.url().includes('/api/quotes') && polls.push(request));

  await fill(page, 'Search by symbol or name', 'dbs');
  await page.getByRole('button', { name: /DBS Group/ }).click();
  await see(page, '+1.00 (+2.00%)');
  await see(page, 'Lunch break at 12:00');
  await press(page, 'Add to watchlist');
  await see(page, 'D05 is on your watchlist');

  await page.goto('/watchlist');
  await see(page, 'S$51.00');
  await quote({ D05: '49.5' });
  await see(page, 'S$49.50');
  await see(page, '−1.00%');
  expect(polls).toEqual([]);
});

test('a quote is marked delayed after a minute, and stops trading after fifteen', async () => {
  await quote({ AAPL: '200' }, 16 * 60_000);
  const page = await suite.openApp(await suite.investor({ region: 'AU' }), '/instruments/AAPL');
  await see(page, 'Trading is paused');
  await see(page, 'Opens Thu 7 Jan, 01:30');
  expect(await buyButton(page).isDisabled()).toBe(true);

  await quote({ AAPL: '201' }, 2 * 60_000);
  await see(page, 'US$201.00');
  await see(page, 'Delayed');
  expect(await buyButton(page).isEnabled()).toBe(true);

  await quote({ AAPL: '202' });
  await page.getByText('Delayed').waitFor({ state: 'detached' });
});

test('while the socket is down prices are polled, and then it reconnects', async () => {
  await quote({ O39: '20' });
  const page = await suite.openApp(await suite.investor(), '/healthz');
  let isBlocked = true;
  let reconnected = false;
  await page.routeWebSocket(/stream/, (socket) => {
    if (isBlocked) return socket.close();
    socket.connectToServer();
    reconnected = true;
  });
  await page.goto('/collections/sg-blue-chips');
  await see(page, 'S$20.00');
  await quote({ O39: '20.5' });
  await see(page, 'S$20.50');

  isBlocked = false;
  await expect.poll(() => reconnected, { timeout: 30_000 }).toBe(true);
  await page.route(/api\/quotes/, (route) => route.fulfill({ status: 500 }));
  await quote({ O39: '21' });
  await see(page, 'S$21.00');
});

test('staff halt an instrument, and investors see why', async () => {
  await quote({ Z74: '4.5' });
  const desk = await suite.openConsole('/instruments');
  await fill(desk, 'Search instruments', 'singtel');
  await press(desk, 'Halt Z74');
  await fill(desk, 'Reason', 'An announcement is pending');
  await press(desk, 'Halt trading');
  await see(desk, 'Z74 is halted.');

  const page = await suite.openApp(await suite.investor(), '/instruments/Z74');
  await see(page, 'An announcement is pending');
  expect(await buyButton(page).isDisabled()).toBe(true);
});

test('staff go from feed health to release a held close, then add a closure', async () => {
  await feedCloses(suite.server, '2027-01-04', { TAN: '50' });
  await feedCloses(suite.server, '2027-01-05', { TAN: '25' });
  const desk = await suite.openConsole('/feed');
  await desk.getByRole('link', { name: 'Review held closes' }).click();
  await see(desk, '−50.00%');
  await press(desk, 'Release');
  await press(desk, 'Release close');
  await see(desk, 'No close is held');

  await desk.getByRole('link', { name: 'Market closures' }).click();
  await press(desk, 'Add a closure');
  await fill(desk, 'Date', '2027-01-20');
  await fill(desk, 'Reason', 'Polling day');
  await press(desk, 'Add closure');
  await see(desk, desk.getByRole('row', { name: /20 Jan 2027.*Polling day/ }));
});
