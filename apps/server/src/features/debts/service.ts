import { found } from '@crm/core/contract';
import {
  checkDebtVoidable,
  checkPaymentVoidable,
  debtorFor,
  debtRank,
  newDebt,
  newDebtPayment,
  paidBy,
  remainingOf,
  type DebtPayment,
  type DebtPaymentInput,
  type DebtRecord,
  type DebtTerms,
} from '@crm/core/debts';
import { fromMinor, isPositive, sum, toMinor, type Money } from '@crm/core/money';
import { shiftErrors, type ShiftRecord } from '@crm/core/shifts';
import { randomUUID } from 'node:crypto';
import { bit } from '../../platform/database.ts';
import type { Actor } from '../../platform/route.ts';
import { addRecord, toRecordColumns, type ShiftWrite, type Voidable } from '../shifts/index.ts';
import { findDebt, findPayment, paymentsOf } from './store.ts';

export async function insertDebt(
  { trx, branch }: ShiftWrite,
  base: ShiftRecord,
  terms: DebtTerms & { amount: Money; saleId?: string; cashLent?: boolean },
): Promise<DebtRecord> {
  const known = await trx
    .selectFrom('debtors')
    .selectAll()
    .where('id', '=', terms.debtorId ?? '')
    .executeTakeFirst();
  if (known && known.branchId !== branch.id) throw shiftErrors.other_branch();
  const debtor = debtorFor(terms, known, randomUUID);
  await trx
    .insertInto('debtors')
    .values({ ...debtor, branchId: branch.id })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ phone: debtor.phone }))
    .execute();

  const debt = newDebt(base, debtor, { ...terms, branchId: branch.id });
  const { createdInShiftId, ...fields } = debt;
  await trx
    .insertInto('debts')
    .values({
      ...fields,
      ...toRecordColumns(debt, branch.seq),
      amount: toMinor(debt.amount),
      paid: 0,
      rank: debtRank(debt.priority, true),
      cashLent: bit(debt.cashLent),
    })
    .execute();
  return debt;
}

/** Follows every change to a debt or its payments. The new `seq` also carries the change to the phones. */
export async function refreshBalance({ trx, branch }: ShiftWrite, debtId: string): Promise<void> {
  const debt = found(await findDebt(trx, debtId));
  const paid = paidBy(await paymentsOf(trx, debtId));
  await trx
    .updateTable('debts')
    .set({ paid: toMinor(paid), rank: debtRank(debt.priority, isPositive(remainingOf(debt, paid))), seq: branch.seq })
    .where('id', '=', debtId)
    .execute();
}

export async function insertPayment(write: ShiftWrite, payment: DebtPayment): Promise<DebtPayment> {
  await write.trx
    .insertInto('debt_payments')
    .values({ ...payment, ...toRecordColumns(payment, write.branch.seq), amount: toMinor(payment.amount) })
    .execute();
  await refreshBalance(write, payment.debtId);
  return payment;
}

export function payDebt(actor: Actor, debtId: string, input: DebtPaymentInput): Promise<DebtPayment> {
  return addRecord(actor, input, findPayment, async (write, base) => {
    const debt = found(await findDebt(write.trx, debtId));
    if (debt.branchId !== write.branch.id) throw shiftErrors.other_branch();
    return insertPayment(write, newDebtPayment(base, input, debt, await paymentsOf(write.trx, debtId)));
  });
}

export const voidableDebt: Voidable<DebtRecord> = {
  table: 'debts',
  find: findDebt,
  async undo(write, debt) {
    checkDebtVoidable(debt, await paymentsOf(write.trx, debt.id));
    await refreshBalance(write, debt.id);
  },
};

export const voidablePayment: Voidable<DebtPayment> = {
  table: 'debt_payments',
  find: findPayment,
  async undo(write, payment) {
    const refunds = await write.trx
      .selectFrom('debts')
      .innerJoin('returns', 'returns.saleId', 'debts.saleId')
      .select('repaid')
      .where('debts.id', '=', payment.debtId)
      .where('returns.voided', 'is', null)
      .execute();
    checkPaymentVoidable(
      payment,
      await paymentsOf(write.trx, payment.debtId),
      sum(refunds.map(({ repaid }) => fromMinor(repaid))),
    );
    await refreshBalance(write, payment.debtId);
  },
};
