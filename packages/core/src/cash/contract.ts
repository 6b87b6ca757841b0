import { z } from 'zod';
import { inBranch } from '../branches/index.ts';
import { byId, defineErrors, endpoint, id, optionalText, pageOf, pageQuery, requiredText } from '../contract/index.ts';
import { amount, positiveMoney } from '../money/index.ts';
import { drawerMethod, inShift, recordInput, shiftRecord, voidEndpoint } from '../shifts/index.ts';

export const cashKind = z.enum(['income', 'expense']);
export type CashKind = z.output<typeof cashKind>;

export const cashField = z.enum(['amount', 'number', 'tariff', 'comment', 'driver']);
export type CashField = z.output<typeof cashField>;

export const cashCategory = z.object({
  id: z.string(),
  branchId: z.string(),
  kind: cashKind,
  name: z.string(),
  icon: z.string().nullable(),
  order: z.int().describe('Its fixed place on the till, from 1. With 0 it follows those, by use'),
  fields: z.array(cashField),
  requiredFields: z.array(cashField),
  tariffs: z.array(z.string()),
  templates: z.array(amount),
  isTransfer: z.boolean(),
  archived: z.boolean(),
  uses: z.int().describe('How many entries have been made under it'),
});
export type CashCategory = z.output<typeof cashCategory>;

export const MAX_TEMPLATES = 20;

export const categoryFields = z.object({
  kind: cashKind,
  name: requiredText(80),
  icon: optionalText(40),
  order: z.int().min(0).max(9999).optional(),
  fields: z.array(cashField).max(10),
  requiredFields: z.array(cashField).max(10).optional(),
  tariffs: z.array(requiredText(80)).max(50).optional(),
  templates: z.array(positiveMoney).max(MAX_TEMPLATES),
  isTransfer: z.boolean().optional(),
});
export type CategoryFields = z.output<typeof categoryFields>;

export const cashOperation = shiftRecord.extend({
  categoryId: z.string(),
  categoryName: z.string(),
  kind: cashKind,
  isTransfer: z.boolean(),
  amount,
  method: drawerMethod,
  number: z.string().nullable(),
  tariff: z.string().nullable(),
  comment: z.string().nullable(),
  driverId: z.string().nullable(),
  fleetSync: z.enum(['none', 'pending', 'done', 'failed']),
  fleetError: z.string().nullable(),
});
export type CashOperation = z.output<typeof cashOperation>;

export const cashOperationInput = recordInput.extend({
  categoryId: id,
  amount: positiveMoney,
  method: drawerMethod.optional(),
  number: optionalText(64),
  tariff: optionalText(80),
  comment: optionalText(500),
  driverId: optionalText(100),
  kind: cashKind.optional().describe('As the till saw the category, in case it has changed since'),
  isTransfer: z.boolean().optional(),
});
export type CashOperationInput = z.output<typeof cashOperationInput>;

export const cashErrors = defineErrors({
  category_unknown: [404, 'This category is not in the branch.'],
  not_a_fleet_category: [400, 'This category has no driver field.'],
});

export const cashApi = {
  categories: endpoint({
    method: 'GET',
    path: '/cash-categories',
    access: 'staff',
    summary: "A branch's cash categories",
    query: pageQuery.extend(inBranch.shape),
    reply: pageOf(cashCategory),
  }),
  createCategory: endpoint({
    method: 'POST',
    path: '/cash-categories',
    access: 'admin',
    summary: 'Create a cash category',
    body: categoryFields.extend({ id: id.optional(), branchId: id }),
    reply: cashCategory,
  }),
  updateCategory: endpoint({
    method: 'PATCH',
    path: '/cash-categories/:id',
    access: 'admin',
    summary: 'Change or archive a cash category',
    params: byId,
    body: categoryFields.extend({ archived: z.boolean() }).partial(),
    reply: cashCategory,
  }),
  create: endpoint({
    method: 'POST',
    path: '/cash-operations',
    access: 'staff',
    queueable: true,
    summary: 'Record an income, expense or transfer',
    body: cashOperationInput,
    reply: cashOperation,
  }),
  list: endpoint({
    method: 'GET',
    path: '/cash-operations',
    access: 'staff',
    summary: "A shift's cash entries, newest first",
    query: inShift,
    reply: pageOf(cashOperation),
  }),
  retry: endpoint({
    method: 'POST',
    path: '/cash-operations/:id/retry',
    access: 'staff',
    summary: "Queue an entry's failed fleet posting again",
    params: byId,
    reply: cashOperation,
  }),
  void: voidEndpoint('cash-operations', 'a cash entry', cashOperation),
};
