import { existsSync } from 'node:fs';
import { prepareDemo } from '../demo/index.ts';
import { randomPassword } from '../features/auth/index.ts';
import { backUp, restore } from '../features/backups/index.ts';
import { runRecorder } from '../features/cameras/index.ts';
import { updateUser } from '../features/staff/index.ts';
import { readSettings, serverSettings, SetupError, type Environment } from '../platform/config.ts';
import { connect, targetOf, type Database } from '../platform/database.ts';
import { versionOf } from '../platform/migrate.ts';
import { start } from './start.ts';

export interface Command {
  summary: string;
  /** The name of its one argument, if it takes one. */
  operand?: string;
  run: (env: Environment, operand: string) => Promise<void>;
}

const targetIn = (env: Environment) => targetOf(readSettings(serverSettings, env));

/** Never creates or migrates one: a server of an older release may be using it. */
async function withExistingDatabase(env: Environment, work: (db: Database) => Promise<void>): Promise<void> {
  const target = targetIn(env);
  const missing = new SetupError('There is no Retail CRM database here. Check DATA_DIR or DATABASE_URL.');
  if (target.kind === 'sqlite' && !existsSync(target.file)) throw missing;
  const db = await connect(target);
  try {
    if (!(await versionOf(db))) throw missing;
    await work(db);
  } finally {
    await db.destroy();
  }
}

async function resetPassword(db: Database, login: string): Promise<void> {
  const user = await db.selectFrom('users').select('id').where('login', '=', login.toLowerCase()).executeTakeFirst();
  if (!user) throw new SetupError(`Nobody has the login "${login}".`);
  const password = randomPassword();
  const { active } = await updateUser(db, user.id, { password });
  console.log(`Sign in as "${login}" with the password ${password} (shown only now).`);
  if (!active) console.log('This login is deactivated. An administrator must activate it first.');
}

export const commands: Record<string, Command> = {
  start: { summary: 'Serve the app and its API (the default)', run: (env) => start(env) },
  demo: {
    summary: 'Serve a made-up chain, kept in ./data-demo',
    async run(env) {
      const demo = await prepareDemo(env);
      await start(demo.env, demo).finally(demo.stop);
    },
  },
  recorder: { summary: "Run MediaMTX at RECORDER_URL to record the shops' cameras", run: runRecorder },
  backup: {
    summary: 'Copy the whole database to a file; selling can go on',
    operand: 'FILE',
    run: (env, file) =>
      withExistingDatabase(env, async (db) =>
        console.log(`Saved ${await backUp(db, file, new Date())} rows to ${file}.`),
      ),
  },
  restore: {
    summary: 'Fill an empty SQLite or PostgreSQL database from a backup',
    operand: 'FILE',
    run: async (env, file) => console.log(`Restored the backup of ${await restore(targetIn(env), file)}.`),
  },
  'reset-password': {
    summary: 'Print a new password for a login and end its sessions',
    operand: 'LOGIN',
    run: (env, login) => withExistingDatabase(env, (db) => resetPassword(db, login)),
  },
};
