import { z } from 'zod';
import { instant, symbolInput } from './fields';
import { MAX_QUOTED_SYMBOLS, quote } from './market';

export const SOCKET_PATH = '/api/stream';
export const HEARTBEAT_MS = 25_000;

/** Close codes are 4000 plus the HTTP status that the same refusal has in a call. */
export const SOCKET_CLOSE = { badMessage: 4400, signedOut: 4401, forbidden: 4403 } as const;

/** The token travels in the first message, so that it is in no URL and no proxy's log. */
export const clientMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('signIn'), token: z.string().max(200) }),
  z.object({ type: z.literal('watch'), symbols: z.array(symbolInput).max(MAX_QUOTED_SYMBOLS) }),
]);
export type ClientMessage = z.input<typeof clientMessage>;

export const serverMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), now: instant }),
  z.object({ type: z.literal('heartbeat'), now: instant }),
  z.object({ type: z.literal('quotes'), now: instant, items: z.array(quote) }),
  z.object({ type: z.literal('order'), orderId: z.string(), status: z.string() }),
]);
export type ServerMessage = z.output<typeof serverMessage>;
