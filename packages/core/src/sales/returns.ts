import type { DebtPayment, DebtRecord } from '../debts/index.ts';
import { add, atLeastZero, lineTotal, smaller, subtract, sum, ZERO, type Money } from '../money/index.ts';
import { drawerMethod, isLive, type ShiftRecord } from '../shifts/index.ts';
import { saleErrors, type ByMethod, type ReturnInput, type Sale, type SaleReturn } from './contract.ts';
import { partOf } from './sale.ts';

/** Each line of a sale with what has come back of it so far. */
export function returnedSoFar(sale: Sale, returns: SaleReturn[]) {
  const states = sale.lines.map((sold, index) => ({ sold, index, qty: 0, total: ZERO }));
  for (const { line, qty, total } of returns.filter(isLive).flatMap((earlier) => earlier.lines)) {
    const state = states[line];
    if (state) Object.assign(state, { qty: state.qty + qty, total: add(state.total, total) });
  }
  return states;
}

function returnedLines(sale: Sale, earlier: SaleReturn[], wanted: ReturnInput['lines']): SaleReturn['lines'] {
  const states = returnedSoFar(sale, earlier);
  const lines: SaleReturn['lines'] = [];

  for (const { productId, qty, line } of wanted) {
    const matches = states.filter(({ sold, index }) => sold.productId === productId && (line ?? index) === index);
    const name = matches[0]?.sold.name;
    if (name === undefined) throw saleErrors.not_in_sale();
    const open = matches.filter((state) => state.qty < state.sold.qty);
    const available = open.reduce((all, state) => all + state.sold.qty - state.qty, 0);
    if (qty > available) throw saleErrors.return_exceeds({ name });
    const prices = new Set(open.map((state) => state.sold.price));
    if (prices.size > 1 && qty < available) throw saleErrors.return_line_unclear({ name });

    let left = qty;
    for (const state of open) {
      const { unit, price } = state.sold;
      const taken = Math.min(left, state.sold.qty - state.qty);
      if (taken === 0) break;
      // Pricing the running quantity makes the steps of a weighed line add up to exactly what it cost.
      const total = atLeastZero(subtract(lineTotal(price, state.qty + taken, unit), state.total));
      lines.push({ line: state.index, productId, name: state.sold.name, unit, qty: taken, price, total });
      Object.assign(state, { qty: state.qty + taken, total: add(state.total, total) });
      left -= taken;
    }
  }
  return lines;
}

/** Cash going back never passes what was paid after rounding, and reaches it exactly with the last of the cash part. */
function roundingToReturn(sale: Sale, earlier: SaleReturn[], share: Money): Money {
  if (share === ZERO) return ZERO;
  const part = partOf(sale, 'cash');
  const paid = add(part, sale.rounding);
  const shares = add(share, ...earlier.map((one) => one.refunds.cash));
  const handedBack = sum(earlier.map((one) => add(one.refunds.cash, one.rounding)));
  const due = shares === part ? paid : smaller(shares, paid);
  return subtract(atLeastZero(subtract(due, handedBack)), share);
}

export interface ReturnSetting {
  sale: Sale;
  returns: SaleReturn[];
  /** What is still owed on the sale's debt. */
  owed: Money;
}

/** A return first lowers the unpaid debt, then goes back by the other methods, cash first. */
export function newReturn(
  base: ShiftRecord,
  input: Pick<ReturnInput, 'lines'>,
  { sale, returns, owed }: ReturnSetting,
): SaleReturn {
  if (!isLive(sale)) throw saleErrors.sale_voided();
  const earlier = returns.filter(isLive);
  const lines = returnedLines(sale, earlier, input.lines);
  const total = sum(lines.map((line) => line.total));

  const refunds: ByMethod = { cash: ZERO, card: ZERO, terminal: ZERO, debt: smaller(total, owed) };
  let left = subtract(total, refunds.debt);
  for (const by of drawerMethod.options) {
    refunds[by] = smaller(left, subtract(partOf(sale, by), sum(earlier.map((one) => one.refunds[by]))));
    left = subtract(left, refunds[by]);
  }

  const rounding = roundingToReturn(sale, earlier, refunds.cash);
  return { ...base, saleId: sale.id, saleNumber: sale.number, lines, total, refunds, repaid: left, rounding };
}

export const cashRefundOf = ({ refunds, repaid, rounding }: SaleReturn): Money => add(refunds.cash, repaid, rounding);

export const repaidRefunds = (returns: SaleReturn[]): Money => sum(returns.filter(isLive).map((one) => one.repaid));

/** The entry that a return makes in its sale's debt, if it lowers one. */
export function debtEntryOf(saleReturn: SaleReturn, debt: DebtRecord | undefined): DebtPayment | undefined {
  const { id, shiftId, userId, createdAt, marks, voided, refunds } = saleReturn;
  if (!debt || refunds.debt === ZERO) return undefined;
  const entry = { debtId: debt.id, debtorName: debt.debtorName, amount: refunds.debt, method: 'return' as const };
  return { id, shiftId, userId, createdAt, marks, voided, ...entry };
}
