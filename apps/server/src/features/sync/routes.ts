import { syncApi } from '@crm/core/sync';
import type { Feature } from '../../platform/context.ts';
import { route, type Route } from '../../platform/route.ts';
import { batchRunner } from './batch.ts';
import { settleFailure } from './failures.ts';
import { pullChanges } from './pull.ts';

/** Takes the other features' routes, because a batch runs the queueable ones among them. */
export function syncFeature(routes: Route[]): Feature {
  const settle = route(syncApi.settle, async (call) => {
    await settleFailure(call, call.params.id, call.body.reason);
    return { ok: true as const };
  });
  const runBatch = batchRunner([...routes, settle]);

  return {
    routes: [
      settle,
      route(syncApi.push, async (call) => ({ results: await runBatch(call) })),
      route(syncApi.pull, (call) => pullChanges(call, call.query.branchId, call.query.cursor)),
    ],
  };
}
