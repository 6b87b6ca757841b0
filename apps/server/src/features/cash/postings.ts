import type { CashOperation } from '@crm/core/cash';
import { commonErrors, found } from '@crm/core/contract';
import { negate } from '@crm/core/money';
import type { Trx } from '../../platform/database.ts';
import { latestPosting, queuePosting, withdrawPosting, type PostingOwner } from '../fleet/index.ts';
import { lockShift } from '../shifts/index.ts';

/** An income credits its driver and an expense debits. The posting has the entry's id. */
export async function postEntry(trx: Trx, entry: CashOperation, now: Date): Promise<void> {
  const { id, driverId, userId } = entry;
  if (!driverId) return;
  const amount = entry.kind === 'income' ? entry.amount : negate(entry.amount);
  const comment = [entry.categoryName, entry.comment].filter(Boolean).join(', ');
  const isNew = await queuePosting(trx, { id, source: 'cash', refId: id, driverId, amount, comment, userId }, now);
  if (!isNew) throw commonErrors.id_taken();
}

export const entryPostings: PostingOwner = {
  async amend(trx, id, change) {
    const entry = found(
      await trx.selectFrom('cash_operations').select('shiftId').where('id', '=', id).executeTakeFirst(),
    );
    const { branch } = found(await lockShift(trx, entry.shiftId));
    await change();
    const { status, error } = await latestPosting(trx, id);
    await trx
      .updateTable('cash_operations')
      .set({ fleetSync: status === 'dropped' ? 'none' : status, fleetError: error, seq: branch.seq })
      .where('id', '=', id)
      .execute();
  },
};

export async function reverseEntry(trx: Trx, { id, driverId, userId }: CashOperation, now: Date): Promise<void> {
  if (driverId) await entryPostings.amend(trx, id, () => withdrawPosting(trx, id, userId, now));
}
