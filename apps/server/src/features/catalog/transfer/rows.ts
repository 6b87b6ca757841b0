import { claimedKeys, importErrors, productFields, type ImportField, type RowError } from '@crm/core/catalog';
import { readAmount, toMoney, type DecimalMark, type Money } from '@crm/core/money';
import { readBarcodes } from './barcode-cell.ts';
import { toRowError, type Incoming } from './incoming.ts';
import type { Table } from './layout.ts';
import { outlineOf } from './outline.ts';
import { isFilled, textOf, type Cell, type Line } from './table.ts';

const YES = /^(?:y|yes|true|1|да|истина|ha)$/i;
const KILOGRAMS = /^(?:kgs?|kilo(?:gramm?s?)?|кг|кило(?:грамм)?)\.?$/i;
const UNIT_SUFFIX = /(?:pcs|шт|dona|дона|kg|кг)\.?$/i;
const NO_VALUE = /^(?:[-–—]|n\/a|null)$/i;
const SPREADSHEET_ERROR = /^#(?:ERROR|N\/A|Н\/Д|[A-ZА-Я/0]+[!?])$/;
/** Shopify's word for a product that has no variants. */
const NO_VARIANT = 'Default Title';
const SHOWN_LENGTH = 40;

const texts = productFields.pick({ name: true, article: true, group: true, barcodes: true });

function checkTexts(fields: Pick<Incoming, keyof typeof texts.shape>): void {
  // Decoding leaves this mark where the bytes were not of the encoding that most of the file has.
  if ([fields.name, fields.article, fields.group].some((text) => text.includes('\ufffd')))
    throw importErrors.row_garbled();
  const broken = [fields.name, fields.article].find((text) => SPREADSHEET_ERROR.test(text));
  if (broken) throw importErrors.row_text_invalid({ text: broken });
  const field = texts.safeParse(fields).error?.issues[0]?.path[0] as keyof typeof fields | undefined;
  if (field) throw importErrors.row_text_invalid({ text: `${String(fields[field]).slice(0, SHOWN_LENGTH)}…` });
}

const isGiven = (cell: Cell | undefined): cell is Cell => isFilled(cell) && !NO_VALUE.test(textOf(cell));

/** A workbook's number is exact, so its point is never taken for a thousands mark. */
const exactly = (number: number) => (Number.isInteger(number) ? String(number) : `${number}0`);

function readMoney(cell: Cell, decimalMark: DecimalMark | undefined): Money {
  return typeof cell === 'number' ? readAmount(exactly(cell)) : readAmount(cell, decimalMark);
}

/** Accounting programs keep an average cost to more decimals than money has. */
function readCost(cell: Cell, decimalMark: DecimalMark | undefined): Money {
  const isAverage = typeof cell === 'number' || /^\d+[.,]\d{4,}$/.test(cell);
  return isAverage ? readAmount(toMoney(String(cell).replace(',', '.'))) : readAmount(cell, decimalMark);
}

/** Finds the earlier line that is the same in every cell. Most names occur once, and their cells are never compared. */
function copyFinder() {
  const firstOfName = new Map<string, { heading: string; line: Line }>();
  const rowOfContent = new Map<string, number>();
  const contentOf = (name: string, heading: string, { cells }: Line) => [name, heading, ...cells].join('\0');

  return (name: string, heading: string, line: Line): number | undefined => {
    const first = firstOfName.get(name);
    if (!first) return void firstOfName.set(name, { heading, line });
    rowOfContent.set(contentOf(name, first.heading, first.line), first.line.row);
    const content = contentOf(name, heading, line);
    return rowOfContent.get(content) ?? void rowOfContent.set(content, line.row);
  };
}

/** Turns a table's lines into products, and each line that cannot be one into an error. */
export function readRows(table: Table): { rows: Incoming[]; errors: RowError[] } {
  const { columns, decimalMark, header, sheet } = table;
  const cellOf = ({ cells }: Line, field: ImportField) => cells[columns[field][0] ?? -1];
  const headedWidth = sheet.isDelimited && header ? header.cells.length : Infinity;

  function readRow(line: Line, name: string, group: string): Incoming {
    const [price, cost, stock] = [cellOf(line, 'price'), cellOf(line, 'cost'), cellOf(line, 'stock')];
    const [unit, pinned] = [textOf(cellOf(line, 'unit')), textOf(cellOf(line, 'pinned'))];
    if (line.cells.slice(headedWidth).some(isFilled)) throw importErrors.row_too_wide();
    if (!name) throw importErrors.row_name_missing();
    if (!isGiven(price)) throw importErrors.row_price_missing();

    const barcodes = [...new Set(columns.barcode.flatMap((column) => readBarcodes(line.cells[column])))];
    const article = cellOf(line, 'article');
    const fields = { name, group, article: isGiven(article) ? textOf(article) : '', barcodes };
    checkTexts(fields);
    const row: Incoming = {
      row: line.row,
      ...fields,
      keys: barcodes.flatMap(claimedKeys),
      price: readMoney(price, decimalMark),
    };
    if (isGiven(cost)) row.cost = readCost(cost, decimalMark);
    if (isGiven(stock)) row.stock = typeof stock === 'number' ? exactly(stock) : stock.trim().replace(UNIT_SUFFIX, '');
    if (unit) row.unit = KILOGRAMS.test(unit) || (unit !== '1' && YES.test(unit)) ? 'kg' : 'piece';
    if (pinned) row.pinned = YES.test(pinned);
    return row;
  }

  const rows: Incoming[] = [];
  const errors: RowError[] = [];
  const earlierCopyOf = copyFinder();
  let parent = { title: '', group: '' };
  for (const { line, heading } of outlineOf(table)) {
    const variants = columns.variant.map((column) => textOf(line.cells[column]));
    const variant = variants.filter((text) => text && text !== NO_VARIANT).join(' / ');
    const title = textOf(cellOf(line, 'name'));
    const group = textOf(cellOf(line, 'group')) || heading;
    // A product's further variants leave its name and group blank.
    if (title || !variant) parent = { title, group };
    const name = parent.title && variant ? `${parent.title} (${variant})` : parent.title;
    try {
      const row = readRow(line, name, group || parent.group);
      row.repeats = earlierCopyOf(name, heading, line);
      rows.push(row);
    } catch (error) {
      errors.push(toRowError({ row: line.row, name }, error));
    }
  }
  return { rows, errors };
}
