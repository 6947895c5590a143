import type { Request, Response } from 'express';
import type { CallName, Calls } from '@wealth/domain/api';
import type { CallReply, ParsedInput } from '@wealth/domain/api/call';
import type { Ctx } from '../runtime/context';
import type { Session } from '../services/identity/sessions';

export interface Download {
  contentType: string;
  fileName: string;
  body: Buffer | string;
}

type Anonymous = { access: 'public' | 'sandbox' | 'feed' };

type CallRequest<C> = ParsedInput<C> & {
  request: Request;
  response: Response;
} & (C extends Anonymous ? unknown : Session) &
  (C extends { upload: object } ? { file: { name: string; bytes: Buffer } } : unknown);

/**
 * A call with an `idempotencyKey` or a `secondFactor` runs inside one transaction that the router opens.
 * Any other opens its own where it needs one.
 */
export type Handler<C> = (ctx: Ctx, call: CallRequest<C>) => Promise<CallReply<C, Download>>;

export type Routes = { [Name in CallName]?: Handler<Calls[Name]> };
