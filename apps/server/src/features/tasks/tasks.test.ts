import { expect, test } from 'vitest';
import { taskFor, taskInReview } from '../../testing/office.ts';
import { serverForTests } from '../../testing/setup.ts';
import { hire, openShop, uuid } from '../../testing/shop.ts';

const server = serverForTests();

test('a task cannot go to review until its checklist is done, and comes back with a note', async () => {
  const { admin } = server;
  const { branch, cashier } = await openShop(admin);
  const path = `/tasks/${(await admin.post('/tasks', taskFor(branch))).id}`;
  expect(await cashier.refusal(`${path}/checklist/0`, { done: true }, 'PUT')).toBe('409 task_not_in_progress');

  await cashier.post(`${path}/take`);
  await cashier.put(`${path}/checklist/0`, { done: true });
  expect(await cashier.refusal(`${path}/review`)).toBe('409 checklist_unfinished');
  expect(await cashier.refusal(`${path}/checklist/2`, { done: true }, 'PUT')).toBe('404 not_found');
  expect(await admin.refusal(`${path}/accept`)).toBe('409 task_not_in_review');

  await cashier.put(`${path}/checklist/1`, { done: true });
  expect((await cashier.post(`${path}/review`)).status).toBe('review');
  expect((await admin.get('/notifications')).items[0].text).toBe(
    'Dilnoza Karimova sent "Restock the shelves" for review',
  );

  expect(await admin.refusal(`${path}/return`, { note: ' ' })).toBe('400 invalid_input');
  await admin.post(`${path}/return`, { note: 'Dusty' });
  expect(await cashier.get(path)).toMatchObject({
    status: 'in_progress',
    returnNote: 'Dusty',
    assigneeId: cashier.user.id,
  });
  expect((await cashier.get('/notifications')).items.map(({ text }: any) => text).sort()).toEqual([
    '"Restock the shelves" was returned: Dusty',
    'New task: Restock the shelves',
  ]);
});

test('of two people taking a task one wins, and her simultaneous ticks both stay', async () => {
  const { branch, cashier } = await openShop(server.admin);
  const people = [cashier, await hire(server.admin, [branch.id])];
  const path = `/tasks/${(await server.admin.post('/tasks', taskFor(branch))).id}`;
  const statuses = (await Promise.all(people.map((one) => one.send('POST', `${path}/take`)))).map(
    ({ status }) => status,
  );
  expect(statuses.toSorted()).toEqual([200, 409]);

  const winner = people[statuses.indexOf(200)]!;
  await Promise.all([0, 1].map((index) => winner.put(`${path}/checklist/${index}`, { done: true })));
  expect(await winner.get(path)).toMatchObject({
    assigneeId: winner.user.id,
    checklist: [{ done: true }, { done: true }],
  });
});

test("acceptance pays the bonus once, on the branch's date", async () => {
  const { admin, clock } = server;
  const { branch, cashier } = await openShop(admin);
  const { id } = await taskInReview(admin, cashier, branch);
  clock.set('2020-01-31T19:30:00Z');
  await Promise.all([1, 2, 3].map(() => admin.send('POST', `/tasks/${id}/accept`)));
  clock.offsetMs = 0;
  expect(await cashier.get('/payroll?from=2020-01-01&to=2020-02-28')).toMatchObject({
    net: '50.00',
    lines: [{ type: 'bonus', date: '2020-02-01', label: 'Restock the shelves' }],
  });
});

test('the board counts its columns, pages by deadline and marks what is late', async () => {
  const { admin } = server;
  const { branch, cashier } = await openShop(admin);
  const past = { deadline: '2020-01-01T00:00:00Z' };
  await admin.post('/tasks', taskFor(branch, { title: 'Later' }));
  const repeated = taskFor(branch, { ...past, id: uuid(), title: 'Sooner' });
  await Promise.all([admin.post('/tasks', repeated), admin.post('/tasks', repeated)]);
  const finished = await taskInReview(admin, cashier, branch, past);
  expect((await admin.post(`/tasks/${finished.id}/accept`)).late).toBe(false);

  const open = `/tasks?branchId=${branch.id}&status=open&limit=1`;
  const first = await cashier.get(open);
  expect(first).toMatchObject({
    items: [{ title: 'Sooner', late: true }],
    counts: { open: 2, in_progress: 0, review: 0, done: 1 },
  });
  expect((await cashier.get(`${open}&cursor=${first.nextCursor}`)).items).toMatchObject([
    { title: 'Later', late: false },
  ]);
  expect((await cashier.get('/tasks')).items).toHaveLength(3);
  expect((await (await hire(admin, [])).get('/tasks')).items).toEqual([]);
});
