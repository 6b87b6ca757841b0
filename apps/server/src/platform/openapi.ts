import { errorCatalog, type Endpoint } from '@crm/core/contract';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const failure = z.object({
  code: z.string().describe('One of the codes in the description of this document'),
  message: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

const uploadForm = z.object({ file: z.file() });

export function documentationOf({
  summary,
  access,
  path,
  params,
  query,
  body,
  upload,
  reply,
}: Endpoint): FastifySchema {
  return {
    summary,
    description: access === 'admin' ? 'For administrators only.' : undefined,
    tags: path.split('/').slice(1, 2),
    security: access === 'public' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { body: uploadForm, consumes: ['multipart/form-data'] }),
    response: { 200: reply ?? z.file(), '4xx': failure },
  };
}

export async function describeApi(app: FastifyInstance): Promise<void> {
  const codes = [...errorCatalog].map(([code, { status, message }]) => `| ${code} | ${status} | ${message} |`);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Retail CRM',
        version: '1',
        description: ['| Error code | Status | Message |', '|---|---|---|', ...codes].join('\n'),
      },
      servers: [{ url: '/api' }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
}
