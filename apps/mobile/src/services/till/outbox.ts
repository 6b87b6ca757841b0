import type { Storage } from '../storage';
import { ITEM_FORMAT, type Item, type NewItem } from './item';
import { Overlay } from './overlay';

const PREFIX = 'outbox:';

/** How many items on the phone belong to none of these users. */
export const countQueuedByOthers = (keys: readonly string[], userIds: string[]): number =>
  keys.filter((key) => key.startsWith(PREFIX) && !userIds.some((id) => key.startsWith(PREFIX + id))).length;

function readItem(text: string): Item | undefined {
  try {
    const item = JSON.parse(text) as Item;
    return item.format === ITEM_FORMAT ? item : undefined;
  } catch {
    return undefined;
  }
}

/** One user's unsent items, in order, each under a key of its own. Memory changes only after the disk has. */
export class Outbox {
  overlay = new Overlay();
  /** Stored items that this version cannot read. They are left as they are. */
  unreadable = 0;
  revision = 0;

  private readonly byId = new Map<string, Item>();
  /** What the server has taken since the app started. It stays queued until the phone holds the server's copy. */
  private readonly taken = new Set<string>();
  private readonly prefix: string;
  private lastOrder = 0;

  constructor(
    private readonly disk: Storage,
    private readonly userId: string,
  ) {
    this.prefix = `${PREFIX}${userId}:`;
  }

  async load(): Promise<void> {
    const stored = await this.disk.entries(this.prefix);
    const items = stored.flatMap(([, text]) => readItem(text) ?? []).sort((a, b) => a.order - b.order);
    for (const item of items) this.byId.set(item.id, item);
    this.unreadable = stored.length - items.length;
    this.lastOrder = items.at(-1)?.order ?? 0;
    this.reindex();
  }

  get = (id: string): Item | undefined => this.byId.get(id);
  items = (): Iterable<Item> => this.byId.values();
  isTaken = (id: string): boolean => this.taken.has(id);
  isUnsent = (id: string): boolean => this.byId.has(id) && !this.taken.has(id);
  knows = (id: string): boolean => this.byId.has(id) || this.taken.has(id);

  /** Puts an item at the end of the queue, in place of any with its id. */
  async add(fields: NewItem): Promise<void> {
    const item: Item = { ...fields, format: ITEM_FORMAT, userId: this.userId, order: ++this.lastOrder };
    await this.disk.set(this.prefix + item.id, JSON.stringify(item));
    const replaces = this.byId.delete(item.id);
    this.byId.set(item.id, item);
    if (replaces) return this.reindex();
    this.overlay.add(item, false);
    this.revision += 1;
  }

  /** Changes items where they stand. */
  async rewrite(items: Item[]): Promise<void> {
    try {
      for (const item of items) {
        await this.disk.set(this.prefix + item.id, JSON.stringify(item));
        this.byId.set(item.id, item);
      }
    } finally {
      if (items.length > 0) this.reindex();
    }
  }

  markTaken(items: Item[]): void {
    for (const { id } of items) this.taken.add(id);
    this.reindex();
  }

  async remove(items: Item[]): Promise<void> {
    if (items.length === 0) return;
    await this.disk.remove(...items.map(({ id }) => this.prefix + id));
    for (const { id } of items) this.byId.delete(id);
    this.reindex();
  }

  private reindex(): void {
    this.overlay = new Overlay();
    for (const item of this.byId.values()) this.overlay.add(item, this.taken.has(item.id));
    this.revision += 1;
  }
}
