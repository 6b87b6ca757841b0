import { catalogApi, indexRow, Shelf, type IndexedRow, type ProductRow } from '@crm/core/catalog';
import type { Api } from '../http';
import type { Storage } from '../storage';
import { PageLog } from './pageLog';
import { breathe, serial } from './serial';

const PREFIX = 'catalog:';
const ROWS_BETWEEN_FRAMES = 250;

/** One branch's products. They carry no costs, so the phone's users share them. */
export class Catalog {
  readonly loaded: Promise<void>;
  readonly log: PageLog<IndexedRow>;
  shelf = new Shelf();
  revision = 0;
  /** True until the stored copy is read and, the first time, until the download ends. */
  isLoading = true;

  private readonly inTurn = serial();
  private cursor?: string;

  constructor(
    cache: Storage,
    private readonly branchId: string,
  ) {
    this.log = new PageLog(cache, `${PREFIX}${branchId}:`);
    this.loaded = this.log
      .load((rows) => this.take(rows))
      .then((cursor) => {
        this.cursor = cursor;
        this.isLoading = cursor === undefined;
      });
  }

  /** Shelves a product that the server has not sent yet. */
  put(row: ProductRow): void {
    this.take([indexRow(row)]);
  }

  /** One page at a time, so that a first download does not hold up the queue. Says whether more is waiting. */
  pull(api: Api): Promise<boolean> {
    return this.inTurn(async () => {
      await this.loaded;
      const page = await api(catalogApi.changes, { query: { branchId: this.branchId, cursor: this.cursor } });
      const rows: IndexedRow[] = [];
      for (const row of page.rows) if (rows.push(indexRow(row)) % ROWS_BETWEEN_FRAMES === 0) await breathe();

      const isNews = rows.length > 0 || page.restart || this.cursor === undefined;
      this.cursor = page.cursor;
      this.isLoading &&= page.more;
      if (page.restart) this.shelf = new Shelf();
      if (isNews) {
        this.take(rows);
        await this.log.append(rows, page.cursor, page.restart, () => this.shelf.rows());
      }
      return page.more;
    });
  }

  private take(rows: IndexedRow[]): void {
    for (const row of rows) this.shelf.put(row);
    this.revision += 1;
  }
}

export class Catalogs {
  private readonly opened = new Map<string, Catalog>();

  constructor(
    private readonly cache: Storage,
    private readonly sharesDiskWithQueue: boolean,
  ) {}

  /** Keeps only the branch last asked for, because a catalog can take tens of megabytes. */
  of(branchId: string): Catalog {
    const catalog = this.opened.get(branchId) ?? new Catalog(this.cache, branchId);
    this.opened.clear();
    this.opened.set(branchId, catalog);
    return catalog;
  }

  /** Frees the disk for a sale. What is in memory goes on working, and is stored again when there is room. */
  async evict(): Promise<void> {
    if (!this.sharesDiskWithQueue) return;
    for (const catalog of this.opened.values()) catalog.log.noteErased();
    await this.cache.remove(...(await this.cache.keys()).filter((key) => key.startsWith(PREFIX)));
  }
}
