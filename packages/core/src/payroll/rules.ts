import { negate, scale, sum, type Money } from '../money/index.ts';
import type { Adjustment, KpiElement, KpiEntry, PayrollLine, Payslip } from './contract.ts';

/** weight × min(value ÷ target, 1). A day whose returns outweigh its sales pays nothing; it takes nothing away. */
export const kpiAmount = ({ weight, target }: Pick<KpiElement, 'weight' | 'target'>, value: number): Money =>
  scale(weight, Math.min(Math.max(value, 0), target), target);

const total = (records: { amount: Money }[]) => sum(records.map((record) => record.amount));

function grouped(lines: PayrollLine[], by: 'date' | 'id') {
  const groups = new Map<string, { first: PayrollLine; all: PayrollLine[] }>();
  for (const line of lines) {
    const group = groups.get(line[by]);
    if (group) group.all.push(line);
    else groups.set(line[by], { first: line, all: [line] });
  }
  return [...groups.values()];
}

export function adjustmentLine({ id, type, date, reason, amount }: Adjustment): PayrollLine {
  return {
    id,
    type,
    date,
    label: reason,
    amount: type === 'bonus' ? amount : negate(amount),
    value: null,
    target: null,
  };
}

export function payslipOf(entries: (KpiEntry & { name: string })[], adjustments: Adjustment[]): Payslip {
  const standing = adjustments.filter((one) => !one.voided);
  const lines = [
    ...entries.map(({ elementId, name, date, amount, value, target }): PayrollLine => {
      return { id: elementId, type: 'kpi', date, label: name, amount, value, target };
    }),
    ...standing.map(adjustmentLine),
  ].sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date));
  const kpiLines = lines.filter((line) => line.type === 'kpi');
  const totalOf = (type: Adjustment['type']) => total(standing.filter((one) => one.type === type));

  return {
    net: total(lines),
    kpi: total(kpiLines),
    bonuses: totalOf('bonus'),
    fines: totalOf('fine'),
    advances: totalOf('advance'),
    kpiByDay: grouped(kpiLines, 'date').map(({ first, all }) => ({ date: first.date, amount: total(all) })),
    kpiByElement: grouped(kpiLines, 'id').map(({ first, all }) => ({
      elementId: first.id,
      name: first.label,
      days: all.length,
      amount: total(all),
    })),
    lines,
    voided: adjustments.filter((one) => one.voided),
  };
}
