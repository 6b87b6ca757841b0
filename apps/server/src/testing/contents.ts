import { sql } from 'kysely';
import { openDatabase, type Database, type DatabaseTarget } from '../platform/database.ts';

/** Every row of every table, in an order that does not depend on the database. */
export async function contentsOf(db: Database, withoutColumns: string[] = []) {
  const contents: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    contents[name] = rows
      .map((row) => JSON.stringify(row, (key, value) => (withoutColumns.includes(key) ? undefined : value)))
      .sort();
  }
  return contents;
}

export async function contentsAt(target: DatabaseTarget, withoutColumns?: string[]) {
  const db = openDatabase(target);
  return contentsOf(db, withoutColumns).finally(() => db.destroy());
}
