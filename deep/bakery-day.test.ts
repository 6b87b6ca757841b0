import { join } from 'node:path';
import { expect, test } from 'vitest';
import { serverForTests } from '../apps/server/src/testing/setup.ts';
import { openShop, uuid } from '../apps/server/src/testing/shop.ts';
import { readGzippedCsv } from '../bench/lib/catalog.ts';

type Line = Record<'receipt' | 'time' | 'article' | 'name' | 'qty' | 'price', string>;

const DAY = '2021-08-15';
const METHODS = ['cash', 'card', 'terminal'];
const server = serverForTests();

// Whole cents, so that this sum shares no code with the product's.
const centsOf = (lines: Line[]) =>
  lines.reduce((sum, { qty, price }) => sum + Number(qty) * Math.round(Number(price) * 100), 0);
const euros = (cents: number) => `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
const methodOf = (receipt: string) => METHODS[Number(receipt) % METHODS.length];

test("a real bakery's day, sent as a shift, is approved at its receipts' sum to the cent", async () => {
  // A negative line is a return that names no sale.
  const lines = readGzippedCsv<Line>(join(process.env.REAL_DATA!, 'sales-bakery.csv.gz')).filter(
    ({ time, qty }) => time.startsWith(DAY) && Number(qty) > 0,
  );
  const receipts = [...new Set(lines.map((line) => line.receipt))];
  expect(receipts.length).toBeGreaterThan(300);

  const { admin } = server;
  const { cashier, product, openShift } = await openShop(admin, { timezone: 'Europe/Paris' });
  const productIds = new Map<string, string>();
  for (const { article, name, price } of lines) {
    if (!productIds.has(article)) productIds.set(article, (await product({ article, name, price, stock: 0 })).id);
  }

  const shift = await openShift({ openingCash: '150', openedAt: `${DAY}T06:00:00+02:00` });
  const items = receipts.map((receipt) => {
    const own = lines.filter((line) => line.receipt === receipt);
    const sold = own.map(({ article, qty, price }) => ({
      productId: productIds.get(article),
      qty: Number(qty),
      price,
    }));
    const createdAt = `${own[0].time}+02:00`;
    return {
      path: '/sales',
      body: { id: uuid(), shiftId: shift.id, createdAt, method: methodOf(receipt), lines: sold },
    };
  });
  // Batches overlap, as they do when a reply is lost.
  for (let from = 0; from < items.length; from += 150) {
    const { results } = await cashier.post('/sync', { items: items.slice(from, from + 200) });
    expect(results.filter(({ status }) => status !== 200)).toEqual([]);
  }

  const paidBy = (method: string) => centsOf(lines.filter(({ receipt }) => methodOf(receipt) === method));
  const countedCash = euros(15_000 + paidBy('cash'));
  const { version } = await cashier.post(`/shifts/${shift.id}/submit`, { id: uuid(), countedCash });
  expect(await admin.post(`/shifts/${shift.id}/approve`, { version })).toMatchObject({
    status: 'approved',
    businessDay: DAY,
    salesTotal: euros(centsOf(lines)),
    byMethod: Object.fromEntries(METHODS.map((method) => [method, euros(paidBy(method))])),
    expectedCash: countedCash,
    difference: '0.00',
  });
  for (const [article, id] of productIds) {
    const sold = lines.filter((line) => line.article === article).reduce((sum, { qty }) => sum + Number(qty), 0);
    expect((await admin.get(`/products/${id}`)).stock).toBe(-sold);
  }
});
