import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

/** A kind of message. Its payload is JSON of less than 7 KB. */
export interface Topic<Payload> {
  name: string;
  /** Never set; it carries the type. */
  payload?: Payload;
}

/** Heard after a lost connection, when messages from other processes may have been missed. */
export const RECONNECTED: Topic<null> = { name: 'reconnected' };

/** Tells every server process of something that happened. Delivery is not durable. */
export interface Bus {
  publish<Payload>(topic: Topic<Payload>, payload: Payload): void;
  subscribe<Payload>(topic: Topic<Payload>, listener: (payload: Payload) => void): () => void;
  close(): Promise<void>;
}

const CHANNEL = 'wealth';
const MAX_NOTIFY_BYTES = 7800;
const BATCH_MS = 5;

function localBus(): Bus {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish: (topic, payload) => void emitter.emit(topic.name, payload),
    subscribe(topic, listener) {
      emitter.on(topic.name, listener);
      return () => void emitter.off(topic.name, listener);
    },
    close: async () => void emitter.removeAllListeners(),
  };
}

function packed(sender: string, messages: string[]): string[] {
  const batches: string[][] = [];
  let room = 0;
  for (const message of messages) {
    const size = Buffer.byteLength(message) + 1;
    if (size > room) {
      batches.push([]);
      room = MAX_NOTIFY_BYTES;
    }
    batches.at(-1)?.push(message);
    room -= size;
  }
  return batches.map((batch) => `["${sender}",${batch.join()}]`);
}

/** Sends outside the caller's transaction, because NOTIFY would make all commits take turns. */
async function postgresBus(connectionString: string, log: Logger): Promise<Bus> {
  const local = localBus();
  const self = randomUUID();
  let outbox: string[] = [];
  let closed = false;

  async function listen(): Promise<pg.Client> {
    const listener = new pg.Client({ connectionString });
    listener.on('error', (err) => log.warn({ err }, 'The message connection was lost'));
    listener.on('notification', ({ payload = '[]' }) => {
      const [sender, ...messages] = JSON.parse(payload) as [string, ...[string, unknown][]];
      if (sender !== self) for (const [name, body] of messages) local.publish({ name }, body);
    });
    await listener.connect();
    await listener.query(`set synchronous_commit = off; listen ${CHANNEL}`);
    return listener.once('end', reconnect);
  }

  async function reconnect(): Promise<void> {
    while (!closed) {
      try {
        client = await listen();
        return local.publish(RECONNECTED, null);
      } catch {
        await sleep(500);
      }
    }
  }

  async function flush(): Promise<void> {
    if (outbox.length === 0) return;
    const payloads = packed(self, outbox);
    outbox = [];
    await client
      .query('select pg_notify($1, payload) from unnest($2::text[]) payload', [CHANNEL, payloads])
      .catch((err: unknown) => log.warn({ err }, 'A message did not reach the other processes'));
  }

  let client = await listen();
  return {
    subscribe: local.subscribe,
    publish(topic, payload) {
      local.publish(topic, payload);
      if (outbox.push(JSON.stringify([topic.name, payload])) === 1) setTimeout(flush, BATCH_MS);
    },
    async close() {
      closed = true;
      await flush();
      await Promise.all([local.close(), client.end()]);
    },
  };
}

export async function openBus(databaseUrl: string | undefined, log: Logger): Promise<Bus> {
  return databaseUrl ? postgresBus(databaseUrl, log) : localBus();
}
