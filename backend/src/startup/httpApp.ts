import express, { type Express } from 'express';
import { sql } from 'kysely';
import { apiRouter, callsOffered } from '../middleware/apiRouter';
import type { Routes } from '../middleware/route';
import { webApps } from '../middleware/webApps';
import type { Ctx } from '../runtime/context';

export function createHttpApp(ctx: Ctx, routes: Routes): Express {
  let document: object | undefined;
  return express()
    .set('env', 'production')
    .set('trust proxy', ctx.config.TRUST_PROXY ?? false)
    .disable('x-powered-by')
    .disable('etag')
    .use((_request, response, next) => {
      response.setHeader('x-content-type-options', 'nosniff');
      next();
    })
    .get('/api/openapi.json', async (_request, response) => {
      document ??= (await import('../middleware/openApi')).openApiDocument(callsOffered(ctx));
      response.json(document);
    })
    .use('/api', apiRouter(ctx, routes))
    .get('/healthz', (_request, response) => void response.json({ ok: true }))
    .get('/readyz', async (_request, response) => {
      const ok = await sql`select 1`.execute(ctx.db).then(
        () => true,
        () => false,
      );
      response.status(ok ? 200 : 503).json({ ok });
    })
    .use(webApps(ctx.config));
}
