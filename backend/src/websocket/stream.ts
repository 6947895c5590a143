import type { Server } from 'node:http';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { clientMessage, HEARTBEAT_MS, SOCKET_CLOSE, SOCKET_PATH } from '@wealth/domain/api/socket';
import { Refusal } from '@wealth/domain/refusal';
import { REGION_CODES, REGIONS } from '@wealth/domain/regions';
import { isAnyOf } from '../db/queries';
import { checkAccess } from '../middleware/access';
import { RECONNECTED } from '../runtime/bus';
import type { Ctx } from '../runtime/context';
import { ORDER_UPDATED } from '../services/brokerage/reports';
import { sessionOfToken } from '../services/identity/sessions';
import { QUOTES_CHANGED } from '../services/market/quotes';
import { send, type Audience, type Listener } from './audience';

const SIGN_IN_WITHIN_MS = 10_000;
const CHECK_SESSIONS_MS = 2000;
const MAX_MESSAGE_BYTES = 8192;
const SERVER_ERROR = 1011;
const SIGNED_OUT = 'Sign in to continue.';
const BROKERAGE_REGIONS = REGION_CODES.filter((region) => REGIONS[region].hasBrokerage);

function parsed(data: RawData) {
  try {
    return clientMessage.parse(JSON.parse(String(data)));
  } catch {
    throw new Refusal('bad_message', 'This message is not understood.', { status: 400 });
  }
}

function serve(ctx: Ctx, audience: Audience, socket: WebSocket): void {
  let listener: Listener | undefined;
  let handled = Promise.resolve();
  const impatience = setTimeout(
    () => socket.close(SOCKET_CLOSE.signedOut, SIGNED_OUT),
    SIGN_IN_WITHIN_MS,
  );

  async function handle(data: RawData): Promise<void> {
    if (socket.readyState !== socket.OPEN) return;
    const message = parsed(data);
    if (listener) {
      if (message.type === 'watch') audience.watch(listener, message.symbols);
      return;
    }
    const session = message.type === 'signIn' && (await sessionOfToken(ctx, message.token));
    if (!session) throw new Refusal('signed_out', SIGNED_OUT, { status: 401 });
    checkAccess(session, 'trader');
    if (socket.readyState !== socket.OPEN) return;
    clearTimeout(impatience);
    listener = {
      socket,
      userId: session.user.id,
      sessionId: session.sessionId,
      symbols: new Set(),
    };
    audience.add(listener);
    send(socket, { type: 'ready', now: ctx.clock.now().toISOString() });
  }

  function refuse(err: unknown): void {
    if (err instanceof Refusal) return socket.close(4000 + err.status, err.message);
    ctx.log.error({ err }, 'A socket message failed');
    socket.close(SERVER_ERROR);
  }

  socket
    // In turn, since a client may name its symbols before the sign-in is answered.
    .on('message', (data) => (handled = handled.then(() => handle(data)).catch(refuse)))
    .on('error', () => socket.terminate())
    .on('close', () => {
      clearTimeout(impatience);
      if (listener) audience.remove(listener);
    });
}

/** One query covers every socket and every way in which a session can end, in any process. */
async function dropEndedSessions(ctx: Ctx, audience: Audience): Promise<void> {
  const listeners = audience.everyone();
  if (listeners.length === 0) return;
  const rows = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('sessions.id')
    .where(isAnyOf('sessions.id', [...new Set(listeners.map(({ sessionId }) => sessionId))]))
    .where(isAnyOf('users.region', BROKERAGE_REGIONS))
    .where('expiresAt', '>', new Date().toISOString())
    .execute();
  const live = new Set(rows.map(({ id }) => id));
  for (const listener of listeners.filter(({ sessionId }) => !live.has(sessionId))) {
    audience.remove(listener);
    listener.socket.close(SOCKET_CLOSE.signedOut, SIGNED_OUT);
  }
}

/** Pushes quotes and order updates, and returns how to stop. */
export function startStream(ctx: Ctx, server: Server, audience: Audience): () => void {
  const sockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const unanswered = new WeakSet<WebSocket>();
  server.on('upgrade', (request, connection, head) =>
    sockets.handleUpgrade(request, connection, head, (socket) => {
      socket.on('pong', () => unanswered.delete(socket));
      serve(ctx, audience, socket);
    }),
  );

  // Browsers cannot see pings, so the app gets a message of its own to tell a dead line by.
  function heartbeat(): void {
    const now = ctx.clock.now().toISOString();
    for (const { socket } of audience.everyone()) {
      if (unanswered.has(socket)) socket.terminate();
      unanswered.add(socket);
      socket.ping();
      send(socket, { type: 'heartbeat', now });
    }
  }

  const timers = [
    setInterval(heartbeat, HEARTBEAT_MS),
    setInterval(() => {
      dropEndedSessions(ctx, audience).catch((err: unknown) =>
        ctx.log.warn({ err }, "The sockets' sessions could not be checked"),
      );
    }, CHECK_SESSIONS_MS),
  ];
  const subscriptions = [
    ctx.bus.subscribe(QUOTES_CHANGED, (symbols) => audience.quotesChanged(symbols)),
    ctx.bus.subscribe(RECONNECTED, () => audience.quotesChanged()),
    ctx.bus.subscribe(ORDER_UPDATED, ({ userId, orderId, status }) =>
      audience.tellUser(userId, { type: 'order', orderId, status }),
    ),
  ];

  return () => {
    timers.forEach(clearInterval);
    for (const unsubscribe of subscriptions) unsubscribe();
    sockets.close();
    for (const socket of sockets.clients) socket.terminate();
  };
}
