import type { SyncItem } from '@crm/core/sync';
import type { Item } from './item';
import type { Outbox } from './outbox';

/** Far under the server's limit, and for most text under the megabyte that proxies allow by default. */
const BATCH_CHARACTERS = 500_000;

/** Walks the queue in order, saying of each unsent item whether something that failed holds it back. */
export function* unsentIn(outbox: Outbox): Generator<{ item: Item; isHeld: boolean }> {
  const free = new Set<string>();
  const incompleteShifts = new Set<string | undefined>();

  for (const item of outbox.items()) {
    if (outbox.isTaken(item.id)) continue;
    const isHeld =
      item.needs.some((id) => outbox.isUnsent(id) && !free.has(id)) ||
      (item.action === 'submission' && incompleteShifts.has(item.shiftId));
    // A refusal that the server has noted stands on the report, so it need not delay the submission.
    if (item.failure ? item.failure.unseen : isHeld) incompleteShifts.add(item.shiftId);
    if (!isHeld && !item.failure) free.add(item.id);
    yield { item, isHeld };
  }
}

export function nextBatch(outbox: Outbox, maxItems: number): Item[] {
  const batch: Item[] = [];
  let size = 0;
  for (const { item, isHeld } of unsentIn(outbox)) {
    if (isHeld || item.failure) continue;
    size += JSON.stringify(toSyncItem(item)).length;
    // The answers to a shift's records decide whether its submission may follow.
    const awaitsAnswers = item.action === 'submission' && batch.some(({ shiftId }) => shiftId === item.shiftId);
    if (awaitsAnswers || batch.length === maxItems || (batch.length > 0 && size > BATCH_CHARACTERS)) break;
    batch.push(item);
  }
  return batch;
}

export const toSyncItem = ({ path, body, amount, needs }: Item): SyncItem => ({ path, body, amount, needs });
