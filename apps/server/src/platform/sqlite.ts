import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

class WriteFirstDriver extends SqliteDriver {
  // A plain BEGIN fails at once if another process wrote in between; this one waits its turn.
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }

  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    // After a full disk SQLite has rolled back by itself, and this error would hide that one.
    await super.rollbackTransaction(connection).catch(() => undefined);
  }
}

class TransactionalSchemaAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function openSqlite(file: string): Sqlite.Database {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // A reopened WAL database falls back to NORMAL, which can lose a commit when the power fails.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // A sale touches some 30 pages, many of them the last sale's. A longer log copies each to the database less often.
  sqlite.pragma('wal_autocheckpoint = 4000');
  return sqlite;
}

export function sqliteDialect(file: string): Dialect {
  const sqlite = openSqlite(file);
  // Kysely prepares every query afresh, which costs a third of a sale's time.
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    maxSize: 500_000,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => sqlite.prepare(sql),
  });
  const config = { database: { prepare: (sql: string) => statements.memo(sql), close: () => sqlite.close() } };

  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriteFirstDriver(config),
    createAdapter: () => new TransactionalSchemaAdapter(),
  });
}
