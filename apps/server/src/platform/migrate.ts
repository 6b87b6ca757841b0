import { Migrator, sql, type Migration } from 'kysely';
import { SetupError } from './config.ts';
import { openDatabase, type Database } from './database.ts';
import * as till from './migrations/0001-till.ts';
import * as work from './migrations/0002-work.ts';
import * as chat from './migrations/0003-chat.ts';
import * as fleet from './migrations/0004-fleet.ts';
import * as cameras from './migrations/0005-cameras.ts';

/** A released migration never changes; add another. */
export const migrations: Record<string, Migration> = {
  '0001-till': till,
  '0002-work': work,
  '0003-chat': chat,
  '0004-fleet': fleet,
  '0005-cameras': cameras,
};

export function checkKnown(version: string, what: string): void {
  if (Object.hasOwn(migrations, version)) return;
  throw new SetupError(`${what} was written by a newer release. Upgrade retail-crm; nothing was changed.`);
}

/** The name of the last migration that ran, if any has. */
export async function versionOf(db: Database): Promise<string | undefined> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return undefined;
  const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
  for (const { name } of rows) checkKnown(name, 'This database');
  return rows.at(-1)?.name;
}

/** Runs under a database lock, so several processes may start together. */
export async function migrate(db: Database, upTo?: string): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (!error) return;
  // Names the cause when it is a migration that this release does not know.
  await versionOf(db);
  throw error instanceof Error ? error : new Error('The migration failed.', { cause: error });
}

/** A version's tables in the order of their creation, in which each comes after those that it refers to. */
export async function tablesAt(version: string): Promise<string[]> {
  const model = openDatabase({ kind: 'sqlite', file: ':memory:' });
  await migrate(model, version);
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_master where type = 'table' and name not like 'kysely%' order by rowid
  `.execute(model);
  await model.destroy();
  return rows.map(({ name }) => name);
}
