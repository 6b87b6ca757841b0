import { compare, isPositive, subtract, sum, ZERO, type Money } from '../money/index.ts';
import { isLive, type ShiftRecord } from '../shifts/index.ts';
import type { Day } from '../time/index.ts';
import {
  debtErrors,
  type Debt,
  type DebtPayment,
  type DebtPaymentInput,
  type DebtRecord,
  type DebtTerms,
  type Priority,
} from './contract.ts';

export interface Debtor {
  id: string;
  name: string;
  phone: string | null;
}

/** The debtor that the terms name: the known one, or a new one under the given or a fresh id. */
export function debtorFor(terms: DebtTerms, known: Debtor | undefined, newId: () => string): Debtor {
  if (known) return { ...known, phone: terms.phone ?? known.phone };
  if (!terms.debtorName) throw debtErrors.debtor_needed();
  return { id: terms.debtorId ?? newId(), name: terms.debtorName, phone: terms.phone ?? null };
}

export function newDebt(
  base: ShiftRecord,
  debtor: Debtor,
  terms: DebtTerms & { branchId: string; amount: Money; saleId?: string; cashLent?: boolean },
): DebtRecord {
  return {
    ...base,
    branchId: terms.branchId,
    createdInShiftId: base.shiftId,
    saleId: terms.saleId ?? null,
    debtorId: debtor.id,
    debtorName: debtor.name,
    phone: debtor.phone,
    amount: terms.amount,
    dueDate: terms.dueDate,
    priority: terms.priority ?? 'normal',
    cashLent: terms.cashLent ?? false,
  };
}

export const paidBy = (payments: DebtPayment[]): Money => sum(payments.filter(isLive).map((payment) => payment.amount));

export const remainingOf = (debt: DebtRecord, paid: Money): Money =>
  isLive(debt) && paid !== debt.amount ? subtract(debt.amount, paid) : ZERO;

/** `today` is the branch's date. Due today is not overdue. */
export function withBalance(debt: DebtRecord, paid: Money, today: Day): Debt {
  const remaining = remainingOf(debt, paid);
  const isOpen = isPositive(remaining);
  return { ...debt, paid, remaining, status: isOpen ? 'open' : 'closed', overdue: isOpen && debt.dueDate < today };
}

const PRIORITY_RANKS: Record<Priority, number> = { high: 0, normal: 1, low: 2 };
export const CLOSED_RANK = 3;

/** Lists sort by this and then by due date, which puts the overdue first within a priority. */
export const debtRank = (priority: Priority, isOpen: boolean): number =>
  isOpen ? PRIORITY_RANKS[priority] : CLOSED_RANK;

export function newDebtPayment(
  base: ShiftRecord,
  input: DebtPaymentInput,
  debt: DebtRecord,
  earlier: DebtPayment[],
): DebtPayment {
  const remaining = remainingOf(debt, paidBy(earlier));
  if (compare(input.amount, remaining) > 0) throw debtErrors.overpayment({ remaining });
  return {
    ...base,
    debtId: debt.id,
    debtorName: debt.debtorName,
    amount: input.amount,
    method: input.method ?? 'cash',
  };
}

export function checkDebtUnpaid(payments: DebtPayment[]): void {
  if (payments.some(isLive)) throw debtErrors.debt_has_payments();
}

export function checkDebtVoidable(debt: DebtRecord, payments: DebtPayment[]): void {
  if (debt.saleId) throw debtErrors.debt_from_sale();
  checkDebtUnpaid(payments);
}

/** `refunded` is the repaid money that returns have handed back; the other payments must still cover it. */
export function checkPaymentVoidable(payment: DebtPayment, payments: DebtPayment[], refunded: Money): void {
  if (payment.method === 'return') throw debtErrors.payment_from_return();
  const others = payments.filter(({ id, method }) => id !== payment.id && method !== 'return');
  if (compare(paidBy(others), refunded) < 0) throw debtErrors.payment_refunded();
}
