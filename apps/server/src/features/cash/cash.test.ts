import { expect, test } from 'vitest';
import { serverForTests } from '../../testing/setup.ts';
import { uuid } from '../../testing/shop.ts';
import { openTill } from '../../testing/till.ts';

const server = serverForTests();

async function openDesk() {
  const till = await openTill(server.admin);
  const rent = await till.category();
  const entryOf = (fields = {}) => till.record({ categoryId: rent.id, amount: '100', ...fields });
  return {
    ...till,
    rent,
    entryOf,
    enter: (fields = {}) => till.cashier.post('/cash-operations', entryOf(fields)),
    categories: async () => (await till.cashier.get(`/cash-categories?branchId=${till.branch.id}`)).items,
  };
}

test('a category always has an amount, requires only fields that it shows, and keeps what an edit leaves out', async () => {
  const desk = await openDesk();
  const fuel = await desk.category({
    fields: ['tariff', 'number', 'tariff'],
    requiredFields: ['number', 'comment'],
    tariffs: ['Day', 'Night', 'Day'],
    templates: ['50000', '50000.00', '1.5'],
    icon: 'car',
  });
  expect(fuel).toMatchObject({
    fields: ['amount', 'number', 'tariff'],
    requiredFields: ['number'],
    tariffs: ['Day', 'Night'],
    templates: ['50000.00', '1.50'],
  });
  expect(await server.admin.patch(`/cash-categories/${fuel.id}`, { name: 'Fuel' })).toEqual({ ...fuel, name: 'Fuel' });
});

test('a repeated category id makes one category, and cannot be used in another branch', async () => {
  const [desk, elsewhere] = [await openDesk(), await openDesk()];
  await desk.category({ id: desk.rent.id, name: 'Again' });
  expect(await desk.categories()).toEqual([desk.rent]);
  await expect(elsewhere.category({ id: desk.rent.id })).rejects.toThrow('id_taken');
});

test('only cash moves the drawer, and a transfer is neither income nor expense', async () => {
  const desk = await openDesk();
  const service = await desk.category({ kind: 'income', name: 'Service' });
  const safe = await desk.category({ name: 'To the safe', isTransfer: true });
  await desk.enter({ categoryId: service.id, amount: '1000' });
  await desk.enter({ categoryId: service.id, amount: '70', method: 'card' });
  await desk.enter({ categoryId: safe.id, amount: '500' });
  await desk.enter();
  await desk.annul(`/cash-operations/${(await desk.enter({ amount: '33' })).id}`);
  expect(await desk.report()).toMatchObject({ incomeTotal: '1070.00', expenseTotal: '100.00', expectedCash: '400.00' });
});

test('a repeated entry is stored and counted once, with the leading zeros of its number', async () => {
  const desk = await openDesk();
  const fields = { id: uuid(), number: '00417', comment: "=1+1'; --" };
  await Promise.all([desk.enter(fields), desk.enter(fields)]);
  expect((await desk.cashier.get(`/cash-operations?shiftId=${desk.shift.id}`)).items).toMatchObject([fields]);
  expect(await desk.categories()).toMatchObject([{ uses: 1 }]);
});

test("an entry made under yesterday's settings is accepted, and keeps its meaning", async () => {
  const desk = await openDesk();
  const changes = { kind: 'income', fields: ['number'], requiredFields: ['number'], archived: true };
  await server.admin.patch(`/cash-categories/${desk.rent.id}`, changes);
  expect(await desk.enter({ kind: 'expense', comment: 'January' })).toMatchObject({
    kind: 'expense',
    comment: 'January',
    marks: ['category_changed'],
  });
  expect(await desk.report()).toMatchObject({ expenseTotal: '100.00', incomeTotal: '0.00' });
});

test('nonsense is refused and leaves nothing', async () => {
  const [desk, elsewhere] = [await openDesk(), await openDesk()];
  const refusal = (fields: object) => desk.cashier.refusal('/cash-operations', desk.entryOf(fields));
  for (const amount of ['0', '-5', '1.005', 'NaN', '100000000000', 5])
    expect(await refusal({ amount })).toBe('400 invalid_input');
  expect(await refusal({ comment: 'x'.repeat(501) })).toBe('400 invalid_input');
  expect(await refusal({ categoryId: elsewhere.rent.id })).toBe('404 category_unknown');
  expect(await refusal({ driverId: 'd1' })).toBe('400 not_a_fleet_category');
  await desk.submit();
  expect(await refusal({})).toBe('409 shift_closed');
  expect(await desk.categories()).toMatchObject([{ uses: 0 }]);
});
