import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../platform/context.ts';
import { cutMissingFrames, dropOldRecognitions } from './recognitions.ts';
import { syncRecorders } from './recorders.ts';
import { endTalks } from './talk.ts';
import { dropExpiredTickets } from './tickets.ts';

type Chore = (context: Context, signal: AbortSignal) => Promise<void>;

const CHORES: [Chore, everyMs: number][] = [
  [syncRecorders, 5000],
  [cutMissingFrames, 2000],
  [dropOldRecognitions, 600_000],
  [dropExpiredTickets, 600_000],
];

export function startUpkeep(context: Context): () => Promise<void> {
  const stop = new AbortController();
  const { signal } = stop;
  const loops = CHORES.map(async ([chore, everyMs]) => {
    while (!signal.aborted) {
      await chore(context, signal).catch((error: unknown) =>
        context.log.error({ chore: chore.name, fault: String(error) }, 'camera upkeep failed'),
      );
      await sleep(everyMs, undefined, { signal }).catch(() => undefined);
    }
  });
  return async () => {
    stop.abort();
    await Promise.all([...loops, endTalks(context)]);
  };
}
