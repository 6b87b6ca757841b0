import type { Product, ProductRow, StockMove } from '@crm/core/catalog';
import { fromMinor, fromMinorOrNull, toMinor, toMinorOrNull, type Unit } from '@crm/core/money';
import type { User } from '@crm/core/staff';
import { setImmediate } from 'node:timers/promises';
import { bit, fromJson, type Bit, type Database } from '../../platform/database.ts';
import type { FeedPosition } from '../branches/index.ts';

export interface ProductColumns {
  id: string;
  branchId: string;
  createdBy: string;
  name: string;
  article: string;
  barcodes: string;
  group: string | null;
  unit: Unit;
  price: number;
  cost: number | null;
  stock: number;
  pinned: Bit;
  archived: Bit;
  seq: number;
}

declare module '../../platform/database.ts' {
  interface Tables {
    products: ProductColumns;
    /** The keys of the barcodes of products that are not archived. */
    barcode_keys: { productId: string; key: string; branchId: string };
    stock_moves: Omit<StockMove, 'userName'> & { userId: string };
    /** A row lives while its import runs, so that any server process can say how far it is. */
    import_progress: { id: string; done: number; total: number };
  }
}

/** The only way from a row to a reply, so that cost reaches admins alone. */
export function toProduct(row: ProductColumns, viewer: Pick<User, 'role'>): Product {
  const { id, branchId, name, article, group, unit, stock } = row;
  const barcodes = fromJson<string[]>(row.barcodes);
  return {
    id,
    branchId,
    name,
    article,
    barcode: barcodes[0] ?? null,
    barcodes,
    group,
    unit,
    price: fromMinor(row.price),
    ...(viewer.role === 'admin' && { cost: fromMinorOrNull(row.cost) }),
    stock,
    pinned: !!row.pinned,
    archived: !!row.archived,
  };
}

export function toFeedRow({
  id,
  name,
  article,
  barcodes,
  group,
  unit,
  price,
  stock,
  pinned,
  archived,
}: ProductColumns): ProductRow {
  return [id, name, article, fromJson(barcodes), group, unit, fromMinor(price), stock, !!pinned, !!archived];
}

export function toColumns(product: Omit<Product, 'barcode'>, createdBy: string, seq: number): ProductColumns {
  const { id, branchId, name, article, group, unit, stock } = product;
  return {
    id,
    branchId,
    createdBy,
    name,
    article,
    barcodes: JSON.stringify(product.barcodes),
    group,
    unit,
    price: toMinor(product.price),
    cost: toMinorOrNull(product.cost),
    stock,
    pinned: bit(product.pinned),
    archived: bit(product.archived),
    seq,
  };
}

/** Products written after a position, in the order of their writes. */
export function changedAfter(db: Database, branchId: string, { seq, id }: FeedPosition, limit: number) {
  return db
    .selectFrom('products')
    .selectAll()
    .where('branchId', '=', branchId)
    .where((eb) => eb(eb.refTuple('seq', 'id'), '>', eb.tuple(seq, id)))
    .orderBy('seq')
    .orderBy('id')
    .limit(limit)
    .execute();
}

const READ_PAGE = 2000;

/**
 * The products written after `afterSeq`, a page at a time so that the tills are answered in between.
 * One that is written meanwhile comes a second time.
 */
export async function* catalogPages(db: Database, branchId: string, afterSeq = 0): AsyncGenerator<ProductColumns[]> {
  for (let position: FeedPosition | undefined = { seq: afterSeq + 1, id: '' }; position; await setImmediate()) {
    const page: ProductColumns[] = await changedAfter(db, branchId, position, READ_PAGE);
    yield page;
    position = page[READ_PAGE - 1];
  }
}

export async function productsOnSale(db: Database, branchId: string): Promise<ProductColumns[]> {
  const products = new Map<string, ProductColumns>();
  for await (const page of catalogPages(db, branchId)) for (const row of page) products.set(row.id, row);
  return [...products.values()].filter((row) => !row.archived);
}
