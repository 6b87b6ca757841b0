import { barcodeKeys, readScaleLabel, readScan, type Scan } from '../barcode/index.ts';
import type { Money, Unit } from '../money/index.ts';
import { MATCH, matcherFor, queryTerms, searchKey } from '../search/index.ts';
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
export type IndexedRow = [...ProductRow, searchKey: string, barcodeKeys: string[]];

export function indexRow(row: ProductRow): IndexedRow {
  const [, name, article, barcodes] = row;
  return [...row, searchKey(`${name} ${article} ${barcodes.join(' ')}`), barcodes.flatMap(barcodeKeys)];
}

function fromRow(row: IndexedRow): ShelfProduct {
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

function toRow(p: ShelfProduct): IndexedRow {
  return [
    p.id,
    p.name,
    p.article,
    p.barcodes,
    p.group,
    p.unit,
    p.price,
    p.stock,
    p.pinned,
    p.archived,
    p.searchKey,
    p.barcodeKeys,
  ];
}

const withoutLeadingZeros = (code: string) => code.replace(/^0+/, '');

/** A branch's catalog in memory, for search and scanning with no server. */
export class Shelf {
  private readonly list: ShelfProduct[] = [];
  private readonly positions = new Map<string, number>();
  private readonly byBarcode = new Map<string, number[]>();

  get products(): readonly ShelfProduct[] {
    return this.list;
  }

  get(id: string): ShelfProduct | undefined {
    return this.list[this.positions.get(id) ?? -1];
  }

  rows(): IndexedRow[] {
    return this.list.map(toRow);
  }

  /** A changed product keeps its position, so a grid in this order does not move. */
  put(row: IndexedRow): void {
    const product = fromRow(row);
    const position = this.positions.get(product.id) ?? this.list.length;
    this.positions.set(product.id, position);
    this.list[position] = product;
    for (const key of product.barcodeKeys) {
      const holders = this.byBarcode.get(key);
      if (!holders) this.byBarcode.set(key, [position]);
      else if (!holders.includes(position)) holders.push(position);
    }
  }

  private holding(key: string): ShelfProduct[] {
    // Entries for a barcode that was since removed stay in the map and are dropped here.
    return (this.byBarcode.get(key) ?? [])
      .map((position) => this.list[position])
      .filter(
        (product): product is ShelfProduct => !!product && !product.archived && product.barcodeKeys.includes(key),
      );
  }

  /** By exact text, then GTIN, then as a scale label. More than one product means the cashier must choose. */
  lookUp(scan: Scan, scalePrefix: string | null): { products: ShelfProduct[]; grams?: number } {
    const holders = [...new Set([scan.text, ...scan.gtins].flatMap((key) => this.holding(key)))];
    const exact = holders.filter((product) => product.barcodes.includes(scan.text));
    if (holders.length > 0) return { products: exact.length > 0 ? exact : holders };

    const label = readScaleLabel(scan, scalePrefix);
    if (!label) return { products: [] };
    const isItemCode = (code: string) =>
      code !== '' && withoutLeadingZeros(code) === withoutLeadingZeros(label.itemCode);
    const weighed = this.list.filter(
      ({ unit, archived, article, barcodes }) =>
        unit === 'kg' && !archived && (isItemCode(article) || barcodes.some(isItemCode)),
    );
    return { products: weighed, grams: label.grams };
  }

  /** An exact barcode or article first, then names that start with the query, then word starts, then the rest. */
  search(query: string, { archived = false } = {}): ShelfProduct[] {
    const scan = readScan(query);
    if (!scan || queryTerms(query).length === 0) return [];
    const scanned = archived ? [] : this.lookUp(scan, null).products;
    const article = scan.text.toLowerCase();
    const match = matcherFor(query);

    const exact = [...scanned];
    const ranks: [ShelfProduct[], ShelfProduct[], ShelfProduct[]] = [[], [], []];
    for (const product of this.list) {
      const rank = match(product.searchKey);
      if (rank === MATCH.none || product.archived !== archived || scanned.includes(product)) continue;
      const isArticle = product.article.length === article.length && product.article.toLowerCase() === article;
      (isArticle ? exact : ranks[rank]).push(product);
    }
    return exact.concat(...ranks);
  }
}
