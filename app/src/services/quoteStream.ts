import { MAX_QUOTED_SYMBOLS } from '@wealth/domain/api/market';
import {
  HEARTBEAT_MS,
  serverMessage,
  SOCKET_PATH,
  type ClientMessage,
} from '@wealth/domain/api/socket';
import { AppState } from 'react-native';
import { SERVER_URL } from '../constants/server';
import { reloadWatched } from '../store/cache';
import { noteServerTime, useConnection } from '../store/connection';
import { receiveQuotes, useQuotes } from '../store/quotes';
import { useSession } from '../store/session';
import { request } from './api/client';

const GATHER_MS = 50;
/** The line stays open between screens. */
const LINGER_MS = 10_000;
const POLL_MS = 5000;
const CONNECT_MS = 10_000;
const RETRY_MS = { first: 1000, longest: 30_000 };

/** How many mounted components want each symbol. */
const followers = new Map<string, number>();
const timers: Partial<Record<'gather' | 'linger' | 'poll' | 'retry' | 'silence', () => void>> = {};
let socket: WebSocket | undefined;
let isReady = false;
let failures = 0;

function cancel(name: keyof typeof timers): void {
  timers[name]?.();
  timers[name] = undefined;
}

function schedule(name: keyof typeof timers, delayMs: number, action: () => void): void {
  cancel(name);
  const timer = setTimeout(() => {
    timers[name] = undefined;
    action();
  }, delayMs);
  timers[name] = () => clearTimeout(timer);
}

function wantedSymbols(): string[] {
  const isAwake = useSession.getState().token && AppState.currentState !== 'background';
  return isAwake ? [...followers.keys()].slice(-MAX_QUOTED_SYMBOLS) : [];
}

function send(message: ClientMessage): void {
  socket?.send(JSON.stringify(message));
}

/** Stands in while the socket is down. A refusal here is also what ends a dead session. */
function poll(): void {
  const symbols = wantedSymbols();
  if (isReady || symbols.length === 0) return;
  schedule('poll', POLL_MS, poll);
  if (!useConnection.getState().isOnline) return;
  request('listQuotes', { symbols: symbols.join() }).then(
    ({ items }) => receiveQuotes(items),
    () => undefined,
  );
}

function hangUp(): void {
  if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
  socket = undefined;
  isReady = false;
  for (const name of ['retry', 'silence', 'linger'] as const) cancel(name);
}

function retryLater(): void {
  hangUp();
  const delayMs = Math.min(RETRY_MS.first * 2 ** failures++, RETRY_MS.longest);
  // Spread out, so that a restarted server is not met by every phone at once.
  schedule('retry', delayMs * (0.5 + Math.random() / 2), reconcile);
  if (!timers.poll) poll();
}

function hear(text: string): void {
  schedule('silence', 2 * HEARTBEAT_MS, retryLater);
  const message = serverMessage.safeParse(JSON.parse(text)).data;
  if (!message) return;
  if (message.type === 'order') return void reloadWatched();
  noteServerTime(message.now);
  if (message.type === 'quotes') receiveQuotes(message.items);
  if (message.type !== 'ready') return;
  // An order may have changed while the line was down.
  if (failures > 0) void reloadWatched();
  [isReady, failures] = [true, 0];
  reconcile();
}

function connect(): void {
  socket = new WebSocket(SERVER_URL.replace(/^http/, 'ws') + SOCKET_PATH);
  socket.onopen = () => send({ type: 'signIn', token: useSession.getState().token ?? '' });
  socket.onmessage = ({ data }) => hear(String(data));
  socket.onclose = retryLater;
  schedule('silence', CONNECT_MS, retryLater);
}

/** Brings the connection into line with what is on screen. */
function reconcile(): void {
  const symbols = wantedSymbols();
  if (isReady) send({ type: 'watch', symbols });
  if (symbols.length === 0) return socket && schedule('linger', LINGER_MS, hangUp);
  cancel('linger');
  if (!socket && !timers.retry) connect();
  if (!isReady && !timers.poll) schedule('poll', POLL_MS, poll);
}

/** Keeps a symbol's quote current until the returned function is called. */
export function followQuote(symbol: string): () => void {
  function count(change: 1 | -1): void {
    const total = (followers.get(symbol) ?? 0) + change;
    if (total > 0) followers.set(symbol, total);
    else followers.delete(symbol);
    if (!timers.gather) schedule('gather', GATHER_MS, reconcile);
  }
  count(1);
  return () => count(-1);
}

function retryNow(): void {
  cancel('retry');
  reconcile();
}

AppState.addEventListener('change', retryNow);
useConnection.subscribe((now, before) => now.isOnline && !before.isOnline && retryNow());
useSession.subscribe(({ token }, before) => {
  if (token === before.token) return;
  hangUp();
  failures = 0;
  useQuotes.setState({}, true);
  reconcile();
});
