export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 503;

interface RefusalOptions {
  status?: RefusalStatus;
  field?: string;
}

/** A request that the rules turn down. Its message is written for the person who asked. */
export class Refusal extends Error {
  readonly code: string;
  readonly status: RefusalStatus;
  readonly field: string | undefined;

  constructor(code: string, message: string, { status = 422, field }: RefusalOptions = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.status = status;
    this.field = field;
  }

  toJSON(): { code: string; message: string; field?: string } {
    return { code: this.code, message: this.message, ...(this.field && { field: this.field }) };
  }
}

/** Also the answer for another user's record, so that its existence is not revealed. */
export function notFound(what: string): Refusal {
  return new Refusal('not_found', `${what} was not found.`, { status: 404 });
}

export function forbidden(code: string, message: string): Refusal {
  return new Refusal(code, message, { status: 403 });
}
