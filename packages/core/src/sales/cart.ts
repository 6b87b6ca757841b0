import { add, compare, lineTotal, MAX_QUANTITY, scale, subtract, sum, type Money, type Unit } from '../money/index.ts';
import { MAX_LINES, saleErrors } from './contract.ts';
import { roundingFor } from './sale.ts';

export interface CartLine {
  productId: string;
  name: string;
  unit: Unit;
  qty: number;
  price: Money;
  /** The catalog price when the line was added, which discounts are measured from. */
  listPrice: Money;
  /** Serial numbers of the marked packs scanned into this line. */
  serials: string[];
}

export interface CartProduct {
  id: string;
  name: string;
  unit: Unit;
  price: Money;
}

export const cartLineTotal = ({ price, qty, unit }: CartLine): Money => lineTotal(price, qty, unit);
export const cartTotal = (lines: CartLine[]): Money => sum(lines.map(cartLineTotal));

export const changeLine = (lines: CartLine[], productId: string, change: Partial<CartLine>): CartLine[] =>
  lines.map((line) => (line.productId === productId ? { ...line, ...change } : line));

/** A cart has one line per product. A marked pack that is already in it leaves it as it was. */
export function addToCart(lines: CartLine[], product: CartProduct, qty: number, serial?: string): CartLine[] {
  const { id: productId, name, unit, price } = product;
  const serials = serial ? [serial] : [];
  const line = lines.find((other) => other.productId === productId);
  if (!line) {
    if (lines.length >= MAX_LINES) throw saleErrors.cart_full();
    return [...lines, { productId, name, unit, qty, price, listPrice: price, serials }];
  }
  if (serial && line.serials.includes(serial)) return lines;
  return changeLine(lines, productId, {
    qty: Math.min(line.qty + qty, MAX_QUANTITY),
    serials: [...line.serials, ...serials],
  });
}

export const discountedPrice = (listPrice: Money, percent: number): Money =>
  subtract(listPrice, scale(listPrice, percent, 100));

export const isPriceAllowed = (price: Money, listPrice: Money, ceilingPercent: number): boolean =>
  compare(price, listPrice) <= 0 && compare(price, discountedPrice(listPrice, ceilingPercent)) >= 0;

/** What the buyer hands over for a cash part. */
export const cashDue = (cash: Money, step: Money | null): Money => add(cash, roundingFor(cash, step));

/** Uzbek soʻm notes, largest first. */
export const BANKNOTES: Money[] = ['200000', '100000', '50000', '20000', '10000', '5000', '2000', '1000'].map(
  (note) => `${note}.00`,
);

/** The round sums that a buyer is likely to hand over for this much, smallest first. */
export function likelyTenders(due: Money, most = 4): Money[] {
  const rounded = BANKNOTES.map((note) => scale(note, Math.ceil(Number(due) / Number(note))));
  return [...new Set(rounded)]
    .filter((tender) => compare(tender, due) > 0)
    .sort(compare)
    .slice(0, most);
}
