import { sql, type Kysely } from 'kysely';

/** Runs a script of SQL that SQLite and PostgreSQL both understand, a statement at a time. */
export const upWith = (script: string) => async (db: Kysely<unknown>) => {
  for (const statement of script.split(';')) if (statement.trim()) await sql.raw(statement).execute(db);
};
