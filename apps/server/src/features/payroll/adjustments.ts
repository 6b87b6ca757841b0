import { commonErrors, found } from '@crm/core/contract';
import { toMinor } from '@crm/core/money';
import type { Adjustment, AdjustmentInput } from '@crm/core/payroll';
import type { Database } from '../../platform/database.ts';
import type { Actor } from '../../platform/route.ts';
import { checkUserExists, toAdjustment } from './store.ts';

const readRow = async (db: Database, id: string) =>
  found(await db.selectFrom('payroll_adjustments').selectAll().where('id', '=', id).executeTakeFirst());

export async function insertAdjustment(
  { db, user, now }: Actor,
  input: AdjustmentInput & { taskId?: string },
): Promise<Adjustment> {
  await checkUserExists(db, input.userId);
  await db
    .insertInto('payroll_adjustments')
    .values({ ...input, amount: toMinor(input.amount), createdBy: user.id, createdAt: now().toISOString() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  const stored = await readRow(db, input.id);
  if (stored.createdBy !== user.id) throw commonErrors.id_taken();
  return toAdjustment(stored);
}

export async function voidAdjustment({ db, user, now }: Actor, id: string, reason: string): Promise<Adjustment> {
  await db
    .updateTable('payroll_adjustments')
    .set({ voided: JSON.stringify({ reason, userId: user.id, at: now().toISOString() }) })
    .where('id', '=', id)
    .where('voided', 'is', null)
    .execute();
  return toAdjustment(await readRow(db, id));
}
