import { on, once } from 'node:events';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { SOCKET_CLOSE, SOCKET_PATH } from '@wealth/domain/api/socket';
import { trader } from '../support/brokerage';
import { feedQuotes } from '../support/market';
import { investor } from '../support/people';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function connect(...messages) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH);
  const heard = on(socket, 'message');
  const closed = once(socket, 'close').then(([code]) => code);
  const send = (message) => socket.send(JSON.stringify(message));
  await once(socket, 'open');
  messages.forEach(send);
  async function next() {
    const message = JSON.parse((await heard.next()).value[0]);
    return ['ready', 'heartbeat'].includes(message.type) ? next() : message;
  }
  const nextPrices = async () =>
    (await next()).items.map(({ symbol, price }) => `${symbol} ${price}`);
  return { send, next, nextPrices, closed };
}

const signIn = ({ token }) => ({ type: 'signIn', token });
const watch = (...symbols) => ({ type: 'watch', symbols });

test('a socket gets the current quote, then the ticks of its own symbols only', async () => {
  await feedQuotes(server, { AAPL: '200', MSFT: '400' });
  const line = await connect(signIn(await investor(server)), watch('AAPL'));
  expect(await line.nextPrices()).toEqual(['AAPL 200.00']);
  await feedQuotes(server, { AAPL: '201', MSFT: '401' });
  expect(await line.nextPrices()).toEqual(['AAPL 201.00']);

  line.send(watch('MSFT'));
  expect(await line.nextPrices()).toEqual(['MSFT 401.00']);
  await feedQuotes(server, { AAPL: '202' });
  await feedQuotes(server, { MSFT: '402' });
  expect(await line.nextPrices()).toEqual(['MSFT 402.00']);
});

test('a socket is closed without a session, outside the regions, or on nonsense', async () => {
  const closeCode = async (...messages) => (await connect(...messages)).closed;
  expect(await closeCode(watch('AAPL'))).toBe(SOCKET_CLOSE.signedOut);
  expect(await closeCode(signIn({ token: 'wrong' }))).toBe(SOCKET_CLOSE.signedOut);
  expect(await closeCode(signIn(await investor(server, { region: 'HK' })))).toBe(
    SOCKET_CLOSE.forbidden,
  );
  expect(await closeCode({ type: 'shout' })).toBe(SOCKET_CLOSE.badMessage);
});

test('signing out ends the socket', async () => {
  await feedQuotes(server, { D05: '50' });
  const leaver = await investor(server);
  const line = await connect(signIn(leaver), watch('D05'));
  await line.next();
  await leaver.call('signOut');
  expect(await line.closed).toBe(SOCKET_CLOSE.signedOut);
});

test("two quotes in one call each fill their size, and only the order's owner hears of it", async () => {
  await feedQuotes(server, { U11: '31', O39: '20' });
  const buyer = await trader(server, { SGD: '10000' });
  const { secondFactor } = buyer;
  const terms = { symbol: 'U11', side: 'buy', type: 'limit', qty: '200', limitPrice: '30' };
  const { id } = await buyer.call('placeOrder', { ...terms, secondFactor });
  const own = await connect(signIn(buyer), watch('O39'));
  const other = await connect(signIn(await investor(server)), watch('O39'));
  await Promise.all([own.next(), other.next()]);

  const asOf = server.now();
  const items = ['30', '29.9'].map((price) => ({ symbol: 'U11', price, asOf, size: '100' }));
  await server.feed.call('feedQuotes', { items });
  expect([await own.next(), await own.next()]).toEqual([
    { type: 'order', orderId: id, status: 'partially_filled' },
    { type: 'order', orderId: id, status: 'filled' },
  ]);
  await feedQuotes(server, { O39: '20.1' });
  expect(await other.nextPrices()).toEqual(['O39 20.10']);
});
