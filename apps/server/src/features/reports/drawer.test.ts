import { describe, expect, test } from 'vitest';
import { serverForTests } from '../../testing/setup.ts';
import { hire, openShop, saleOf, uuid } from '../../testing/shop.ts';

const server = serverForTests();

describe('the drawer', () => {
  test('holds the price of a sale, and not the note that the buyer handed over', async () => {
    const { cashier, ...shop } = await openShop(server.admin);
    const shift = await shop.openShift({ openingCash: '100000' });
    await cashier.post('/sales', saleOf(shift, await shop.product({ price: '37000' }), { received: '50000' }));
    expect((await cashier.get(`/shifts/${shift.id}/report`)).expectedCash).toBe('137000.00');
  });

  test('a shortage does not block submitting, and the admin sees it', async () => {
    const { cashier, branch, ...shop } = await openShop(server.admin);
    const shift = await shop.openShift({ openingCash: '692000' });
    await cashier.post(`/shifts/${shift.id}/submit`, { id: uuid(), countedCash: '680000' });
    expect((await server.admin.get(`/reports/inbox?branchId=${branch.id}`)).items).toMatchObject([
      { status: 'submitted', difference: '-12000.00', flags: [{ code: 'shortage', amount: '12000.00' }] },
    ]);
  });

  test("the next shift is flagged when it opens with other than the branch's last count", async () => {
    const { cashier, ...shop } = await openShop(server.admin);
    const first = await shop.openShift({ openingCash: '500' });
    await cashier.post(`/shifts/${first.id}/submit`, { id: uuid(), countedCash: '500' });
    const next = await shop.openShift({ openingCash: '450' });
    const { flags } = await cashier.get(`/shifts/${next.id}/report`);
    expect(flags).toContainEqual({ code: 'opening_differs', amount: '-50.00' });
  });
});

describe('counts', () => {
  test('a blind count withholds the expected figure from the cashier until she has counted', async () => {
    const { cashier, ...shop } = await openShop(server.admin, { blindCount: true });
    const { id } = await shop.openShift({ openingCash: '900' });
    expect((await cashier.get(`/shifts/${id}/report`)).expectedCash).toBeNull();
    expect((await server.admin.get(`/shifts/${id}/report`)).expectedCash).toBe('900.00');

    const counted = await cashier.post(`/shifts/${id}/count`, { id: uuid(), countedCash: '850' });
    expect(counted).toMatchObject({ expectedCash: '900.00', difference: '-50.00' });

    // A second count, made knowing the answer, cannot hide the first.
    const { history } = await cashier.post(`/shifts/${id}/submit`, { id: uuid(), countedCash: '900' });
    expect(history.map(({ countedCash }) => countedCash)).toEqual(['850.00', '900.00']);
  });

  test('submitting and being rejected without a count reveals nothing, in the history either', async () => {
    const { cashier, ...shop } = await openShop(server.admin, { blindCount: true });
    const { id } = await shop.openShift({ openingCash: '900' });
    const { version } = await cashier.post(`/shifts/${id}/submit`, { id: uuid() });
    await server.admin.post(`/shifts/${id}/reject`, { version, reason: 'Count it' });
    const report = await cashier.get(`/shifts/${id}/report`);
    expect([report, ...report.history.map(({ totals }) => totals)].map((one) => one.expectedCash)).toEqual([
      null,
      null,
      null,
    ]);
  });

  test('a required count holds back the cashier, but not an admin closing the shift for her', async () => {
    const { cashier, ...shop } = await openShop(server.admin, { countRequired: true });
    const first = await shop.openShift();
    expect(await cashier.refusal(`/shifts/${first.id}/submit`, { id: uuid() })).toBe('409 count_required');
    await cashier.post(`/shifts/${first.id}/count`, { id: uuid(), countedCash: '0' });
    expect((await cashier.post(`/shifts/${first.id}/submit`, { id: uuid() })).flags).toEqual([]);

    const second = await shop.openShift();
    const forHer = await server.admin.post(`/shifts/${second.id}/submit`, { id: uuid(), reason: 'Went home' });
    expect(forHer.flags).toEqual([{ code: 'not_counted' }]);
  });

  test('a repeated count or submission is kept once', async () => {
    const { cashier, ...shop } = await openShop(server.admin);
    const { id } = await shop.openShift();
    const [count, submission] = [{ id: uuid(), countedCash: '5' }, { id: uuid() }];
    for (const [step, body] of [
      ['count', count],
      ['submit', submission],
      ['count', count],
      ['submit', submission],
    ])
      await cashier.post(`/shifts/${id}/${step}`, body);
    expect(await cashier.get(`/shifts/${id}/report`)).toMatchObject({
      version: 1,
      history: [{ type: 'counted' }, { type: 'submitted' }],
    });
    expect(await cashier.refusal(`/shifts/${id}/submit`, { id: uuid() })).toBe('409 shift_closed');
  });

  test("nobody counts, reads or submits a colleague's shift", async () => {
    const { branch, ...shop } = await openShop(server.admin);
    const { id } = await shop.openShift();
    const colleague = await hire(server.admin, [branch.id]);
    const count = { id: uuid(), countedCash: '1' };
    expect(await colleague.refusal(`/shifts/${id}/count`, count)).toBe('403 forbidden');
    expect(await server.admin.refusal(`/shifts/${id}/count`, count)).toBe('403 not_your_shift');
    expect(await colleague.refusal(`/shifts/${id}/submit`, { id: uuid(), reason: 'Why not' })).toBe('403 forbidden');
    expect(await colleague.refusal(`/shifts/${id}/records`, undefined, 'GET')).toBe('403 forbidden');
    expect((await colleague.get('/reports')).items).toEqual([]);
  });
});
