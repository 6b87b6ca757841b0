import { beforeEach, describe, expect, test } from 'vitest';
import { signIn } from '../../testing/client.ts';
import { serverForTests } from '../../testing/setup.ts';
import { hire, openShop, saleOf, uuid, type Shop } from '../../testing/shop.ts';

const server = serverForTests();
beforeEach(() => void (server.clock.offsetMs = 0));

const hoursAgo = (hours: number) => new Date(Date.now() - hours * 3_600_000).toISOString();
const ids = (rows) => rows.map(({ id }) => id);

/** A report that has no flags if it is counted. */
async function submitted(shop: Shop, { by = shop.cashier, openedAt = hoursAgo(1), counted = true } = {}) {
  const { id } = await shop.openShift({ openedAt }, by);
  return by.post(`/shifts/${id}/submit`, { id: uuid(), ...(counted && { countedCash: '0' }) });
}

describe('the inbox', () => {
  test('puts flagged reports first, pages, counts, and filters', async () => {
    const shop = await openShop(server.admin);
    const colleague = await hire(server.admin, [shop.branch.id]);
    const oldFlagged = await submitted(shop, { openedAt: '2024-03-01T05:00:00Z', counted: false });
    const clean = await submitted(shop, { openedAt: '2024-03-02T05:00:00Z' });
    const newest = await submitted(shop, { openedAt: '2024-03-03T05:00:00Z', by: colleague });
    const decided = await submitted(shop);
    await server.admin.post(`/shifts/${decided.id}/approve`, { version: decided.version });
    const elsewhere = await submitted(await openShop(server.admin));

    const inbox = (query = '') => server.admin.get(`/reports/inbox?branchId=${shop.branch.id}&${query}`);
    const first = await inbox('limit=2');
    expect(first).toMatchObject({ waiting: 3, unflagged: 2 });
    expect(first.items[0]).toMatchObject({ branchName: 'Chilonzor', userName: 'Dilnoza Karimova', takings: '0.00' });
    const second = await inbox(`limit=2&cursor=${first.nextCursor}`);
    expect(ids([...first.items, ...second.items])).toEqual(ids([oldFlagged, newest, clean]));

    expect(ids((await inbox(`userId=${colleague.user.id}`)).items)).toEqual([newest.id]);
    expect(await inbox('from=2024-03-02&to=2024-03-02')).toMatchObject({ waiting: 1, items: [{ id: clean.id }] });
    expect(ids((await inbox('flagged=false')).items)).toEqual(ids([newest, clean]));
    expect(ids((await server.admin.get('/reports/inbox')).items)).toContain(elsewhere.id);
  });

  test('lists shifts left open for over 16 hours', async () => {
    const shop = await openShop(server.admin);
    const left = await shop.openShift({ openedAt: hoursAgo(16.1) });
    await shop.openShift({ openedAt: hoursAgo(15.9) }, await hire(server.admin, [shop.branch.id]));
    const inbox = await server.admin.get(`/reports/inbox?branchId=${shop.branch.id}`);
    expect(inbox).toMatchObject({ waiting: 0, abandoned: [{ id: left.id, branchName: 'Chilonzor' }] });
  });

  test('approving together takes only what is still as it was seen, and without flags', async () => {
    const shop = await openShop(server.admin);
    const tea = await shop.product();
    const seen = [];
    for (const counted of [true, true, true, true, false]) seen.push(await submitted(shop, { counted }));
    const [untouched, changed, failed, rejected, flagged] = seen;
    await shop.cashier.post('/sales', saleOf(changed, tea, { createdAt: changed.openedAt }));
    await shop.cashier.post('/sync', { items: [{ path: '/sales', body: saleOf(failed, tea) }] });
    await server.admin.post(`/shifts/${rejected.id}/reject`, { version: rejected.version, reason: 'Recount' });

    const unknown = { id: uuid(), version: 1 };
    const reports = [...seen.reverse(), unknown].map(({ id, version }) => ({ id, version }));
    expect(await server.admin.post('/reports/approve', { reports })).toMatchObject({
      approved: [untouched.id],
      skipped: [
        { id: flagged.id, code: 'report_flagged' },
        { id: rejected.id, code: 'not_awaiting_review' },
        { id: failed.id, code: 'report_flagged' },
        { id: changed.id, code: 'stale_version' },
        { id: unknown.id, code: 'shift_unknown' },
      ],
    });
    expect((await server.admin.get(`/shifts/${untouched.id}/report`)).status).toBe('approved');
  });
});

describe('today', () => {
  const todayOf = async ({ branch }: Shop) =>
    (await server.admin.get('/reports/today')).items.find(({ branchId }) => branchId === branch.id);

  test("adds up a branch's takings, drawers, open shifts and waiting reports", async () => {
    server.clock.set('2024-05-10T10:00:00Z');
    const shop = await openShop(server.admin);
    const tea = await shop.product();
    expect(await todayOf(shop)).toMatchObject({ takings: '0.00', cashInDrawers: '0.00', openShifts: 0, waiting: 0 });

    async function work(openedAt: string, fields, by = shop.cashier) {
      const shift = await shop.openShift({ openedAt, openingCash: '1000' }, by);
      await by.post('/sales', saleOf(shift, tea, fields));
      return shift;
    }
    for (const openedAt of ['2024-05-09T18:59:00Z', '2024-05-09T19:00:00Z']) {
      const { id } = await work(openedAt, {});
      await shop.cashier.post(`/shifts/${id}/submit`, { id: uuid(), countedCash: '1090' });
    }
    expect(await todayOf(shop)).toMatchObject({ takings: '100.00', cashInDrawers: '1090.00', waiting: 2 });

    await work('2024-05-10T08:00:00Z', { qty: 2 });
    await work('2024-05-10T09:00:00Z', { qty: 4, method: 'card' }, await hire(server.admin, [shop.branch.id]));
    expect(await todayOf(shop)).toMatchObject({
      day: '2024-05-10',
      takings: '700.00',
      cashInDrawers: '2200.00',
      openShifts: 2,
    });
  });

  test("a day turns at the branch's midnight, for shifts and for debts", async () => {
    server.clock.set('2027-01-31T18:59:00Z');
    const shop = await openShop(await signIn(server.url, 'admin', server.admin.password));
    const evening = await shop.openShift();
    const terms = { debtorName: 'Aziz', amount: '10', dueDate: '2027-01-31' };
    const debt = await shop.cashier.post('/debts', { id: uuid(), shiftId: evening.id, ...terms });
    expect([evening.businessDay, debt.overdue]).toEqual(['2027-01-31', false]);
    await shop.cashier.post(`/shifts/${evening.id}/submit`, { id: uuid() });

    server.clock.set('2027-01-31T19:30:00Z');
    expect((await shop.openShift()).businessDay).toBe('2027-02-01');
    expect((await shop.cashier.get(`/debts/${debt.id}`)).overdue).toBe(true);
  });
});
