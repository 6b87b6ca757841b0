import { barcodeKeys } from '../barcode/index.ts';
import type { Money, Unit } from '../money/index.ts';
import { pairBitsOfKey, searchKey, type PairBits } from '../search/index.ts';
import type { ProductRow } from './contract.ts';

export interface ShelfProduct {
  id: string;
  name: string;
  article: string;
  barcodes: string[];
  group: string | null;
  unit: Unit;
  price: Money;
  stock: number;
  pinned: boolean;
  archived: boolean;
  searchKey: string;
  barcodeKeys: string[];
}

/** A row with its keys worked out, which is the slow part, so that a stored catalog opens at once. */
export type IndexedRow = [...ProductRow, searchKey: string, barcodeKeys: string[], ...PairBits];

export function indexRow(row: ProductRow): IndexedRow {
  const [, name, article, barcodes] = row;
  const key = searchKey(`${name} ${article} ${barcodes.join(' ')}`);
  return [...row, key, barcodes.flatMap(barcodeKeys), ...pairBitsOfKey(key)];
}

export function fromRow(row: IndexedRow): ShelfProduct {
  return {
    id: row[0],
    name: row[1],
    article: row[2],
    barcodes: row[3],
    group: row[4],
    unit: row[5],
    price: row[6],
    stock: row[7],
    pinned: row[8],
    archived: row[9],
    searchKey: row[10],
    barcodeKeys: row[11],
  };
}

export function toRow(product: ShelfProduct, bits: PairBits): IndexedRow {
  const { id, name, article, barcodes, group, unit, price, stock, pinned, archived, searchKey, barcodeKeys } = product;
  return [id, name, article, barcodes, group, unit, price, stock, pinned, archived, searchKey, barcodeKeys, ...bits];
}
