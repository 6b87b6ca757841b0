import { z } from 'zod';
import {
  byId,
  day,
  defineErrors,
  endpoint,
  id,
  pageOf,
  pageQuery,
  period,
  reason,
  requiredText,
} from '../contract/index.ts';
import { amount, money, positiveMoney } from '../money/index.ts';

export const MAX_PAYROLL_LINES = 10_000;

export const kpiSource = z.enum(['manual', 'net_sales', 'receipts']);

const measure = z.number().min(0).max(1e11);

export const kpiElement = z.object({
  id: z.string(),
  name: z.string(),
  weight: amount.describe('The money paid for a day at target'),
  target: z.number(),
  source: kpiSource.describe('Typed by an admin, or taken from approved shifts'),
  archived: z.boolean(),
});
export type KpiElement = z.output<typeof kpiElement>;

export const kpiElementInput = z.object({
  name: requiredText(120),
  weight: money,
  target: measure.positive(),
  source: kpiSource.optional(),
});

export const kpiEntry = z.object({
  userId: z.string(),
  date: z.string(),
  elementId: z.string(),
  value: z.number(),
  target: z.number().describe("The element's target when the entry was made"),
  amount,
});
export type KpiEntry = z.output<typeof kpiEntry>;

export const kpiEntryInput = z.object({
  userId: id,
  date: day,
  elementId: id,
  value: measure,
  amount: money.optional(),
});
export type KpiEntryInput = z.output<typeof kpiEntryInput>;

export const adjustmentType = z.enum(['advance', 'fine', 'bonus']);

export const adjustment = z.object({
  id: z.string(),
  userId: z.string(),
  type: adjustmentType,
  amount,
  date: z.string(),
  reason: z.string(),
  taskId: z.string().nullable(),
  voided: z.object({ reason: z.string(), userId: z.string(), at: z.string() }).nullable(),
});
export type Adjustment = z.output<typeof adjustment>;

export const adjustmentInput = z.object({
  id,
  userId: id,
  type: adjustmentType,
  amount: positiveMoney,
  date: day,
  reason,
});
export type AdjustmentInput = z.output<typeof adjustmentInput>;

export const adjustmentVoid = z.object({ reason });

export const payrollLine = z.object({
  id: z.string().describe("The adjustment's, or the KPI element's"),
  type: z.enum(['kpi', ...adjustmentType.options]),
  date: z.string(),
  label: z.string().describe("The element's name, the task's title or the reason"),
  amount: amount.describe('Negative for a fine or an advance'),
  value: z.number().nullable(),
  target: z.number().nullable(),
});
export type PayrollLine = z.output<typeof payrollLine>;

export const payslip = z.object({
  net: amount,
  kpi: amount,
  bonuses: amount,
  fines: amount,
  advances: amount,
  kpiByDay: z.array(z.object({ date: z.string(), amount })),
  kpiByElement: z.array(z.object({ elementId: z.string(), name: z.string(), days: z.int(), amount })),
  lines: z.array(payrollLine).describe('Newest first. They add up to `net`'),
  voided: z.array(adjustment),
});
export type Payslip = z.output<typeof payslip>;

export const payrollErrors = defineErrors({
  payroll_too_long: [413, 'This period has more than {{limit}} payroll lines. Choose a shorter one.'],
});

export const payrollApi = {
  read: endpoint({
    method: 'GET',
    path: '/payroll',
    access: 'staff',
    summary: "A period's net pay and the lines that form it. An employee gets only her own",
    query: period.safeExtend({ userId: id.optional() }),
    reply: payslip,
  }),
  adjust: endpoint({
    method: 'POST',
    path: '/payroll/adjustments',
    access: 'admin',
    summary: 'Add an advance, a fine or a bonus',
    body: adjustmentInput,
    reply: adjustment,
  }),
  void: endpoint({
    method: 'POST',
    path: '/payroll/adjustments/:id/void',
    access: 'admin',
    summary: 'Void an adjustment',
    params: byId,
    body: adjustmentVoid,
    reply: adjustment,
  }),
  elements: endpoint({
    method: 'GET',
    path: '/kpi/elements',
    access: 'admin',
    summary: 'List KPI elements by name, archived ones last',
    query: pageQuery,
    reply: pageOf(kpiElement),
  }),
  createElement: endpoint({
    method: 'POST',
    path: '/kpi/elements',
    access: 'admin',
    summary: 'Define a KPI element',
    body: kpiElementInput,
    reply: kpiElement,
  }),
  updateElement: endpoint({
    method: 'PATCH',
    path: '/kpi/elements/:id',
    access: 'admin',
    summary: 'Change or archive a KPI element. Amounts already stored stay',
    params: byId,
    body: kpiElementInput.extend({ archived: z.boolean() }).partial(),
    reply: kpiElement,
  }),
  enterKpi: endpoint({
    method: 'POST',
    path: '/kpi/entries',
    access: 'admin',
    summary: "Set a user's value for a day and element, replacing an earlier one",
    body: kpiEntryInput,
    reply: kpiEntry,
  }),
};
