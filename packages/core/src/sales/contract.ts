import { z } from 'zod';
import { inBranch } from '../branches/index.ts';
import { byId, defineErrors, endpoint, id, pageOf, pageQuery, requiredText } from '../contract/index.ts';
import { debtTerms } from '../debts/index.ts';
import { amount, money, positiveMoney, quantity, signedMoney, unit } from '../money/index.ts';
import { drawerMethod, inShift, recordInput, shiftRecord, voidEndpoint } from '../shifts/index.ts';

export const method = z.enum([...drawerMethod.options, 'debt']);
export type Method = z.output<typeof method>;

export const byMethod = z.object({ cash: amount, card: amount, terminal: amount, debt: amount });
export type ByMethod = z.output<typeof byMethod>;

export const MAX_LINES = 2000;

const line = z.object({ productId: z.string(), name: z.string(), unit, qty: z.int(), price: amount, total: amount });

export const saleLine = line.extend({ listPrice: amount.describe('The catalog price when the sale arrived') });
export type SaleLine = z.output<typeof saleLine>;

export const sale = shiftRecord.extend({
  branchId: z.string(),
  number: z.string(),
  lines: z.array(saleLine),
  total: amount,
  method: method.describe("The largest part's"),
  payments: z.array(z.object({ method, amount })),
  rounding: amount.describe('Added to the cash part, outside the total'),
  debtId: z.string().nullable(),
});
export type Sale = z.output<typeof sale>;

const receiptNumber = requiredText(24).toUpperCase();

export const saleInput = recordInput.extend({
  number: receiptNumber.optional(),
  lines: z
    .array(
      z.object({
        productId: id,
        qty: quantity,
        price: money,
        name: requiredText(255).optional().describe('The name on the till, if the catalog may have changed since'),
      }),
    )
    .min(1)
    .max(MAX_LINES),
  method: method.optional(),
  payments: z
    .array(z.object({ method, amount: positiveMoney }))
    .min(1)
    .max(20)
    .optional(),
  rounding: signedMoney.optional(),
  debt: debtTerms.extend({ id }).optional(),
});
export type SaleInput = z.output<typeof saleInput>;

export const saleReturn = shiftRecord.extend({
  saleId: z.string(),
  saleNumber: z.string(),
  lines: z.array(line.extend({ line: z.int() })),
  total: amount,
  refunds: byMethod.describe('The share of each part of the sale; "debt" lowers what is still owed'),
  repaid: amount.describe('Debt already repaid, which goes back in cash'),
  rounding: amount.describe("The sale's rounding that goes back with its cash"),
});
export type SaleReturn = z.output<typeof saleReturn>;

export const returnInput = recordInput.extend({
  saleId: id,
  lines: z
    .array(z.object({ productId: id, qty: quantity, line: z.int().min(0).optional() }))
    .min(1)
    .max(MAX_LINES),
});
export type ReturnInput = z.output<typeof returnInput>;

const removalFields = { kind: z.enum(['line', 'cart']), name: requiredText(255) };

/** Goods rung up and then taken off the till unpaid. It moves no money; the report only shows it. */
export const cartRemoval = shiftRecord.extend({ ...removalFields, amount });
export type CartRemoval = z.output<typeof cartRemoval>;

export const saleErrors = defineErrors({
  method_needed: [400, 'Give either a method or a list of payments.'],
  parts_mismatch: [400, 'The parts add up to {{parts, money}}, but the total is {{total, money}}.'],
  rounding_invalid: [400, 'Rounding needs a cash part, and cannot take it below zero.'],
  debt_terms_needed: [400, 'A sale on debt needs a debtor, a due date and a total above zero.'],
  sale_voided: [409, 'This sale is voided.'],
  sale_has_returns: [409, 'This sale has a return. Void the return first.'],
  not_in_sale: [409, 'This product is not in the sale.'],
  return_exceeds: [409, 'That is more of "{{name}}" than is left to return.'],
  return_line_unclear: [400, '"{{name}}" was sold at two prices. Say which line comes back.'],
  cart_full: [400, 'A sale can have at most 2000 lines.'],
});

export const salesApi = {
  create: endpoint({
    method: 'POST',
    path: '/sales',
    access: 'staff',
    queueable: true,
    summary: 'Record a paid sale, with its debt if any',
    body: saleInput,
    reply: sale,
  }),
  list: endpoint({
    method: 'GET',
    path: '/sales',
    access: 'staff',
    summary: "A shift's sales, newest first",
    query: inShift,
    reply: pageOf(sale),
  }),
  find: endpoint({
    method: 'GET',
    path: '/sales/by-number',
    access: 'staff',
    summary: "Find a branch's sale by the number on its receipt",
    query: pageQuery.extend({ ...inBranch.shape, number: receiptNumber }),
    reply: pageOf(sale),
  }),
  read: endpoint({
    method: 'GET',
    path: '/sales/:id',
    access: 'staff',
    summary: 'One sale with its returns',
    params: byId,
    reply: sale.extend({ returns: z.array(saleReturn) }),
  }),
  bestSellers: endpoint({
    method: 'GET',
    path: '/sales/best-sellers',
    access: 'staff',
    summary: "Ids of the branch's most often sold products of the last four weeks",
    query: inBranch,
    reply: z.object({ productIds: z.array(z.string()) }),
  }),
  void: voidEndpoint('sales', 'a sale and its debt', sale),
  createReturn: endpoint({
    method: 'POST',
    path: '/returns',
    access: 'staff',
    queueable: true,
    summary: 'Take goods back at the price paid',
    body: returnInput,
    reply: saleReturn,
  }),
  voidReturn: voidEndpoint('returns', 'a return', saleReturn),
  noteRemoval: endpoint({
    method: 'POST',
    path: '/cart-removals',
    access: 'staff',
    queueable: true,
    summary: 'Note a line removed or a cart cleared',
    body: recordInput.extend({ ...removalFields, amount: money }),
    reply: cartRemoval,
  }),
};
