import { z } from 'zod';
import {
  byId,
  day,
  defineErrors,
  endpoint,
  id,
  optionalText,
  pageOf,
  pageQuery,
  queryFlag,
  requiredText,
} from '../contract/index.ts';
import { amount, positiveMoney } from '../money/index.ts';
import { drawerMethod, recordInput, shiftRecord, voidEndpoint } from '../shifts/index.ts';

export const priority = z.enum(['low', 'normal', 'high']);
export type Priority = z.output<typeof priority>;

export const debtPayment = shiftRecord.extend({
  debtId: z.string(),
  debtorName: z.string(),
  amount,
  method: z
    .enum([...drawerMethod.options, 'return'])
    .describe('"return" is goods brought back; its id is the return\'s'),
});
export type DebtPayment = z.output<typeof debtPayment>;

/** What is fixed when a debt is made. Its balance follows from its payments. */
export const debtRecord = shiftRecord.extend({
  branchId: z.string(),
  createdInShiftId: z.string(),
  saleId: z.string().nullable(),
  debtorId: z.string(),
  debtorName: z.string(),
  phone: z.string().nullable(),
  amount,
  dueDate: z.string(),
  priority,
  cashLent: z.boolean(),
});
export type DebtRecord = z.output<typeof debtRecord>;

export const debt = debtRecord.extend({
  paid: amount,
  remaining: amount,
  status: z.enum(['open', 'closed']),
  overdue: z.boolean(),
});
export type Debt = z.output<typeof debt>;

/** Who owes and by when. A new `debtorId` with a name creates the debtor, so that it works offline. */
export const debtTerms = z.object({
  debtorId: id.optional(),
  debtorName: optionalText(120),
  phone: optionalText(32),
  dueDate: day,
  priority: priority.optional(),
});
export type DebtTerms = z.output<typeof debtTerms>;

/** A till knows its debtors' names, so its forms always give one. */
export const debtTermsForm = debtTerms.extend({
  debtorId: id.nullable().transform((chosen) => chosen ?? undefined),
  debtorName: requiredText(120),
});

export const debtInput = recordInput.extend({
  ...debtTerms.shape,
  amount: positiveMoney,
  cashLent: z.boolean().optional(),
});

export const debtPaymentInput = recordInput.extend({ amount: positiveMoney, method: drawerMethod.optional() });
export type DebtPaymentInput = z.output<typeof debtPaymentInput>;

export const debtErrors = defineErrors({
  debtor_needed: [400, 'Choose a debtor or give a name.'],
  overpayment: [409, 'The payment is more than the {{remaining, money}} still owed.'],
  debt_has_payments: [409, 'This debt has a payment. Void the payment first.'],
  debt_from_sale: [409, 'This debt comes from a sale. Void the sale instead.'],
  payment_from_return: [409, 'This entry comes from a return. Void the return instead.'],
  payment_refunded: [409, 'A return has refunded this payment. Void the return first.'],
});

export const debtsApi = {
  create: endpoint({
    method: 'POST',
    path: '/debts',
    access: 'staff',
    queueable: true,
    summary: 'Record a debt that has no sale',
    body: debtInput,
    reply: debt,
  }),
  list: endpoint({
    method: 'GET',
    path: '/debts',
    access: 'staff',
    summary: 'List debts: open ones by priority and due date, then closed ones',
    query: pageQuery.extend({ branchId: id, overdue: queryFlag.optional() }),
    reply: pageOf(debt),
  }),
  read: endpoint({
    method: 'GET',
    path: '/debts/:id',
    access: 'staff',
    summary: 'One debt with its history',
    params: byId,
    reply: debt.extend({ payments: z.array(debtPayment) }),
  }),
  pay: endpoint({
    method: 'POST',
    path: '/debts/:id/payments',
    access: 'staff',
    queueable: true,
    summary: 'Accept a payment',
    params: byId,
    body: debtPaymentInput,
    reply: debtPayment,
  }),
  void: voidEndpoint('debts', 'a debt that has no sale and no payment', debt),
  voidPayment: voidEndpoint('debt-payments', 'a debt payment', debtPayment),
};
