import { expect, test } from 'vitest';
import { allProducts } from '../../../testing/catalog.ts';
import { serverForTests } from '../../../testing/setup.ts';
import { openShop, saleOf, uuid } from '../../../testing/shop.ts';
import { mergeInto } from './merge.ts';
import { readFile } from './read-file.ts';

const server = serverForTests();

async function shopWithImport() {
  const shop = await openShop(server.admin);
  const branchId = shop.branch.id;
  async function load(lines: string[], options = {}) {
    const { delivery } = await readFile({ bytes: Buffer.from(lines.join('\n')), mapping: {} });
    const result = await mergeInto({ ...server.context, user: server.admin.user }, delivery, { branchId, ...options });
    return { ...result, errors: result.errors.map(({ row, code }) => `${row} ${code}`) };
  }
  const read = ({ id }: { id: string }) => server.admin.get(`/products/${id}`);
  return { ...shop, load, read, products: () => allProducts(server.admin, branchId) };
}

const HEADER = 'name;article;barcode;price';

test('a row finds its product by barcode, then by a unique article, then by article and name', async () => {
  const shop = await shopWithImport();
  const products = [
    await shop.product({ name: 'Water', barcode: '073512004187' }),
    await shop.product({ name: 'Rice', article: 'R1', barcode: '111' }),
    await shop.product({ name: 'Red cap', article: 'CAP' }),
    await shop.product({ name: 'Blue cap', article: 'CAP' }),
    await shop.product({ name: 'Bread' }),
  ];
  const rows = [
    'Still water;;0073512004187;1',
    'Long rice;r1;222;2',
    'blue cap;CAP;;4',
    'Green cap;CAP;;9',
    'Bread;;;5',
  ];
  expect(await shop.load([HEADER, ...rows])).toMatchObject({ created: 1, updated: 4, errors: [] });
  expect(await Promise.all(products.map(shop.read))).toMatchObject([
    { name: 'Still water', price: '1.00', barcodes: ['073512004187'] },
    { name: 'Long rice', price: '2.00', barcodes: ['111', '222'] },
    { price: '100.00' },
    { price: '4.00' },
    { price: '5.00' },
  ]);
  const taken = { branchId: shop.branch.id, name: 'Other', price: '1', barcode: '222' };
  expect(await server.admin.refusal('/products', taken)).toBe('409 barcode_taken');
});

test('rows that differ never merge, in any order, and importing again changes nothing', async () => {
  const shop = await shopWithImport();
  const rows = ['Milk;M;;1', 'Milk;M;11;2', 'Milk;M;22;3', 'Kefir;M;;4', 'Bun;;;5', 'Bun;;;6'];
  expect(await shop.load([HEADER, ...rows])).toMatchObject({ created: 6 });
  const { cursor } = await server.admin.get(`/catalog/changes?branchId=${shop.branch.id}`);
  expect(await shop.load([HEADER, ...rows.reverse()])).toMatchObject({ created: 0, updated: 6, unchanged: 6 });
  expect((await server.admin.get(`/catalog/changes?branchId=${shop.branch.id}&cursor=${cursor}`)).rows).toEqual([]);
});

test("a row cannot take another row's or product's barcode; an exact copy of a row is harmless", async () => {
  const shop = await shopWithImport();
  await shop.product({ barcode: '33' });
  await shop.product({ barcode: '44' });
  const result = await shop.load([HEADER, 'Tea;;11;1', 'Soap;;11;2', 'Tea;;11;1', 'Both;;33,44;3']);
  expect(result).toMatchObject({ created: 1, updated: 1, errors: ['3 row_repeats', '5 barcode_taken'] });
});

test('stock is set on new products only, unless asked, and a blank cell erases nothing', async () => {
  const shop = await shopWithImport();
  const tea = await shop.product({ stock: 7, cost: '60', group: 'Drinks' });
  const file = [
    'name;price;cost;stock;unit;group',
    'Tea;90.00;;20.000;;',
    'Cheese;84000;;1.250;kg;',
    'Gum;1;;0.5;;',
    'Egg;1;;-3;;',
  ];
  expect((await shop.load(file)).errors).toEqual(['4 quantity_unreadable']);
  expect(await shop.products()).toMatchObject([
    { name: 'Cheese', unit: 'kg', stock: 1250, cost: null },
    { name: 'Egg', stock: -3 },
    { name: 'Tea', stock: 7, cost: '60.00', group: 'Drinks', price: '90.00' },
  ]);

  await shop.load(file, { setStock: true });
  expect((await server.admin.get(`/products/${tea.id}/stock-moves`)).items).toMatchObject([
    { kind: 'import', change: 13, stock: 20 },
  ]);
  expect((await shop.load(['name;price;unit', 'Tea;1;кг'])).errors).toEqual(['2 unit_fixed']);
});

test('an archived product is updated and stays archived', async () => {
  const shop = await shopWithImport();
  const tea = await shop.product({ barcode: '11' });
  await server.admin.patch(`/products/${tea.id}`, { archived: true });
  expect(await shop.load([HEADER, 'Tea;;11;5'])).toMatchObject({ created: 0 });
  expect(await shop.read(tea)).toMatchObject({ archived: true, price: '5.00' });
});

test('two imports at once, with sales in between, duplicate nothing and lose no stock change', async () => {
  const shop = await shopWithImport();
  const shift = await shop.openShift();
  const tea = await shop.product();
  const file = [HEADER, ...Array.from({ length: 2200 }, (_, n) => `Item ${n};;${n % 2 ? `9${n}` : ''};1`), 'Tea;;;150'];
  const importId = uuid();
  let isImporting = true;
  const imports = Promise.all([shop.load(file, { importId }), shop.load(file)]).finally(() => (isImporting = false));
  let sold = 0;
  for (; isImporting; sold++) await shop.cashier.post('/sales', saleOf(shift, tea));

  const [first, second] = await imports;
  expect(first.created + second.created).toBe(2200);
  expect([...first.errors, ...second.errors]).toEqual([]);
  expect(await shop.read(tea)).toMatchObject({ price: '150.00', stock: -sold });
  expect(await server.admin.get(`/products/imports/${importId}`)).toEqual({ done: 0, total: 0 });

  // A page of the feed ends inside one transaction's rows, and the next goes on from there.
  const page = await shop.cashier.get(`/catalog/changes?branchId=${shop.branch.id}`);
  const rest = await shop.cashier.get(`/catalog/changes?branchId=${shop.branch.id}&cursor=${page.cursor}`);
  expect([page.more, rest.more, new Set([...page.rows, ...rest.rows].map(([id]) => id)).size]).toEqual([
    true,
    false,
    2201,
  ]);
});

test('progress can be asked for while an import runs', async () => {
  const shop = await shopWithImport();
  const importId = uuid();
  let isImporting = true;
  const file = [HEADER, ...Array.from({ length: 6000 }, (_, n) => `Item ${n};;;1`)];
  const running = shop.load(file, { importId }).finally(() => (isImporting = false));
  const seen = [];
  while (isImporting) seen.push(await server.admin.get(`/products/imports/${importId}`));
  await running;
  expect(seen).toContainEqual({ done: expect.any(Number), total: 6000 });
});
