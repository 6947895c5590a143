import type { WebSocket } from 'ws';
import { quote } from '@wealth/domain/api/market';
import type { ServerMessage } from '@wealth/domain/api/socket';
import type { Ctx } from '../runtime/context';
import { readQuotes } from '../services/market/quotes';

/** A reader this far behind is dropped, and catches up when it reconnects. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

export interface Listener {
  socket: WebSocket;
  userId: string;
  sessionId: string;
  symbols: ReadonlySet<string>;
}

function sendText(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(text);
}

export function send(socket: WebSocket, message: ServerMessage): void {
  sendText(socket, JSON.stringify(message));
}

/** A map to sets, which forgets a key with its last member. */
class Groups<Member> extends Map<string, Set<Member>> {
  join(key: string, member: Member): void {
    this.set(key, (this.get(key) ?? new Set<Member>()).add(member));
  }

  leave(key: string, member: Member): void {
    const members = this.get(key);
    if (members?.delete(member) && members.size === 0) this.delete(key);
  }
}

/** The signed-in sockets of this process, and what each wants to hear. */
export class Audience {
  private readonly byUser = new Groups<Listener>();
  private readonly bySymbol = new Groups<Listener>();
  /** For each symbol, who is owed its latest quote. */
  private owed = new Groups<Listener>();
  private isSending = false;

  constructor(private readonly ctx: Ctx) {}

  everyone(): Listener[] {
    return [...this.byUser.values()].flatMap((listeners) => [...listeners]);
  }

  isWatched(symbol: string): boolean {
    return this.bySymbol.has(symbol);
  }

  add(listener: Listener): void {
    this.byUser.join(listener.userId, listener);
  }

  remove(listener: Listener): void {
    this.watch(listener, []);
    this.byUser.leave(listener.userId, listener);
  }

  /** Replaces the listener's symbols, and sends the current quote of each new one. */
  watch(listener: Listener, symbols: readonly string[]): void {
    for (const symbol of listener.symbols) this.bySymbol.leave(symbol, listener);
    for (const symbol of symbols) {
      this.bySymbol.join(symbol, listener);
      if (!listener.symbols.has(symbol)) this.owed.join(symbol, listener);
    }
    listener.symbols = new Set(symbols);
    void this.sendOwed();
  }

  quotesChanged(symbols: Iterable<string> = this.bySymbol.keys()): void {
    for (const symbol of symbols) {
      const listeners = this.bySymbol.get(symbol);
      if (listeners) this.owed.set(symbol, new Set(listeners));
    }
    void this.sendOwed();
  }

  tellUser(userId: string, message: ServerMessage): void {
    for (const { socket } of this.byUser.get(userId) ?? []) send(socket, message);
  }

  /** One read at a time, so that quotes stay in order and a burst becomes one message a socket. */
  private async sendOwed(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    while (this.owed.size > 0) {
      const owed = this.owed;
      this.owed = new Groups();
      await this.deliver(owed).catch((err: unknown) =>
        this.ctx.log.warn({ err }, 'Quotes could not be pushed'),
      );
    }
    this.isSending = false;
  }

  private async deliver(owed: Groups<Listener>): Promise<void> {
    const parcels = new Map<Listener, string>();
    for (const [symbol, stored] of await readQuotes(this.ctx, [...owed.keys()])) {
      // Each quote is turned into text once, however many sockets get it.
      const item = JSON.stringify(quote.parse(stored));
      for (const listener of owed.get(symbol) ?? []) {
        const earlier = parcels.get(listener);
        parcels.set(listener, earlier ? `${earlier},${item}` : item);
      }
    }
    const now = this.ctx.clock.now().toISOString();
    for (const [{ socket }, items] of parcels) {
      sendText(socket, `{"type":"quotes","now":"${now}","items":[${items}]}`);
    }
  }
}
