import { expect, test } from 'vitest';
import { serverForTests } from '../../testing/setup.ts';
import { hire, openShop, uuid } from '../../testing/shop.ts';

const server = serverForTests();

test('the feed pages newest first, counts the unread, and each reader marks only her own', async () => {
  const { admin } = server;
  const { cashier, ...shop } = await openShop(admin);
  const secondAdmin = await hire(admin, [], { role: 'admin' });
  const first = await shop.openShift();
  await cashier.post(`/shifts/${first.id}/submit`, { id: uuid() });
  const second = await shop.openShift();
  await cashier.post(`/shifts/${second.id}/submit`, { id: uuid() });

  const page = await admin.get('/notifications?limit=3');
  const rest = await admin.get(`/notifications?cursor=${page.nextCursor}`);
  expect([...page.items, ...rest.items].map(({ refId }) => refId)).toEqual([second.id, second.id, first.id, first.id]);
  expect(page.items[0]).toMatchObject({ text: 'Dilnoza Karimova submitted a report at Chilonzor', read: false });

  const unreadAfter = async (reader, body) => {
    await reader.post('/notifications/read', body);
    return (await admin.get('/notifications')).unread;
  };
  expect(await unreadAfter(cashier, { ids: [page.items[0].id] })).toBe(4);
  expect(await unreadAfter(admin, { ids: [page.items[0].id] })).toBe(3);
  expect(await unreadAfter(admin, { refId: first.id })).toBe(1);
  expect(await unreadAfter(admin, {})).toBe(0);
  expect((await secondAdmin.get('/notifications')).unread).toBe(4);
  expect((await cashier.get('/notifications')).items).toEqual([]);
});
