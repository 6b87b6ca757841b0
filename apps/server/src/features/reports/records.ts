import { fromMinorOrNull } from '@crm/core/money';
import type { FailedRecord, ReportRecords, ShiftRecords } from '@crm/core/reports';
import type { Database } from '../../platform/database.ts';
import { toCashOperation } from '../cash/index.ts';
import { toDebtPayment, toDebtRecord } from '../debts/index.ts';
import { toCartRemoval, toReturn, toSale, toSaleFigures } from '../sales/index.ts';

declare module '../../platform/database.ts' {
  interface Tables {
    failed_records: Omit<FailedRecord, 'amount'> & { userId: string; amount: number | null };
  }
}

// PostgreSQL refuses an empty list.
const orNone = (ids: string[]) => (ids.length > 0 ? ids : ['']);

export async function failedIn(db: Database, shiftIds: string[]): Promise<FailedRecord[]> {
  const rows = await db
    .selectFrom('failed_records')
    .selectAll()
    .where('shiftId', 'in', orNone(shiftIds))
    .orderBy('createdAt')
    .execute();
  return rows.map(({ userId, amount, ...row }) => ({ ...row, amount: fromMinorOrNull(amount) }));
}

async function allButSales(db: Database, shiftIds: string[], since: number) {
  const ids = orNone(shiftIds);
  const returns = await db
    .selectFrom('returns')
    .selectAll()
    .where('shiftId', 'in', ids)
    .where('seq', '>', since)
    .execute();
  const entries = await db
    .selectFrom('cash_operations')
    .selectAll()
    .where('shiftId', 'in', ids)
    .where('seq', '>', since)
    .execute();
  const debts = await db.selectFrom('debts').selectAll().where('shiftId', 'in', ids).where('seq', '>', since).execute();
  const payments = await db
    .selectFrom('debt_payments')
    .selectAll()
    .where('shiftId', 'in', ids)
    .where('seq', '>', since)
    .execute();
  const removals = await db
    .selectFrom('cart_removals')
    .selectAll()
    .where('shiftId', 'in', ids)
    .where('seq', '>', since)
    .execute();
  return {
    returns: returns.map(toReturn),
    cashOperations: entries.map(toCashOperation),
    debts: debts.map(toDebtRecord),
    debtPayments: payments.map(toDebtPayment),
    cartRemovals: removals.map(toCartRemoval),
  };
}

/** The records of these shifts that changed after the branch's write number `since`. */
export async function recordsIn(db: Database, shiftIds: string[], since = 0): Promise<Omit<ShiftRecords, 'failed'>> {
  const sales = await db
    .selectFrom('sales')
    .selectAll()
    .where('shiftId', 'in', orNone(shiftIds))
    .where('seq', '>', since)
    .execute();
  return { sales: sales.map(toSale), ...(await allButSales(db, shiftIds, since)) };
}

export async function reportRecords(db: Database, shiftId: string): Promise<ReportRecords> {
  const sales = await db
    .selectFrom('sales')
    .select(['id', 'total', 'payments', 'rounding', 'marks', 'voided'])
    .where('shiftId', '=', shiftId)
    .execute();
  return {
    sales: sales.map(toSaleFigures),
    ...(await allButSales(db, [shiftId], 0)),
    failed: await failedIn(db, [shiftId]),
  };
}
