import { z } from 'zod';
import { cashKind, type CashKind, type CashOperation } from '../cash/index.ts';
import { add, amount, subtract, sum, type Money } from '../money/index.ts';
import { byMethod, cashRefundOf, partOf, type Method } from '../sales/index.ts';
import { isLive, type Shift } from '../shifts/index.ts';
import type { ReportRecords } from './records.ts';

export const categoryTotal = z.object({
  categoryId: z.string(),
  name: z.string(),
  kind: cashKind,
  isTransfer: z.boolean(),
  count: z.int(),
  total: amount,
});
export type CategoryTotal = z.output<typeof categoryTotal>;

export const totals = z.object({
  salesCount: z.int(),
  salesTotal: amount,
  byMethod,
  rounding: amount,
  returnsTotal: amount,
  takings: amount.describe('Sales less returns'),
  incomeTotal: amount,
  expenseTotal: amount,
  byCategory: z.array(categoryTotal),
  debtsIssued: amount,
  debtPayments: amount,
  openingCash: amount,
  drawer: z
    .object({
      debtPayments: amount,
      income: amount,
      expenses: amount,
      refunds: amount,
      lent: amount,
      transfersIn: amount,
      transfersOut: amount,
    })
    .describe('What moved the drawer besides cash sales and rounding'),
  expectedCash: amount.nullable().describe('Null for a cashier until a blind count is saved'),
  countedCash: amount.nullable(),
  difference: amount.nullable(),
});
export type Totals = z.output<typeof totals>;

const total = (records: { amount: Money }[]) => sum(records.map((record) => record.amount));
const inCash = <T extends { method: string }>(records: T[]) => records.filter((record) => record.method === 'cash');

/** Entries made before and after a category changed its meaning stay apart. */
export const categoryKey = (entry: Pick<CashOperation, 'categoryId' | 'kind' | 'isTransfer'>) =>
  `${entry.categoryId} ${entry.kind} ${entry.isTransfer}`;

function totalsByCategory(entries: CashOperation[]): CategoryTotal[] {
  const groups = new Map<string, CategoryTotal>();
  for (const entry of entries) {
    const { categoryId, categoryName: name, kind, isTransfer } = entry;
    const group = groups.get(categoryKey(entry));
    if (group) Object.assign(group, { count: group.count + 1, total: add(group.total, entry.amount) });
    else groups.set(categoryKey(entry), { categoryId, name, kind, isTransfer, count: 1, total: entry.amount });
  }
  return [...groups].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, group]) => group);
}

/** The shift report's figures. The phone runs this offline, and the server runs it for review. */
export function shiftTotals(shift: Pick<Shift, 'openingCash' | 'countedCash'>, records: ReportRecords): Totals {
  const sales = records.sales.filter(isLive);
  const returns = records.returns.filter(isLive);
  const entries = records.cashOperations.filter(isLive);
  const debts = records.debts.filter(isLive);
  const payments = records.debtPayments.filter((payment) => isLive(payment) && payment.method !== 'return');

  const paidBy = (method: Method) => sum(sales.map((sale) => partOf(sale, method)));
  const entered = (kind: CashKind, isTransfer: boolean) =>
    entries.filter((entry) => entry.kind === kind && entry.isTransfer === isTransfer);

  const byMethod = { cash: paidBy('cash'), card: paidBy('card'), terminal: paidBy('terminal'), debt: paidBy('debt') };
  const salesTotal = sum(Object.values(byMethod));
  const returnsTotal = sum(returns.map((one) => one.total));
  const rounding = sum(sales.map((sale) => sale.rounding));
  const drawer = {
    debtPayments: total(inCash(payments)),
    income: total(inCash(entered('income', false))),
    expenses: total(inCash(entered('expense', false))),
    refunds: sum(returns.map(cashRefundOf)),
    lent: total(debts.filter((debt) => debt.cashLent)),
    transfersIn: total(inCash(entered('income', true))),
    transfersOut: total(inCash(entered('expense', true))),
  };
  const { openingCash, countedCash } = shift;
  const expectedCash = subtract(
    add(openingCash, byMethod.cash, rounding, drawer.debtPayments, drawer.income, drawer.transfersIn),
    add(drawer.expenses, drawer.refunds, drawer.lent, drawer.transfersOut),
  );

  return {
    salesCount: sales.length,
    salesTotal,
    byMethod,
    rounding,
    returnsTotal,
    takings: subtract(salesTotal, returnsTotal),
    incomeTotal: total(entered('income', false)),
    expenseTotal: total(entered('expense', false)),
    byCategory: totalsByCategory(entries),
    debtsIssued: total(debts),
    debtPayments: total(payments),
    openingCash,
    drawer,
    expectedCash,
    countedCash,
    difference: countedCash === null ? null : subtract(countedCash, expectedCash),
  };
}

/** With a blind count, a cashier learns what the drawer should hold only after saying what it does. */
export function totalsFor<T extends Totals>(viewer: { role: string }, branch: { blindCount: boolean }, figures: T): T {
  const isWithheld = branch.blindCount && viewer.role !== 'admin' && figures.countedCash === null;
  return isWithheld ? { ...figures, expectedCash: null } : figures;
}
