import { cashErrors, newCashOperation, type CashOperation, type CashOperationInput } from '@crm/core/cash';
import { found } from '@crm/core/contract';
import { fleetErrors } from '@crm/core/fleet';
import { fromMinor, toMinor } from '@crm/core/money';
import type { ShiftRecord } from '@crm/core/shifts';
import { bit, type Bit, type Database } from '../../platform/database.ts';
import type { Actor } from '../../platform/route.ts';
import { checkOwner } from '../branches/index.ts';
import { latestPosting, retryPosting } from '../fleet/index.ts';
import { addRecord, toRecord, toRecordColumns, type RecordColumns, type Voidable } from '../shifts/index.ts';
import { toCategory } from './categories.ts';
import { entryPostings, postEntry, reverseEntry } from './postings.ts';

type OperationRow = RecordColumns &
  Omit<CashOperation, keyof ShiftRecord | 'amount' | 'isTransfer'> & { amount: number; isTransfer: Bit };

declare module '../../platform/database.ts' {
  interface Tables {
    cash_operations: OperationRow;
  }
}

export function toCashOperation(row: OperationRow): CashOperation {
  const { seq, ...fields } = row;
  return { ...fields, ...toRecord(row), amount: fromMinor(row.amount), isTransfer: !!row.isTransfer };
}

async function findOperation(db: Database, id: string): Promise<CashOperation | undefined> {
  const row = await db.selectFrom('cash_operations').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toCashOperation(row);
}

export function recordOperation(actor: Actor, input: CashOperationInput): Promise<CashOperation> {
  return addRecord(actor, input, findOperation, async ({ trx, branch }, base) => {
    const category = await trx
      .updateTable('cash_categories')
      .set((eb) => ({ uses: eb('uses', '+', 1) }))
      .where('id', '=', input.categoryId)
      .where('branchId', '=', branch.id)
      .returningAll()
      .executeTakeFirst();
    if (!category) throw cashErrors.category_unknown();
    if (input.driverId && !category.everFleet) throw cashErrors.not_a_fleet_category();

    const entry = newCashOperation(base, input, toCategory(category));
    await trx
      .insertInto('cash_operations')
      .values({
        ...entry,
        ...toRecordColumns(entry, branch.seq),
        amount: toMinor(entry.amount),
        isTransfer: bit(entry.isTransfer),
      })
      .execute();
    await postEntry(trx, entry, actor.now());
    return entry;
  });
}

export const voidableOperation: Voidable<CashOperation> = {
  table: 'cash_operations',
  find: findOperation,
  undo: ({ trx }, entry, now) => reverseEntry(trx, entry, now),
};

/** Retrying changes no figure of the shift, so it is allowed even after approval. */
export function retryOperation({ db, user, now }: Actor, id: string): Promise<CashOperation> {
  return db.transaction().execute(async (trx) => {
    const entry = found(await findOperation(trx, id));
    checkOwner(user, entry.userId);
    if (!entry.driverId) throw fleetErrors.posting_not_failed();
    await entryPostings.amend(trx, id, async () => retryPosting(trx, (await latestPosting(trx, id)).id, now()));
    return found(await findOperation(trx, id));
  });
}
