import type { StockMove } from '@crm/core/catalog';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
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

export function stockMoveRow(
  { user, now }: Actor,
  before: Pick<ProductColumns, 'id' | 'stock'>,
  { id = randomUUID(), reason = '', ...move }: Pick<StockMove, 'kind' | 'stock'> & { id?: string; reason?: string },
) {
  const change = move.stock - before.stock;
  return { ...move, id, reason, change, productId: before.id, userId: user.id, createdAt: now().toISOString() };
}
