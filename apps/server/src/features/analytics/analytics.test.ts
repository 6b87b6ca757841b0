import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { freshDatabase } from '../../testing/server.ts';
import { serverForTests } from '../../testing/setup.ts';
import { openShop, saleOf, uuid, type Shop } from '../../testing/shop.ts';
import { mistake } from '../../testing/till.ts';

const folder = mkdtempSync(join(tmpdir(), 'analytics-'));
afterAll(() => rmSync(folder, { recursive: true }));
const server = serverForTests({ target: await freshDatabase(join(folder, 'test.db')) });

const MONDAYS = ['2021-03-01', '2021-03-08', '2021-03-15', '2021-03-22'];
const analyse = (query = '', to = '2021-03-28') =>
  server.admin.get(`/analytics/products?from=2021-03-01&to=${to}&${query}`);
let north: Shop;

async function tillOf(shop: Shop) {
  const shift = await shop.openShift({ openedAt: '2021-02-01T00:00:00Z' });
  // Half past midnight in the branch, which is still the day before in UTC.
  const at = (day: string) => ({ createdAt: `${day}T00:30:00+05:00` });
  return {
    sell: (product: any, day: string, qty: number) =>
      shop.cashier.post('/sales', saleOf(shift, product, { qty, ...at(day) })),
    takeBack: ({ id: saleId, lines: [{ productId }] }: any, day: string, qty: number) =>
      shop.cashier.post('/returns', { id: uuid(), shiftId: shift.id, saleId, lines: [{ productId, qty }], ...at(day) }),
  };
}

beforeAll(async () => {
  north = await openShop(server.admin);
  const south = await openShop(server.admin);
  const [here, there] = [await tillOf(north), await tillOf(south)];
  const tea = await north.product({ barcode: '073512004187', cost: '60' });
  const bread = await north.product({ name: 'Bread', price: '50' });
  const soap = await north.product({ name: 'Soap', price: '10', cost: '1' });
  const sameTea = await south.product({ barcode: '0073512004187', cost: '70' });
  const sameBread = await south.product({ name: 'Bread', price: '50', cost: '10' });

  for (const day of MONDAYS) await here.sell(tea, day, 2);
  await here.takeBack(await here.sell(bread, '2021-03-01', 5), '2021-03-09', 2);
  await here.sell(soap, '2021-02-10', 1);
  await here.sell(soap, '2021-03-22', 5);
  const voided = await here.sell(await north.product({ name: 'Never sold' }), '2021-03-02', 1);
  await north.cashier.post(`/sales/${voided.id}/void`, mistake());
  await there.sell(sameTea, '2021-03-03', 1);
  await there.sell(sameBread, '2021-03-03', 1);
});

test("a branch's products are classed net of returns and voids, in branch time", async () => {
  const result = await analyse(`branchId=${north.branch.id}`);
  expect(result).toMatchObject({ enoughHistory: true, revenue: '1000.00', unknownProfit: 1 });
  expect(result.items).toMatchObject([
    { name: 'Tea', revenue: '800.00', profit: '320.00', share: 80, abc: 'A', variation: 0, xyz: 'X' },
    { name: 'Bread', revenue: '150.00', profit: null, runningShare: 95, abc: 'B', xyz: 'Z' },
    { name: 'Soap', revenue: '50.00', profit: '45.00', abc: 'C', weeks: 4, xyz: 'Z' },
  ]);
  expect(result.matrix.filter(({ products }: any) => products > 0).map(({ abc, xyz }: any) => abc + xyz)).toEqual([
    'AX',
    'BZ',
    'CZ',
  ]);
});

test('across branches, one barcode or one article and name is one product', async () => {
  const first = await analyse('limit=2');
  expect(first.items).toMatchObject([
    { name: 'Tea', revenue: '900.00', profit: '350.00', xyz: 'Y' },
    { name: 'Bread', revenue: '200.00', profit: null },
  ]);
  expect(await analyse(`cursor=${first.nextCursor}`)).toMatchObject({ items: [{ name: 'Soap' }], nextCursor: null });
});

test('the top by profit leaves out unknown costs, and a filter narrows the rows but not the classes', async () => {
  const [top, cell] = await Promise.all([analyse('by=profit'), analyse(`abc=C&xyz=Z&branchId=${north.branch.id}`)]);
  expect(top.items.map(({ name }: any) => name)).toEqual(['Tea', 'Soap']);
  expect(cell).toMatchObject({ products: 3, items: [{ name: 'Soap', rank: 3, abc: 'C' }] });
});

test('under four whole weeks there is not enough history', async () => {
  const { enoughHistory, items } = await analyse('', '2021-03-27');
  expect(enoughHistory).toBe(false);
  expect(items.map(({ xyz }: any) => xyz)).toEqual([null, null, null]);
});
