import { SetupError } from '../../platform/config.ts';
import { connect, type Database, type DatabaseTarget, type Trx } from '../../platform/database.ts';
import { checkKnown, migrate, tablesAt, versionOf } from '../../platform/migrate.ts';
import { newEpoch } from '../branches/index.ts';
import { untyped } from './backup.ts';
import { readEntries, verify, type Cell } from './file.ts';

const BATCH = { rows: 200, bytes: 8 * 2 ** 20 };

const notEmpty = () =>
  new SetupError(
    'This database is in use: it is not empty. Point DATA_DIR or DATABASE_URL at a new one. Nothing was changed.',
  );

async function checkEmpty(db: Database, version: string): Promise<void> {
  for (const table of await tablesAt(version)) {
    if (await untyped(db).selectFrom(table).selectAll().limit(1).executeTakeFirst()) throw notEmpty();
  }
}

async function load(trx: Trx, file: string): Promise<void> {
  let into = { table: '', columns: [] as string[] };
  let batch: Record<string, Cell>[] = [];
  let bytes = 0;

  for await (const entry of readEntries(file)) {
    if (batch.length && (!Array.isArray(entry) || batch.length >= BATCH.rows || bytes >= BATCH.bytes)) {
      await untyped(trx).insertInto(into.table).values(batch).execute();
      [batch, bytes] = [[], 0];
    }
    if ('table' in entry) into = entry;
    if (!Array.isArray(entry)) continue;
    batch.push(Object.fromEntries(into.columns.map((column, index) => [column, entry[index] ?? null])));
    for (const cell of entry) if (cell && typeof cell !== 'number') bytes += cell.length;
  }
}

/** Fills an empty database of either kind, all or nothing, and brings it up to this release. Returns the backup's time. */
export async function restore(target: DatabaseTarget, file: string): Promise<string> {
  const { version, createdAt } = await verify(file);
  checkKnown(version, file);

  const db = await connect(target);
  try {
    // A restore that was cut off leaves empty tables, and may be run again.
    const present = await versionOf(db);
    if (present && present !== version) throw notEmpty();
    await migrate(db, version);
    await db.transaction().execute(async (trx) => {
      await checkEmpty(trx, version);
      await load(trx, file);
      // Phones hold cursors into changes that this database may never have seen.
      await trx.updateTable('branches').set({ epoch: newEpoch() }).execute();
    });
    await migrate(db);
    return createdAt;
  } finally {
    await db.destroy();
  }
}
