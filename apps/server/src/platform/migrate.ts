import { Migrator, type Migration } from 'kysely';
import { SetupError } from './config.ts';
import type { Database } from './database.ts';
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

/** Runs under a database lock, so several processes may start together. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const failure = error instanceof Error ? error : new Error('The migration failed.', { cause: error });
  if (!failure.message.startsWith('corrupted migrations')) throw failure;
  throw new SetupError('This database was written by a newer release. Upgrade retail-crm; nothing was changed.');
}
