import { found } from '@crm/core/contract';
import { shiftFlags, shiftTotals, totalsFor, type Flag, type Report, type Totals } from '@crm/core/reports';
import type { Shift } from '@crm/core/shifts';
import type { User } from '@crm/core/staff';
import { setImmediate } from 'node:timers/promises';
import { bit, fromJsonOrNull, type Database } from '../../platform/database.ts';
import { readBranch, toBranch } from '../branches/index.ts';
import { findShift, saveShift, toShift, type ShiftRow, type ShiftWrite } from '../shifts/index.ts';
import { historyOf } from './history.ts';
import { reportRecords } from './records.ts';

export interface Summary {
  totals: Totals;
  flags: Flag[];
  revised: Totals | null;
}

/** Once approved, the totals are the frozen ones, and whatever came later shows only in `revised`. */
export async function summarize(db: Database, shift: Shift, approvedTotals: string | null): Promise<Summary> {
  const records = await reportRecords(db, shift.id);
  const current = shiftTotals(shift, records);
  const totals = fromJsonOrNull<Totals>(approvedTotals) ?? current;
  return {
    totals,
    flags: shiftFlags(shift, records, totals),
    revised: shift.marks.includes('after_approval') ? current : null,
  };
}

/** Saves the write's shift with its summary worked out afresh. An editable shift keeps none: its records still move. */
export async function refreshSummary({ trx, shift }: ShiftWrite): Promise<Summary> {
  const { approvedTotals } = found(await findShift(trx, shift.id));
  const summary = await summarize(trx, shift, approvedTotals);
  const isClosed = shift.status === 'submitted' || shift.status === 'approved';
  await saveShift(trx, shift, {
    flagged: bit(summary.flags.length > 0),
    summary: isClosed ? JSON.stringify(summary) : null,
    approvedTotals: shift.status === 'approved' ? JSON.stringify(summary.totals) : null,
  });
  return summary;
}

export async function summaryOf(db: Database, row: ShiftRow): Promise<Summary> {
  return fromJsonOrNull<Summary>(row.summary) ?? summarize(db, toShift(row), row.approvedTotals);
}

/** For lists, outside a transaction. Each summary that has to be worked out first lets the tills' requests through. */
export async function listedSummary(db: Database, row: ShiftRow): Promise<Summary> {
  if (row.summary === null) await setImmediate();
  return summaryOf(db, row);
}

export async function reportOf(db: Database, viewer: User, row: ShiftRow): Promise<Report> {
  const branch = toBranch(await readBranch(db, row.branchId));
  const { totals, flags, revised } = await summaryOf(db, row);
  const shown = (figures: Totals) => totalsFor(viewer, branch, figures);
  const history = await historyOf(db, row.id);
  return {
    ...toShift(row),
    ...shown(totals),
    shiftId: row.id,
    branchName: branch.name,
    timezone: branch.timezone,
    flags,
    revised: revised && shown(revised),
    history: history.map((event) => ({ ...event, totals: event.totals && shown(event.totals) })),
  };
}
