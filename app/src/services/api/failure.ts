import { t } from 'i18next';

/** Why a call did not succeed. The message is written for the user. */
export class CallFailure extends Error {
  constructor(
    /** The HTTP status, or 0 when no answer came. */
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.name = 'CallFailure';
  }

  get isOffline(): boolean {
    return this.status === 0;
  }

  /** The server said no, so nothing changed. After any other failure the outcome is unknown. */
  get isRefusal(): boolean {
    return this.status >= 400 && this.status < 500;
  }
}

export function asFailure(error: unknown): CallFailure {
  return error instanceof CallFailure
    ? error
    : new CallFailure(500, 'unexpected', t('common.errors.unexpected'));
}
