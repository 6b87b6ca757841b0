import { dayIn } from '@crm/core/time';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import { readSettings } from '../../platform/config.ts';
import type { Context, Feature } from '../../platform/context.ts';
import { runJob } from '../../platform/jobs.ts';
import type { dailyJob } from './daily.job.ts';
import { UNFINISHED } from './file.ts';

const settings = z.object({
  BACKUPS_KEPT: z.coerce
    .number()
    .int()
    .min(0)
    .max(3650)
    .default(7)
    .describe('Daily backups of SQLite to keep; 0 takes none'),
  BACKUP_DIR: z.string().optional().describe('Folder of the daily backups, if not DATA_DIR/backups'),
});

const HOUR_MS = 3_600_000;
/** Soon after a start, because a shop's computer may be off at any fixed hour. */
const FIRST_WAIT_MS = 60_000;
const DAILY_FILE = /^daily-\d{4}-\d\d-\d\d\.backup/;

/** Takes today's backup unless it is there. Older ones are removed only after a new one has succeeded. */
export async function takeDailyBackup({ target, env, now, log }: Context, signal?: AbortSignal): Promise<void> {
  const { BACKUPS_KEPT, BACKUP_DIR } = readSettings(settings, env);
  if (target.kind !== 'sqlite' || target.file === ':memory:' || BACKUPS_KEPT === 0) return;
  const folder = BACKUP_DIR ?? join(dirname(target.file), 'backups');
  const today = `daily-${dayIn(now(), 'UTC')}.backup`;
  const file = join(folder, today);
  if (existsSync(file)) return;

  await mkdir(folder, { recursive: true, mode: 0o700 });
  const earlier = (await readdir(folder)).filter((name) => DAILY_FILE.test(name)).sort();
  const remove = (names: string[]) => Promise.all(names.map((name) => rm(join(folder, name))));
  await remove(earlier.filter((name) => name.endsWith(UNFINISHED)));
  const rows = await runJob<typeof dailyJob>(
    'backups/daily',
    { target, file, now: now() },
    { timeout: HOUR_MS, signal },
  );
  await remove(
    earlier
      .filter((name) => name.endsWith('.backup'))
      .reverse()
      .slice(BACKUPS_KEPT - 1),
  );
  log.info({ file, rows }, 'backup taken');
}

async function keepBackingUp(context: Context, signal: AbortSignal): Promise<void> {
  for (let wait = FIRST_WAIT_MS; !signal.aborted; wait = HOUR_MS) {
    try {
      await setTimeout(wait, undefined, { signal });
      await takeDailyBackup(context, signal);
    } catch (error) {
      if (!signal.aborted) context.log.error({ fault: String(error) }, 'backup failed');
    }
  }
}

export const backups: Feature = {
  routes: [],
  settings,
  start(context) {
    const stopping = new AbortController();
    const work = keepBackingUp(context, stopping.signal);
    return () => {
      stopping.abort();
      return work;
    };
  },
};
