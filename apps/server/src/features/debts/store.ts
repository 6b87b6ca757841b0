import { withBalance, type Debt, type DebtPayment, type DebtRecord, type Priority } from '@crm/core/debts';
import { fromMinor } from '@crm/core/money';
import type { Day } from '@crm/core/time';
import type { Bit, Database } from '../../platform/database.ts';
import { toRecord, type RecordColumns } from '../shifts/index.ts';

interface DebtRow extends RecordColumns {
  branchId: string;
  saleId: string | null;
  debtorId: string;
  debtorName: string;
  phone: string | null;
  amount: number;
  /** With `rank`, kept in step with the payments so that lists can sort by an index. */
  paid: number;
  rank: number;
  dueDate: string;
  priority: Priority;
  cashLent: Bit;
}

interface PaymentRow extends RecordColumns {
  debtId: string;
  debtorName: string;
  amount: number;
  method: DebtPayment['method'];
}

declare module '../../platform/database.ts' {
  interface Tables {
    debtors: { id: string; branchId: string; name: string; phone: string | null };
    debts: DebtRow;
    debt_payments: PaymentRow;
  }
}

export function toDebtRecord(row: DebtRow): DebtRecord {
  const { branchId, saleId, debtorId, debtorName, phone, dueDate, priority } = row;
  const terms = {
    debtorId,
    debtorName,
    phone,
    amount: fromMinor(row.amount),
    dueDate,
    priority,
    cashLent: !!row.cashLent,
  };
  return { ...toRecord(row), branchId, createdInShiftId: row.shiftId, saleId, ...terms };
}

export const toDebt = (row: DebtRow, today: Day): Debt => withBalance(toDebtRecord(row), fromMinor(row.paid), today);

export function toDebtPayment(row: PaymentRow): DebtPayment {
  return {
    ...toRecord(row),
    debtId: row.debtId,
    debtorName: row.debtorName,
    amount: fromMinor(row.amount),
    method: row.method,
  };
}

export async function findDebt(db: Database, id: string): Promise<DebtRecord | undefined> {
  const row = await db.selectFrom('debts').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toDebtRecord(row);
}

export async function findPayment(db: Database, id: string): Promise<DebtPayment | undefined> {
  const row = await db.selectFrom('debt_payments').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toDebtPayment(row);
}

export async function paymentsOf(db: Database, ...debtIds: string[]): Promise<DebtPayment[]> {
  if (debtIds.length === 0) return [];
  const rows = await db
    .selectFrom('debt_payments')
    .selectAll()
    .where('debtId', 'in', debtIds)
    .orderBy('createdAt')
    .orderBy('seq')
    .execute();
  return rows.map(toDebtPayment);
}
