import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import type { Simulation } from '../demo/area.ts';
import { createFirstAdmin } from '../features/staff/index.ts';
import { readSettings, serverSettings, type Environment } from '../platform/config.ts';
import { createServer } from '../server.ts';

const WEB_ROOT = fileURLToPath(new URL('../../web', import.meta.url));

export async function start(env: Environment, demo?: Required<Simulation>): Promise<void> {
  const { HOST, PORT, ADMIN_PASSWORD } = readSettings(serverSettings, env);
  const { app, context } = await createServer({ env, webRoot: WEB_ROOT });

  const password = ADMIN_PASSWORD ?? randomBytes(9).toString('base64url');
  if (await createFirstAdmin(context.db, password)) {
    console.log(
      ADMIN_PASSWORD ? 'Sign in as "admin".' : `Sign in as "admin" with the password ${password} (shown only now).`,
    );
  }
  const url = await app.listen({ host: HOST, port: PORT });
  await demo?.ready({ url, context });
  console.log([...(demo?.notes ?? []), `Retail CRM is at ${url}`].join('\n'));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close().then(demo?.stop));
}
