import { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import { calls, type CallName } from '@wealth/domain/api';
import type { Call } from '@wealth/domain/api/call';
import { SERVER_TIME_HEADER } from '@wealth/domain/api/platform';
import { notFound, Refusal } from '@wealth/domain/refusal';
import { inTransaction, type Ctx } from '../runtime/context';
import { refusalAsValue } from '../runtime/recordedRefusal';
import { recordStaffAction } from '../services/audit/auditLog';
import { verifySecondFactor } from '../services/identity/secondFactor';
import { authorise } from './access';
import { claimKey, releaseKey, requestKey, storeAnswer, type Answer } from './idempotency';
import { inputReader } from './input';
import type { Download, Routes } from './route';

type AnyHandler = (ctx: Ctx, call: object) => Promise<unknown>;

function refused(refusal: Refusal): Answer {
  return { status: refusal.status, reply: { error: refusal.toJSON() } };
}

function serve(root: Ctx, call: Call, handler: AnyHandler): RequestHandler {
  const readInput = inputReader(call);
  const isAudited = call.access === 'console' && (call.method !== 'GET' || call.reply === 'file');

  return async (request, response) => {
    const session = await authorise(root, request, call.access);
    const input = await readInput(request, response);
    const key = session && requestKey(root, request, call, session.user.id, input);
    const secondFactor = input.body?.secondFactor;
    const file = request.file && { name: request.file.originalname, bytes: request.file.buffer };

    async function handle(ctx: Ctx): Promise<Answer> {
      const result = await handler(ctx, { ...session, ...input, file, request, response });
      if (session && isAudited) {
        await recordStaffAction(
          ctx,
          session.user.id,
          call.summary,
          Object.values(request.params).join(' '),
        );
      }
      // Parsing drops every field that the call does not promise.
      return { status: 200, reply: call.reply === 'file' ? result : call.reply.parse(result) };
    }

    async function handleOnce(ctx: Ctx): Promise<Answer> {
      const first = key && (await claimKey(ctx, key));
      if (first) return first;
      const refusal =
        session &&
        secondFactor &&
        (await verifySecondFactor(ctx, session, secondFactor).catch(refusalAsValue));
      if (refusal) {
        if (key) await releaseKey(ctx, key);
        return refused(refusal);
      }
      const answer = await handle(ctx).catch((error: unknown) => refused(refusalAsValue(error)));
      if (key) await storeAnswer(ctx, key, answer);
      return answer;
    }

    const { status, reply } = await (call.idempotencyKey || secondFactor
      ? inTransaction(root, handleOnce)
      : handle(root));
    response.status(status).setHeader(SERVER_TIME_HEADER, root.clock.now().toISOString());
    if (call.reply !== 'file' || status !== 200) return void response.json(reply);
    const { fileName, contentType, body } = reply as Download;
    response.attachment(fileName).type(contentType).send(body);
  };
}

function errorHandler(ctx: Ctx): ErrorRequestHandler {
  return (err: unknown, request, response, _next) => {
    const refusal = err instanceof URIError ? notFound('This address') : err;
    if (refusal instanceof Refusal)
      return void response.status(refusal.status).json(refused(refusal).reply);
    ctx.log.error({ err, method: request.method, route: request.route?.path }, 'A call failed');
    const message = 'Something went wrong on our side. Try again in a moment.';
    response.status(500).json({ error: { code: 'internal', message } });
  };
}

export function callsOffered(ctx: Ctx): [CallName, Call][] {
  return (Object.entries(calls) as [CallName, Call][]).filter(
    ([, call]) => ctx.config.MODE === 'sandbox' || !(call.access === 'sandbox' || call.sandboxOnly),
  );
}

export function apiRouter(ctx: Ctx, routes: Routes): Router {
  const router = Router();
  router.use((_request, response, next) => {
    response.setHeader('cache-control', 'no-store');
    next();
  });
  // Fixed paths go first, so that `/orders/preview` is never read as `/orders/:id`.
  const parameterCount = (call: Call) => call.path.split(':').length;
  for (const [name, call] of callsOffered(ctx).sort(
    ([, a], [, b]) => parameterCount(a) - parameterCount(b),
  )) {
    const handler = routes[name] as AnyHandler | undefined;
    const method = call.method.toLowerCase() as Lowercase<Call['method']>;
    if (handler) router[method](call.path, serve(ctx, call, handler));
  }
  router.use(() => {
    throw notFound('This call');
  });
  return router.use(errorHandler(ctx));
}
