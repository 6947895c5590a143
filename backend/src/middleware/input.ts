import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import type { z } from 'zod';
import type { Call } from '@wealth/domain/api/call';
import type { SecondFactor } from '@wealth/domain/api/fields';
import { Refusal } from '@wealth/domain/refusal';

const MEGABYTE = 1024 * 1024;
const MAX_BODY_BYTES = MEGABYTE;
const MAX_FEED_BYTES = 32 * MEGABYTE;

function tooLarge(what: string, limit: number, field?: string): Refusal {
  const message = `${what} is over the limit of ${Math.round(limit / MEGABYTE)} MB.`;
  return new Refusal('too_large', message, { status: field ? 422 : 413, field });
}

function malformedJson(): Refusal {
  return new Refusal('malformed_json', 'The request is not valid JSON.', { status: 400 });
}

function jsonReader(limit: number) {
  const parse = promisify(express.json({ limit }));
  return async (request: Request, response: Response): Promise<unknown> => {
    await parse(request, response).catch((error: { type?: string }) => {
      throw error.type === 'entity.too.large' ? tooLarge('The request', limit) : malformedJson();
    });
    if (request.body === undefined && Number(request.headers['content-length']) > 0) {
      throw new Refusal('not_json', 'Send the body as application/json.', { status: 415 });
    }
    return request.body ?? {};
  };
}

function uploadReader({ field, maxBytes }: NonNullable<Call['upload']>) {
  const limits = { fileSize: maxBytes, files: 1, fields: 5, fieldSize: MAX_BODY_BYTES };
  const parse = promisify(multer({ limits, defParamCharset: 'utf8' }).single(field));
  return async (request: Request, response: Response): Promise<unknown> => {
    await parse(request, response).catch((error: { code?: string }) => {
      if (error.code === 'LIMIT_FILE_SIZE') throw tooLarge('The file', maxBytes, field);
      throw new Refusal(
        'malformed_upload',
        `Send one file as "${field}", and the rest as JSON in "body".`,
        { status: 400 },
      );
    });
    if (!request.file) throw new Refusal('file_missing', 'Choose a file.', { field });
    try {
      return JSON.parse(request.body?.body ?? '{}');
    } catch {
      throw malformedJson();
    }
  };
}

function validated(schema: z.ZodType | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(value);
  const issue = error?.issues[0];
  if (!issue) return data;
  throw new Refusal('invalid_input', issue.message, { field: issue.path.join('.') || undefined });
}

export interface Input {
  params: unknown;
  query: unknown;
  body?: { secondFactor?: SecondFactor };
}

/** Reads and validates a call's path parameters, query and body. */
export function inputReader(call: Call): (request: Request, response: Response) => Promise<Input> {
  const readBody = call.upload
    ? uploadReader(call.upload)
    : jsonReader(call.access === 'feed' ? MAX_FEED_BYTES : MAX_BODY_BYTES);
  return async (request, response) => {
    const body = call.body || call.upload ? await readBody(request, response) : undefined;
    return {
      params: validated(call.params, request.params),
      query: call.query && validated(call.query, request.query),
      body: validated(call.body, body) as Input['body'],
    };
  };
}
