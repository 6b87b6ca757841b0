import type { ExportQuery } from '@crm/core/reports';
import { openDatabase, type DatabaseTarget } from '../../platform/database.ts';
import { defineJob } from '../../platform/jobs.ts';
import { writeWorkbook } from '../../platform/workbook.ts';
import { periodSheets } from './sheets.ts';

export default defineJob(async ({ target, query }: { target: DatabaseTarget; query: ExportQuery }) => {
  const db = openDatabase(target);
  try {
    return writeWorkbook(await periodSheets(db, query));
  } finally {
    await db.destroy();
  }
});
