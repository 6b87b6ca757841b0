import { beforeAll, expect, test } from 'vitest';
import type { Client } from '../../testing/client.ts';
import { serverForTests } from '../../testing/setup.ts';
import { hire, openShop, saleOf, uuid, type Shop } from '../../testing/shop.ts';

const server = serverForTests();
const ROUNDS = { repeats: 5 };

let shop: Shop, colleague: Client, secondAdmin: Client, tea, otherBranch;

beforeAll(async () => {
  shop = await openShop(server.admin);
  tea = await shop.product();
  otherBranch = await server.admin.post('/branches', { name: 'Sergeli', timezone: 'Asia/Tashkent' });
  colleague = await hire(server.admin, [shop.branch.id, otherBranch.id]);
  secondAdmin = await hire(server.admin, [], { role: 'admin' });
});

/** Sends the requests together. Their order alternates, so that each side gets to win. */
let round = 0;
async function race(...requests: [Client, string, unknown][]) {
  const order = round++ % 2 ? [...requests].reverse() : requests;
  const sent = new Map(order.map((request) => [request, request[0].send('POST', request[1], request[2])]));
  const replies = await Promise.all(requests.map((request) => sent.get(request)!));
  return replies.map(({ status, body }) => (status === 200 ? 'ok' : body.code));
}

const submit = (shift, by = shop.cashier) => by.post(`/shifts/${shift.id}/submit`, { id: uuid() });
const reportOf = (shift) => server.admin.get(`/shifts/${shift.id}/report`);

test('of two admins deciding at once, one decides', ROUNDS, async () => {
  const shift = await shop.openShift();
  const { version } = await submit(shift);
  const outcomes = await race(
    [server.admin, `/shifts/${shift.id}/approve`, { version }],
    [secondAdmin, `/shifts/${shift.id}/reject`, { version, reason: 'Recount' }],
  );
  expect([...outcomes].sort()).toEqual(['not_awaiting_review', 'ok']);

  const status = outcomes[0] === 'ok' ? 'approved' : 'rejected';
  expect(await reportOf(shift)).toMatchObject({ status, history: [{ type: 'submitted' }, { type: status }] });
  const news = (await shop.cashier.get('/notifications')).items.filter(({ refId }) => refId === shift.id);
  expect(news).toMatchObject([{ type: `shift_${status}` }]);
});

test('a sale racing a submit is either in the report or refused', ROUNDS, async () => {
  const shift = await shop.openShift();
  const [sale, submission] = await race(
    [shop.cashier, '/sales', saleOf(shift, tea)],
    [shop.cashier, `/shifts/${shift.id}/submit`, { id: uuid() }],
  );
  expect(submission).toBe('ok');
  expect(['ok', 'shift_closed']).toContain(sale);
  expect((await reportOf(shift)).salesTotal).toBe(sale === 'ok' ? '100.00' : '0.00');
  expect((await server.admin.get(`/shifts/${shift.id}/records`)).sales).toHaveLength(sale === 'ok' ? 1 : 0);
});

test('a late sale racing an approval is either seen first or kept out of the approved figures', ROUNDS, async () => {
  const shift = await shop.openShift();
  const { version } = await submit(shift);
  const [sale, approval] = await race(
    [shop.cashier, '/sales', saleOf(shift, tea, { createdAt: shift.openedAt })],
    [server.admin, `/shifts/${shift.id}/approve`, { version }],
  );
  expect(sale).toBe('ok');
  expect(await reportOf(shift)).toMatchObject(
    approval === 'ok'
      ? { status: 'approved', salesTotal: '0.00', revised: { salesTotal: '100.00' } }
      : { status: 'submitted', salesTotal: '100.00', version: version + 1 },
  );
});

test('of two openings at once, even in two branches, one opens', ROUNDS, async () => {
  const outcomes = await race(
    [colleague, '/shifts', { id: uuid(), branchId: shop.branch.id }],
    [colleague, '/shifts', { id: uuid(), branchId: shop.branch.id }],
    [colleague, '/shifts', { id: uuid(), branchId: otherBranch.id }],
  );
  expect(outcomes.sort()).toEqual(['ok', 'shift_already_open', 'shift_already_open']);
  const { items } = await colleague.get('/shifts?status=open');
  expect(items).toHaveLength(1);
  await submit(items[0], colleague);
});

/** Runs with a shift open on each of two tills, and gives their reports. */
async function onTwoTills(work: (first, second) => Promise<void>) {
  const [first, second] = [await shop.openShift(), await shop.openShift({}, colleague)];
  await work(first, second);
  return [await submit(first), await submit(second, colleague)];
}

test('two payments at once cannot overpay a debt', ROUNDS, async () => {
  const reports = await onTwoTills(async (first, second) => {
    const terms = { debtorName: 'Aziz', amount: '150', dueDate: '2030-01-01' };
    const { id } = await shop.cashier.post('/debts', { id: uuid(), shiftId: first.id, ...terms });
    const outcomes = await race(
      [shop.cashier, `/debts/${id}/payments`, { id: uuid(), shiftId: first.id, amount: '100' }],
      [colleague, `/debts/${id}/payments`, { id: uuid(), shiftId: second.id, amount: '100' }],
    );
    expect(outcomes.sort()).toEqual(['ok', 'overpayment']);
    expect(await server.admin.get(`/debts/${id}`)).toMatchObject({ remaining: '50.00', payments: [{}] });
  });
  expect(reports.map(({ debtPayments }) => debtPayments).sort()).toEqual(['0.00', '100.00']);
});

test('two returns of one line at once refund it once', ROUNDS, async () => {
  const { stock } = await server.admin.get(`/products/${tea.id}`);
  const reports = await onTwoTills(async (first, second) => {
    const sale = await shop.cashier.post('/sales', saleOf(first, tea));
    const back = { saleId: sale.id, lines: [{ productId: tea.id, qty: 1 }] };
    const outcomes = await race(
      [shop.cashier, '/returns', { id: uuid(), shiftId: first.id, ...back }],
      [colleague, '/returns', { id: uuid(), shiftId: second.id, ...back }],
    );
    expect(outcomes.sort()).toEqual(['ok', 'return_exceeds']);
  });
  expect(reports.map(({ returnsTotal }) => returnsTotal).sort()).toEqual(['0.00', '100.00']);
  expect((await server.admin.get(`/products/${tea.id}`)).stock).toBe(stock);
});
