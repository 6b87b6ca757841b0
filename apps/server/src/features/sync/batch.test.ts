import { expect, test } from 'vitest';
import { serverForTests } from '../../testing/setup.ts';
import { hire, saleOf, uuid } from '../../testing/shop.ts';
import { debtTerms, mistake, openTill } from '../../testing/till.ts';

const server = serverForTests();

async function openQueue() {
  const till = await openTill(server.admin);
  const push = async (...items: object[]) => (await till.cashier.post('/sync', { items })).results;
  return {
    ...till,
    push,
    statuses: async (...items: object[]) => (await push(...items)).map(({ status }: any) => status),
    sale: (fields = {}) => ({ path: '/sales', body: saleOf(till.shift, till.tea, fields) }),
    pull: (cursor?: string, by = till.cashier) =>
      by.get(`/sync/changes?branchId=${till.branch.id}${cursor ? `&cursor=${cursor}` : ''}`),
  };
}

test('a refused item holds back only what needs it, and a batch sent twice at once counts once', async () => {
  const till = await openQueue();
  const refused = till.sale({ qty: 2, method: 'debt' });
  const itsVoid = { path: `/sales/${refused.body.id}/void`, body: mistake(), needs: [refused.body.id] };
  const items = [till.sale(), refused, itsVoid, till.sale()];

  for (const results of await Promise.all([till.push(...items), till.push(...items)])) {
    expect(results).toMatchObject([200, 400, 424, 200].map((status, at) => ({ status, id: items[at]!.body.id })));
    expect(results[1].body).toEqual((await till.cashier.send('POST', '/sales', refused.body)).body);
  }
  expect(await till.stock()).toBe(8);
  expect((await till.pull()).setup.failed).toMatchObject([{ id: refused.body.id, amount: '200.00' }]);
});

test('a refusal stands outside the totals until it is repaired or given up', async () => {
  const till = await openQueue();
  const debt = await till.cashier.post('/debts', till.record(debtTerms({ amount: '150' })));
  const overpaid = () => ({ path: `/debts/${debt.id}/payments`, body: till.record({ amount: '200' }) });
  const [repaired, abandoned] = [overpaid(), overpaid()];
  expect(await till.statuses(repaired, abandoned)).toEqual([409, 409]);
  expect(await till.report()).toMatchObject({ debtPayments: '0.00' });

  const settle = { path: `/failed-records/${abandoned.body.id}/settle`, body: mistake() };
  expect(await till.statuses({ ...repaired, body: { ...repaired.body, amount: '150' } }, settle)).toEqual([200, 200]);
  expect((await till.pull()).setup.failed).toMatchObject([{ id: abandoned.body.id, settledReason: 'Mistake' }]);
  expect(await till.report()).toMatchObject({ debtPayments: '150.00' });
});

test("a batch runs only queueable routes, and leaves no trace on another's shift", async () => {
  const [till, other] = [await openQueue(), await openQueue()];
  const statuses = await till.statuses(
    { path: '/branches', body: { name: 'Mine', timezone: 'UTC' } },
    { path: `/shifts/${till.shift.id}/approve`, body: { version: 0 } },
    { path: '/sync', body: { items: [] } },
    { path: '/sales', body: null },
    { path: '/sales/not-an-id/void', body: mistake() },
    other.sale(),
  );
  expect(statuses).toEqual([400, 400, 400, 400, 400, 403]);
  expect((await other.pull()).setup.failed).toEqual([]);

  const tooMany = Array.from({ length: 201 }, () => till.sale());
  expect(await till.cashier.refusal('/sync', { items: tooMany })).toBe('400 invalid_input');
  expect(await till.stock()).toBe(10);
});

test("a till pulls its own records and all the branch's debts, each once it changes", async () => {
  const till = await openQueue();
  const colleague = await hire(server.admin, [till.branch.id]);
  const hers = await till.openShift({}, colleague);
  const sale = await till.sell({ method: 'debt', debt: debtTerms() });

  const first = await till.pull(undefined, colleague);
  expect(first.records).toMatchObject({ sales: [], debts: [{ id: sale.debtId }] });
  expect((await till.pull(first.cursor, colleague)).records.debts).toEqual([]);

  const { cursor } = await till.pull();
  await colleague.post(`/debts/${sale.debtId}/payments`, { id: uuid(), shiftId: hers.id, amount: '30' });
  expect((await till.pull(cursor)).records).toMatchObject({ sales: [], debtPayments: [{ amount: '30.00' }] });

  const foreign = await (await openQueue()).pull();
  expect(await till.pull(foreign.cursor)).toMatchObject({ restart: true, records: { sales: [{ id: sale.id }] } });
});
