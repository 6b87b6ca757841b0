import type { ParsedOf } from '@crm/core/contract';
import { fromMinor, fromMinorOrNull, toMinor, toMinorOrNull, type Money } from '@crm/core/money';
import { shiftErrors, type Shift, type ShiftFilter, type shiftsApi, type ShiftStatus } from '@crm/core/shifts';
import { bit, type Bit, type Database } from '../../platform/database.ts';
import { paginate } from '../../platform/paging.ts';
import type { Actor } from '../../platform/route.ts';
import { checkOwner } from '../branches/index.ts';
import { joinMarks, splitMarks } from './records.ts';

interface ShiftColumns {
  id: string;
  branchId: string;
  userId: string;
  status: ShiftStatus;
  businessDay: string;
  openedAt: string;
  closedAt: string | null;
  openingCash: number;
  lastCount: number | null;
  countedCash: number | null;
  version: number;
  submittedAt: string | null;
  submittedForOwner: Bit;
  reviewedBy: string | null;
  reviewedAt: string | null;
  rejectReason: string | null;
  marks: string;
  /** Whether the report has flags, for ordering the inbox. */
  flagged: Bit;
  /** The submitted report's totals and flags, kept for lists. Null once something later has changed them. */
  summary: string | null;
  /** Frozen at approval. */
  approvedTotals: string | null;
}

declare module '../../platform/database.ts' {
  interface Tables {
    shifts: ShiftColumns;
  }
}

export type ShiftRow = ShiftColumns & { userName: string };

export const selectShifts = (db: Database) =>
  db
    .selectFrom('shifts')
    .innerJoin('users', 'users.id', 'shifts.userId')
    .selectAll('shifts')
    .select('users.name as userName');

export function filteredShifts(db: Database, { branchId, userId, from, to }: ShiftFilter) {
  let query = selectShifts(db);
  if (branchId) query = query.where('branchId', '=', branchId);
  if (userId) query = query.where('userId', '=', userId);
  if (from) query = query.where('businessDay', '>=', from);
  if (to) query = query.where('businessDay', '<=', to);
  return query;
}

export const findShift = (db: Database, id: string): Promise<ShiftRow | undefined> =>
  selectShifts(db).where('shifts.id', '=', id).executeTakeFirst();

export async function visibleShift({ db, user }: Actor, id: string): Promise<ShiftRow> {
  const row = await findShift(db, id);
  if (!row) throw shiftErrors.shift_unknown();
  checkOwner(user, row.userId);
  return row;
}

/** A page of shifts, newest first. An employee gets only her own. */
export function visibleShifts({ db, user }: Actor, query: ParsedOf<typeof shiftsApi.list>['query']) {
  if (query.userId) checkOwner(user, query.userId);
  const visible = filteredShifts(db, user.role === 'admin' ? query : { ...query, userId: user.id });
  const chosen = query.status ? visible.where('status', '=', query.status) : visible;
  return paginate(chosen, query, { by: ['openedAt', 'shifts.id'], descending: true, item: (row) => row });
}

export async function lastCountIn(db: Database, branchId: string): Promise<Money | null> {
  const latest = await db
    .selectFrom('shifts')
    .select('countedCash')
    .where('branchId', '=', branchId)
    .where('countedCash', 'is not', null)
    .orderBy('openedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return fromMinorOrNull(latest?.countedCash ?? null);
}

export function toShift({ flagged, summary, approvedTotals, ...row }: ShiftRow): Shift {
  return {
    ...row,
    openingCash: fromMinor(row.openingCash),
    lastCount: fromMinorOrNull(row.lastCount),
    countedCash: fromMinorOrNull(row.countedCash),
    submittedForOwner: !!row.submittedForOwner,
    marks: splitMarks(row.marks),
  };
}

export function toShiftColumns({ userName, ...shift }: Shift) {
  return {
    ...shift,
    openingCash: toMinor(shift.openingCash),
    lastCount: toMinorOrNull(shift.lastCount),
    countedCash: toMinorOrNull(shift.countedCash),
    submittedForOwner: bit(shift.submittedForOwner),
    marks: joinMarks(shift.marks),
  };
}

export async function saveShift(
  db: Database,
  shift: Shift,
  derived: Partial<Pick<ShiftColumns, 'flagged' | 'summary' | 'approvedTotals'>>,
) {
  const { id, ...columns } = toShiftColumns(shift);
  await db
    .updateTable('shifts')
    .set({ ...columns, ...derived })
    .where('id', '=', id)
    .execute();
}
