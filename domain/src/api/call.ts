import type { z } from 'zod';

/** Who may make a call. The server enforces it before any handler runs. */
export type Access =
  /** Anyone. */
  | 'public'
  /** Anyone, and the call exists only in a sandbox. */
  | 'sandbox'
  /** The holder of the feed's token. */
  | 'feed'
  /** Anyone signed in to the app, staff included. */
  | 'user'
  /** An investor, whatever the state of their identity check. */
  | 'investor'
  /** An investor whose identity is approved. */
  | 'approved'
  /** An investor in a region that has brokerage. */
  | 'trader'
  /** An approved investor in a region that has brokerage. */
  | 'approvedTrader'
  /** Staff, from the app or the console. Only for reading. */
  | 'staff'
  /** Staff with a console session. */
  | 'console';

export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A body with a `secondFactor` field has it checked before the handler runs. */
  body?: z.ZodType;
  /** The call is multipart: this file, and `body` as JSON in a part named `body`. */
  upload?: { field: string; maxBytes: number };
  /** `file` is a download. */
  reply: z.ZodType | 'file';
  /** Calls that move money require an `Idempotency-Key`; those that only create may take one. */
  idempotencyKey?: 'required' | 'optional';
  /** Exists only in a sandbox, though it needs a sign-in. */
  sandboxOnly?: true;
}

export function defineCalls<const Calls extends Record<string, Call>>(calls: Calls): Calls {
  return calls;
}

type Part<C, Name extends string, Side extends 'input' | 'output'> =
  C extends Record<Name, infer Schema extends z.ZodType>
    ? Record<Name, Side extends 'input' ? z.input<Schema> : z.output<Schema>>
    : unknown;

/** What a client sends. */
export type CallInput<C> = Part<C, 'params', 'input'> &
  Partial<Part<C, 'query', 'input'>> &
  Part<C, 'body', 'input'>;

/** What a handler receives, once validated. */
export type ParsedInput<C> = Part<C, 'params', 'output'> &
  Part<C, 'query', 'output'> &
  Part<C, 'body', 'output'>;

export type CallReply<C, File = Blob> = C extends { reply: infer Schema extends z.ZodType }
  ? z.output<Schema>
  : File;

/** The call's path with its parameters filled in. */
export function callPath(call: Call, params: Record<string, unknown> = {}): string {
  return `/api${call.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])))}`;
}
