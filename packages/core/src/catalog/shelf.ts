import { readScaleLabel, readScan, type Scan } from '../barcode/index.ts';
import { MATCH, matcherFor, queryTerms, sieveFor, type PairBits } from '../search/index.ts';
import { fromRow, toRow, type IndexedRow, type ShelfProduct } from './shelf-row.ts';

const withoutLeadingZeros = (code: string) => code.replace(/^0+/, '');

const apartFromStock = (product: ShelfProduct) => JSON.stringify({ ...product, stock: 0 });

/** Positions by key. An entry stays when its product loses the key, so readers check the product. */
class Postings {
  // Nearly every key has one holder, and 100,000 lists of one would slow the start.
  private readonly holders = new Map<string, number | number[]>();

  of(key: string): number[] {
    return [this.holders.get(key) ?? []].flat();
  }

  add(key: string, position: number): void {
    const known = this.holders.get(key);
    if (known === undefined) this.holders.set(key, position);
    else if (typeof known === 'number') this.holders.set(key, [known, position]);
    else known.push(position);
  }
}

/** A branch's catalog in memory, for search and scanning with no server. */
export class Shelf {
  /** Rises when anything but stock changes. A sale leaves it, so a grid need not be rebuilt after one. */
  edition = 0;

  private readonly list: ShelfProduct[] = [];
  private readonly bits: number[] = [];
  private readonly positions = new Map<string, number>();
  private readonly byBarcode = new Postings();
  private readonly byArticle = new Postings();

  get products(): readonly ShelfProduct[] {
    return this.list;
  }

  get(id: string): ShelfProduct | undefined {
    return this.list[this.positions.get(id) ?? -1];
  }

  rows(): IndexedRow[] {
    return this.list.map((product, at) => toRow(product, this.bits.slice(at * 4, at * 4 + 4) as PairBits));
  }

  /** A changed product keeps its position. */
  put(row: IndexedRow): void {
    const product = fromRow(row);
    const position = this.positions.get(product.id) ?? this.list.length;
    const before = this.list[position];
    this.list[position] = product;
    if (before && apartFromStock(before) === apartFromStock(product)) return;

    this.edition += 1;
    this.positions.set(product.id, position);
    for (let word = 0; word < 4; word++) this.bits[position * 4 + word] = row[12 + word] as number;
    for (const key of product.barcodeKeys) this.byBarcode.add(key, position);
    if (product.article !== '') this.byArticle.add(product.article.toLowerCase(), position);
  }

  private at(positions: number[]): ShelfProduct[] {
    return positions.flatMap((position) => this.list[position] ?? []);
  }

  /** By exact text, then GTIN, then as a scale label. More than one product means the cashier must choose. */
  lookUp(scan: Scan, scalePrefix: string | null): { products: ShelfProduct[]; grams?: number } {
    const holding = (key: string) =>
      this.at(this.byBarcode.of(key)).filter(({ archived, barcodeKeys }) => !archived && barcodeKeys.includes(key));
    const holders = [...new Set([scan.text, ...scan.gtins].flatMap(holding))];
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
  search(query: string, { archived = false, limit = Infinity } = {}): ShelfProduct[] {
    const scan = readScan(query);
    if (!scan || queryTerms(query).length === 0) return [];
    const article = scan.text.toLowerCase();
    const exact = [
      ...this.lookUp(scan, null).products,
      ...this.at(this.byArticle.of(article)).filter((product) => product.article.toLowerCase() === article),
    ];
    const found = [
      ...exact.filter((product) => product.archived === archived),
      ...this.matching(query, archived, limit),
    ];
    return [...new Set(found)].slice(0, limit);
  }

  /** Once `limit` matches of some rank or better are known, only better ranks are looked for. */
  private matching(query: string, archived: boolean, limit: number): ShelfProduct[] {
    const match = matcherFor(query);
    const ranks: ShelfProduct[][] = [[], [], []];
    let position = 0;
    for (let worst: number = MATCH.inside; worst >= MATCH.leading; worst--) {
      const next = sieveFor(query, worst);
      for (let known = ranks.slice(0, worst + 1).flat().length; known < limit; position++) {
        position = next(this.bits, position);
        const product = this.list[position];
        if (!product) return ranks.flat();
        const rank = match(product.searchKey);
        if (rank > worst || product.archived !== archived) continue;
        ranks[rank]?.push(product);
        known += 1;
      }
    }
    return ranks.flat();
  }
}
