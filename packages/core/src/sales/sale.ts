import { catalogErrors } from '../catalog/index.ts';
import {
  add,
  compare,
  isNegative,
  lineTotal,
  roundToStep,
  subtract,
  sum,
  withinLimit,
  ZERO,
  type Money,
  type Unit,
} from '../money/index.ts';
import { isLive, type ShiftRecord } from '../shifts/index.ts';
import {
  method,
  saleErrors,
  type Method,
  type Sale,
  type SaleInput,
  type SaleLine,
  type SaleReturn,
} from './contract.ts';

export const partOf = (sale: Pick<Sale, 'payments'>, by: Method): Money =>
  sale.payments.find((payment) => payment.method === by)?.amount ?? ZERO;

/** What to add to a cash part to reach the branch's step. */
export const roundingFor = (cash: Money, step: Money | null): Money =>
  step ? subtract(roundToStep(cash, step), cash) : ZERO;

/** One part per method, largest first. */
function paymentsFor(input: SaleInput, total: Money): Sale['payments'] {
  const given = input.payments ?? (input.method ? [{ method: input.method, amount: total }] : []);
  if (given.length === 0) throw saleErrors.method_needed();
  const parts = sum(given.map((payment) => payment.amount));
  if (parts !== total) throw saleErrors.parts_mismatch({ parts, total });
  return method.options
    .filter((by) => given.some((payment) => payment.method === by))
    .map((by) => ({
      method: by,
      amount: sum(given.filter((payment) => payment.method === by).map((payment) => payment.amount)),
    }))
    .sort((a, b) => compare(b.amount, a.amount));
}

export interface SaleSetting {
  branch: { id: string; roundingStep: Money | null };
  productOf: (id: string) => { name: string; unit: Unit; price: Money } | undefined;
  number: string;
}

/** The phone runs this before money changes hands, and the server runs it again on arrival. */
export function newSale(base: ShiftRecord, input: SaleInput, { branch, productOf, number }: SaleSetting): Sale {
  const lines = input.lines.map(({ productId, qty, price, name }): SaleLine => {
    const product = productOf(productId);
    if (!product) throw catalogErrors.product_unknown();
    const { unit, price: listPrice } = product;
    return { productId, name: name ?? product.name, unit, qty, price, total: lineTotal(price, qty, unit), listPrice };
  });
  const total = withinLimit(sum(lines.map((line) => line.total)));
  const payments = paymentsFor(input, total);

  const cash = partOf({ payments }, 'cash');
  const rounding = input.rounding ?? ZERO;
  if (rounding !== ZERO && (cash === ZERO || isNegative(add(cash, rounding)))) throw saleErrors.rounding_invalid();

  const isOnDebt = payments.some((payment) => payment.method === 'debt');
  if (isOnDebt && (!input.debt || total === ZERO)) throw saleErrors.debt_terms_needed();

  const marks = [...base.marks];
  if (lines.some((line) => line.price !== line.listPrice)) marks.push('price_changed');
  if (rounding !== ZERO && rounding !== roundingFor(cash, branch.roundingStep)) marks.push('odd_rounding');

  return {
    ...base,
    marks,
    branchId: branch.id,
    number,
    lines,
    total,
    method: payments[0]?.method ?? 'cash',
    payments,
    rounding,
    debtId: isOnDebt ? (input.debt?.id ?? null) : null,
  };
}

export function checkSaleVoidable(returns: SaleReturn[]): void {
  if (returns.some(isLive)) throw saleErrors.sale_has_returns();
}
