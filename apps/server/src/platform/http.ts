import { commonErrors, type Endpoint } from '@crm/core/contract';
import type { User } from '@crm/core/staff';
import { MAX_BODY_BYTES } from '@crm/core/sync';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import helmet from 'helmet';
import type { Context } from './context.ts';
import { toFailure } from './failure.ts';
import { describeApi, documentationOf } from './openapi.ts';
import { checkAccess, type Route } from './route.ts';
import { serveWebApp } from './web-app.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
  interface FastifyRequest {
    user: User | undefined;
  }
}

export interface HttpOptions {
  routes: Route[];
  authenticate: (context: Context, request: FastifyRequest) => Promise<User | undefined>;
  trustProxy: string;
  webRoot?: string;
}

// Built once. Fastify's own plugin builds them again for every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The barcode reader is WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'blob:'],
      // A shop may serve plain HTTP on its own network.
      upgradeInsecureRequests: null,
    },
  },
});

async function serveApi(api: FastifyInstance, context: Context, { routes, authenticate }: HttpOptions) {
  await api.register(multipart);
  await api.register(compress, {
    threshold: 16_384,
    encodings: ['gzip'],
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  // Routes parse their own input, so the schemas given to Fastify only feed OpenAPI.
  api.setValidatorCompiler(() => () => true);
  api.setSerializerCompiler(() => (data) => JSON.stringify(data));
  // Routes that take other kinds of body, such as audio, read it as bytes.
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
  api.decorateRequest('user');

  for (const { endpoint, run } of routes) {
    api.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: documentationOf(endpoint),
      config: { endpoint },
      // Before the body is read, so that a stranger cannot make the server take an upload.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        if (endpoint.access !== 'public') request.user = await authenticate(context, request);
        checkAccess(endpoint, request.user);
        if (endpoint.rawBody) request.headers['content-type'] = 'application/octet-stream';
      },
      handler(request, reply) {
        const { user, params, query, body } = request;
        if (endpoint.body && Buffer.isBuffer(body))
          throw commonErrors.invalid_input({ detail: 'Send JSON, as application/json.' });
        return run({ ...context, user, params, query, body, request, reply });
      },
    });
  }
}

export async function createHttpServer(context: Context, options: HttpOptions): Promise<FastifyInstance> {
  const { log } = context;
  function fail(error: unknown, _: FastifyRequest, reply: FastifyReply) {
    const { status, body } = toFailure(error, log);
    void reply.status(status).type('application/json').send(body);
  }

  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: options.trustProxy,
    requestTimeout: 300_000,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: fail,
  });
  app.setErrorHandler(fail);
  app.addHook('onResponse', ({ method, routeOptions, user }, { statusCode: status, elapsedTime }, done) => {
    // The route's pattern, never the address asked for, which may hold a token.
    const entry = { method, route: routeOptions.url, status, userId: user?.id, ms: Math.round(elapsedTime) };
    log[status >= 400 ? 'info' : 'debug'](entry, 'request');
    done();
  });

  app.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));
  await describeApi(app);
  await app.register((api) => serveApi(api, context, options), { prefix: '/api' });
  await serveWebApp(app, options.webRoot);
  return app;
}
