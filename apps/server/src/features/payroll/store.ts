import { found } from '@crm/core/contract';
import { fromMinor, toMinor } from '@crm/core/money';
import type { Adjustment, KpiElement, KpiEntry } from '@crm/core/payroll';
import { bit, fromJsonOrNull, type Bit, type Database } from '../../platform/database.ts';

type ElementRow = Omit<KpiElement, 'weight' | 'archived'> & { weight: number; archived: Bit };

interface EntryRow extends Omit<KpiEntry, 'amount'> {
  amount: number;
  /** The admin who typed it. Null for one worked out from approved shifts. */
  enteredBy: string | null;
}

interface AdjustmentRow extends Omit<Adjustment, 'amount' | 'voided'> {
  amount: number;
  createdBy: string;
  createdAt: string;
  voided: string | null;
}

declare module '../../platform/database.ts' {
  interface Tables {
    kpi_elements: ElementRow;
    kpi_entries: EntryRow;
    payroll_adjustments: AdjustmentRow;
  }
}

export const toElement = (row: ElementRow): KpiElement => ({
  ...row,
  weight: fromMinor(row.weight),
  archived: !!row.archived,
});

export const toElementRow = (element: KpiElement): ElementRow => ({
  ...element,
  weight: toMinor(element.weight),
  archived: bit(element.archived),
});

export function toAdjustment({ createdBy, createdAt, ...row }: AdjustmentRow): Adjustment {
  return { ...row, amount: fromMinor(row.amount), voided: fromJsonOrNull(row.voided) };
}

export async function readElement(db: Database, id: string): Promise<KpiElement> {
  return toElement(found(await db.selectFrom('kpi_elements').selectAll().where('id', '=', id).executeTakeFirst()));
}

export async function checkUserExists(db: Database, id: string): Promise<void> {
  found(await db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst());
}
