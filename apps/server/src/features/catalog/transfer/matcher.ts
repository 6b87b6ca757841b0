import { catalogErrors, claimedKeys, importErrors, type Product } from '@crm/core/catalog';
import { foldText, type Delivery, type Incoming } from './incoming.ts';

export interface Held {
  product: Omit<Product, 'barcode'>;
  keys: string[];
  /** The row that has taken this product. No other row may, so two rows never merge. */
  row: number | undefined;
}

/** Who has each key. A key that a product has since lost stays, and is dropped when it is looked up. */
class Lookup {
  /** Nearly every key has one holder, and a set for each would double the memory that an import takes. */
  private readonly holders = new Map<string, Held | Set<Held>>();

  constructor(private readonly keysOf: (held: Held) => string[]) {}

  add(held: Held): void {
    for (const key of this.keysOf(held)) {
      const others = this.holders.get(key);
      if (others instanceof Set) others.add(held);
      else this.holders.set(key, others && others !== held ? new Set([others, held]) : held);
    }
  }

  remove(held: Held): void {
    for (const key of this.keysOf(held)) {
      const holders = this.holders.get(key);
      if (holders instanceof Set) holders.delete(held);
      else if (holders === held) this.holders.delete(key);
    }
  }

  /** The first holders of a key, at most `limit`. */
  find(key: string, limit = Infinity): Held[] {
    const holders = this.holders.get(key) ?? [];
    const found: Held[] = [];
    for (const held of 'product' in holders ? [holders] : holders) {
      if (this.keysOf(held).includes(key) && found.push(held) === limit) break;
    }
    return found;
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
    const known = this.byId.get(product.id);
    if (known && this.isFree(known)) this.byName.remove(known);
    const held: Held = known ?? { product, keys: [], row };
    held.row ??= row;
    if (known?.product !== product) {
      held.product = product;
      held.keys = product.barcodes.flatMap(claimedKeys);
      this.byId.set(product.id, held);
      this.byBarcode.add(held);
      this.byArticle.add(held);
    }
    if (this.isFree(held)) this.byName.add(held);
  }

  private withBarcode(row: Incoming): Held | undefined {
    const holders = row.keys.flatMap((key) => this.byBarcode.find(key));
    // The till may have given one barcode to two products; the name then tells them apart.
    const isNamesake = (one: Held) => one.row === undefined && nameKey(one.product) === nameKey(row);
    const held = (holders.length > 1 && holders.find(isNamesake)) || holders[0];
    if (!held) return undefined;
    if (held.row !== undefined) throw importErrors.row_repeats({ row: held.row });

    for (const barcode of row.barcodes) {
      const gained = claimedKeys(barcode).filter((key) => !held.keys.includes(key));
      const other = holders.find(({ keys }) => keys.some((key) => gained.includes(key)));
      if (other) throw catalogErrors.barcode_taken({ barcode, name: other.product.name });
    }
    return held;
  }

  private withArticle(row: Incoming): Held | undefined {
    const article = foldText(row.article);
    if (this.repeatedArticles.has(article)) return undefined;
    const [held, another] = this.byArticle.find(article, 2);
    return held && !another && this.isFree(held) ? held : undefined;
  }

  private withArticleAndName(row: Incoming): Held | undefined {
    const namesakes = this.byName.find(nameKey(row), NAMESAKES);
    const onSale = namesakes.filter(({ product }) => !product.archived);
    return onSale.find(({ product }) => product.price === row.price) ?? onSale[0] ?? namesakes[0];
  }

  find(row: Incoming): Held['product'] | undefined {
    return (this.withBarcode(row) ?? this.withArticle(row) ?? this.withArticleAndName(row))?.product;
  }
}
