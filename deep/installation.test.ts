import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { install, scratchFolder } from '../apps/server/src/testing/installation.ts';
import { openTill } from '../apps/server/src/testing/till.ts';
import { root } from '../scripts/lib/shell.js';

const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', args, { cwd, maxBuffer: 2 ** 28 });

async function packed(): Promise<string> {
  const folder = scratchFolder();
  await npm(root, 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

test.each([
  ['npm pack', packed],
  ['a git URL, at the last commit', () => `git+${pathToFileURL(root).href}`],
])('installed elsewhere from %s, retail-crm serves the app and runs the main job', async (_, source) => {
  const home = scratchFolder();
  writeFileSync(
    join(home, 'package.json'),
    JSON.stringify({ private: true, allowScripts: { 'better-sqlite3': true } }),
  );
  await npm(home, 'install', '--no-audit', '--no-fund', await source());
  const server = await (await install()).start({ command: [join(home, 'node_modules/.bin/retail-crm')] });

  const page = await (await fetch(`${server.url}/shifts`)).text();
  const script = await fetch(new URL(/<script[^>]* src="([^"]+)"/.exec(page)![1], server.url));
  expect(script.headers.get('content-type')).toContain('javascript');
  await script.arrayBuffer();

  const admin = await server.admin();
  const till = await openTill(admin);
  await till.sell({ qty: 3 });
  await till.cashier.post('/cash-operations', till.record({ categoryId: (await till.category()).id, amount: '40' }));
  const { id, version } = await till.submit();
  expect(await admin.post(`/shifts/${id}/approve`, { version })).toMatchObject({
    status: 'approved',
    expectedCash: '260.00',
  });

  // An import runs in a process of its own, from another file of the package.
  const form = new FormData();
  form.set('file', new Blob(['name,price\nRice,24000\n']), 'goods.csv');
  expect(await admin.post(`/products/import?branchId=${till.branch.id}`, form)).toMatchObject({ created: 1 });
});
