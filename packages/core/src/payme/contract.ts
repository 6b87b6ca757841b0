import { z } from 'zod';
import { byId, defineErrors, endpoint, id, pageOf, pageQuery, requiredText } from '../contract/index.ts';
import { parkId, parkPeriod } from '../fleet/index.ts';
import { amount, positiveMoney } from '../money/index.ts';

export const paymeRegister = z.object({
  id: z.string(),
  name: z.string(),
  merchantId: z.string(),
  login: z.string(),
  accountField: z.string(),
  minAmount: amount.nullable(),
  maxAmount: amount.nullable(),
  isTest: z.boolean(),
});
export type PaymeRegister = z.output<typeof paymeRegister>;

export const registerInput = z.object({
  name: requiredText(80),
  merchantId: requiredText(64),
  key: requiredText(200),
  login: requiredText(64).optional().describe('The login that Payme sends with the key; "Paycom" by default'),
  accountField: requiredText(64).describe('The account field in which the payer gives a call sign or phone'),
  minAmount: positiveMoney.nullable().optional(),
  maxAmount: positiveMoney.nullable().optional(),
  isTest: z.boolean().optional().describe("The key is the sandbox's, so payments credit nobody"),
});
export type RegisterInput = z.output<typeof registerInput>;

export const creditStatus = z.enum(['none', 'credited', 'failed', 'cancelled']);
export type CreditStatus = z.output<typeof creditStatus>;

export const paymeReceipt = z.object({
  id: z.string(),
  registerId: z.string(),
  registerName: z.string(),
  account: z.string().describe('The call sign or phone that the payer typed'),
  amount,
  state: z.int().describe('1 created, 2 paid, -1 cancelled, -2 refunded'),
  isTest: z.boolean(),
  createTime: z.string(),
  performTime: z.string().nullable(),
  cancelTime: z.string().nullable(),
  driverId: z.string(),
  driverName: z.string().nullable(),
  creditStatus,
  creditPending: z.boolean().describe('A credit or its reversal is on its way to the park'),
  creditError: z.string().nullable().describe("The provider's own words"),
});
export type PaymeReceipt = z.output<typeof paymeReceipt>;

export const paymeAnalytics = z.object({
  total: amount,
  count: z.int(),
  days: z.array(z.object({ date: z.string(), amount })),
  topDrivers: z.array(z.object({ driverId: z.string(), name: z.string().nullable(), amount, count: z.int() })),
});
export type PaymeAnalytics = z.output<typeof paymeAnalytics>;

export const paymeErrors = defineErrors({
  register_limits: [400, 'The smallest payment is above the largest.'],
  register_needs_key: [400, 'Give the key for the new mode: test and live keys differ.'],
  receipt_cannot_assign: [409, 'A receipt can be assigned only when it is paid and no credit stands or is on its way.'],
  receipt_cannot_retry: [409, 'Only a failed credit of a paid receipt can be retried.'],
  receipt_cannot_cancel: [409, 'Only a credited receipt can have its credit cancelled.'],
});

const byReceipt = z.object({ id: requiredText(100) });
const onReceipt = { method: 'POST', access: 'admin', params: byReceipt, reply: paymeReceipt } as const;
const merchant = {
  path: '/payme/merchant/:registerId',
  access: 'public',
  params: z.object({ registerId: z.string() }),
  reply: z.unknown(),
} as const;

export const paymeApi = {
  registers: endpoint({
    method: 'GET',
    path: '/payme/registers',
    access: 'admin',
    summary: 'Payme cash registers',
    query: pageQuery,
    reply: pageOf(paymeRegister),
  }),
  createRegister: endpoint({
    method: 'POST',
    path: '/payme/registers',
    access: 'admin',
    summary: 'Add a register; its key is never sent back',
    body: registerInput.extend({ id: id.optional() }),
    reply: paymeRegister,
  }),
  updateRegister: endpoint({
    method: 'PATCH',
    path: '/payme/registers/:id',
    access: 'admin',
    summary: 'Change a register or its key',
    params: byId,
    body: registerInput.partial(),
    reply: paymeRegister,
  }),
  merchant: endpoint({
    ...merchant,
    method: 'POST',
    rawBody: true,
    summary: "Payme's Merchant API: JSON-RPC with the register's key as Basic auth",
  }),
  merchantByGet: endpoint({ ...merchant, method: 'GET', summary: "Answers with Payme's error for a wrong method" }),
  receipts: endpoint({
    method: 'GET',
    path: '/payme/receipts',
    access: 'admin',
    summary: 'Receipts, newest first',
    query: pageQuery.extend({ creditStatus: creditStatus.optional() }),
    reply: pageOf(paymeReceipt),
  }),
  receipt: endpoint({ ...onReceipt, method: 'GET', path: '/payme/receipts/:id', summary: 'A receipt' }),
  retry: endpoint({ ...onReceipt, path: '/payme/receipts/:id/retry', summary: 'Queue a failed credit again' }),
  cancel: endpoint({
    ...onReceipt,
    path: '/payme/receipts/:id/cancel',
    summary: 'Take the credit back from the driver; the payer is not refunded',
  }),
  assign: endpoint({
    ...onReceipt,
    path: '/payme/receipts/:id/assign',
    summary: 'Credit a paid receipt to this driver',
    body: z.object({ driverId: parkId }),
  }),
  analytics: endpoint({
    method: 'GET',
    path: '/payme/analytics',
    access: 'admin',
    summary: 'Paid receipts by day, and the ten drivers who paid most',
    query: parkPeriod,
    reply: paymeAnalytics,
  }),
};
