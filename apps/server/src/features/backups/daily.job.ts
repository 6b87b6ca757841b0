import { openDatabase, type DatabaseTarget } from '../../platform/database.ts';
import { defineJob } from '../../platform/jobs.ts';
import { backUp } from './backup.ts';

export const dailyJob = defineJob(
  async ({ target, file, now }: { target: DatabaseTarget; file: string; now: Date }) => {
    const db = openDatabase(target);
    return backUp(db, file, now).finally(() => db.destroy());
  },
);
