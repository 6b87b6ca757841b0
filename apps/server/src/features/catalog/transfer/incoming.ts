import type { ImportProblem, RowError } from '@crm/core/catalog';
import { Refusal } from '@crm/core/contract';
import type { DecimalMark, Money, Unit } from '@crm/core/money';

/** A product on its way into a catalog, from a file or another branch. What is blank or left out stays as it is. */
export interface Incoming {
  row: number;
  name: string;
  article: string;
  group: string;
  barcodes: string[];
  keys: string[];
  price: Money;
  cost?: Money;
  /** As written: it can be read only once the product's unit is known. */
  stock?: string;
  unit?: Unit;
  pinned?: boolean;
  /** The earlier row that is the same in every cell. */
  repeats?: number;
}

export interface Delivery {
  /** Each is the JSON of one transaction's rows, so that the server never stops to unpack them all at once. */
  batches: string[];
  total: number;
  /** The numbers of the rows that a preview shows. */
  sampleRows: number[];
  barcodeKeys: string[];
  repeatedArticles: string[];
  decimalMark?: DecimalMark;
}

/** Small enough that a sale never waits long behind one transaction. */
const BATCH_ROWS = 1000;
const SAMPLE_ROWS = 5;
const SORTED_LETTERS = 10;

export const foldText = (text: string): string => text.toLowerCase().replace(/\s{2,}|[^\S ]/g, ' ');

/**
 * Rows in the order of the name index, so that a batch rewrites a few of its pages and not hundreds.
 * A row that repeats a barcode stays after the one that had it first.
 */
function inWritingOrder(rows: Incoming[]): Incoming[] {
  const placeOfKey = new Map<string, string>();
  const places = new Map<string, Incoming[]>();
  for (const row of rows) {
    let place = row.name.slice(0, SORTED_LETTERS);
    for (const key of row.keys) {
      const earlier = placeOfKey.get(key);
      if (earlier && earlier > place) place = earlier;
    }
    for (const key of row.keys) placeOfKey.set(key, place);
    if (!places.get(place)?.push(row)) places.set(place, [row]);
  }
  return [...places.keys()].sort().flatMap((place) => places.get(place) ?? []);
}

export function toDelivery(rows: Incoming[], decimalMark?: DecimalMark): Delivery {
  const articles = new Set<string>();
  const repeated = new Set<string>();
  for (const row of rows) {
    const article = foldText(row.article);
    if (!row.repeats) (articles.has(article) ? repeated : articles).add(article);
  }
  const ordered = inWritingOrder(rows);
  const batches = Array.from({ length: Math.ceil(rows.length / BATCH_ROWS) }, (_, index) =>
    JSON.stringify(ordered.slice(index * BATCH_ROWS, (index + 1) * BATCH_ROWS)),
  );
  const barcodeKeys = rows.flatMap((row) => row.keys);
  const sampleRows = rows.slice(0, SAMPLE_ROWS).map(({ row }) => row);
  return { batches, sampleRows, total: rows.length, barcodeKeys, repeatedArticles: [...repeated], decimalMark };
}

export const toProblem = ({ code, message, params }: Refusal): ImportProblem => ({ code, message, params });

export function toRowError({ row, name }: Pick<Incoming, 'row' | 'name'>, error: unknown): RowError {
  if (!(error instanceof Refusal)) throw error;
  return { row, name: name.slice(0, 80), ...toProblem(error) };
}
