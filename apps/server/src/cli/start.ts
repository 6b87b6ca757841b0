import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { createFirstAdmin } from '../features/staff/index.ts';
import { readSettings, serverSettings, type Environment } from '../platform/config.ts';
import { createServer } from '../server.ts';

const WEB_ROOT = fileURLToPath(new URL('../../web', import.meta.url));

export async function start(env: Environment): Promise<void> {
  const { HOST, PORT, ADMIN_PASSWORD } = readSettings(serverSettings, env);
  const { app, context } = await createServer({ env, webRoot: WEB_ROOT });

  const password = ADMIN_PASSWORD ?? randomBytes(9).toString('base64url');
  if (await createFirstAdmin(context.db, password)) {
    console.log(
      ADMIN_PASSWORD ? 'Sign in as "admin".' : `Sign in as "admin" with the password ${password} (shown only now).`,
    );
  }
  console.log(`Retail CRM is at ${await app.listen({ host: HOST, port: PORT })}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
}
