import { barcodeKeys } from '@crm/core/barcode';
import { catalogErrors, importErrors, type Product } from '@crm/core/catalog';
import { foldText, type Delivery, type Incoming } from './incoming.ts';

export interface Held {
  product: Omit<Product, 'barcode'>;
  keys: string[];
  /** The row that has taken this product. No other row may, so two rows never merge. */
  row?: number;
}

/** Who has each key. A key that a product has since lost stays, and is dropped when it is looked up. */
class Lookup {
  private readonly holders = new Map<string, Set<Held>>();

  constructor(private readonly keysOf: (held: Held) => string[]) {}

  add(held: Held): void {
    for (const key of this.keysOf(held)) this.holders.set(key, (this.holders.get(key) ?? new Set<Held>()).add(held));
  }

  remove(held: Held): void {
    for (const key of this.keysOf(held)) this.holders.get(key)?.delete(held);
  }

  *find(key: string): Generator<Held> {
    for (const held of this.holders.get(key) ?? []) if (this.keysOf(held).includes(key)) yield held;
  }
}

const nameKey = ({ article, name }: Pick<Product, 'article' | 'name'>) => foldText(`${article}\0${name}`);
/** How many products of one name and article are compared by price, so that a file of namesakes stays quick. */
const NAMESAKES = 50;

/** Finds the product that a row stands for, in a catalog held in memory. */
export class Matcher {
  private readonly byId = new Map<string, Held>();
  private readonly byBarcode = new Lookup(({ product, keys }) => (product.archived ? [] : keys));
  private readonly byArticle = new Lookup(({ product }) =>
    product.archived || !product.article ? [] : [foldText(product.article)],
  );
  /** Only those that a row may still take by name. */
  private readonly byName = new Lookup(({ product }) => [nameKey(product)]);
  private readonly deliveredKeys: Set<string>;
  private readonly repeatedArticles: Set<string>;

  constructor(delivery: Delivery) {
    this.deliveredKeys = new Set(delivery.barcodeKeys);
    this.repeatedArticles = new Set(delivery.repeatedArticles);
  }

  /** A product with a barcode of the delivery is left for the row that has that barcode. */
  private isFree({ row, product, keys }: Held): boolean {
    return row === undefined && (product.archived || !keys.some((key) => this.deliveredKeys.has(key)));
  }

  put(product: Held['product'], row?: number): void {
    const held = this.byId.get(product.id) ?? { product, keys: [] };
    if (this.byId.has(product.id)) this.byName.remove(held);
    Object.assign(held, { product, keys: product.barcodes.flatMap(barcodeKeys), row: row ?? held.row });
    this.byId.set(product.id, held);
    this.byBarcode.add(held);
    this.byArticle.add(held);
    if (this.isFree(held)) this.byName.add(held);
  }

  private withBarcode(row: Incoming): Held | undefined {
    const holders = row.keys.flatMap((key) => [...this.byBarcode.find(key)]);
    // The till may have given one barcode to two products; the name then tells them apart.
    const held = holders.find((one) => one.row === undefined && nameKey(one.product) === nameKey(row)) ?? holders[0];
    if (!held) return undefined;
    if (held.row !== undefined) throw importErrors.row_repeats({ row: held.row });

    for (const barcode of row.barcodes) {
      const gained = barcodeKeys(barcode).filter((key) => !held.keys.includes(key));
      const other = holders.find(({ keys }) => keys.some((key) => gained.includes(key)));
      if (other) throw catalogErrors.barcode_taken({ barcode, name: other.product.name });
    }
    return held;
  }

  private withArticle(row: Incoming): Held | undefined {
    const article = foldText(row.article);
    if (this.repeatedArticles.has(article)) return undefined;
    const [held, another] = this.byArticle.find(article);
    return held && !another && this.isFree(held) ? held : undefined;
  }

  private withArticleAndName(row: Incoming): Held | undefined {
    const namesakes: Held[] = [];
    for (const held of this.byName.find(nameKey(row))) if (namesakes.push(held) === NAMESAKES) break;
    const onSale = namesakes.filter(({ product }) => !product.archived);
    return onSale.find(({ product }) => product.price === row.price) ?? onSale[0] ?? namesakes[0];
  }

  find(row: Incoming): Held['product'] | undefined {
    return (this.withBarcode(row) ?? this.withArticle(row) ?? this.withArticleAndName(row))?.product;
  }
}
