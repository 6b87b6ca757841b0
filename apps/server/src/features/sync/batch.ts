import { id } from '@crm/core/contract';
import { isRefusal, syncErrors, type syncApi, type SyncItem, type SyncResult } from '@crm/core/sync';
import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';
import { toFailure } from '../../platform/failure.ts';
import type { Call, Route } from '../../platform/route.ts';
import { clearFailures, keepFailure } from './failures.ts';

type BatchCall = Call<typeof syncApi.push>;

const withId = z.object({ id });

export function batchRunner(routes: Route[]): (call: BatchCall) => Promise<SyncResult[]> {
  const queueable = routes
    .filter(({ endpoint }) => endpoint.queueable)
    .map((route) => ({
      route,
      pattern: new RegExp(`^(?:/api)?${route.endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
    }));

  function runItem(call: BatchCall, { path, body }: SyncItem): Promise<unknown> {
    for (const { route, pattern } of queueable) {
      const match = pattern.exec(path);
      if (match) return route.run({ ...call, params: match.groups, query: {}, body });
    }
    throw syncErrors.not_queueable({ path });
  }

  return async (call) => {
    const results: SyncResult[] = [];
    const unsaved = new Set<string | null>();
    let hasFaulted = false;

    for (const item of call.body.items) {
      const itemId = withId.safeParse(item.body).data?.id ?? null;
      try {
        // Going on after a fault could submit a shift without a sale that the phone will send again.
        if (hasFaulted) throw syncErrors.not_tried();
        if (item.needs?.some((needed) => unsaved.has(needed))) throw syncErrors.held_back();
        results.push({ id: itemId, status: 200, body: await runItem(call, item) });
      } catch (error) {
        const failure = toFailure(error, call.log);
        hasFaulted ||= failure.status >= 500;
        unsaved.add(itemId);
        if (itemId && isRefusal(failure.status)) await keepFailure(call, itemId, item, failure);
        results.push({ id: itemId, ...failure });
      }
      // SQLite answers without leaving the event loop, so other tills would wait for the whole batch.
      await setImmediate();
    }

    await clearFailures(
      call,
      results.flatMap((result) => (result.status === 200 && result.id ? result.id : [])),
    );
    return results;
  };
}
