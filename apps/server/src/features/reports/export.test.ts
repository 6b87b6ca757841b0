import { read, utils } from '@e965/xlsx';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { freshDatabase } from '../../testing/server.ts';
import { serverForTests } from '../../testing/setup.ts';
import { openShop, saleOf, uuid } from '../../testing/shop.ts';

// The job opens the database for itself, so it must be a file.
const folder = mkdtempSync(join(tmpdir(), 'crm-export-'));
afterAll(() => rmSync(folder, { recursive: true, force: true }));
const server = serverForTests({ target: await freshDatabase(join(folder, 'test.db')) });

test("a period's reports and cash entries export as a workbook, with users' text kept as text", async () => {
  const { cashier, branch, ...shop } = await openShop(server.admin, { name: '=Chilonzor' });
  const rent = await shop.category();
  const enter = (shift, fields) =>
    cashier.post('/cash-operations', { id: uuid(), shiftId: shift.id, categoryId: rent.id, ...fields });

  const shift = await shop.openShift({ openedAt: '2024-01-31T19:30:00Z', openingCash: '1000' });
  await cashier.post('/sales', saleOf(shift, await shop.product({ price: '99999999999.99' }), { method: 'card' }));
  await enter(shift, { amount: '250.5', number: '007', comment: '=1+1', createdAt: '2024-01-31T20:15:00Z' });
  const mistake = await enter(shift, { amount: '9' });
  await cashier.post(`/cash-operations/${mistake.id}/void`, { id: uuid(), reason: 'Typo' });
  await cashier.post(`/shifts/${shift.id}/submit`, { id: uuid(), countedCash: '700' });
  await enter(await shop.openShift({ openedAt: '2024-02-01T19:00:00Z' }), { amount: '1' });
  await (await openShop(server.admin)).openShift({ openedAt: '2024-02-01T05:00:00Z' });

  const query = `from=2024-02-01&to=2024-02-01&branchId=${branch.id}&language=ru`;
  const { Sheets } = read(await server.admin.get(`/reports/export?${query}`));
  expect(utils.sheet_to_json(Sheets['Отчёты'])).toMatchObject([
    {
      Филиал: '=Chilonzor',
      Статус: 'На проверке',
      Открыта: '2024-02-01 00:30',
      Карта: 99999999999.99,
      'Должно быть': 749.5,
      Разница: -49.5,
      Замечания: 'Недостача, Аннулирования',
    },
  ]);
  const [kept, voided, ...others] = utils.sheet_to_json(Sheets['Кассовые операции']);
  expect(kept).toMatchObject({ Время: '2024-02-01 01:15', Сумма: -250.5, Номер: '007', Комментарий: '=1+1' });
  expect(voided).toMatchObject({ 'Аннулированная сумма': -9, 'Причина аннулирования': 'Typo' });
  expect(voided).not.toHaveProperty('Сумма');
  expect(others).toEqual([]);
  expect(Object.values(Sheets).flatMap((sheet) => Object.values(sheet).filter((cell) => cell.f))).toEqual([]);
});

test.each([
  ['from=2024-02-02&to=2024-02-01', '400 invalid_input'],
  ['from=2024-02-01', '400 invalid_input'],
  [`from=2024-02-01&to=2024-02-01&branchId=${'0'.repeat(8)}-0000-0000-0000-${'0'.repeat(12)}`, '404 not_found'],
])('refuses %s', async (query, refusal) => {
  expect(await server.admin.refusal(`/reports/export?${query}`, undefined, 'GET')).toBe(refusal);
});
