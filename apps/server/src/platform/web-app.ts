import { commonErrors } from '@crm/core/contract';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the app's web build. Any page address gets index.html, where the app's router takes over. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      schemaHide: true,
      setHeaders: (response, path) => {
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler(({ method, url }, reply) => {
    const isPage = root && method === 'GET' && !/^\/api(\/|$)|^[^?]*\.\w+(\?|$)/.test(url);
    if (!isPage) throw commonErrors.not_found();
    return reply.sendFile('index.html');
  });
}
