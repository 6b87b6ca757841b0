import { z } from 'zod';
import { inBranch } from '../branches/index.ts';
import {
  byId,
  defineErrors,
  endpoint,
  id,
  instant,
  optionalText,
  pageOf,
  pageQuery,
  reason,
  requiredText,
} from '../contract/index.ts';
import { amount, money, unit } from '../money/index.ts';

export const product = z.object({
  id: z.string(),
  branchId: z.string(),
  name: z.string(),
  article: z.string(),
  barcode: z.string().nullable(),
  barcodes: z.array(z.string()),
  group: z.string().nullable(),
  unit,
  price: amount,
  cost: amount.nullable().optional().describe('For admins only; null when unknown'),
  stock: z.int(),
  pinned: z.boolean(),
  archived: z.boolean(),
});
export type Product = z.output<typeof product>;

/** A product as phones keep it: compact, because they hold whole catalogs, and without its cost. */
export const productRow = z
  .tuple([
    z.string(),
    z.string(),
    z.string(),
    z.array(z.string()),
    z.string().nullable(),
    unit,
    amount,
    z.int(),
    z.boolean(),
    z.boolean(),
  ])
  .describe('id, name, article, barcodes, group, unit, price, stock, pinned, archived');
export type ProductRow = z.output<typeof productRow>;

export const MAX_BARCODES = 50;
export const barcode = requiredText(128);
export const stockLevel = z.int().min(-1e12).max(1e12);

export const productFields = z.object({
  name: requiredText(255),
  price: money,
  article: optionalText(100),
  barcode: optionalText(128),
  barcodes: z.array(barcode).max(MAX_BARCODES).optional(),
  group: optionalText(255),
  unit: unit.optional(),
  cost: money.nullable().optional(),
  stock: stockLevel.optional(),
  pinned: z.boolean().optional(),
});

export const productInput = productFields.extend({
  id: id.optional(),
  branchId: id,
  atTill: z.boolean().optional().describe('Sales may rest on it, so a taken barcode is reported and not refused'),
  createdAt: instant.optional(),
});
export type ProductInput = z.output<typeof productInput>;

export const productChange = productFields.extend({ archived: z.boolean() }).partial();
export type ProductChange = z.output<typeof productChange>;

export const barcodesOf = (input: Pick<ProductInput, 'barcode' | 'barcodes'>): string[] => [
  ...new Set([...(input.barcode ? [input.barcode] : []), ...(input.barcodes ?? [])]),
];

export const stockMoveInput = z
  .object({
    id,
    kind: z.enum(['receive', 'count']).describe('"receive" adds qty; "count" sets the stock to qty'),
    qty: stockLevel,
    reason,
  })
  .refine(({ kind, qty }) => kind === 'count' || qty > 0, {
    path: ['qty'],
    error: 'The amount must be above zero',
    params: { code: 'amount_zero' },
  });
export type StockMoveInput = z.output<typeof stockMoveInput>;

export const stockMove = z.object({
  id: z.string(),
  productId: z.string(),
  userName: z.string(),
  kind: z.enum(['receive', 'count', 'edit', 'import']),
  change: z.int(),
  stock: z.int(),
  reason: z.string(),
  createdAt: z.string(),
});
export type StockMove = z.output<typeof stockMove>;

export const catalogErrors = defineErrors({
  barcode_taken: [409, 'The barcode {{barcode}} belongs to "{{name}}".'],
  unit_fixed: [409, 'A product cannot change between pieces and kilograms. Archive it and create another.'],
  product_unknown: [404, 'A product of this sale is not in the branch catalog.'],
});

export const catalogApi = {
  list: endpoint({
    method: 'GET',
    path: '/products',
    access: 'staff',
    summary: "List a branch's products by name",
    query: pageQuery.extend(inBranch.shape),
    reply: pageOf(product),
  }),
  read: endpoint({
    method: 'GET',
    path: '/products/:id',
    access: 'staff',
    summary: 'One product',
    params: byId,
    reply: product,
  }),
  create: endpoint({
    method: 'POST',
    path: '/products',
    access: 'staff',
    queueable: true,
    summary: 'Create a product: admins, and cashiers where the branch allows it',
    body: productInput,
    reply: product,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/products/:id',
    access: 'admin',
    summary: 'Change or archive a product',
    params: byId,
    body: productChange,
    reply: product,
  }),
  moveStock: endpoint({
    method: 'POST',
    path: '/products/:id/stock-moves',
    access: 'admin',
    summary: 'Receive goods or correct the stock',
    params: byId,
    body: stockMoveInput,
    reply: stockMove,
  }),
  stockMoves: endpoint({
    method: 'GET',
    path: '/products/:id/stock-moves',
    access: 'admin',
    summary: "A product's receipts and corrections, newest first",
    params: byId,
    query: pageQuery,
    reply: pageOf(stockMove),
  }),
  changes: endpoint({
    method: 'GET',
    path: '/catalog/changes',
    access: 'staff',
    summary: 'Products changed since a cursor, for phones that keep the catalog',
    query: inBranch.extend({ cursor: pageQuery.shape.cursor }),
    reply: z.object({
      rows: z.array(productRow),
      cursor: z.string(),
      more: z.boolean(),
      restart: z.boolean().describe('The cursor was from another database: drop what is held'),
    }),
  }),
};
