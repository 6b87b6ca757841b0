import { branchesApi, type Branch } from '@crm/core/branches';
import type { Page } from '@crm/core/contract';
import type { User } from '@crm/core/staff';
import type { Api } from '../http';
import { cachePrefixOf, forgiving, type Storage } from '../storage';
import type { Catalog, Catalogs } from './catalog';
import { Ledger } from './ledger';
import { Outbox } from './outbox';
import { serial } from './serial';

/** All that a till knows of the world, so that tests can run it with no phone. */
export interface Surroundings {
  userId: string;
  disk: Storage;
  cache: Storage;
  catalogs: Catalogs;
  api: Api;
  now: () => Date;
  newId: () => string;
  onServerTime: (time: string) => void;
  onUser: (user: User) => void;
}

interface Place {
  branches?: Branch[];
  branchId?: string;
  /** The open shift that the till last followed to its branch, so that it does so once. */
  followed?: string;
  syncedAt?: string;
}

/** What one user's till holds: the queue, the chosen branch, and the server's copies. */
export class Books {
  readonly outbox: Outbox;
  readonly loaded: Promise<void>;
  /** Every change to the queue takes its turn here. */
  readonly inTurn = serial();
  place: Place = {};
  ledger?: Ledger;
  /** Only held while this user has the phone. */
  catalog?: Catalog;
  isLoaded = false;

  private readonly ledgers = new Map<string, Ledger>();
  private readonly listeners = new Set<() => void>();
  private readonly placeKey: string;
  private isAtCounter = false;

  constructor(readonly world: Surroundings) {
    this.outbox = new Outbox(world.disk, world.userId);
    this.placeKey = `${cachePrefixOf(world.userId)}place:v1`;
    this.loaded = this.load();
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  announce(): void {
    for (const listener of this.listeners) listener();
  }

  ledgerOf(branchId: string): Ledger {
    const ledger = this.ledgers.get(branchId) ?? new Ledger(this.world.cache, this.world.userId, branchId);
    this.ledgers.set(branchId, ledger);
    return ledger;
  }

  async setAtCounter(isAtCounter: boolean): Promise<void> {
    this.isAtCounter = isAtCounter;
    await this.loaded;
    await this.openCatalog();
  }

  async remember(change: Place): Promise<void> {
    this.place = { ...this.place, ...change };
    await forgiving(this.world.cache).set(this.placeKey, JSON.stringify(this.place));
  }

  async enterBranch(branchId: string | undefined): Promise<void> {
    if (branchId === this.place.branchId) return;
    const saved = this.remember({ branchId });
    await Promise.all([saved, this.openLedger(), this.openCatalog()]);
  }

  async pullBranches(): Promise<void> {
    const branches: Branch[] = [];
    let cursor: string | undefined;
    do {
      const page: Page<Branch> = await this.world.api(branchesApi.list, { query: { cursor, limit: 1000 } });
      branches.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    if (JSON.stringify(branches) !== JSON.stringify(this.place.branches)) await this.remember({ branches });
    if (!branches.some(({ id }) => id === this.place.branchId)) await this.enterBranch(branches[0]?.id);
  }

  private async load(): Promise<void> {
    const [place] = await Promise.all([forgiving(this.world.cache).get(this.placeKey), this.outbox.load()]);
    this.place = JSON.parse(place ?? '{}') as Place;
    await this.openLedger();
    this.isLoaded = true;
    this.announce();
  }

  private async openLedger(): Promise<void> {
    this.ledger = this.place.branchId ? this.ledgerOf(this.place.branchId) : undefined;
    await this.ledger?.loaded;
    this.announce();
  }

  private async openCatalog(): Promise<void> {
    const { branchId } = this.place;
    const catalog = this.isAtCounter && branchId ? this.world.catalogs.of(branchId) : undefined;
    this.catalog = catalog;
    if (!catalog) return;
    await catalog.loaded;
    for (const { id, draft, branchId: itemBranchId } of this.outbox.items()) {
      if (draft.product && itemBranchId === branchId && !catalog.shelf.get(id)) catalog.put(draft.product);
    }
    this.announce();
  }
}
