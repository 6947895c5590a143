import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from '../config/config';

/** Messages and details can quote the values involved, so only the kind and the place are logged. */
function withoutValues(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, table } = error as Error & Record<string, unknown>;
  const frames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line));
  return { type: error.name, code, constraint, table, stack: frames?.map((line) => line.trim()) };
}

export function createLogger(
  level: Config['LOG_LEVEL'],
  destination: DestinationStream = process.stderr,
): Logger {
  // The message appears only when an operator asks for debug logs.
  const err = (error: unknown) => ({
    ...withoutValues(error),
    ...(level === 'debug' && { message: String(error) }),
  });
  return pino({ level, base: { pid: process.pid }, serializers: { err } }, destination);
}
