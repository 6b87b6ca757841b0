import { expect, test } from 'vitest';
import type { Client } from '../../testing/client.ts';
import { fineFor, kpiElement } from '../../testing/office.ts';
import { serverForTests } from '../../testing/setup.ts';
import { hire, saleOf, uuid } from '../../testing/shop.ts';
import { openTill } from '../../testing/till.ts';

const server = serverForTests();
const JANUARY = '/payroll?from=2027-01-01&to=2027-01-31';

const enter = (person: Client, element: { id: string }, value: number, fields = {}) =>
  server.admin.post('/kpi/entries', {
    userId: person.user.id,
    date: '2027-01-05',
    elementId: element.id,
    value,
    ...fields,
  });

test('the net is KPI and bonuses less fines and advances, and may be negative', async () => {
  const { admin } = server;
  const person = await hire(admin, []);
  await enter(person, await admin.post('/kpi/elements', kpiElement()), 10);
  await admin.post('/payroll/adjustments', fineFor(person));
  expect(await person.get(JANUARY)).toMatchObject({
    net: '80.00',
    lines: [
      { type: 'kpi', amount: '100.00' },
      { type: 'fine', amount: '-20.00' },
    ],
  });

  await admin.post('/payroll/adjustments', fineFor(person, { type: 'advance', amount: '500', date: '2027-01-31' }));
  await admin.post('/payroll/adjustments', fineFor(person, { type: 'bonus', amount: '7.5', date: '2027-01-01' }));
  await admin.post('/payroll/adjustments', fineFor(person, { date: '2027-02-01' }));
  expect(await admin.get(`${JANUARY}&userId=${person.user.id}`)).toMatchObject({
    net: '-412.50',
    kpi: '100.00',
    bonuses: '7.50',
    fines: '20.00',
    advances: '500.00',
  });
});

test('an adjustment sent twice counts once, and a voided one stays visible outside the net', async () => {
  const { admin } = server;
  const person = await hire(admin, []);
  const fine = fineFor(person);
  await Promise.all([admin.post('/payroll/adjustments', fine), admin.post('/payroll/adjustments', fine)]);
  expect((await person.get(JANUARY)).net).toBe('-20.00');
  expect(await (await hire(admin, [], { role: 'admin' })).refusal('/payroll/adjustments', fine)).toBe('409 id_taken');
  expect(await admin.refusal('/payroll/adjustments', fineFor(person, { userId: uuid() }))).toBe('404 not_found');

  for (const reason of ['Wrong person', 'Again']) await admin.post(`/payroll/adjustments/${fine.id}/void`, { reason });
  expect(await person.get(JANUARY)).toMatchObject({
    net: '0.00',
    lines: [],
    voided: [{ voided: { reason: 'Wrong person' } }],
  });
});

test('an entry is capped at the weight, replaces the last one, and keeps its amount when the element changes', async () => {
  const { admin } = server;
  const person = await hire(admin, []);
  const element = await admin.post('/kpi/elements', kpiElement({ target: 3 }));
  expect((await enter(person, element, 7)).amount).toBe('100.00');
  expect((await enter(person, element, 2)).amount).toBe('66.67');
  expect((await enter(person, element, 0, { date: '2027-01-06', amount: '5' })).amount).toBe('5.00');

  await admin.patch(`/kpi/elements/${element.id}`, { weight: '900', target: 1 });
  expect(await person.get(JANUARY)).toMatchObject({
    kpiByDay: [
      { date: '2027-01-06', amount: '5.00' },
      { date: '2027-01-05', amount: '66.67' },
    ],
    kpiByElement: [{ name: 'Tidy shelves', days: 2, amount: '71.67' }],
  });
});

test("approved shifts feed their business day's entries, unless an admin has typed one", async () => {
  const { admin } = server;
  const till = await openTill(admin);
  const { cashier, shift, tea } = till;
  await admin.post('/kpi/elements', kpiElement({ name: 'Net sales', source: 'net_sales', target: 1000 }));
  const receipts = await admin.post('/kpi/elements', kpiElement({ name: 'Receipts', source: 'receipts' }));
  const date = shift.businessDay;
  const lines = async () => (await cashier.get(`/payroll?from=${date}&to=${date}`)).lines;
  const approve = ({ id, version }: any) => admin.post(`/shifts/${id}/approve`, { version });

  await cashier.post('/returns', till.returnOf(await till.sell({ qty: 4 })));
  const report = await till.submit();
  expect(await lines()).toEqual([]);
  await approve(report);
  expect(await lines()).toMatchObject([
    { value: 300, amount: '30.00' },
    { value: 1, amount: '10.00' },
  ]);

  await enter(cashier, receipts, 9, { date });
  const second = await till.openShift({ openedAt: shift.openedAt });
  await cashier.post('/sales', saleOf(second, tea, { qty: 2 }));
  await approve(await cashier.post(`/shifts/${second.id}/submit`, { id: uuid() }));
  expect(await lines()).toMatchObject([
    { value: 500, amount: '50.00' },
    { value: 9, amount: '90.00' },
  ]);
});
