import { randomUUID } from 'node:crypto';
import { calls } from '@wealth/domain/api';
import { callPath } from '@wealth/domain/api/call';

function encode(call, { file, ...input }) {
  const isIn =
    (schema) =>
    ([name]) =>
      name in (schema?.shape ?? {});
  const given = Object.entries(input).filter(([, value]) => value !== undefined);
  const query = new URLSearchParams(given.filter(isIn(call.query)));
  const path = callPath(call, input) + (query.size > 0 ? `?${query}` : '');
  const json = JSON.stringify(input);
  if (!call.upload)
    return {
      path,
      ...(call.body && { body: json, headers: { 'content-type': 'application/json' } }),
    };

  const body = new FormData();
  body.set('body', json);
  if (file) body.set(call.upload.field, new Blob([file.bytes]), file.name);
  return { path, body };
}

/** Makes the API's calls by name, over HTTP. An upload is given as `file: { name, bytes }`. */
export function apiClient(baseUrl, defaultHeaders = {}) {
  /** Gives `{ status, body, headers }`, whatever the status. */
  async function send(name, input = {}, extraHeaders = {}) {
    const call = calls[name];
    const { path, body, headers } = encode(call, input);
    const response = await fetch(baseUrl() + path, {
      method: call.method,
      body,
      headers: { 'idempotency-key': randomUUID(), ...headers, ...defaultHeaders, ...extraHeaders },
    });
    const isFile = call.reply === 'file' && response.ok;
    return {
      status: response.status,
      headers: response.headers,
      body: isFile ? Buffer.from(await response.arrayBuffer()) : await response.json(),
    };
  }

  return {
    send,
    /** Gives the reply, and throws on a refusal. */
    async call(name, input?, headers?) {
      const { status, body } = await send(name, input, headers);
      if (status !== 200) throw new Error(`${name} gave ${status}: ${JSON.stringify(body)}`);
      return body;
    },
    /** Gives `{ status, code, message, field }`, and throws on a success. */
    async refusal(name, input?, headers?) {
      const { status, body } = await send(name, input, headers);
      if (status === 200) throw new Error(`${name} was accepted: ${JSON.stringify(body)}`);
      return { status, ...body.error };
    },
  };
}
