import { z } from 'zod';
import { cashOperation } from '../cash/index.ts';
import { debtPayment, debtRecord } from '../debts/index.ts';
import { amount } from '../money/index.ts';
import { cartRemoval, sale, saleReturn, type Sale } from '../sales/index.ts';

/** A queued item that the server refused. It stands on the report, outside the totals, until it is repaired. */
export const failedRecord = z.object({
  id: z.string(),
  shiftId: z.string(),
  path: z.string(),
  amount: amount.nullable(),
  code: z.string(),
  message: z.string(),
  createdAt: z.string(),
  settledReason: z.string().nullable().describe('Why the cashier gave it up, if she did'),
});
export type FailedRecord = z.output<typeof failedRecord>;

export const shiftRecords = z.object({
  sales: z.array(sale),
  returns: z.array(saleReturn),
  cashOperations: z.array(cashOperation),
  debts: z.array(debtRecord),
  debtPayments: z.array(debtPayment),
  cartRemovals: z.array(cartRemoval),
  failed: z.array(failedRecord),
});
export type ShiftRecords = z.output<typeof shiftRecords>;
export type RecordKind = keyof ShiftRecords;

/** A report needs no sale's lines, and the server leaves them unread. */
export type ReportRecords = Omit<ShiftRecords, 'sales'> & {
  sales: Pick<Sale, 'id' | 'total' | 'payments' | 'rounding' | 'marks' | 'voided'>[];
};
