import { utils, write } from '@e965/xlsx';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { readBarcodes, writeBarcodes } from './barcode-cell.ts';
import { readFile } from './read-file.ts';

async function read(content: string | Buffer, mapping = {}) {
  const { delivery, errors, ...rest } = await readFile({ bytes: Buffer.from(content), mapping });
  const rows = delivery.batches.flatMap((batch) => JSON.parse(batch)).sort((a, b) => a.row - b.row);
  return { ...rest, rows, errors: errors.map(({ row, code }) => `${row} ${code}`) };
}

function workbook(bookType: 'xlsx' | 'xls', ...sheets: unknown[][][]): Buffer {
  const book = utils.book_new();
  for (const rows of sheets) utils.book_append_sheet(book, utils.aoa_to_sheet(rows));
  return write(book, { type: 'buffer', bookType, compression: true });
}

describe('text files', () => {
  const text = 'barcode;name;price\n4780012345677;"Чай; зелёный";12 500,50\n';
  test.each([
    ['UTF-8', Buffer.from(text)],
    ['UTF-8 with a BOM', Buffer.from(`\ufeff${text}`)],
    ['Windows-1251', iconv.encode(text, 'windows-1251')],
    ['UTF-16', iconv.encode(text, 'utf-16')],
  ])('%s gives the same product', async (_, bytes) => {
    expect((await read(bytes)).rows).toMatchObject([
      { name: 'Чай; зелёный', price: '12500.50', barcodes: ['4780012345677'] },
    ]);
  });

  test.each([',', ';', '\t', '|'])('the separator %j is found below a title', async (separator) => {
    const rows = `Prices, May; Chilonzor\r\n\r\n${['NAME', 'Price'].join(separator)}\r\nTea${separator}5\r\n`;
    expect((await read(rows)).rows).toMatchObject([{ row: 4, name: 'Tea', price: '5.00' }]);
  });

  test('rows are numbered as a spreadsheet shows them, and a bad one does not stop the rest', async () => {
    const file = [
      'sep=,',
      'name,price,cost',
      '"Two\nlines",1,',
      '',
      'Free,,',
      ',3,',
      'Minus,-4,',
      'Comma,12,50,3',
      'Cost,1,abc',
    ];
    const { rows, errors } = await read(
      [...file, `${'x'.repeat(256)},1,`, 'name,price,cost', 'Last,9,', 'Total,10,'].join('\n'),
    );
    expect(rows.map(({ row, name }) => [row, name])).toEqual([
      [2, 'Two\nlines'],
      [11, 'Last'],
    ]);
    expect(errors).toEqual([
      '4 row_price_missing',
      '5 row_name_missing',
      '6 amount_unreadable',
      '7 row_too_wide',
      '8 amount_unreadable',
      '9 row_text_invalid',
    ]);
  });

  test('a cell of megabytes is one error', async () => {
    const { errors } = await read(`name,price,barcode\nTea,1,${'1'.repeat(8_000_000)}`);
    expect(errors).toEqual(['2 row_text_invalid']);
  });

  test('letters lost to a wrong encoding are reported, not stored', async () => {
    expect((await read('name;price\nЧай зелёный;1\nЧ\ufffd\ufffd;2')).errors).toEqual(['3 row_garbled']);
  });

  test('an unescaped quote swallows no rows', async () => {
    const { rows } = await read('name;price\nMilk;1\n"Lazzat" tea;2\nPipe 2";3\n"Rice; long";4');
    expect(rows.map(({ row, name }) => `${row} ${name}`)).toEqual([
      '2 Milk',
      '3 "Lazzat" tea',
      '4 Pipe 2"',
      '5 Rice; long',
    ]);
  });

  test('"1,250" is settled by the rest of the file or by the admin, and otherwise reported', async () => {
    const prices = async (cells: string[], mapping = {}) => {
      const { rows, errors } = await read(['name;price', ...cells.map((cell) => `Tea;${cell}`)].join('\n'), mapping);
      return [...rows.map(({ price }) => price), ...errors];
    };
    expect(await prices(['1,250', '4 850р.'])).toEqual(['4850.00', '2 amount_unclear']);
    expect(await prices(['1,250', '1,250,000'])).toEqual(['1250.00', '1250000.00']);
    expect(await prices(['1,250', '12,5'])).toEqual(['12.50', '2 amount_unclear']);
    expect(await prices(['12.000'], { decimalMark: ',' })).toEqual(['12000.00']);
  });
});

describe('columns', () => {
  test.each([
    'Item Name;SKU;Bar code;Category;Unit;Purchase price;Unit price;Qty',
    'НАИМЕНОВАНИЕ ТОВАРА;Артикул;Штрих-код;Группа товаров;Ед. изм.;Закупочная цена;Цена, сум;Кол-во',
    'Mahsulot nomi;Artikul;Shtrix-kod;Toifa;Oʻlchov birligi;Tannarxi;Sotuv narxi;Qoldiq',
    'Маҳсулот номи;Код;Штрих код;Гуруҳ;Ўлчов бирлиги;Таннарх;Нархи;Қолдиқ',
    'product_name;item_code;EAN13;group;uom;costPrice;retailPrice;stock',
  ])('%s', async (header) => {
    const { layout } = await read(`${header}\nTea;1;47800557;Drinks;kg;1;2;3`);
    expect(layout.columns.map(({ field }) => field).join()).toBe('name,article,barcode,group,unit,cost,price,stock');
  });

  test.each(['name;Price [North];Price [South]', 'name;Оптовая цена;Себестоимость'])(
    '%s needs a mapping',
    async (header) => {
      const file = `${header}\nTea;1;2`;
      expect((await read(file)).problem?.code).toBe('price_column_missing');
      expect((await read(file, { price: 2 })).rows).toMatchObject([{ price: '2.00' }]);
      expect((await read(file, { price: header.split(';')[1] })).rows).toMatchObject([{ price: '1.00' }]);
    },
  );

  test('a file with unknown headings, or none, is read by its mapping', async () => {
    expect((await read('Tea;5\nRice;6', { name: 0, price: 1 })).rows).toHaveLength(2);
    expect((await read('Nom du produit;Prix\nTea;5', { price: 'prix' })).rows).toMatchObject([{ name: 'Tea' }]);
    await expect(read('name;price\nTea;5', { cost: 'Gone' })).rejects.toMatchObject({ code: 'mapping_unknown' });
  });

  test('variants take the name of their product', async () => {
    const { rows } = await read('Title,Option1 Value,Variant Price\nCap,Default Title,5\nTop,Small,6\n,Large,7\n,,8');
    expect(rows.map(({ name }) => name)).toEqual(['Cap', 'Top (Small)', 'Top (Large)']);
  });
});

describe.each(['xlsx', 'xls'] as const)('%s workbooks', (type) => {
  test('a price list with a title, two lines of headings and nested groups', async () => {
    const list = [
      ['Прайс-лист'],
      [],
      ['Номенклатура', 'Код', 'Опт', null, 'Розница'],
      [null, null, 'Цена', 'Ед.', 'Цена', 'Ед.'],
      ['Товары'],
      ['  Молочные'],
      ['    Сыры'],
      ['      Сыр', 'K1', 70, 'кг', 84000.1 + 0.2, 'кг'],
      ['  Хлеб'],
      ['    Батон', 'K2', 3, 'шт', 4, 'шт'],
      ['    Лепёшка', 'K3', 3, 'шт'],
    ];
    const { rows, errors } = await read(workbook(type, [['Read me first']], list));
    expect(rows).toMatchObject([
      { row: 8, name: 'Сыр', article: 'K1', group: 'Молочные', price: '84000.30', unit: 'kg' },
      { row: 10, name: 'Батон', group: 'Хлеб', price: '4.00', unit: 'piece' },
    ]);
    expect(errors).toEqual(['11 row_price_missing']);
  });

  test('cells are read as what they hold', async () => {
    const { rows, errors } = await read(
      workbook(type, [
        ['name', 'price', 'barcode', 'cost'],
        ['Number', 1250, 4780012345677, 7.916667],
        ['Padded', 1, { t: 'n', v: 7351280, z: '00000000' }],
        ['Date', { t: 'n', v: 45424, z: 'd-mmm' }],
        ['Broken', { t: 'e', v: 0x2a }],
        ['Long', 1, 9100517147531124e6],
      ]),
    );
    expect(rows).toMatchObject([{ barcodes: ['4780012345677'], cost: '7.92' }, { barcodes: ['07351280'] }]);
    expect(errors).toEqual(['4 amount_unreadable', '5 amount_unreadable', '6 barcode_damaged']);
  });
});

describe('barcode cells', () => {
  test.each(['4.78001E+12', '4,78E+12', '4.78e12', '4780020000000', '4780012345677.5', '#####', '4,780,012,345,671'])(
    '%s is damaged',
    (cell) => expect(() => readBarcodes(cell)).toThrow(/damaged/),
  );

  test.each([
    ['73512004187', ['073512004187']],
    ['4780012345677.0', ['4780012345677']],
    ['4 780012 345677', ['4780012345677']],
    ['4780012345677, 47800557', ['4780012345677', '47800557']],
    ['4780012345677 47800557', ['4780012345677', '47800557']],
    ['B33080', ['B33080']],
    ['-', []],
  ])('%s', (cell, codes) => expect(readBarcodes(cell)).toEqual(codes));

  test.each([[['73512004187']], [['A, B', '12;3']], [['-']], [['4780020000000', '1']]])(
    '%j is written to read back',
    (codes) => {
      expect(readBarcodes(writeBarcodes(codes))).toEqual(codes);
    },
  );
});

describe('files that cannot be imported', () => {
  const sound = workbook('xlsx', [
    ['name', 'price'],
    ['Tea', 1],
  ]);
  /** The sheet's size as the archive's directory declares it. */
  function declaring(size: number): Buffer {
    const bytes = Buffer.from(sound);
    bytes.writeUInt32LE(size, bytes.lastIndexOf('xl/worksheets/sheet1.xml') - 22);
    return bytes;
  }

  test.each([
    ['empty', Buffer.alloc(0), 'file_empty'],
    ['binary', Buffer.from(Array.from({ length: 2000 }, (_, n) => (n * 7) % 256)), 'file_unreadable'],
    ['cut short', sound.subarray(0, 900), 'file_unreadable'],
    ['unpacking to a gigabyte', declaring(2 ** 30), 'too_large'],
    ['larger than it declares', declaring(10), 'file_unreadable'],
    ['one row too long', Buffer.from(`name,price\n${'a,1\n'.repeat(200_001)}`), 'file_too_long'],
  ])('%s', (_, bytes, code) => expect(read(bytes)).rejects.toMatchObject({ code }));
});
