import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase, sqliteFileIn } from '../../platform/database.ts';
import { migrate, migrations, versionOf } from '../../platform/migrate.ts';
import { contentsAt } from '../../testing/contents.ts';
import { scratchFolder } from '../../testing/installation.ts';
import { freshDatabase, startServer } from '../../testing/server.ts';
import { createFirstAdmin } from '../staff/index.ts';
import { takeDailyBackup } from './daily.ts';
import { backUp, restore } from './index.ts';

test('one backup is taken a day, and only the oldest daily ones are removed', async () => {
  const data = scratchFolder();
  const folder = join(data, 'backups');
  mkdirSync(folder);
  for (const name of [
    'daily-2030-01-01.backup',
    'daily-2030-01-02.backup',
    'daily-2030-01-02.backup.7.unfinished',
    'mine.backup',
  ]) {
    writeFileSync(join(folder, name), 'old');
  }
  const server = await startServer({
    target: { kind: 'sqlite', file: sqliteFileIn(data) },
    env: { BACKUPS_KEPT: '2' },
  });
  onTestFinished(server.close);

  for (const time of ['2030-01-03T06:00Z', '2030-01-03T18:00Z']) {
    server.clock.set(time);
    await takeDailyBackup(server.context);
    expect(readdirSync(folder)).toEqual(['daily-2030-01-02.backup', 'daily-2030-01-03.backup', 'mine.backup']);
  }
  const copy = await freshDatabase(sqliteFileIn(scratchFolder()));
  expect(await restore(copy, join(folder, 'daily-2030-01-03.backup'))).toMatch(/^2030-01-03T06/);
  expect((await contentsAt(copy)).users).toHaveLength(1);
});

test('a backup of an earlier release is restored and then migrated', async () => {
  const [first, ...later] = Object.keys(migrations);
  const old = openDatabase(await freshDatabase());
  await migrate(old, first);
  await createFirstAdmin(old, 'admin-password');
  const file = join(scratchFolder(), 'copy');
  await backUp(old, file, new Date());
  expect(await versionOf(old)).toBe(first);
  await old.destroy();

  const target = await freshDatabase(sqliteFileIn(scratchFolder()));
  await restore(target, file);
  const db = openDatabase(target);
  expect(await versionOf(db)).toBe(later.at(-1));
  expect(await db.selectFrom('users').select('login').execute()).toEqual([{ login: 'admin' }]);
  await db.destroy();
});
