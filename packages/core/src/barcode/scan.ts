import { gtinsOf, hasValidCheckDigit } from './gtin.ts';

export interface Scan {
  /** What the code says, without the reader's prefixes. */
  text: string;
  gtins: string[];
  /** Set for a marked item, whose code names one physical pack. */
  serial?: string;
}

const GS = '\u001d';
const RETAIL_SYMBOLOGIES = new Set(['ean13', 'ean8', 'upc_a', 'upc_e']);

/** Fields of a GS1 code that carry no separator, by their first two digits, with their whole length. */
const FIXED_FIELDS: Record<string, number> = { 11: 8, 12: 8, 13: 8, 15: 8, 16: 8, 17: 8, 20: 4, 31: 10, 32: 10 };

function serialIn(fields: string): string | undefined {
  for (let field of fields.split(GS)) {
    for (let length; (length = FIXED_FIELDS[field.slice(0, 2)]);) field = field.slice(length);
    if (field.startsWith('21')) return field.slice(2);
  }
  return undefined;
}

/** Evens out what iOS, Android, browsers and keyboard scanners report. Gives nothing for a misread. */
export function readScan(data: string, symbology?: string): Scan | undefined {
  const unprefixed = data.trim().replace(/^\][A-Za-z]\d/, '');
  const text = unprefixed.startsWith(GS) ? unprefixed.slice(1) : unprefixed;
  // Android turns a missing value into this word.
  if (text === '' || text === 'null') return undefined;

  // Brackets mark fields only in the printed form. In a raw code they are ordinary characters of a serial.
  const fields = text.startsWith('(01)') ? text.replace(/\((\d{2,4})\)/g, `${GS}$1`).slice(1) : text;
  const [, gtin, rest = ''] = /^01(\d{14})(.*)$/s.exec(fields) ?? [];
  if (gtin && hasValidCheckDigit(gtin)) return { text, gtins: [gtin], serial: serialIn(rest) };

  const gtins = gtinsOf(text, symbology);
  return gtins.length === 0 && RETAIL_SYMBOLOGIES.has(symbology ?? '') ? undefined : { text, gtins };
}

/** Two barcodes are the same when they share a key. */
export function barcodeKeys(code: string): string[] {
  const gtins = code.length > 14 ? (readScan(code)?.gtins ?? []) : gtinsOf(code);
  return gtins.length > 0 ? gtins : [code];
}

/** What to store on a product for this scan: a marked pack's serial must not become its barcode. */
export function barcodeToStore({ text, gtins: [gtin] }: Scan): string {
  return gtin && text.length > 14 ? gtin.replace(/^0/, '') : text;
}

/** A shop scale prints an EAN-13 of prefix, item code, five digits of grams and a check digit. */
export function readScaleLabel({ gtins: [gtin] }: Scan, prefix: string | null) {
  if (!prefix || !gtin?.startsWith(`0${prefix}`)) return undefined;
  const grams = Number(gtin.slice(8, 13));
  return grams > 0 ? { itemCode: gtin.slice(1 + prefix.length, 8), grams } : undefined;
}
