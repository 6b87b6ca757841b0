import { fromMinor, lineTotal, MAX_MONEY, toMinor } from '@crm/core/money';
import type { SaleLine } from '@crm/core/sales';
import { dayIn } from '@crm/core/time';
import { sql } from 'kysely';
import { shiftStock } from '../catalog/index.ts';
import type { ShiftWrite } from '../shifts/index.ts';

/** What a product sold on one day of branch time, net of voids and returns. Analytics read this, not the sales. */
interface ProductDay {
  branchId: string;
  day: string;
  productId: string;
  lines: number;
  qty: number;
  revenue: number;
  cost: number;
  /** The part of `qty` whose cost was unknown. */
  uncostedQty: number;
}

declare module '../../platform/database.ts' {
  interface Tables {
    product_days: ProductDay;
  }
}

type Line = Pick<SaleLine, 'productId' | 'unit' | 'qty' | 'total'>;

export interface Goods {
  createdAt: string;
  lines: Line[];
  /** The unit cost of each line, in minor units. */
  costs: (number | null | undefined)[];
}

function costOf({ qty, unit }: Line, unitCost: number | null | undefined): number | undefined {
  if (unitCost == null) return undefined;
  const cost = toMinor(lineTotal(fromMinor(unitCost), qty, unit));
  return cost > toMinor(MAX_MONEY) ? undefined : cost;
}

const added = (column: keyof ProductDay) => sql.raw<number>(`product_days."${column}" + excluded."${column}"`);
const SUMS = {
  lines: added('lines'),
  qty: added('qty'),
  revenue: added('revenue'),
  cost: added('cost'),
  uncostedQty: added('uncostedQty'),
};

/** Goods leave the shop (1) or come back (-1): moves the stock and the day's figures together. */
export async function moveGoods(
  { trx, branch }: ShiftWrite,
  { createdAt, lines, costs }: Goods,
  sign: 1 | -1,
): Promise<void> {
  const day = dayIn(createdAt, branch.timezone);
  const rows = new Map<string, ProductDay>();
  lines.forEach((line, index) => {
    const { productId } = line;
    const row = rows.get(productId) ?? {
      branchId: branch.id,
      day,
      productId,
      lines: 0,
      qty: 0,
      revenue: 0,
      cost: 0,
      uncostedQty: 0,
    };
    const cost = costOf(line, costs[index]);
    row.lines += sign;
    row.qty += sign * line.qty;
    row.revenue += sign * toMinor(line.total);
    if (cost === undefined) row.uncostedQty += sign * line.qty;
    else row.cost += sign * cost;
    rows.set(productId, row);
  });

  await shiftStock(
    trx,
    branch.seq,
    [...rows.values()].map(({ productId, qty }) => [productId, -qty]),
  );
  await trx
    .insertInto('product_days')
    .values([...rows.values()])
    .onConflict((conflict) => conflict.columns(['branchId', 'day', 'productId']).doUpdateSet(SUMS))
    .execute();
}
