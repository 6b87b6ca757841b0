import { cashApi } from '@crm/core/cash';
import { found, type Endpoint } from '@crm/core/contract';
import { checkDebtUnpaid, checkDebtVoidable, checkPaymentVoidable, debtsApi } from '@crm/core/debts';
import type { Money } from '@crm/core/money';
import { checkSaleVoidable, repaidRefunds, salesApi } from '@crm/core/sales';
import { shiftErrors, voidInput, type ShiftRecord } from '@crm/core/shifts';
import type { Books } from './books';
import { parse, pathOf, stockChanges, type Desk } from './desk';
import type { Draft, Kind, RecordOf } from './item';
import type { View } from './view';

export type VoidableKind = Exclude<Kind, 'cartRemovals'>;

/** Given the record as voided, refuses if a later one rests on it, or says what falls with it. */
type Undo<K extends Kind> = (record: RecordOf<K>, view: View) => { endpoint: Endpoint; amount: Money; draft: Draft };

const along = <T extends ShiftRecord>(record: T | undefined, { voided }: ShiftRecord): T[] =>
  record ? [{ ...record, voided }] : [];

const UNDO: { [K in VoidableKind]: Undo<K> } = {
  sales(sale, view) {
    checkSaleVoidable(view.where('returns', ({ saleId }) => saleId === sale.id));
    checkDebtUnpaid(view.paymentsOf(sale.debtId));
    const records = { sales: [sale], debts: along(view.find('debts', sale.debtId), sale) };
    return { endpoint: salesApi.void, amount: sale.total, draft: { records, stock: stockChanges(sale.lines, 1) } };
  },
  returns(one, view) {
    const records = { returns: [one], debtPayments: along(view.find('debtPayments', one.id), one) };
    return { endpoint: salesApi.voidReturn, amount: one.total, draft: { records, stock: stockChanges(one.lines, -1) } };
  },
  cashOperations: (entry) => ({
    endpoint: cashApi.void,
    amount: entry.amount,
    draft: { records: { cashOperations: [entry] } },
  }),
  debts(debt, view) {
    checkDebtVoidable(debt, view.paymentsOf(debt.id));
    return { endpoint: debtsApi.void, amount: debt.amount, draft: { records: { debts: [debt] } } };
  },
  debtPayments(payment, view) {
    const saleId = view.find('debts', payment.debtId)?.saleId;
    const refunded = repaidRefunds(view.where('returns', (one) => one.saleId === saleId));
    checkPaymentVoidable(payment, view.paymentsOf(payment.debtId), refunded);
    return { endpoint: debtsApi.voidPayment, amount: payment.amount, draft: { records: { debtPayments: [payment] } } };
  },
};

export function voidAction({ world }: Books, view: View, desk: Desk) {
  return <K extends VoidableKind>(kind: K, id: string, reason: string): Promise<RecordOf<K>> =>
    desk.act(async () => {
      const record: RecordOf<K> = found(view.find(kind, id));
      if (record.voided) return record;
      if (record.userId !== world.userId) throw shiftErrors.not_your_shift();
      if (!view.shifts().some((shift) => shift.id === record.shiftId)) throw shiftErrors.shift_closed();
      const shift = desk.editableShift(record.shiftId);

      const at = world.now().toISOString();
      const body = parse(voidInput, { id: world.newId(), reason, createdAt: at });
      const voided = { ...record, voided: { reason: body.reason, userId: world.userId, at } };
      const { endpoint, amount, draft } = UNDO[kind](voided, view);
      await desk.queue(shift, { action: 'void', path: pathOf(endpoint, id), body, needs: [id], amount, draft });
      return voided;
    });
}
