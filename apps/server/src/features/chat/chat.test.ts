import { expect, test } from 'vitest';
import type { Client } from '../../testing/client.ts';
import { imageForm, PIXEL } from '../../testing/images.ts';
import { serverForTests } from '../../testing/setup.ts';
import { hire, openShop, uuid } from '../../testing/shop.ts';

const server = serverForTests();

const messagesOf = (room: { id: string }) => `/chat/rooms/${room.id}/messages`;
const say = (by: Client, room: { id: string }, text: string) => by.post(messagesOf(room), { id: uuid(), text });
const statusOf = async (client: Client, path: string) => (await client.send('GET', path)).status;

async function team() {
  const { branch, cashier } = await openShop(server.admin);
  const colleague = await hire(server.admin, [branch.id], { name: 'Шерзод Алиев' });
  const [room] = (await cashier.get('/chat/rooms')).items;
  return { branch, cashier, colleague, room };
}

test("a branch's room is open to its staff and admins, and to nobody else", async () => {
  const { branch, cashier, colleague, room } = await team();
  const outsider = await hire(server.admin, []);
  expect(room).toMatchObject({ kind: 'branch', branchId: branch.id, name: branch.name, unread: 0, lastMessage: null });
  expect(await statusOf(outsider, messagesOf(room))).toBe(403);

  await say(cashier, room, 'Hello');
  for (const reader of [colleague, server.admin])
    expect((await reader.get(messagesOf(room))).items).toMatchObject([{ text: 'Hello', senderId: cashier.user.id }]);
  expect(await statusOf(outsider, messagesOf(room))).toBe(403);
  expect(await outsider.refusal(messagesOf(room), { id: uuid(), text: 'Hi' })).toBe('403 forbidden');
  expect((await outsider.get('/chat/rooms')).items).toEqual([]);
});

test('two people share one direct room, which an admin cannot read', async () => {
  const { cashier, colleague } = await team();
  const [mine, theirs] = await Promise.all([
    cashier.post('/chat/direct', { userId: colleague.user.id }),
    colleague.post('/chat/direct', { userId: cashier.user.id }),
  ]);
  expect(mine).toMatchObject({ id: theirs.id, kind: 'direct', name: colleague.user.name });
  expect(theirs.name).toBe(cashier.user.name);
  expect(await statusOf(server.admin, messagesOf(mine))).toBe(403);
  expect(await cashier.refusal('/chat/direct', { userId: cashier.user.id })).toBe('400 chat_with_self');
  expect(await cashier.refusal('/chat/direct', { userId: uuid() })).toBe('404 not_found');
});

test('unread counts follow the read mark, and the latest room comes first', async () => {
  const { cashier, colleague, room } = await team();
  const direct = await cashier.post('/chat/direct', { userId: colleague.user.id });
  const first = await say(cashier, room, 'One');
  await say(cashier, room, 'Two');
  server.clock.offsetMs += 1000;
  await say(cashier, direct, 'Three');

  expect((await cashier.get('/chat/rooms')).unread).toBe(0);
  const page = await colleague.get('/chat/rooms?limit=1');
  expect(page).toMatchObject({ unread: 3, items: [{ id: direct.id, unread: 1, lastMessage: { text: 'Three' } }] });
  expect(await colleague.get(`/chat/rooms?cursor=${page.nextCursor}`)).toMatchObject({
    items: [{ id: room.id, unread: 2 }],
    nextCursor: null,
  });

  const unreadAfter = async (seq: number) => {
    await colleague.post(`/chat/rooms/${room.id}/read`, { seq });
    return (await colleague.get(`/chat/rooms/${room.id}`)).unread;
  };
  expect([await unreadAfter(first.seq), await unreadAfter(99), await unreadAfter(first.seq)]).toEqual([1, 0, 0]);
});

test('messages sent at once, some twice, are numbered without gaps and page both ways', async () => {
  const { cashier, colleague, room } = await team();
  const bodies = Array.from({ length: 5 }, (_, index) => ({ id: uuid(), text: `Message ${index}` }));
  await Promise.all([...bodies, ...bodies].map((body) => cashier.post(messagesOf(room), body)));
  const numbers = (page: any) => page.items.map((message: any) => message.seq);

  const newest = await colleague.get(`${messagesOf(room)}?limit=3`);
  expect(numbers(newest)).toEqual([5, 4, 3]);
  expect(numbers(await colleague.get(`${messagesOf(room)}?cursor=${newest.nextCursor}`))).toEqual([2, 1]);
  expect(numbers(await colleague.get(`${messagesOf(room)}?after=3`))).toEqual([4, 5]);
  expect(await colleague.refusal(messagesOf(room), bodies[0])).toBe('409 id_taken');
  expect(await cashier.refusal(messagesOf(room), { id: uuid(), text: '  ' })).toBe('400 invalid_input');
});

test('a photo is served only to those who may see its message', async () => {
  const { cashier, colleague, room } = await team();
  const direct = await cashier.post('/chat/direct', { userId: colleague.user.id });
  const { key } = await cashier.post('/media', imageForm());
  expect(await colleague.refusal(messagesOf(room), { id: uuid(), photoKey: key })).toBe('403 forbidden');
  expect(await cashier.refusal(messagesOf(room), { id: uuid(), photoKey: uuid() })).toBe('404 not_found');

  await cashier.post(messagesOf(direct), { id: uuid(), photoKey: key });
  expect(await colleague.get(`/media/${key}`)).toEqual(PIXEL);
  expect(await statusOf(server.admin, `/media/${key}`)).toBe(403);
});

test('colleagues are found across scripts, and only by id and name', async () => {
  const { cashier, colleague } = await team();
  const { items } = await cashier.get('/chat/colleagues?q=sherzod');
  expect(items).toContainEqual({ id: colleague.user.id, name: 'Шерзод Алиев' });
  expect(new Set(items.map(({ name }: any) => name)).size).toBe(1);
});
