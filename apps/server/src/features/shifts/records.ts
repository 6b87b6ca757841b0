import type { Mark, ShiftRecord } from '@crm/core/shifts';
import { fromJsonOrNull } from '../../platform/database.ts';

/** The columns that every table of shift records starts with. */
export interface RecordColumns {
  id: string;
  shiftId: string;
  userId: string;
  createdAt: string;
  marks: string;
  voided: string | null;
  /** The branch's write that last changed it. */
  seq: number;
}

export type RecordTable = 'sales' | 'returns' | 'cash_operations' | 'debts' | 'debt_payments';

export const joinMarks = (marks: Mark[]): string => [...new Set(marks)].join(' ');
export const splitMarks = (marks: string): Mark[] => (marks === '' ? [] : (marks.split(' ') as Mark[]));

export function toRecord({ id, shiftId, userId, createdAt, marks, voided }: RecordColumns): ShiftRecord {
  return { id, shiftId, userId, createdAt, marks: splitMarks(marks), voided: fromJsonOrNull(voided) };
}

export function toRecordColumns(
  { id, shiftId, userId, createdAt, marks, voided }: ShiftRecord,
  seq: number,
): RecordColumns {
  return { id, shiftId, userId, createdAt, marks: joinMarks(marks), voided: voided && JSON.stringify(voided), seq };
}
