import { z } from 'zod';
import { inBranch } from '../branches/index.ts';
import { byId, defineErrors, endpoint, id, queryFlag, XLSX_TYPE } from '../contract/index.ts';
import { languages } from '../money/index.ts';
import { product } from './contract.ts';

export const IMPORT_LIMITS = { bytes: 20 * 2 ** 20, unpackedBytes: 150 * 2 ** 20, rows: 200_000, columns: 200 };

export const importFields = [
  'name',
  'price',
  'barcode',
  'article',
  'group',
  'unit',
  'cost',
  'stock',
  'variant',
  'pinned',
] as const;
export type ImportField = (typeof importFields)[number];

/** These may be read from several columns at once, such as a size and a colour. */
export const takesSeveralColumns = (field: ImportField): boolean => field === 'barcode' || field === 'variant';

const column = z.union([z.int().min(0), z.string()]).describe('A position from 0, or a heading');
const columns = z.union([column, z.array(column).max(IMPORT_LIMITS.columns), z.null()]).optional();
const decimalMark = z.enum(['.', ',']);

/** What the admin corrects. Whatever is left out is recognised; null turns a field off. */
export const importMapping = z.strictObject({
  ...(Object.fromEntries(importFields.map((field) => [field, columns])) as Record<ImportField, typeof columns>),
  sheet: z.string().optional(),
  headerRow: z.int().min(0).optional().describe('0 when the file has no headings'),
  decimalMark: decimalMark.optional(),
});
export type ImportMapping = z.output<typeof importMapping>;

const problem = z.object({
  code: z.string(),
  message: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type ImportProblem = z.output<typeof problem>;

const rowError = problem.extend({ row: z.int().describe('As a spreadsheet numbers it'), name: z.string() });
export type RowError = z.output<typeof rowError>;

const importResult = z.object({
  created: z.int(),
  updated: z.int().describe('Rows that matched a product, changed or not'),
  unchanged: z.int().describe('How many of the updated rows changed nothing'),
  errors: z.array(rowError),
});
export type ImportResult = z.output<typeof importResult>;

const importLayout = z.object({
  sheets: z.array(z.string()),
  sheet: z.string(),
  headerRow: z.int(),
  decimalMark: decimalMark.nullable(),
  columns: z.array(z.object({ heading: z.string(), example: z.string(), field: z.enum(importFields).nullable() })),
});
export type ImportLayout = z.output<typeof importLayout>;

const importPreview = importResult.extend({
  layout: importLayout,
  problem: problem.nullable().describe('Why nothing can be imported with this mapping'),
  sample: z.array(product).describe('The first products as they would be saved'),
});
export type ImportPreview = z.output<typeof importPreview>;

export const importErrors = defineErrors({
  file_unreadable: [400, 'This is not a CSV, XLSX or XLS file, or it is damaged or locked with a password.'],
  file_empty: [400, 'The file has no product rows.'],
  file_too_long: [413, 'The file has more than 200,000 rows. Split it and import each part.'],
  name_column_missing: [400, 'No column of names was found. Choose it in the mapping.'],
  price_column_missing: [400, 'No column is clearly the retail price. Choose it in the mapping.'],
  mapping_unknown: [400, 'The file has no column or sheet "{{name}}".'],
  no_row_readable: [400, 'No row could be read. Row {{row}}: {{detail}}'],
  row_name_missing: [400, 'The name is missing.'],
  row_price_missing: [400, 'The price is missing.'],
  row_text_invalid: [400, '"{{text}}" is too long, or is not a value that a product can hold.'],
  row_garbled: [400, 'Some letters cannot be read. Save the file as XLSX or as "CSV UTF-8".'],
  row_too_wide: [400, 'The row has more cells than the headings. Put a value that holds the separator in quotes.'],
  row_repeats: [400, 'Row {{row}} already has this barcode or is this same product.'],
  barcode_damaged: [400, 'A spreadsheet has damaged the barcode "{{text}}". Format the column as text and retype it.'],
});

const importQuery = inBranch.extend({
  setStock: queryFlag.optional().describe('Set the stock of existing products too'),
});

export const exportFormats = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof exportFormats)[number];
export const exportTypes: Record<ExportFormat, string> = { xlsx: XLSX_TYPE, csv: 'text/csv' };

export const transferApi = {
  import: endpoint({
    method: 'POST',
    path: '/products/import',
    access: 'admin',
    summary: 'Import a CSV, XLSX or XLS file. The optional form field "mapping" is JSON such as {"price": "Retail"}',
    query: importQuery.extend({
      dryRun: queryFlag.optional(),
      importId: id.optional().describe('Any new id, to ask for progress by'),
    }),
    upload: { maxBytes: IMPORT_LIMITS.bytes },
    reply: importResult,
  }),
  preview: endpoint({
    method: 'POST',
    path: '/products/import/preview',
    access: 'admin',
    summary: "A dry run that also shows the file's columns, even when they must be mapped first",
    query: importQuery,
    upload: { maxBytes: IMPORT_LIMITS.bytes },
    reply: importPreview,
  }),
  progress: endpoint({
    method: 'GET',
    path: '/products/imports/:id',
    access: 'admin',
    summary: 'How many rows of a running import are saved; zeros before the first and after the last',
    params: byId,
    reply: z.object({ done: z.int(), total: z.int() }),
  }),
  export: endpoint({
    method: 'GET',
    path: '/products/export',
    access: 'admin',
    summary: 'The products on sale, as a file that imports again',
    query: inBranch.extend({
      format: z.enum(exportFormats).default('csv'),
      language: z.enum(languages).default('en'),
    }),
  }),
  copy: endpoint({
    method: 'POST',
    path: '/products/copy',
    access: 'admin',
    summary: 'Copy the products on sale to another branch, without their stock',
    body: z
      .object({
        fromBranchId: id,
        toBranchId: id,
        overwrite: z.boolean().optional().describe('Also update the products that the other branch has already'),
      })
      .refine((body) => body.fromBranchId !== body.toBranchId, 'Choose another branch'),
    reply: importResult,
  }),
};
