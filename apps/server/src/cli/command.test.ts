import { sql } from 'kysely';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { freePort } from '../../../../scripts/lib/postgres.js';
import { openDatabase } from '../platform/database.ts';
import { clientFor, signIn } from '../testing/client.ts';
import { install, KINDS } from '../testing/installation.ts';

const passwordIn = (output: string) => /the password (\S+)/.exec(output)?.[1];

test('--help lists the commands and settings, and touches no database', async () => {
  const { run, folder } = await install();
  const { code, output } = await run(['--help']);
  expect(code).toBe(0);
  for (const word of [
    'backup FILE',
    'restore FILE',
    'reset-password LOGIN',
    'demo',
    'DATABASE_URL',
    'BACKUPS_KEPT',
    '[3000]',
  ]) {
    expect(output).toContain(word);
  }
  expect(readdirSync(folder)).toEqual([]);
});

test.each([
  [['bakup'], {}, 'There is no command "bakup"'],
  [['backup'], {}, 'Usage: retail-crm backup FILE'],
  [['backup', 'copy'], {}, 'There is no Retail CRM database here'],
  [[], { PORT: 'eighty' }, 'Bad setting PORT: expected a number'],
  [[], { TRUST_PROXY: 'yes' }, 'Bad setting TRUST_PROXY'],
  [[], { BACKUPS_KEPT: '-1' }, 'Bad setting BACKUPS_KEPT'],
  [[], { DATABASE_URL: 'mysql://crm:hunter2@127.0.0.1/crm' }, 'Bad setting DATABASE_URL'],
])('%j with %j is refused in one line', async (args, settings, message) => {
  const { run, folder } = await install();
  const { code, output } = await run(args, settings);
  expect([code, output.trim().split('\n')]).toEqual([1, [expect.stringContaining(message)]]);
  expect(output).not.toContain('hunter2');
  expect(readdirSync(folder)).toEqual([]);
});

test('a database that cannot be opened is named, without its password', async () => {
  const { run, folder } = await install();
  const address = `127.0.0.1:${await freePort()}`;
  expect(await run([], { DATABASE_URL: `postgres://crm:hunter2@${address}/crm` })).toEqual({
    code: 1,
    output: `Cannot open PostgreSQL at ${address} (DATABASE_URL): connect ECONNREFUSED ${address}\n`,
  });

  writeFileSync(join(folder, 'retail-crm.db'), 'A shopping list');
  expect(await run([])).toEqual({ code: 1, output: expect.stringMatching(/^Cannot open .*not a database\n$/) });
  expect(readFileSync(join(folder, 'retail-crm.db'), 'utf8')).toBe('A shopping list');
});

test("the first admin's password is shown once, a taken port is explained, and a lost password can be reset", async () => {
  const { start, run } = await install();
  const server = await start({ env: { ADMIN_PASSWORD: '' } });
  const admin = await signIn(server.url, 'admin', passwordIn(server.output())!);

  const { port } = new URL(server.url);
  expect(await run([], { PORT: port, ADMIN_PASSWORD: '' })).toEqual({
    code: 1,
    output: `Port ${port} is taken. Stop the program that uses it, or set PORT to another.\n`,
  });

  expect(await run(['reset-password', 'nobody'])).toEqual({ code: 1, output: 'Nobody has the login "nobody".\n' });
  const reset = await run(['reset-password', 'Admin']);
  expect((await admin.send('GET', '/auth/me')).status).toBe(401);
  expect((await signIn(server.url, 'admin', passwordIn(reset.output)!)).user.role).toBe('admin');
});

test.each(KINDS)('on %s, SIGTERM lets a request finish, and a newer database is then refused', async (kind) => {
  const { start, run, target, folder } = await install(kind);
  const server = await start();
  const { token } = await server.admin();

  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${server.url}/api/branches`, { method: 'POST', headers });
  await once(slow, 'continue');
  const ended = server.stop('SIGTERM');
  await expect
    .poll(
      () =>
        clientFor(server.url)
          .get('/health')
          .catch(() => 'closed'),
      { timeout: 5000 },
    )
    .toBe('closed');
  const [response] = await once(slow.end(JSON.stringify({ name: 'Sergeli', timezone: 'UTC' })), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await ended).code).toBe(0);
  expect(existsSync(join(folder, 'retail-crm.db-wal'))).toBe(false);

  const db = openDatabase(target);
  await sql`insert into kysely_migration values ('9999-future', '2099-01-01T00:00:00.000Z')`.execute(db);
  for (const args of [[], ['backup', 'copy'], ['reset-password', 'admin']]) {
    expect(await run(args)).toEqual({
      code: 1,
      output: expect.stringMatching(/^This database was written by a newer release.*\n$/),
    });
  }
  expect(await db.selectFrom('branches').select('name').execute()).toEqual([{ name: 'Sergeli' }]);
  await db.destroy();
});
