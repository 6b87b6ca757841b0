import { id } from '@crm/core/contract';
import { compare, lineTotal, MAX_MONEY, money, sum, toMinorOrNull, type Money } from '@crm/core/money';
import { saleInput } from '@crm/core/sales';
import type { SyncItem } from '@crm/core/sync';
import { z } from 'zod';
import type { Database, Trx } from '../../platform/database.ts';
import type { Failure } from '../../platform/failure.ts';
import type { Actor } from '../../platform/route.ts';
import { refreshSummary } from '../reports/index.ts';
import { lockShift, type RecordTable } from '../shifts/index.ts';

const VOIDABLE = new Map<string, RecordTable>([
  ['sales', 'sales'],
  ['returns', 'returns'],
  ['cash-operations', 'cash_operations'],
  ['debts', 'debts'],
  ['debt-payments', 'debt_payments'],
]);

/** A refused item may be malformed, so each fact is read from it separately. */
async function shiftIdOf(db: Database, { path, body }: SyncItem): Promise<string | undefined> {
  const named = z.object({ shiftId: id }).safeParse(body).data?.shiftId;
  const [, collection = '', target] = path.replace(/^\/api/, '').split('/');
  const table = VOIDABLE.get(collection);
  if (named || !target) return named;
  if (collection === 'shifts') return target;
  return table && (await db.selectFrom(table).select('shiftId').where('id', '=', target).executeTakeFirst())?.shiftId;
}

async function amountOf(db: Database, item: SyncItem): Promise<Money | undefined> {
  const given = item.amount ?? z.object({ amount: money }).safeParse(item.body).data?.amount;
  const lines = saleInput.pick({ lines: true }).safeParse(item.body).data?.lines;
  if (given || !lines) return given;

  const products = await db
    .selectFrom('products')
    .select(['id', 'unit'])
    .where(
      'id',
      'in',
      lines.map((line) => line.productId),
    )
    .execute();
  const units = new Map(products.map((product) => [product.id, product.unit]));
  const total = sum(lines.map(({ productId, price, qty }) => lineTotal(price, qty, units.get(productId) ?? 'piece')));
  return compare(total, MAX_MONEY) > 0 ? undefined : total;
}

/** Changes what stands failed on one of the user's own shifts, and brings a closed report's flags up to date. */
function changeFailures({ db, user }: Actor, shiftId: string, change: (trx: Trx) => Promise<unknown>): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const write = await lockShift(trx, shiftId);
    if (write?.shift.userId !== user.id) return;
    await change(trx);
    if (write.shift.status !== 'open') await refreshSummary(write);
  });
}

export async function keepFailure(
  actor: Actor,
  itemId: string,
  item: SyncItem,
  { body: { code, message } }: Failure,
): Promise<void> {
  const { db, user, now } = actor;
  const shiftId = await shiftIdOf(db, item);
  if (!shiftId) return;
  const latest = { path: item.path, amount: toMinorOrNull(await amountOf(db, item)), code, message };
  await changeFailures(actor, shiftId, (trx) =>
    trx
      .insertInto('failed_records')
      .values({ id: itemId, shiftId, userId: user.id, createdAt: now().toISOString(), ...latest })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(latest).where('failed_records.userId', '=', user.id))
      .execute(),
  );
}

const ownFailures = ({ db, user }: Actor, ids: string[]) =>
  db
    .selectFrom('failed_records')
    .select(['id', 'shiftId'])
    .where('id', 'in', ids)
    .where('userId', '=', user.id)
    .execute();

/** A repaired item arrives under its old id. */
export async function clearFailures(actor: Actor, savedIds: string[]): Promise<void> {
  if (savedIds.length === 0) return;
  for (const failed of await ownFailures(actor, savedIds)) {
    await changeFailures(actor, failed.shiftId, (trx) =>
      trx.deleteFrom('failed_records').where('id', '=', failed.id).execute(),
    );
  }
}

export async function settleFailure(actor: Actor, failedId: string, settledReason: string): Promise<void> {
  for (const { shiftId } of await ownFailures(actor, [failedId])) {
    await changeFailures(actor, shiftId, (trx) =>
      trx
        .updateTable('failed_records')
        .set({ settledReason })
        .where('id', '=', failedId)
        .where('settledReason', 'is', null)
        .execute(),
    );
  }
}
