import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { allProducts, contentOf, fileForm } from '../apps/server/src/testing/catalog.ts';
import { serverForTests } from '../apps/server/src/testing/setup.ts';

const folder = process.env.REAL_DATA;
const dataFile = (...path: string[]) => readFileSync(join(folder!, ...path));

describe.skipIf(!folder)('real files', () => {
  const server = serverForTests();

  async function importIntoNewBranch(bytes: string | Uint8Array) {
    const { id } = await server.admin.post('/branches', { name: 'Imported', timezone: 'Asia/Tashkent' });
    const load = () => server.admin.post(`/products/import?branchId=${id}`, fileForm(bytes));
    return { id, load, result: await load(), products: await allProducts(server.admin, id) };
  }

  async function expectRoundTrip({ id, products }: { id: string; products: unknown[] }, format: string) {
    const copy = await importIntoNewBranch(await server.admin.get(`/products/export?branchId=${id}&format=${format}`));
    expect(copy.result.errors).toEqual([]);
    // Rows of an export that are the same in every cell come back as one product.
    const distinct = (list: unknown[]) => [...new Set(contentOf(list).map((product) => JSON.stringify(product)))];
    expect(distinct(copy.products)).toEqual(distinct(products));
  }

  const expected = folder ? dataFile('imports', 'expected.tsv').toString().trim().split('\n').slice(1) : [];
  test.each(expected.map((line) => line.split('\t')))('%s gives its %s rows', async (file, rows, name, price) => {
    const branch = await importIntoNewBranch(dataFile('imports', file));
    const { result, products } = branch;
    expect(result.errors.filter(({ code }) => !/^row_(name|price)_missing$/.test(code))).toEqual([]);
    expect(products.length + result.errors.length).toBe(Number(rows));
    expect(products.find((product) => product.name === name).price).toBe(Number(price).toFixed(2));
    expect(await branch.load()).toMatchObject({ created: 0, unchanged: products.length });
    for (const format of ['csv', 'xlsx']) await expectRoundTrip(branch, format);
  });

  test('50,000 real products keep their names and barcodes, through import and both exports', async () => {
    const { data } = Papa.parse<any>(gunzipSync(dataFile('catalog-50k.csv.gz')).toString().trim(), { header: true });
    const branch = await importIntoNewBranch(Papa.unparse(data.map((row, index) => ({ ...row, price: 500 + index }))));
    expect(branch.result).toMatchObject({ created: 50_000, errors: [] });
    const byArticle = new Map(branch.products.map(({ article, name, barcode }) => [article, { name, barcode }]));
    expect(byArticle).toEqual(
      new Map(data.map(({ article, name, barcode }) => [article, { name: name.trim(), barcode }])),
    );
    expect(await branch.load()).toMatchObject({ created: 0, unchanged: 50_000 });
    for (const format of ['csv', 'xlsx']) await expectRoundTrip(branch, format);
  });
});
