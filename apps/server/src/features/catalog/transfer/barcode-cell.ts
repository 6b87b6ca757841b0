import { hasValidCheckDigit } from '@crm/core/barcode';
import { importErrors } from '@crm/core/catalog';
import { LONGEST_CELL, textOf, type Cell } from './table.ts';

const SCIENTIFIC = /\d[eе]\+\d|^\d[.,]\d+[eе]\d+$/i;
const NOTHING = /^(?:[-–—]+|0|n\/a|null|нет|yo['ʻ‘]?q)$/i;
const GROUPED_DIGITS = /^\d{1,6}(?:[\s,.'’-]\d{1,6})+$/;
const DECIMALS = /^(\d{7,})[.,](\d{1,6})$/;

function readCode(text: string): string {
  // "4.78001E+12" saved again as a plain number keeps six digits, and zeros for the rest.
  const isRounded = /^[1-9]\d{0,5}0{6,}$/.test(text) && text.length >= 12 && !hasValidCheckDigit(text);
  if (isRounded) throw importErrors.barcode_damaged({ text });
  // A number drops the leading zero of a UPC-A. The check digit shows that it was one.
  return text.length === 11 && hasValidCheckDigit(text) ? `0${text}` : text;
}

/** The barcodes in one cell. After an apostrophe, each line of the cell is taken exactly as written. */
export function readBarcodes(cell: Cell | undefined): string[] {
  const text = textOf(cell);
  if (text === '' || NOTHING.test(text)) return [];
  if (text.length > LONGEST_CELL) throw importErrors.row_text_invalid({ text: `${text.slice(0, 40)}…` });
  if (text.startsWith("'") && !SCIENTIFIC.test(text)) {
    return text.slice(1).split('\n').map(textOf).filter(Boolean);
  }

  const lostDigits = typeof cell === 'number' && (cell >= 1e15 || !Number.isInteger(cell));
  if (lostDigits || text.startsWith('#') || SCIENTIFIC.test(text)) throw importErrors.barcode_damaged({ text });
  const [, whole, fraction] = DECIMALS.exec(text) ?? [];
  if (whole && Number(`0.${fraction}`) >= 0.001) throw importErrors.barcode_damaged({ text });
  if (whole) return [readCode(whole)];

  const digits = text.replace(/\D/g, '');
  if (GROUPED_DIGITS.test(text) && digits.length >= 8 && hasValidCheckDigit(digits)) return [readCode(digits)];
  if (/^\d{1,3}(?:[\s,.]\d{3}){2,}(?:[.,]00)?$/.test(text)) throw importErrors.barcode_damaged({ text });
  const codes = text.split(/[,;|\n]|(?<=\d{8})[\s/]+(?=\d{8})/);
  return codes.map(textOf).filter(Boolean).map(readCode);
}

/** The cell that reads back as exactly these barcodes. */
export function writeBarcodes(barcodes: string[]): string {
  const isPlain = barcodes.every((code) => /^\d+$/.test(code) && code.length !== 11 && !/^0$|0{6}$/.test(code));
  return isPlain ? barcodes.join('; ') : `'${barcodes.join('\n')}`;
}
