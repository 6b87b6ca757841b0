import { IMPORT_LIMITS, importErrors } from '@crm/core/catalog';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import { fieldsNamedIn } from './headings.ts';
import { clip, isFilled, MAX_LINES, TITLE_LINES, type Line, type Sheet } from './table.ts';

const SEPARATORS = [';', '\t', '|', ','];
const SAMPLE_LENGTH = 64_000;
/** Excel's own last row. Blank lines count here, so that a file of them ends quickly too. */
const LAST_ROW = 1_048_576;

/** A spreadsheet runs a cell that starts so as a formula. An apostrophe stops that, and import takes it off again. */
const FORMULA = /^'*[=+\-@\t\r]/;
export const guardFormula = (text: string): string => (FORMULA.test(text) ? `'${text}` : text);

function unguard(cell: string): string {
  if (cell.startsWith("'") && FORMULA.test(cell)) return cell.slice(1);
  // Exports write ="0123" to keep the leading zero.
  return /^="[^"]*"$/.test(cell) ? cell.slice(2, -1) : cell;
}

/** The separator that brings out the most known headings, or else splits the most lines alike. Titles fool a plain count. */
function separatorOf(text: string): string {
  const scores = SEPARATORS.map((delimiter) => {
    const rows = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter, preview: TITLE_LINES * 2 }).data;
    const split = rows.filter((cells) => cells.length > 1);
    const alike = split.filter((cells) => cells.length === split.at(-1)?.length).length;
    return Math.max(0, ...split.map((cells) => fieldsNamedIn(cells) - 1)) * 1000 + alike;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function readCsv(bytes: Buffer): Sheet {
  const { encoding } = detect(bytes, { detectEncodings: ['UTF-8', 'windows-1251', 'UTF-16'] });
  // Excel hides a "sep=;" line and does not number it.
  const text = iconv
    .decode(bytes, encoding as string)
    .replace(/\r\n?/g, '\n')
    .replace(/^sep=.\n/i, '');
  const delimiter = separatorOf(text);

  const lines: Line[] = [];
  let row = 0;
  function add(cells: string[]) {
    if (++row > LAST_ROW || lines.length > MAX_LINES) throw importErrors.file_too_long();
    if (cells.some(isFilled)) lines.push({ row, cells: cells.slice(0, IMPORT_LIMITS.columns).map(clip).map(unguard) });
  }

  const config = { delimiter, newline: '\n', fastMode: false } as const;
  let readUpTo = 0;
  Papa.parse<string[]>(text, {
    ...config,
    step({ data, errors, meta }, parser) {
      if (errors.length > 0) return parser.abort();
      add(data);
      readUpTo = meta.cursor;
    },
  });
  // An unescaped quote, as in «"Lazzat" tea», would swallow the rows below. From there on a line is a row.
  for (const [, line = ''] of text.slice(readUpTo).matchAll(/([^\n]*)(?:\n|$)/g)) {
    const parsed = line.includes('"') ? Papa.parse<string[]>(line, config) : undefined;
    add((parsed?.errors.length === 0 && parsed.data[0]) || line.split(delimiter));
  }
  return { name: '', lines, isDelimited: true };
}
