import { z } from 'zod';
import { absolute, amount, isNegative, isPositive, subtract, sum, type Money } from '../money/index.ts';
import { isLive, type Mark, type Shift, type ShiftRecord } from '../shifts/index.ts';
import type { ReportRecords } from './records.ts';
import type { Totals } from './totals.ts';

export const flagCode = z.enum([
  'shortage',
  'surplus',
  'not_counted',
  'opening_differs',
  'voids',
  'returns',
  'price_changed',
  'odd_rounding',
  'category_changed',
  'cart_removals',
  'debts_without_sale',
  'late_records',
  'failed_records',
  'wrong_clock',
  'self_reviewed',
]);
export type FlagCode = z.output<typeof flagCode>;

export const flag = z.object({ code: flagCode, count: z.int().optional(), amount: amount.optional() });
export type Flag = z.output<typeof flag>;

type Evidence = { id: string } & ({ total: Money } | { amount: Money | null });
type MoneyRecord = Evidence & Pick<ShiftRecord, 'marks' | 'voided'>;

/** A sale's debt and a return's debt entry are left out: they are the same event as the sale or return. */
function moneyRecords({ sales, returns, cashOperations, debts, debtPayments }: ReportRecords): MoneyRecord[] {
  return [
    ...sales,
    ...returns,
    ...cashOperations,
    ...debts.filter((debt) => !debt.saleId),
    ...debtPayments.filter((payment) => payment.method !== 'return'),
  ];
}

/** The records behind each flag that rests on records. */
export function flagEvidence(records: ReportRecords): Partial<Record<FlagCode, Evidence[]>> {
  const all = moneyRecords(records);
  const marked = (mark: Mark) => all.filter((record) => record.marks.includes(mark));
  return {
    voids: all.filter((record) => !isLive(record)),
    returns: records.returns.filter(isLive),
    price_changed: marked('price_changed').filter(isLive),
    odd_rounding: marked('odd_rounding').filter(isLive),
    category_changed: marked('category_changed').filter(isLive),
    cart_removals: records.cartRemovals,
    debts_without_sale: records.debts.filter((debt) => isLive(debt) && !debt.saleId),
    late_records: marked('late'),
    failed_records: records.failed.filter((failed) => failed.settledReason === null),
    wrong_clock: marked('wrong_clock'),
  };
}

const amountsOf = (evidence: Evidence[]) =>
  evidence.flatMap((one) => ('total' in one ? one.total : (one.amount ?? [])));

/** What an admin should look at. Flags inform; they never block. */
export function shiftFlags(shift: Shift, records: ReportRecords, { difference }: Totals): Flag[] {
  const flags: Flag[] = [];
  if (difference === null) flags.push({ code: 'not_counted' });
  else if (isNegative(difference)) flags.push({ code: 'shortage', amount: absolute(difference) });
  else if (isPositive(difference)) flags.push({ code: 'surplus', amount: difference });

  if (shift.lastCount !== null && shift.lastCount !== shift.openingCash) {
    flags.push({ code: 'opening_differs', amount: subtract(shift.openingCash, shift.lastCount) });
  }

  // An opening, count or submission can be late or mistimed too, with no record to show for it.
  const onShift: Partial<Record<FlagCode, boolean>> = {
    late_records: shift.marks.includes('late'),
    wrong_clock: shift.marks.includes('wrong_clock'),
    self_reviewed: shift.reviewedBy === shift.userId,
  };
  const evidence = flagEvidence(records);
  for (const code of flagCode.options) {
    const behind = evidence[code] ?? [];
    if (behind.length > 0) flags.push({ code, count: behind.length, amount: sum(amountsOf(behind)) });
    else if (onShift[code]) flags.push({ code });
  }
  return flags;
}
