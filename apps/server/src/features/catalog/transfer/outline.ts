import { importFields } from '@crm/core/catalog';
import type { Table } from './layout.ts';
import { isFilled, textOf, type Line } from './table.ts';

const TOTAL = /^(?:(?:grand |sub)?total|итого|всего|jami|жами)\s*:?$/i;
const DEEPEST_GROUP = 10;
const indentOf = (text: string) => text.length - text.trimStart().length;

/** The lines that stand for products, each with the group row that it is listed under. Totals and repeated headings are left out. */
export function outlineOf({ lines, columns, header }: Table): { line: Line; heading: string }[] {
  const mapped = importFields.flatMap((field) => columns[field]);
  const [nameColumn = -1] = columns.name;
  const filledIn = ({ cells }: Line) => mapped.filter((column) => isFilled(cells[column]));
  const identifying = [...columns.name, ...columns.article, ...columns.barcode, ...columns.unit];

  const isTotal = ({ cells }: Line) => {
    const label = cells.findIndex(isFilled);
    return TOTAL.test(textOf(cells[label])) && identifying.every((at) => at === label || !isFilled(cells[at]));
  };
  const isHeader = ({ cells }: Line) =>
    !!header && mapped.every((at) => textOf(cells[at]) === textOf(header.cells[at]));
  /** A row's only text, unless that is a code or an amount. */
  function labelOf(line: Line): string | undefined {
    const filled = filledIn(line);
    const at = filled[0] ?? line.cells.findIndex(isFilled);
    const isAlone = filled.length === 1 || (filled.length === 0 && line.cells.filter(isFilled).length === 1);
    const text = String(line.cells[at]);
    return isAlone && (at === nameColumn || /\p{L}{2}/u.test(text)) ? text : undefined;
  }

  const content = lines.filter((line) => !isTotal(line) && !isHeader(line));
  const labels = content.map(labelOf);
  const lastProduct = labels.lastIndexOf(undefined);
  // A name alone is also how a forgotten price looks. A list in groups starts with one, and has more or has codes.
  const isGrouped =
    labels[0] !== undefined && (labels.filter(Boolean).length > 1 || content.some((line) => filledIn(line).length > 2));

  const products: { line: Line; path: string[] }[] = [];
  let open: string[] = [];
  content.forEach((line, index) => {
    const label = labels[index];
    if (isGrouped && label !== undefined && index < lastProduct) {
      open = [...open.filter((outer) => indentOf(outer) < indentOf(label)).slice(0, DEEPEST_GROUP), label];
    } else if (filledIn(line).length > 0) {
      products.push({ line, path: open });
    }
  });

  // The till shows one level of groups: the outermost that tells the products apart.
  let level = 0;
  const isShared = (at: number) =>
    products.every(({ path }) => path.length > at + 1 && path[at] === products[0]?.path[at]);
  while (products.length > 0 && isShared(level)) level++;
  return products.map(({ line, path }) => ({ line, heading: textOf(path[level]) }));
}
