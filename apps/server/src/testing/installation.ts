import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { sqliteFileIn, type DatabaseTarget } from '../platform/database.ts';
import { clientFor, signIn, type Client } from './client.ts';
import { launch, serve, settingsFor, type Launch } from './process.ts';
import { ADMIN_PASSWORD, freshDatabase } from './server.ts';
import { saleOf } from './shop.ts';
import type { openTill } from './till.ts';

export const KINDS = ['sqlite', 'postgres'] as const;

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'retail-crm-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** An empty database and the built command pointed at it. What it starts ends with the test. */
export async function install(kind: DatabaseTarget['kind'] = 'sqlite', given?: DatabaseTarget) {
  const cwd = scratchFolder();
  const target = given ?? (kind === 'sqlite' ? { kind, file: sqliteFileIn(cwd) } : await freshDatabase());
  const env = { ADMIN_PASSWORD, ...settingsFor(target) };

  async function start(options: Launch = {}) {
    const server = await serve({ cwd, ...options, env: { ...env, ...options.env } });
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return {
      ...server,
      admin: () => signIn(server.url, 'admin', ADMIN_PASSWORD),
      /** The same session, on this process. */
      as: ({ token }: Client) => clientFor(server.url, token),
    };
  }
  const run = (args: string[], settings = {}) => launch({ cwd, args, env: { ...env, ...settings } }).ended;
  return { folder: cwd, target, start, run };
}

/** Tills that sell one tea at a time, as fast as they can, until stopped. They note what was acknowledged. */
export function keepSelling({ shift, tea }: Awaited<ReturnType<typeof openTill>>, tills: Pick<Client, 'send'>[]) {
  const sent: { id: string }[] = [];
  const saved: string[] = [];
  let isStopped = false;
  const work = tills.map(async (till) => {
    while (!isStopped) {
      const sale = saleOf(shift, tea);
      sent.push(sale);
      const reply = await till.send('POST', '/sales', sale).catch(() => undefined);
      if (reply?.status === 200) saved.push(sale.id);
      else await new Promise((resolve) => setTimeout(resolve, 50));
    }
  });
  onTestFinished(() => void (isStopped = true));

  return {
    sent,
    saved,
    async untilMoreSaved(count: number) {
      const goal = saved.length + count;
      while (saved.length < goal && !isStopped) await new Promise((resolve) => setTimeout(resolve, 5));
    },
    async stop() {
      isStopped = true;
      await Promise.all(work);
    },
  };
}
