import { describe, expect, test } from 'vitest';
import { serverForTests } from '../../testing/setup.ts';
import { openShop, saleOf, uuid } from '../../testing/shop.ts';

const server = serverForTests();

const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();
const codes = ({ flags }) => flags.map(({ code }) => code);

/** A shift of an hour with one cash sale of 100. */
async function workedShift() {
  const shop = await openShop(server.admin);
  const tea = await shop.product({ stock: 10 });
  const shift = await shop.openShift({ openedAt: minutesAgo(60) });
  const sell = (fields = {}) => shop.cashier.post('/sales', saleOf(shift, tea, fields));
  const path = `/shifts/${shift.id}`;
  const newsFor = async (client) =>
    (await client.get('/notifications')).items.filter(({ refId }) => refId === shift.id).map(({ type }) => type);
  const report = () => server.admin.get(`${path}/report`);
  const submit = (fields = {}) =>
    shop.cashier.post(`${path}/submit`, { id: uuid(), countedCash: '100', closedAt: minutesAgo(10), ...fields });
  return { ...shop, tea, shift, sale: await sell(), sell, path, newsFor, report, submit };
}

describe('late records', () => {
  test('join a submitted report, raise its version, and reach the admin as one notification', async () => {
    const { submit, sell, report, path, newsFor } = await workedShift();
    const { version } = await submit();
    await sell({ createdAt: minutesAgo(20) });
    await sell({ createdAt: minutesAgo(19) });

    expect(await report()).toMatchObject({
      version: version + 2,
      salesTotal: '300.00',
      revised: null,
      flags: [{ code: 'shortage' }, { code: 'late_records', count: 2, amount: '200.00' }],
    });
    expect(await server.admin.refusal(`${path}/approve`, { version })).toBe('409 stale_version');
    expect(await newsFor(server.admin)).toEqual(['shift_changed', 'shift_submitted', 'shift_opened']);
  });

  test('leave approved figures as they were, and stand beside them', async () => {
    const { submit, sell, sale, report, path, cashier, tea, branch } = await workedShift();
    const approved = await server.admin.post(`${path}/approve`, { version: (await submit()).version });
    await sell({ qty: 3, createdAt: minutesAgo(20) });
    await cashier.post(`/sales/${sale.id}/void`, { id: uuid(), reason: 'Twice', createdAt: minutesAgo(15) });

    const { flags, revised, marks, ...figures } = await report();
    expect(approved).toMatchObject(figures);
    expect(revised).toMatchObject({ salesTotal: '300.00', difference: '-200.00' });
    expect(codes({ flags })).toEqual(['voids', 'late_records']);
    expect((await server.admin.get(`/products/${tea.id}`)).stock).toBe(7);
    expect((await server.admin.get(`/reports?branchId=${branch.id}`)).items).toMatchObject([{ takings: '100.00' }]);
  });

  test('one made after the submission is refused', async () => {
    const { submit, cashier, shift, tea, sale } = await workedShift();
    await submit();
    for (const createdAt of [undefined, minutesAgo(5), minutesAgo(-60)]) {
      expect(await cashier.refusal('/sales', saleOf(shift, tea, { createdAt }))).toBe('409 shift_closed');
      const voiding = { id: uuid(), reason: 'No', createdAt };
      expect(await cashier.refusal(`/sales/${sale.id}/void`, voiding)).toBe('409 shift_closed');
    }
  });

  test('an older count joins the history without replacing the submitted one', async () => {
    const { submit, cashier, path } = await workedShift();
    await submit();
    const after = await cashier.post(`${path}/count`, { id: uuid(), countedCash: '40', createdAt: minutesAgo(30) });
    expect(after).toMatchObject({ countedCash: '100.00', history: [{ type: 'submitted' }, { countedCash: '40.00' }] });
  });

  test.each([
    ['ahead', -60],
    ['before the opening', 600],
  ])('a closing time %s is flagged', async (_, minutes) => {
    const { submit } = await workedShift();
    expect(codes(await submit({ closedAt: minutesAgo(minutes) }))).toEqual(['wrong_clock']);
  });
});

describe('an abandoned shift', () => {
  test('is submitted by an admin with a reason, and then takes all that its phone had queued', async () => {
    const { cashier, shift, tea, path, report, newsFor } = await workedShift();
    expect(await server.admin.refusal(`${path}/submit`, { id: uuid() })).toBe('400 reason_needed');
    await server.admin.post(`${path}/submit`, { id: uuid(), reason: 'Phone lost', closedAt: minutesAgo(30) });
    expect(await newsFor(cashier)).toEqual(['shift_submitted_for_you']);

    const { results } = await cashier.post('/sync', {
      items: [
        { path: '/sales', body: saleOf(shift, tea, { createdAt: minutesAgo(20) }) },
        { path: `${path}/count`, body: { id: uuid(), countedCash: '190', createdAt: minutesAgo(12) } },
        { path: `${path}/submit`, body: { id: uuid(), closedAt: minutesAgo(10) } },
        { path: '/sales', body: saleOf(shift, tea, { createdAt: minutesAgo(5) }) },
      ],
    });
    expect(results.map(({ status }) => status)).toEqual([200, 200, 200, 409]);
    expect(await report()).toMatchObject({ status: 'submitted', salesTotal: '200.00', difference: '-10.00' });
  });

  test("approved without a count, shows the owner's late count only as revised", async () => {
    const { path, submit, report } = await workedShift();
    const { version } = await server.admin.post(`${path}/submit`, { id: uuid(), reason: 'Ill' });
    await server.admin.post(`${path}/approve`, { version });
    await submit({ countedCash: '70' });
    expect(await report()).toMatchObject({
      status: 'approved',
      version,
      countedCash: null,
      revised: { countedCash: '70.00', difference: '-30.00' },
    });
  });
});

describe('a failed record', () => {
  test('stands on the report outside the totals until it is repaired', async () => {
    const { submit, cashier, shift, tea, report, path, openShift } = await workedShift();
    await submit();
    const refused = saleOf(shift, tea, { qty: 4, createdAt: minutesAgo(1) });
    await cashier.post('/sync', { items: [{ path: '/sales', body: refused }] });

    expect(await report()).toMatchObject({
      salesTotal: '100.00',
      flags: [{ code: 'failed_records', count: 1, amount: '400.00' }],
    });
    expect((await server.admin.get(`${path}/records`)).failed).toMatchObject([{ code: 'shift_closed' }]);

    const moved = { ...refused, shiftId: (await openShift()).id };
    await cashier.post('/sync', { items: [{ path: '/sales', body: moved }] });
    expect((await report()).flags).toEqual([]);
  });
});

describe('decisions', () => {
  test('a blank reason is refused, and approved is final', async () => {
    const { submit, path, newsFor, cashier } = await workedShift();
    const { admin } = server;
    expect(await admin.refusal(`${path}/approve`, { version: 0 })).toBe('409 not_awaiting_review');
    const { version } = await submit();
    expect(await admin.refusal(`${path}/reject`, { version, reason: '  ' })).toBe('400 invalid_input');
    await admin.post(`${path}/approve`, { version });
    expect(await admin.refusal(`${path}/reject`, { version, reason: 'Oops' })).toBe('409 not_awaiting_review');
    expect(await newsFor(cashier)).toEqual(['shift_approved']);
  });

  test('a rejected shift is fixed and resubmitted while a newer one is open, and keeps every step', async () => {
    const { submit, path, sell, openShift } = await workedShift();
    const { version } = await submit();
    await openShift();
    await server.admin.post(`${path}/reject`, { version, reason: 'A sale is missing' });
    await sell();
    const again = await submit({ countedCash: '200', reason: 'Added it', closedAt: undefined });

    expect(again).toMatchObject({ status: 'submitted', rejectReason: null, flags: [] });
    expect(again.history.map(({ type, reason, totals }) => [type, reason, totals.salesTotal])).toEqual([
      ['submitted', null, '100.00'],
      ['rejected', 'A sale is missing', '100.00'],
      ['submitted', 'Added it', '200.00'],
    ]);
  });

  test('an admin who approves her own report is flagged', async () => {
    const { admin } = server;
    const { id } = await (await openShop(admin)).openShift({}, admin);
    const { version } = await admin.post(`/shifts/${id}/submit`, { id: uuid(), countedCash: '0' });
    expect(codes(await admin.post(`/shifts/${id}/approve`, { version }))).toEqual(['self_reviewed']);
  });
});
