import {
  IMPORT_LIMITS,
  importErrors,
  importFields,
  takesSeveralColumns,
  type ImportField,
  type ImportLayout,
  type ImportMapping,
} from '@crm/core/catalog';
import { decimalMarkIn, type DecimalMark } from '@crm/core/money';
import { fieldsNamedIn, foldHeading, meaningOf, type Meaning } from './headings.ts';
import { isFilled, textOf, TITLE_LINES, type Cell, type Line, type Sheet } from './table.ts';

/** A sheet once it is known where its products start and what its columns hold. */
export interface Table {
  sheet: Sheet;
  header: Line | undefined;
  headings: string[];
  lines: Line[];
  columns: Record<ImportField, number[]>;
  decimalMark: DecimalMark | undefined;
}

const holdsNumber = ({ cells }: Line) => cells.some((cell) => /^-?\d[\d\s.,]*\D{0,5}$/.test(textOf(cell).slice(0, 30)));
const isWide = ({ cells }: Line) => cells.filter(isFilled).length > 1;

/** The line that names the most fields; failing that, the last line of words before the first with a number. */
function findHeader(lines: Line[]): Line | undefined {
  const candidates = lines.slice(0, TITLE_LINES).filter(isWide);
  const scores = candidates.map(({ cells }) => fieldsNamedIn(cells));
  const best = Math.max(...scores);
  return best > 1 ? candidates[scores.indexOf(best)] : candidates[candidates.findIndex(holdsNumber) - 1];
}

/** 1C puts "Price" and "Unit" under each kind of price, in a second line of headings. */
function isSubheader(header: Line, next: Line | undefined): next is Line {
  if (next?.row !== header.row + 1 || holdsNumber(next) || !isWide(next) || fieldsNamedIn(next.cells) === 0)
    return false;
  return !header.cells.some((cell, index) => meaningOf(cell)?.field === 'name' && isFilled(next.cells[index]));
}

function readHeadings(upper: Cell[], lower: Cell[], width: number) {
  let spanning = '';
  return Array.from({ length: width }, (_, index) => {
    const [own, below] = [textOf(upper[index]), textOf(lower[index])];
    spanning = own || spanning;
    const heading = below ? `${spanning} ${below}`.trim() : own;
    return { heading, meaning: meaningOf(meaningOf(below)?.field === 'unit' ? below : heading) };
  });
}

function recognise(field: ImportField, meanings: (Meaning | undefined)[]): number[] {
  const ranks = meanings.map((meaning) => (meaning?.field === field ? meaning.rank : Infinity));
  const best = Math.min(...ranks);
  const fitting = ranks.flatMap((rank, index) => (rank === best && rank < Infinity ? index : []));
  // Selling at the wrong one of two prices is worse than asking.
  return field === 'price' && fitting.length > 1 ? [] : fitting;
}

function positionOf(column: string | number, headings: string[]): number {
  const index = typeof column === 'number' ? column : headings.map(foldHeading).indexOf(foldHeading(column));
  if (index < 0 || index >= headings.length) throw importErrors.mapping_unknown({ name: column });
  return index;
}

function mapColumns(headings: string[], meanings: (Meaning | undefined)[], mapping: ImportMapping): Table['columns'] {
  const chosen = (field: ImportField) => [mapping[field] ?? []].flat().map((column) => positionOf(column, headings));
  const taken = importFields.flatMap(chosen);
  const free = meanings.map((meaning, index) => (taken.includes(index) ? undefined : meaning));
  const columnsOf = (field: ImportField) => {
    const columns = mapping[field] === undefined ? recognise(field, free) : chosen(field);
    return takesSeveralColumns(field) ? columns : columns.slice(0, 1);
  };
  return Object.fromEntries(importFields.map((field) => [field, columnsOf(field)])) as Table['columns'];
}

/** The mark that the file's clear numbers agree on, which then settles those like "1,250". */
function commonDecimalMark(lines: Line[], columns: number[]): DecimalMark | undefined {
  const numbers = new Set<Cell | undefined>();
  for (const { cells } of lines) for (const column of columns) numbers.add(cells[column]);
  const marks = new Set(
    [...numbers].map((cell) => (typeof cell === 'string' ? decimalMarkIn(cell.replace(/^-/, '')) : undefined)),
  );
  marks.delete(undefined);
  return marks.size === 1 ? [...marks][0] : undefined;
}

function chooseSheet(sheets: Sheet[], name: string | undefined): Sheet {
  const filled = sheets.filter(({ lines }) => lines.length > 0);
  if (name !== undefined) {
    const named = sheets.find((sheet) => sheet.name === name);
    if (!named) throw importErrors.mapping_unknown({ name });
    return named;
  }
  const sheet = filled.find(({ lines }) => fieldsNamedIn(findHeader(lines)?.cells ?? []) > 1) ?? filled[0];
  if (!sheet) throw importErrors.file_empty();
  return sheet;
}

export function findTable(sheets: Sheet[], mapping: ImportMapping): Table {
  const sheet = chooseSheet(sheets, mapping.sheet);
  const { headerRow } = mapping;
  const header = headerRow === undefined ? findHeader(sheet.lines) : sheet.lines.find(({ row }) => row === headerRow);
  const below = sheet.lines.filter(({ row }) => row > (header?.row ?? headerRow ?? 0));
  const subheader = header && isSubheader(header, below[0]) ? below[0] : undefined;
  const lines = subheader ? below.slice(1) : below;
  if (lines.length > IMPORT_LIMITS.rows) throw importErrors.file_too_long();

  const width = sheet.lines.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const found = readHeadings(header?.cells ?? [], subheader?.cells ?? [], width);
  const headings = found.map(({ heading }) => heading);
  const meanings = found.map(({ meaning }) => meaning);
  const columns = mapColumns(headings, meanings, mapping);
  const numeric = [...columns.price, ...columns.cost, ...columns.stock];
  return {
    sheet,
    header,
    headings,
    lines,
    columns,
    decimalMark: mapping.decimalMark ?? commonDecimalMark(lines, numeric),
  };
}

const SHOWN_LENGTH = 80;

export function describeTable(sheets: Sheet[], table: Table): ImportLayout {
  const examples = table.lines.slice(0, 200).filter(isWide);
  return {
    sheets: sheets.map(({ name }) => name),
    sheet: table.sheet.name,
    headerRow: table.header?.row ?? 0,
    decimalMark: table.decimalMark ?? null,
    columns: table.headings.map((heading, index) => ({
      heading: heading.slice(0, SHOWN_LENGTH),
      example: textOf(examples.find(({ cells }) => isFilled(cells[index]))?.cells[index]).slice(0, SHOWN_LENGTH),
      field: importFields.find((field) => table.columns[field].includes(index)) ?? null,
    })),
  };
}
