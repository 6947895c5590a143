import { calls, type CallName, type Calls, type InputOf } from '@wealth/domain/api';
import { callPath, type Call, type CallReply } from '@wealth/domain/api/call';
import { errorReply } from '@wealth/domain/api/fields';
import { SERVER_TIME_HEADER } from '@wealth/domain/api/platform';
import { t } from 'i18next';
import superagent from 'superagent';
import { SERVER_URL } from '../../constants/server';
import { noteServerTime, useConnection } from '../../store/connection';
import { endSession, useSession } from '../../store/session';
import { noteFailedCall } from '../crashReports';
import { toFormPart, type PickedFile } from '../device/files';
import { asFailure, CallFailure } from './failure';

export interface Download {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

type PartOf<Whole, Part extends string> = Part extends keyof Whole
  ? NonNullable<Whole[Part]>
  : unknown;

/** A call's path parameters, query and body, in one object. */
export type Input<Name extends CallName> = PartOf<InputOf<Name>, 'params'> &
  PartOf<InputOf<Name>, 'query'> &
  PartOf<InputOf<Name>, 'body'>;

export type Reply<Name extends CallName> = CallReply<Calls[Name], Download>;

export interface RequestOptions {
  idempotencyKey?: string;
  file?: PickedFile;
  timeoutMs?: number;
}

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;

function splitInput(call: Call, input: unknown) {
  const entries = Object.entries(input ?? {}).filter(([, value]) => value !== undefined);
  const inQuery = (key: string): boolean => key in (call.query?.shape ?? {});
  const inPath = (key: string): boolean => key in (call.params?.shape ?? {});
  return {
    path: callPath(call, Object.fromEntries(entries)),
    query: Object.fromEntries(entries.filter(([key]) => inQuery(key))),
    body: Object.fromEntries(entries.filter(([key]) => !inQuery(key) && !inPath(key))),
  };
}

async function exchange(
  call: Call,
  input: unknown,
  token: string | null,
  { idempotencyKey, file, timeoutMs }: RequestOptions,
): Promise<superagent.Response> {
  const { path, query, body } = splitInput(call, input);
  const movesFile = call.upload !== undefined || call.reply === 'file';
  const outgoing = superagent(call.method, SERVER_URL + path)
    .query(query)
    .timeout(timeoutMs ?? (movesFile ? FILE_TIMEOUT_MS : TIMEOUT_MS))
    .ok(() => true);
  if (token) outgoing.set('Authorization', `Bearer ${token}`);
  if (idempotencyKey) outgoing.set('Idempotency-Key', idempotencyKey);
  if (call.reply === 'file') outgoing.responseType('arraybuffer');
  if (call.upload) {
    outgoing.field('body', JSON.stringify(body));
    if (file) outgoing.attach(call.upload.field, (await toFormPart(file)) as never, file.name);
  } else if (call.body) {
    outgoing.send(body);
  }

  // A gateway's answer means that the server behind it was not reached.
  const response = await outgoing.catch(() => null);
  const isOnline = response !== null && response.status !== 502 && response.status !== 504;
  useConnection.setState({ isOnline });
  if (!isOnline) throw new CallFailure(0, 'offline', t('common.errors.offline'));
  noteServerTime(response.headers[SERVER_TIME_HEADER]);
  return response;
}

function failureOf(call: Call, { status, body, type }: superagent.Response): CallFailure {
  const isJsonAsBytes = call.reply === 'file' && type === 'application/json';
  const reply: unknown = isJsonAsBytes ? JSON.parse(new TextDecoder().decode(body)) : body;
  const error = errorReply.safeParse(reply).data?.error;
  return error
    ? new CallFailure(status, error.code, error.message, error.field)
    : new CallFailure(status, 'unexpected', t('common.errors.unexpected'));
}

function downloadOf({ headers, type, body }: superagent.Response): Download {
  const name = /filename="?([^";/\\]+)/.exec(headers['content-disposition'] ?? '')?.[1];
  return { name: name ?? 'download', mimeType: type, bytes: new Uint8Array(body) };
}

async function answerTo<Name extends CallName>(
  name: Name,
  input: Input<Name>,
  options: RequestOptions,
): Promise<Reply<Name>> {
  const call: Call = calls[name];
  const { token } = useSession.getState();
  const response = await exchange(call, input, token, options);

  if (response.status === 401 && token && token === useSession.getState().token) await endSession();
  if (response.status >= 400) throw failureOf(call, response);
  if (call.reply === 'file') return downloadOf(response) as Reply<Name>;

  const reply = call.reply.safeParse(response.body);
  if (!reply.success) throw new CallFailure(500, 'unreadable', t('common.errors.unreadable'));
  return reply.data as Reply<Name>;
}

/** Makes one call, or throws a `CallFailure`. Screens use `useRead`, `useWrite` and `useForm`. */
export function request<Name extends CallName>(
  name: Name,
  input: Input<Name>,
  options: RequestOptions = {},
): Promise<Reply<Name>> {
  return answerTo(name, input, options).catch((error: unknown) => {
    const failure = asFailure(error);
    noteFailedCall(name, failure);
    throw failure;
  });
}
