import { expect, test } from 'vitest';
import { serverForTests } from '../../testing/setup.ts';
import { openShop, saleOf, uuid } from '../../testing/shop.ts';

const server = serverForTests();

test('a shift is worked, rejected, fixed and approved', async () => {
  const { admin } = server;
  const { cashier, branch, ...shop } = await openShop(admin);
  const tea = await shop.product({ price: '37000', cost: '30000', stock: 10 });
  const rent = await shop.category();
  const shift = await shop.openShift({ openingCash: '100000' });

  const debt = { id: uuid(), debtorName: 'Test Buyer', dueDate: '2020-01-01' };
  const onDebt = saleOf(shift, tea, { qty: 2, method: 'debt', debt });
  const { results } = await cashier.post('/sync', {
    items: [
      { path: '/sales', body: saleOf(shift, tea) },
      { path: '/sales', body: onDebt },
      { path: '/sales', body: onDebt },
      { path: `/debts/${debt.id}/payments`, body: { id: uuid(), shiftId: shift.id, amount: '50000' } },
      {
        path: '/returns',
        body: { id: uuid(), shiftId: shift.id, saleId: onDebt.id, lines: [{ productId: tea.id, qty: 1 }] },
      },
      { path: '/cash-operations', body: { id: uuid(), shiftId: shift.id, categoryId: rent.id, amount: '20000' } },
      { path: `/shifts/${shift.id}/submit`, body: { id: uuid(), countedCash: '150000' } },
    ],
  });
  expect(results.map(({ status }) => status)).toEqual(Array(7).fill(200));

  const report = await admin.get(`/shifts/${shift.id}/report`);
  expect(report).toMatchObject({
    status: 'submitted',
    salesTotal: '111000.00',
    byMethod: { cash: '37000.00', card: '0.00', terminal: '0.00', debt: '74000.00' },
    debtsIssued: '74000.00',
    debtPayments: '50000.00',
    returnsTotal: '37000.00',
    expenseTotal: '20000.00',
    expectedCash: '154000.00',
    difference: '-4000.00',
  });
  expect(report.flags.map(({ code }) => code)).toEqual(['shortage', 'returns']);
  expect((await admin.get(`/products/${tea.id}`)).stock).toBe(8);
  expect((await cashier.get(`/debts?branchId=${branch.id}`)).items).toMatchObject([
    { remaining: '0.00', status: 'closed' },
  ]);

  await admin.post(`/shifts/${shift.id}/reject`, { version: report.version, reason: 'Recount' });
  expect((await cashier.get('/notifications')).items[0]).toMatchObject({
    refId: shift.id,
    text: expect.stringContaining('Recount'),
  });
  const pulled = await cashier.get(`/sync/changes?branchId=${branch.id}`);
  expect(pulled.setup.shifts).toMatchObject([{ status: 'rejected', rejectReason: 'Recount' }]);
  expect(pulled.records.sales).toHaveLength(2);

  const again = await cashier.post(`/shifts/${shift.id}/submit`, { id: uuid(), countedCash: '154000' });
  expect(await admin.refusal(`/shifts/${shift.id}/approve`, { version: report.version })).toBe('409 stale_version');
  expect(await admin.post(`/shifts/${shift.id}/approve`, { version: again.version })).toMatchObject({
    status: 'approved',
    difference: '0.00',
  });
});

test('the API describes itself', async () => {
  const { paths } = await server.nobody.get('/openapi.json');
  expect(paths['/sales'].post.requestBody.content['application/json'].schema.required).toEqual([
    'id',
    'shiftId',
    'lines',
  ]);
});
