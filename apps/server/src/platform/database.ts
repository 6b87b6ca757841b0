import { Kysely, PostgresDialect, sql, type Transaction } from 'kysely';
import { join } from 'node:path';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { SetupError, type ServerSettings } from './config.ts';
import { sqliteDialect } from './sqlite.ts';

/**
 * Each feature adds its tables to this interface. Columns use only what both databases agree on:
 * text for ids, times and JSON, 0 or 1 for switches, and bigint minor units for money.
 */
export interface Tables {
  counters: { name: string; value: number };
}

export type Database = Kysely<Tables>;
/** On SQLite a query on the outer `db` would wait for its own transaction forever, so pass this down. */
export type Trx = Transaction<Tables>;
export type Bit = 0 | 1;
export const bit = (on: boolean): Bit => (on ? 1 : 0);

export type DatabaseTarget = { kind: 'sqlite'; file: string } | { kind: 'postgres'; url: string };

export const sqliteFileIn = (folder: string): string => join(folder, 'retail-crm.db');

export function targetOf({ DATABASE_URL, DATA_DIR }: ServerSettings): DatabaseTarget {
  return DATABASE_URL ? { kind: 'postgres', url: DATABASE_URL } : { kind: 'sqlite', file: sqliteFileIn(DATA_DIR) };
}

function safeInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) throw new RangeError(`${text} does not fit a whole number`);
  return value;
}

function postgresDialect(url: string): PostgresDialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, safeInteger);
  types.setTypeParser(pg.types.builtins.NUMERIC, safeInteger);
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 30_000 });
  // A lost connection fails the query that uses it. Unheard, the same event would also end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool, cursor: Cursor });
}

export function openDatabase(target: DatabaseTarget): Database {
  return new Kysely<Tables>({
    dialect: target.kind === 'sqlite' ? sqliteDialect(target.file) : postgresDialect(target.url),
  });
}

/** Opens the database and tries it, so that the operator learns what is wrong and where. */
export async function connect(target: DatabaseTarget): Promise<Database> {
  try {
    const db = openDatabase(target);
    await sql`select 1`.execute(db);
    return db;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    // Never the whole URL, which holds the password.
    const place =
      target.kind === 'sqlite'
        ? `${target.file} (DATA_DIR)`
        : `PostgreSQL at ${new URL(target.url).host} (DATABASE_URL)`;
    throw new SetupError(`Cannot open ${place}: ${message || code}`);
  }
}

/** Runs `read` on the data as it stands at one moment, while others go on writing. */
export const inSnapshot = <T>(db: Database, read: (trx: Trx) => Promise<T>): Promise<T> =>
  db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);

/** Counts up. Within a transaction it is also a lock on that name, held until the commit. */
export async function nextValue(db: Database, name: string): Promise<number> {
  const { value } = await db
    .insertInto('counters')
    .values({ name, value: 1 })
    .onConflict((conflict) => conflict.column('name').doUpdateSet((eb) => ({ value: eb('counters.value', '+', 1) })))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

/** A JSON column, typed by what the caller stored there. */
export const fromJson = <T>(text: string): T => JSON.parse(text) as T;
export const fromJsonOrNull = <T>(text: string | null): T | null => (text === null ? null : fromJson<T>(text));
