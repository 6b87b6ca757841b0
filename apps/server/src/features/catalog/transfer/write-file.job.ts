import type { ExportFormat } from '@crm/core/catalog';
import { decimalMark, fromMinor, fromMinorOrNull, GRAMS_PER_KG, type Language } from '@crm/core/money';
import Papa from 'papaparse';
import { defineJob } from '../../../platform/jobs.ts';
import { writeWorkbook, type Cell } from '../../../platform/workbook.ts';
import type { ProductColumns } from '../store.ts';
import { writeBarcodes } from './barcode-cell.ts';
import { guardFormula } from './csv.ts';

const WORDS = {
  en: {
    sheet: 'Catalog',
    headings: ['Name', 'Article', 'Barcode', 'Group', 'Unit', 'Price', 'Cost', 'Stock', 'Pinned'],
    values: { piece: 'pcs', kg: 'kg', yes: 'yes', no: 'no' },
  },
  ru: {
    sheet: 'Каталог',
    headings: [
      'Название',
      'Артикул',
      'Штрихкод',
      'Группа',
      'Ед. изм.',
      'Цена',
      'Себестоимость',
      'Остаток',
      'Закреплён',
    ],
    values: { piece: 'шт', kg: 'кг', yes: 'да', no: 'нет' },
  },
  uz: {
    sheet: 'Katalog',
    headings: ['Nomi', 'Artikul', 'Shtrix-kod', 'Guruh', 'Birlik', 'Narx', 'Tannarx', 'Qoldiq', 'Qadalgan'],
    values: { piece: 'dona', kg: 'kg', yes: 'ha', no: 'yoʻq' },
  },
};

function toCells(product: ProductColumns, { values }: (typeof WORDS)[Language]): Cell[] {
  return [
    product.name,
    product.article,
    writeBarcodes(JSON.parse(product.barcodes) as string[]),
    product.group,
    values[product.unit],
    { money: fromMinor(product.price) },
    { money: fromMinorOrNull(product.cost) },
    product.unit === 'kg' ? product.stock / GRAMS_PER_KG : product.stock,
    product.pinned ? values.yes : values.no,
  ];
}

/** Written as Excel in that language expects it: with a byte-order mark, and semicolons where the comma is decimal. */
function writeCsv(rows: Cell[][], language: Language): Uint8Array {
  const mark = decimalMark(language);
  const toText = (cell: Cell) => {
    if (typeof cell === 'string') return guardFormula(cell);
    return String((typeof cell === 'number' ? cell : cell?.money) ?? '').replace('.', mark);
  };
  const texts = rows.map((row) => row.map(toText));
  // Whichever separator a spreadsheet assumes, it must not split a name and find a formula in the second half.
  const quotes = (text: string) => /[,;\t]/.test(text);
  return Buffer.from(`\ufeff${Papa.unparse(texts, { delimiter: mark === ',' ? ';' : ',', quotes })}\r\n`);
}

export const writeFileJob = defineJob(
  ({ products, format, language }: { products: ProductColumns[]; format: ExportFormat; language: Language }) => {
    const words = WORDS[language];
    const { compare } = new Intl.Collator(language);
    const sorted = products.sort((a, b) => compare(a.name, b.name));
    const rows = [words.headings, ...sorted.map((product) => toCells(product, words))];
    return format === 'csv' ? writeCsv(rows, language) : writeWorkbook([{ name: words.sheet, rows }]);
  },
);
