import { found } from '@crm/core/contract';
import {
  admit,
  shiftErrors,
  type Mark,
  type RecordInput,
  type Shift,
  type ShiftRecord,
  type VoidInput,
} from '@crm/core/shifts';
import type { Database, Trx } from '../../platform/database.ts';
import type { Actor } from '../../platform/route.ts';
import { lockBranch, repeatOf, type BranchRow } from '../branches/index.ts';
import { notifyAdmins } from '../notifications/index.ts';
import { toRecordColumns, type RecordTable } from './records.ts';
import { findShift, saveShift, toShift } from './store.ts';

/** A transaction that holds the lock of a shift's branch. */
export interface ShiftWrite {
  trx: Trx;
  branch: BranchRow;
  shift: Shift;
}

export async function lockShift(trx: Trx, shiftId: string): Promise<ShiftWrite | undefined> {
  const branch = await lockBranch(
    trx,
    trx.selectFrom('shifts').select('branchId').where('id', '=', shiftId).$asScalar(),
  );
  // Read only now, so that a submission that held the lock before us is seen.
  return branch && { trx, branch, shift: toShift(found(await findShift(trx, shiftId))) };
}

/** Returns the shift as it stands after something arrived late, and tells the admins. */
export async function noteLate({ user, now }: Actor, { trx, branch, shift }: ShiftWrite): Promise<Shift> {
  const isApproved = shift.status === 'approved';
  const marks: Mark[] = isApproved ? ['late', 'after_approval'] : ['late'];
  const changed = {
    ...shift,
    marks: [...shift.marks, ...marks],
    version: isApproved ? shift.version : shift.version + 1,
  };
  await saveShift(trx, changed, { flagged: 1, summary: null });
  const params = { user: shift.userName, branch: branch.name };
  await notifyAdmins(trx, user.id, { type: 'shift_changed', refId: shift.id, params, at: now(), once: true });
  return changed;
}

type Finder<T> = (db: Database, id: string) => Promise<T | undefined>;

/** Stores a money record once: a repeated id gets what is stored, and a new one passes the shift's gate. */
export function addRecord<T extends ShiftRecord>(
  actor: Actor,
  input: RecordInput,
  find: Finder<T>,
  create: (write: ShiftWrite, base: ShiftRecord) => Promise<T>,
): Promise<T> {
  const { db, user, now } = actor;
  return db.transaction().execute(async (trx) => {
    const write = await lockShift(trx, input.shiftId);
    const stored = await find(trx, input.id);
    if (stored) return repeatOf(user, stored);
    if (!write) throw shiftErrors.shift_unknown();

    const { at, marks } = admit(write.shift, user.id, input.createdAt, now());
    const record = await create(write, {
      id: input.id,
      shiftId: input.shiftId,
      userId: user.id,
      createdAt: at,
      marks,
      voided: null,
    });
    if (marks.includes('late')) await noteLate(actor, write);
    return record;
  });
}

/** Copies a record's void onto its row, or onto the row of a record that stands and falls with it. */
export async function storeVoid(
  { trx, branch }: ShiftWrite,
  table: RecordTable,
  id: string,
  record: ShiftRecord,
): Promise<void> {
  const { marks, voided, seq } = toRecordColumns(record, branch.seq);
  await trx.updateTable(table).set({ marks, voided, seq }).where('id', '=', id).execute();
}

export interface Voidable<T> {
  table: RecordTable;
  find: Finder<T>;
  /** Takes back the record's effects, or refuses because a later record rests on it. */
  undo: (write: ShiftWrite, record: T, now: Date) => Promise<void>;
}

/** Voiding twice has the effect of voiding once. */
export function voidRecord<T extends ShiftRecord>(
  actor: Actor,
  id: string,
  input: VoidInput,
  { table, find, undo }: Voidable<T>,
): Promise<T> {
  const { db, user, now } = actor;
  return db.transaction().execute(async (trx) => {
    const write = found(await lockShift(trx, found(await find(trx, id)).shiftId));
    const record = found(await find(trx, id));
    if (record.voided && record.userId === user.id) return record;

    const { at, marks } = admit(write.shift, user.id, input.createdAt, now());
    const voided = {
      ...record,
      marks: [...record.marks, ...marks],
      voided: { reason: input.reason, userId: user.id, at },
    };
    await storeVoid(write, table, id, voided);
    await undo(write, voided, now());
    if (marks.includes('late')) await noteLate(actor, write);
    return found(await find(trx, id));
  });
}
