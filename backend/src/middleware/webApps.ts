import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';
import helmet from 'helmet';
import type { Config } from '../config/config';

/** The build puts `app/` and `console/` beside the server's own folder. */
const builtFolder = (name: string) => fileURLToPath(new URL(`../${name}`, import.meta.url));

const HASHED_NAME = /[.-][\w-]{8,}\.\w+(\.gz|\.br)?$/;

function singlePageApp(folder: string): Router {
  const files = serveCompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders(response, path) {
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    },
  });
  return Router()
    .use(files)
    .get('/{*page}', (request, response, next) => {
      if (!request.get('accept')?.includes('text/html') && /\.[a-z]{2,5}$/.test(request.path))
        return next();
      response.setHeader('cache-control', 'no-cache').sendFile('index.html', { root: folder });
    });
}

/** The staff console at `/console` and the phone app's web build everywhere else. */
export function webApps(config: Config): Router {
  const isSecure = config.PUBLIC_URL?.startsWith('https:');
  const sentry = config.SENTRY_DSN ? [new URL(config.SENTRY_DSN).origin] : [];
  const directives = {
    // Skia's charts are WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: ["'self'", 'data:'],
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'blob:', 'data:', ...sentry],
    upgradeInsecureRequests: isSecure ? [] : null,
  };
  return Router()
    .use(helmet({ contentSecurityPolicy: { directives } }))
    .use('/console', singlePageApp(builtFolder('console')))
    .use(singlePageApp(builtFolder('app')));
}
