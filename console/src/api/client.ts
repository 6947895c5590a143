import { calls, type CallName, type InputOf, type ReplyOf } from '@wealth/domain/api';
import { callPath, type Call } from '@wealth/domain/api/call';
import { errorReply } from '@wealth/domain/api/fields';
import { Refusal, type RefusalStatus } from '@wealth/domain/refusal';
import superagent from 'superagent';

interface SendOptions {
  idempotencyKey?: string;
  /** Receives the share of an upload that has left the browser, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export type Input<Name extends CallName> = InputOf<Name> & { file?: File };

interface LooseInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: object;
  file?: File;
}

/** Checks what can be checked here, with the same schema as the server. */
function checkInput({ body: schema, upload }: Call, { body, file }: LooseInput): void {
  if (upload && !file?.size) {
    const message = file?.name ? 'This file is empty.' : 'Choose a file.';
    throw new Refusal('invalid', message, { field: 'file' });
  }
  if (upload && file && file.size > upload.maxBytes) {
    const message = `This file is over the limit of ${Math.round(upload.maxBytes / 2 ** 20)} MB.`;
    throw new Refusal('too_large', message, { field: 'file' });
  }
  const issue = schema?.safeParse(body).error?.issues[0];
  if (issue) throw new Refusal('invalid', issue.message, { field: issue.path.join('.') });
}

async function refusalIn({ status, body }: superagent.Response): Promise<Refusal> {
  const isJsonFile = body instanceof Blob && body.type.includes('json');
  const refused = errorReply.safeParse(isJsonFile ? JSON.parse(await body.text()) : body).data;
  if (!refused) {
    return new Refusal('server_error', 'The server could not answer. Try again.', { status: 503 });
  }
  const { code, message, field } = refused.error;
  return new Refusal(code, message, { field, status: status as RefusalStatus });
}

async function request(
  name: CallName,
  input: LooseInput,
  { idempotencyKey, onProgress }: SendOptions = {},
): Promise<superagent.Response> {
  const call: Call = calls[name];
  checkInput(call, input);

  const pending = superagent(call.method, callPath(call, input.params))
    .set('X-Requested-With', 'console')
    .query(input.query ?? {})
    .ok(() => true);
  if (call.idempotencyKey && idempotencyKey) pending.set('Idempotency-Key', idempotencyKey);
  if (call.reply === 'file') pending.responseType('blob');
  if (call.upload && input.file) {
    pending.field('body', JSON.stringify(input.body ?? {})).attach(call.upload.field, input.file);
    pending.on('progress', ({ direction, percent = 0 }) => {
      if (direction === 'upload') onProgress?.(percent / 100);
    });
  } else if (call.method !== 'GET') {
    pending.send(input.body ?? {});
  }

  const response = await pending.catch(() => {
    const message = 'The server cannot be reached. Check the connection and try again.';
    throw new Refusal('unreachable', message, { status: 503 });
  });
  if (!response.ok) throw await refusalIn(response);
  return response;
}

/** Makes a call with the console's cookie session. Every failure is a `Refusal`. */
export async function send<Name extends CallName>(
  name: Name,
  input: Input<Name>,
  options?: SendOptions,
): Promise<ReplyOf<Name>> {
  return (await request(name, input as LooseInput, options)).body as ReplyOf<Name>;
}

/** Saves a call's file under the name that the server gives it. */
export async function download<Name extends CallName>(
  name: Name,
  input: Input<Name>,
): Promise<void> {
  const response = await request(name, input as LooseInput);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(response.body as Blob);
  link.download = /filename="?([^";]+)/.exec(response.get('content-disposition') ?? '')?.[1] ?? '';
  link.click();
  URL.revokeObjectURL(link.href);
}
