import type { Logger } from 'pino';
import type { z } from 'zod';
import type { Environment } from './config.ts';
import type { Database, DatabaseTarget } from './database.ts';
import type { Route } from './route.ts';

export interface Context {
  db: Database;
  /** Where `db` is, for a job that needs a connection of its own. */
  target: DatabaseTarget;
  env: Environment;
  now: () => Date;
  log: Logger;
}

export interface Feature {
  routes: Route[];
  /** Checked at start-up and listed by --help. */
  settings?: z.ZodObject;
  /** Starts background work and returns what stops it. */
  start?: (context: Context) => () => Promise<void>;
}
