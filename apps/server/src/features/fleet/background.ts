import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../platform/context.ts';
import { deliverNext } from './delivery.ts';
import { parkOf } from './park.ts';
import type { PostingOwners } from './postings.ts';
import { refreshDrivers } from './refresh.ts';

const LEAST_IDLE_MS = 50;

/** Every server process runs both loops; the database decides which of them does a piece of work. */
export function startBackground(context: Context, owners: PostingOwners): () => Promise<void> {
  const stop = new AbortController();
  const { signal } = stop;
  const park = parkOf(context, signal);
  if (!park) return () => Promise.resolve();
  const idleMs = Math.max(LEAST_IDLE_MS, park.pauseMs / 2);

  async function repeat(work: () => Promise<boolean | void>): Promise<void> {
    while (!signal.aborted) {
      const hasMore = await work().catch((error: unknown) => context.log.error({ err: error }, 'fleet work failed'));
      await sleep(hasMore ? 0 : idleMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const loops = [repeat(() => refreshDrivers(context, park)), repeat(() => deliverNext(context, park, owners))];
  return async () => {
    stop.abort();
    await Promise.all(loops);
  };
}
