import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { createFirstAdmin } from '../features/staff/index.ts';
import { createServer, type ServerOptions } from '../server.ts';
import { clientFor, signIn } from './client.ts';

export const ADMIN_PASSWORD = 'admin-password';

/** A new, empty database of the kind under test: PostgreSQL when TEST_POSTGRES_URL is set, or SQLite in `file`. */
export async function freshDatabase(file = ':memory:') {
  const cluster = process.env.TEST_POSTGRES_URL;
  if (!cluster) return { kind: 'sqlite' as const, file };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(cluster);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return { kind: 'postgres' as const, url: new URL(name, cluster).href };
}

/**
 * The real server on a fresh database and a free port, with switches that exist only here:
 * `offline` drops connections, `slowMs` delays answers, and `refusing` answers with that status.
 */
export async function startServer(options: Partial<ServerOptions> & { port?: number } = {}) {
  const clock = { offsetMs: 0, set: (time: string) => (clock.offsetMs = Date.parse(time) - Date.now()) };
  const switches = { offline: false, slowMs: 0, refusing: 0 };
  const { app, context } = await createServer({
    now: () => new Date(Date.now() + clock.offsetMs),
    ...options,
    target: options.target ?? (await freshDatabase()),
    env: { LOG_LEVEL: 'error', ...options.env },
  });

  app.addHook('onRequest', async (request, reply) => {
    if (!request.url.startsWith('/api/')) return;
    if (switches.slowMs) await new Promise((resolve) => setTimeout(resolve, switches.slowMs));
    if (switches.offline) reply.hijack().raw.destroy();
    else if (switches.refusing)
      return reply.status(switches.refusing).send({ code: 'refused', message: 'Refused by the test switch.' });
  });
  // Replies are not checked against their schemas in production, so every test does it.
  app.addHook('preSerialization', async (request, reply, payload) => {
    if (reply.statusCode < 300) request.routeOptions.config.endpoint?.reply?.parse(payload);
    return payload;
  });

  await createFirstAdmin(context.db, ADMIN_PASSWORD);
  const url = await app.listen({ host: '127.0.0.1', port: options.port ?? 0 });
  const admin = await signIn(url, 'admin', ADMIN_PASSWORD);
  const close = () => {
    const closed = app.close();
    app.server.closeAllConnections();
    return closed;
  };
  return { url, app, context, clock, switches, admin, nobody: clientFor(url), close };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
