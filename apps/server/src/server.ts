import type { FastifyInstance } from 'fastify';
import { pino, type Logger } from 'pino';
import { authenticate } from './features/auth/index.ts';
import { features } from './features/index.ts';
import { readSettings, serverSettings, type Environment } from './platform/config.ts';
import type { Context } from './platform/context.ts';
import { connect, targetOf, type DatabaseTarget } from './platform/database.ts';
import { createHttpServer } from './platform/http.ts';
import { migrate } from './platform/migrate.ts';

export interface ServerOptions {
  env: Environment;
  /** The app's web build. Without it only the API is served. */
  webRoot?: string;
  target?: DatabaseTarget;
  now?: () => Date;
  log?: Logger;
}

/** A migrated, routed server that is not listening yet. Closing `app` stops its background work and its database. */
export async function createServer({
  env,
  webRoot,
  now = () => new Date(),
  ...given
}: ServerOptions): Promise<{ app: FastifyInstance; context: Context }> {
  const settings = readSettings(serverSettings, env);
  for (const feature of features) if (feature.settings) readSettings(feature.settings, env);

  const { target = targetOf(settings), log = pino({ level: settings.LOG_LEVEL }) } = given;
  const context = { db: await connect(target), target, env, now, log };
  await migrate(context.db);

  const routes = features.flatMap((feature) => feature.routes);
  const app = await createHttpServer(context, { routes, authenticate, trustProxy: settings.TRUST_PROXY, webRoot });
  const stops = features.flatMap((feature) => feature.start?.(context) ?? []);
  app.addHook('onClose', async () => {
    await Promise.all(stops.map((stop) => stop()));
    await context.db.destroy();
  });
  return { app, context };
}
