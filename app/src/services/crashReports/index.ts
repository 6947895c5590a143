import type { CallFailure } from '../api/failure';

let sentry: Promise<typeof import('./sentry') | undefined> | undefined;

/** Sentry's code is fetched only where the server names a DSN. Without it, the app goes on. */
export function startCrashReports(dsn: string | null): void {
  if (!dsn) return;
  sentry ??= import('./sentry')
    .then((module) => {
      module.start(dsn);
      return module;
    })
    .catch(() => (sentry = undefined));
}

export function reportError(error: unknown): void {
  void sentry?.then((module) => module?.captureException(error));
}

/** Leaves out the input and the server's message, which can hold amounts and ID numbers. */
export function noteFailedCall(name: string, { status, code }: CallFailure): void {
  void sentry?.then((module) =>
    module?.addBreadcrumb({
      category: 'call',
      level: 'warning',
      message: name,
      data: { status, code },
    }),
  );
}
