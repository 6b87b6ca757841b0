import { IMPORT_LIMITS, importErrors } from '@crm/core/catalog';
import { commonErrors, Refusal } from '@crm/core/contract';
import type { CellObject } from '@e965/xlsx';
import yauzl from 'yauzl';
import { readCsv } from './csv.ts';
import { clip, isFilled, MAX_LINES, type Cell, type Line, type Sheet } from './table.ts';

const ZIP = Buffer.from('PK\x03\x04', 'latin1');
const COMPOUND_FILE = Buffer.from('d0cf11e0', 'hex');

/** Refuses a workbook that is too large while that is still cheap: the parser unpacks everything into memory. */
async function measureArchive(bytes: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(bytes);
  let unpacked = 0;
  for await (const entry of archive.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > IMPORT_LIMITS.unpackedBytes) {
      throw commonErrors.too_large({ limit: `${IMPORT_LIMITS.unpackedBytes / 2 ** 20} MB unpacked` });
    }
    let rows = 0;
    // The stream fails as soon as an entry outgrows the size that it declared.
    for await (const chunk of (await archive.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
      const ended = chunk.toString('latin1').split('</row>').slice(0, -1);
      rows += ended.filter((row) => row.includes('</v>') || row.includes('</is>')).length;
      if (rows > MAX_LINES) throw importErrors.file_too_long();
    }
  }
}

async function readWorkbook(bytes: Buffer, isCompound: boolean): Promise<Sheet[]> {
  // Loaded only here, because loading takes longer than reading most CSV files.
  const xlsx = await import('@e965/xlsx');
  // Workbooks from before Excel 97, which 1C still writes, hold their text in a code page.
  if (isCompound) xlsx.set_cptable(await import('@e965/xlsx/dist/cpexcel'));
  const options = { dense: true, cellNF: true, cellDates: true, cellText: false, cellHTML: false, cellFormula: false };
  const book = xlsx.read(bytes, options);

  function valueOf({ t: type, v: value, z: format }: CellObject = { t: 'z' }): Cell {
    if (type === 'e') return '#ERROR';
    // A price of 12.05 that became 12 May must be reported, not read as the day's serial number.
    if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#ERROR';
    if (typeof value !== 'number') return clip(String(value ?? ''));
    // A spreadsheet keeps 15 digits; what follows is floating-point noise.
    if (!Number.isInteger(value)) return Number(value.toPrecision(15));
    const isZeroPadded = typeof format === 'string' && /^0{2,}$/.test(format);
    return isZeroPadded && value < 1e15 ? String(value).padStart(format.length, '0') : value;
  }

  return book.SheetNames.map((name) => {
    const lines: Line[] = [];
    // forEach passes over the holes, so a lone cell far down the sheet costs little.
    book.Sheets[name]?.['!data']?.forEach((row, index) => {
      const cells = Array.from(row.slice(0, IMPORT_LIMITS.columns), valueOf);
      if (cells.some(isFilled)) lines.push({ row: index + 1, cells });
    });
    return { name, lines };
  });
}

/** A file's sheets, told by its content and not its name. A CSV file is one sheet. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const startsWith = (signature: Buffer) => bytes.subarray(0, signature.length).equals(signature);
  const [isZip, isCompound] = [startsWith(ZIP), startsWith(COMPOUND_FILE)];
  try {
    if (isZip) await measureArchive(bytes);
    return isZip || isCompound ? await readWorkbook(bytes, isCompound) : [readCsv(bytes)];
  } catch (error) {
    throw error instanceof Refusal ? error : importErrors.file_unreadable();
  }
}
