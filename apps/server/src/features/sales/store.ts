import { fromMinor } from '@crm/core/money';
import type { CartRemoval, Sale, SaleReturn } from '@crm/core/sales';
import { fromJson, fromJsonOrNull, type Database } from '../../platform/database.ts';
import { splitMarks, toRecord, type RecordColumns } from '../shifts/index.ts';

interface SaleRow extends RecordColumns {
  branchId: string;
  number: string;
  total: number;
  payments: string;
  rounding: number;
  debtId: string | null;
  lines: string;
  /** Each line's unit cost when the sale arrived. It has a column of its own so that no reply carries it. */
  costs: string;
}

interface ReturnRow extends RecordColumns {
  saleId: string;
  saleNumber: string;
  total: number;
  refunds: string;
  repaid: number;
  rounding: number;
  lines: string;
}

type RemovalRow = RecordColumns & Pick<CartRemoval, 'kind' | 'name'> & { amount: number };

declare module '../../platform/database.ts' {
  interface Tables {
    sales: SaleRow;
    returns: ReturnRow;
    cart_removals: RemovalRow;
  }
}

/** What a report needs of a sale. */
export function toSaleFigures(row: Pick<SaleRow, 'id' | 'total' | 'payments' | 'rounding' | 'marks' | 'voided'>) {
  return {
    id: row.id,
    total: fromMinor(row.total),
    payments: fromJson<Sale['payments']>(row.payments),
    rounding: fromMinor(row.rounding),
    marks: splitMarks(row.marks),
    voided: fromJsonOrNull<Sale['voided']>(row.voided),
  };
}

export function toSale(row: SaleRow): Sale {
  const { branchId, number, debtId } = row;
  const figures = toSaleFigures(row);
  return {
    ...toRecord(row),
    ...figures,
    branchId,
    number,
    debtId,
    method: figures.payments[0]?.method ?? 'cash',
    lines: fromJson(row.lines),
  };
}

export function toReturn(row: ReturnRow): SaleReturn {
  return {
    ...toRecord(row),
    saleId: row.saleId,
    saleNumber: row.saleNumber,
    lines: fromJson(row.lines),
    total: fromMinor(row.total),
    refunds: fromJson(row.refunds),
    repaid: fromMinor(row.repaid),
    rounding: fromMinor(row.rounding),
  };
}

export const toCartRemoval = (row: RemovalRow): CartRemoval => ({
  ...toRecord(row),
  kind: row.kind,
  name: row.name,
  amount: fromMinor(row.amount),
});

export async function findSale(db: Database, id: string): Promise<Sale | undefined> {
  const row = await db.selectFrom('sales').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toSale(row);
}

export async function findReturn(db: Database, id: string): Promise<SaleReturn | undefined> {
  const row = await db.selectFrom('returns').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toReturn(row);
}

export async function findRemoval(db: Database, id: string): Promise<CartRemoval | undefined> {
  const row = await db.selectFrom('cart_removals').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toCartRemoval(row);
}

export async function returnsOf(db: Database, saleId: string): Promise<SaleReturn[]> {
  return (await db.selectFrom('returns').selectAll().where('saleId', '=', saleId).orderBy('createdAt').execute()).map(
    toReturn,
  );
}

export async function costsOf(db: Database, saleId: string): Promise<(number | null)[]> {
  return fromJson(
    (await db.selectFrom('sales').select('costs').where('id', '=', saleId).executeTakeFirstOrThrow()).costs,
  );
}
