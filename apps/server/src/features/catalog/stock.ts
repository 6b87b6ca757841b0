import { sql } from 'kysely';
import type { Trx } from '../../platform/database.ts';
import type { Actor } from '../../platform/route.ts';
import type { ProductColumns } from './store.ts';

/** Adds each product's change to its stock, in one statement. The caller holds the branch's lock. */
export async function shiftStock(trx: Trx, seq: number, changes: [productId: string, qty: number][]): Promise<void> {
  const rows = sql.join(changes.map(([productId, qty]) => sql`(${productId}, cast(${qty} as bigint))`));
  await sql`
    with moves (id, qty) as (values ${rows})
    update products set stock = stock + moves.qty, seq = ${seq} from moves where products.id = moves.id
  `.execute(trx);
}

export async function logStockMove(
  trx: Trx,
  { user, now }: Actor,
  before: ProductColumns,
  move: { id: string; stock: number; reason: string },
) {
  const row = {
    ...move,
    productId: before.id,
    userId: user.id,
    change: move.stock - before.stock,
    createdAt: now().toISOString(),
  };
  await trx.insertInto('stock_moves').values(row).execute();
  return row;
}
