import {
  importErrors,
  type ImportLayout,
  type ImportMapping,
  type ImportProblem,
  type RowError,
} from '@crm/core/catalog';
import type { Refusal } from '@crm/core/contract';
import { toDelivery, toProblem, type Delivery } from './incoming.ts';
import { describeTable, findTable } from './layout.ts';
import { readRows } from './rows.ts';
import { readSheets } from './sheets.ts';

export interface ReadFile {
  layout: ImportLayout;
  delivery: Delivery;
  errors: RowError[];
  /** Why there is nothing to deliver. It is not thrown, because a preview shows it beside the columns. */
  problem: ImportProblem | null;
}

export async function readFile({ bytes, mapping }: { bytes: Buffer; mapping: ImportMapping }): Promise<ReadFile> {
  const sheets = await readSheets(bytes);
  const table = findTable(sheets, mapping);
  const layout = describeTable(sheets, table);
  const nothing = (cause: Refusal, errors: RowError[] = []) => ({
    layout,
    delivery: toDelivery([]),
    errors,
    problem: toProblem(cause),
  });

  if (table.columns.name.length === 0) return nothing(importErrors.name_column_missing());
  if (table.columns.price.length === 0) return nothing(importErrors.price_column_missing());
  const { rows, errors } = readRows(table);
  if (rows.length > 0) return { layout, delivery: toDelivery(rows, table.decimalMark), errors, problem: null };
  const [first] = errors;
  return nothing(
    first ? importErrors.no_row_readable({ row: first.row, detail: first.message }) : importErrors.file_empty(),
    errors,
  );
}
