import { reportsApi } from '@crm/core/reports';
import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/route.ts';
import { visibleShift } from '../shifts/index.ts';
import { failedIn, recordsIn } from './records.ts';
import { reportOf } from './report.ts';
import { decide, saveCount, submitShift } from './review.ts';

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
  ],
};
