import type { Server } from 'node:http';
import type { AttentionItem } from '@wealth/domain/api/platform';
import type { Routes } from '../middleware/route';
import type { Ctx } from './context';
import type { Job } from './jobs';

/** One area of the product, as start-up wires it. */
export interface Feature {
  routes?: Routes;
  jobs?: Job[];
  /** Loads what the area needs before any request or job. Safe to repeat. */
  prepare?(ctx: Ctx): Promise<void>;
  /** Starts sockets and timers in a serving process, and returns how to stop them. */
  start?(ctx: Ctx, server: Server): Promise<() => Promise<void> | void>;
  /** Lines for the operator, printed once the server is ready. */
  announce?(ctx: Ctx): Promise<string[]>;
  attention?(ctx: Ctx): Promise<AttentionItem[]>;
  /** What stands in the way of deleting a user's data, beyond balances and money in transit. */
  deletionBlockers?(ctx: Ctx, userId: string): Promise<string[]>;
  /** Stops the user's plans, when they ask for deletion or change region. */
  onLeave?(ctx: Ctx, userId: string): Promise<void>;
  /** Removes the area's personal data of a user. */
  purge?(ctx: Ctx, userId: string): Promise<void>;
}

/** What start-up gives each feature. Both members work only once all features are made. */
export interface Wiring {
  ctx: Ctx;
  features(): Feature[];
  /** Resolves once every job that is due has run. Never call it inside a transaction or a job. */
  settle(): Promise<void>;
}
