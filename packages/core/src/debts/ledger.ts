import { add, ZERO, type Money } from '../money/index.ts';
import { isLive } from '../shifts/index.ts';
import type { Day } from '../time/index.ts';
import type { Debt, DebtPayment, DebtRecord } from './contract.ts';
import { debtRank, withBalance, type Debtor } from './rules.ts';

const byText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** A branch's debts with their balances, in the order of the server's list. */
export function ledgerOf(debts: Iterable<DebtRecord>, payments: Iterable<DebtPayment>, today: Day): Debt[] {
  const paid = new Map<string, Money>();
  for (const payment of payments) {
    const earlier = paid.get(payment.debtId);
    if (isLive(payment)) paid.set(payment.debtId, earlier ? add(earlier, payment.amount) : payment.amount);
  }
  const rank = ({ priority, status }: Debt) => debtRank(priority, status === 'open');
  return Array.from(debts, (debt) => withBalance(debt, paid.get(debt.id) ?? ZERO, today)).sort(
    (a, b) => rank(a) - rank(b) || byText(a.dueDate, b.dueDate) || byText(a.id, b.id),
  );
}

export interface DebtorBalance extends Debtor {
  owed: Money;
  overdue: boolean;
}

/** Everyone who has had a debt, the latest borrower first, with the latest phone given and all that they owe. */
export function debtorsIn(ledger: readonly Debt[]): DebtorBalance[] {
  const debtors = new Map<string, DebtorBalance>();
  for (const debt of [...ledger].sort((a, b) => byText(b.createdAt, a.createdAt))) {
    const later = debtors.get(debt.debtorId);
    debtors.set(debt.debtorId, {
      id: debt.debtorId,
      name: debt.debtorName,
      phone: later?.phone ?? debt.phone,
      owed: add(later?.owed ?? ZERO, debt.remaining),
      overdue: !!later?.overdue || debt.overdue,
    });
  }
  return [...debtors.values()];
}
