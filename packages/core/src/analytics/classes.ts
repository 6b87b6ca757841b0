import { fromMinor, fromMinorOrNull, toMinor } from '../money/index.ts';
import { abcClass, xyzClass, type AbcClass, type AnalysisSummary, type ProductFigures } from './contract.ts';
import type { Week, WeekSpan } from './weeks.ts';

export const WEEKS_NEEDED = 4;
export const ABC_LIMITS = { A: 80, B: 95 };
export const XYZ_LIMITS = { X: 10, Y: 25 };

/** What a product sold in a period, net of returns. Money is in minor units. */
export interface ProductSales extends Pick<ProductFigures, 'productId' | 'article' | 'name' | 'unit' | 'qty'> {
  revenue: number;
  cost: number | null;
  /** The week of its first sale ever, which may be before the period. */
  firstWeek: Week;
  qtyByWeek: Map<Week, number>;
}

/** Compares whole numbers, so a share exactly on a limit is never rounded to its other side. */
function abcOf(running: number, total: number): AbcClass {
  const isWithin = (limit: number) => total > 0 && BigInt(running) * 100n <= BigInt(total) * BigInt(limit);
  if (isWithin(ABC_LIMITS.A)) return 'A';
  return isWithin(ABC_LIMITS.B) ? 'B' : 'C';
}

/** Population deviation over the mean. Weeks that `quantities` leaves out count as zero. */
export function variationOf(
  quantities: number[],
  weeks = quantities.length,
): Pick<ProductFigures, 'variation' | 'xyz'> {
  let total = 0n;
  let squares = 0n;
  for (const qty of quantities) {
    const exact = BigInt(qty);
    total += exact;
    squares += exact * exact;
  }
  if (total <= 0n) return { variation: null, xyz: null };

  // The coefficient is √spread ÷ total, so its square can be held against a limit exactly.
  const spread = BigInt(weeks) * squares - total * total;
  const isWithin = (limit: number) => spread * 10_000n <= total * total * BigInt(limit * limit);
  const variation = (100 * Math.sqrt(Number(spread))) / Number(total);
  if (isWithin(XYZ_LIMITS.X)) return { variation, xyz: 'X' };
  return { variation, xyz: isWithin(XYZ_LIMITS.Y) ? 'Y' : 'Z' };
}

function steadinessOf({ firstWeek, qtyByWeek }: ProductSales, span: WeekSpan) {
  const first = Math.max(span.first, firstWeek);
  const weeks = Math.max(0, span.last - first + 1);
  const quantities: number[] = [];
  if (weeks >= WEEKS_NEEDED)
    for (const [week, qty] of qtyByWeek) if (week >= first && week <= span.last) quantities.push(qty);
  return { weeks, ...variationOf(quantities, weeks) };
}

const byText = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Every product's classes, highest revenue first. */
export function classify(sales: ProductSales[], span: WeekSpan): ProductFigures[] {
  const total = sales.reduce((sum, { revenue }) => sum + revenue, 0);
  const percent = (part: number) => (total > 0 ? (100 * part) / total : 0);
  let running = 0;
  return [...sales]
    .sort((a, b) => b.revenue - a.revenue || byText(a.name, b.name) || byText(a.productId, b.productId))
    .map((product, index) => {
      const { productId, article, name, unit, qty, revenue, cost } = product;
      running += revenue;
      return {
        productId,
        article,
        name,
        unit,
        qty,
        revenue: fromMinor(revenue),
        profit: fromMinorOrNull(cost === null ? null : revenue - cost),
        rank: index + 1,
        share: percent(revenue),
        runningShare: percent(running),
        abc: abcOf(running, total),
        ...steadinessOf(product, span),
      };
    });
}

export function summaryOf(figures: ProductFigures[]): AnalysisSummary {
  const totalOf = (some: ProductFigures[]) => ({
    products: some.length,
    revenue: fromMinor(some.reduce((sum, { revenue }) => sum + toMinor(revenue), 0)),
  });
  return {
    ...totalOf(figures),
    enoughHistory: figures.some(({ weeks }) => weeks >= WEEKS_NEEDED),
    unknownProfit: figures.filter(({ profit }) => profit === null).length,
    matrix: abcClass.options.flatMap((abc) =>
      xyzClass.options.map((xyz) => ({
        abc,
        xyz,
        ...totalOf(figures.filter((one) => one.abc === abc && one.xyz === xyz)),
      })),
    ),
  };
}
