import type { Money } from '@crm/core/money';
import { utils, write, type CellObject } from '@e965/xlsx';

/** A string is always stored as text, so "=1+1" is no formula and "007" keeps its zeros. */
export type Cell = string | number | null | { money: Money | null };

export interface Sheet {
  name: string;
  /** The first row holds the headings. */
  rows: Cell[][];
}

const WIDTH = { min: 10, max: 40, sampleRows: 200 };

function toCell(cell: Cell): CellObject | string | number | null {
  if (cell === null || typeof cell !== 'object') return cell;
  // The largest amount has 13 digits, which a spreadsheet's 15 hold exactly.
  return cell.money === null ? null : { t: 'n', v: Number(cell.money), z: '#,##0.00' };
}

function columnWidths(rows: Cell[][]) {
  const sample = rows.slice(0, WIDTH.sampleRows);
  const lengthOf = (cell: Cell = null) => String((typeof cell === 'object' ? cell?.money : cell) ?? '').length + 4;
  return (rows[0] ?? []).map((_, column) => ({
    wch: Math.min(WIDTH.max, Math.max(WIDTH.min, ...sample.map((row) => lengthOf(row[column])))),
  }));
}

/** This holds the event loop for as long as it takes, so call it from a job. */
export function writeWorkbook(sheets: Sheet[]): Uint8Array {
  const book = utils.book_new();
  for (const { name, rows } of sheets) {
    const cells = rows.map((row) => row.map(toCell));
    const sheet = utils.aoa_to_sheet(cells, { dense: true });
    utils.book_append_sheet(book, Object.assign(sheet, { '!cols': columnWidths(rows) }), name);
  }
  return write(book, { type: 'buffer', bookType: 'xlsx', compression: true, bookSST: true }) as Uint8Array;
}
