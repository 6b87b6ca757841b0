import { describe, expect, test } from 'vitest';
import { barcodeKeys, barcodeToStore, createSightings, readScan } from '../barcode/index.ts';
import { addToCart, cartTotal, type CartLine } from '../sales/index.ts';
import { indexRow, Shelf } from './index.ts';

const GS = '\u001d';

function row(name: string, { article = '', barcodes = [], unit = 'piece', price = '100.00', archived = false }: any) {
  return indexRow([name, name, article, barcodes, null, unit, price, 0, false, archived]);
}

function shelfOf(products: Record<string, object>) {
  const shelf = new Shelf();
  for (const [name, fields] of Object.entries(products)) shelf.put(row(name, fields));
  return shelf;
}

const shelf = shelfOf({
  Beans: { barcodes: ['073512004187'] },
  Gum: { barcodes: ['073512000080'] },
  Mints: { barcodes: ['04252614'] },
  Tissues: { barcodes: ['0036000291452'] },
  Water: { barcodes: ['4780012345677', '47800557'] },
  Tea: { article: '315' },
  Soap: { barcodes: ['315'] },
  Cheese: { article: '00042', unit: 'kg', price: '84000.00' },
  Lighter: { article: '42' },
  'Мёд горный': {},
  'Oʻrik sharbati': {},
  'Сок яблочный 0,5': {},
  'Coca-Cola 1.5': {},
});

const names = (products: { name: string }[]) => products.map(({ name }) => name);
const scanned = (data: string, symbology?: string) => names(shelf.lookUp(readScan(data, symbology)!, '22').products);

function cartAfter(...codes: string[]) {
  return codes.reduce<CartLine[]>((cart, code) => {
    const scan = readScan(code)!;
    const { products, grams } = shelf.lookUp(scan, '22');
    return addToCart(cart, products[0]!, grams ?? 1, scan.serial);
  }, []);
}

describe('one printed code, as each reader reports it', () => {
  test.each([
    ['UPC-A in a browser', '0073512004187', 'ean13', 'Beans'],
    ['UPC-A on iOS', '073512004187', 'ean13', 'Beans'],
    ['UPC-A on Android', '073512004187', 'upc_a', 'Beans'],
    ['EAN-13 whose leading zero iOS drops', '036000291452', 'ean13', 'Tissues'],
    ['UPC-E on a phone, stored long', '07351280', 'upc_e', 'Gum'],
    ['UPC-E typed, stored long', '07351280', undefined, 'Gum'],
    ['UPC-E expanded by a browser, stored short', '0042100005264', 'upc_e', 'Mints'],
    ['UPC-E on a phone, stored short', '04252614', 'upc_e', 'Mints'],
    ['EAN-8', '47800557', 'ean8', 'Water'],
    ['ITF-14', '04780012345677', 'itf14', 'Water'],
    ['a keyboard scanner', ']E04780012345677\r\n', undefined, 'Water'],
    ['GS1-128 on Android', ']C101047800123456771727123110L7', 'code128', 'Water'],
    ['GS1-128 as printed', '(01)04780012345677(10)L7', undefined, 'Water'],
    ['DataMatrix in a browser or on iOS', `010478001234567721Ab3xY9${GS}93k7Qz`, 'datamatrix', 'Water'],
    ['DataMatrix on Android', `${GS}010478001234567721Ab3xY9${GS}93k7Qz`, 'datamatrix', 'Water'],
    ['DataMatrix without separators', '010478001234567721Ab3xY993k7Qz', 'datamatrix', 'Water'],
    ['DataMatrix from a keyboard scanner', `]d2010478001234567721Ab3xY9${GS}93k7Qz`, undefined, 'Water'],
  ])('%s', (_, data, symbology, name) => expect(scanned(data, symbology)).toEqual([name]));

  test.each([
    ['4780012345671', 'ean13'],
    ['47800558', 'ean8'],
    ['07351281', 'upc_e'],
    ['null', 'qr'],
    [' ', 'qr'],
  ])('the misread "%s" is ignored', (data, symbology) => expect(readScan(data, symbology)).toBeUndefined());

  test('a barcode stored in its GS1 form is the same as its EAN-13', () => {
    for (const stored of ['0104780012345677', '(01)04780012345677'])
      expect(barcodeKeys(stored)).toEqual(barcodeKeys('4780012345677'));
  });
});

describe('scanning into a cart', () => {
  test('two forms of one code, or two codes of one product, make one line', () => {
    expect(cartAfter('073512004187', '0073512004187')).toMatchObject([{ name: 'Beans', qty: 2 }]);
    expect(cartAfter('4780012345677', '47800557')).toMatchObject([{ name: 'Water', qty: 2 }]);
  });

  test('a code held in view counts once, and again after it has been away', () => {
    const isNew = createSightings();
    const held = (from: number) => Array.from({ length: 61 }, (_, frame) => isNew('4780012345677', from + frame * 50));
    expect(held(0).filter(Boolean)).toHaveLength(1);
    expect(isNew('47800557', 3010)).toBe(true);
    expect(held(4500).filter(Boolean)).toHaveLength(1);
  });

  test('a scale label gives the weighed product and its grams', () => {
    const cart = cartAfter('2200042003504');
    expect(cart).toMatchObject([{ name: 'Cheese', qty: 350 }]);
    expect(cartTotal(cart)).toBe('29400.00');
    expect(shelf.lookUp(readScan('2200042003504')!, null).products).toEqual([]);
  });

  test('a marked pack counts once, and the next pack counts too', () => {
    const pack = (serial: string) => `010478001234567721${serial}${GS}93k7Qz`;
    expect(cartAfter(pack('Ab3xY9'), GS + pack('Ab3xY9'))).toMatchObject([{ name: 'Water', qty: 1 }]);
    expect(cartAfter(pack('Ab3xY9'), pack('Ab3xY8'))).toMatchObject([{ qty: 2 }]);
    expect(cartAfter(pack('A(12)x'), pack('A(12)y'))).toMatchObject([{ qty: 2 }]);
    expect(readScan('(01)04780012345677(17)271231(21)Ab3')?.serial).toBe('Ab3');
    expect(barcodeToStore(readScan(pack('Ab3xY9'))!)).toBe('4780012345677');
  });

  test('a shared barcode offers both; a removed or archived one offers none', () => {
    const twins = shelfOf({ Old: { barcodes: ['47800557'] }, New: { barcodes: ['47800557'] } });
    const holders = () => names(twins.lookUp(readScan('47800557')!, null).products);
    expect(holders()).toEqual(['Old', 'New']);
    twins.put(row('Old', {}));
    expect(holders()).toEqual(['New']);
    twins.put(row('New', { barcodes: ['47800557'], archived: true }));
    expect(holders()).toEqual([]);
  });
});

describe('search', () => {
  test('scanning finds a barcode; typing also lists the product with that article', () => {
    expect(scanned('315', 'code128')).toEqual(['Soap']);
    expect(names(shelf.search('315'))).toEqual(['Soap', 'Tea']);
  });

  test.each([
    ['Мёд горный', ['мёд', 'МЕД', 'горный мед', 'med gorn']],
    ['Oʻrik sharbati', ["o'rik", 'o‘rik', 'orik', 'ўрик', 'шарбат']],
    ['Сок яблочный 0,5', ['cok', 'сoк', 'sok 0.5']],
    ['Coca-Cola 1.5', ['кока кола', 'cola 1,5']],
  ])('%s is found however it is typed', (name, queries) => {
    for (const query of queries) expect(names(shelf.search(query)), query).toContain(name);
  });

  test('an exact article comes first, then names that start with the word, then word starts', () => {
    const teas = shelfOf({ Steak: {}, 'Green tea': {}, Teapot: {}, Kettle: { article: 'TEA' } });
    expect(names(teas.search('tea'))).toEqual(['Kettle', 'Teapot', 'Green tea', 'Steak']);
    expect(teas.search('%')).toEqual([]);
  });
});
