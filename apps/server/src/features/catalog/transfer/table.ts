import { IMPORT_LIMITS } from '@crm/core/catalog';

/** A number comes only from a workbook, where it is exact and needs no decimal mark. */
export type Cell = string | number;

/** A row that is not blank, with its number as a spreadsheet shows it. */
export interface Line {
  row: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  lines: Line[];
  /** Cells were split at a separator, so a stray one shifts those after it. */
  isDelimited?: boolean;
}

/** How far down the headings are looked for. */
export const TITLE_LINES = 50;
export const MAX_LINES = IMPORT_LIMITS.rows + TITLE_LINES;

export const textOf = (cell: Cell = ''): string => String(cell).trim();
export const isFilled = (cell: Cell = ''): boolean => textOf(cell) !== '';

/** Longer than any value that a product can hold, so a clipped cell is still reported and costs little to examine. */
export const LONGEST_CELL = 8000;
export const clip = (text: string): string => (text.length > LONGEST_CELL ? `${text.slice(0, LONGEST_CELL)}…` : text);
