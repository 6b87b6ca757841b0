import type { Product, ProductRow } from '@crm/core/catalog';
import { fromMinor, fromMinorOrNull, toMinor, toMinorOrNull, type Unit } from '@crm/core/money';
import type { User } from '@crm/core/staff';
import { bit, fromJson, type Bit } from '../../platform/database.ts';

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
    stock_moves: {
      id: string;
      productId: string;
      userId: string;
      change: number;
      stock: number;
      reason: string;
      createdAt: string;
    };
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
