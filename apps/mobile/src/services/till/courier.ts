import { Refusal } from '@crm/core/contract';
import { isRefusal, MAX_BATCH_ITEMS, syncApi, syncErrors, type SyncResult } from '@crm/core/sync';
import { nextBatch, toSyncItem } from './batch';
import type { Books } from './books';
import type { Failure, Item } from './item';
import { serial } from './serial';

const BATCHES_A_ROUND = 5;
const SMALLEST_BATCH = 10;
const BRANCHES_FRESH_MS = 60_000;

const isFinal = (error: unknown): error is Refusal => error instanceof Refusal && isRefusal(error.status);

/** Carries the queue to the server and the server's changes back. It keeps no timers. */
export class Courier {
  /** How many items this drain has delivered, for a progress bar. */
  sent = 0;
  isBusy = false;
  /** Why the last attempt stopped short. */
  problem?: unknown;

  private readonly inTurn = serial();
  private batchItems = MAX_BATCH_ITEMS;
  private branchesPulledAt = -Infinity;

  constructor(private readonly books: Books) {}

  /** Goes on until nothing more can be sent or fetched, and says whether it got that far. */
  sync({ withBranches = false } = {}): Promise<boolean> {
    return this.inTurn(async () => {
      if (withBranches) this.branchesPulledAt = -Infinity;
      this.isBusy = true;
      try {
        await this.books.loaded;
        this.books.announce();
        while (await this.round());
        await this.books.remember({ syncedAt: this.books.world.now().toISOString() });
        this.problem = undefined;
        this.sent = 0;
      } catch (error) {
        this.problem = error;
      }
      this.isBusy = false;
      this.books.announce();
      return this.problem === undefined;
    });
  }

  /** An item leaves the disk only once the phone holds the server's copy, so it never drops off a screen. */
  private async round(): Promise<boolean> {
    const { books } = this;
    const { outbox } = books;
    let isStalled = false;
    for (let count = 0; count < BATCHES_A_ROUND && !isStalled; count++) {
      const batch = await books.inTurn(() => Promise.resolve(nextBatch(outbox, this.batchItems)));
      if (batch.length === 0) break;
      isStalled = !(await this.push(batch));
    }

    const taken = [...outbox.items()].filter(({ id }) => outbox.isTaken(id));
    const hasMore = await this.pull(taken);
    await books.inTurn(() => outbox.remove(taken));
    await this.reopenShifts();
    const hasMoved = await this.followOpenShift();
    books.announce();

    if (isStalled) throw syncErrors.not_tried();
    return hasMore || hasMoved || nextBatch(outbox, 1).length > 0;
  }

  /** Says whether every item got an answer that settles it, for now. */
  private async push(batch: Item[]): Promise<boolean> {
    const { books } = this;
    const taken: Item[] = [];
    const failed: Item[] = [];
    let held = 0;
    const answers = new Map((await this.send(batch)).map((result) => [result.id, result]));

    for (const item of batch) {
      const { status = 0, body } = answers.get(item.body.id) ?? {};
      if (status === 200) taken.push(item);
      else if (isRefusal(status)) failed.push({ ...item, failure: { ...(body as Failure), status } });
      else if (status === 424) held += 1;
    }
    await books.inTurn(() => {
      // A repair may have rewritten an item meanwhile. The new one is then sent, and answered, in its turn.
      const isUnchanged = (item: Item) => books.outbox.get(item.id)?.body === item.body;
      books.outbox.markTaken(taken.filter(isUnchanged));
      return books.outbox.rewrite(failed.filter(isUnchanged));
    });
    this.sent += taken.length;
    books.announce();
    return taken.length + failed.length + held === batch.length && held < batch.length;
  }

  private async send(batch: Item[]): Promise<SyncResult[]> {
    try {
      const { results } = await this.books.world.api(syncApi.push, { body: { items: batch.map(toSyncItem) } });
      this.batchItems = MAX_BATCH_ITEMS;
      return results;
    } catch (error) {
      // A link too slow for a full batch may still carry a small one.
      this.batchItems = Math.max(SMALLEST_BATCH, Math.floor(this.batchItems / 2));
      if (!isFinal(error)) throw error;
      const { status, code, message, params } = error;
      const ids = new Set(batch.map(({ id }) => id));
      return batch.map(({ body, needs }) => ({
        id: body.id,
        status: needs.some((id) => ids.has(id)) ? 424 : status,
        body: { code, message, params, unseen: true },
      }));
    }
  }

  private async pull(taken: Item[]): Promise<boolean> {
    const { books } = this;
    const { api, now, onServerTime, onUser } = books.world;
    if (Math.abs(now().getTime() - this.branchesPulledAt) > BRANCHES_FRESH_MS || !books.place.branchId) {
      await books.pullBranches();
      this.branchesPulledAt = now().getTime();
    }

    const visible = new Set(books.place.branches?.map(({ id }) => id));
    const wanted = new Set([books.place.branchId ?? '', ...taken.map(({ branchId }) => branchId)]);
    const ledgers = [...wanted].filter((id) => visible.has(id)).map((id) => books.ledgerOf(id));
    // Waiting for all, even after one fails, keeps two pulls of one feed from overlapping.
    const [catalog, ...pulls] = await Promise.allSettled([
      books.catalog?.pull(api),
      ...ledgers.map((ledger) => ledger.pull(api, onServerTime)),
    ]);
    for (const outcome of [catalog, ...pulls]) {
      if (outcome.status === 'fulfilled') continue;
      // The user may have been taken off the branch.
      if (isFinal(outcome.reason)) this.branchesPulledAt = -Infinity;
      throw outcome.reason;
    }
    if (books.ledger?.setup && ledgers.includes(books.ledger)) onUser(books.ledger.setup.user);
    return catalog.status === 'fulfilled' && !!catalog.value;
  }

  private openOnServer() {
    return this.books.ledger?.setup?.shifts.find(({ status }) => status === 'open');
  }

  /** An opening that another open shift stood in the way of goes again once that one is submitted. */
  private reopenShifts(): Promise<void> {
    const { outbox, ledger, inTurn } = this.books;
    return inTurn(async () => {
      const blocked = outbox.overlay.failed.find(({ failure }) => failure?.code === 'shift_already_open');
      if (blocked && ledger?.setup && !this.openOnServer()) await outbox.rewrite([{ ...blocked, failure: undefined }]);
    });
  }

  private async followOpenShift(): Promise<boolean> {
    const { books } = this;
    const open = this.openOnServer();
    if (!open || open.id === books.place.followed) return false;
    await books.remember({ followed: open.id });
    const isElsewhere = open.branchId !== books.place.branchId;
    if (!isElsewhere || !books.place.branches?.some(({ id }) => id === open.branchId)) return false;
    await books.enterBranch(open.branchId);
    return true;
  }
}
