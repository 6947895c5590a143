import type { IncomingMessage } from 'node:http';
import { parse } from 'cookie';
import type { CookieOptions, Response } from 'express';
import type { Config } from '../../config/config';

function cookieFor(config: Config): { name: string; options: CookieOptions } {
  const secure = config.PUBLIC_URL?.startsWith('https:') ?? false;
  return {
    name: `${secure ? '__Host-' : ''}wealth_console`,
    options: { secure, httpOnly: true, sameSite: 'strict', path: '/' },
  };
}

export function setConsoleCookie(config: Config, response: Response, token: string | null): void {
  const { name, options } = cookieFor(config);
  if (token) response.cookie(name, token, options);
  else response.clearCookie(name, options);
}

/**
 * The cookie counts only with a header that no other origin can send: a form or an image cannot
 * set one, and a script needs a preflight that this server never grants.
 */
export function consoleToken(config: Config, { headers }: IncomingMessage): string | undefined {
  const isFromConsole =
    headers['x-requested-with'] === 'console' &&
    (headers['sec-fetch-site'] ?? 'same-origin') === 'same-origin';
  return isFromConsole ? parse(headers.cookie ?? '')[cookieFor(config).name] : undefined;
}
