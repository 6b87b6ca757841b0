import { add, negate, scale, sum, ZERO, type Money } from '../money/index.ts';
import type { Totals } from './totals.ts';

const READERS = {
  takings: (totals) => totals.takings,
  salesTotal: (totals) => totals.salesTotal,
  cash: (totals) => totals.byMethod.cash,
  card: (totals) => totals.byMethod.card,
  terminal: (totals) => totals.byMethod.terminal,
  debt: (totals) => totals.byMethod.debt,
  returnsTotal: (totals) => totals.returnsTotal,
  incomeTotal: (totals) => totals.incomeTotal,
  expenseTotal: (totals) => totals.expenseTotal,
  debtsIssued: (totals) => totals.debtsIssued,
  debtPayments: (totals) => totals.debtPayments,
  openingCash: (totals) => totals.openingCash,
  cashSales: (totals) => totals.byMethod.cash,
  rounding: (totals) => totals.rounding,
  cashDebtPayments: (totals) => totals.drawer.debtPayments,
  cashIncome: (totals) => totals.drawer.income,
  transfersIn: (totals) => totals.drawer.transfersIn,
  cashExpenses: (totals) => negate(totals.drawer.expenses),
  cashRefunds: (totals) => negate(totals.drawer.refunds),
  cashLent: (totals) => negate(totals.drawer.lent),
  transfersOut: (totals) => negate(totals.drawer.transfersOut),
  expectedCash: (totals) => totals.expectedCash,
  countedCash: (totals) => totals.countedCash,
  difference: (totals) => totals.difference,
} satisfies Record<string, (totals: Totals) => Money | null>;

/** A line of a report. Screen, PDF and workbook all list these. */
export type Figure = keyof typeof READERS;
export const FIGURES = Object.keys(READERS) as Figure[];

/** Signed, so that with the opening cash they add up to the expected cash. */
export const DRAWER_MOVES = [
  'cashSales',
  'rounding',
  'cashDebtPayments',
  'cashIncome',
  'transfersIn',
  'cashExpenses',
  'cashRefunds',
  'cashLent',
  'transfersOut',
] as const satisfies Figure[];

export const figureOf = (totals: Totals, figure: Figure): Money | null => READERS[figure](totals);

export interface FigureChange {
  figure: Figure;
  from: Money | null;
  to: Money | null;
}

/** These repeat, in cash alone, a change that another line already shows. */
const ECHOES: Figure[] = ['takings', 'cashSales', 'cashDebtPayments', 'cashIncome', 'cashExpenses', 'cashRefunds'];

export function changesBetween(before: Totals, after: Totals): FigureChange[] {
  return FIGURES.filter((figure) => !ECHOES.includes(figure))
    .map((figure) => ({ figure, from: figureOf(before, figure), to: figureOf(after, figure) }))
    .filter(({ from, to }) => from !== to);
}

/** Uzbek soʻm, largest first. */
export const BANKNOTES: Money[] = ['200000', '100000', '50000', '20000', '10000', '5000', '2000', '1000'].map(
  (note) => `${note}.00`,
);

/** `counts` follows `BANKNOTES`; `loose` is coins and anything else in the drawer. */
export const countBanknotes = (counts: number[], loose: Money = ZERO): Money =>
  add(loose, sum(BANKNOTES.map((note, index) => scale(note, counts[index] ?? 0))));
