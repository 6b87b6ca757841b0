import type { FastifyInstance } from 'fastify';
import { fileURLToPath } from 'node:url';
import type { Simulation } from '../demo/area.ts';
import { randomPassword } from '../features/auth/index.ts';
import { createFirstAdmin } from '../features/staff/index.ts';
import { readSettings, serverSettings, SetupError, type Environment } from '../platform/config.ts';
import { createServer } from '../server.ts';

const WEB_ROOT = fileURLToPath(new URL('../../web', import.meta.url));
const GRACE_MS = 8000;

async function listen(app: FastifyInstance, host: string, port: number): Promise<string> {
  try {
    return await app.listen({ host, port });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop the program that uses it, or set PORT to another.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${message}`,
    );
  }
}

const toldToStop = () =>
  new Promise((resolve) => {
    // Not `once`: under npm, Ctrl+C arrives twice.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });

/** Lets requests under way finish. A phone would keep its connection open after its answer, and a stream forever. */
async function shutDown(app: FastifyInstance): Promise<void> {
  setInterval(() => app.server.closeIdleConnections(), 50).unref();
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  await app.close();
}

/** Serves until the process is told to stop. */
export async function start(env: Environment, demo?: Required<Simulation>): Promise<void> {
  const { HOST, PORT, ADMIN_PASSWORD } = readSettings(serverSettings, env);
  const { app, context } = await createServer({ env, webRoot: WEB_ROOT });
  const stopping = toldToStop();
  try {
    const password = ADMIN_PASSWORD ?? randomPassword();
    if (await createFirstAdmin(context.db, password)) {
      console.log(
        ADMIN_PASSWORD ? 'Sign in as "admin".' : `Sign in as "admin" with the password ${password} (shown only now).`,
      );
    }
    const url = await listen(app, HOST, PORT);
    await demo?.ready({ url, context });
    console.log([...(demo?.notes ?? []), `Retail CRM is at ${url}`].join('\n'));
    await stopping;
  } finally {
    await shutDown(app);
  }
  context.log.info('stopped');
}
