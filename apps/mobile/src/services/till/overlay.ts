import { emptyMaps, putRecord, recordsOf, type Item } from './item';

/** The drafts of the queue, indexed so that a screen's question costs the same however long the queue is. */
export class Overlay {
  readonly records = emptyMaps();
  readonly stock = new Map<string, number>();
  readonly shiftSteps: Item[] = [];
  readonly failed: Item[] = [];
  readonly pending = new Map<string, 'waiting' | 'failed'>();
  waiting = 0;
  debtChanges = 0;

  add(item: Item, isTaken: boolean): void {
    const { draft, failure } = item;
    const records = recordsOf(draft.records);

    if (!isTaken) {
      for (const { id } of [item, draft.shift ?? item, ...records.map(([, record]) => record)]) {
        if (this.pending.get(id) !== 'failed') this.pending.set(id, failure ? 'failed' : 'waiting');
      }
    }
    if (failure) {
      this.failed.push(item);
      return;
    }

    if (!isTaken) this.waiting += 1;
    if (draft.shift) this.shiftSteps.push(item);
    if (draft.records?.debts?.length || draft.records?.debtPayments?.length) this.debtChanges += 1;
    for (const [kind, record] of records) putRecord(this.records, kind, record);
    for (const [productId, change] of draft.stock ?? []) {
      this.stock.set(productId, (this.stock.get(productId) ?? 0) + change);
    }
  }
}
