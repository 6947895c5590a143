import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import type { Call } from '@wealth/domain/api/call';
import { errorReply } from '@wealth/domain/api/fields';
import { BRAND } from '@wealth/domain/brand';

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

function requestBody({ body, upload }: Call): ZodOpenApiOperationObject['requestBody'] {
  if (!upload) return body && { content: json(body) };
  const schema = z.object({ [upload.field]: z.file(), ...(body && { body }) });
  return { content: { 'multipart/form-data': { schema } } };
}

function security({ access }: Call): ZodOpenApiOperationObject['security'] {
  if (access === 'public' || access === 'sandbox') return [];
  return [access === 'console' ? { consoleSession: [] } : { bearer: [] }];
}

function operation(operationId: string, call: Call): ZodOpenApiOperationObject {
  const key = call.idempotencyKey === 'required' ? z.string() : z.string().optional();
  return {
    operationId,
    summary: call.summary,
    description: `Access: ${call.access}.`,
    tags: [call.path.split('/')[1] ?? ''],
    security: security(call),
    requestParams: {
      ...(call.params && { path: call.params }),
      ...(call.query && { query: call.query }),
      ...(call.idempotencyKey && { header: z.object({ 'Idempotency-Key': key }) }),
    },
    requestBody: requestBody(call),
    responses: {
      200:
        call.reply === 'file'
          ? { description: 'A file' }
          : { description: 'The record', content: json(call.reply) },
      '4XX': { description: 'A refusal', content: json(errorReply) },
    },
  };
}

export function openApiDocument(calls: [string, Call][]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, call] of calls) {
    const path = call.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [call.method.toLowerCase()]: operation(name, call) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: BRAND.name, version: '1' },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: {
        bearer: { type: 'http', scheme: 'bearer' },
        consoleSession: { type: 'apiKey', in: 'cookie', name: 'console_session' },
      },
    },
  });
}
