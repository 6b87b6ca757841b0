import { read } from '@e965/xlsx';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { allProducts, contentOf, fileForm } from '../../../testing/catalog.ts';
import { serverForTests } from '../../../testing/setup.ts';
import { openShop, uuid } from '../../../testing/shop.ts';

const server = serverForTests();
const newBranch = async () =>
  (await server.admin.post('/branches', { name: 'Yunusobod', timezone: 'Asia/Tashkent' })).id;
const contentIn = async (branchId: string) => contentOf(await allProducts(server.admin, branchId));

async function awkwardShop() {
  const shop = await openShop(server.admin);
  await shop.product({
    name: '=HYPERLINK("x")',
    article: '007',
    barcodes: ['073512004187', '47800557'],
    cost: '0',
    stock: -2,
  });
  await shop.product({
    name: `'-5%; "Чай", oʻrik\nsharbati`,
    article: '+1',
    barcode: 'A, B',
    group: '@home',
    pinned: true,
  });
  await shop.product({
    name: 'Total',
    unit: 'kg',
    price: '99999999999.99',
    cost: '1.25',
    stock: 1250,
    barcode: '73512000080',
  });
  return shop;
}

describe.concurrent('import', () => {
  test('a dry run saves nothing, and the same file in another encoding adds no duplicate', async () => {
    const branchId = await newBranch();
    const text = 'barcode;name;price\n4780012345677;"Чай; зелёный";12 500,50\n4.78E+12;Сок;1\n';
    const send = (content: string | Buffer, query = '') =>
      server.admin.post(`/products/import?branchId=${branchId}${query}`, fileForm(content));
    const errors = [{ row: 3, code: 'barcode_damaged', message: expect.stringContaining('4.78E+12') }];

    expect(await send(text, '&dryRun=true')).toMatchObject({ created: 1, updated: 0, errors });
    expect(await send(text)).toMatchObject({ created: 1, updated: 0, errors });
    expect(await send(iconv.encode(text, 'windows-1251'))).toMatchObject({ created: 0, updated: 1 });
    expect(await contentIn(branchId)).toMatchObject([
      { name: 'Чай; зелёный', price: '12500.50', barcode: '4780012345677' },
    ]);
  });

  test('a file that needs a mapping is refused with the cause, and its preview shows the columns', async () => {
    const query = `?branchId=${await newBranch()}`;
    const file = 'Name,Price A,Price B\nTea,1,2';
    const [refusal, unmapped, mapped] = await Promise.all([
      server.admin.refusal(`/products/import${query}`, fileForm(file)),
      server.admin.post(`/products/import/preview${query}`, fileForm(file)),
      server.admin.post(`/products/import/preview${query}`, fileForm(file, { price: 'Price B' })),
    ]);
    expect(refusal).toBe('400 price_column_missing');
    expect(unmapped.problem.code).toBe('price_column_missing');
    expect(unmapped.layout.columns[2]).toEqual({ heading: 'Price B', example: '2', field: null });
    expect(mapped).toMatchObject({ created: 1, problem: null, sample: [{ name: 'Tea', price: '2.00' }] });
  });

  test('a bad request is refused before the file is read', async () => {
    const path = `/products/import?branchId=${await newBranch()}`;
    expect(await server.admin.refusal(path, fileForm(new Uint8Array(20 * 2 ** 20 + 1)))).toBe('413 too_large');
    expect(await server.admin.refusal(path, fileForm('a', '{name'))).toBe('400 invalid_input');
    expect(await server.admin.refusal(path, fileForm('a', { prise: 1 }))).toBe('400 invalid_input');
    expect(await server.admin.refusal(path, {})).toBe('400 invalid_input');
    expect(await server.admin.refusal(`/products/import?branchId=${uuid()}`, fileForm('a'))).toBe('404 not_found');
  });
});

test.concurrent.each([
  ['csv', 'en'],
  ['csv', 'ru'],
  ['xlsx', 'uz'],
])('an export as %s in %s holds no formula and imports as the same catalog', async (format, language) => {
  const { branch } = await awkwardShop();
  const bytes = await server.admin.get(`/products/export?branchId=${branch.id}&format=${format}&language=${language}`);
  const cells = Object.values(Object.values(read(bytes).Sheets)[0]);
  expect(cells.filter((cell) => String(cell.v).includes('HYPERLINK'))).toHaveLength(1);
  expect(cells.filter((cell) => cell.f)).toEqual([]);

  const copyId = await newBranch();
  await server.admin.post(`/products/import?branchId=${copyId}`, fileForm(bytes));
  expect(await contentIn(copyId)).toEqual(await contentIn(branch.id));
});

test('a copy brings the products on sale without stock, and overwrites only when asked', async () => {
  const shop = await awkwardShop();
  const copied = (await contentIn(shop.branch.id)).map((product) => ({ ...product, stock: 0 }));
  await server.admin.patch(`/products/${(await shop.product({ name: 'Gone' })).id}`, { archived: true });
  const body = { fromBranchId: shop.branch.id, toBranchId: await newBranch() };
  expect(await server.admin.post('/products/copy', body)).toMatchObject({ created: 3, errors: [] });
  expect(await contentIn(body.toBranchId)).toEqual(copied);

  const [own] = await allProducts(server.admin, body.toBranchId);
  await server.admin.patch(`/products/${own.id}`, { price: '1' });
  expect(await server.admin.post('/products/copy', body)).toMatchObject({ created: 0, unchanged: 3 });
  expect(await server.admin.post('/products/copy', { ...body, overwrite: true })).toMatchObject({ unchanged: 2 });
  expect(await contentIn(body.toBranchId)).toEqual(copied);
  expect(await server.admin.refusal('/products/copy', { ...body, toBranchId: shop.branch.id })).toBe(
    '400 invalid_input',
  );
});
