import { XLSX_TYPE } from '@crm/core/contract';
import { reportsApi, reviewApi } from '@crm/core/reports';
import type { Feature } from '../../platform/context.ts';
import { sendDownload } from '../../platform/files.ts';
import { runJob } from '../../platform/jobs.ts';
import { route } from '../../platform/route.ts';
import { readBranch } from '../branches/index.ts';
import { visibleShift } from '../shifts/index.ts';
import type exportJob from './export.job.ts';
import { inbox, listReports } from './lists.ts';
import { failedIn, recordsIn } from './records.ts';
import { reportOf } from './report.ts';
import { approveUnflagged, decide, saveCount, submitShift } from './review.ts';
import { todayByBranch } from './today.ts';

export const reports: Feature = {
  routes: [
    route(reportsApi.read, async (call) => reportOf(call.db, call.user, await visibleShift(call, call.params.id))),

    route(reportsApi.records, async (call) => {
      const { id } = await visibleShift(call, call.params.id);
      return { ...(await recordsIn(call.db, [id])), failed: await failedIn(call.db, [id]) };
    }),

    route(reportsApi.count, (call) => saveCount(call, call.params.id, call.body)),
    route(reportsApi.submit, (call) => submitShift(call, call.params.id, call.body)),
    route(reportsApi.approve, (call) => decide(call, call.params.id, { ...call.body, status: 'approved' })),
    route(reportsApi.reject, (call) => decide(call, call.params.id, { ...call.body, status: 'rejected' })),

    route(reviewApi.list, (call) => listReports(call, call.query)),
    route(reviewApi.inbox, (call) => inbox(call, call.query)),
    route(reviewApi.approveUnflagged, (call) => approveUnflagged(call, call.body.reports)),
    route(reviewApi.today, (call) => todayByBranch(call, call.query)),

    route(reviewApi.workbook, async ({ db, target, query, reply }) => {
      if (query.branchId) await readBranch(db, query.branchId);
      const bytes = await runJob<typeof exportJob>('reports/export', { target, query });
      return sendDownload(reply, { bytes, name: `shifts-${query.from}-${query.to}.xlsx`, type: XLSX_TYPE });
    }),
  ],
};
