import { found } from '@crm/core/contract';
import type { Kysely } from 'kysely';
import { inSnapshot, type Database } from '../../platform/database.ts';
import { tablesAt, versionOf } from '../../platform/migrate.ts';
import { FORMAT, writeEntries, type Cell, type Entry } from './file.ts';

/** Backups know tables only by what the schema says, so a feature's new table needs no code here. */
export const untyped = (db: Database) => db as unknown as Kysely<Record<string, Record<string, Cell>>>;

/** Small, because a row may hold a photo. */
const ROWS_PER_READ = 50;

/** Copies the database as it stands at one moment, without migrating it. Returns the number of rows. */
export function backUp(db: Database, file: string, now: Date): Promise<number> {
  return inSnapshot(db, async (trx) => {
    const version = found(await versionOf(trx));
    let rows = 0;

    async function* entries(): AsyncGenerator<Entry> {
      yield { format: FORMAT, version, createdAt: now.toISOString() };
      for (const table of await tablesAt(version)) {
        const rowsBefore = rows;
        for await (const row of untyped(trx).selectFrom(table).selectAll().stream(ROWS_PER_READ)) {
          if (rows++ === rowsBefore) yield { table, columns: Object.keys(row) };
          yield Object.values(row);
        }
      }
      yield { rows };
    }

    await writeEntries(file, entries());
    return rows;
  });
}
